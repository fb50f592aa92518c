import { distance } from "fastest-levenshtein";
import { getWordKeys } from "./getWordKeys.js";
import { splitList } from "./grammarWords.js";

const SUGGESTION_COUNT = 3;
const MIN_SUGGESTION_SIMILARITY = 0.55;
/** Keeps «оливки» out of the suggestions when «сливки» matches exactly. */
const MIN_SHARE_OF_BEST = 0.85;
/** Shorter stems that differ by one letter are often different products: butter, batter. */
const MIN_MISSPELLED_KEY_LENGTH = 7;

/** "Lemons" is not a partial name of "Lemon juice": these words of a name must be spoken. */
const DERIVED_PRODUCT_KEYS = new Set(
	splitList(
		`сок, сироп, пюре, джем, варенье, морс, нектар, йогурт, мороженое, чипсы, juice, syrup, puree,
		jam, oil, paste, powder, vinegar, stock, broth, extract, yogurt, chips, sour, ice, peanut`,
	).flatMap(getWordKeys),
);

/**
 * Returns the index entries whose names contain every one of `words`, in any form and order, and
 * every one of `numbers`.
 */
export function findCandidates(index, words, numbers = []) {
	if (words.length === 0) {
		return [];
	}
	const keyLists = [
		...words.map((word) => getKnownKeys(index, word)),
		...numbers.map((number) => [String(number)]),
	];
	const [rarest] = keyLists
		.map((keys) =>
			keys.map((key) => index.entriesByKey.get(key) ?? index.entriesByNumber.get(key) ?? []),
		)
		.sort((left, right) => (left[0]?.length ?? 0) - (right[0]?.length ?? 0));
	const entries = rarest.length === 1 ? rarest[0] : [...new Set(rarest.flat())];
	return keyLists.length === 1
		? entries
		: entries.filter((entry) => keyLists.every((keys) => keys.some((key) => entry.keys.has(key))));
}

function getKnownKeys(index, word) {
	const keys = index.getKeys(word);
	const known = keys.filter((key) => index.entriesByKey.has(key));
	const [key] = keys;
	if (known.length > 0 || key.length < MIN_MISSPELLED_KEY_LENGTH) {
		return known;
	}
	return [...index.entriesByKey.keys()].filter(
		(other) =>
			other[0] === key[0] &&
			other.endsWith("~") === key.endsWith("~") &&
			distance(other, key) === 1,
	);
}

/**
 * Returns the one of `matches` that `words` and `numbers` name, or null. A name spoken in full wins over
 * longer names that contain it ("tomatoes" over "cherry tomatoes"), but unspoken numbers leave the
 * choice open ("cream" with "Cream" and "Cream 33%" is "Cream"; with 20% and 33% it is neither).
 */
export function chooseEntry(index, matches, words, numbers) {
	const spokenKeys = new Set(words.flatMap((word) => getKnownKeys(index, word)));
	const isSpoken = ({ keys }) => keys.some((key) => spokenKeys.has(key));

	if (matches.length === 1) {
		const unspokenWords = matches[0].words.filter((word) => !isSpoken(word));
		return isSafePartialName(matches[0], unspokenWords, words) ? matches[0] : null;
	}
	const criteria = [
		(entry) => entry.words.length <= words.length && entry.words.every(isSpoken),
		(entry) => entry.numbers.length === numbers.length,
		(entry) => entry.words.every(({ text }) => words.includes(text)),
	];
	let remaining = matches;
	for (const criterion of criteria) {
		remaining = remaining.filter(criterion);
		if (remaining.length === 1) {
			return remaining[0];
		}
	}
	return null;
}

function isSafePartialName(entry, unspokenWords, words) {
	if (unspokenWords.some(({ keys }) => keys.some((key) => DERIVED_PRODUCT_KEYS.has(key)))) {
		return false;
	}
	// An English plural is a noun, not the modifier of an unspoken one: cherries, "Cherry tomatoes".
	const isNounUnspoken = unspokenWords.includes(entry.words.at(-1));
	const isForeignPlural = (word) =>
		/[^']s$/.test(word) && !entry.words.some(({ text }) => text === word);
	return !(isNounUnspoken && words.some(isForeignPlural));
}

/** Returns the ids of the items nearest to `words`; a matching number or `unit` breaks ties. */
export function suggestItems(index, words, numbers, unit) {
	const numberKeys = numbers.map(String);
	const scores = new Map();
	for (const word of words) {
		for (const [entry, similarity] of findSimilarEntries(index, word)) {
			scores.set(entry, (scores.get(entry) ?? 0) + similarity);
		}
	}
	const bestSimilarity = [...scores.values()].reduce((best, score) => Math.max(best, score), 0);
	return [...scores]
		.filter(([, similarity]) => similarity >= bestSimilarity * MIN_SHARE_OF_BEST)
		.map(([entry, similarity]) => ({
			id: entry.item.id,
			score:
				similarity +
				0.2 * numberKeys.filter((key) => entry.keys.has(key)).length +
				(entry.item.unit === unit ? 0.1 : 0) -
				0.02 * entry.words.length,
		}))
		.sort((left, right) => right.score - left.score)
		.slice(0, SUGGESTION_COUNT)
		.map(({ id }) => id);
}

function findSimilarEntries(index, word) {
	const [spokenKey] = index.getKeys(word);
	const similarities = new Map();
	for (const [key, entries] of index.entriesByKey) {
		const similarity = 1 - distance(key, spokenKey) / Math.max(key.length, spokenKey.length);
		if (similarity >= MIN_SUGGESTION_SIMILARITY) {
			for (const entry of entries) {
				similarities.set(entry, Math.max(similarity, similarities.get(entry) ?? 0));
			}
		}
	}
	return similarities;
}
