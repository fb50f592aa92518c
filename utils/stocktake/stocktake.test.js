import { createLineBuilder, mergeEntries } from "./countLines";
import { appendPack, evaluateExpression, pressKey } from "./expression";

const typeKeys = (keys) => [...keys].reduce(pressKey, "");
const createEntry = (id, item_id, qty, fields) => ({
	id,
	item_id,
	qty,
	qty_expr: "",
	counted_at: "2026-03-01T10:00:00Z",
	...fields,
});

describe("the keypad", () => {
	test.each([
		["3×30+14", "104"],
		["0.1+0.2", "0.3"],
		["12-1.5", "10.5"],
		[".5", "0.5"],
		["2+×3", "6"],
		["5.+2+", "7"],
		["2.5.0", "2.5"],
		["007", "7"],
	])("evaluates the keys %s as %s", (keys, expected) => {
		expect(evaluateExpression(typeKeys(keys)).qty).toBe(expected);
	});

	test("refuses a negative result", () => {
		expect(evaluateExpression(typeKeys("2-3"))).toBeNull();
	});

	test("multiplies the typed number by a pack", () => {
		expect(appendPack(typeKeys("5+2"), "12.000")).toBe("5+2×12");
	});
});

describe("count lines", () => {
	const entries = [
		createEntry("a", "milk", "12", { qty_expr: "10+2" }),
		createEntry("b", "eggs", "30"),
	];

	test("add up an item's entries and lead with the last counted", () => {
		const [line] = createLineBuilder()([...entries, createEntry("c", "milk", "3")]);

		expect(line).toMatchObject({ id: "milk", qty: "15", expression: "10+2+3" });
	});

	test("keep their identity when another item is counted", () => {
		const buildLines = createLineBuilder();
		const [eggs] = buildLines(entries);

		const lines = buildLines([...entries, createEntry("c", "milk", "3")]);

		expect(lines[1]).toBe(eggs);
	});

	test("do not regain an undone entry from an older response", () => {
		const merged = mergeEntries([{ ...entries[0], is_undone: true }], entries);

		expect(merged[0].is_undone).toBe(true);
	});
});
