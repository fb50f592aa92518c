import { groupBy } from "../groupBy";
import { getRowName } from "./describeReport";
import { REPORT_KINDS } from "./reportKinds";

const RANKING_ROW_COUNT = 5;
const MAX_LINE_COUNT = 5;
// A phone draws each bar as a native element, and narrower bars cannot be told apart.
const MAX_BAR_COUNT = 120;

/**
 * Returns what the screen and the PDF draw for `report`, or null without data. Its `type` is
 * "area", "bars" or "ranking" with `points` of `{ label, value }`, "pareto" whose points add
 * `cumulativeShare` and `class`, or "lines" with `labels` and `lines` of `{ label, values }`.
 */
export function createChartModel(report, context) {
	const { kind, items, series, totals } = report;
	const { t, format } = context;
	if (items.length === 0) return null;
	if (kind === "abc") return createPareto(items);
	if (kind === "purchases_by_item" && totals.unit && report.entries.length > 1) {
		return createPriceHistory(report, context);
	}
	if (series.length < 2) return createRanking(report, context);

	const points = series.map(({ date, value }) => ({
		label: format.formatShortDate(date),
		value: Number(value),
	}));
	if (totals.closing_qty !== undefined) return { type: "area", points };
	const title =
		report.step_day_count > 1 ? t("chart.step", { count: report.step_day_count }) : undefined;
	return { type: "bars", title, points };
}

/** Returns at most `maxCount` evenly spaced `rows`, always with the first and the last. */
function sampleRows(rows, maxCount) {
	if (rows.length <= maxCount) return rows;
	const step = (rows.length - 1) / (maxCount - 1);
	return Array.from({ length: maxCount }, (_, index) => rows[Math.round(index * step)]);
}

function createPareto(rows) {
	const rankedRows = rows.filter((row) => row.share !== undefined);
	const points = sampleRows(rankedRows, MAX_BAR_COUNT).map((row) => ({
		label: row.name,
		value: Number(row.amount),
		cumulativeShare: Number(row.cumulative_share),
		class: row.class,
	}));
	return points.length > 0 ? { type: "pareto", points } : null;
}

function createRanking({ kind, items }, context) {
	const field = REPORT_KINDS[kind].mainField;
	const points = items
		.slice(0, RANKING_ROW_COUNT)
		.map((row) => ({ label: getRowName(row, context), value: Number(row[field]) }))
		.filter(({ value }) => value > 0);
	return points.length > 0
		? { type: "ranking", title: context.t(`chart.top.${field}`), points }
		: null;
}

/** Has a line per supplier, with null on the days without its delivery. */
function createPriceHistory({ entries, totals }, { t, format }) {
	const deliveries = [...entries]
		.reverse()
		.map((entry) => ({ ...entry, day: format.getDay(entry.occurred_at) }));
	const days = [...new Set(deliveries.map(({ day }) => day))];
	const lines = groupBy(deliveries, ({ counterpart }) => counterpart)
		.sort(([, first], [, second]) => second.length - first.length)
		.slice(0, MAX_LINE_COUNT)
		.map(([name, group]) => {
			const prices = new Map(group.map(({ day, price }) => [day, Number(price)]));
			return {
				label: name || t("report.noSupplier"),
				values: days.map((day) => prices.get(day) ?? null),
			};
		});
	return {
		type: "lines",
		title: t("chart.prices", totals),
		labels: days.map(format.formatShortDate),
		lines,
	};
}

/** Shortens an axis label to thousands or millions. */
export function formatAxisValue(value, { t, format }) {
	const size = Math.abs(value);
	if (size >= 1e6) return t("chart.millions", { value: (value / 1e6).toFixed(2) });
	return size >= 1e4
		? t("chart.thousands", { value: (value / 1e3).toFixed(1) })
		: format.formatNumber(value.toFixed(3));
}

export function getLineColors({ colors }) {
	return [colors.gradientEnd, colors.info, colors.marking, colors.success, colors.error];
}
