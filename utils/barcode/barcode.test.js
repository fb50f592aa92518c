import { createRepeatFilter, REPEAT_INTERVAL_MS } from "./createRepeatFilter";
import { getLinkKey, parseBarcode } from "./parseBarcode";

const WEIGHT_LAYOUT = { prefixes: ["22"], item_digits: 5, weight_decimals: 3 };

describe("parseBarcode", () => {
	test.each([
		["UPC-A", "041273005187", "upc_a", "00041273005187"],
		["UPC-A as EAN-13", "0041273005187", "ean13", "00041273005187"],
		["EAN-8", "96385074", "ean8", "00000096385074"],
		["UPC-E with a short manufacturer code", "04252614", "upc_e", "00042100005264"],
		["UPC-E with a one-digit item code", "01234565", "upc_e", "00012345000065"],
		["ITF-14", "14600000000012", "itf14", "14600000000012"],
		["DataMatrix", "0104600000000015215aB7/q\u001d93Xy1z", "datamatrix", "04600000000015"],
		[
			"DataMatrix with a leading GS",
			"\u001d0104600000000015215aB7/q",
			"datamatrix",
			"04600000000015",
		],
		["GS1-128 with its symbology prefix", "]C10104600000000015", "code128", "04600000000015"],
	])("normalises %s to GTIN-14", (_, data, type, expected) => {
		expect(parseBarcode({ data, type }).barcode).toBe(expected);
	});

	test("refuses a wrong check digit", () => {
		expect(parseBarcode({ data: "041273005188" })).toEqual({ error: "check_digit" });
	});

	test("refuses a code that is not a trade item number", () => {
		expect(parseBarcode({ data: "SHELF-12" })).toEqual({ error: "unsupported" });
	});

	test("gives two weighings of one item the same key and their own weights", () => {
		const scans = ["2200417012506", "2200417008400"].map((data) =>
			parseBarcode({ data }, WEIGHT_LAYOUT),
		);

		expect(scans[0].barcode).toBe(scans[1].barcode);
		expect(scans.map(({ weight }) => weight)).toEqual(["1.25", "0.84"]);
	});

	test.each([
		["with separators", "0104600000000015215aB7/q\u001d93Xy1z\u001d3103000352"],
		["without separators", "0104600000000015215aB7/q93Xy1z3103000352"],
		["on a case label", "0104600000000015172703013103000352"],
	])("reads the net weight of a GS1 code %s", (_, data) => {
		expect(parseBarcode({ data }).weight).toBe("0.352");
	});

	test("keeps the in-store codes of two piece goods apart", () => {
		const keys = ["2200417012506", "2200417008400"].map((data) =>
			getLinkKey(parseBarcode({ data }, WEIGHT_LAYOUT), { unit: "pcs" }),
		);

		expect(keys).toEqual(["02200417012506", "02200417008400"]);
	});

	test("does not take digits of a serial number for a weight", () => {
		expect(parseBarcode({ data: "010460000000001521abc3103000352\u001d93Xy1z" }).weight).toBeNull();
	});
});

describe("createRepeatFilter", () => {
	test("counts a code once while it stays in view", () => {
		const isNewDetection = createRepeatFilter();

		const results = [0, 600, 1200, 1800].map((time) => isNewDetection("A", time));

		expect(results).toEqual([true, false, false, false]);
	});

	test("counts a code again after it has left the view", () => {
		const isNewDetection = createRepeatFilter();
		isNewDetection("A", 0);

		expect(isNewDetection("A", REPEAT_INTERVAL_MS)).toBe(true);
	});

	test("counts a code that came into view while the scanner was busy", () => {
		const isNewDetection = createRepeatFilter();
		isNewDetection("A", 0, { isIgnored: true });

		expect(isNewDetection("A", 100)).toBe(true);
	});
});
