import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { View } from "react-native";
import { useTheme } from "./theme";

/** A decorative Ionicons glyph; `color` is a key of the theme's colours. */
export const Icon = memo(function Icon({ name, size = 20, color = "text", style }) {
	const { colors } = useTheme();
	return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
});

/** Returns the key of the theme's colour in which `tone` draws text. */
export function getToneColor(tone) {
	return tone === "neutral" ? "secondary" : tone;
}

/** An icon on a rounded square in the colours of `tone`. */
export const IconTile = memo(function IconTile({ icon, tone = "accent", size = 40 }) {
	const { tones } = useTheme();
	const style = {
		width: size,
		height: size,
		borderRadius: size * 0.3,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: tones[tone].fill,
	};
	return (
		<View style={style}>
			<Icon name={icon} size={size / 2} color={getToneColor(tone)} />
		</View>
	);
});
