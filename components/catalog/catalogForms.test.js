import {
	createItemForm,
	createSupplierForm,
	parseItemForm,
	parseSupplierForm,
} from "./catalogForms";

const EGGS = {
	name: "Яйцо",
	unit: "pcs",
	category: "Dairy",
	min_stock: "90",
	unit_weight: "0.055",
	packs: [{ name: "tray", factor: "30" }],
	nutrition: { kcal: "157", protein: "12.7", fat: "0", carbs: null },
	marked: true,
	is_archived: false,
};

test("an unchanged item form gives the item back, with a missing value still missing", () => {
	expect(parseItemForm(createItemForm(EGGS, "ru"), [])).toEqual({ input: EGGS });
});

test.each([
	[{ name: " " }, { name: "required" }],
	[{ name: "свекла" }, { name: "itemExists" }],
	[{ min_stock: "2,5,0" }, { min_stock: "invalid" }],
	[{ fat: "101" }, { fat: "above100g" }],
	[{ packs: [{ key: "a", name: "box", factor: "0" }] }, { "a.factor": "zero" }],
	[
		{ packs: ["a", "b"].map((key) => ({ key, name: "box", factor: "2" })) },
		{ "b.name": "packExists" },
	],
])("an item form with %j is refused", (changes, errors) => {
	const form = { ...createItemForm(EGGS, "en"), ...changes };

	expect(parseItemForm(form, [{ name: "Свёкла", unit: "pcs" }])).toEqual({ errors });
});

test.each([
	["0099010013", "invalidTaxId"],
	["0099 010012", "supplierExists"],
])("the typed tax id %s is refused", (taxId, error) => {
	const form = createSupplierForm({ name: "Farm", tax_id: taxId });

	const result = parseSupplierForm(form, undefined, [{ name: "Other", tax_id: "0099010012" }]);

	expect(result).toEqual({ errors: { tax_id: error } });
});

test("a supplier keeps the tax id that it already has", () => {
	const supplier = { name: "Farm", tax_id: "0099010013", is_archived: true };

	expect(parseSupplierForm(createSupplierForm(supplier), supplier, [])).toEqual({
		input: supplier,
	});
});
