import Big from "big.js";
import { findCandidates } from "./matchName.js";
import { isNumber, isWord, PRODUCT_TYPES } from "./tokenTypes.js";

const NUMBER_SUFFIX_TYPES = new Set(["unit", "pack", "money", "percent"]);
const ABSENCE_WORDS = new Set(["нет", "no"]);

const isNumberSuffix = (token) => NUMBER_SUFFIX_TYPES.has(token?.type);
const isPause = (token) => token?.type === "separator";
const toZero = (token) => ({ ...token, type: "number", value: Big(0) });

/** Returns how many tokens at the start of `tokens` satisfy `predicate`. */
function countLeading(tokens, predicate) {
	const position = tokens.findIndex((token) => !predicate(token));
	return position < 0 ? tokens.length : position;
}

/**
 * Removes what the speaker retracted: "five, no, six", «не пять, а шесть», "sugar, sorry, flour".
 * A correction that replaces nothing stays, and makes its line unclear.
 */
export function applyCorrections(tokens, index) {
	const spoken = [];
	const pending = removeNegations(tokens);
	while (pending.length > 0) {
		const token = pending.shift();
		if (token.type !== "correction") {
			spoken.push(token);
			continue;
		}
		const isAfterPause = isPause(spoken.at(-1));
		const markers = pending.splice(
			0,
			countLeading(pending, (next) => isPause(next) || next.type === "correction"),
		);
		while (isPause(spoken.at(-1))) {
			spoken.pop();
		}
		const isPlainNo = ABSENCE_WORDS.has(token.text) && markers.every(isPause);
		if (
			isPlainNo &&
			isAbsence(spoken, pending, { isAfterPause, isBeforePause: markers.length > 0 }, index)
		) {
			spoken.push(toZero(token));
		} else if (spoken.length > 0 && !retract(spoken, pending)) {
			spoken.push(token);
		}
	}
	return spoken;
}

/** Drops "not five" with its unit, or "not sugar". A bare «не» is a correction marker. */
function removeNegations(tokens) {
	const result = [];
	for (let position = 0; position < tokens.length; position++) {
		const next = tokens[position + 1];
		if (tokens[position].type !== "not") {
			result.push(tokens[position]);
			continue;
		}
		const isRepeated = result.some((token) =>
			isNumber(next) ? isNumber(token) && token.value.eq(next.value) : token.text === next?.text,
		);
		const length = isNumberSuffix(tokens[position + 2]) ? 2 : 1;
		const following = tokens.slice(position + length + 1).find((token) => !isPause(token));
		const isContrast = following?.type === next?.type;
		const isAfterthought =
			!following && isNumber(next) && !isRepeated && tokens[position].text === "not";
		if (isRepeated || !(isContrast || isAfterthought)) {
			result.push({ ...tokens[position], type: "correction" });
		}
		if (next && (isContrast || isAfterthought)) {
			position += length;
		}
	}
	return result;
}

/** «Сахара нет» and "no sugar" state a quantity of zero. */
function isAbsence(spoken, pending, { isAfterPause, isBeforePause }, index) {
	const nameStart = spoken.findLastIndex((token) => !isWord(token)) + 1;
	const words = spoken.slice(nameStart).map(({ text }) => text);
	if (words.length === 0) {
		const isNameOnly = isWord(pending[0]) && !isNumber(pending[countLeading(pending, isWord)]);
		const isLineStart = spoken.length === 0 || isAfterPause || spoken.at(-1).type === "and";
		return (
			(isNameOnly && isLineStart && !isBeforePause) ||
			(pending.length === 0 && spoken.at(-1)?.type === "percent")
		);
	}
	const isQuantityFirst = nameStart > 0 && !spoken.slice(0, nameStart).some(isWord);
	if (isQuantityFirst || isNumber(pending[0])) {
		return false;
	}
	// Absence takes the genitive, so an uninflected name before another name is being corrected.
	const isInflected = findCandidates(index, words).every(
		(entry) => !entry.words.some(({ text }) => text === words[0]),
	);
	return (
		pending.length === 0 ||
		(!isAfterPause && (isBeforePause || (isInflected && /[а-я]/.test(words[0]))))
	);
}

/** Removes from `spoken` what the start of `pending` replaces. Returns false if nothing is replaced. */
function retract(spoken, pending) {
	const [next] = pending;
	if (isNumber(next) || next?.type === "unit") {
		return retractNumber(spoken, pending);
	}
	if (isWord(next)) {
		return retractName(spoken, pending);
	}
	const position = spoken.findLastIndex(({ type }) => type === next?.type);
	if (position <= spoken.findLastIndex(isWord)) {
		return false;
	}
	spoken.length = position;
	return true;
}

function retractNumber(spoken, pending) {
	const length = isNumber(pending[0]) && isNumberSuffix(pending[1]) ? 2 : 1;
	const measure = isNumberSuffix(pending[length - 1]) ? pending[length - 1] : null;
	const following = pending[length];
	const position = findReplacedNumber(spoken, pending[0], measure, following);
	if (position < 0) {
		return false;
	}
	// The speaker continues past the replaced number, so the rest of the first attempt is void too.
	const isRestart =
		following && !isWord(following) && !isPause(following) && following.type !== "and";
	const hasMeasure = isNumberSuffix(spoken[position + 1]);
	const tailLength = countLeading(spoken.slice(position), (token) => !isWord(token));
	const isSameKindTail =
		spoken[position + 2]?.type === "number" && spoken[position + 3]?.type === "unit";
	const removedCount = measure && hasMeasure ? 2 : 1;
	const isTailVoid = (isRestart && (measure || !hasMeasure)) || (measure && isSameKindTail);
	spoken.splice(position, isTailVoid ? tailLength : removedCount, ...pending.splice(0, length));
	// "Two kilos of flour, no, three kilos of flour" repeats the name.
	if (
		isWord(spoken.at(-1)) &&
		isWord(pending[0]) &&
		!isNumber(pending[countLeading(pending, isWord)])
	) {
		retractName(spoken, pending);
	}
	return true;
}

function findReplacedNumber(spoken, number, measure, following) {
	const lastPosition = spoken.findLastIndex(isNumber);
	const lineStart = spoken.slice(0, Math.max(lastPosition, 0)).findLastIndex(isWord);
	const findNumber = (predicate) =>
		spoken.findLastIndex(
			(token, position) =>
				position > lineStart && isNumber(token) && predicate(token, spoken[position + 1]),
		);

	const positions = [
		PRODUCT_TYPES.has(following?.type)
			? findNumber((_, next) => next?.type === following.type)
			: -1,
		following?.type === "plus" && isNumber(number)
			? findNumber((token, next) => next?.type === "plus" && token.value.eq(number.value))
			: -1,
		measure
			? findNumber((_, next) => next?.type === measure.type && next.factor === measure.factor)
			: -1,
	];
	return positions.find((position) => position >= 0) ?? lastPosition;
}

function retractName(spoken, pending) {
	const nameEnd = spoken.findLastIndex(isWord) + 1;
	if (nameEnd === 0) {
		return false;
	}
	const nameStart = spoken.slice(0, nameEnd).findLastIndex((token) => !isWord(token)) + 1;
	const name = pending.splice(0, countLeading(pending, isWord));
	const hasNewQuantity = isNumber(pending.find((token) => !isPause(token)));
	spoken.splice(nameStart, (hasNewQuantity ? spoken.length : nameEnd) - nameStart, ...name);
	return true;
}
