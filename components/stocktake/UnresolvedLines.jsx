import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { useItems } from "../../hooks/useCatalog";
import ItemPicker from "../modals/ItemPicker";
import { Chip, ChipGroup, Group, IconButton, Row } from "../ui";

/** Dictated lines that are not counted yet. `onResolve(line, item)` follows the user's choice of item. */
export default function UnresolvedLines({ lines, onResolve, onDismiss }) {
	const { t } = useTranslation("stocktake");
	const { itemsById } = useItems();
	const [searchedLine, setSearchedLine] = useState(null);

	function renderLine(line) {
		const item = itemsById.get(line.item_id);
		const suggestions = line.suggestions.map((id) => itemsById.get(id)).filter(Boolean);
		return (
			<View key={line.id}>
				<Row
					title={t(`unresolved.${line.problem}`, { item: item?.name, unit: item?.unit })}
					subtitle={t("speech.quoted", { text: line.raw_text })}
					accessory={
						<IconButton
							icon="close"
							color="secondary"
							label={t("unresolved.dismiss")}
							onPress={() => onDismiss(line.id)}
						/>
					}
					style={styles.row}
				/>
				<ChipGroup style={styles.chips}>
					{item ? (
						<Chip
							icon="keypad-outline"
							color="accent"
							label={t("unresolved.enterQuantity")}
							onPress={() => onResolve(line, item)}
						/>
					) : (
						<>
							{suggestions.map((suggestion) => (
								<Chip
									key={suggestion.id}
									label={suggestion.name}
									color="accent"
									onPress={() => onResolve(line, suggestion)}
								/>
							))}
							<Chip
								icon="search"
								label={t(
									suggestions.length > 0 ? "documents:mapping.other" : "documents:mapping.choose",
								)}
								onPress={() => setSearchedLine(line)}
							/>
						</>
					)}
				</ChipGroup>
			</View>
		);
	}

	return (
		<>
			<Group tone="accent">{lines.map(renderLine)}</Group>
			{searchedLine && (
				<ItemPicker
					subtitle={searchedLine.raw_text}
					newItem={{ name: searchedLine.spoken_name, unit: searchedLine.unit }}
					onSelect={(item) => {
						setSearchedLine(null);
						onResolve(searchedLine, item);
					}}
					onClose={() => setSearchedLine(null)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	row: { paddingBottom: 0 },
	chips: { paddingHorizontal: 14, paddingBottom: SPACING.sm },
});
