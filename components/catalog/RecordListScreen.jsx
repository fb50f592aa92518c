import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSearchResults } from "../../hooks/useSearchResults";
import { groupByName } from "../../utils/groupBy";
import {
	ActionBar,
	Button,
	Chip,
	ChipBar,
	GroupedList,
	QueryState,
	Screen,
	SearchField,
} from "../ui";

/** Returns a section per category, in alphabetical order, and then the records without one. */
export function groupByCategory(records, t) {
	const groups = groupByName(records, ({ category }) => category ?? "");
	const otherTitle = groups.length > 1 ? t("catalog:uncategorized") : undefined;
	return groups.map(([category, data]) => ({ title: category || otherTitle, data }));
}

/**
 * A searchable list of `recordsById` with a button that adds one. Archived records have their own
 * filter. The keys `title`, `count`, `add`, `emptyTitle` and `emptyMessage` follow `textPrefix`.
 */
export default function RecordListScreen({
	query,
	recordsById,
	textPrefix,
	icon,
	getSearchText,
	groupRecords = groupByCategory,
	renderItem,
	headerRight,
	onAdd,
}) {
	const { t } = useTranslation("catalog");
	const [search, setSearch] = useState("");
	const [isArchiveSelected, setIsArchiveSelected] = useState(false);

	const allRecords = useMemo(() => [...recordsById.values()], [recordsById]);
	const hasArchive = allRecords.some(({ is_archived }) => is_archived);
	const isArchiveShown = hasArchive && isArchiveSelected;
	const records = useMemo(
		() => allRecords.filter(({ is_archived = false }) => is_archived === isArchiveShown),
		[allRecords, isArchiveShown],
	);
	const matches = useSearchResults(records, search, getSearchText);
	const sections = useMemo(
		() => (search ? [{ data: matches }] : groupRecords(matches, t)),
		[matches, search, groupRecords, t],
	);

	const toolbar = allRecords.length > 0 && (
		<>
			<SearchField value={search} onChangeText={setSearch} />
			{hasArchive && (
				<ChipBar>
					<Chip
						label={t("inUse")}
						isSelected={!isArchiveShown}
						onPress={() => setIsArchiveSelected(false)}
					/>
					<Chip
						label={t("archived")}
						isSelected={isArchiveShown}
						onPress={() => setIsArchiveSelected(true)}
					/>
				</ChipBar>
			)}
		</>
	);
	const empty = search
		? { icon: "search", title: t("noMatches") }
		: { icon, title: t(`${textPrefix}emptyTitle`), message: t(`${textPrefix}emptyMessage`) };
	return (
		<Screen
			isScrollable={false}
			title={t(`${textPrefix}title`)}
			subtitle={records.length > 0 && t(`${textPrefix}count`, { count: records.length })}
			headerRight={headerRight}
			toolbar={toolbar}
			footer={
				<ActionBar>
					<Button icon="add" label={t(`${textPrefix}add`)} onPress={onAdd} />
				</ActionBar>
			}
		>
			<QueryState
				query={query}
				isEmpty={() => sections.every(({ data }) => data.length === 0)}
				empty={empty}
			>
				{() => (
					<GroupedList sections={sections} onRefresh={query.refetch} renderItem={renderItem} />
				)}
			</QueryState>
		</Screen>
	);
}
