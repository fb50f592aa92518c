import { hydrate } from "@tanstack/react-query";

import { createMutex } from "../../utils/async";
import { createChunkedStorage } from "../chunkedStorage";

const KEY_PREFIX = "cache:";
const MAX_TOTAL_LENGTH = 8_000_000;
const MAX_ENTRY_COUNT = 400;
const MAX_PAGE_COUNT = 2;

/** Every stored page of an infinite query is fetched again on each change, so few are kept. */
function limitPages(data) {
	if (!data?.pageParams) return data;
	return {
		pages: data.pages.slice(0, MAX_PAGE_COUNT),
		pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
	};
}

/**
 * Restores `ownerId`'s queries into `queryClient`, then stores each result under its own key.
 * Above the limits the oldest results are evicted, those with `meta.isPinned` last. A query with
 * `meta.isTransient` is not stored. Returns the function that stops storing, which resolves
 * after the last write.
 */
export async function persistQueries({
	queryClient,
	storage,
	ownerId,
	maxTotalLength = MAX_TOTAL_LENGTH,
}) {
	const entries = createChunkedStorage(storage);
	const ownerPrefix = `${KEY_PREFIX}${ownerId}:`;
	const runExclusive = createMutex();
	const index = new Map();
	const unstoredQueries = new Set();

	function indexEntry(key, entry, length) {
		index.set(key, {
			length,
			updatedAt: entry.state.dataUpdatedAt,
			isPinned: Boolean(entry.meta?.isPinned),
		});
	}

	async function removeEntry(key) {
		index.delete(key);
		await entries.removeEntry(key);
	}

	async function evictEntries() {
		const candidates = [...index].sort(
			([, first], [, second]) =>
				first.isPinned - second.isPinned || first.updatedAt - second.updatedAt,
		);
		let totalLength = candidates.reduce((sum, [, { length }]) => sum + length, 0);
		for (const [key, { length }] of candidates) {
			if (totalLength <= maxTotalLength && index.size <= MAX_ENTRY_COUNT) return;
			totalLength -= length;
			await removeEntry(key);
		}
	}

	async function storeQuery({ queryKey, queryHash, meta, state }) {
		const key = ownerPrefix + queryHash;
		// A restored result is stale whatever its age: events were missed while the app was closed.
		const storedState = {
			...state,
			data: limitPages(state.data),
			status: "success",
			fetchStatus: "idle",
			error: null,
			isInvalidated: true,
		};
		const entry = { queryKey, queryHash, meta, state: storedState };
		indexEntry(key, entry, await entries.writeEntry(key, entry));
		await evictEntries();
	}

	async function restoreQueries() {
		const queries = [];
		for (const { key, object: entry, length } of await entries.readEntries(KEY_PREFIX)) {
			if (key.startsWith(ownerPrefix)) {
				indexEntry(key, entry, length);
				queries.push(entry);
			} else {
				await entries.removeEntry(key);
			}
		}
		hydrate(queryClient, { queries, mutations: [] });
	}

	// The cache is only a copy: a storage failure costs a refetch and must not stop the app.
	const runTask = (task) => runExclusive(task).catch(() => {});

	// An entry that cannot be parsed would otherwise fail every later start too.
	await runTask(() =>
		restoreQueries().catch(
			(error) => error instanceof SyntaxError && clearPersistedQueries(storage),
		),
	);

	const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
		if (query.meta?.isTransient || type !== "updated" || action.type !== "success") return;
		// Results that arrive while a write is under way are stored once, as the latest.
		unstoredQueries.add(query);
		runTask(() => unstoredQueries.delete(query) && storeQuery(query));
	});
	return function stopPersisting() {
		unsubscribe();
		return runTask(() => {});
	};
}

export async function clearPersistedQueries(storage) {
	const entries = createChunkedStorage(storage);
	const keys = await storage.getAllKeys();
	for (const key of keys.filter((candidate) => candidate.startsWith(KEY_PREFIX))) {
		await entries.removeEntry(key);
	}
}
