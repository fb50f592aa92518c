import { CATALOGS } from "../../test/dictation/catalogs";
import { computeLine } from "../amounts";
import { parseDictation } from "../dictation/parseDictation";
import { isLineUnmapped } from "../documents";
import { applyScan, toDocumentLine } from "./directNoteLines";

const CREAM = CATALOGS.en.find(({ id }) => id === "cream33");

function dictate(text) {
	const [line] = parseDictation(text, {
		items: CATALOGS.en,
		language: "en",
		documentType: "direct_note",
	});
	return computeLine(toDocumentLine(line));
}

const scanAll = (scans) =>
	scans.reduce((lines, scan) => applyScan(lines, scan, { sign: 1, packName: "pack" }), []);

test("dictated cases are valued per litre", () => {
	expect(dictate("2 cases of 12 × 0.95 l cream 33%, 9,120")).toMatchObject({
		stock_qty: "22.8",
		price: "400",
	});
});

test("scanned cases share a line that keeps their size", () => {
	const lines = scanAll([
		{ item: CREAM, qty: "11.4" },
		{ item: CREAM, qty: "11.4" },
	]);

	expect(lines.map(computeLine)).toMatchObject([{ qty: "2", factor: "11.4", stock_qty: "22.8" }]);
});

test("scanned weights add up", () => {
	const lines = scanAll(["1.25", "0.84"].map((qty) => ({ item: CREAM, qty, isWeight: true })));

	expect(lines).toMatchObject([{ qty: "2.09", factor: "1" }]);
});

test.each(["cream 2 litres 800", "sugar 2 boxes 900", "sugar for 400"])(
	"%s blocks posting",
	(text) => {
		expect(isLineUnmapped(dictate(text))).toBe(true);
	},
);
