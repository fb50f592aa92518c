import Big from "big.js";
import { QUANTITY_PLACES, roundDecimal } from "../amounts";

// A count expression is ASCII decimals joined by "+", "-" and "×", as stored in `qty_expr`.

const OPERATOR = /[-+×]/;
const TRAILING_OPERATOR = /[-+×]$/;
const VALID_NUMBER = /^\d{1,6}(\.\d{0,3})?$/;
const MAX_LENGTH = 200;
const MAX_QUANTITY = 1e9;

export const BACKSPACE = "backspace";

/** Returns `expression` after a press of `key`; a key that would make it invalid changes nothing. */
export function pressKey(expression, key) {
	if (key === BACKSPACE) {
		return expression.slice(0, -1);
	}
	if (OPERATOR.test(key)) {
		return expression && trimExpression(expression) + key;
	}
	const number = expression.split(OPERATOR).at(-1);
	const typed = number === "" && key === "." ? "0." : key;
	const nextNumber = (number + typed).replace(/^0(?=\d)/, "");
	const head = expression.slice(0, expression.length - number.length);
	return VALID_NUMBER.test(nextNumber) && expression.length < MAX_LENGTH
		? head + nextNumber
		: expression;
}

/** Multiplies the number being typed by a pack's `factor`, or starts a term of one pack. */
export function appendPack(expression, factor) {
	const isTermStart = expression === "" || TRAILING_OPERATOR.test(expression);
	return (isTermStart ? expression : `${trimExpression(expression)}×`) + Big(factor).toFixed();
}

function trimExpression(expression) {
	return expression.replace(/\.?[-+×]?$/, "");
}

/** Returns an entry's `{ qty, qty_expr }`, or null if `expression` is empty, negative or too large. */
export function evaluateExpression(expression) {
	const trimmed = trimExpression(expression);
	if (trimmed === "") {
		return null;
	}
	const value = trimmed
		.match(/-?[^-+]+/g)
		.map((term) => term.split("×").reduce((product, factor) => product.times(factor), Big(1)))
		.reduce((sum, term) => sum.plus(term));
	return value.gte(0) && value.lt(MAX_QUANTITY)
		? { qty: roundDecimal(value, QUANTITY_PLACES), qty_expr: hasOperator(trimmed) ? trimmed : "" }
		: null;
}

export const hasOperator = (expression) => OPERATOR.test(expression);

/** Returns `expression` with the decimal separator of `language` and a typographic minus. */
export function formatExpression(expression, language) {
	const text = expression.replaceAll("-", "−");
	return language === "ru" ? text.replaceAll(".", ",") : text;
}
