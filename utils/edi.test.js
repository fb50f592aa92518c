import { describeScan, summarizeAnswer } from "./edi";

function createDocument(fields) {
	return { total: "0.10", currency_code: "643", answer_refusal: null, ...fields };
}

test("the sum to confirm covers only the rouble documents that will be answered", () => {
	const documents = [
		createDocument(),
		createDocument({ total: "0.20" }),
		createDocument({ total: null }),
		createDocument({ currency_code: "840" }),
		createDocument({ answer_refusal: "edi_revoked" }),
	];

	const summary = summarizeAnswer(documents);

	expect(summary).toMatchObject({ total: "0.3", skippedCount: 1, foreignCount: 1 });
	expect(summary.answerable).toHaveLength(4);
});

test("a scan loses its symbology prefix and keeps the serial as it is", () => {
	const code = "0104600000000015215a(B)q\u001d93Xy1z";

	expect(describeScan({ data: `]d2${code}` })).toEqual({ code, gtin: "04600000000015" });
});
