import { getDocument, listDocuments } from "../../src/api/generated";
import { invalidateResources } from "./queryClient";

const PAGE_SIZE = 100;
const PREFETCHED_DOCUMENT_COUNT = 30;
const LIST_KEY = ["documents", "list"];

/** Options for `useInfiniteQuery`. `filters` has the API's `type`, `state` and `search`. */
export function createDocumentListQuery(filters = {}) {
	const isFiltered = Object.values(filters).some(Boolean);
	return {
		queryKey: [...LIST_KEY, filters],
		queryFn: async ({ pageParam }) => {
			const query = { ...filters, limit: PAGE_SIZE, cursor: pageParam ?? undefined };
			return (await listDocuments({ query })).data;
		},
		initialPageParam: null,
		getNextPageParam: (page) => page.next_cursor,
		meta: { isPinned: !isFiltered, isTransient: Boolean(filters.search) },
	};
}

export function createDocumentQuery(id) {
	return {
		queryKey: ["documents", "detail", id],
		queryFn: async () => (await getDocument({ path: { id } })).data,
		// A slow response must not replace the result of a later write.
		structuralSharing: (cached, fetched) => (cached?.version > fetched.version ? cached : fetched),
	};
}

function updateCachedLists(queryClient, updateRows) {
	queryClient.setQueriesData(
		{ queryKey: LIST_KEY },
		(list) =>
			list && {
				...list,
				pages: list.pages.map((page, index) => ({ ...page, items: updateRows(page.items, index) })),
			},
	);
}

/** Stores the result of a write. Lists may gain a row outside their filter until they refetch. */
export function cacheDocument(queryClient, document) {
	const { lines: _lines, ...summary } = document;
	const query = createDocumentQuery(document.id);
	queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(query));
	queryClient.setQueryData(query.queryKey, document);
	updateCachedLists(queryClient, (rows, pageIndex) => {
		const otherRows = rows.filter(({ id }) => id !== document.id);
		return pageIndex === 0 ? [summary, ...otherRows] : otherRows;
	});
	invalidateResources(queryClient, ["documents"]);
}

export function uncacheDocument(queryClient, documentId) {
	updateCachedLists(queryClient, (rows) => rows.filter(({ id }) => id !== documentId));
	invalidateResources(queryClient, ["documents"]);
}

/** Fetches the lines of drafts and of the newest documents, so that they open offline. */
export async function prefetchDocuments(queryClient, summaries) {
	const drafts = summaries.filter(({ state }) => state === "draft");
	const selected = [...new Set([...drafts, ...summaries])].slice(0, PREFETCHED_DOCUMENT_COUNT);
	for (const { id, version } of selected) {
		const query = createDocumentQuery(id);
		if (queryClient.getQueryData(query.queryKey)?.version >= version) continue;
		await queryClient.prefetchQuery({ ...query, staleTime: 0 });
	}
}
