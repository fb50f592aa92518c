import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { createSearchIndex, searchIndex } from "../../utils/search";
import ItemPicker from "../modals/ItemPicker";
import { EmptyState, GroupedList, SearchField } from "../ui";
import CountRow from "./CountRow";

/** The store's items by name, then the rest of the catalogue. Rows stay in place as they are counted. */
export default memo(function StoreItemList({
	items,
	stockedItems,
	linesByItemId,
	lastOwnEntry,
	header,
	onOpenItem,
	onUndo,
}) {
	const { t } = useTranslation("stocktake");
	const [search, setSearch] = useState("");
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const index = useMemo(() => createSearchIndex(items), [items]);
	const sections = useMemo(() => {
		const stocked = new Set(stockedItems);
		const matches = searchIndex(index, search);
		return [
			{ title: t("count.inStore"), data: matches.filter((item) => stocked.has(item)) },
			{
				title: t(stocked.size > 0 ? "count.otherItems" : "count.allItems"),
				data: matches.filter((item) => !stocked.has(item)),
			},
		];
	}, [index, search, stockedItems, t]);

	function renderItem({ item }) {
		const line = linesByItemId.get(item.id);
		return (
			<CountRow
				item={item}
				line={line}
				undoableEntry={line?.entries.find(({ id }) => id === lastOwnEntry?.id)}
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
