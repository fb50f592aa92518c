import { StyleSheet, View } from "react-native";

import { Inline, Text } from "../ui";

/** A compact line of a card: `label` over an optional `caption`, and its `value`. */
export default function FigureRow({ label, caption, value }) {
	return (
		<Inline gap="md">
			<View style={styles.label}>
				<Text>{label}</Text>
				{caption ? (
					<Text variant="caption" color="secondary">
						{caption}
					</Text>
				) : null}
			</View>
			<Text variant="bodyStrong" align="right" isNumeric>
				{value}
			</Text>
		</Inline>
	);
}

const styles = StyleSheet.create({ label: { flex: 1 } });
