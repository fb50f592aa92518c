import { changeLineFigure, createLineForm, parseLineForm } from "./lineForm";

const NEW_LINE = { id: "line", item_id: "cream", unit: "l", factor: "1" };
const PRINTED_LINE = {
	...NEW_LINE,
	raw_text: "Сливки 33%",
	qty: "12",
	price: "390",
	amount: "4680",
	vat_rate: "10",
	printed_vat: "425.46",
};

function typeFigures(line, figures, changes) {
	const form = Object.entries(figures).reduce(
		(current, [field, text]) => changeLineFigure(current, field, text),
		createLineForm(line, "ru"),
	);
	return parseLineForm({ ...form, ...changes }, line);
}

test("a typed price gives the amount", () => {
	const { line } = typeFigures(NEW_LINE, { qty: "2,5", price: "1 240,80" });

	expect(line).toMatchObject({ qty: "2.5", price: "1240.8", amount: "3102" });
});

test("a typed amount is kept when the quantity changes", () => {
	const { line } = typeFigures(NEW_LINE, { amount: "1000", qty: "3" });

	expect(line).toMatchObject({ price: "333.3333", amount: "1000" });
});

test("correcting a misread quantity keeps the printed amount and VAT", () => {
	const { line } = typeFigures(PRINTED_LINE, { qty: "10" });

	expect(line).toMatchObject({ price: "468", amount: "4680", vat: "425.46" });
});

test("a new price drops the printed VAT", () => {
	const { line } = typeFigures(PRINTED_LINE, { price: "110" });

	expect(line).toMatchObject({ amount: "1320", vat: "120" });
});

test("a short delivery gives a claim", () => {
	const shortage = { isShort: true, accepted_qty: "22,6", shortage_reason: "Недовоз" };

	const { line } = typeFigures(NEW_LINE, { qty: "24", price: "250" }, shortage);

	expect(line).toMatchObject({ stock_qty: "22.6", stock_amount: "5650", claim_amount: "350" });
});

test.each([
	[{ qty: "2,5,0" }, {}, { qty: "invalid" }],
	[{ qty: "0" }, {}, { qty: "zero" }],
	[{ qty: "2", amount: "1.234" }, {}, { amount: "tooPrecise" }],
	[{ qty: "2" }, { factor: "" }, { factor: "required" }],
	[
		{ qty: "2" },
		{ isShort: true, accepted_qty: "3", shortage_reason: "x" },
		{ accepted_qty: "notShort" },
	],
])("%j with %j is refused as %j", (figures, changes, errors) => {
	expect(typeFigures(NEW_LINE, figures, changes)).toEqual({ errors });
});
