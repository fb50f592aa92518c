import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { getDrillDownParams } from "../../utils/analytics/filters";
import {
	getFieldType,
	listFields,
	REPORT_KINDS,
	sortRows,
} from "../../utils/analytics/reportKinds";
import { Chip, GroupedList, IconButton, Inline, OptionSheet, Stack, Text } from "../ui";
import { EntryRow, ReportRow } from "./ReportRows";
import ReportSummary from "./ReportSummary";

/** The whole report as one list: its summary, its rows, then the documents behind them. */
export default function ReportTable({ report, filters, onRefresh }) {
	const { t } = useTranslation("analytics");
	const navigation = useNavigation();
	const canOpenDocuments = useCanOpenRoute()(ROUTES.documentDetail);
	const { kind, items, suppliers, entries, totals } = report;
	const [order, setOrder] = useState({ field: REPORT_KINDS[kind].mainField, isAscending: false });

	const sections = useMemo(() => {
		// The summary already shows the only row of a report that has been narrowed to it.
		const isRedundant = items.length === 1 && !getDrillDownParams(report, filters, items[0]);
		const rows = isRedundant && entries.length > 0 ? [] : sortRows(items, order);
		return [
			{ data: rows.map((row) => ({ kind, row })) },
			{
				title: t("report.suppliers"),
				data: suppliers.map((row) => ({ kind: "purchases_by_supplier", row })),
			},
			{ title: t("report.documents"), data: entries.map((entry) => ({ entry })) },
		];
	}, [report, filters, order, kind, items, suppliers, entries, t]);

	function renderItem({ item: { kind: rowKind, row, entry } }) {
		if (entry) {
			const openDocument = () => navigation.push(ROUTES.documentDetail, { id: entry.document_id });
			return (
				<EntryRow
					entry={entry}
					unit={totals.unit}
					isMovement={totals.closing_qty !== undefined}
					onPress={canOpenDocuments && entry.document_id ? openDocument : undefined}
				/>
			);
		}
		const params = getDrillDownParams({ ...report, kind: rowKind }, filters, row);
		return (
			<ReportRow
				kind={rowKind}
				row={row}
				sortField={rowKind === kind ? order.field : undefined}
				onPress={params ? () => navigation.push(ROUTES.report, params) : undefined}
			/>
		);
	}

	const header = (
		<Stack gap="xs">
			<ReportSummary report={report} />
			{items.length > 1 && <SortBar report={report} order={order} onChange={setOrder} />}
			{items.length > 1 && totals.closing_value !== undefined && (
				<Text variant="caption" color="secondary" style={styles.inset}>
					{t("report.turnoverLegend")}
				</Text>
			)}
		</Stack>
	);
	return (
		<GroupedList
			sections={sections}
			renderItem={renderItem}
			ListHeaderComponent={header}
			initialNumToRender={5}
			onRefresh={onRefresh}
		/>
	);
}

function SortBar({ report: { kind, items }, order, onChange }) {
	const { t } = useTranslation("analytics");
	const [isOpen, setIsOpen] = useState(false);
	const fields = listFields(kind, items).filter((field) => field !== "unit");
	const chooseField = (field) =>
		onChange({ field, isAscending: getFieldType(field) === "text" || field === "days_left" });
	return (
		<Inline gap="xs" style={styles.sortBar}>
			<Text variant="captionStrong" color="secondary" style={styles.count}>
				{t(kind === "purchases_by_supplier" ? "report.supplierCount" : "report.itemCount", {
					count: items.length,
				})}
			</Text>
			<Chip
				label={t(`fields.${order.field}`)}
				aria-label={`${t("sort.title")}: ${t(`fields.${order.field}`)}`}
				hasChevron
				onPress={() => setIsOpen(true)}
			/>
			<IconButton
				icon={order.isAscending ? "arrow-up" : "arrow-down"}
				color="secondary"
				label={t(order.isAscending ? "sort.ascending" : "sort.descending")}
				onPress={() => onChange({ ...order, isAscending: !order.isAscending })}
			/>
			<OptionSheet
				isOpen={isOpen}
				title={t("sort.title")}
				options={fields.map((field) => ({ value: field, label: t(`fields.${field}`) }))}
				value={order.field}
				onChange={chooseField}
				onClose={() => setIsOpen(false)}
			/>
		</Inline>
	);
}

const styles = StyleSheet.create({
	sortBar: { marginBottom: -SPACING.sm, marginRight: -SPACING.sm },
	inset: { paddingLeft: SPACING.xs },
	count: { flex: 1, paddingLeft: SPACING.xs },
});
