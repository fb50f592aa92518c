import Big from "big.js";
import { hasFillerForm } from "./fillerWords.js";
import { ORDINAL_VALUES, VOLUME_PATTERNS } from "./grammarWords.js";
import { LEXICON, MAX_PHRASE_WORD_COUNT, PHRASE_STARTS } from "./lexicon.js";
import { LOCATION_PATTERN } from "./locations.js";

const WORD_OR_SIGN_PATTERN =
	/по-[а-я]+ски|(?<=\d)-(?:ы?е|ых|ь?и|[ыо]?й|а?я)(?![а-я])|\d+\/\d+|(?<!\S)\.\d+|\d+(?:[.,]\d+|[\u00a0\u202f]\d{3}(?!\d))*|[a-zà-öø-ÿа-я]+(?:'[a-z]+)?|[½¼¾]|[-–—−+×*@&%₽/.,;:!?\n]/;
const LEXEME_PATTERN = new RegExp(
	`(${LOCATION_PATTERN.source})|${WORD_OR_SIGN_PATTERN.source}`,
	"g",
);
const FRACTION_SIGNS = { "½": "1/2", "¼": "1/4", "¾": "3/4" };
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const PUNCTUATION = /^[.,;:!?\n]$/;
const ORDINAL_ENDING = /(?:ы[ейх]|о[ей]|ого|ая|ую|ий|ь(?:[еия]|их|ей|его))$/;
const MEASURE_ADJECTIVE = /^(.*?дцати|.*?)(.*?)(процент|литр|килограмм)(?:н|ов)[а-я]{2,3}$/;
const DASH = /^[-–—]$/;

/**
 * Splits text into typed tokens. `start` and `end` are offsets in `text.normalize()`.
 * `language` decides only whether "1,250" is 1250 (en) or 1.25 (ru).
 */
export function tokenize(text, language) {
	const normalized = text
		.normalize()
		.toLowerCase()
		.replace(/ё/g, "е")
		.replace(/’/g, "'")
		.replace(/по (?=[а-я]+ски(?![а-я]))/g, "по-");
	const lexemes = [...normalized.matchAll(LEXEME_PATTERN)].map((match) => ({
		text: match[0],
		start: match.index,
		end: match.index + match[0].length,
		isLocation: match[1] !== undefined,
	}));

	const tokens = [];
	for (let index = 0; index < lexemes.length; index++) {
		const phraseLength = getPhraseLength(lexemes, index);
		const lexeme = joinLexemes(lexemes.slice(index, index + phraseLength));
		index += phraseLength - 1;
		for (const meaning of classifyLexeme(lexeme, tokens.at(-1), lexemes[index + 1], language)) {
			tokens.push({ text: lexeme.text, start: lexeme.start, end: lexeme.end, ...meaning });
		}
	}
	return tokens;
}

function joinLexemes(lexemes) {
	if (lexemes.length === 1) {
		return lexemes[0];
	}
	const words = lexemes.map(({ text }) => text).filter((text) => !DASH.test(text));
	return { text: words.join(" "), start: lexemes[0].start, end: lexemes.at(-1).end };
}

function getPhraseLength(lexemes, index) {
	if (!PHRASE_STARTS.has(lexemes[index].text)) {
		return 1;
	}
	let length = Math.min(MAX_PHRASE_WORD_COUNT, lexemes.length - index);
	while (length > 1 && !LEXICON.has(joinLexemes(lexemes.slice(index, index + length)).text)) {
		length--;
	}
	return length;
}

/** Returns the meanings of a lexeme: none, one, or several for a word such as «полкило». */
function classifyLexeme({ text, isLocation }, previous, next, language) {
	if (isLocation) {
		return [{ type: "and" }];
	}
	if (/^(\.?\d|[½¼¾])/.test(text)) {
		return [parseDigits(FRACTION_SIGNS[text] ?? text, language)];
	}
	if (DASH.test(text)) {
		const isSubtraction = ["digits", "unit"].includes(previous?.type) && /^\d/.test(next?.text);
		return isSubtraction ? [{ type: "minus" }] : [];
	}
	if (PUNCTUATION.test(text)) {
		const isAbbreviation =
			text === "." && ["unit", "pack", "money", "scale"].includes(previous?.type);
		return isAbbreviation ? [] : [{ type: "separator" }];
	}
	// The case ending of «33-х процентные» and the adjective ending of «33%-ные».
	if (previous?.type === "digits" && /^(х|ти)$/.test(text) && next?.text.startsWith("процент")) {
		return [];
	}
	if (previous?.type === "percent" && /^н?(ы[ейх]|о[ей]|ого|ая)$/.test(text)) {
		return [];
	}
	return (
		readOrdinal(text, previous) ??
		(LEXICON.has(text) ? [LEXICON.get(text)] : readUnlistedWord(text))
	);
}

/** `groupedValue` is the reading of "2.115" with a thousands separator, for money and grams. */
function parseDigits(text, language) {
	if (text.includes("/")) {
		const [numerator, denominator] = text.split("/");
		return Number(denominator) === 0
			? { type: "word" }
			: { type: "digits", value: Big(numerator).div(denominator), isFraction: true };
	}
	const digits = text.replace(/\s/g, "");
	if (GROUPED_DIGITS.test(digits)) {
		const groupedValue = Big(digits.replace(/[.,]/g, ""));
		const isGrouped =
			digits.split(/[.,]/).length > 2 || (language === "en" && digits.includes(","));
		return {
			type: "digits",
			value: isGrouped ? groupedValue : Big(digits.replace(",", ".")),
			groupedValue,
		};
	}
	const decimal = digits.replace(/[.,](?=\d{3}[.,])/g, "").replace(",", ".");
	return /^\d*(\.\d+)?$/.test(decimal) ? { type: "digits", value: Big(decimal) } : { type: "word" };
}

/** Reads «двадцатые» and the ending of «20-е» as a percentage, which is always part of a name. */
function readOrdinal(text, previous) {
	if (text.startsWith("-")) {
		return [{ type: "percent" }];
	}
	const value = ORDINAL_ENDING.test(text) && ORDINAL_VALUES.get(text.replace(ORDINAL_ENDING, ""));
	// «Третьих» is a denominator, except after tens: «тридцать третьих».
	const isAfterTens = previous?.type === "cardinal" && Number(previous.value) >= 20;
	return value && (!LEXICON.has(text) || (isAfterTens && Number(value) < 10))
		? [{ type: "cardinal", value }, { type: "percent" }]
		: null;
}

/** Splits «полкило» and «пятилитровая»; any other word but a verb or an adverb is a possible item name. */
function readUnlistedWord(text) {
	const halved = text.startsWith("пол") && LEXICON.get(text.slice(3));
	if (halved && ["unit", "pack", "scale"].includes(halved.type)) {
		return [LEXICON.get("пол"), halved];
	}
	const [, volume] = VOLUME_PATTERNS.find(([pattern]) => pattern.test(text)) ?? [];
	if (volume) {
		return [{ type: "cardinal", value: volume }, { type: "percent" }];
	}
	const [, tens, ones, measure] = text.match(MEASURE_ADJECTIVE) ?? [];
	if (measure) {
		const cardinals = [tens, ones].filter(Boolean).map((part) => LEXICON.get(part));
		if (cardinals.every((meaning) => meaning?.type === "cardinal")) {
			return [...cardinals, LEXICON.get(measure)];
		}
	}
	return [{ type: hasFillerForm(text) ? "filler" : "word" }];
}
