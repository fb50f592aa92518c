import { LEXICON } from "./lexicon.js";
import { joinDigitGroups } from "./parseQuantity.js";
import { isMeasure, isNumber } from "./tokenTypes.js";

const PRICE_MARKERS = new Set(["at", "price"]);
const TOTAL_MARKERS = new Set(["total", "on"]);
const COUNTING_SCALE = /^(десяток|дюжину|dozen)$/;

const isKopecks = (token) => token?.type === "money" && token.factor !== "1";

/**
 * Parses tokens as a price, a total or both. Returns `{ price, per, total }`, where `per` is the
 * `{ count, measure }` that the price is for if one was spoken, or null if a token is left over.
 */
export function parseMoney(tokens) {
	const money = { price: null, per: null, total: null };
	let position = 0;
	while (position < tokens.length) {
		let isPrice = false;
		let per = null;
		for (; tokens[position] && tokens[position].type !== "number"; position++) {
			const { type } = tokens[position];
			if (type === "per" && isMeasure(tokens[position + 1])) {
				per = { count: 1, measure: tokens[++position] };
			} else if (PRICE_MARKERS.has(type)) {
				isPrice = true;
			} else if (!TOTAL_MARKERS.has(type) && !isConnectorBeforeMarker(tokens, position)) {
				return null;
			}
		}
		const sum = readSum(tokens, position);
		if (!sum) {
			return null;
		}
		const basis = readBasis(tokens, sum.next);
		const field = isPrice || per || basis ? "price" : "total";
		if (money[field]) {
			return null;
		}
		money[field] = sum.value;
		money.per = basis?.per ?? per ?? money.per;
		position = basis?.next ?? sum.next;
		// "2115 total".
		if (field === "total" && position === tokens.length - 1 && tokens[position].type === "total") {
			position++;
		}
	}
	return money.price || money.total ? money : null;
}

/** A location is a connector, so this passes over that of "5 kg from the shop for 350". */
function isConnectorBeforeMarker(tokens, position) {
	const nextType = tokens[position + 1]?.type;
	return (
		tokens[position].type === "and" && (PRICE_MARKERS.has(nextType) || TOTAL_MARKERS.has(nextType))
	);
}

function readSum(tokens, position) {
	const first = tokens[position];
	if (!first) {
		return null;
	}
	const joined = !isKopecks(tokens[position + 2]) && joinDigitGroups(first, tokens[position + 1]);
	let value = joined || first.groupedValue || first.value;
	let next = position + (joined ? 2 : 1);
	// "2 115,50".
	if (
		!joined &&
		!first.isSpelled &&
		first.value.lt(100) &&
		/^\d{3}[.,]\d\d?$/.test(tokens[next]?.text)
	) {
		value = value.times(1000).plus(tokens[next++].value);
	}
	const hasCurrency = tokens[next]?.type === "money";
	if (hasCurrency) {
		value = value.times(tokens[next++].factor);
	}
	const kopecksPosition = tokens[next]?.type === "and" ? next + 1 : next;
	const kopecks = tokens[kopecksPosition];
	const hasKopecksWord = isKopecks(tokens[kopecksPosition + 1]);
	// «По восемьдесят девять девяносто» is a price of 89.90.
	const isSpelledPrice = first.isSpelled && PRICE_MARKERS.has(tokens[position - 1]?.type);
	if (
		isNumber(kopecks) &&
		kopecks.value.lt(100) &&
		(hasCurrency || hasKopecksWord || isSpelledPrice || value.gte(100))
	) {
		return {
			value: value.plus(kopecks.value.div(100)),
			next: kopecksPosition + (hasKopecksWord ? 2 : 1),
		};
	}
	return { value, next };
}

/** Reads "each", "per kilo", «за 100 грамм» or the «кило» of «180 рублей кило». */
function readBasis(tokens, position) {
	const [first, second, third] = tokens.slice(position, position + 3);
	if (first?.type === "each") {
		return { per: null, next: position + 1 };
	}
	if (first?.type === "per" && isMeasure(second)) {
		return { per: { count: 1, measure: second }, next: position + 2 };
	}
	if (
		["per", "total"].includes(first?.type) &&
		isNumber(second) &&
		second.value.gt(0) &&
		isMeasure(third)
	) {
		return { per: { count: second.value, measure: third }, next: position + 3 };
	}
	// «За десяток» and "per dozen".
	if (
		["per", "total"].includes(first?.type) &&
		isNumber(second) &&
		COUNTING_SCALE.test(second.text)
	) {
		return { per: { count: second.value, measure: LEXICON.get("piece") }, next: position + 2 };
	}
	const isAfterCurrency = tokens[position - 1].type === "money";
	return isAfterCurrency && isMeasure(first)
		? { per: { count: 1, measure: first }, next: position + 1 }
		: null;
}
