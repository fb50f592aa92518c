import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSearchResults } from "../../hooks/useSearchResults";
import ItemPicker from "../modals/ItemPicker";
import { EmptyState, GroupedList, SearchField } from "../ui";
import { useCountFigures } from "./CountProvider";
import CountRow from "./CountRow";

/** The store's items by name, then the rest of the catalogue. Rows stay in place as they are counted. */
export default memo(function StoreItemList({ items, stockedItems, header, onOpenItem, onUndo }) {
	const { t } = useTranslation("stocktake");
	const { linesByItemId, lastOwnEntryId } = useCountFigures();
	const [search, setSearch] = useState("");
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const matches = useSearchResults(items, search);
	const sections = useMemo(() => {
		const stocked = new Set(stockedItems);
		return [
			{ title: t("count.inStore"), data: matches.filter((item) => stocked.has(item)) },
			{
				title: t(stocked.size > 0 ? "count.otherItems" : "count.allItems"),
				data: matches.filter((item) => !stocked.has(item)),
			},
		];
	}, [matches, stockedItems, t]);

	function renderItem({ item }) {
		const line = linesByItemId.get(item.id);
		return (
			<CountRow
				item={item}
				line={line}
				undoableEntry={line?.entries.find(({ id }) => id === lastOwnEntryId)}
				onOpenItem={onOpenItem}
				onUndo={onUndo}
			/>
		);
	}

	return (
		<>
			<SearchField value={search} onChangeText={setSearch} />
			<GroupedList
				sections={sections}
				renderItem={renderItem}
				ListHeaderComponent={header}
				ListEmptyComponent={
					<EmptyState
						icon="search"
						title={t("count.noMatches")}
						actionLabel={t("count.addItem")}
						onAction={() => setIsPickerOpen(true)}
					/>
				}
			/>
			{isPickerOpen && (
				<ItemPicker
					newItem={{ name: search }}
					onSelect={(item) => {
						setIsPickerOpen(false);
						onOpenItem(item);
					}}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</>
	);
});
