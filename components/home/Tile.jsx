import { StyleSheet, View } from "react-native";
import { Card, IconTile, Text } from "../ui";

/** Half of a wrapping row; a tile without a neighbour takes the whole row. */
export default function Tile({ icon, tone, title, subtitle, onPress }) {
	return (
		<Card onPress={onPress} style={styles.tile}>
			<IconTile icon={icon} tone={tone} />
			<View>
				<Text variant="bodyStrong">{title}</Text>
				<Text variant="caption" color="secondary">
					{subtitle}
				</Text>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	tile: { flexBasis: "40%", flexGrow: 1, gap: 8, padding: 12 },
});
