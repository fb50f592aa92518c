import { onlineManager, QueryClient } from "@tanstack/react-query";

const STALE_TIME_MS = 30_000;
const MAX_PAGE_SIZE = 2000;

/**
 * Calls are attempted whatever the network state, so a query without cached data fails with the
 * code "offline" instead of pausing, and a mutation never runs later than the user asked.
 */
export function createQueryClient() {
	return new QueryClient({
		defaultOptions: {
			queries: {
				networkMode: "always",
				// Without a network a screen opens on its cached data, and renders once.
				refetchOnMount: () => onlineManager.isOnline(),
				refetchOnReconnect: true,
				gcTime: Infinity,
				staleTime: STALE_TIME_MS,
				retry: (failureCount, error) => failureCount === 0 && error.status > 500,
			},
			mutations: { networkMode: "always", gcTime: 0 },
		},
	});
}

/**
 * Refetches the queries that read any of `resources`: those whose key starts with the resource's
 * name, and those that list it in `meta.resources`.
 */
export function invalidateResources(queryClient, resources) {
	return queryClient.invalidateQueries({
		predicate: ({ queryKey, meta }) =>
			resources.some((resource) => queryKey[0] === resource || meta?.resources?.includes(resource)),
	});
}

/** Returns the records of all pages of `listFunction`, a generated list operation. */
export async function fetchAllPages(listFunction, { query, ...options } = {}) {
	const records = [];
	let cursor;
	do {
		const { data } = await listFunction({
			...options,
			query: { ...query, limit: MAX_PAGE_SIZE, cursor },
		});
		records.push(...data.items);
		cursor = data.next_cursor;
	} while (cursor);
	return records;
}
