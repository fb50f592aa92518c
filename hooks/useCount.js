import { useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";

import { createStocktakeQuery } from "../services/cache/stocktakeQueries";
import {
	OPEN_STOCKTAKE,
	SAVE_COUNT_ENTRY,
	selectEntryOperations,
	UNDO_COUNT_ENTRY,
} from "../services/outbox/operations/stocktake";
import { useAdapters } from "../src/config/adapters";
import { useSessionStore } from "../src/stores/useSessionStore";
import { createLineBuilder } from "../utils/stocktake/countLines";
import { useStock } from "./useCatalog";
import { useOutbox, useQueuedOperations } from "./useOutbox";
import { toQueuedSummary } from "./useStocktakes";

/** Returns this phone's unsent entries and undos of the count `id`. */
export function useQueuedEntryOperations(id) {
	const operations = useQueuedOperations(SAVE_COUNT_ENTRY, UNDO_COUNT_ENTRY);
	return useMemo(() => selectEntryOperations(operations, id), [operations, id]);
}

function listLiveEntries(storedEntries, operations, employeeId) {
	const entriesById = new Map();
	for (const entry of storedEntries) entriesById.set(entry.id, entry);
	for (const { op, subject_id, payload } of operations.filter(({ is_refused }) => !is_refused)) {
		if (op === UNDO_COUNT_ENTRY) {
			entriesById.delete(subject_id);
		} else if (!entriesById.has(subject_id)) {
			entriesById.set(subject_id, { ...payload, id: subject_id, created_by: employeeId });
		}
	}
	return [...entriesById.values()].filter(({ is_undone, is_late }) => !is_undone && !is_late);
}

/**
 * Returns the count `id` with this phone's unsent work: its `summary`, `lines` (see
 * createLineBuilder), the employee's `lastOwnEntryId` and the `participantCount`.
 */
export function useCount(id) {
	const employeeId = useSessionStore((session) => session.profile?.employee.id);
	const opening = useQueuedOperations(OPEN_STOCKTAKE).find(({ subject_id }) => subject_id === id);
	const query = useQuery({ ...createStocktakeQuery(id), enabled: !opening });
	const operations = useQueuedEntryOperations(id);
	const [buildLines] = useState(createLineBuilder);
	const storedEntries = query.data?.entries;

	const figures = useMemo(() => {
		const entries = listLiveEntries(storedEntries ?? [], operations, employeeId);
		return {
			lines: buildLines(entries),
			lastOwnEntryId: entries.findLast(
				({ created_by, is_line }) => created_by === employeeId && !is_line,
			)?.id,
			participantCount: new Set([employeeId, ...entries.map(({ created_by }) => created_by)]).size,
		};
	}, [storedEntries, operations, employeeId, buildLines]);

	const summary = query.data?.summary ?? (opening && toQueuedSummary(opening));
	return { query, summary, ...figures };
}

/** Returns the `items` with stock in the store; they are what a count is expected to cover. */
export function useStockedItems(storeId, items) {
	const { balances } = useStock();
	return useMemo(() => {
		const stocked = balances.filter(
			({ store_id, qty }) => store_id === storeId && Number(qty) !== 0,
		);
		const stockedIds = new Set(stocked.map(({ item_id }) => item_id));
		return items.filter(({ id }) => stockedIds.has(id));
	}, [balances, storeId, items]);
}

/**
 * Queued writes to the count `id`. `addEntry(item, { qty, qty_expr?, counted_at? })` resolves to the
 * entry and `undoEntry(entry, item)` to nothing, once the operation is persisted on the phone.
 * `getCountedItemIds()` reads the count without subscribing to it.
 */
export function useCountActions(id) {
	const outbox = useOutbox();
	const queryClient = useQueryClient();
	const { haptics } = useAdapters();
	return useMemo(
		() => ({
			async addEntry(item, { qty, qty_expr, counted_at = new Date().toISOString() }) {
				const entry = {
					id: randomUUID(),
					item_id: item.id,
					qty,
					qty_expr: qty_expr ?? "",
					counted_at,
				};
				await outbox.enqueue(SAVE_COUNT_ENTRY, entry.id, {
					...entry,
					stocktake_id: id,
					item_name: item.name,
				});
				haptics.tick();
				return entry;
			},
			undoEntry: (entry, item) =>
				outbox.enqueue(UNDO_COUNT_ENTRY, entry.id, {
					stocktake_id: id,
					item_name: item?.name,
					qty: entry.qty,
				}),
			getCountedItemIds() {
				const count = queryClient.getQueryData(createStocktakeQuery(id).queryKey);
				const operations = selectEntryOperations(outbox.getOperations(), id);
				const entries = listLiveEntries(count?.entries ?? [], operations);
				return new Set(entries.map(({ item_id }) => item_id));
			},
		}),
		[id, outbox, queryClient, haptics],
	);
}
