import { memo } from "react";
import { Text as NativeText, StyleSheet } from "react-native";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../../constants/theme";
import { createThemedStyles } from "./theme";

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. */
export const Text = memo(function Text({
	variant = "body",
	color = "text",
	align,
	isNumeric,
	style,
	...props
}) {
	const colorStyles = useColorStyles();
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			style={[
				styles[variant],
				colorStyles[color],
				styles[align],
				isNumeric && styles.numeric,
				style,
			]}
			{...props}
		/>
	);
});

/** A figure followed by its smaller unit, as in "15 L". */
export function Figure({ value, unit, variant = "heading", color }) {
	return (
		<Text variant={variant} color={color} isNumeric>
			{value}
			{unit ? (
				<Text variant="captionStrong" color="secondary" style={styles.unit}>{` ${unit}`}</Text>
			) : null}
		</Text>
	);
}

const useColorStyles = createThemedStyles(({ colors }) =>
	Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
	...TYPOGRAPHY,
	left: { textAlign: "left" },
	center: { textAlign: "center" },
	right: { textAlign: "right" },
	numeric: { fontVariant: ["tabular-nums"] },
	unit: { letterSpacing: 0 },
});
