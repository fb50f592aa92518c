import { distance } from "fastest-levenshtein";

const MIN_FUZZY_LENGTH = 4;

/** Lower case, «ё» as «е», a decimal comma as a point, and single spaces for other punctuation. */
export function normalizeSearchText(text) {
	return text
		.toLowerCase()
		.replaceAll("ё", "е")
		.replace(/(\d),(?=\d)/g, "$1.")
		.replace(/[\s,;:()«»"'/№-]+/g, " ")
		.trim();
}

/** Build once per list; `searchIndex` then runs on every keystroke. */
export function createSearchIndex(records, getText = (record) => record.name) {
	return records.map((record) => ({ record, text: ` ${normalizeSearchText(getText(record))}` }));
}

function findSimilarRecords(index, terms) {
	const matchesWord = (term, word) =>
		word.startsWith(term) ||
		(term.length >= MIN_FUZZY_LENGTH &&
			word[0] === term[0] &&
			!/\d/.test(term) &&
			distance(term, word.slice(0, term.length)) <= 1);
	const initials = terms.map((term) => ` ${term[0]}`);
	return index
		.filter(({ text }) => {
			if (!initials.every((initial) => text.includes(initial))) return false;
			const words = text.split(" ");
			return terms.every((term) => words.some((word) => matchesWord(term, word)));
		})
		.map(({ record }) => record);
}

/**
 * Returns the records that contain every word of `query`: those that start with it first, then
 * matches at word starts, then the rest. Without any, returns those that differ by one letter.
 */
export function searchIndex(index, query) {
	const normalizedQuery = normalizeSearchText(query);
	if (normalizedQuery === "") return index.map(({ record }) => record);

	const terms = normalizedQuery.split(" ");
	const wordStarts = terms.map((term) => ` ${term}`);
	const prefix = ` ${normalizedQuery}`;
	const [prefixMatches, wordMatches, substringMatches] = [[], [], []];
	for (const { record, text } of index) {
		if (!terms.every((term) => text.includes(term))) continue;
		if (text.startsWith(prefix)) prefixMatches.push(record);
		else if (wordStarts.every((start) => text.includes(start))) wordMatches.push(record);
		else substringMatches.push(record);
	}
	const matches = prefixMatches.concat(wordMatches, substringMatches);
	return matches.length > 0 ? matches : findSimilarRecords(index, terms);
}
