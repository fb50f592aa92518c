import { ActivityIndicator } from "react-native-paper";
import { RADII, SPACING, TOUCH_TARGET } from "../../constants/theme";
import { Icon } from "./Icon";
import { GradientFill } from "./Layout";
import { Text } from "./Text";
import { createThemedStyles, useTheme } from "./theme";
import { Touchable } from "./Touchable";

const VARIANTS = {
	primary: { color: "onGradient", surface: "gradient" },
	secondary: { color: "text", surface: "elevated" },
	tonal: { color: "accent", surface: "elevated" },
	danger: { color: "error", surface: "elevated" },
	link: { color: "accent", surface: "bare" },
	quiet: { color: "secondary", surface: "bare" },
};

/** `isLoading` shows a spinner and ignores presses. `isWide` shares a row with its siblings. */
export function Button({
	label,
	variant = "primary",
	icon,
	isLoading = false,
	isCompact,
	isWide,
	onPress,
	style,
	...props
}) {
	const styles = useStyles();
	const { colors } = useTheme();
	const { color, surface } = VARIANTS[variant];
	return (
		<Touchable
			aria-label={label}
			aria-busy={isLoading}
			onPress={isLoading ? undefined : onPress}
			style={[
				styles.button,
				isCompact && styles.compact,
				styles[surface],
				isWide && styles.wide,
				style,
			]}
			{...props}
		>
			{surface === "gradient" && <GradientFill />}
			{isLoading && <ActivityIndicator aria-hidden size={18} color={colors[color]} />}
			{icon && !isLoading && <Icon name={icon} size={18} color={color} />}
			<Text
				variant={variant === "quiet" ? "body" : "bodyStrong"}
				color={color}
				style={styles.label}
			>
				{label}
			</Text>
		</Touchable>
	);
}

/** `label` is read by screen readers. `isPrimary` draws the round amber button. */
export function IconButton({
	icon,
	label,
	color = "text",
	isPrimary,
	size = TOUCH_TARGET,
	style,
	...props
}) {
	const styles = useStyles();
	return (
		<Touchable
			aria-label={label}
			style={[
				styles.iconButton,
				{ width: size, height: size },
				isPrimary && styles.gradient,
				style,
			]}
			{...props}
		>
			{isPrimary && <GradientFill />}
			<Icon name={icon} size={size / 2} color={isPrimary ? "onGradient" : color} />
		</Touchable>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	button: {
		minHeight: 52,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.xs,
		borderRadius: RADII.button,
	},
	compact: { minHeight: TOUCH_TARGET },
	wide: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
	gradient: { overflow: "hidden", backgroundColor: colors.gradientStart },
	elevated: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.elevated },
	bare: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md },
	label: { flexShrink: 1, textAlign: "center" },
	iconButton: { alignItems: "center", justifyContent: "center", borderRadius: RADII.full },
}));
