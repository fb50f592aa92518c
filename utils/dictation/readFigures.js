import Big from "big.js";
import { evaluateQuantity, getMeasureSize } from "./evaluateQuantity.js";
import { DOUBTFUL_FIGURES, isDoubtfulReading } from "./doubtfulReadings.js";
import { parseMoney } from "./parseMoney.js";
import { parseQuantity } from "./parseQuantity.js";
import { isContinuousUnit, isMeasure } from "./tokenTypes.js";

/** A price and a total that are both spoken may differ by this much, since people round. */
const TOTAL_TOLERANCE = 1;

/**
 * Reads the tokens around a name as a quantity and, if `hasMoney`, a price or a total.
 * Returns `{ terms, quantity, amount, problem }` with unrounded values.
 */
export function readFigures(tokens, entry, hasMoney) {
	if (tokens.length === 0) {
		return { problem: "missing_quantity" };
	}
	const reading =
		(hasMoney && readWithMoney(tokens.map(markPrice), entry)) ||
		readWithoutMoney(hasMoney ? tokens : dropOuterMarkers(tokens), entry);
	if (reading) {
		const { figures, ...parts } = reading;
		const isDoubtful = isDoubtfulReading(figures, { ...parts, entry, hasMoney });
		return isDoubtful ? DOUBTFUL_FIGURES : figures;
	}
	const money = hasMoney && parseMoney(tokens);
	return money
		? { amount: money.total, problem: "missing_quantity" }
		: { problem: "unclear_quantity" };
}

/** «6 л × 310» multiplies by a price. */
function markPrice(token, position, tokens) {
	const isPrice =
		token.type === "times" &&
		isContinuousUnit(tokens[position - 1]) &&
		!isMeasure(tokens[position + 2]);
	return isPrice ? { ...token, type: "at" } : token;
}

/** Without money, "five litres total", «итого пять» and "is at five" only stress the quantity. */
function dropOuterMarkers(tokens) {
	const start = ["total", "at"].includes(tokens[0].type) ? 1 : 0;
	return tokens.slice(start, tokens.at(-1).type === "total" ? -1 : tokens.length);
}

function readWithoutMoney(quantityTokens, entry) {
	const figures = readQuantity(quantityTokens, entry);
	return figures && { figures, quantityTokens };
}

function readQuantity(tokens, entry) {
	const terms = parseQuantity(tokens, entry?.item.unit);
	if (!terms) {
		return null;
	}
	const quantity = evaluateQuantity(terms, entry);
	if (!quantity) {
		return { terms, problem: "unknown_conversion" };
	}
	return quantity.value.lt(0) ? null : { terms, quantity, problem: null };
}

/** The shortest quantity wins, so «3 по 30» is a price unless a total that contradicts it follows. */
function readWithMoney(tokens, entry) {
	const splits = tokens
		.slice(1)
		.map((_, position) => [tokens.slice(0, position + 1), tokens.slice(position + 1)]);
	const moneyFirstSplits = splits
		.filter(([head]) => head.some(({ type }) => ["money", "total", "price", "at"].includes(type)))
		.map(([head, tail]) => [tail, head]);

	for (const [quantityTokens, moneyTokens] of [...splits, ...moneyFirstSplits]) {
		const money = parseMoney(moneyTokens);
		const figures = money && readQuantity(quantityTokens, entry);
		if (!figures) {
			continue;
		}
		const pricedAmount = money.price && figures.quantity && calculateAmount(money, figures, entry);
		if (money.price && money.total) {
			if (pricedAmount?.minus(money.total).abs().lte(TOTAL_TOLERANCE)) {
				return { figures: { ...figures, amount: money.total }, quantityTokens, moneyTokens };
			}
			continue;
		}
		const isPriceUnconverted = money.price && !pricedAmount;
		const pricedFigures = {
			...figures,
			amount: money.total ?? pricedAmount,
			price:
				money.price && pricedAmount && figures.quantity.value.gt(0)
					? pricedAmount.div(figures.quantity.value)
					: null,
			problem: isPriceUnconverted ? "unknown_conversion" : figures.problem,
		};
		return { figures: pricedFigures, quantityTokens, moneyTokens };
	}
	return null;
}

/** Without a spoken basis, a price is for the pack or piece counted last, or else the stock unit. */
function calculateAmount({ price, per }, { terms, quantity }, entry) {
	const counted = terms.at(-1).factors.at(-1).measure;
	const isCounted = counted?.type === "pack" || counted?.unit === "pcs";
	const size = getMeasureSize(per?.measure ?? (isCounted ? counted : null), entry, terms);
	return size?.gt(0) ? quantity.value.times(price).div(Big(per?.count ?? 1).times(size)) : null;
}
