import { usePreferencesStore } from "../stores/usePreferencesStore";
import en from "./en";
import { createFormatters } from "./formatters";
import { getErrorMessage, i18n } from "./index";
import ru from "./ru";

const PLURAL_SUFFIX = /_(zero|one|few|many|other)$/;

function listKeys(tree, prefix = "") {
	return Object.entries(tree).flatMap(([name, value]) =>
		typeof value === "string" ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
	);
}

function listStems(keys) {
	return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, "")))].sort();
}

function createFormattersFor(language) {
	return createFormatters({ language, timeZone: "Europe/Moscow", t: i18n.getFixedT(language) });
}

afterEach(() => {
	jest.useRealTimers();
	usePreferencesStore.setState({ language: "system" });
});

describe("translations", () => {
	test("both languages have the same keys", () => {
		expect(listStems(listKeys(ru))).toEqual(listStems(listKeys(en)));
	});

	test.each([
		["en", en, ["one", "other"]],
		["ru", ru, ["one", "few", "many"]],
	])("every plural in %s has all its forms", (_language, tree, forms) => {
		const keys = listKeys(tree);
		const stems = listStems(keys.filter((key) => /_(one|few|many)$/.test(key)));

		const expectedKeys = stems.flatMap((stem) => forms.map((form) => `${stem}_${form}`));

		expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
	});

	test.each([
		[21, "21 день назад"],
		[3, "3 дня назад"],
		[11, "11 дней назад"],
	])("Russian picks the plural form for %i", (count, expected) => {
		expect(i18n.t("time.daysAgo", { count, lng: "ru" })).toBe(expected);
	});
});

describe("getErrorMessage", () => {
	test("finds a code in any namespace, in the chosen language", () => {
		usePreferencesStore.setState({ language: "ru" });

		expect(getErrorMessage({ code: "invalid_credentials" })).toBe("Неверная почта или пароль.");
	});

	test("never shows the text of an unexpected exception", () => {
		expect(getErrorMessage(new TypeError("x is undefined"))).toBe(en.common.errors.unknown);
	});
});

describe("formatters", () => {
	test.each([
		["en", "20151", "20,151.00"],
		["ru", "20151", "20\u00A0151,00"],
		["en", "1.005", "1.01"],
		["en", "-0.001", "0.00"],
		["en", "-12345678901234567.89", "−12,345,678,901,234,567.89"],
		["en", null, "—"],
	])("money in %s: %s is %s", (language, value, expected) => {
		expect(createFormattersFor(language).formatMoney(value)).toBe(expected);
	});

	test("a quantity has its unit and no trailing zeros", () => {
		expect(createFormattersFor("ru").formatQuantity("2.500", "kg")).toBe("2,5\u00A0кг");
	});

	test("a Russian pack name is abbreviated after a number", () => {
		expect(createFormattersFor("ru").formatQuantity("5", "коробка")).toBe("5\u00A0кор.");
	});

	test("an instant falls on the facility's day", () => {
		expect(createFormattersFor("en").formatDate("2027-01-10T21:30:00Z")).toBe("11 Jan 2027");
	});

	test("yesterday follows the facility's clock", () => {
		jest.useFakeTimers({ now: new Date("2027-01-10T21:30:00Z") });

		expect(createFormattersFor("en").formatRelativeDay("2027-01-10")).toBe("Yesterday");
	});
});
