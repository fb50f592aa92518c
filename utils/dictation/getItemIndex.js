import { getWordKeys } from "./getWordKeys.js";
import { readNumbers } from "./readNumbers.js";
import { tokenize } from "./tokenize.js";

/** Grammar tokens that are words of a name in «Коробка для пиццы» or «Шашлык на шпажке». */
export const RESERVED_NAME_TYPES = new Set(["pack", "at", "on", "minus", "none", "correction"]);

const indexByItems = new WeakMap();

/** Returns the name index of `items`, built once per array: treat the array as immutable. */
export function getItemIndex(items) {
	if (!indexByItems.has(items)) {
		indexByItems.set(items, buildItemIndex(items));
	}
	return indexByItems.get(items);
}

function buildItemIndex(items) {
	const keysByWord = new Map();
	const index = {
		entriesByKey: new Map(),
		entriesByNumber: new Map(),
		/** "key key" for adjacent words of a name of which one is reserved; "key" for a lone one. */
		reservedPhrases: new Set(),
		getKeys(word) {
			if (!keysByWord.has(word)) {
				keysByWord.set(word, getWordKeys(word));
			}
			return keysByWord.get(word);
		},
	};
	for (const item of items) {
		addItem(index, item);
	}
	return index;
}

function addItem(index, item) {
	const tokens = readNumbers(tokenize(item.name, "ru"));
	const words = tokens
		.filter(({ type }) => type === "word" || RESERVED_NAME_TYPES.has(type))
		.map(({ text, type }) => ({ text, keys: index.getKeys(text), isReserved: type !== "word" }));
	const numbers = tokens.flatMap((token, position) =>
		token.type === "number" ? [{ value: token.value, measure: tokens[position + 1] }] : [],
	);
	const wordKeys = new Set(words.flatMap((word) => word.keys));
	const numberKeys = new Set(numbers.map(({ value }) => String(value)));
	const entry = { item, words, numbers, keys: new Set([...wordKeys, ...numberKeys]) };

	wordKeys.forEach((key) => addEntry(index.entriesByKey, key, entry));
	numberKeys.forEach((key) => addEntry(index.entriesByNumber, key, entry));
	words.forEach((word, position) => {
		const next = words[position + 1];
		if (next && (word.isReserved || next.isReserved)) {
			index.reservedPhrases.add(`${word.keys.at(-1)} ${next.keys.at(-1)}`);
		} else if (word.isReserved && words.length === 1) {
			index.reservedPhrases.add(word.keys.at(-1));
		}
	});
}

function addEntry(entriesByKey, key, entry) {
	if (!entriesByKey.has(key)) {
		entriesByKey.set(key, []);
	}
	entriesByKey.get(key).push(entry);
}
