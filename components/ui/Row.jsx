import { View } from "react-native";
import { Switch } from "react-native-paper";
import { SPACING } from "../../constants/theme";
import { Icon, IconTile } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";
import { createThemedStyles, useTheme } from "./theme";
import { Touchable } from "./Touchable";

/**
 * A list row: `icon` (in `tone`) or `leading`, `title` over `subtitle`, then `value` over
 * `valueCaption` or `trailing`. `children`, such as pills, wrap below the text. A second control
 * belongs in `accessory`, outside the pressable area, where screen readers can reach it.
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
	return (
		<View style={[styles.frame, isHighlighted && styles.highlighted]}>
			<Container style={[styles.row, hasFooter && styles.topAligned, style]} {...props}>
				{icon ? <IconTile icon={icon} tone={tone} /> : leading}
				<View style={styles.body}>
					<Inline gap="md" align={hasFooter ? "flex-start" : "center"}>
						<View style={styles.text}>
							<Text variant="bodyStrong" color={titleColor} numberOfLines={titleLineCount}>
								{title}
							</Text>
							{!isSubtitleWide && subtitleText}
						</View>
						{value !== undefined && (
							<RowValue value={value} color={valueColor} caption={valueCaption} />
						)}
						{trailing}
						{hasChevron && <Icon name="chevron-forward" size={18} color="secondary" />}
					</Inline>
					{isSubtitleWide && subtitleText}
					{hasFooter && (
						<Inline isWrapping style={styles.footer}>
							{children}
						</Inline>
					)}
				</View>
			</Container>
			{accessory ? <View style={styles.accessory}>{accessory}</View> : null}
		</View>
	);
}

function RowValue({ value, color, caption }) {
	const styles = useStyles();
	return (
		<View style={styles.value}>
			<Text variant="bodyStrong" color={color} align="right" isNumeric>
				{value}
			</Text>
			{caption ? (
				<Text variant="caption" color="secondary" align="right" isNumeric>
					{caption}
				</Text>
			) : null}
		</View>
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
		text: { flex: 1 },
		value: { maxWidth: "55%" },
		footer: { gap: 6, marginTop: 6 },
		accessory: { marginLeft: -SPACING.sm, paddingRight: SPACING.xs },
		detail: { ...row, minHeight: 46 },
		detailLabel: { maxWidth: "55%" },
	};
});
