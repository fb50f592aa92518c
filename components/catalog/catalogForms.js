import Big from "big.js";

import { zItemInput, zPack, zSupplierInput } from "../../src/api/generated/zod.gen";
import { FACTOR_PLACES, QUANTITY_PLACES } from "../../utils/amounts";
import { createFormReader } from "../../utils/formReader";
import { isValidTaxId } from "../../utils/taxId";
import { formatTypedNumber } from "../../utils/typedNumber";

/** The most that 100 g can hold of each nutrient. */
const NUTRIENT_LIMITS = { kcal: 1000, protein: 100, fat: 100, carbs: 100 };
export const NUTRIENTS = Object.keys(NUTRIENT_LIMITS);

const GRAMS_PER_KG = 1000;

function isSameName(first, second) {
	const getKey = (name) => name.trim().toLowerCase().replace(/\s+/g, " ").replaceAll("ё", "е");
	return getKey(first) === getKey(second);
}

/** Returns the editable state of `item`, or of a new one, with numbers as typed text. */
export function createItemForm(item, language) {
	const format = (value) => formatTypedNumber(value, language);
	return {
		name: item?.name ?? "",
		unit: item?.unit ?? "kg",
		category: item?.category ?? "",
		min_stock: format(item?.min_stock),
		unit_weight: format(item?.unit_weight && new Big(item.unit_weight).times(GRAMS_PER_KG)),
		packs: (item?.packs ?? []).map(({ name, factor }) => ({
			key: name,
			name,
			factor: format(factor),
		})),
		marked: item?.marked ?? false,
		is_archived: item?.is_archived ?? false,
		...Object.fromEntries(NUTRIENTS.map((name) => [name, format(item?.nutrition[name])])),
	};
}

/** A pack that was left blank is dropped. */
function readPacks(packs, { check, readText, readNumber }) {
	const filledPacks = packs.filter(({ name, factor }) => (name + factor).trim() !== "");
	return filledPacks.map(({ key, name, factor }, index) => {
		const pack = {
			name: readText(`${key}.name`, name, zPack.shape.name),
			factor: readNumber(`${key}.factor`, factor, { places: FACTOR_PLACES, isPositive: true }),
		};
		const isRepeated = filledPacks.slice(0, index).some((other) => isSameName(other.name, name));
		check(`${key}.name`, !isRepeated, "packExists");
		return pack;
	});
}

function readNutrition(form, { check, readNumber }) {
	const entries = NUTRIENTS.map((name) => {
		const value = readNumber(name, form[name], { places: QUANTITY_PLACES, isOptional: true });
		check(name, Number(value) <= NUTRIENT_LIMITS[name], "above100g");
		return [name, value];
	});
	return Object.fromEntries(entries);
}

/** Returns `{ input }`, the API's ItemInput, or `{ errors }`. `otherItems` must not repeat it. */
export function parseItemForm(form, otherItems) {
	const reader = createFormReader();
	const { check, readText, readNumber } = reader;
	const optionalQuantity = { places: QUANTITY_PLACES, isOptional: true };
	const weightText = form.unit === "kg" ? "" : form.unit_weight;
	const grams = readNumber("unit_weight", weightText, { ...optionalQuantity, isPositive: true });
	const isRepeated = otherItems.some(
		({ name, unit }) => unit === form.unit && isSameName(name, form.name),
	);
	check("name", !isRepeated, "itemExists");
	return reader.finish({
		name: readText("name", form.name, zItemInput.shape.name),
		unit: form.unit,
		category: readText("category", form.category, zItemInput.shape.category),
		min_stock: readNumber("min_stock", form.min_stock, optionalQuantity),
		unit_weight: grams && new Big(grams).div(GRAMS_PER_KG).toFixed(),
		packs: readPacks(form.packs, reader),
		nutrition: readNutrition(form, reader),
		marked: form.marked,
		is_archived: form.is_archived,
	});
}

export function createSupplierForm(supplier) {
	const { name = "", tax_id = "", is_archived = false } = supplier ?? {};
	return { name, tax_id, is_archived };
}

/**
 * Returns `{ input }`, the API's SupplierInput, or `{ errors }`. The tax id that `supplier` already
 * has is not checked, because it can come from a signed document.
 */
export function parseSupplierForm(form, supplier, otherSuppliers) {
	const { check, readText, finish } = createFormReader();
	const taxId = form.tax_id.replace(/\s/g, "");
	if (taxId && taxId !== supplier?.tax_id) {
		check("tax_id", isValidTaxId(taxId), "invalidTaxId");
		check("tax_id", !otherSuppliers.some((other) => other.tax_id === taxId), "supplierExists");
	}
	if (!taxId) {
		check(
			"name",
			!otherSuppliers.some(({ name }) => isSameName(name, form.name)),
			"supplierExists",
		);
	}
	const name = readText("name", form.name, zSupplierInput.shape.name);
	return finish({ name, tax_id: taxId, is_archived: form.is_archived });
}
