import { useMemo } from "react";

import { useCanImport } from "../../hooks/useImport";
import { useFilterNames, useReport, useReportContext } from "../../hooks/useReport";
import { readFilters } from "../../utils/analytics/filters";
import { IMPORT_ROUTES } from "../../utils/analytics/imports";
import { resolvePreset } from "../../utils/analytics/period";
import { REPORT_KINDS } from "../../utils/analytics/reportKinds";
import ExportButton from "../analytics/ExportButton";
import ReportFilterBar from "../analytics/ReportFilterBar";
import ReportTable from "../analytics/ReportTable";
import { EmptyState, QueryState, Screen } from "../ui";

/** Params are `kind`, the filters of `GET /reports/{kind}`, and a preset in `period` in place of dates. */
export default function ReportScreen({ route, navigation }) {
	const { t } = useReportContext();
	const { kind } = route.params;
	const filters = useMemo(() => readFilters(route.params), [route.params]);
	if (!Object.keys(REPORT_KINDS).includes(kind)) {
		return (
			<Screen title={t("sections.analytics")}>
				<EmptyState icon="help-circle-outline" title={t("report.unknown")} />
			</Screen>
		);
	}
	return <KnownReport key={kind} kind={kind} filters={filters} navigation={navigation} />;
}

function KnownReport({ kind, filters, navigation }) {
	const { t, format } = useReportContext();
	const query = useReport(kind, filters);
	const names = useFilterNames(filters);
	const canImport = useCanImport();
	const report = query.data;
	const period =
		report?.filters ?? (filters.period && resolvePreset(filters.period, format.getToday()));

	const empty = {
		icon: REPORT_KINDS[kind].icon,
		title: t("report.emptyTitle"),
		message: t("report.emptyMessage"),
	};
	if (report?.totals.revenue !== undefined && canImport("sales")) {
		empty.message = t("report.emptySales");
		empty.actionLabel = t("import.sales.action");
		empty.onAction = () => navigation.navigate(IMPORT_ROUTES.sales);
	}
	return (
		<Screen
			isScrollable={false}
			title={t(`kinds.${kind}.title`)}
			subtitle={
				[names.item, names.supplier, names.category].filter(Boolean).join(" · ") || undefined
			}
			headerRight={report?.items.length > 0 && <ExportButton report={report} />}
			toolbar={
				<ReportFilterBar
					kind={kind}
					filters={filters}
					period={period}
					onChange={navigation.setParams}
				/>
			}
		>
			<QueryState query={query} isEmpty={({ items }) => items.length === 0} empty={empty}>
				{() => <ReportTable report={report} filters={filters} onRefresh={query.refetch} />}
			</QueryState>
		</Screen>
	);
}
