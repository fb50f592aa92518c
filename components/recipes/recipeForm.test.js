import { createIngredientForm, createRecipeForm, parseRecipeForm } from "./recipeForm";

function parseIngredient(unit, gross, net) {
	const line = { ...createIngredientForm("a", { id: "item", name: "Item", unit }), gross, net };
	return parseRecipeForm({ ...createRecipeForm(), dish: { id: "dish" }, lines: [line] }, []);
}

test.each([
	["kg", "200", "150", "0.2", "0.15"],
	["kg", "0,5", "", "0.0005", "0.0005"],
	["l", "1 200", "0", "1.2", "0"],
	["pcs", "0.5", "", "0.5", "0.5"],
])(
	"an ingredient in %s typed as %j and %j is saved in its unit",
	(unit, gross, net, gross_qty, net_qty) => {
		expect(parseIngredient(unit, gross, net).input.lines).toEqual([
			{ item_id: "item", gross_qty, net_qty },
		]);
	},
);

test("net above gross is refused", () => {
	expect(parseIngredient("kg", "100", "101")).toEqual({ errors: { "a.net": "aboveGross" } });
});

test("a card needs a dish and an ingredient", () => {
	expect(parseRecipeForm(createRecipeForm(), [])).toEqual({
		errors: { dish: "required", lines: "noLines" },
	});
});
