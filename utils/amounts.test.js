import vectors from "../server/internal/amount/testdata/vectors.json";
import { computeLine, computeTotals, scaleIngredient } from "./amounts";
import { parseTypedNumber } from "./typedNumber";

test.each(vectors.lines)("line: $name", ({ line, expected }) => {
	expect(computeLine(line)).toMatchObject(expected);
});

test.each(vectors.documents)("document: $name", ({ expected, ...document }) => {
	const { lines, ...totals } = computeTotals(document);

	expect({
		...totals,
		amounts: lines.map((line) => line.amount),
		vats: lines.map((line) => line.vat),
	}).toEqual(expected);
});

test.each(vectors.production)("production: $name", ({ expected, ...ingredient }) => {
	expect(scaleIngredient(ingredient)).toEqual(expected);
});

test.each(vectors.parse)("typed number $text is $expected", ({ text, expected }) => {
	expect(parseTypedNumber(text, 3).value ?? null).toBe(expected);
});

test.each([
	["1,2345", "tooPrecise"],
	["4607001234567", "tooLarge"],
	["-2", "invalid"],
])("typed number %s is refused as %s", (text, error) => {
	expect(parseTypedNumber(text, 3)).toEqual({ error });
});
