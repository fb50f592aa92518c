import { useQuery } from "@tanstack/react-query";
import Big from "big.js";
import { useState } from "react";

import { useReportContext } from "../../hooks/useReport";
import { getReorderList } from "../../src/api/generated";
import { useAdapters } from "../../src/config/adapters";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { sumDecimals } from "../../utils/amounts";
import { describeDaysLeft } from "../../utils/analytics/describeReport";
import { groupBy } from "../../utils/groupBy";
import {
	ActionBar,
	Button,
	CheckboxRow,
	Chip,
	ChipBar,
	GroupedList,
	Pill,
	QueryState,
	Screen,
	useSnackbar,
} from "../ui";

const getItemId = (row) => row.item_id;

function describePacks({ pack_name, pack_count }, format) {
	return pack_name && `${format.formatNumber(pack_count)} × ${pack_name}`;
}

/** The message goes to suppliers, so it has quantities and no prices. */
function formatOrder(groups, title, format) {
	const formatLine = (row) => {
		const packs = describePacks(row, format);
		return `• ${row.name} — ${format.formatQuantity(row.order_qty, row.unit)}${packs ? ` (${packs})` : ""}`;
	};
	return [
		title,
		...groups.map(([supplier, rows]) => [supplier, ...rows.map(formatLine)].join("\n")),
	].join("\n\n");
}

export default function ReorderScreen() {
	const { t, format } = useReportContext();
	const { sharing } = useAdapters();
	const { showError } = useSnackbar();
	const locationName = useSessionStore(({ profile }) => profile?.location.name);
	const query = useQuery({
		queryKey: ["reorder-list"],
		queryFn: async ({ signal }) => (await getReorderList({ signal })).data.items,
		meta: { resources: ["stock", "items"] },
	});
	const [chosenSupplier, setChosenSupplier] = useState(null);
	const [isSkipped, setIsSkipped] = useState({});

	const groupBySupplier = (rows) =>
		groupBy(rows, (row) => row.supplier_name ?? t("report.noSupplier"));
	const allGroups = groupBySupplier(query.data ?? []);
	const supplier = allGroups.some(([name]) => name === chosenSupplier) ? chosenSupplier : null;
	const groups = allGroups.filter(([name]) => supplier === null || name === supplier);
	const orderedRows = groups.flatMap(([, rows]) => rows).filter((row) => !isSkipped[row.item_id]);
	const cost = sumDecimals(
		orderedRows.map((row) => new Big(row.order_qty).times(row.last_price ?? 0)),
	);

	function shareOrder() {
		const title = t("reorder.message", { location: locationName, date: format.getToday() });
		sharing.shareText(formatOrder(groupBySupplier(orderedRows), title, format)).catch(showError);
	}

	const toolbar = allGroups.length > 1 && (
		<ChipBar>
			{[null, ...allGroups.map(([name]) => name)].map((name) => (
				<Chip
					key={name}
					label={name ?? t("reorder.allSuppliers")}
					isSelected={name === supplier}
					onPress={() => setChosenSupplier(name)}
				/>
			))}
		</ChipBar>
	);
	const footer = allGroups.length > 0 && (
		<ActionBar
			summary={t("reorder.summary", { count: orderedRows.length })}
			total={format.formatCurrency(cost, { digits: 0 })}
		>
			<Button
				label={t("reorder.share")}
				icon="share-outline"
				isDisabled={orderedRows.length === 0}
				onPress={shareOrder}
			/>
		</ActionBar>
	);
	const empty = {
		icon: "checkmark-done-outline",
		tone: "success",
		title: t("reorder.emptyTitle"),
		message: t("reorder.emptyMessage"),
	};
	return (
		<Screen
			isScrollable={false}
			title={t("home:Reorder.title")}
			subtitle={t("reorder.subtitle")}
			toolbar={toolbar}
			footer={footer}
		>
			<QueryState query={query} isEmpty={(rows) => rows.length === 0} empty={empty}>
				{() => (
					<GroupedList
						sections={groups.map(([title, data]) => ({ title, data }))}
						keyExtractor={getItemId}
						onRefresh={query.refetch}
						renderItem={({ item: row }) => (
							<ReorderRow
								row={row}
								isChecked={!isSkipped[row.item_id]}
								onChange={(isChecked) => setIsSkipped({ ...isSkipped, [row.item_id]: !isChecked })}
							/>
						)}
					/>
				)}
			</QueryState>
		</Screen>
	);
}

function ReorderRow({ row, ...props }) {
	const context = useReportContext();
	const { t, format } = context;
	const stock = t("reorder.stock", {
		qty: format.formatQuantity(row.qty, row.unit, { digits: 2 }),
	});
	const price = row.last_price && t("reorder.price", { price: row.last_price, unit: row.unit });
	return (
		<CheckboxRow
			title={row.name}
			subtitle={[stock, price].filter(Boolean).join(" · ")}
			value={format.formatQuantity(row.order_qty, row.unit)}
			valueCaption={describePacks(row, format)}
			{...props}
		>
			{row.days_left !== undefined && (
				<Pill
					tone={row.days_left < 2 ? "error" : "accent"}
					icon="time-outline"
					label={describeDaysLeft(row.days_left, context)}
				/>
			)}
			{Number(row.qty) < Number(row.min_stock) && (
				<Pill
					icon="trending-down"
					label={t("reorder.minimum", { qty: format.formatQuantity(row.min_stock, row.unit) })}
				/>
			)}
		</CheckboxRow>
	);
}
