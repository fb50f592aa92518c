import { useMutation, useQueryClient } from "@tanstack/react-query";

import {
	cacheListRecord,
	itemsQuery,
	recipesQuery,
	suppliersQuery,
} from "../services/cache/catalogQueries";
import {
	approveRecipe,
	deleteRecipe,
	saveRecipe,
	updateItem,
	updateSupplier,
} from "../src/api/generated";
import { useItems, useSuppliers } from "./useCatalog";
import { useOnlineAction } from "./useOnlineAction";
import { useOutbox } from "./useOutbox";

/** An online-only PUT of the record `id` in the list of `query`. The editor shows its error. */
function usePutRecord(putRecord, query, id) {
	const queryClient = useQueryClient();
	const outbox = useOutbox();
	return useOnlineAction(
		async (body) => {
			// The record, or an item that it names, may have been created a moment ago and still be queued.
			await outbox.flush();
			return (await putRecord({ path: { id }, body })).data;
		},
		{ onSuccess: (record) => cacheListRecord(queryClient, query, record), onError: undefined },
	);
}

/** Updates the item `id`, which needs a connection, or without `id` queues a new one. */
export function useSaveItem(id) {
	const creation = useMutation({ mutationFn: useItems().createItem });
	const update = usePutRecord(updateItem, itemsQuery, id);
	return id ? update : creation;
}

/** Updates the supplier `id`, which needs a connection, or without `id` queues a new one. */
export function useSaveSupplier(id) {
	const creation = useMutation({ mutationFn: useSuppliers().createSupplier });
	const update = usePutRecord(updateSupplier, suppliersQuery, id);
	return id ? update : creation;
}

export function useSaveRecipe(id) {
	return usePutRecord(saveRecipe, recipesQuery, id);
}

export function useApproveRecipe(id, onApproved) {
	const queryClient = useQueryClient();
	return useOnlineAction(async () => (await approveRecipe({ path: { id } })).data, {
		onSuccess(recipe) {
			cacheListRecord(queryClient, recipesQuery, recipe);
			onApproved?.(recipe);
		},
	});
}

export function useDeleteRecipe(id, onDeleted) {
	const queryClient = useQueryClient();
	return useOnlineAction(() => deleteRecipe({ path: { id } }), {
		onSuccess() {
			onDeleted?.();
			queryClient.setQueryData(recipesQuery.queryKey, (recipes) =>
				recipes?.filter((recipe) => recipe.id !== id),
			);
			queryClient.invalidateQueries({ queryKey: recipesQuery.queryKey });
		},
	});
}
