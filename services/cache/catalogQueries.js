import {
	listItems,
	listRecipes,
	listStock,
	listStores,
	listSuppliers,
} from "../../src/api/generated";
import { fetchAllPages } from "./queryClient";

// Live events keep these lists current, so opening a screen need not refetch thousands of rows.
const CATALOG_STALE_TIME_MS = 5 * 60_000;

function createCatalogQuery(resource, listFunction, resources) {
	return {
		queryKey: [resource],
		queryFn: () => fetchAllPages(listFunction),
		staleTime: CATALOG_STALE_TIME_MS,
		meta: { isPinned: true, resources },
	};
}

export const itemsQuery = createCatalogQuery("items", listItems);
export const suppliersQuery = createCatalogQuery("suppliers", listSuppliers);
export const storesQuery = createCatalogQuery("stores", listStores);
export const stockQuery = createCatalogQuery("stock", listStock);
export const recipesQuery = createCatalogQuery("recipes", listRecipes, ["items", "stock"]);

/** Puts `record` into the cached list of `query` ahead of the refetch. */
export function cacheListRecord(queryClient, query, record) {
	queryClient.setQueryData(
		query.queryKey,
		(records) => records && [...records.filter(({ id }) => id !== record.id), record],
	);
	queryClient.invalidateQueries({ queryKey: query.queryKey });
}
