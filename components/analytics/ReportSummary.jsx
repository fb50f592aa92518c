import { useMemo } from "react";
import { View } from "react-native";

import { useReportContext } from "../../hooks/useReport";
import { createChartModel, formatAxisValue } from "../../utils/analytics/chartModel";
import {
	describeDaysLeft,
	describeHeadline,
	formatField,
} from "../../utils/analytics/describeReport";
import { formatPeriod } from "../../utils/analytics/period";
import {
	CLASS_TONES,
	computeChange,
	getFieldType,
	REPORT_KINDS,
} from "../../utils/analytics/reportKinds";
import { Card, Inline, Pill, Stack, StatCard, Text } from "../ui";
import ReportChart from "./ReportChart";

/** The headline against the previous period, the chart, and the main totals. */
export default function ReportSummary({ report }) {
	const context = useReportContext();
	const chart = useMemo(() => createChartModel(report, context), [report, context]);
	const stats = listStats(report, context);
	return (
		<Stack>
			<Card>
				<Stack>
					<Headline report={report} />
					{chart && <ReportChart chart={chart} />}
				</Stack>
			</Card>
			{stats.length > 1 && (
				<Inline align="stretch">
					{stats.map((stat) => (
						<StatCard key={stat.label} {...stat} />
					))}
				</Inline>
			)}
		</Stack>
	);
}

function Headline({ report }) {
	const context = useReportContext();
	const { t, format } = context;
	const { headline, totals } = report;
	const { label, value, previousValue, isStock } = describeHeadline(report, context);
	const change = computeChange(headline.value, headline.previous_value);
	const isIncome = totals.revenue !== undefined;
	const previousPeriod = formatPeriod(
		{ from: headline.previous_from, to: headline.previous_to },
		format,
	);
	return (
		<View>
			<Text variant="caption" color="secondary">
				{label}
			</Text>
			<Inline justify="space-between" isWrapping>
				<Text variant="display" isNumeric>
					{value}
				</Text>
				{totals.days_left !== undefined ? (
					<Pill
						tone="accent"
						icon="time-outline"
						label={describeDaysLeft(totals.days_left, context)}
					/>
				) : (
					Boolean(change) && (
						<Pill
							tone={isIncome ? (change > 0 ? "success" : "error") : "neutral"}
							icon={change > 0 ? "arrow-up" : "arrow-down"}
							label={format.formatPercent(change, { isSigned: true })}
						/>
					)
				)}
			</Inline>
			<Text variant="caption" color="secondary">
				{isStock
					? t("headline.wasOn", { value: previousValue })
					: t("headline.wasIn", { value: previousValue, period: previousPeriod })}
			</Text>
		</View>
	);
}

function listStats({ kind, items, totals }, context) {
	const { t, format } = context;
	if (kind === "abc") {
		return Object.entries(CLASS_TONES).map(([name, tone]) => ({
			label: t("report.class", { name }),
			value: format.formatNumber(items.filter((row) => row.class === name).length),
			color: tone === "neutral" ? "text" : tone,
		}));
	}
	const { statFields, itemStatFields = statFields } = REPORT_KINDS[kind];
	return (totals.unit ? itemStatFields : statFields)
		.filter((field) => totals[field] !== undefined)
		.map((field) => createStat(totals, field, context));
}

/** A card has room for about eight characters, so large sums are shortened. */
function createStat(totals, field, context) {
	const { t, format } = context;
	const [stage] = field.split("_");
	const isMoney = getFieldType(field) === "money";
	const label = t([`stats.${stage}`, `fields.${field}`]) + (isMoney ? ", ₽" : "");
	const value = Number(totals[field]);
	const size = stage === "out" ? -value : value;
	const isFlow = (stage === "in" || stage === "out") && value !== 0;

	let text = formatField(totals, field, context);
	if (isMoney) {
		text =
			Math.abs(size) < 1e5
				? format.formatMoney(size, { digits: Math.abs(size) < 100 ? 2 : 0 })
				: formatAxisValue(Number(size.toPrecision(3)), context);
	} else if (field.endsWith("_qty")) {
		text = format.formatNumber(size, { digits: Math.abs(size) < 100 ? 2 : 1 });
	}
	return {
		label,
		value: isFlow && size > 0 ? `+${text}` : text,
		color: isFlow ? (size > 0 ? "success" : "error") : "text",
	};
}
