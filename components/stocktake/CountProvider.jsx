import { createContext, useContext, useMemo } from "react";

const CountContext = createContext(null);

/**
 * Returns what an entry changes: `lines`, `linesByItemId`, `uncountedItems`, `expectedCount`,
 * `lastOwnEntryId` and `participantCount`. Only its callers render again with each entry.
 */
export function useCountFigures() {
	return useContext(CountContext);
}

/** `count` comes from `useCount`; `stockedItems` are those that it is expected to cover. */
export default function CountProvider({ count, stockedItems, children }) {
	const { lines, lastOwnEntryId, participantCount } = count;
	const figures = useMemo(() => {
		const linesByItemId = new Map();
		for (const line of lines) linesByItemId.set(line.id, line);
		const uncountedItems = stockedItems.filter(({ id }) => !linesByItemId.has(id));
		const expectedCount = lines.length + uncountedItems.length;
		return {
			lines,
			linesByItemId,
			uncountedItems,
			expectedCount,
			lastOwnEntryId,
			participantCount,
		};
	}, [lines, lastOwnEntryId, participantCount, stockedItems]);
	return <CountContext value={figures}>{children}</CountContext>;
}
