import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/theme";
import { getToneColor, Icon } from "./Icon";
import { Text } from "./Text";
import { useTheme } from "./theme";

/** A status label in `tone`, after `icon` or a dot. */
export const Pill = memo(function Pill({ label, tone = "neutral", icon, style }) {
	const { color, fill } = useTheme().tones[tone];
	return (
		<View style={[styles.pill, { backgroundColor: fill }, style]}>
			{icon ? (
				<Icon name={icon} size={12} color={getToneColor(tone)} />
			) : (
				<View style={[styles.dot, { backgroundColor: color }]} />
			)}
			<Text variant="label" color={getToneColor(tone)} style={styles.label}>
				{label}
			</Text>
		</View>
	);
});

const styles = StyleSheet.create({
	pill: {
		maxWidth: "100%",
		flexDirection: "row",
		alignItems: "center",
		gap: 5,
		paddingHorizontal: 9,
		paddingVertical: 4,
		borderRadius: RADII.full,
	},
	dot: { width: 6, height: 6, borderRadius: 3 },
	label: { flexShrink: 1 },
});
