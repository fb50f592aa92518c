import vocabulary from "../../server/internal/vocabulary/vocabulary.json" with { type: "json" };
import { GRAMMAR_WORDS, splitList } from "./grammarWords.js";

function buildLexicon() {
	const lexicon = new Map();
	const addWords = (words, meaning) => words.forEach((word) => lexicon.set(word, meaning));

	for (const [type, list] of Object.entries(GRAMMAR_WORDS)) {
		addWords(splitList(list), { type });
	}
	for (const language of Object.values(vocabulary)) {
		const groups = {
			cardinal: language.cardinals,
			scale: language.scales,
			denominator: language.denominators,
			unit: language.units,
			pack: language.packs,
			money: language.money,
		};
		for (const [type, entries] of Object.entries(groups)) {
			entries.forEach(({ words, ...meaning }) =>
				addWords(words, { type, name: words[0], ...meaning }),
			);
		}
		addWords(language.decimal_points, { type: "point" });
		addWords(language.articles, { type: "article" });
	}
	return lexicon;
}

/** Maps a lower-case word or phrase to its token type and, for numbers and units, its value. */
export const LEXICON = buildLexicon();

/** The words that attach a fraction to a whole number: "two and a half", «два с половиной». */
export const FRACTION_JOINERS = new Set(
	Object.values(vocabulary).flatMap((language) => language.fraction_joiners),
);

export const MAX_PHRASE_WORD_COUNT = 4;

/** The first words of the lexicon's multi-word phrases. */
export const PHRASE_STARTS = new Set(
	[...LEXICON.keys()].filter((key) => key.includes(" ")).map((key) => key.split(" ")[0]),
);
