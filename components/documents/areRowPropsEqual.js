import { replaceEqualDeep } from "@tanstack/react-query";

/** The comparator of `memo` for a line's row. Each save makes new line objects, so it compares by value. */
export function areRowPropsEqual(previous, next) {
	return replaceEqualDeep(previous, next) === previous;
}
