import { describeEntryDetails, describeEntryType, getRowName } from "../analytics/describeReport";
import { getFieldType, listFields } from "../analytics/reportKinds";

const ENTRY_FIELDS = [
	"date",
	"document",
	"number",
	"store_name",
	"details",
	"qty",
	"price",
	"amount",
];

/**
 * Returns all of `report` as tables of `{ title, columns: [{ title, type }], rows, totals? }`. A cell
 * is a decimal string, a calendar day, text or undefined, as the type of its column says.
 */
export function createReportTables(report, context) {
	const { t, format } = context;
	const toColumns = (fields) =>
		fields.map((field) => ({ title: t(`fields.${field}`), type: getFieldType(field) }));
	const toCells = (row, fields) =>
		fields.map((field) => (field === "unit" ? format.formatUnit(row.unit) : row[field]));

	function createRowTable(kind, rows) {
		const fields = listFields(kind, [...rows, report.totals]);
		return {
			title: t(`kinds.${kind}.title`),
			columns: toColumns(fields),
			rows: rows.map((row) => toCells({ ...row, name: getRowName(row, context) }, fields)),
			totals: toCells({ ...report.totals, name: t("report.total") }, fields),
		};
	}

	function createEntryTable() {
		const entries = report.entries.map((entry) => ({
			...entry,
			date: format.getDay(entry.occurred_at),
			document: describeEntryType(entry, context),
			details: describeEntryDetails(entry, context),
		}));
		const fields = ENTRY_FIELDS.filter((field) =>
			entries.some((entry) => entry[field] !== undefined),
		);
		return {
			title: t("report.documents"),
			columns: toColumns(fields),
			rows: entries.map((entry) => toCells(entry, fields)),
		};
	}

	return [
		createRowTable(report.kind, report.items),
		report.suppliers.length > 0 && createRowTable("purchases_by_supplier", report.suppliers),
		report.entries.length > 0 && createEntryTable(),
	].filter(Boolean);
}
