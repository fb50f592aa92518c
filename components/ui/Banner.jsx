import { StyleSheet, View } from "react-native";
import { RADII, SPACING, TOUCH_TARGET } from "../../constants/theme";
import { getToneColor, Icon } from "./Icon";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { Touchable } from "./Touchable";

const DEFAULT_ICONS = {
	accent: "warning-outline",
	error: "alert-circle-outline",
	success: "checkmark-circle-outline",
};

/** A message in `tone`. With `onPress` it is a button that ends in `actionLabel` or a chevron. */
export function Banner({ title, message, tone = "info", icon, actionLabel, onPress, style }) {
	const { tones } = useTheme();
	const color = getToneColor(tone);
	const Container = onPress ? Touchable : View;
	return (
		<Container
			role={onPress ? "button" : "alert"}
			aria-live="polite"
			onPress={onPress}
			style={[
				styles.banner,
				onPress && styles.pressable,
				{ backgroundColor: tones[tone].fill },
				style,
			]}
		>
			<Icon
				name={icon ?? DEFAULT_ICONS[tone] ?? "information-circle-outline"}
				size={18}
				color={color}
			/>
			<View style={styles.content}>
				<View style={styles.text}>
					{title ? (
						<Text variant="bodyStrong" color={color}>
							{title}
						</Text>
					) : null}
					{message ? (
						<Text variant="captionStrong" color={color}>
							{message}
						</Text>
					) : null}
				</View>
				{actionLabel ? (
					<Text variant="bodyStrong" color={color}>
						{actionLabel}
					</Text>
				) : null}
			</View>
			{onPress && !actionLabel && <Icon name="chevron-forward" size={16} color={color} />}
		</Container>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: 10,
		borderRadius: RADII.button,
	},
	pressable: { minHeight: TOUCH_TARGET },
	// An action that would leave the text too little room drops below it.
	content: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		columnGap: SPACING.sm,
	},
	text: { flexGrow: 1, flexBasis: "60%" },
});
