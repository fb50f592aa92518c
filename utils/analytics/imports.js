import { ROUTES } from "../../constants/routes";

export const IMPORT_ROUTES = { sales: "SalesImport", items: ROUTES.spreadsheetImport };

export const IMPORT_COLUMNS = {
	sales: { required: ["date", "name", "qty", "revenue"], optional: ["store"] },
	items: {
		required: ["name", "unit"],
		optional: ["category", "qty", "price", "amount", "min_stock", "store"],
	},
};

// Android reports a csv file under several types, depending on the app that saved it.
export const SPREADSHEET_TYPES = [
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
	"application/vnd.ms-excel",
	"application/csv",
	"text/*",
];

/** The request parameter, and its values, that answers each ambiguity in a file. */
export const IMPORT_QUESTIONS = [
	{ code: "ambiguous_date", parameter: "date_order", values: ["day_first", "month_first"] },
	{ code: "ambiguous_number", parameter: "decimal_mark", values: ["comma", "point"] },
];
