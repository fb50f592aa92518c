import Big from "big.js";

// The server's package `amount` has the same rules; both run its `testdata/vectors.json`.
export const MONEY_PLACES = 2;
export const QUANTITY_PLACES = 3;
export const PRICE_PLACES = 4;
export const FACTOR_PLACES = 6;
const ROUNDING_TOLERANCE_PER_LINE = "0.01";

export const isPresent = (value) => value !== null && value !== undefined;

/** Rounds half up and returns a decimal string. */
export function roundDecimal(value, places) {
	return new Big(value).round(places, Big.roundHalfUp).toFixed();
}

export function sumDecimals(values) {
	return values.reduce((sum, value) => sum.plus(value ?? 0), new Big(0)).toFixed();
}

function multiplyAndRound(value, multiplier, divisor, places) {
	return roundDecimal(new Big(value).times(multiplier).div(divisor), places);
}

/** A given amount is kept, and a price only if it gives that amount. */
function resolvePriceAndAmount(qty, line) {
	const price = isPresent(line.price) ? roundDecimal(line.price, PRICE_PLACES) : null;
	const product = price && multiplyAndRound(qty, price, 1, MONEY_PLACES);
	const amount = isPresent(line.amount) ? roundDecimal(line.amount, MONEY_PLACES) : product;
	if (amount === product || qty === "0") return { price, amount };
	return { price: multiplyAndRound(amount, 1, qty, PRICE_PLACES), amount };
}

function computeVat({ printed_vat, vat_rate }, amount) {
	if (isPresent(printed_vat)) return roundDecimal(printed_vat, MONEY_PLACES);
	if (!isPresent(vat_rate) || amount === null) return "0";
	return multiplyAndRound(amount, vat_rate, new Big(vat_rate).plus(100), MONEY_PLACES);
}

function addAcceptedPart(line) {
	const acceptedQty = line.accepted_qty ?? line.qty;
	const isShort = new Big(acceptedQty).lt(line.qty);
	const scaleMoney = (value) =>
		isShort ? multiplyAndRound(value, acceptedQty, line.qty, MONEY_PLACES) : value;
	const amount = line.amount ?? "0";
	const stockAmount = scaleMoney(amount);
	return {
		...line,
		stock_qty: isPresent(line.factor)
			? multiplyAndRound(acceptedQty, line.factor, 1, QUANTITY_PLACES)
			: null,
		stock_amount: stockAmount,
		stock_vat: scaleMoney(line.vat),
		claim_amount: new Big(amount).minus(stockAmount).toFixed(),
	};
}

/** Returns the API's DocumentLine with `price`, `amount` and the computed fields filled in. */
export function computeLine(line) {
	const qty = roundDecimal(line.qty, QUANTITY_PLACES);
	const { price, amount } = resolvePriceAndAmount(qty, line);
	return addAcceptedPart({ ...line, qty, price, amount, vat: computeVat(line, amount) });
}

/** Lets the largest line absorb a rounding difference from `printedSum` in `field`. */
function absorbDifference(lines, field, printedSum) {
	if (!isPresent(printedSum)) return { lines, isMismatch: false };
	const difference = new Big(printedSum).minus(sumDecimals(lines.map((line) => line[field])));
	if (difference.eq(0)) return { lines, isMismatch: false };
	if (difference.abs().gt(new Big(ROUNDING_TOLERANCE_PER_LINE).times(lines.length))) {
		return { lines, isMismatch: true };
	}
	const largest = lines.reduce((best, line) =>
		new Big(line[field] ?? 0).gt(best[field] ?? 0) ? line : best,
	);
	const value = difference.plus(largest[field] ?? 0).toFixed();
	const vat = field === "vat" ? value : computeVat(largest, value);
	const adjusted = addAcceptedPart({ ...largest, [field]: value, vat });
	return { lines: lines.map((line) => (line === largest ? adjusted : line)), isMismatch: false };
}

/** Returns the computed `lines` and the totals of a document, named as in the API. */
export function computeTotals({ lines, printed_total, printed_vat }) {
	const amounts = absorbDifference(lines.map(computeLine), "amount", printed_total);
	const vats = absorbDifference(amounts.lines, "vat", printed_vat);
	const sumField = (field) => sumDecimals(vats.lines.map((line) => line[field]));
	return {
		lines: vats.lines,
		total: sumField("amount"),
		vat: sumField("vat"),
		claim_total: sumField("claim_amount"),
		has_total_mismatch: amounts.isMismatch,
		has_vat_mismatch: vats.isMismatch,
	};
}

/** Scales a recipe line to `portions`; the two results sum to the rounded gross quantity. */
export function scaleIngredient({ gross_qty, net_qty, portions, output_qty }) {
	const ingredientQty = multiplyAndRound(net_qty, portions, output_qty, QUANTITY_PLACES);
	const grossQty = multiplyAndRound(gross_qty, portions, output_qty, QUANTITY_PLACES);
	return {
		ingredient_qty: ingredientQty,
		trim_loss_qty: new Big(grossQty).minus(ingredientQty).toFixed(),
	};
}
