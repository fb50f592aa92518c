import { startTransition, useOptimistic, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { FONTS, MAX_FONT_SCALE, RADII, SPACING, TOUCH_TARGET } from "../../constants/theme";
import { useAdapters } from "../../src/config/adapters";
import { useFormat } from "../../src/i18n/useFormat";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { OptionSheet } from "./OptionSheet";
import { Text } from "./Text";
import { createThemedStyles, useTheme } from "./theme";
import { Touchable } from "./Touchable";

export function FieldError({ message }) {
	const styles = useStyles();
	return message ? (
		<Inline role="alert" aria-live="polite" align="flex-start" style={styles.error}>
			<Icon name="alert-circle" size={16} color="error" style={styles.errorIcon} />
			<Text variant="caption" color="error" style={styles.fill}>
				{message}
			</Text>
		</Inline>
	) : null;
}

function FieldFrame({ label, hint, error, style, children }) {
	const styles = useStyles();
	return (
		<View style={[styles.frame, style]}>
			{label ? (
				<Text variant="captionStrong" color="secondary">
					{label}
				</Text>
			) : null}
			{children}
			<FieldError message={error} />
			{hint && !error ? (
				<Text variant="caption" color="secondary">
					{hint}
				</Text>
			) : null}
		</View>
	);
}

/**
 * Shows typed text until the caller's change of `value` is committed. Inside an Overlay, `value`
 * arrives one commit late, and TextInput would restore the old text and move the caret meanwhile.
 */
function useTypedText(value, onChangeText) {
	const [shownText, showText] = useOptimistic(value);
	return {
		value: shownText,
		onChangeText(text) {
			startTransition(() => showText(text));
			onChangeText?.(text);
		},
	};
}

/** A labelled TextInput. `suffix` is text such as a unit; `accessory` is an IconButton. */
export function TextField({
	label,
	hint,
	error,
	icon,
	suffix,
	accessory,
	style,
	inputStyle,
	value,
	onChangeText,
	onFocus,
	onBlur,
	...props
}) {
	const styles = useStyles();
	const { colors, isDark } = useTheme();
	const [isFocused, setIsFocused] = useState(false);
	const textProps = useTypedText(value, onChangeText);
	return (
		<FieldFrame label={label} hint={hint} error={error} style={style}>
			<View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
				{icon ? <Icon name={icon} size={18} color="secondary" /> : null}
				<TextInput
					aria-label={label ?? props.placeholder}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					placeholderTextColor={colors.secondary}
					selectionColor={colors.gradientStart}
					keyboardAppearance={isDark ? "dark" : "light"}
					onFocus={(event) => {
						setIsFocused(true);
						onFocus?.(event);
					}}
					onBlur={(event) => {
						setIsFocused(false);
						onBlur?.(event);
					}}
					style={[styles.input, props.multiline && styles.multiline, inputStyle]}
					{...textProps}
					{...props}
				/>
				{suffix ? <Text color="secondary">{suffix}</Text> : null}
				{accessory ? <View style={styles.accessory}>{accessory}</View> : null}
			</View>
		</FieldFrame>
	);
}

export function PasswordField(props) {
	const { t } = useTranslation();
	const [isVisible, setIsVisible] = useState(false);
	const toggle = (
		<IconButton
			icon={isVisible ? "eye-off-outline" : "eye-outline"}
			label={t(isVisible ? "fields.hideText" : "fields.showText")}
			color="secondary"
			onPress={() => setIsVisible(!isVisible)}
		/>
	);
	return (
		<TextField
			secureTextEntry={!isVisible}
			autoCapitalize="none"
			autoCorrect={false}
			accessory={toggle}
			{...props}
		/>
	);
}

/** `value` is the text as typed: see `formatDecimalInput` and `parseTypedNumber`. */
export function DecimalField(props) {
	const styles = useStyles();
	return <TextField inputMode="decimal" selectTextOnFocus inputStyle={styles.decimal} {...props} />;
}

export function SearchField({ placeholder, ...props }) {
	const { t } = useTranslation();
	const clearButton = (
		<IconButton
			icon="close-circle"
			label={t("actions.clear")}
			color="secondary"
			onPress={() => props.onChangeText("")}
		/>
	);
	return (
		<TextField
			role="searchbox"
			icon="search"
			placeholder={placeholder ?? t("actions.search")}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			accessory={props.value ? clearButton : null}
			{...props}
		/>
	);
}

/** Looks like a field and opens a picker; `value` is the text to show. */
export function PickerField({
	label,
	value,
	placeholder,
	icon = "chevron-down",
	hint,
	error,
	style,
	...props
}) {
	const { t } = useTranslation();
	const styles = useStyles();
	const text = value || (placeholder ?? t("fields.choose"));
	return (
		<FieldFrame label={label} hint={hint} error={error} style={style}>
			<Touchable
				aria-label={label ? `${label}: ${text}` : text}
				style={[styles.box, styles.picker, error && styles.invalid]}
				{...props}
			>
				<Text color={value ? "text" : "secondary"} numberOfLines={2} style={styles.fill}>
					{text}
				</Text>
				<Icon name={icon} size={18} color="secondary" />
			</Touchable>
		</FieldFrame>
	);
}

/** Chooses one of a few `options`; see OptionSheet. */
export function SelectField({ options, value, onChange, ...props }) {
	const [isOpen, setIsOpen] = useState(false);
	const selectedOption = options.find((option) => option.value === value);
	return (
		<>
			<PickerField value={selectedOption?.label} onPress={() => setIsOpen(true)} {...props} />
			<OptionSheet
				isOpen={isOpen}
				title={props.label}
				options={options}
				value={value}
				onChange={onChange}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}

/** `value`, `minimum` and `maximum` are calendar days such as "2027-01-11". */
export function DateField({ value, minimum, maximum, onChange, ...props }) {
	const { DatePicker } = useAdapters();
	const { formatDate, getToday } = useFormat();
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<PickerField
				icon="calendar-outline"
				value={value && formatDate(value)}
				onPress={() => setIsOpen(true)}
				{...props}
			/>
			{isOpen && (
				<DatePicker
					title={props.label}
					value={value || getToday()}
					minimum={minimum}
					maximum={maximum}
					onChange={onChange}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	frame: { gap: 6 },
	fill: { flex: 1 },
	box: {
		minHeight: TOUCH_TARGET + 2,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: 14,
		borderWidth: 1,
		borderRadius: RADII.button,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	picker: { paddingVertical: 6 },
	focused: { borderColor: colors.accent },
	invalid: { borderColor: colors.error },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH_TARGET,
		paddingHorizontal: 0,
		fontFamily: FONTS.regular,
		fontSize: 15,
		color: colors.text,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: "top" },
	decimal: {
		fontFamily: FONTS.semibold,
		fontSize: 17,
		textAlign: "right",
		fontVariant: ["tabular-nums"],
	},
	accessory: { marginRight: -SPACING.md },
	error: { gap: 6 },
	errorIcon: { marginTop: 1 },
}));
