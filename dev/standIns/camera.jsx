import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { createStandInPermission } from "./permissions";

/** Scans what is typed before Enter. `<GS>` stands for the GS1 separator. */
function ScannerView({ onScan, style }) {
	const [text, setText] = useState("");

	function handleSubmit() {
		onScan({ data: text.replaceAll("<GS>", "\u001d"), type: "unknown" });
		setText("");
	}

	return (
		<View style={[style, styles.view]}>
			<TextInput
				aria-label="Simulated camera"
				placeholder="Code, then Enter"
				placeholderTextColor="#B6C2D2"
				value={text}
				onChangeText={setText}
				onSubmitEditing={handleSubmit}
				blurOnSubmit={false}
				style={styles.input}
			/>
		</View>
	);
}

export const camera = { ScannerView, ...createStandInPermission("camera") };

const styles = StyleSheet.create({
	view: { alignItems: "center", justifyContent: "center", backgroundColor: "#262B36" },
	input: {
		width: 210,
		padding: 12,
		color: "#F8FAFC",
		textAlign: "center",
		outlineWidth: 0,
		outlineStyle: "solid",
	},
});
