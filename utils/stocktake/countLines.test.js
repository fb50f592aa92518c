import { createLineBuilder, mergeEntries } from "./countLines";

const createEntry = (id, item_id, qty, fields) => ({
	id,
	item_id,
	qty,
	qty_expr: "",
	counted_at: "2026-03-01T10:00:00Z",
	...fields,
});

const entries = [
	createEntry("a", "milk", "12", { qty_expr: "10+2" }),
	createEntry("b", "eggs", "30"),
];

test("lines add up an item's entries and lead with the last counted", () => {
	const [line] = createLineBuilder()([...entries, createEntry("c", "milk", "3")]);

	expect(line).toMatchObject({ id: "milk", qty: "15", expression: "10+2+3" });
});

test("lines keep their identity when another item is counted", () => {
	const buildLines = createLineBuilder();
	const [eggs] = buildLines(entries);

	const lines = buildLines([...entries, createEntry("c", "milk", "3")]);

	expect(lines[1]).toBe(eggs);
});

test("an older response does not restore an undone entry", () => {
	const merged = mergeEntries([{ ...entries[0], is_undone: true }], entries);

	expect(merged[0].is_undone).toBe(true);
});
