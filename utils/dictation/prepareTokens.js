import Big from "big.js";
import { applyCorrections } from "./applyCorrections.js";
import { RESERVED_NAME_TYPES } from "./getItemIndex.js";
import { COUNT_ADJECTIVES } from "./grammarWords.js";
import { LEXICON } from "./lexicon.js";
import { readNumbers } from "./readNumbers.js";
import { tokenize } from "./tokenize.js";
import { isContinuousUnit, isMeasure, isNumber } from "./tokenTypes.js";

const UNREAD_NUMBER_TYPES = new Set(["point", "denominator"]);

/** Turns a transcript into the tokens that lines are read from: no fillers, no retracted words. */
export function prepareTokens(text, language, index) {
	const tokens = readNumbers(tokenize(text, language))
		.filter(({ type }) => type !== "filler")
		.flatMap(expandArticle)
		.map((token, position, all) => resolveContainer(token, position, all, index))
		.map((token, position, all) => resolveToken(token, all[position - 1], all[position + 1], index))
		.filter(Boolean);
	return mergePercentages(applyCorrections(tokens, index));
}

/** "An egg" is one piece, if no figure follows the name. */
function expandArticle(token, position, tokens) {
	if (token.type !== "article" || tokens[position + 1]?.type !== "word") {
		return [token];
	}
	const afterName = tokens.slice(position + 1).find(({ type }) => type !== "word");
	const hasFigure = afterName && !["separator", "and"].includes(afterName.type);
	return hasFigure
		? [token]
		: [
				{ ...token, type: "number", value: Big(1) },
				{ ...token, ...LEXICON.get("piece") },
			];
}

/** A word of no item between a count and a size is a pack: "two sides of 3 kg", «две тушки по 3 кг». */
function resolveContainer(token, position, tokens, index) {
	const [operator, size, measure] = tokens.slice(position + 1, position + 4);
	const isContainer =
		token.type === "word" &&
		// Without a name before the count, the word is the name of an unknown item.
		tokens[position - 2]?.type === "word" &&
		tokens[position - 1].type === "number" &&
		["at", "of"].includes(operator?.type) &&
		size?.type === "number" &&
		isContinuousUnit(measure) &&
		!index.getKeys(token.text).some((key) => index.entriesByKey.has(key));
	return isContainer ? { ...token, type: "pack", pack: token.text, name: token.text } : token;
}

/** Decides the type of a token that depends on its neighbours; null drops it. */
function resolveToken(token, previous, next, index) {
	if (UNREAD_NUMBER_TYPES.has(token.type) || isNameWord(token, previous, next, index)) {
		return { ...token, type: "word" };
	}
	const isBeforeMeasure = isMeasure(next);
	switch (token.type) {
		case "article":
			// "180 a kilo" is a price; "a kilo of flour" needs no article.
			return isBeforeMeasure && ["number", "money"].includes(previous?.type)
				? { ...token, type: "per" }
				: null;
		case "total":
			return isBeforeMeasure ? { ...token, type: "per" } : token;
		case "word": {
			const endsFigure =
				["number", "unit", "pack"].includes(previous?.type) && next?.type !== "word";
			return COUNT_ADJECTIVES.has(token.text) && (isBeforeMeasure || endsFigure) ? null : token;
		}
		case "each":
			// «Каждый по сто» says "each" twice.
			return next?.type === "at" ? null : token;
		case "of":
			return isNumber(next) ? token : null;
		case "none":
			return { ...token, type: "number", value: Big(0) };
		default:
			return token;
	}
}

function isNameWord(token, previous, next, index) {
	if (!RESERVED_NAME_TYPES.has(token.type)) {
		return false;
	}
	const getKey = (neighbour) => (neighbour ? index.getKeys(neighbour.text).at(-1) : "");
	const key = getKey(token);
	return (
		index.reservedPhrases.has(`${getKey(previous)} ${key}`) ||
		index.reservedPhrases.has(`${key} ${getKey(next)}`) ||
		(index.reservedPhrases.has(key) && previous?.type !== "number")
	);
}

/** Turns "33 %" and «три и два процента» into one "percentage" token, which is always part of a name. */
function mergePercentages(tokens) {
	const result = [];
	for (const token of tokens) {
		if (token.type !== "percent" || result.at(-1)?.type !== "number") {
			result.push(token);
			continue;
		}
		let { value, start } = result.pop();
		if (result.at(-1)?.text === "и" && result.at(-2)?.type === "number" && value.lt(10)) {
			const [whole] = result.splice(-2);
			value = whole.value.plus(value.div(10));
			start = whole.start;
		}
		result.push({ ...token, type: "percentage", value, start });
	}
	return result;
}
