import { QueryObserver } from "@tanstack/react-query";

import {
	getStocktake,
	getStocktakeReview,
	listBarcodeLinks,
	listStocktakes,
} from "../../src/api/generated";
import { mergeEntries } from "../../utils/stocktake/countLines";
import { fetchAllPages } from "./queryClient";

export const stocktakesQuery = {
	queryKey: ["stocktakes", "list"],
	queryFn: async () => (await listStocktakes()).data.items,
	meta: { isPinned: true, resources: ["documents", "stock"] },
};

export const barcodeLinksQuery = {
	queryKey: ["barcode_links"],
	queryFn: () => fetchAllPages(listBarcodeLinks),
	meta: { isPinned: true },
};

/** Fetches only the entries that changed since the cached version. */
export function createStocktakeQuery(id) {
	return {
		queryKey: ["stocktakes", "detail", id],
		async queryFn({ client, queryKey }) {
			const version = client.getQueryData(queryKey)?.summary.version;
			const { data } = await getStocktake({ path: { id }, query: { after_version: version } });
			// Read again: entries may have been acknowledged during the request.
			const cached = client.getQueryData(queryKey)?.entries ?? [];
			const kept =
				data.summary.version === version ? cached : cached.filter((entry) => !entry.is_line);
			return { summary: data.summary, entries: mergeEntries(kept, data.entries) };
		},
		structuralSharing: false,
		meta: { resources: ["documents"] },
	};
}

export function createReviewQuery(id) {
	return {
		queryKey: ["stocktakes", "review", id],
		queryFn: async () => (await getStocktakeReview({ path: { id } })).data,
		staleTime: 0,
		meta: { resources: ["documents", "stock"] },
	};
}

/** Keeps the open counts and barcode links that `sections` permit fetched, for work without a signal. */
export function observeCountQueries(queryClient, sections) {
	const subscriptions = [];
	if (sections.includes("stocktake") || sections.includes("direct_note")) {
		subscriptions.push(new QueryObserver(queryClient, barcodeLinksQuery).subscribe(() => {}));
	}
	if (sections.includes("stocktake")) {
		const prefetchOpenCounts = ({ data = [], isFetching }) => {
			for (const { id } of data.filter(({ state }) => state === "draft" && !isFetching)) {
				queryClient.prefetchQuery(createStocktakeQuery(id));
			}
		};
		subscriptions.push(
			new QueryObserver(queryClient, stocktakesQuery).subscribe(prefetchOpenCounts),
		);
	}
	return subscriptions;
}
