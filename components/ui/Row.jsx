import { isValidElement } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";
import { SPACING } from "../../constants/theme";
import { Icon, IconTile } from "./Icon";
import { Text } from "./Text";
import { createThemedStyles, useTheme } from "./theme";
import { Touchable } from "./Touchable";

/**
 * A list row: `icon` (in `tone`) or `leading`, `title` over `subtitle`, then `value` (text over
 * `valueCaption`, or an element) or `trailing`. `children`, such as pills, wrap below the text. A
 * second control belongs in `accessory`, outside the pressable area, where screen readers reach it.
 */
export function Row({
	title,
	titleColor,
	titleLineCount,
	subtitle,
	subtitleLineCount,
	icon,
	tone,
	leading,
	value,
	valueColor,
	valueCaption,
	trailing,
	accessory,
	hasChevron,
	isHighlighted,
	children,
	style,
	...props
}) {
	const styles = useStyles();
	const Container = props.onPress || props.onLongPress ? Touchable : View;
	const hasFooter = Boolean(children);
	// Above a footer, the subtitle runs under a one-line value instead of wrapping beside it.
	const isSubtitleWide = hasFooter && value !== undefined && !valueCaption && !hasChevron;
	const subtitleText = subtitle ? (
		<Text variant="caption" color="secondary" numberOfLines={subtitleLineCount}>
			{subtitle}
		</Text>
	) : null;
	const text = (
		<View style={value === undefined ? styles.text : styles.textBesideValue}>
			<Text variant="bodyStrong" color={titleColor} numberOfLines={titleLineCount}>
				{title}
			</Text>
			{!isSubtitleWide && subtitleText}
		</View>
	);
	const firstLine = (
		<>
			{value === undefined ? (
				text
			) : (
				<View style={[styles.textAndValue, hasFooter && styles.topAligned]}>
					{text}
					{isValidElement(value) ? (
						value
					) : (
						<RowValue value={value} color={valueColor} caption={valueCaption} />
					)}
				</View>
			)}
			{trailing}
			{hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
		</>
	);
	return (
		<View style={[styles.frame, isHighlighted && styles.highlighted]}>
			<Container style={[styles.row, hasFooter && styles.topAligned, style]} {...props}>
				{icon ? <IconTile icon={icon} tone={tone} /> : leading}
				{hasFooter ? (
					<View style={styles.body}>
						<View style={styles.firstLine}>{firstLine}</View>
						{isSubtitleWide && subtitleText}
						<View style={styles.footer}>{children}</View>
					</View>
				) : (
					firstLine
				)}
			</Container>
			{accessory ? <View style={styles.accessory}>{accessory}</View> : null}
		</View>
	);
}

function RowValue({ value, color, caption }) {
	const styles = useStyles();
	const valueText = (
		<Text variant="bodyStrong" color={color} align="right" isNumeric>
			{value}
		</Text>
	);
	return caption ? (
		<View style={styles.value}>
			{valueText}
			<Text variant="caption" color="secondary" align="right" isNumeric>
				{caption}
			</Text>
		</View>
	) : (
		valueText
	);
}

/** A read-only `label` with its `value`, for detail screens. */
export function DetailRow({ label, value, valueColor }) {
	const styles = useStyles();
	return (
		<View style={styles.detail}>
			<Text color="secondary" style={styles.detailLabel}>
				{label}
			</Text>
			<Text color={valueColor} align="right" style={styles.text}>
				{value}
			</Text>
		</View>
	);
}

function CheckMark({ isChecked }) {
	return (
		<Icon
			name={isChecked ? "checkmark-circle" : "ellipse-outline"}
			size={24}
			color={isChecked ? "accent" : "secondary"}
		/>
	);
}

/** A Row that calls `onChange(isChecked)`. */
export function CheckboxRow({ isChecked, onChange, ...props }) {
	return (
		<Row
			role="checkbox"
			aria-checked={isChecked}
			leading={<CheckMark isChecked={isChecked} />}
			isHighlighted={isChecked}
			onPress={() => onChange(!isChecked)}
			{...props}
		/>
	);
}

/** A Row that calls `onChange(isOn)`. */
export function SwitchRow({ isOn, onChange, isDisabled, ...props }) {
	const { colors } = useTheme();
	const control = (
		<Switch
			aria-label={props.title}
			value={isOn}
			onValueChange={onChange}
			disabled={isDisabled}
			color={colors.gradientEnd}
		/>
	);
	return <Row trailing={control} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => {
	const row = {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: 14,
		paddingVertical: 11,
	};
	return {
		frame: { flexDirection: "row", alignItems: "center" },
		highlighted: { backgroundColor: colors.highlight },
		row: { ...row, flex: 1, minHeight: 52 },
		topAligned: { alignItems: "flex-start" },
		body: { flex: 1 },
		firstLine: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
		text: { flex: 1 },
		// A value that would leave the title too little room drops below it.
		textAndValue: {
			flex: 1,
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			justifyContent: "flex-end",
			columnGap: SPACING.md,
		},
		textBesideValue: { flexGrow: 1, flexBasis: "50%" },
		value: { maxWidth: "100%" },
		footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6, marginTop: 6 },
		accessory: { marginLeft: -SPACING.sm, paddingRight: SPACING.xs },
		detail: { ...row, minHeight: 46 },
		detailLabel: { maxWidth: "55%" },
	};
});
