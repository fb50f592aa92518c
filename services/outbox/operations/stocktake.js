import { ROUTES } from "../../../constants/routes";
import { openStocktake, saveCountEntry, undoCountEntry } from "../../../src/api/generated";
import { mergeEntries } from "../../../utils/stocktake/countLines";
import { createStocktakeQuery, stocktakesQuery } from "../../cache/stocktakeQueries";

export const OPEN_STOCKTAKE = "open_stocktake";
export const SAVE_COUNT_ENTRY = "save_count_entry";
export const UNDO_COUNT_ENTRY = "undo_count_entry";

/** Returns the entries and undos of the count `stocktakeId` among `operations`. */
export function selectEntryOperations(operations, stocktakeId) {
	return operations.filter(({ payload }) => payload.stocktake_id === stocktakeId);
}

const getEntryPath = ({ subject_id, payload }) => ({
	id: payload.stocktake_id,
	entry_id: subject_id,
});

function updateCachedEntries(queryClient, stocktakeId, getChanged) {
	queryClient.setQueryData(
		createStocktakeQuery(stocktakeId).queryKey,
		(count) =>
			count && { ...count, entries: mergeEntries(count.entries, getChanged(count.entries)) },
	);
}

function describeEntry({ op, payload }, t) {
	return {
		title: payload.item_name,
		subtitle: t(`stocktake:queued.${op}`, { qty: payload.qty }),
		route: [ROUTES.stocktakeCount, { id: payload.stocktake_id }],
	};
}

export const stocktakeOperations = {
	// If another phone opened a count of the store first, the queued entries go to that one.
	[OPEN_STOCKTAKE]: {
		canMerge: true,
		async send({ subject_id, payload }) {
			const { data } = await openStocktake({
				body: { id: subject_id, store_id: payload.store_id },
			});
			return { id: data.summary.id, count: data };
		},
		onSuccess({ id, count }, { subject_id }, { queryClient }) {
			for (const query of [id, subject_id].map(createStocktakeQuery)) {
				queryClient.getQueryCache().build(queryClient, queryClient.defaultQueryOptions(query));
				queryClient.setQueryData(query.queryKey, count);
			}
			queryClient.setQueryData(stocktakesQuery.queryKey, (summaries = []) => [
				count.summary,
				...summaries.filter((summary) => summary.id !== id),
			]);
		},
		describe: ({ op, subject_id, payload }, t) => ({
			title: t("stocktake:count.title", { store: payload.store_name }),
			subtitle: t(`stocktake:queued.${op}`),
			route: [ROUTES.stocktakeCount, { id: subject_id }],
		}),
	},
	[SAVE_COUNT_ENTRY]: {
		async send(operation) {
			const { item_id, qty, qty_expr, counted_at } = operation.payload;
			const body = { item_id, qty, qty_expr, counted_at, sent_at: new Date().toISOString() };
			return (await saveCountEntry({ path: getEntryPath(operation), body })).data;
		},
		onSuccess: (entry, { payload }, { queryClient }) =>
			updateCachedEntries(queryClient, payload.stocktake_id, () => [entry]),
		describe: describeEntry,
	},
	[UNDO_COUNT_ENTRY]: {
		supersedes: [SAVE_COUNT_ENTRY],
		send: (operation) => undoCountEntry({ path: getEntryPath(operation) }),
		onSuccess: (_result, { subject_id, payload }, { queryClient }) =>
			updateCachedEntries(queryClient, payload.stocktake_id, (entries) =>
				entries
					.filter(({ id }) => id === subject_id)
					.map((entry) => ({ ...entry, is_undone: true, is_line: false })),
			),
		describe: describeEntry,
	},
};
