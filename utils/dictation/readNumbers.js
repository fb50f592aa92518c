import Big from "big.js";
import { NUMBER_HOMOPHONES } from "./grammarWords.js";
import { FRACTION_JOINERS } from "./lexicon.js";
import { isMeasure } from "./tokenTypes.js";

const SINGULAR_THOUSANDS = new Set(["тысяча", "тысячу", "тыща", "тыщу", "косарь"]);

// Each reader takes the tokens and a start index, and returns `{ value, next }` or null.

/** Replaces every run of digits and number words with one token of type "number". */
export function readNumbers(sourceTokens) {
	const tokens = sourceTokens.map(replaceHomophone);
	const result = [];
	let index = 0;
	while (index < tokens.length) {
		const previous = result.at(-1);
		// "A kilo and a half": the fraction belongs to the number before the unit.
		const addend = isMeasure(previous) && readAddend(tokens, index);
		if (addend && !isMeasure(tokens[addend.next])) {
			previous.addend = addend.value;
			previous.end = tokens[addend.next - 1].end;
			index = addend.next;
			continue;
		}
		const number = readNumber(tokens, index);
		if (!number) {
			result.push(tokens[index++]);
			continue;
		}
		result.push({
			...tokens[index],
			type: "number",
			value: number.value,
			groupedValue: number.next === index + 1 ? tokens[index].groupedValue : undefined,
			isSpelled: tokens[index].type !== "digits",
			end: tokens[number.next - 1].end,
		});
		index = number.next;
	}
	return result;
}

function replaceHomophone(token, index, tokens) {
	const value = NUMBER_HOMOPHONES.get(token.text);
	const previousType = tokens[index - 1]?.type;
	const nextType = tokens[index + 1]?.type;
	const isNumber =
		value &&
		[undefined, "word", "percent", "separator", "and", "plus", "minus", "times"].includes(
			previousType,
		) &&
		[undefined, "unit", "pack", "separator", "and", "plus", "minus", "times", "point"].includes(
			nextType,
		);
	return isNumber ? { ...token, type: "cardinal", value } : token;
}

function readNumber(tokens, index) {
	let total = Big(0);
	let group = readGroup(tokens, index);
	if (!group) {
		return null;
	}
	let limit = Infinity;
	// "Two thousand | one hundred | fifteen": each part is smaller than the preceding scale.
	for (;;) {
		const scale = tokens[group.next];
		if (
			scale?.type !== "scale" ||
			Number(scale.value) >= limit ||
			startsNextNumber(tokens, group)
		) {
			return { value: total.plus(group.value), next: group.next };
		}
		const next = group.next + 1;
		const scaled = group.value.times(scale.value);
		if (Number(scale.value) < 100) {
			const addend = readAddend(tokens, next);
			const value = total.plus(scaled).plus(addend ? addend.value.times(scale.value) : 0);
			return { value, next: addend?.next ?? skipOf(tokens, next) };
		}
		total = total.plus(scaled);
		limit = Number(scale.value);
		group = readGroup(tokens, tokens[next]?.text === "and" ? next + 1 : next);
		if (!group || group.value.gte(limit) || tokens[group.next]?.type === "percent") {
			return { value: total, next };
		}
	}
}

/** The singular «тысяча» agrees only with «одна», so «триста тысяча сто» is 300 and 1100. */
function startsNextNumber(tokens, group) {
	return SINGULAR_THOUSANDS.has(tokens[group.next].text) && !group.value.mod(10).eq(1);
}

/** Reads a number below a scale word, with its decimals or fraction. A bare scale word counts once. */
function readGroup(tokens, start) {
	const hasArticle = tokens[start]?.type === "article";
	const index = hasArticle ? start + 1 : start;
	if (tokens[index]?.type === "scale") {
		return readHundreds(tokens, { value: Big(1), next: index });
	}
	const fraction = readFraction(tokens, start);
	if (fraction || hasArticle) {
		return fraction;
	}
	const whole = readWhole(tokens, index);
	if (!whole) {
		return tokens[index]?.type === "point" ? readDecimals(tokens, index + 1) : null;
	}
	const tail = readFractionalPart(tokens, whole);
	return tail
		? { value: whole.value.plus(tail.value), next: tail.next }
		: readHundreds(tokens, whole);
}

function readFractionalPart(tokens, whole) {
	const token = tokens[whole.next];
	if (token?.type === "point") {
		const start = tokens[whole.next + 1]?.text === "и" ? whole.next + 2 : whole.next + 1;
		return readFraction(tokens, start) ?? readDecimals(tokens, start);
	}
	if (token?.isFraction && token.value.lt(1)) {
		return { value: token.value, next: whole.next + 1 };
	}
	// «Ноль семь» is 0.7.
	if (whole.value.eq(0) && token?.type === tokens[whole.next - 1].type) {
		return readDecimalGroup(tokens, whole.next);
	}
	return readAddend(tokens, whole.next);
}

/** Extends `count` with "hundred [and] fifteen", so that "twenty one hundred" is 2100. */
function readHundreds(tokens, count) {
	if (tokens[count.next]?.type !== "scale" || tokens[count.next].value !== "100") {
		return count;
	}
	const hundreds = { value: count.value.times(100), next: count.next + 1 };
	const restStart = tokens[hundreds.next]?.text === "and" ? hundreds.next + 1 : hundreds.next;
	const rest = readWhole(tokens, restStart);
	if (!rest || rest.value.gte(100) || tokens[rest.next]?.value === "100") {
		return hundreds;
	}
	const tail = readFractionalPart(tokens, rest);
	return {
		value: hundreds.value.plus(rest.value).plus(tail?.value ?? 0),
		next: (tail ?? rest).next,
	};
}

/** Reads digits, or cardinals of descending order: «сто двадцать пять». */
function readWhole(tokens, index) {
	if (tokens[index]?.type === "digits") {
		return { value: tokens[index].value, next: index + 1 };
	}
	let total = 0;
	let limit = 1000;
	let next = index;
	while (tokens[next]?.type === "cardinal") {
		const value = Number(tokens[next].value);
		if (value >= limit || (next > index && (value === 0 || !Number.isInteger(value)))) {
			break;
		}
		total += value;
		limit = value >= 100 ? 100 : value >= 20 ? 10 : 0;
		next++;
	}
	return next > index ? { value: Big(total), next } : null;
}

/** Reads "[a] half [of a]" or "three quarters". A numerator is smaller than its denominator. */
function readFraction(tokens, start) {
	const index = tokens[start]?.type === "article" ? start + 1 : start;
	const numerator = readWhole(tokens, index) ?? { value: Big(1), next: index };
	const denominator = tokens[numerator.next];
	if (denominator?.type !== "denominator" || numerator.value.gte(denominator.value)) {
		return null;
	}
	const next = skipOf(tokens, numerator.next + 1);
	return {
		value: numerator.value.div(denominator.value),
		next: tokens[next]?.type === "article" ? next + 1 : next,
	};
}

function readAddend(tokens, index) {
	if (!FRACTION_JOINERS.has(tokens[index]?.text)) {
		return null;
	}
	const token = tokens[index + 1];
	return token?.isFraction
		? { value: token.value, next: index + 2 }
		: readFraction(tokens, index + 1);
}

/** Reads what follows "point": "seven five", "seventy five" or "oh five". */
function readDecimals(tokens, index) {
	let digits = "";
	let next = index;
	while (tokens[next]?.text === "oh" || isSpelledDigit(tokens[next])) {
		digits += tokens[next++].value ?? "0";
	}
	return digits ? { value: Big(`0.${digits}`), next } : readDecimalGroup(tokens, index);
}

function readDecimalGroup(tokens, index) {
	const whole = readWhole(tokens, index);
	const digits = tokens[index]?.type === "digits" ? tokens[index].text : whole?.value.toFixed();
	return /^\d+$/.test(digits) ? { value: Big(`0.${digits}`), next: whole.next } : null;
}

const isSpelledDigit = (token) => token?.type === "cardinal" && token.value.length === 1;

const skipOf = (tokens, index) => (tokens[index]?.type === "of" ? index + 1 : index);
