import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "./theme";

/** Lays `children` out vertically; `gap` is a key of SPACING. */
export function Stack({ gap = "md", style, ...props }) {
	return <View style={[{ gap: SPACING[gap] }, style]} {...props} />;
}

/** Lays `children` out horizontally; `gap` is a key of SPACING. */
export function Inline({ gap = "sm", align = "center", justify, isWrapping, style, ...props }) {
	const layout = {
		flexDirection: "row",
		flexWrap: isWrapping ? "wrap" : "nowrap",
		alignItems: align,
		justifyContent: justify,
		gap: SPACING[gap],
	};
	return <View style={[layout, style]} {...props} />;
}

export function Divider({ style }) {
	const { colors } = useTheme();
	return <View style={[{ height: 1, backgroundColor: colors.border }, style]} />;
}

/** Fills its parent, which must clip its corners, with the amber gradient. */
export const GradientFill = memo(function GradientFill() {
	const { colors } = useTheme();
	return (
		<LinearGradient
			colors={[colors.gradientStart, colors.gradientEnd]}
			start={{ x: 0, y: 0 }}
			end={{ x: 1, y: 1 }}
			style={StyleSheet.absoluteFill}
		/>
	);
});
