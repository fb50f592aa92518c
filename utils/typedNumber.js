import Big from "big.js";

// Spaces may group thousands only; \s covers U+00A0 and U+202F.
const NUMBER_PATTERN = /^(\d{1,3}(?:\s\d{3})+|\d*)(?:[.,](\d*))?$/;
const TIME_PATTERN = /^([01]?\d|2[0-3])[:., ]?([0-5]\d)$/;
const MAX_INTEGER_DIGITS = 10;

/**
 * Parses a non-negative number typed with a decimal comma or point.
 *
 * @returns {{value: string} | {error: "required" | "invalid" | "tooPrecise" | "tooLarge"}}
 */
export function parseTypedNumber(text, maxDecimalPlaces) {
	const trimmed = text.trim();
	if (trimmed === "") return { error: "required" };
	const match = NUMBER_PATTERN.exec(trimmed);
	if (!match || !/\d/.test(trimmed)) return { error: "invalid" };

	const value = new Big(`${match[1].replace(/\s/g, "") || 0}.${match[2] || 0}`);
	if (!value.round(maxDecimalPlaces).eq(value)) return { error: "tooPrecise" };
	if (value.e >= MAX_INTEGER_DIGITS) return { error: "tooLarge" };
	return { value: value.toFixed() };
}

/** Formats a decimal string for editing: no grouping, no trailing zeros. */
export function formatTypedNumber(value, language) {
	if (value === null || value === undefined || value === "") return "";
	const text = new Big(value).toFixed();
	return language === "ru" ? text.replace(".", ",") : text;
}

/** Returns a time typed as "9:05", "9.05" or "905" as "09:05", or null if `text` is not a time. */
export function parseTypedTime(text) {
	const match = TIME_PATTERN.exec(text.trim());
	return match && `${match[1].padStart(2, "0")}:${match[2]}`;
}
