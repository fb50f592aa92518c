import Big from "big.js";

import { zRecipeInput } from "../../src/api/generated/zod.gen";
import { QUANTITY_PLACES } from "../../utils/amounts";
import { createFormReader } from "../../utils/formReader";
import { formatTypedNumber } from "../../utils/typedNumber";

/** Cooks write cards in grams and millilitres; the API holds the item's unit. */
export const CARD_MEASURES = {
	kg: { name: "g", perUnit: 1000 },
	l: { name: "ml", perUnit: 1000 },
	pcs: { name: "pcs", perUnit: 1 },
};

export function toCardMeasure(qty, unit) {
	return new Big(qty).times(CARD_MEASURES[unit].perUnit).toFixed();
}

export function createIngredientForm(key, { id, name, unit }) {
	return { key, item: { id, name, unit }, gross: "", net: "" };
}

/** Returns the editable state of `recipe`, or of a new one. An empty `net` means the same as gross. */
export function createRecipeForm(recipe, language) {
	if (!recipe) return { dish: null, output_qty: "1", instructions: "", lines: [] };
	const format = (qty, unit) => formatTypedNumber(toCardMeasure(qty, unit), language);
	return {
		version: recipe.version,
		dish: { id: recipe.dish_item_id, name: recipe.dish_name, unit: recipe.unit },
		output_qty: formatTypedNumber(recipe.output_qty, language),
		instructions: recipe.instructions,
		lines: recipe.lines.map(({ item_id, item_name, unit, gross_qty, net_qty }, index) => ({
			...createIngredientForm(String(index), { id: item_id, name: item_name, unit }),
			gross: format(gross_qty, unit),
			net: new Big(net_qty).eq(gross_qty) ? "" : format(net_qty, unit),
		})),
	};
}

function readIngredient({ key, item, gross, net }, { check, readNumber }) {
	const places = QUANTITY_PLACES;
	const grossQty = readNumber(`${key}.gross`, gross, { places, isPositive: true });
	const netQty = readNumber(`${key}.net`, net, { places, isOptional: true }) ?? grossQty;
	if (grossQty === null) return null;
	check(`${key}.net`, new Big(netQty).lte(grossQty), "aboveGross");
	const toItemUnit = (qty) => new Big(qty).div(CARD_MEASURES[item.unit].perUnit).toFixed();
	return { item_id: item.id, gross_qty: toItemUnit(grossQty), net_qty: toItemUnit(netQty) };
}

/** Returns `{ input }`, the API's RecipeInput, or `{ errors }`. The dish must not be in `takenDishIds`. */
export function parseRecipeForm(form, takenDishIds) {
	const reader = createFormReader();
	const { check, readText, readNumber } = reader;
	check("dish", form.dish, "required");
	check("dish", !takenDishIds.includes(form.dish?.id), "hasCard");
	check("lines", form.lines.length > 0, "noLines");
	return reader.finish({
		version: form.version,
		dish_item_id: form.dish?.id,
		output_qty: readNumber("output_qty", form.output_qty, {
			places: QUANTITY_PLACES,
			isPositive: true,
		}),
		instructions: readText("instructions", form.instructions, zRecipeInput.shape.instructions),
		lines: form.lines.map((line) => readIngredient(line, reader)),
	});
}
