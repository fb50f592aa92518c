import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useItems, useStock, useStores } from "../../hooks/useCatalog";
import { useSearchResults } from "../../hooks/useSearchResults";
import { useFormat } from "../../src/i18n/useFormat";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { sumDecimals } from "../../utils/amounts";
import { canCreateDocuments } from "../../utils/documents";
import { groupByName } from "../../utils/groupBy";
import { createStockRows } from "../../utils/stockRows";
import {
	Button,
	Chip,
	ChipBar,
	Group,
	GroupedList,
	Inline,
	Pill,
	QueryState,
	Row,
	Screen,
	SearchField,
	Sheet,
} from "../ui";

const getItemName = ({ item }) => item.name;

function groupRows(rows, t) {
	const needsAttention = (row) => row.isNegative || row.isLow;
	const categories = groupByName(
		rows.filter((row) => !needsAttention(row)),
		({ item }) => item.category,
	);
	return [
		{ title: t("lineSections.attention"), tone: "accent", data: rows.filter(needsAttention) },
		...categories.map(([category, data]) => ({
			title: category || t("stock.uncategorized"),
			data,
		})),
	];
}

/** Param `storeId` selects a store. */
export default function StockScreen({ route, navigation }) {
	const { t } = useTranslation("documents");
	const { query, balances } = useStock();
	const { query: itemsQuery, itemsById } = useItems();
	const { stores, storesById } = useStores();
	const storeId = route.params?.storeId ?? null;
	const [search, setSearch] = useState("");
	const [selectedRow, setSelectedRow] = useState(null);

	const allRows = useMemo(
		() => createStockRows({ balances, itemsById, storeId }),
		[balances, itemsById, storeId],
	);
	const rows = useSearchResults(allRows, search, getItemName);
	const sections = useMemo(
		() => (search ? [{ data: rows }] : groupRows(rows, t)),
		[rows, search, t],
	);
	const totalValue = useMemo(() => sumDecimals(allRows.map(({ value }) => value)), [allRows]);
	const renderRow = useCallback(
		({ item: row }) => (
			<StockRow row={row} storesById={storesById} onPress={() => setSelectedRow(row)} />
		),
		[storesById],
	);

	const toolbar = (
		<>
			<SearchField value={search} onChangeText={setSearch} />
			<ChipBar>
				{[{ id: null, name: t("stock.allStores") }, ...stores].map(({ id, name }) => (
					<Chip
						key={id}
						label={name}
						isSelected={id === storeId}
						onPress={() => navigation.setParams({ storeId: id ?? undefined })}
					/>
				))}
			</ChipBar>
		</>
	);
	const empty = search
		? { icon: "search", title: t("stock.noMatches") }
		: { icon: "cube-outline", title: t("stock.emptyTitle"), message: t("stock.emptyMessage") };
	return (
		<Screen
			isScrollable={false}
			title={t("stock.title")}
			subtitle={query.data && t("stock.summary", { count: allRows.length, value: totalValue })}
			toolbar={toolbar}
		>
			<QueryState
				query={itemsQuery.data ? query : itemsQuery}
				isEmpty={() => rows.length === 0}
				empty={empty}
			>
				{() => <GroupedList sections={sections} onRefresh={query.refetch} renderItem={renderRow} />}
			</QueryState>
			{selectedRow && (
				<BalanceSheet
					row={selectedRow}
					storesById={storesById}
					navigation={navigation}
					onClose={() => setSelectedRow(null)}
				/>
			)}
		</Screen>
	);
}

function StockRow({ row, storesById, onPress }) {
	const { t } = useTranslation("documents");
	const { formatQuantity, formatNumber, formatCurrency } = useFormat();
	const { item, balances } = row;
	const describeBalance = ({ store_id, qty }) =>
		[storesById.get(store_id)?.name, balances.length > 1 && formatNumber(qty)]
			.filter(Boolean)
			.join(" ");
	const pills = [
		row.isNegative && (
			<Pill key="negative" tone="error" icon="alert-circle" label={t("stock.negative")} />
		),
		row.isLow && (
			<Pill
				key="low"
				tone="accent"
				icon="trending-down"
				label={t("stock.low", { qty: formatQuantity(item.min_stock, item.unit) })}
			/>
		),
		row.hasNoCost && <Pill key="cost" label={t("stock.noCost")} />,
	].filter(Boolean);
	return (
		<Row
			title={item.name}
			subtitle={balances.map(describeBalance).join(" · ")}
			value={formatQuantity(row.qty, item.unit)}
			valueColor={Number(row.qty) < 0 ? "error" : "text"}
			valueCaption={formatCurrency(row.value)}
			onPress={onPress}
		>
			{pills.length > 0 && pills}
		</Row>
	);
}

function BalanceSheet({ row: { item, balances }, storesById, navigation, onClose }) {
	const { t } = useTranslation("documents");
	const { formatQuantity, formatCurrency } = useFormat();
	const canCreate = useSessionStore(({ profile }) => canCreateDocuments(profile?.employee));

	function startDraft(type) {
		const storeId = balances.length === 1 ? balances[0].store_id : undefined;
		onClose();
		navigation.navigate(ROUTES.documentEditor, { type, storeId, itemId: item.id });
	}

	const footer = canCreate && (
		<Inline>
			{(balances.length > 0 ? ["consumption", "transfer"] : ["receipt"]).map((type) => (
				<Button
					key={type}
					label={t(`types.${type}`)}
					variant="secondary"
					isWide
					onPress={() => startDraft(type)}
				/>
			))}
		</Inline>
	);
	return (
		<Sheet isOpen title={item.name} subtitle={item.category} footer={footer} onClose={onClose}>
			<Group>
				{balances.map(({ store_id, qty, avg_cost, stock_value }) => (
					<Row
						key={store_id}
						title={storesById.get(store_id)?.name}
						subtitle={t("stock.unitCost", { cost: avg_cost, unit: item.unit })}
						value={formatQuantity(qty, item.unit)}
						valueCaption={formatCurrency(stock_value)}
					/>
				))}
			</Group>
		</Sheet>
	);
}
