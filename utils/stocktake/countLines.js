import { sumDecimals } from "../amounts";
import { groupToMap } from "../groupBy";

/**
 * Returns `buildLines(entries)`, which groups entries (oldest first) by item into lines
 * `{ id, entries, qty, expression }`, the last counted first. A line keeps its identity until its
 * entries change, and so does the array, so that memoised rows do not render again.
 */
export function createLineBuilder() {
	let previousLines = [];
	let previousLinesById = new Map();
	return function buildLines(entries) {
		// Read from the latest entry, so that the items come in the order of the lines.
		const entriesByItemId = groupToMap([...entries].reverse(), (entry) => entry.item_id);
		const linesById = new Map();
		entriesByItemId.forEach((itemEntries, id) => {
			itemEntries.reverse();
			const previous = previousLinesById.get(id);
			const isUnchanged = previous && areEqual(previous.entries, itemEntries, isSameEntry);
			linesById.set(id, isUnchanged ? previous : createLine(id, itemEntries));
		});
		const lines = [...linesById.values()];
		previousLinesById = linesById;
		if (!areEqual(lines, previousLines, Object.is)) {
			previousLines = lines;
		}
		return previousLines;
	};
}

function createLine(id, entries) {
	return {
		id,
		entries,
		qty: sumDecimals(entries.map(({ qty }) => qty)),
		expression: entries.map(({ qty, qty_expr }) => qty_expr || qty).join("+"),
	};
}

const isSameEntry = (left, right) => left.id === right.id && left.qty === right.qty;

function areEqual(left, right, isSame) {
	return left.length === right.length && left.every((value, index) => isSame(value, right[index]));
}

/** Returns `entries` with `changed` added or replacing them, oldest first. An undo is permanent. */
export function mergeEntries(entries, changed) {
	const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
	for (const entry of changed) {
		if (!entriesById.get(entry.id)?.is_undone) {
			entriesById.set(entry.id, entry);
		}
	}
	return [...entriesById.values()].sort(
		(left, right) => Date.parse(left.counted_at) - Date.parse(right.counted_at),
	);
}
