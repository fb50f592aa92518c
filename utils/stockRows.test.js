import { createStockRows } from "./stockRows";

const itemsById = new Map([
	["milk", { id: "milk", name: "Milk", min_stock: "5" }],
	["salt", { id: "salt", name: "Salt", min_stock: null }],
]);
const createBalance = (store_id, item_id, qty) => ({ store_id, item_id, qty, stock_value: qty });

test("stores are summed exactly", () => {
	const balances = [createBalance("bar", "milk", "5.1"), createBalance("kitchen", "milk", "0.2")];

	expect(createStockRows({ balances, itemsById })).toMatchObject([{ qty: "5.3", isLow: false }]);
});

test("the minimum applies to the location, not to the selected store", () => {
	const balances = [createBalance("bar", "milk", "1"), createBalance("kitchen", "milk", "9")];

	const rows = createStockRows({ balances, itemsById, storeId: "bar" });

	expect(rows).toMatchObject([{ qty: "1", isLow: false }]);
});

test("an item at zero is listed only if it has a minimum", () => {
	const balances = [createBalance("bar", "milk", "0"), createBalance("bar", "salt", "0")];

	expect(createStockRows({ balances, itemsById })).toMatchObject([{ id: "milk", isLow: true }]);
});
