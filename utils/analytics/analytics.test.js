import { createFormatters } from "../../src/i18n/formatters";
import { createChartModel } from "./chartModel";
import { getDrillDownParams, readFilters, toReportQuery } from "./filters";
import { formatPeriod, resolvePreset } from "./period";
import { computeChange, sortRows } from "./reportKinds";

test.each([
	["last_7_days", "2028-03-25", "2028-03-31"],
	["last_month", "2028-02-01", "2028-02-29"],
	["this_quarter", "2028-01-01", "2028-03-31"],
])("on 31 March 2028 the preset %s is %s to %s", (preset, from, to) => {
	expect(resolvePreset(preset, "2028-03-31")).toEqual({ from, to });
});

test.each([
	["2026-12-13", "2027-01-11", "13 Dec – 11 Jan"],
	["2026-11-13", "2026-12-12", "13 Nov – 12 Dec 2026"],
	["2025-12-13", "2027-01-11", "13 Dec 2025 – 11 Jan 2027"],
	["2026-12-13", "2026-12-13", "13 Dec 2026"],
])("in January 2027 the period from %s to %s reads %s", (from, to, expected) => {
	const format = { ...createFormatters({ language: "en" }), getToday: () => "2027-01-11" };

	expect(formatPeriod({ from, to }, format).replace(/\s/g, " ")).toBe(expected);
});

test("a link's dates win over its preset, and its other params are dropped", () => {
	const filters = readFilters({
		kind: "sales",
		period: "this_year",
		from: "2027-01-02",
		store_id: "",
	});

	expect(filters).toEqual({ from: "2027-01-02" });
});

test("an unknown preset gives the last 30 days", () => {
	const query = toReportQuery(readFilters({ period: "constructor" }), "2027-01-30");

	expect(query).toEqual({ from: "2027-01-01", to: "2027-01-30" });
});

test("a row of ABC by purchases opens that item's purchases with the same filters", () => {
	const filters = { period: "last_month", store_id: "bar", basis: "purchases" };

	const params = getDrillDownParams({ kind: "abc", filters }, filters, { item_id: "milk" });

	expect(params).toEqual({
		kind: "purchases_by_item",
		period: "last_month",
		store_id: "bar",
		item_id: "milk",
	});
});

test.each([
	[true, ["9", "10", undefined]],
	[false, ["10", "9", undefined]],
])("figures sort as numbers with missing ones last; ascending: %s", (isAscending, expected) => {
	const rows = [{ days_left: "10" }, {}, { days_left: "9" }];

	const sorted = sortRows(rows, { field: "days_left", isAscending });

	expect(sorted.map((row) => row.days_left)).toEqual(expected);
});

test.each([
	["104.5", "100", 5],
	["50", "100", -50],
	["50", "0", null],
	["50", "-10", null],
])("the change of %s from %s is %s percent", (value, base, expected) => {
	expect(computeChange(value, base)).toBe(expected);
});

test("the Pareto chart of 2,000 rows has 120 bars, from the first row to the last", () => {
	const items = Array.from({ length: 2000 }, (_, index) => ({ name: `${index}`, share: "0.05" }));

	const { points } = createChartModel({ kind: "abc", items }, {});

	expect([points.length, points[0].label, points.at(-1).label]).toEqual([120, "0", "1999"]);
});
