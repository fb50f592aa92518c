import fc from "fast-check";
import { CATALOGS } from "../../test/dictation/catalogs";
import { LEXICON } from "./lexicon";
import { parseDictation } from "./parseDictation";

const PROPERTY_OPTIONS = { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 300) };

const WORD_OF_EACH_TYPE = [
	...new Map([...LEXICON].map(([word, { type }]) => [type, word])).values(),
];

test.each(["en", "ru"])("any text in %s gives plain non-negative decimals", (language) => {
	const items = CATALOGS[language];
	const word = fc.oneof(
		fc.constantFrom(...LEXICON.keys()),
		fc.constantFrom(...WORD_OF_EACH_TYPE),
		fc.constantFrom(...items.map(({ name }) => name)),
		fc.stringMatching(/^[0-9.,/+*x%½-]{1,8}$/),
		fc.constantFrom(
			"0",
			"1",
			"33",
			"2.5",
			"1/0",
			"1e21",
			"9".repeat(30),
			"constructor",
			"__proto__",
		),
		fc.string({ unit: "binary", maxLength: 4 }),
	);
	const documentType = fc.constantFrom("stocktake", "direct_note");

	fc.assert(
		fc.property(fc.array(word, { maxLength: 12 }), documentType, (words, type) => {
			const lines = parseDictation(words.join(" "), { items, language, documentType: type });

			for (const figure of lines.flatMap(({ qty, price, amount }) => [qty, price, amount])) {
				expect(figure ?? "0").toMatch(/^\d+(\.\d+)?$/);
			}
		}),
		PROPERTY_OPTIONS,
	);
});
