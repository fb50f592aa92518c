import { appendPack, evaluateExpression, pressKey } from "./expression";

const typeKeys = (keys) => [...keys].reduce(pressKey, "");

test.each([
	["3×30+14", "104"],
	["0.1+0.2", "0.3"],
	["12-1.5", "10.5"],
	[".5", "0.5"],
	["2+×3", "6"],
	["5.+2+", "7"],
	["2.5.0", "2.5"],
	["007", "7"],
])("evaluates the keys %s as %s", (keys, expected) => {
	expect(evaluateExpression(typeKeys(keys)).qty).toBe(expected);
});

test("refuses a negative result", () => {
	expect(evaluateExpression(typeKeys("2-3"))).toBeNull();
});

test("multiplies the typed number by a pack", () => {
	expect(appendPack(typeKeys("5+2"), "12.000")).toBe("5+2×12");
});
