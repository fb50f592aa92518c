import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { createSearchIndex, normalizeSearchText, searchIndex } from "../../utils/search";
import { Button, GroupedList, QueryState, Row, SearchField, Sheet } from "../ui";

const getName = (record) => record.name;

/**
 * A full-height sheet that searches `records`, which come from `query`. With `onCreate(name)` it
 * offers to create what was typed. `children` are sheets that open over it.
 */
export default function SearchPicker({
	title,
	subtitle,
	query,
	records,
	getSearchText = getName,
	getRowProps,
	emptyMessage,
	createLabel,
	onCreate,
	onSelect,
	onClose,
	children,
}) {
	const { t } = useTranslation("documents");
	const [search, setSearch] = useState("");
	const index = useMemo(
		() =>
			createSearchIndex(records, getSearchText).sort((first, second) =>
				first.text < second.text ? -1 : 1,
			),
		[records, getSearchText],
	);
	const matches = useMemo(() => searchIndex(index, search), [index, search]);
	const searchText = normalizeSearchText(search);
	const hasSearch = searchText !== "";
	const isNewName =
		hasSearch && !matches.some((record) => normalizeSearchText(record.name ?? "") === searchText);

	function selectRecord(record) {
		setSearch("");
		onSelect(record);
	}

	const createButton = onCreate && (
		<Button
			label={isNewName ? t("picker.createNamed", { name: search.trim() }) : createLabel}
			variant="tonal"
			icon="add"
			onPress={() => onCreate(search.trim())}
		/>
	);
	return (
		<Sheet
			isOpen
			isScrollable={false}
			title={title}
			subtitle={subtitle}
			footer={createButton}
			onClose={onClose}
		>
			<SearchField value={search} onChangeText={setSearch} autoFocus={records.length > 8} />
			<QueryState
				query={{ ...query, data: query.data ?? (records.length > 0 ? records : undefined) }}
				isEmpty={() => matches.length === 0}
				empty={
					hasSearch ? { icon: "search", title: t("picker.noMatches") } : { message: emptyMessage }
				}
			>
				{() => (
					<GroupedList
						data={matches}
						renderItem={({ item }) => (
							<Row {...getRowProps(item)} onPress={() => selectRecord(item)} />
						)}
					/>
				)}
			</QueryState>
			{children}
		</Sheet>
	);
}
