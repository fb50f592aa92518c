import Big from "big.js";
import { isContinuousUnit, isMeasure, isNumber, PRODUCT_TYPES } from "./tokenTypes.js";

const SIGNS = { plus: 1, and: 1, minus: -1 };

const isSmallUnit = (measure) => measure?.type === "unit" && Number(measure.factor) < 1;
const createSmallUnit = (unit) => ({ type: "unit", unit, factor: "0.001" });

/**
 * Parses tokens as a sum of products and returns its terms, `{ sign, factors: [{ value, measure }] }`,
 * or null if a token is left over. `stockUnit` is the item's unit, if the item is known.
 */
export function parseQuantity(tokens, stockUnit) {
	const terms = [];
	let position = 0;
	while (position < tokens.length) {
		let sign = null;
		while (Object.hasOwn(SIGNS, tokens[position]?.type)) {
			sign = sign === -1 ? sign : SIGNS[tokens[position].type];
			position++;
		}
		const term = readProduct(tokens, position, stockUnit);
		if (!term) {
			return null;
		}
		const isCompoundPart = sign === null && terms.length > 0;
		const factors = isCompoundPart ? readCompoundPart(terms.at(-1), term, stockUnit) : term.factors;
		if (!factors || (isCompoundPart && isSizeOfUnnamedPack(terms, term))) {
			return null;
		}
		terms.push({ sign: sign ?? 1, factors, isCompoundPart });
		position = term.next;
	}
	return terms.length > 0 ? terms.map(inheritSmallUnit) : null;
}

/** In «пять пачек и одна, двести грамм» the bare number counts a pack, not kilograms. */
function isSizeOfUnnamedPack(terms, term) {
	const getMeasure = ({ factors }) => factors[0].measure;
	return (
		Boolean(getMeasure(term)) &&
		!getMeasure(terms.at(-1)) &&
		terms.some((other) => getMeasure(other)?.type === "pack")
	);
}

function readProduct(tokens, start, stockUnit) {
	const factors = [];
	let position = start;
	for (;;) {
		const factor = readFactor(tokens, position, stockUnit);
		if (!factor) {
			return null;
		}
		factors.push(...factor.factors);
		position =
			tokens[factor.next]?.type === "each" && factors.length > 1 ? factor.next + 1 : factor.next;
		if (!PRODUCT_TYPES.has(tokens[position]?.type)) {
			return { factors: inferPackSizeUnit(factors, stockUnit), next: position };
		}
		// «5 кг по 180» states a price, never a product.
		if (tokens[position].type !== "times" && isContinuousUnit(factors.at(-1).measure)) {
			return null;
		}
		position++;
	}
}

/** «Пять пачек по 180» of goods kept in kilograms or litres gives the size in grams or millilitres. */
function inferPackSizeUnit(factors, stockUnit) {
	const [count, size] = factors;
	const isSmallSize =
		factors.length === 2 && count.measure?.type === "pack" && !size.measure && size.value.gte(100);
	return isSmallSize && ["kg", "l"].includes(stockUnit)
		? [count, { ...size, measure: createSmallUnit(stockUnit) }]
		: factors;
}

function readFactor(tokens, position, stockUnit) {
	const [first, second, third, fourth] = tokens.slice(position, position + 4);
	if (isMeasure(first) && isNumber(second) && !isMeasure(third) && isEstimate(first, second)) {
		return { factors: [{ value: second.value, measure: first }], next: position + 2 };
	}
	// «Мешок пятьдесят кило» is one pack and its size.
	if (first?.type === "pack" && isNumber(second) && isContinuousUnit(third)) {
		const factors = [
			{ value: Big(1).plus(first.addend ?? 0), measure: first },
			{ value: second.value, measure: third },
		];
		return { factors, next: position + 3 };
	}
	if (isMeasure(first)) {
		return {
			factors: [{ value: Big(1).plus(first.addend ?? 0), measure: first }],
			next: position + 1,
		};
	}
	if (first?.type !== "number") {
		return null;
	}
	if (isMeasure(second)) {
		const value = (isSmallUnit(second) && first.groupedValue) || first.value;
		const isPackSize = isContinuousUnit(second) && third?.type === "pack";
		return {
			factors: [{ value: value.plus(second.addend ?? 0), measure: second }],
			next: position + (isPackSize ? 3 : 2),
		};
	}
	// "Two 5 kg bags".
	if (isNumber(second) && isContinuousUnit(third) && fourth?.type === "pack") {
		const factors = [
			{ value: first.value, measure: fourth },
			{ value: second.value, measure: third },
		];
		return { factors, next: position + 4 };
	}
	// «Два и пять» is a decimal, but «десять и два и три» is a sum.
	// So is «три мешка по 25 и четыре кило».
	const isPackSize =
		tokens[position - 1]?.type === "at" && first.value.gte(10) && second?.text === "и";
	const isEnumeration = isPackSize || fourth?.text === "и" || tokens[position - 1]?.text === "и";
	// "One kilo two fifty" counts grams, which are spoken as pieces are.
	const isRemainder = isContinuousUnit(tokens[position - 1]);
	const joined =
		!isEnumeration && joinNumbers(first, second, third, fourth, isRemainder ? "pcs" : stockUnit);
	if (joined) {
		const number = { type: "number", value: joined.value };
		const factor = readFactor([number, ...tokens.slice(position + joined.length)], 0, stockUnit);
		return { factors: factor.factors, next: position + joined.length - 1 + factor.next };
	}
	return { factors: [{ value: first.value, measure: null }], next: position + 1 };
}

/** «Килограмма три» and «штук пятьдесят» are estimates, while «кило двести» is 1.2. */
function isEstimate(measure, { value }) {
	const isPlural =
		/(ов|штук)$/.test(measure.text) || (measure.text === "килограмм" && value.lt(100));
	return isPlural || value.lt(10) || isSmallUnit(measure);
}

/** Joins two numbers that are spoken as one: «два и пять», "1 200 pcs", "two fifty grams". */
function joinNumbers(first, second, third, fourth, stockUnit) {
	if (!isInteger(first)) {
		return null;
	}
	if (
		second?.text === "и" &&
		isInteger(third) &&
		third.value.lt(10) &&
		stockUnit !== "pcs" &&
		!isSmallUnit(fourth) &&
		fourth?.type !== "at"
	) {
		return { value: first.value.plus(third.value.div(10)), length: 3 };
	}
	const isCounted = isMeasure(third)
		? third.unit === "pcs" || isSmallUnit(third)
		: stockUnit === "pcs";
	const value = isCounted && joinDigitGroups(first, second);
	return value ? { value, length: 2 } : null;
}

/** Returns 2115 for "2 115" and «две сто пятнадцать», 450 for "four fifty", otherwise null. */
export function joinDigitGroups(first, second) {
	if (!isInteger(first) || !isInteger(second)) {
		return null;
	}
	const isThousands = second.isSpelled
		? second.value.gte(100) && second.value.lt(1000)
		: second.text?.length === 3;
	if (isThousands && (first.value.lt(100) || second.value.eq(0))) {
		return first.value.times(1000).plus(second.value);
	}
	const isHundreds =
		/^[a-z]/.test(first.text) &&
		first.value.lt(100) &&
		second.value.gte(10) &&
		second.value.lt(100);
	return isHundreds ? first.value.times(100).plus(second.value) : null;
}

const isInteger = (token) => isNumber(token) && token.value.mod(1).eq(0);

/** Returns the factors of a term that follows another without an operator, or null if it cannot. */
function readCompoundPart(previous, { factors }, stockUnit) {
	const whole = previous.factors.at(-1);
	const [part] = factors;
	if (whole.measure?.type === "pack" || (previous.factors.length > 1 && part.measure)) {
		return part.measure ? factors : null;
	}
	const unit = whole.measure?.unit ?? stockUnit;
	if (unit === "pcs" || isSmallUnit(whole.measure) || factors.length > 1) {
		return null;
	}
	if (part.measure) {
		return isSmallUnit(part.measure) ? factors : null;
	}
	// «Два килограмма триста» and «два триста».
	const isGrams =
		part.value.gte(whole.measure ? 10 : 100) && part.value.lt(1000) && whole.value.mod(1).eq(0);
	return isGrams ? [{ value: part.value, measure: createSmallUnit(unit) }] : null;
}

/**
 * In "200 plus 300 grams" both terms are grams; in "2 plus 300 grams" the first is not.
 * Hundreds after a few kilograms are grams too: «два кило и триста».
 */
function inheritSmallUnit(term, position, terms) {
	const last = term.factors.at(-1);
	if (last.measure || term.factors.length > 1) {
		return term;
	}
	const getMeasure = (other) => other.factors.at(-1).measure;
	const before = terms.slice(0, position).findLast(getMeasure)?.factors.at(-1);
	const isRemainder =
		isContinuousUnit(before?.measure) &&
		before.value.lt(20) &&
		last.value.gte(100) &&
		last.value.lt(1000);
	const after = terms.slice(position + 1).find(getMeasure);
	const measure =
		(isSmallUnit(before?.measure) && last.value.gte(10) && before.measure) ||
		(isRemainder && createSmallUnit(before.measure.unit)) ||
		(after &&
			!after.isCompoundPart &&
			isSmallUnit(getMeasure(after)) &&
			last.value.gte(50) &&
			getMeasure(after));
	return measure ? { ...term, factors: [{ value: last.value, measure }] } : term;
}
