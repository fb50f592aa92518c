import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { createDocumentListQuery, createDocumentQuery } from "../services/cache/documentQueries";
import { createDraft, deleteDraft, updateDraft } from "../services/draftService";
import { DELETE_DOCUMENT, SAVE_DOCUMENT } from "../services/outbox/operations/documents";
import { isPostingInProgress, toLocalDocument } from "../utils/documents";
import { normalizeSearchText } from "../utils/search";
import { useItems, useSuppliers } from "./useCatalog";
import { useOutbox, useQueuedOperations } from "./useOutbox";

// Covers a live socket that a proxy has dropped.
const POSTING_POLL_INTERVAL_MS = 5000;

/** Queued writes; see `services/draftService`. Each resolves once it is persisted on the phone. */
export function useDraftActions() {
	const outbox = useOutbox();
	const queryClient = useQueryClient();
	return useMemo(() => {
		const context = { outbox, queryClient };
		return {
			createDraft: (fields) => createDraft(context, fields),
			updateDraft: (...args) => updateDraft(context, ...args),
			deleteDraft: (document) => deleteDraft(context, document),
		};
	}, [outbox, queryClient]);
}

// Every mounted list reads the queue on each of its changes, and a draft can have 2,000 lines.
const documentsByPayload = new WeakMap();

function getLocalDocument({ subject_id, payload }) {
	if (!documentsByPayload.has(payload)) {
		documentsByPayload.set(payload, toLocalDocument(subject_id, payload));
	}
	return documentsByPayload.get(payload);
}

/** Returns a Map from id to the document as the queue leaves it; null stands for a deleted draft. */
function applyOperations(operations) {
	const operationsById = new Map(operations.map((operation) => [operation.subject_id, operation]));
	return new Map(
		[...operationsById].map(([id, operation]) => {
			const refusal = operations.find((other) => other.subject_id === id && other.is_refused);
			if (operation.op === DELETE_DOCUMENT) return [id, null];
			const document = getLocalDocument(operation);
			return [id, { ...document, queuedOperation: operation, refusal: refusal?.last_error }];
		}),
	);
}

/**
 * Returns the document with this phone's unsent edits; it then has `queuedOperation`, and
 * `refusal` if the server refused one. `query.data` is the same document, for QueryState.
 */
export function useDocument(id, { isEnabled = true } = {}) {
	const operations = useQueuedOperations(SAVE_DOCUMENT, DELETE_DOCUMENT);
	const local = useMemo(
		() => applyOperations(operations.filter(({ subject_id }) => subject_id === id)).get(id),
		[operations, id],
	);
	const query = useQuery({
		...createDocumentQuery(id),
		enabled: isEnabled && (local === undefined || Boolean(local?.version)),
		refetchInterval: ({ state }) =>
			Boolean(state.data) && isPostingInProgress(state.data) && POSTING_POLL_INTERVAL_MS,
	});
	const isDeleted = local === null || (!local && [404, 410].includes(query.error?.status));
	const document = useMemo(() => {
		if (isDeleted) return undefined;
		return local ? { ...query.data, ...local } : query.data;
	}, [isDeleted, local, query.data]);
	return {
		document,
		isDeleted,
		query: { ...query, data: document, error: local ? null : query.error },
	};
}

function compareDocuments(first, second) {
	return (
		second.date.localeCompare(first.date) ||
		new Date(second.created_at) - new Date(first.created_at)
	);
}

/**
 * Returns the documents that match `{ type, state, search }`, newest first, with queued drafts
 * merged in. Until the server answers, and offline, the cached unfiltered list is filtered here,
 * and `search` finds an item in the documents whose lines are cached.
 */
export function useDocumentList({ type, state, search } = {}) {
	const filters = {
		type: type ?? undefined,
		state: state ?? undefined,
		search: search || undefined,
	};
	const recentQuery = useInfiniteQuery(createDocumentListQuery());
	const filteredQuery = useInfiniteQuery(createDocumentListQuery(filters));
	const operations = useQueuedOperations(SAVE_DOCUMENT, DELETE_DOCUMENT);
	const { suppliersById } = useSuppliers();
	const { itemsById } = useItems();
	const queryClient = useQueryClient();
	const isFilteredByServer = filteredQuery.data !== undefined;
	const query = isFilteredByServer || !recentQuery.data ? filteredQuery : recentQuery;

	const documents = useMemo(() => {
		const searchText = normalizeSearchText(search ?? "");
		const getCachedLines = (id) =>
			queryClient.getQueryData(createDocumentQuery(id).queryKey)?.lines;
		const listSearchFields = ({ id, number, comment, supplier_id, lines = getCachedLines(id) }) => [
			number,
			comment,
			suppliersById.get(supplier_id)?.name,
			...(lines ?? []).map(({ item_id }) => itemsById.get(item_id)?.name),
		];
		const matchesSearch = (document) =>
			searchText === "" ||
			normalizeSearchText(listSearchFields(document).join(" ")).includes(searchText);
		const rows = (query.data?.pages ?? []).flatMap((page) => page.items);
		const rowsById = new Map(
			rows.filter((row) => isFilteredByServer || matchesSearch(row)).map((row) => [row.id, row]),
		);
		for (const [id, local] of applyOperations(operations)) {
			if (local === null) rowsById.delete(id);
			else if (rowsById.has(id) || matchesSearch(local))
				rowsById.set(id, { ...rowsById.get(id), ...local });
		}
		return [...rowsById.values()]
			.filter((row) => (!type || row.type === type) && (!state || row.state === state))
			.sort(compareDocuments);
	}, [
		query.data,
		isFilteredByServer,
		operations,
		suppliersById,
		itemsById,
		queryClient,
		type,
		state,
		search,
	]);

	const hasData = query.data !== undefined || documents.length > 0;
	return {
		documents,
		query: {
			...query,
			data: hasData ? documents : undefined,
			error: filteredQuery.error,
			refetch: filteredQuery.refetch,
		},
		isSearching: !isFilteredByServer && filteredQuery.isFetching,
		fetchNextPage: () =>
			filteredQuery.hasNextPage && !filteredQuery.isFetching && filteredQuery.fetchNextPage(),
	};
}
