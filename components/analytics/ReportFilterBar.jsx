import { useState } from "react";

import { useItems, useStores, useSuppliers } from "../../hooks/useCatalog";
import { useFilterNames, useReportContext } from "../../hooks/useReport";
import { zAbcBasis } from "../../src/api/generated/zod.gen";
import { formatPeriod } from "../../utils/analytics/period";
import SearchPicker from "../modals/SearchPicker";
import { Chip, ChipBar, FilterChip } from "../ui";
import PeriodSheet from "./PeriodSheet";

/** `period` is the `{ from, to }` on display, if known. `onChange` takes the filters that change. */
export default function ReportFilterBar({ kind, filters, period, onChange }) {
	const { t, format } = useReportContext();
	const { stores } = useStores();
	const { items, query: itemsQuery } = useItems();
	const { suppliers, query: suppliersQuery } = useSuppliers();
	const names = useFilterNames(filters);
	const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
	const categories = [...new Set([...items.map((item) => item.category), filters.category])]
		.filter(Boolean)
		.sort();
	const setFilter = (name) => (value) => onChange({ [name]: value ?? undefined });

	return (
		<ChipBar>
			<Chip
				icon="calendar-outline"
				label={period ? formatPeriod(period, format) : t("filters.period")}
				isSelected
				onPress={() => setIsChoosingPeriod(true)}
			/>
			{isChoosingPeriod && (
				<PeriodSheet
					preset={filters.period}
					period={period}
					onChange={onChange}
					onClose={() => setIsChoosingPeriod(false)}
				/>
			)}
			{kind === "abc" && (
				<FilterChip
					title={t("filters.basis")}
					options={zAbcBasis.options.map((value) => ({ value, label: t(`basis.${value}`) }))}
					value={filters.basis ?? "revenue"}
					onChange={setFilter("basis")}
				/>
			)}
			<FilterChip
				title={t("filters.store")}
				anyLabel={t("filters.allStores")}
				options={stores.map(({ id, name }) => ({ value: id, label: name }))}
				value={filters.store_id}
				onChange={setFilter("store_id")}
			/>
			<RecordChip
				title={t("filters.item")}
				name={names.item}
				value={filters.item_id}
				query={itemsQuery}
				records={items}
				onChange={setFilter("item_id")}
			/>
			<RecordChip
				title={t("filters.supplier")}
				name={names.supplier}
				value={filters.supplier_id}
				query={suppliersQuery}
				records={suppliers}
				onChange={setFilter("supplier_id")}
			/>
			{categories.length > 0 && (
				<FilterChip
					title={t("filters.category")}
					anyLabel={t("filters.allCategories")}
					options={categories.map((value) => ({ value, label: value }))}
					value={filters.category}
					onChange={setFilter("category")}
				/>
			)}
		</ChipBar>
	);
}

/** Opens a search of `records`; once one is chosen, a press clears it. */
function RecordChip({ title, name = title, value, query, records, onChange }) {
	const { t } = useReportContext();
	const [isOpen, setIsOpen] = useState(false);
	if (value) {
		return (
			<Chip
				icon="close"
				label={name}
				aria-label={t("filters.clear", { name })}
				isSelected
				onPress={() => onChange(null)}
			/>
		);
	}
	return (
		<>
			<Chip label={title} hasChevron onPress={() => setIsOpen(true)} />
			{isOpen && (
				<SearchPicker
					title={title}
					query={query}
					records={records}
					getRowProps={(record) => ({ title: record.name, subtitle: record.category })}
					onClose={() => setIsOpen(false)}
					onSelect={({ id }) => {
						setIsOpen(false);
						onChange(id);
					}}
				/>
			)}
		</>
	);
}
