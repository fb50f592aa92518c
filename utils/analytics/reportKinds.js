import Big from "big.js";

const TURNOVER_STAGES = ["opening", "in", "out", "closing"];
const TURNOVER_QUANTITIES = TURNOVER_STAGES.map((stage) => `${stage}_qty`);
const TURNOVER_VALUES = TURNOVER_STAGES.map((stage) => `${stage}_value`);

/**
 * `fields` are a report's columns. `mainField` orders its rows, and `captionField` goes under it on
 * the screen. `statFields` are the totals that stand under the chart.
 */
export const REPORT_KINDS = {
	purchases_by_item: {
		icon: "basket-outline",
		tone: "success",
		fields: ["name", "unit", "qty", "price", "amount", "share"],
		mainField: "amount",
		captionField: "share",
		statFields: ["qty", "price", "document_count"],
	},
	purchases_by_supplier: {
		icon: "business-outline",
		tone: "info",
		fields: ["name", "document_count", "qty", "price", "last_price", "amount", "share"],
		mainField: "amount",
		captionField: "share",
		statFields: ["qty", "price", "document_count"],
	},
	stock_balance: {
		icon: "cube-outline",
		tone: "marking",
		fields: [
			"name",
			"unit",
			...TURNOVER_STAGES.flatMap((stage) => [`${stage}_qty`, `${stage}_value`]),
		],
		mainField: "closing_value",
		captionField: "closing_qty",
		statFields: TURNOVER_VALUES.slice(0, 3),
	},
	product_movement: {
		icon: "pulse-outline",
		tone: "accent",
		fields: ["name", "unit", ...TURNOVER_QUANTITIES, "out_value", "days_left"],
		mainField: "out_value",
		captionField: "days_left",
		statFields: TURNOVER_VALUES.slice(0, 3),
		itemStatFields: TURNOVER_QUANTITIES.slice(0, 3),
	},
	sales: {
		icon: "cash-outline",
		tone: "success",
		fields: ["name", "unit", "qty", "revenue", "cost", "food_cost_percent", "margin"],
		mainField: "revenue",
		captionField: "margin",
		statFields: ["cost", "food_cost_percent", "margin"],
	},
	abc: {
		icon: "podium-outline",
		tone: "info",
		fields: ["name", "class", "unit", "qty", "amount", "share", "cumulative_share"],
		mainField: "amount",
		captionField: "share",
		statFields: [],
	},
};

export const CLASS_TONES = { A: "success", B: "accent", C: "neutral" };

/** Returns the key of the theme's colour for text about the ABC class `name`. */
export function getClassColor(name) {
	return CLASS_TONES[name] === "neutral" ? "text" : CLASS_TONES[name];
}

const FIELDS_BY_TYPE = {
	quantity: ["qty", ...TURNOVER_QUANTITIES],
	money: ["amount", "price", "last_price", "revenue", "cost", "margin", ...TURNOVER_VALUES],
	percent: ["share", "cumulative_share", "food_cost_percent"],
	count: ["document_count", "days_left"],
	date: ["date"],
};

/** Returns "quantity", "money", "percent", "count", "date" or "text". */
export function getFieldType(field) {
	return Object.keys(FIELDS_BY_TYPE).find((type) => FIELDS_BY_TYPE[type].includes(field)) ?? "text";
}

/** Returns the columns of `kind` that at least one of `rows` has. */
export function listFields(kind, rows) {
	return REPORT_KINDS[kind].fields.filter(
		(field) => field === "name" || rows.some((row) => row[field] !== undefined),
	);
}

/** Returns a sorted copy, with the rows that lack `field` last in both directions. */
export function sortRows(rows, { field, isAscending }) {
	const isText = getFieldType(field) === "text";
	const compare = isText
		? new Intl.Collator(undefined, { numeric: true }).compare
		: (a, b) => a - b;
	const present = rows.filter((row) => row[field] !== undefined);
	present.sort((a, b) => (isAscending ? 1 : -1) * compare(a[field], b[field]));
	return [...present, ...rows.filter((row) => row[field] === undefined)];
}

/** Returns the whole percent by which `value` differs from `base`, or null unless `base` is positive. */
export function computeChange(value, base) {
	const divisor = new Big(base);
	return divisor.gt(0)
		? new Big(value).minus(divisor).times(100).div(divisor).round().toNumber()
		: null;
}
