import { parseTypedNumber } from "./typedNumber";

/** Reads the typed fields of one form and collects an error code for each field `name` that fails. */
export function createFormReader() {
	const errors = {};

	function check(name, isValid, error) {
		if (!isValid) errors[name] ??= error;
	}

	/** `schema` is the field's generated zod schema. */
	function readText(name, text, schema) {
		const value = text.trim();
		check(name, schema.safeParse(value).success, value ? "tooLong" : "required");
		return value;
	}

	/** Returns a decimal string, or null for an empty or refused field. */
	function readNumber(name, text, { places, isOptional, isPositive }) {
		if (isOptional && text.trim() === "") return null;
		const { value = null, error } = parseTypedNumber(text, places);
		check(name, !error, error);
		check(name, !(isPositive && value === "0"), "zero");
		return errors[name] ? null : value;
	}

	/** Returns `{ input }`, or `{ errors }` if any field failed. */
	function finish(input) {
		return Object.keys(errors).length > 0 ? { errors } : { input };
	}

	return { check, readText, readNumber, finish };
}
