import { memo, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, GroupedList } from "../ui";
import CountRow from "./CountRow";

const EMPTY_ICONS = { voice: "mic-outline", scanner: "barcode-outline" };

/** The counted items, the latest first. */
export default memo(function CountedList({
	mode,
	lines,
	itemsById,
	lastOwnEntry,
	header,
	onOpenItem,
	onUndo,
}) {
	const { t } = useTranslation("stocktake");
	const listRef = useRef(null);
	const lastOwnEntryId = lastOwnEntry?.id;
	const hasHeader = Boolean(header);

	useEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: true });
	}, [lastOwnEntryId, hasHeader]);

	function renderLine({ item: line }) {
		return (
			<CountRow
				item={itemsById.get(line.id) ?? { id: line.id, name: t("count.newItem"), packs: [] }}
				line={line}
				undoableEntry={line.entries.find(({ id }) => id === lastOwnEntryId)}
				onOpenItem={onOpenItem}
				onUndo={onUndo}
			/>
		);
	}

	return (
		<GroupedList
			ref={listRef}
			data={lines}
			renderItem={renderLine}
			ListHeaderComponent={header}
			ListEmptyComponent={
				hasHeader ? null : (
					<EmptyState
						icon={EMPTY_ICONS[mode]}
						title={t("count.emptyTitle")}
						message={t(`count.empty.${mode}`)}
					/>
				)
			}
		/>
	);
});
