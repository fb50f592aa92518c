import Big from "big.js";

export const NO_BREAK_SPACE = "\u00A0";
export const MISSING_VALUE = "—";

const SEPARATORS = {
	en: { group: ",", decimal: "." },
	ru: { group: NO_BREAK_SPACE, decimal: "," },
};

/**
 * Formats a decimal string exactly; Intl.NumberFormat would round it through a float.
 * `isFixed` keeps trailing zeros and `isSigned` puts "+" before a positive value.
 */
export function formatDecimal(value, language, { digits = 3, isFixed, isSigned } = {}) {
	if (value === null || value === undefined || value === "") {
		return MISSING_VALUE;
	}
	const rounded = new Big(value).round(digits, Big.roundHalfUp);
	const [integer, fraction] = rounded
		.abs()
		.toFixed(isFixed ? digits : undefined)
		.split(".");
	const { group, decimal } = SEPARATORS[language];
	const positiveSign = isSigned && rounded.gt(0) ? "+" : "";
	const sign = rounded.lt(0) ? "−" : positiveSign;
	return sign + integer.replace(/\B(?=(\d{3})+$)/g, group) + (fraction ? decimal + fraction : "");
}

/** Returns the text that a number field starts with: no grouping and no trailing zeros. */
export function formatDecimalInput(value, language) {
	if (value === null || value === undefined || value === "") {
		return "";
	}
	return new Big(value).toFixed().replace(".", SEPARATORS[language].decimal);
}

/** Returns the decimal string for `text` typed with a comma or a point, or null if it is none. */
export function parseDecimal(text) {
	const normalized = text.replace(/\s/g, "").replace(",", ".");
	return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? new Big(normalized).toFixed() : null;
}
