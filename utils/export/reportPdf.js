import { LIGHT_THEME } from "../../constants/theme";
import { createChartModel, getLineColors } from "../analytics/chartModel";
import { renderChartSvg } from "../analytics/chartSvg";
import { describeHeadline } from "../analytics/describeReport";
import { html, renderFields, renderPage, renderTable } from "./html";
import { createReportTables } from "./reportTables";

const MAX_PORTRAIT_COLUMN_COUNT = 7;

function formatCell(value, type, format) {
	if (value === undefined) return "";
	const formatters = {
		money: format.formatMoney,
		percent: format.formatPercent,
		date: format.formatDate,
		text: String,
	};
	return (formatters[type] ?? format.formatNumber)(value);
}

function renderReportTable({ columns, rows, totals }, format) {
	const formatCells = (cells) =>
		cells.map((cell, index) => formatCell(cell, columns[index].type, format));
	return renderTable({
		columns: columns.map(({ title, type }) => ({ title, isNumeric: type !== "text" })),
		rows: rows.map(formatCells),
		totalRows: totals ? [formatCells(totals)] : [],
	});
}

function renderChart(chart, width, context) {
	const colors = getLineColors(LIGHT_THEME);
	const legend = chart.lines?.map(
		({ label }, index) => html`<span style="color: ${colors[index]}">●</span> ${label} `,
	);
	return html`<div class="subtitle">${chart.title} ${legend}</div>
		${renderChartSvg(chart, { width, height: 190, theme: LIGHT_THEME, fontFamily: "sans-serif" }, context)}`;
}

/**
 * Returns the `html` and `isLandscape` that `printer.createPdf` takes. `context` holds `t`, `format`,
 * the location's name as `subtitle`, and `filterLabels` as `[label, value]` pairs.
 */
export function renderReportPdf(report, context) {
	const { t, format, subtitle, filterLabels } = context;
	const tables = createReportTables(report, context);
	const isLandscape = tables.some(({ columns }) => columns.length > MAX_PORTRAIT_COLUMN_COUNT);
	const chart = createChartModel(report, context);
	const headline = describeHeadline(report, context);
	const { from, to } = report.filters;
	const content = [
		renderFields([
			[t("filters.period"), `${format.formatDate(from)} – ${format.formatDate(to)}`],
			...filterLabels,
			[headline.isStock ? t("headline.stockOn", { date: to }) : headline.label, headline.value],
			[t("headline.previous"), headline.previousValue],
		]),
		chart && renderChart(chart, isLandscape ? 1000 : 690, context),
		tables.map((table, index) => [
			index > 0 && html`<h2>${table.title}</h2>`,
			renderReportTable(table, format),
		]),
	];
	return {
		html: renderPage({ title: tables[0].title, subtitle, language: format.language, content }),
		isLandscape,
	};
}
