import Big from "big.js";
import { LEXICON } from "./lexicon.js";
import { isContinuousUnit } from "./tokenTypes.js";

/**
 * Converts parsed terms to the stock unit of `entry` (null if the item is unknown).
 * Returns `{ value, expression }`, or null if a unit or pack does not convert.
 */
export function evaluateQuantity(terms, entry) {
	const parts = [];
	for (const term of terms) {
		const values = convertFactors(term.factors, entry, terms);
		if (!values) {
			return null;
		}
		const previous = parts.at(-1);
		// "Two kilos three hundred" is one number, also after a minus.
		if (term.isCompoundPart && previous.values.length === 1 && values.length === 1) {
			previous.values = [previous.values[0].plus(values[0])];
		} else {
			parts.push({ sign: term.isCompoundPart ? previous.sign : term.sign, values });
		}
	}
	const value = parts.reduce(
		(sum, { sign, values }) => sum.plus(multiply(values).times(sign)),
		Big(0),
	);
	const expression = parts
		.map(
			({ sign, values }) =>
				(sign < 0 ? "-" : "+") + values.map((factor) => factor.round(4).toFixed()).join("×"),
		)
		.join("")
		.replace(/^\+/, "");
	return { value, expression: /[-+×]/.test(expression) ? expression : null };
}

/** Returns `{ name, count }` if `terms` count one kind of pack and nothing else, otherwise null. */
export function findPackCount(terms) {
	const measures = terms.map(({ factors }) => factors.at(-1).measure);
	const isPackCount = measures.every(
		(measure, index) => measure?.pack && measure.pack === measures[0].pack && terms[index].sign > 0,
	);
	return isPackCount
		? { name: measures[0].name, count: evaluateQuantity(terms, null).value.round(3).toFixed() }
		: null;
}

const multiply = (values) => values.reduce((product, value) => product.times(value), Big(1));

function convertFactors(factors, entry, terms) {
	const sized = factors.find(({ measure }) => isContinuousUnit(measure));
	if (sized && factors.length > 1 && entry?.item.unit === "pcs") {
		// "6 bottles of 0.5 l" of an item kept in pieces: the size describes the piece.
		const size = sized.value.times(sized.measure.factor);
		const isOtherSize =
			entry.numbers.length > 0 &&
			!entry.numbers.some((number) => [size, sized.value].some((value) => number.value.eq(value)));
		return isOtherSize
			? null
			: convertFactors(
					factors.filter((factor) => factor !== sized),
					entry,
					terms,
				);
	}
	const measured = sized ?? factors.at(-1);
	const size = getMeasureSize(measured.measure, entry, terms);
	if (!size) {
		return null;
	}
	const values = factors.map((factor) =>
		factor === sized ? factor.value.times(size) : factor.value,
	);
	return sized || size.eq(1) ? values : [...values, size];
}

/** Returns how many stock units one `measure` holds, or null. A size spoken in `terms` wins. */
export function getMeasureSize(measure, entry, terms) {
	if (!measure) {
		return Big(1);
	}
	if (isContinuousUnit(measure)) {
		return !entry || !measure.unit || measure.unit === entry.item.unit ? Big(measure.factor) : null;
	}
	const spokenSize = measure.type === "pack" && findSpokenPackSize(measure, entry, terms);
	if (spokenSize) {
		return spokenSize;
	}
	if (!entry) {
		// Packs of an unknown item cannot be added to its units.
		const isMixed = terms.some(({ factors }) => factors.at(-1).measure?.pack !== measure.pack);
		return measure.pack && isMixed ? null : Big(1);
	}
	const packs = (entry.item.packs ?? []).filter(({ name }) => isPackNamed(name, measure));
	if (packs.length > 0) {
		return packs.length === 1 ? Big(packs[0].factor) : null;
	}
	if (measure.type === "pack" && !measure.is_single) {
		return null;
	}
	return entry.item.unit === "pcs" ? Big(1) : findSizeInName(entry);
}

function findSpokenPackSize(measure, entry, terms) {
	for (const { factors } of terms) {
		const position = factors.findIndex((factor) => factor.measure?.pack === measure.pack);
		if (position >= 0 && position < factors.length - 1) {
			const contents = [{ value: Big(1), measure: null }, ...factors.slice(position + 1)];
			const values = convertFactors(contents, entry, []);
			return values && multiply(values);
		}
	}
	return null;
}

function isPackNamed(name, measure) {
	const meaning = LEXICON.get(name.toLowerCase().match(/[a-zа-я]+/)?.[0]);
	return (
		meaning?.type === measure.type && meaning.pack === measure.pack && meaning.unit === measure.unit
	);
}

/** A bottle of «Сливки 33% 0,95 л» holds 0.95 l. */
function findSizeInName({ item, numbers }) {
	const size = numbers.find(
		({ measure }) => measure?.type === "unit" && measure.unit === item.unit,
	);
	return size ? size.value.times(size.measure.factor) : null;
}
