import vectors from "../server/internal/taxid/testdata/vectors.json";
import { isValidTaxId } from "./taxId";

test.each(Object.entries(vectors))("isValidTaxId(%j) is %s", (taxId, expected) => {
	expect(isValidTaxId(taxId)).toBe(expected);
});
