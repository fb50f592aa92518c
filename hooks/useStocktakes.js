import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { stocktakesQuery } from "../services/cache/stocktakeQueries";
import { deleteDraft } from "../services/draftService";
import { DELETE_DOCUMENT } from "../services/outbox/operations/documents";
import { OPEN_STOCKTAKE, selectEntryOperations } from "../services/outbox/operations/stocktake";
import { useSessionStore } from "../src/stores/useSessionStore";
import { useStores } from "./useCatalog";
import { useOutbox, useQueuedOperations } from "./useOutbox";

/** Returns the StocktakeSummary of a count that the server does not know yet. */
export function toQueuedSummary({ subject_id, payload, created_at }) {
	return {
		id: subject_id,
		store_id: payload.store_id,
		state: "draft",
		started_at: created_at,
		isQueued: true,
	};
}

/**
 * The location's open and recent counts. `startCount(store)`, which resolves to the id, and
 * `deleteCount(summary)` are queued.
 */
export function useStocktakes() {
	const hasSection = useSessionStore((session) =>
		session.profile?.employee.sections.includes("stocktake"),
	);
	const query = useQuery({ ...stocktakesQuery, enabled: Boolean(hasSection) });
	const operations = useQueuedOperations(OPEN_STOCKTAKE, DELETE_DOCUMENT);
	const outbox = useOutbox();

	const summaries = useMemo(() => {
		const deletedIds = operations
			.filter(({ op }) => op === DELETE_DOCUMENT)
			.map(({ subject_id }) => subject_id);
		const queued = operations.filter(({ op }) => op === OPEN_STOCKTAKE).map(toQueuedSummary);
		const summariesById = new Map(
			[...queued, ...(query.data ?? [])].map((summary) => [summary.id, summary]),
		);
		return [...summariesById.values()].filter(({ id }) => !deletedIds.includes(id));
	}, [query.data, operations]);

	async function startCount(store) {
		const id = randomUUID();
		await outbox.enqueue(OPEN_STOCKTAKE, id, { store_id: store.id, store_name: store.name });
		return id;
	}

	async function deleteCount({ id, number, isQueued }) {
		if (isQueued) {
			// Sent, these entries would join a count that a colleague has opened in the same store.
			const entries = selectEntryOperations(outbox.getOperations(), id);
			for (const { subject_id } of entries) await outbox.discard(subject_id);
			await outbox.discard(id);
		}
		// An earlier attempt may have opened the count although no response arrived.
		await deleteDraft({ outbox }, { id, type: "stocktake", number });
	}

	return { query, summaries, startCount, deleteCount };
}

/** Returns Home's line about late entries or the only open count, or undefined. */
export function useStocktakeHint() {
	const { t } = useTranslation("stocktake");
	const { summaries } = useStocktakes();
	const { storesById } = useStores();
	const isManager = useSessionStore((session) => session.profile?.employee.role === "manager");

	const lateCount = summaries.reduce((sum, summary) => sum + (summary.late_entry_count ?? 0), 0);
	if (isManager && lateCount > 0) {
		return t("lateEntries", { count: lateCount });
	}
	const [open, ...others] = summaries.filter(({ state }) => state === "draft");
	const store = storesById.get(open?.store_id);
	if (!store || open.isQueued || others.length > 0) {
		return undefined;
	}
	return `${store.name} · ${t("counted", { counted: open.counted_item_count, count: open.expected_item_count })}`;
}
