import { Text as NativeText, StyleSheet } from "react-native";
import { MAX_FONT_SCALE, TYPOGRAPHY } from "../../constants/theme";
import { useTheme } from "./theme";

/** `variant` is a key of TYPOGRAPHY and `color` a key of the theme's colours. */
export function Text({ variant = "body", color = "text", align, isNumeric, style, ...props }) {
	const { colors } = useTheme();
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			style={[
				TYPOGRAPHY[variant],
				{ color: colors[color], textAlign: align },
				isNumeric && styles.numeric,
				style,
			]}
			{...props}
		/>
	);
}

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

const styles = StyleSheet.create({
	numeric: { fontVariant: ["tabular-nums"] },
	unit: { letterSpacing: 0 },
});
