import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfQuarter } from "date-fns/startOfQuarter";
import { startOfYear } from "date-fns/startOfYear";

import { NO_BREAK_SPACE } from "../formatNumber";

const getLastDays = (dayCount) => (today) => [addDays(today, 1 - dayCount), today];
const getMonthBounds = (day) => [startOfMonth(day), endOfMonth(day)];

const PRESETS = {
	yesterday: (today) => [addDays(today, -1), addDays(today, -1)],
	last_7_days: getLastDays(7),
	last_14_days: getLastDays(14),
	last_30_days: getLastDays(30),
	last_90_days: getLastDays(90),
	this_month: (today) => [startOfMonth(today), today],
	last_month: (today) => getMonthBounds(addMonths(today, -1)),
	this_quarter: (today) => [startOfQuarter(today), today],
	this_year: (today) => [startOfYear(today), today],
};

export const PERIOD_PRESETS = Object.keys(PRESETS);
export const DEFAULT_PRESET = "last_30_days";

function toPeriod([from, to]) {
	return { from: format(from, "yyyy-MM-dd"), to: format(to, "yyyy-MM-dd") };
}

/** Returns `{ from, to }`; all days, `today` too, are calendar days such as "2027-01-11". */
export function resolvePreset(preset, today) {
	return toPeriod(PRESETS[preset](parseISO(today)));
}

/** Returns the whole month that is `monthCount` months before the month of `today`. */
export function getPastMonth(today, monthCount) {
	return toPeriod(getMonthBounds(addMonths(parseISO(today), -monthCount)));
}

/**
 * Shows no year for a period of under a year that ends in this year, and otherwise shows each year
 * once. A line can break only between the two days.
 */
export function formatPeriod({ from, to }, { formatDate, formatShortDate, getToday }) {
	const getYear = (day) => day.slice(0, 4);
	const isRecent =
		getYear(to) === getYear(getToday()) && addMonths(parseISO(from), 12) > parseISO(to);
	const start =
		isRecent || getYear(from) === getYear(to) ? formatShortDate(from) : formatDate(from);
	const end = isRecent ? formatShortDate(to) : formatDate(to);
	return (from === to ? [end] : [start, end])
		.map((text) => text.replaceAll(" ", NO_BREAK_SPACE))
		.join(" – ");
}
