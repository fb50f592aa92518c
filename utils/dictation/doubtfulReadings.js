import { isMeasure, isNumber } from "./tokenTypes.js";

export const DOUBTFUL_FIGURES = { problem: "unclear_quantity", isDoubtful: true };

/** From here on, a quantity without a unit is more often grams, or two numbers that ran together. */
const MIN_DOUBTFUL_QUANTITY = 1000;
/** A total this large starts with hundreds, which can also be the grams of the quantity. */
const MIN_DOUBTFUL_TOTAL = 100000;
/** Below this price of a kilogram or litre, the speaker left out «тысяч» or «сот»: «за полторы». */
const MIN_PLAUSIBLE_PRICE = 10;
/** From here on, the price "eighty nine ninety" is as plausible with kopecks as with hundreds. */
const MIN_AMBIGUOUS_PRICE = 2000;

/**
 * Reports whether speech that parses as `figures` has a second likely reading, so that the user
 * must be asked. A spoken unit, currency or preposition removes the doubt.
 */
export function isDoubtfulReading(figures, { quantityTokens, moneyTokens = [], entry, hasMoney }) {
	if (!entry || !figures.quantity) {
		return false;
	}
	const isCounted = entry.item.unit === "pcs";
	const canHideMoney = hasMoney && moneyTokens.length === 0;
	return (
		((!isCounted || canHideMoney) && hasLargeBareNumber(figures.terms)) ||
		(!isCounted && canHideMoney && hasBareProduct(figures.terms)) ||
		hasDoubtfulBoundary(quantityTokens.at(-1), moneyTokens[0], figures.terms) ||
		isUnitOfMoney(quantityTokens[0], moneyTokens.at(-1)) ||
		(!isCounted && hasImplausiblePrice(figures, moneyTokens)) ||
		hasAmbiguousPrice(figures, moneyTokens, isCounted)
	);
}

/**
 * Reports whether the first of `figureTokens` may hold an unspoken number of the item's name:
 * «сметана двадцать | три кило», «креветки шестнадцать на двадцать | три кило».
 */
export function hidesNameNumber(figureTokens, entry) {
	const [first, second, third] = figureTokens;
	const isGrade = isNumber(first) && second?.type === "on" && isNumber(third);
	const number = isGrade ? third : first;
	if (!entry || !number?.isSpelled || number.value.lt(20) || number.value.mod(10).eq(0)) {
		return false;
	}
	const tens = number.value.minus(number.value.mod(10));
	return entry.keys.has(String(isGrade ? first.value.div(tens) : tens));
}

/** "Eggs thirty three hundred" and «пармезан тысяча двести». */
function hasLargeBareNumber(terms) {
	return terms.some(({ factors }) =>
		factors.some(({ value, measure }) => !measure && value.gte(MIN_DOUBTFUL_QUANTITY)),
	);
}

/** «Сахар 10 × 72» in a direct note is 720 kg, or 10 kg at 72. */
function hasBareProduct(terms) {
	return terms.some(
		({ factors }) => factors.length > 1 && factors.every(({ measure }) => !measure),
	);
}

/** A number word between the quantity and the total fits either: «три | двести | пять тысяч». */
function hasDoubtfulBoundary(lastOfQuantity, firstOfMoney, terms) {
	if (!firstOfMoney?.isSpelled) {
		return false;
	}
	// «Два кило пятьсот | четыре | пятьсот».
	const endsWithSingleGrams =
		isNumber(lastOfQuantity) && terms.at(-1).isCompoundPart && !lastOfQuantity.value.mod(10).eq(0);
	// "One hundred | eighty | nine hundred".
	const isBetweenHundreds =
		isNumber(lastOfQuantity) &&
		lastOfQuantity.value.mod(100).eq(0) &&
		firstOfMoney.value.gte(2100) &&
		/^[a-z]+ty$/.test(firstOfMoney.text);
	return firstOfMoney.value.gte(MIN_DOUBTFUL_TOTAL) || endsWithSingleGrams || isBetweenHundreds;
}

/** In «за две тысячи | пятьдесят | кило» the unit follows the total without a number of its own. */
function isUnitOfMoney(firstOfQuantity, lastOfMoney) {
	return (
		isMeasure(firstOfQuantity) &&
		isNumber(lastOfMoney) &&
		firstOfQuantity.start === lastOfMoney.end + 1
	);
}

function hasImplausiblePrice({ amount, quantity }, moneyTokens) {
	const isExact = moneyTokens.some(({ type, text }) => type === "money" || /[.,]\d\d$/.test(text));
	return Boolean(amount?.gt(0)) && !isExact && amount.lt(quantity.value.times(MIN_PLAUSIBLE_PRICE));
}

/** English joins "nine fifty" into 950, but a piece or a larger price may have kopecks instead. */
function hasAmbiguousPrice({ price, terms }, moneyTokens, isCounted) {
	const isPerPiece = isCounted && terms.at(-1).factors.at(-1).measure?.type !== "pack";
	return (
		Boolean(price) &&
		moneyTokens.some((token, position) => {
			const next = moneyTokens[position + 1];
			const isTwoPart =
				isNumber(token) && /^[a-z]/.test(token.text) && token.value.lt(100) && isNumber(next);
			return (
				isTwoPart &&
				moneyTokens[position + 2]?.factor !== "0.01" &&
				(isPerPiece || token.value.times(100).gte(MIN_AMBIGUOUS_PRICE))
			);
		})
	);
}
