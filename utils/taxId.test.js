import { isValidTaxId } from "./taxId";

test.each([
	["7707083893", true],
	["500100732259", true],
	["7707083894", false],
	["500100732269", false],
	["0000000000", false],
	["770708389", false],
])("isValidTaxId(%s) is %s", (taxId, expected) => {
	expect(isValidTaxId(taxId)).toBe(expected);
});
