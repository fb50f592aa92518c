import { buildFiscalCode, isFiscalCode, summarizeFiscalCode } from "./fiscalCode";

const CODE = "t=20270105T0930&s=1250.5&fn=9999078900001234&i=4321&fp=0123456789&n=1";
const TYPED_VALUES = {
	drive: "9999 0789 0000 1234",
	number: "4321",
	sign: "0123456789",
	date: "2027-01-05",
	time: "9:30",
	sum: "1 250,50",
};

test.each([
	[CODE, true],
	["https://example.com/check?FN=9999078900001234&FD=1&FPD=2", true],
	["https://example.com/loyalty?ref=fn=1", false],
])("isFiscalCode(%s) is %s", (code, expected) => {
	expect(isFiscalCode(code)).toBe(expected);
});

test("a queued code shows its number and sum", () => {
	expect(summarizeFiscalCode("fn=1&fd=77&fp=2&s=10,50")).toEqual({ number: "77", sum: "10.50" });
});

test.each(["9:30", "09.30", "0930", "930"])(
	"typed numbers with the time %s give a code",
	(time) => {
		expect(buildFiscalCode({ ...TYPED_VALUES, time })).toEqual({ code: CODE });
	},
);

test.each([
	["drive", "999907890000123"],
	["number", "0"],
	["sign", "4294967296"],
	["time", "24:00"],
	["sum", ""],
])("%s of %j is invalid", (field, text) => {
	expect(buildFiscalCode({ ...TYPED_VALUES, [field]: text })).toEqual({ invalidFields: [field] });
});
