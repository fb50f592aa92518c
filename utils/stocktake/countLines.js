import { sumDecimals } from "../amounts";

/**
 * Returns `buildLines(entries)`, which groups entries (oldest first) by item into lines
 * `{ id, entries, qty, expression }`, the last counted first. A line keeps its identity until its
 * entries change, and so does the array, so that memoised rows do not render again.
 */
export function createLineBuilder() {
	let previousLines = [];
	return function buildLines(entries) {
		const entriesByItemId = new Map();
		for (const entry of entries) {
			const itemEntries = entriesByItemId.get(entry.item_id) ?? [];
			itemEntries.push(entry);
			entriesByItemId.delete(entry.item_id);
			entriesByItemId.set(entry.item_id, itemEntries);
		}
		const previousById = new Map(previousLines.map((line) => [line.id, line]));
		const lines = [...entriesByItemId].reverse().map(([id, itemEntries]) => {
			const previous = previousById.get(id);
			return previous && areEqual(previous.entries, itemEntries, isSameEntry)
				? previous
				: createLine(id, itemEntries);
		});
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
