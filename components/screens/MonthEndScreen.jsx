import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

import { ROUTES } from "../../constants/routes";
import { useItems, useStores } from "../../hooks/useCatalog";
import { useOnlineAction } from "../../hooks/useOnlineAction";
import { useReportContext } from "../../hooks/useReport";
import { invalidateResources } from "../../services/cache/queryClient";
import { getMonthEnd, setLockDate } from "../../src/api/generated";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { getPastMonth } from "../../utils/analytics/period";
import { REPORT_KINDS } from "../../utils/analytics/reportKinds";
import { capitalize } from "../../utils/capitalize";
import {
	ActionBar,
	Banner,
	Button,
	Chip,
	ChipBar,
	ConfirmDialog,
	Group,
	GroupedList,
	QueryState,
	Row,
	Screen,
	Sheet,
} from "../ui";

const MONTH_OFFSETS = [1, 2, 3];
const CHECKS = [
	{ name: "draft_documents", route: ROUTES.documents, params: { state: "draft" } },
	{ name: "unsigned_edi_documents", route: ROUTES.ediDocuments, params: { signature: "awaiting" } },
	{ name: "open_stocktakes", route: ROUTES.stocktakes },
	{ name: "negative_balances" },
];
const MONTH_REPORT_KINDS = ["stock_balance", "purchases_by_supplier", "sales"];

function countOpen(checklist, name) {
	return checklist[name].length ?? checklist[name];
}

export default function MonthEndScreen({ navigation }) {
	const { t, format } = useReportContext();
	const canOpenRoute = useCanOpenRoute();
	const queryClient = useQueryClient();
	const months = MONTH_OFFSETS.map((offset) => getPastMonth(format.getToday(), offset));
	const [month, setMonth] = useState(months[0]);
	const [openSheet, setOpenSheet] = useState(null);
	const closeSheet = () => setOpenSheet(null);
	const query = useQuery({
		queryKey: ["month-end", month.to],
		queryFn: async ({ signal }) => (await getMonthEnd({ query: { date: month.to }, signal })).data,
		meta: { resources: ["documents", "edi-documents", "stock", "lock_date", "profile"] },
	});
	const locking = useOnlineAction(async () => {
		await setLockDate({ body: { lock_date: month.to } });
		await invalidateResources(queryClient, ["lock_date"]);
	});

	const checklist = query.data;
	const isLocked = checklist?.lock_date >= month.to;
	const isReady = checklist && CHECKS.every(({ name }) => countOpen(checklist, name) === 0);
	const lockLabel = t("monthEnd.lock", { date: month.to });

	function renderCheck({ name, route, params }) {
		const count = countOpen(checklist, name);
		const canOpen = count > 0 && (!route || canOpenRoute(route));
		const openCheck = () => (route ? navigation.navigate(route, params) : setOpenSheet("balances"));
		return (
			<Row
				key={name}
				icon={count > 0 ? "alert-circle-outline" : "checkmark"}
				tone={count > 0 ? "accent" : "success"}
				title={t(`monthEnd.${name}.title`)}
				subtitle={t(`monthEnd.${name}.${count > 0 ? "open" : "done"}`)}
				value={count > 0 ? String(count) : undefined}
				hasChevron={canOpen}
				onPress={canOpen ? openCheck : undefined}
			/>
		);
	}

	const toolbar = (
		<ChipBar>
			{months.map((option) => (
				<Chip
					key={option.to}
					label={capitalize(format.formatWithPattern(option.to, "LLLL yyyy"))}
					isSelected={option.to === month.to}
					onPress={() => setMonth(option)}
				/>
			))}
		</ChipBar>
	);
	const footer = checklist && !isLocked && canOpenRoute(ROUTES.lockDate) && (
		<ActionBar>
			<Button
				label={lockLabel}
				icon="lock-closed-outline"
				isLoading={locking.isPending}
				onPress={() => setOpenSheet("lock")}
			/>
		</ActionBar>
	);
	return (
		<Screen
			title={t("home:MonthEnd.title")}
			toolbar={toolbar}
			footer={footer}
			onRefresh={query.refetch}
		>
			<QueryState query={query}>
				{() => (
					<>
						{isLocked && (
							<Banner
								tone="success"
								icon="lock-closed-outline"
								message={t("monthEnd.locked", { date: checklist.lock_date })}
							/>
						)}
						<Group title={t("monthEnd.checklist")}>{CHECKS.map(renderCheck)}</Group>
						<Group title={t("monthEnd.reports")}>
							{MONTH_REPORT_KINDS.map((kind) => (
								<Row
									key={kind}
									icon={REPORT_KINDS[kind].icon}
									tone={REPORT_KINDS[kind].tone}
									title={t(`kinds.${kind}.title`)}
									hasChevron
									onPress={() => navigation.push(ROUTES.report, { kind, ...month })}
								/>
							))}
						</Group>
						{openSheet === "balances" && (
							<NegativeBalanceSheet
								balances={checklist.negative_balances}
								onClose={closeSheet}
								onSelect={({ item_id, store_id }) => {
									closeSheet();
									navigation.push(ROUTES.report, {
										kind: "product_movement",
										item_id,
										store_id,
										...month,
									});
								}}
							/>
						)}
					</>
				)}
			</QueryState>
			<ConfirmDialog
				isOpen={openSheet === "lock"}
				title={lockLabel}
				message={t("monthEnd.lockMessage")}
				confirmLabel={t(isReady ? "monthEnd.confirm" : "monthEnd.confirmAnyway")}
				onClose={closeSheet}
				onConfirm={() => {
					closeSheet();
					locking.mutate();
				}}
			>
				{!isReady && <Banner tone="accent" message={t("monthEnd.unfinished")} />}
			</ConfirmDialog>
		</Screen>
	);
}

function NegativeBalanceSheet({ balances, onSelect, onClose }) {
	const { t, format } = useReportContext();
	const { itemsById } = useItems();
	const { storesById } = useStores();
	return (
		<Sheet
			isOpen
			isScrollable={false}
			title={t("monthEnd.negative_balances.title")}
			onClose={onClose}
		>
			<GroupedList
				data={balances}
				keyExtractor={({ store_id, item_id }) => store_id + item_id}
				renderItem={({ item: balance }) => (
					<Row
						title={itemsById.get(balance.item_id)?.name}
						subtitle={storesById.get(balance.store_id)?.name}
						value={format.formatQuantity(balance.qty, itemsById.get(balance.item_id)?.unit)}
						valueColor="error"
						hasChevron
						onPress={() => onSelect(balance)}
					/>
				)}
			/>
		</Sheet>
	);
}
