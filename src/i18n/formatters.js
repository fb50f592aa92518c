import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { enGB } from "date-fns/locale/en-GB";
import { ru } from "date-fns/locale/ru";
import { parseISO } from "date-fns/parseISO";
import { formatDecimal, MISSING_VALUE, NO_BREAK_SPACE } from "../../utils/formatNumber";
import { formatTypedNumber } from "../../utils/typedNumber";

const DATE_LOCALES = { en: enGB, ru };
const DAY_PATTERN = "yyyy-MM-dd";
const MINUTE_MS = 60_000;

// A Russian pack name would have to be declined after a number; its usual abbreviation is not.
const PACK_ABBREVIATIONS = new Map([
	["банка", "бан."],
	["бутылка", "бут."],
	["ведро", "вед."],
	["канистра", "кан."],
	["коробка", "кор."],
	["лоток", "лот."],
	["мешок", "меш."],
	["пачка", "пач."],
	["упаковка", "уп."],
	["ящик", "ящ."],
]);

function memoize(computeValue) {
	const values = new Map();
	return (key) => {
		if (!values.has(key)) values.set(key, computeValue(key));
		return values.get(key);
	};
}

const isCalendarDay = (value) => typeof value === "string" && value.length === DAY_PATTERN.length;

function createNumberFormatters({ language, t }) {
	function appendSuffix(text, suffix) {
		return suffix && text !== MISSING_VALUE ? text + NO_BREAK_SPACE + suffix : text;
	}
	const formatNumber = (value, options) => formatDecimal(value, language, options);
	const formatMoney = (value, options) =>
		formatNumber(value, { digits: 2, isFixed: true, ...options });
	const formatUnit = memoize((unit) =>
		unit ? t(`common:units.${unit}`, { defaultValue: unit }) : "",
	);

	return {
		formatNumber,
		formatMoney,
		formatUnit,
		formatCurrency: (value, options) => appendSuffix(formatMoney(value, options), "₽"),
		formatQuantity: (value, unit, options) =>
			appendSuffix(formatNumber(value, options), PACK_ABBREVIATIONS.get(unit) ?? formatUnit(unit)),
		formatPercent(value, options) {
			const text = formatNumber(value, { digits: 1, ...options });
			return text === MISSING_VALUE ? text : `${text}%`;
		},
		formatDecimalInput: (value) => formatTypedNumber(value, language),
	};
}

function createDateFormatters({ language, timeZone, t }) {
	const options = { locale: DATE_LOCALES[language] };

	// Rows of a list or an export repeat few calendar days.
	const getDayFormatter = memoize((pattern) =>
		memoize((day) => format(parseISO(day), pattern, options)),
	);

	function formatWithPattern(value, pattern) {
		if (!value) {
			return MISSING_VALUE;
		}
		return isCalendarDay(value)
			? getDayFormatter(pattern)(value)
			: formatInTimeZone(new Date(value), timeZone, pattern, options);
	}

	// Lists and exports call this for every row, so it avoids parsing a pattern.
	function getDay(value) {
		if (!value || isCalendarDay(value)) {
			return value || MISSING_VALUE;
		}
		return formatISO(toZonedTime(new Date(value), timeZone), { representation: "date" });
	}

	let today = null;
	function getToday() {
		const minute = Math.floor(Date.now() / MINUTE_MS);
		if (today?.minute !== minute) today = { minute, day: getDay(minute * MINUTE_MS) };
		return today.day;
	}

	const formatDate = (value) => formatWithPattern(value, "d MMM yyyy");
	const formatShortDate = (value) => formatWithPattern(value, "d MMM");
	const formatTime = (value) => formatWithPattern(value, "HH:mm");

	function formatRelativeDay(value) {
		if (!value) {
			return MISSING_VALUE;
		}
		const day = getDay(value);
		const dayCount = differenceInCalendarDays(parseISO(getToday()), parseISO(day));
		if (dayCount === 0 || dayCount === 1) {
			return t(dayCount === 0 ? "common:time.today" : "common:time.yesterday");
		}
		return getToday().slice(0, 4) === day.slice(0, 4) ? formatShortDate(day) : formatDate(day);
	}

	function formatAge(value) {
		const minuteCount = Math.floor((Date.now() - new Date(value).getTime()) / MINUTE_MS);
		if (minuteCount < 1) {
			return t("common:time.justNow");
		}
		if (minuteCount < 60) {
			return t("common:time.minutesAgo", { count: minuteCount });
		}
		const hourCount = Math.floor(minuteCount / 60);
		return hourCount < 24
			? t("common:time.hoursAgo", { count: hourCount })
			: t("common:time.daysAgo", { count: Math.floor(hourCount / 24) });
	}

	return {
		getDay,
		getToday,
		formatWithPattern,
		formatDate,
		formatShortDate,
		formatTime,
		formatRelativeDay,
		formatAge,
		formatDateTime: (value) =>
			value ? `${formatRelativeDay(value)}, ${formatTime(value)}` : MISSING_VALUE,
	};
}

/**
 * Numbers are decimal strings, with the options of `formatDecimal`. A date is a calendar day
 * ("2027-01-11"), or an instant (timestamp, milliseconds or Date) that is shown in `timeZone`.
 */
export function createFormatters({ language, timeZone, t }) {
	return {
		language,
		timeZone,
		...createNumberFormatters({ language, t }),
		...createDateFormatters({ language, timeZone, t }),
	};
}
