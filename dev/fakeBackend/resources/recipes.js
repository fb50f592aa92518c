import { randomUUID } from "node:crypto";

/** Returns an active card that makes one `dish` from 200 g gross, 150 g net, of `ingredient`. */
export function createRecipe(dish, ingredient, fields) {
	const line = { item_id: ingredient.id, item_name: ingredient.name, unit: ingredient.unit };
	return {
		id: randomUUID(),
		version: 1,
		status: "active",
		dish_item_id: dish.id,
		dish_name: dish.name,
		category: dish.category,
		unit: dish.unit,
		output_qty: "1",
		instructions: "",
		lines: [{ ...line, gross_qty: "0.2", net_qty: "0.15", cost: null, recipe_id: null }],
		cost: "0",
		cost_per_portion: "0",
		items_without_cost: [ingredient.name],
		kcal: null,
		protein: null,
		fat: null,
		carbs: null,
		nutrition_per_100g: {},
		items_without_nutrition: [ingredient.name],
		external_id: null,
		...fields,
	};
}

// The cards are `state.recipes` of the catalogue resource.
export const createState = () => ({});

function changeRecipe({ state, path }, changes) {
	return Object.assign(
		state.recipes.find(({ id }) => id === path.id),
		changes,
	);
}

export const handlers = {
	"PUT /recipes/:id": (request) => changeRecipe(request, { output_qty: request.body.output_qty }),
	"POST /recipes/:id/approve": (request) => changeRecipe(request, { status: "active" }),
	"DELETE /recipes/:id": ({ state, path }) => {
		state.recipes = state.recipes.filter(({ id }) => id !== path.id);
	},
};
