import fc from "fast-check";
import { GOODS_BARCODE_TYPES, parseBarcode } from "./parseBarcode";

const PROPERTY_OPTIONS = { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 1000) };

const digit = fc.constantFrom(..."0123456789");
const drawDigits = (length) => fc.string({ unit: digit, minLength: length, maxLength: length });
const fragment = fc.oneof(
	fc.constantFrom("]d2", "\u001d", "è", "(01)", "01", "21", "93", "17", "3103", "3109", "22", " "),
	...[1, 6, 8, 13].map(drawDigits),
	fc.string({ unit: "binary", maxLength: 6 }),
);
const scan = fc.record({
	data: fc
		.tuple(fc.constantFrom("", "0104600000000008"), fc.array(fragment, { maxLength: 8 }))
		.map(([start, fragments]) => start + fragments.join("")),
	type: fc.constantFrom(...GOODS_BARCODE_TYPES),
});
const weightLayout = fc.record({
	prefixes: fc.constant(Array.from({ length: 10 }, (_, index) => `2${index}`)),
	item_digits: fc.integer({ min: 4, max: 6 }),
	weight_decimals: fc.integer({ min: 0, max: 3 }),
});

test("any scan gives a GTIN-14 with a plain decimal weight, or a named error", () => {
	fc.assert(
		fc.property(scan, weightLayout, (scanned, layout) => {
			const { error, barcode, weight } = parseBarcode(scanned, layout);

			expect(error ?? barcode).toMatch(/^(check_digit|unsupported|\d{14})$/);
			expect(weight ?? "0").toMatch(/^\d+(\.\d+)?$/);
		}),
		PROPERTY_OPTIONS,
	);
});
