import {
	getPhotoBill,
	listCashReceiptFiles,
	listCashReceipts,
	listPhotoBills,
} from "../../src/api/generated";
import { fetchAllPages } from "./queryClient";

// Covers a live socket that a proxy has dropped.
const POLL_INTERVAL_MS = 4000;

/** True for a bill or a file of receipts that the server has not finished reading. */
const isRecognizing = ({ status }) => status === "queued" || status === "running";

/** True while the first request to the tax service is under way. */
export const isFetchingReceipt = ({ is_fetching, error }) => is_fetching && !error;

function createListQuery(resource, listFunction, isInProgress, otherResources) {
	return {
		queryKey: [resource, "list"],
		queryFn: () => fetchAllPages(listFunction),
		refetchInterval: ({ state }) => Boolean(state.data?.some(isInProgress)) && POLL_INTERVAL_MS,
		meta: { resources: otherResources },
	};
}

export const photoBillsQuery = createListQuery("photo-bills", listPhotoBills, isRecognizing, [
	"documents",
]);

export const cashReceiptsQuery = createListQuery(
	"cash-receipts",
	listCashReceipts,
	isFetchingReceipt,
	["documents"],
);

export const cashReceiptFilesQuery = createListQuery(
	"cash-receipt-files",
	listCashReceiptFiles,
	isRecognizing,
);

export function createPhotoBillQuery(id) {
	return {
		queryKey: ["photo-bills", "detail", id],
		queryFn: async () => (await getPhotoBill({ path: { id } })).data,
		refetchInterval: ({ state }) =>
			Boolean(state.data) && isRecognizing(state.data) && POLL_INTERVAL_MS,
		meta: { resources: ["documents", "suppliers"] },
	};
}

/** Replaces the record `id` in a cached list with `record`, or with nothing, and refetches the list. */
export function updateCachedList(queryClient, { queryKey }, id, record) {
	queryClient.setQueryData(
		queryKey,
		(records) =>
			records && [...(record ? [record] : []), ...records.filter((row) => row.id !== id)],
	);
	queryClient.invalidateQueries({ queryKey });
}

export function cachePhotoBill(queryClient, bill) {
	const query = createPhotoBillQuery(bill.id);
	queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(query));
	queryClient.setQueryData(query.queryKey, bill);
	queryClient.invalidateQueries({ queryKey: query.queryKey });
	updateCachedList(queryClient, photoBillsQuery, bill.id, bill);
}
