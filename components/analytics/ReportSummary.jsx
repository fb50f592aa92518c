import Big from "big.js";
import { useMemo } from "react";
import { View } from "react-native";

import { useReportContext } from "../../hooks/useReport";
import { createChartModel } from "../../utils/analytics/chartModel";
import {
	describeDaysLeft,
	describeHeadline,
	formatField,
} from "../../utils/analytics/describeReport";
import { formatPeriod } from "../../utils/analytics/period";
import {
	CLASS_TONES,
	computeChange,
	getClassColor,
	getFieldType,
	REPORT_KINDS,
} from "../../utils/analytics/reportKinds";
import { Card, Inline, Pill, Stack, StatCard, Text } from "../ui";
import ReportChart from "./ReportChart";

const MAX_CARD_VALUE_LENGTH = 6;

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
			{stats.length > 1 && <Stats stats={stats} />}
		</Stack>
	);
}

/** Short figures get a card each; long ones share a card, where they can wrap. */
function Stats({ stats }) {
	if (stats.every(({ value }) => value.length <= MAX_CARD_VALUE_LENGTH)) {
		return (
			<Inline isWrapping align="stretch">
				{stats.map((stat) => (
					<StatCard key={stat.label} {...stat} />
				))}
			</Inline>
		);
	}
	return (
		<Card>
			<Inline justify="space-between" isWrapping>
				{stats.map(({ label, value, color }) => (
					<View key={label}>
						<Text variant="caption" color="secondary">
							{label}
						</Text>
						<Text variant="bodyStrong" color={color} isNumeric>
							{value}
						</Text>
					</View>
				))}
			</Inline>
		</Card>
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
		return Object.keys(CLASS_TONES).map((name) => ({
			label: t("report.class", { name }),
			value: format.formatNumber(items.filter((row) => row.class === name).length),
			color: getClassColor(name),
		}));
	}
	const { statFields, itemStatFields = statFields } = REPORT_KINDS[kind];
	return (totals.unit ? itemStatFields : statFields)
		.filter((field) => totals[field] !== undefined)
		.map((field) => createStat(totals, field, context));
}

function createStat(totals, field, context) {
	const { t, format } = context;
	const [stage] = field.split("_");
	const isMoney = getFieldType(field) === "money";
	const isFlow = stage === "in" || stage === "out";
	const value = stage === "out" ? new Big(totals[field]).neg() : new Big(totals[field]);
	const options = {
		digits: isMoney && (value.eq(0) || value.abs().gte(100)) ? 0 : 2,
		isFixed: isMoney,
		isSigned: isFlow,
	};
	const flowColor = value.gt(0) ? "success" : "error";
	return {
		label: t([`stats.${stage}`, `fields.${field}`]) + (isMoney ? ", ₽" : ""),
		value:
			isMoney || field.endsWith("_qty")
				? format.formatNumber(value, options)
				: formatField(totals, field, context),
		color: isFlow && !value.eq(0) ? flowColor : "text",
	};
}
