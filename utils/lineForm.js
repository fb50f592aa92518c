import Big from "big.js";

import {
	computeLine,
	FACTOR_PLACES,
	isPresent,
	MONEY_PLACES,
	PRICE_PLACES,
	QUANTITY_PLACES,
} from "./amounts";
import { isShortLine } from "./documents";
import { formatTypedNumber, parseTypedNumber } from "./typedNumber";

const PLACES = {
	qty: QUANTITY_PLACES,
	accepted_qty: QUANTITY_PLACES,
	factor: FACTOR_PLACES,
	price: PRICE_PLACES,
	amount: MONEY_PLACES,
};

/** Like `parseTypedNumber`, and refuses zero with the error "zero". */
export function parsePositiveField(field, text) {
	const result = parseTypedNumber(text, PLACES[field]);
	return result.value === "0" ? { error: "zero" } : result;
}

function isAmountGiven(line) {
	if (!isPresent(line.amount)) return false;
	return (
		Boolean(line.raw_text) ||
		!isPresent(line.qty) ||
		computeLine({ ...line, amount: null }).amount !== computeLine(line).amount
	);
}

/**
 * Returns the editable state of `line`, with numbers as typed text. `givenField` is "price" or
 * "amount": the one that the user or the paper gave, from which the other is derived.
 */
export function createLineForm(line, language) {
	const texts = Object.keys(PLACES).map((field) => [
		field,
		formatTypedNumber(line[field], language),
	]);
	return {
		...Object.fromEntries(texts),
		language,
		item_id: line.item_id,
		unit: line.unit ?? "",
		vat_rate: isPresent(line.vat_rate) ? new Big(line.vat_rate).toFixed() : null,
		shortage_reason: line.shortage_reason ?? "",
		isShort: isShortLine(line),
		givenField: isAmountGiven(line) ? "amount" : "price",
	};
}

/** Applies the typed `qty`, `price` or `amount`, and recomputes the derived field. */
export function changeLineFigure(form, field, text) {
	const givenField = field === "qty" ? form.givenField : field;
	const derivedField = givenField === "price" ? "amount" : "price";
	const changed = { ...form, [field]: text, givenField };
	const qty = parsePositiveField("qty", changed.qty).value;
	const given = parseTypedNumber(changed[givenField], PLACES[givenField]).value;
	const derived = qty && given && computeLine({ qty, [givenField]: given })[derivedField];
	return { ...changed, [derivedField]: formatTypedNumber(derived, form.language) };
}

function parseFields(form) {
	const results = { qty: parsePositiveField("qty", form.qty) };
	if (form.item_id) results.factor = parsePositiveField("factor", form.factor);
	if (form[form.givenField].trim() !== "") {
		results[form.givenField] = parseTypedNumber(form[form.givenField], PLACES[form.givenField]);
	}
	if (form.isShort) {
		const accepted = parseTypedNumber(form.accepted_qty, PLACES.accepted_qty);
		const isNotShort =
			accepted.value && results.qty.value && new Big(accepted.value).gte(results.qty.value);
		results.accepted_qty = isNotShort ? { error: "notShort" } : accepted;
		results.shortage_reason = form.shortage_reason.trim()
			? { value: form.shortage_reason.trim() }
			: { error: "required" };
	}
	return Object.entries(results);
}

/** Returns `{ line }`, which is `original` with the form's values, or `{ errors }` by field. */
export function parseLineForm(form, original) {
	const results = parseFields(form);
	const errors = results
		.filter(([, { error }]) => error)
		.map(([field, { error }]) => [field, error]);
	if (errors.length > 0) return { errors: Object.fromEntries(errors) };

	const initialForm = createLineForm(original, form.language);
	const isChanged = (field) => form[field] !== initialForm[field];
	const line = {
		...original,
		item_id: form.item_id,
		unit: form.unit,
		vat_rate: form.vat_rate,
		accepted_qty: null,
		shortage_reason: "",
		...(["qty", "price", "amount"].some(isChanged) && { price: null, amount: null }),
		...(["amount", "vat_rate"].some(isChanged) && { printed_vat: null }),
		...(isChanged("qty") && { qty_expr: "" }),
		...(isPresent(original.confidence) && { is_verified: true }),
		...Object.fromEntries(results.map(([field, { value }]) => [field, value])),
	};
	return { line: computeLine(line) };
}
