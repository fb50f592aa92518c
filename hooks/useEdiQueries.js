import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import {
	getEdiDocument,
	getEdiInbox,
	listEdiDocuments,
	listMarkCodes,
	syncEdiInbox,
} from "../src/api/generated";
import { isInProgress, matchesFilters, MAX_SELECTION_SIZE } from "../utils/edi";
import { useOnlineAction } from "./useOnlineAction";
import { listRecords, usePagedList } from "./usePagedList";

export const EDI_RESOURCE = "edi-documents";

// Live events report a verdict at once; polling covers a dropped socket.
const POLL_INTERVAL_MS = 5000;
const PREFETCHED_DOCUMENT_COUNT = 10;
const CODE_PAGE_SIZE = 100;
// A document shows the state of its receipt.
const META = { resources: ["documents"] };

function createDocumentQuery(id) {
	return {
		queryKey: [EDI_RESOURCE, "detail", id],
		queryFn: async () => (await getEdiDocument({ path: { id } })).data,
		meta: META,
	};
}

function createListOptions(filters) {
	return {
		queryKey: [EDI_RESOURCE, "list", filters],
		fetchPage: (cursor) =>
			listEdiDocuments({ query: { ...filters, cursor, limit: MAX_SELECTION_SIZE } }),
		refetchInterval: ({ state }) => listRecords(state.data).some(isInProgress) && POLL_INTERVAL_MS,
		meta: META,
	};
}

/**
 * `filters` has the API's `kind`, `signature` and `has_marked`. Until the server answers, and
 * offline, the cached unfiltered list is filtered here.
 */
export function useEdiDocuments(filters) {
	const list = usePagedList(createListOptions(filters));
	const unfiltered = usePagedList({ ...createListOptions({}), enabled: false });
	if (list.query.data) return list;
	const records = unfiltered.records.filter((document) => matchesFilters(document, filters));
	if (records.length === 0) return list;
	const { data, dataUpdatedAt } = unfiltered.query;
	return { ...list, records, query: { ...list.query, data, dataUpdatedAt } };
}

/** Fetches the newest of `documents` once, so that they open offline. */
export function useEdiPrefetch(documents) {
	const queryClient = useQueryClient();
	useEffect(() => {
		for (const { id } of documents.slice(0, PREFETCHED_DOCUMENT_COUNT)) {
			const query = createDocumentQuery(id);
			if (!queryClient.getQueryState(query.queryKey)) queryClient.prefetchQuery(query);
		}
	}, [queryClient, documents]);
}

export function useEdiDocument(id) {
	return useQuery({
		...createDocumentQuery(id),
		refetchInterval: ({ state }) =>
			Boolean(state.data) && isInProgress(state.data.summary) && POLL_INTERVAL_MS,
	});
}

export function useMarkCodes(id) {
	return usePagedList({
		queryKey: [EDI_RESOURCE, "codes", id],
		fetchPage: (cursor) =>
			listMarkCodes({ path: { id }, query: { cursor, limit: CODE_PAGE_SIZE } }),
	});
}

/** Returns the state of the inbox's connections, and `sync`, which asks the operator for news. */
export function useEdiInbox() {
	const { data: inbox } = useQuery({
		queryKey: [EDI_RESOURCE, "inbox"],
		queryFn: async () => (await getEdiInbox()).data,
		meta: { resources: ["profile"] },
	});
	const syncing = useOnlineAction(() => syncEdiInbox());
	return { inbox, sync: () => syncing.mutate() };
}
