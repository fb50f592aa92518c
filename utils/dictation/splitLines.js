import { readLine } from "./readLine.js";
import { isMeasure } from "./tokenTypes.js";

/** The penalties that rank the readings of a phrase. Only their order of magnitude matters. */
const COSTS = {
	line: 1,
	quantityFirst: 0.4,
	innerPause: 0.5,
	missingAmount: 0.3,
	// Below the cost of a further line, so that no division into lines hides a doubt.
	doubtfulReading: 0.9,
	unknownItem: 3,
	unknownConversion: 3,
	// Above unknownItem, so that "lemon sugar" is one unknown name, not lemons and sugar.
	splitName: 4,
	missingQuantity: 6,
	missingName: 8,
	unclearQuantity: 7,
};

const MAX_LINE_TOKEN_COUNT = 60;
const MAX_TOKENS_INSIDE_NAME = 3;
const CONNECTOR_TYPES = new Set(["separator", "and", "plus"]);

/** Divides tokens into the lines of least total cost, by dynamic programming over line ends. */
export function splitLines(tokens, context) {
	const best = [{ cost: 0, lines: [] }];
	for (let start = 0; start < tokens.length; start++) {
		if (!best[start]) {
			continue;
		}
		const keepIfCheaper = (end, cost, lines) => {
			if (!best[end] || best[start].cost + cost < best[end].cost) {
				best[end] = { cost: best[start].cost + cost, lines: [...best[start].lines, ...lines] };
			}
		};
		if (CONNECTOR_TYPES.has(tokens[start].type)) {
			keepIfCheaper(start + 1, tokens[start].type === "plus" ? COSTS.line : 0, []);
			continue;
		}
		for (const end of listLineEnds(tokens, start)) {
			const line = readLine(tokens.slice(start, end), context);
			if (line) {
				const isNameSplit = tokens[start].type === "word" && tokens[start - 1]?.type === "word";
				keepIfCheaper(end, getLineCost(line, context) + (isNameSplit ? COSTS.splitName : 0), [
					line,
				]);
			}
		}
	}
	return best[tokens.length].lines;
}

function listLineEnds(tokens, start) {
	const ends = [];
	let lastWordPosition = null;
	let insideCount = 0;
	for (
		let position = start;
		position < Math.min(tokens.length, start + MAX_LINE_TOKEN_COUNT);
		position++
	) {
		const { type } = tokens[position];
		if (type === "word") {
			insideCount += position - (lastWordPosition ?? position - 1) - 1;
			lastWordPosition = position;
		}
		if (insideCount > MAX_TOKENS_INSIDE_NAME) {
			break;
		}
		if (!CONNECTOR_TYPES.has(type) && canStartLine(tokens[position + 1], tokens[position])) {
			ends.push(position + 1);
		}
	}
	// Tokens that fit no line still have to reach the user.
	return ends.length > 0 ? ends : [start + 1];
}

/** A line never starts with an operator, or with the unit of the preceding number. */
function canStartLine(token, previous) {
	if (isMeasure(token)) {
		return previous.type !== "number";
	}
	return (
		!token ||
		CONNECTOR_TYPES.has(token.type) ||
		["word", "number", "percentage"].includes(token.type)
	);
}

function getLineCost(line, { hasMoney }) {
	const pauseCount = line.tokens.filter(
		({ type }) => type === "separator" || type === "and",
	).length;
	const penalties = [
		[line.isQuantityFirst, COSTS.quantityFirst],
		[hasMoney && !line.amount, COSTS.missingAmount],
		[!line.entry, line.words.length === 0 ? COSTS.missingName : COSTS.unknownItem],
		[line.problem === "unknown_conversion", COSTS.unknownConversion],
		[line.problem === "missing_quantity", COSTS.missingQuantity],
		[
			line.problem === "unclear_quantity",
			line.isDoubtful ? COSTS.doubtfulReading : COSTS.unclearQuantity,
		],
	];
	return penalties.reduce(
		(cost, [applies, penalty]) => (applies ? cost + penalty : cost),
		COSTS.line + Math.min(pauseCount, 2) * COSTS.innerPause,
	);
}
