import Big from "big.js";
import { z } from "zod";
import { MONEY_PLACES, PRICE_PLACES, QUANTITY_PLACES, roundDecimal } from "../amounts.js";
import { findPackCount } from "./evaluateQuantity.js";
import { getItemIndex } from "./getItemIndex.js";
import { UNDO_COMMANDS } from "./grammarWords.js";
import { chooseEntry, findCandidates, suggestItems } from "./matchName.js";
import { prepareTokens } from "./prepareTokens.js";
import { readFigures } from "./readFigures.js";
import { splitLines } from "./splitLines.js";

const decimalSchema = z
	.string()
	.regex(/^\d+(\.\d+)?$/)
	.nullable();

const dictatedLinesSchema = z.array(
	z.object({
		item_id: z.string().nullable(),
		qty: decimalSchema,
		qty_expr: z.string().nullable(),
		unit: z.enum(["kg", "l", "pcs"]).nullable(),
		amount: decimalSchema,
		price: decimalSchema,
		pack: z.object({ name: z.string(), count: decimalSchema }).nullable(),
		raw_text: z.string(),
		spoken_name: z.string(),
		suggestions: z.array(z.string()),
		problem: z
			.enum(["unknown_item", "missing_quantity", "unclear_quantity", "unknown_conversion"])
			.nullable(),
	}),
);

/**
 * Parses a transcript into document lines; docs/dictation.md describes the grammar.
 *
 * `items` are `{ id, name, unit, packs? }` and are indexed once per array. `language` is "ru" or
 * "en". Prices and totals are read unless `documentType` is "stocktake". A line with a `problem`
 * needs the user: an unknown item has `item_id: null` and up to three item ids in `suggestions`,
 * and packs of an unknown size are in `pack`.
 */
export function parseDictation(text, options) {
	const { lines, context } = readPhrase(text, options);
	return dictatedLinesSchema.parse(lines.map((line) => formatLine(line, context)));
}

/** Returns `line` with the item that the user chose, its figures converted to that item's unit. */
export function assignItem(line, item, options) {
	const { lines, context } = readPhrase(line.raw_text, options);
	const entry = [...getItemIndex([item]).entriesByKey.values()][0]?.[0] ?? {
		item,
		numbers: [],
		keys: new Set(),
	};
	const figureTokens = lines.flatMap((each) => each.figureTokens);
	const tokens = lines.flatMap((each) => each.tokens);
	const words = lines.flatMap((each) => each.words);
	return formatLine(
		{ tokens, words, entry, ...readFigures(figureTokens, entry, context.hasMoney) },
		context,
	);
}

/**
 * Parses a phrase that may finish `previousLine` after a pause, as "plus three" or "no, six" do.
 * If `replacesPrevious`, the first of `lines` is the corrected `previousLine`.
 */
export function continueDictation(previousLine, text, options) {
	const lines = parseDictation(text, options);
	if (previousLine && lines[0]?.spoken_name === "") {
		const joinedLines = parseDictation(`${previousLine.raw_text} ${text}`, options);
		if (
			joinedLines.length === lines.length &&
			joinedLines[0].problem !== "unclear_quantity" &&
			(joinedLines[0].qty || joinedLines[0].pack)
		) {
			return { lines: joinedLines, replacesPrevious: true };
		}
	}
	return { lines, replacesPrevious: false };
}

/** Reports whether the whole transcript is a request to undo the last entry. */
export function isUndoCommand(text) {
	return UNDO_COMMANDS.includes(text.toLowerCase().replace(/[.,!]/g, "").trim());
}

function readPhrase(text, { items, language, documentType }) {
	const index = getItemIndex(items);
	const context = {
		text: text.normalize(),
		index,
		names: createNameLookup(index),
		hasMoney: documentType !== "stocktake",
	};
	return { lines: splitLines(prepareTokens(text, language, index), context), context };
}

/** Caches lookups for one phrase, whose readings repeat the same names. */
function createNameLookup(index) {
	const cache = new Map();
	const getCached = (key, compute) => (cache.has(key) ? cache : cache.set(key, compute())).get(key);
	const names = {
		findCandidates: (words, numbers = []) =>
			getCached(`${words}?${numbers}`, () => findCandidates(index, words, numbers)),
		hasNumbers: (words, numbers) => names.findCandidates(words, numbers).length > 0,
		chooseEntry: (words, numbers) =>
			getCached(`${words}|${numbers}`, () =>
				chooseEntry(index, names.findCandidates(words, numbers), words, numbers),
			),
	};
	return names;
}

function formatLine(
	{ tokens, words, numbers, entry, terms, quantity, amount, price, problem },
	{ text, index },
) {
	const spokenUnit = terms
		?.flatMap(({ factors }) => factors)
		.findLast(({ measure }) => measure?.unit)?.measure.unit;
	const qty = quantity && roundDecimal(quantity.value, QUANTITY_PLACES);
	const total = amount && Big(roundDecimal(amount, MONEY_PLACES));
	const unitPrice = price ?? (total && Number(qty) > 0 ? total.div(qty) : null);
	return {
		item_id: entry?.item.id ?? null,
		qty: qty ?? null,
		qty_expr: quantity?.expression ?? null,
		unit: entry?.item.unit ?? spokenUnit ?? null,
		amount: total?.toFixed(MONEY_PLACES).replace(/\.00$/, "") ?? null,
		price: unitPrice && roundDecimal(unitPrice, PRICE_PLACES),
		pack: terms && !(entry && quantity) ? findPackCount(terms) : null,
		spoken_name: words.join(" "),
		raw_text: text.slice(
			Math.min(...tokens.map(({ start }) => start)),
			Math.max(...tokens.map(({ end }) => end)),
		),
		suggestions: entry ? [] : suggestItems(index, words, numbers, spokenUnit),
		problem: entry ? problem : "unknown_item",
	};
}
