import { DEFAULT_PRESET, PERIOD_PRESETS, resolvePreset } from "./period";

const FILTER_NAMES = ["from", "to", "store_id", "supplier_id", "item_id", "category", "basis"];

/**
 * Returns the filters among a route's `params`. Without dates they hold the name of a preset in
 * `period`, so that a cached report keeps its key after midnight.
 */
export function readFilters(params = {}) {
	const filters = Object.fromEntries(
		FILTER_NAMES.filter((name) => params[name]).map((name) => [name, params[name]]),
	);
	if (filters.from || filters.to) return filters;
	return {
		...filters,
		period: PERIOD_PRESETS.includes(params.period) ? params.period : DEFAULT_PRESET,
	};
}

export function toReportQuery({ period, ...filters }, today) {
	return { ...filters, ...(period && resolvePreset(period, today)) };
}

/** Returns the route params of the report that lists the documents behind `row`, or null. */
export function getDrillDownParams(report, filters, row) {
	const { kind, filters: resolved } = report;
	if (kind === "purchases_by_supplier") {
		const isNarrower = row.supplier_id && !resolved.supplier_id;
		return isNarrower ? { ...filters, kind, supplier_id: row.supplier_id } : null;
	}
	const itemKinds = {
		stock_balance: "product_movement",
		abc: resolved.basis === "purchases" ? "purchases_by_item" : "sales",
	};
	const itemKind = itemKinds[kind] ?? kind;
	if (resolved.item_id && itemKind === kind) return null;
	return { ...filters, kind: itemKind, item_id: row.item_id, basis: undefined };
}
