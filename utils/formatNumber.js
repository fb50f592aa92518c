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
