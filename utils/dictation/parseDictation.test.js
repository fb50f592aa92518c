import fc from "fast-check";
import numberVectors from "../../server/internal/vocabulary/testdata/numbers.json";
import { CATALOGS } from "../../test/dictation/catalogs";
import { parsePhrase, readPhrases, summarizePhrase } from "../../test/dictation/phrases";
import { assignItem, continueDictation, parseDictation } from "./parseDictation";
import { readNumbers } from "./readNumbers";
import { tokenize } from "./tokenize";

const STOCKTAKE = { items: CATALOGS.en, language: "en", documentType: "stocktake" };
const DIRECT_NOTE = { ...STOCKTAKE, documentType: "direct_note" };
const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };

const findItem = (id) => CATALOGS.en.find((item) => item.id === id);

test.each(numberVectors)("reads the number $text", ({ language, text, expected }) => {
	const tokens = readNumbers(tokenize(text, language));

	expect(tokens.map(({ value }) => String(value))).toEqual([expected]);
});

test.each(readPhrases("test/dictation/tuning.txt"))("parses $text", (phrase) => {
	expect(summarizePhrase(phrase)).toBe(phrase.expected);
});

describe("held-out phrases", () => {
	const phrases = readPhrases("test/dictation/heldOut.txt");
	const listItemIds = (summary) => summary.split("; ").map((line) => line.split(" ")[0]);

	test("at least 95 of the 100 are correct", () => {
		const correctPhrases = phrases.filter((phrase) => summarizePhrase(phrase) === phrase.expected);

		expect(correctPhrases.length).toBeGreaterThanOrEqual(95);
	});

	test("every miss asks the user", () => {
		const misses = phrases.filter((phrase) => summarizePhrase(phrase) !== phrase.expected);

		expect(misses.filter((phrase) => !parsePhrase(phrase).some(({ problem }) => problem))).toEqual(
			[],
		);
	});

	test.each(phrases)("$text names no wrong item", (phrase) => {
		const allowedIds = ["?", ...listItemIds(phrase.expected)];

		expect(allowedIds).toEqual(expect.arrayContaining(listItemIds(summarizePhrase(phrase))));
	});
});

test("asks which water is meant when only one name has the word still", () => {
	const items = [
		{ id: "still", name: "Still water", unit: "pcs" },
		{ id: "sparkling", name: "Sparkling water", unit: "pcs" },
	];

	expect(parseDictation("water five", { ...STOCKTAKE, items })[0].item_id).toBeNull();
});

test("keeps a dictated total and derives the price", () => {
	const [line] = parseDictation("sugar 3 kg 1,000", DIRECT_NOTE);

	expect(line).toMatchObject({ amount: "1000", price: "333.3333" });
});

test.each([
	["milk 10 plus 2 plus 3", "10+2+3"],
	["eggs three times thirty plus fourteen", "3×30+14"],
	["butter 2 kg 500 g plus 400 grams", "2.5+0.4"],
	["eggs 2 trays minus 4", "2×30-4"],
	["milk 10", null],
])("keeps the expression of %s", (text, expected) => {
	expect(parseDictation(text, STOCKTAKE)[0].qty_expr).toBe(expected);
});

test("suggests the items that an ambiguous name can mean", () => {
	const [line] = parseDictation("cream two litres", STOCKTAKE);

	expect(line).toMatchObject({ item_id: null, problem: "unknown_item" });
	expect(line.suggestions.slice(0, 2).sort()).toEqual(["cream20", "cream33"]);
});

test("converts packs with the item that the user chose", () => {
	const [line] = parseDictation("lemonade 2 cases", STOCKTAKE);

	const assigned = assignItem(line, findItem("cola"), STOCKTAKE);

	expect(assigned).toMatchObject({ item_id: "cola", qty: "48", problem: null });
});

test("reports a figure that it cannot attribute instead of dropping it", () => {
	const lines = parseDictation("milk 5 3", STOCKTAKE);

	expect(lines).toMatchObject([{ qty: null, problem: "unclear_quantity", raw_text: "milk 5 3" }]);
});

test("still asks about numbers that ran together after the user chose the item", () => {
	const [line] = parseDictation("quail eggs thirty three hundred", DIRECT_NOTE);

	const assigned = assignItem(line, findItem("egg"), DIRECT_NOTE);

	expect(assigned).toMatchObject({ qty: null, problem: "unclear_quantity" });
});

test("keeps the count of packs whose size is unknown", () => {
	const [line] = parseDictation("sugar 2 boxes 900", DIRECT_NOTE);

	expect(line).toMatchObject({ qty: null, pack: { name: "box", count: "2" }, amount: "900" });
});

test.each([
	["milk", "ten", "10"],
	["milk 10", "plus three", "13"],
	["milk 10", "no, six", "6"],
])("continues %s with %s after a pause", (first, second, expected) => {
	const [previousLine] = parseDictation(first, STOCKTAKE);

	const result = continueDictation(previousLine, second, STOCKTAKE);

	expect(result).toMatchObject({
		replacesPrevious: true,
		lines: [{ item_id: "milk", qty: expected }],
	});
});

test("does not attach a bare number to a finished line", () => {
	const [previousLine] = parseDictation("milk 10", STOCKTAKE);

	const result = continueDictation(previousLine, "5", STOCKTAKE);

	expect(result).toMatchObject({ replacesPrevious: false, lines: [{ item_id: null, qty: "5" }] });
});

test("a dictated sum equals the sum of its terms", () => {
	const terms = fc.array(fc.integer({ min: 0, max: 9999 }), { minLength: 1, maxLength: 12 });

	fc.assert(
		fc.property(terms, (values) => {
			const [line] = parseDictation(`eggs ${values.join(" plus ")}`, STOCKTAKE);
			expect(line.qty).toBe(String(values.reduce((sum, value) => sum + value)));
		}),
		PROPERTY_OPTIONS,
	);
});
