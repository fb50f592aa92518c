import { computeLine } from "./amounts";
import {
	createProductionLines,
	findFactor,
	repeatDocument,
	sumIssuedQuantities,
} from "./documents";

const CREAM = { id: "cream", unit: "l", packs: [{ name: "Case", factor: "11.4" }] };

test.each([
	["", "1"],
	["л.", "1"],
	["ml", "0.001"],
	["case", "11.4"],
	["шт", null],
	["кг", null],
])("the factor of litres in %j is %s", (unit, expected) => {
	expect(findFactor(CREAM, unit)).toBe(expected);
});

test("production has an output, an ingredient and its trim loss", () => {
	const lines = [{ item_id: "fish", unit: "kg", gross_qty: "0.2", net_qty: "0.15" }];
	const recipe = { dish_item_id: "steak", unit: "pcs", output_qty: "1", lines };

	expect(createProductionLines(recipe, "50")).toMatchObject([
		{ kind: "output", item_id: "steak", qty: "50" },
		{ kind: "ingredient", item_id: "fish", qty: "7.5" },
		{ kind: "trim_loss", item_id: "fish", qty: "2.5" },
	]);
});

test("repeated lines of an item are summed against its stock", () => {
	const lines = [
		{ item_id: "fish", qty: "4", factor: "1" },
		{ item_id: "fish", qty: "3500", factor: "0.001" },
	].map(computeLine);

	expect(sumIssuedQuantities({ lines }).get("fish")).toBe("7.5");
});

test("Repeat copies the lines but not the delivery's number or shortage", () => {
	const line = { id: "first", item_id: "cream", qty: "24", price: "250", accepted_qty: "22.6" };

	const draft = repeatDocument({
		type: "receipt",
		number: "58",
		supplier_id: "farm",
		lines: [line],
	});

	expect(draft).toEqual({
		type: "receipt",
		supplier_id: "farm",
		lines: [
			{ id: expect.not.stringContaining("first"), item_id: "cream", qty: "24", price: "250" },
		],
	});
});
