import { utils, write } from "xlsx";

import { createReportTables } from "./reportTables";

const NUMBER_FORMATS = {
	money: "#,##0.00",
	quantity: "#,##0.000",
	percent: "0.0%",
	count: "General",
};
// Built-in format 14 is the short date of the reader's locale.
const DATE_FORMAT = "m/d/yy";
const UNIX_EPOCH_SERIAL = 25569;
const DAY_MS = 86_400_000;
const MAX_COLUMN_WIDTH = 50;

/** A text cell is never a formula, whatever it starts with. */
function createCell(value, type = "text") {
	if (value === undefined || value === "") return undefined;
	switch (type) {
		case "text":
			// A reader decodes _xHHHH_ as a character, unless its underscore is encoded.
			return { t: "s", v: value.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_") };
		case "date":
			return { t: "n", v: UNIX_EPOCH_SERIAL + Date.parse(value) / DAY_MS, z: DATE_FORMAT };
		default:
			return {
				t: "n",
				v: Number(type === "percent" ? `${value}e-2` : value),
				z: NUMBER_FORMATS[type],
			};
	}
}

function createSheet({ title, columns, rows, totals }, filterRows) {
	const toCells = (cells) => cells.map((cell, index) => createCell(cell, columns[index].type));
	const topRows = [[createCell(title)], ...filterRows, []];
	const sheet = utils.aoa_to_sheet(
		[
			...topRows,
			columns.map((column) => createCell(column.title)),
			...rows.map(toCells),
			...(totals ? [[], toCells(totals)] : []),
		],
		{ dense: true },
	);
	const lastCell = { r: topRows.length + rows.length, c: columns.length - 1 };
	sheet["!autofilter"] = { ref: utils.encode_range({ r: topRows.length, c: 0 }, lastCell) };
	sheet["!cols"] = columns.map((column, index) => {
		const width = rows.reduce(
			(max, row) => Math.max(max, String(row[index] ?? "").length),
			Math.max(12, column.title.length),
		);
		return { wch: Math.min(width + 3, MAX_COLUMN_WIDTH) };
	});
	return sheet;
}

/** Returns the bytes of an xlsx file with a sheet per table. `context` is that of `renderReportPdf`. */
export function writeReportWorkbook(report, context) {
	const { t, subtitle, filterLabels } = context;
	const filterRows = [
		[createCell(subtitle)],
		[
			createCell(t("filters.period")),
			createCell(report.filters.from, "date"),
			createCell(report.filters.to, "date"),
		],
		...filterLabels
			.filter(([, value]) => value)
			.map((pair) => pair.map((text) => createCell(text))),
	];
	const workbook = utils.book_new();
	for (const table of createReportTables(report, context)) {
		utils.book_append_sheet(workbook, createSheet(table, filterRows), table.title);
	}
	return new Uint8Array(
		write(workbook, { type: "array", bookType: "xlsx", bookSST: true, compression: true }),
	);
}
