import { DOUBTFUL_FIGURES, hidesNameNumber } from "./doubtfulReadings.js";
import { readFigures } from "./readFigures.js";
import { isMeasure, isNumber, isWord } from "./tokenTypes.js";

const CONNECTOR_TYPES = new Set(["separator", "and"]);

/**
 * Reads tokens as one line: figures, a name, figures. `names` looks names up (see createNameLookup).
 * Returns null if the tokens hold two names.
 */
export function readLine(tokens, { names, hasMoney }) {
	const words = tokens.filter(isWord).map(({ text }) => text);
	const percentages = tokens.filter(({ type }) => type === "percentage").map(({ value }) => value);
	const rest = tokens.filter(
		({ type }, position) =>
			type !== "percentage" && !(type === "of" && tokens[position + 1]?.type === "percentage"),
	);
	const nameStart = Math.max(rest.findIndex(isWord), 0);
	const nameEnd = rest.map(isWord).lastIndexOf(true) + 1;
	const candidates = names.findCandidates(words);

	const inside = rest.slice(nameStart, nameEnd).filter((token) => !isWord(token));
	const insideNumbers = inside.filter(isNumber).map(({ value }) => value);
	if (inside.length > 0 && !names.hasNumbers(words, insideNumbers)) {
		return null;
	}

	const name = takeNameNumbers(
		trimConnectors(rest.slice(0, nameStart)),
		trimConnectors(rest.slice(nameEnd), { keepsLeading: nameStart > 0 }),
		{
			candidates,
			hasMoney,
			hasPercentage: percentages.length > 0,
			isKnown: (value) => names.hasNumbers(words, [value]),
		},
	);
	const numbers = [...percentages, ...insideNumbers, ...name.numbers];
	const entry = names.chooseEntry(words, numbers);
	const figureTokens = trimConnectors([...name.before, ...name.after]);
	const isDoubtful =
		numbers.length === 0 && name.before.length === 0 && hidesNameNumber(figureTokens, entry);
	return {
		tokens,
		words,
		numbers,
		entry,
		figureTokens,
		isQuantityFirst: name.before.length > 0,
		...(isDoubtful ? DOUBTFUL_FIGURES : readFigures(figureTokens, entry, hasMoney)),
	};
}

/** Drops pauses, and conjunctions at either end. A pause between two measured figures adds them. */
function trimConnectors(tokens, { keepsLeading = false } = {}) {
	const kept = tokens.flatMap((token, position) => {
		if (token.type !== "separator") {
			return [token];
		}
		const [previous, number, measure] = [
			tokens[position - 1],
			tokens[position + 1],
			tokens[position + 2],
		];
		const isSameMeasure =
			isMeasure(previous) &&
			isNumber(number) &&
			measure?.type === previous.type &&
			measure.factor === previous.factor;
		return isSameMeasure ? [{ ...token, type: "plus" }] : [];
	});
	while (CONNECTOR_TYPES.has(kept.at(-1)?.type)) {
		kept.pop();
	}
	while (!keepsLeading && CONNECTOR_TYPES.has(kept[0]?.type)) {
		kept.shift();
	}
	return kept;
}

/** Moves the numbers that belong to the name ("cream 33", "7 Up") out of the figures around it. */
function takeNameNumbers(sourceBefore, sourceAfter, context) {
	let [before, after] = [sourceBefore, sourceAfter];
	const numbers = [];
	const { isKnown } = context;

	const last = before.at(-1);
	const isLeadingNumber =
		isNumber(last) &&
		isKnown(last.value) &&
		(before.length > 1 || (isNumber(after[0]) && (!context.hasMoney || after.length > 1)));
	if (isLeadingNumber) {
		numbers.push(last.value);
		before = before.slice(0, before.at(-2)?.type === "of" ? -2 : -1);
	}
	for (;;) {
		const number = readNameNumber(after, before.length > 0, {
			...context,
			isFirst: numbers.length === 0,
		});
		if (!number) {
			return { before, after, numbers };
		}
		numbers.push(number.value);
		after = after.slice(number.length);
	}
}

/** A number after a name belongs to it only if a quantity remains without it. */
function readNameNumber(
	tokens,
	hasQuantityBefore,
	{ candidates, hasMoney, hasPercentage, isKnown, isFirst },
) {
	const [first, second, third] = tokens;
	if (!isNumber(first)) {
		return null;
	}
	const readings = [
		second?.text === "и" &&
			isNumber(third) && { value: first.value.plus(third.value.div(10)), length: 3 },
		// The size grade "16/20" is spoken as «16 на 20».
		["on", "times"].includes(second?.type) &&
			isNumber(third) &&
			third.value.gt(first.value) && { value: first.value.div(third.value), length: 3 },
		isNumber(second) &&
			second.value.lt(10) && { value: first.value.plus(second.value.div(10)), length: 2 },
		{ value: first.value, length: 1 },
	].filter(Boolean);

	for (const { value, length } of readings.filter((reading) => isKnown(reading.value))) {
		const [next, afterNext, afterNumber] = tokens.slice(length);
		if (next?.type === "unit") {
			// "Cola 0.33 l, 24 bottles".
			const isCountNext =
				isNumber(afterNext) &&
				(afterNumber?.type === "pack" ||
					afterNumber?.unit === "pcs" ||
					(!hasMoney && candidates.every(({ item }) => item.unit === "pcs")));
			if (hasQuantityBefore || isCountNext) {
				return { value, length: length + 1 };
			}
			continue;
		}
		// In a direct note "cream 20 4000" is a quantity and a total, while "milk 3.2 10" is not.
		const isQuantityNext =
			isNumber(next) &&
			(!hasMoney || Boolean(afterNext && afterNext.type !== "money") || !value.mod(1).eq(0));
		if (isQuantityNext || (hasQuantityBefore && next?.type !== "money")) {
			return { value, length };
		}
	}
	// "Cream 10, five litres" names a cream that the catalogue lacks.
	const isUnknownVariant =
		isFirst &&
		!hasPercentage &&
		isNumber(second) &&
		candidates.length > 0 &&
		candidates.every((entry) => entry.numbers.length > 0) &&
		(isMeasure(third) ? Number(third.factor ?? 1) >= 1 : !hasMoney && second.value.lt(100));
	return isUnknownVariant ? { value: first.value, length: 1 } : null;
}
