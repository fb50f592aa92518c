import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useCallback, useMemo } from "react";

import {
	itemsQuery,
	recipesQuery,
	stockQuery,
	storesQuery,
	suppliersQuery,
} from "../services/cache/catalogQueries";
import { CREATE_ITEM, CREATE_SUPPLIER } from "../services/outbox/operations/catalog";
import { memoizeByReference } from "../utils/memoize";
import { useOutbox, useQueuedOperations } from "./useOutbox";

const ITEM_DEFAULTS = {
	category: "",
	packs: [],
	nutrition: {},
	unit_weight: null,
	min_stock: null,
	marked: false,
	is_archived: false,
	external_id: null,
};
const SUPPLIER_DEFAULTS = { tax_id: "", is_archived: false, external_id: null };
const NO_RECORDS = [];

function indexRecords(allRecords) {
	const recordsById = new Map();
	for (const record of allRecords) recordsById.set(record.id, record);
	const records = [...recordsById.values()].filter((record) => !record.is_archived);
	return { records, recordsById };
}

// Screens share one index of a cached list instead of building their own as they open.
const getRecordIndex = memoizeByReference(indexRecords);

const getQuantitiesByKey = memoizeByReference(
	(balances) => new Map(balances.map((row) => [row.store_id + row.item_id, row.qty])),
);

/** `records` leaves out archived ones; `recordsById` has them, for old documents. */
function useRecords(queryOptions, creationKind, defaults) {
	const query = useQuery(queryOptions);
	const operations = useQueuedOperations(creationKind);
	const outbox = useOutbox();
	const lists = useMemo(() => {
		if (operations.length === 0) return getRecordIndex(query.data ?? NO_RECORDS);
		const queued = operations.map(({ payload }) => ({ ...defaults, ...payload }));
		return indexRecords([...queued, ...(query.data ?? [])]);
	}, [query.data, operations, defaults]);

	async function createRecord(fields) {
		const payload = { ...fields, id: randomUUID() };
		await outbox.enqueue(creationKind, payload.id, payload);
		return { ...defaults, ...payload };
	}

	return { query, ...lists, createRecord };
}

/** The whole catalogue, with items created offline. `createItem({ name, unit })` is queued. */
export function useItems() {
	const { query, records, recordsById, createRecord } = useRecords(
		itemsQuery,
		CREATE_ITEM,
		ITEM_DEFAULTS,
	);
	return { query, items: records, itemsById: recordsById, createItem: createRecord };
}

/** `createSupplier({ name, tax_id })` is queued. */
export function useSuppliers() {
	const { query, records, recordsById, createRecord } = useRecords(
		suppliersQuery,
		CREATE_SUPPLIER,
		SUPPLIER_DEFAULTS,
	);
	return { query, suppliers: records, suppliersById: recordsById, createSupplier: createRecord };
}

export function useStores() {
	const { query, records, recordsById } = useRecords(storesQuery);
	return { query, stores: records, storesById: recordsById };
}

export function useRecipes() {
	const { query, records, recordsById } = useRecords(recipesQuery);
	return { query, recipes: records, recipesById: recordsById };
}

/** `getStockQty(storeId, itemId)` is a decimal string, or null while balances were never fetched. */
export function useStock() {
	const query = useQuery(stockQuery);
	const { data } = query;
	const getStockQty = useCallback(
		(storeId, itemId) => (data ? (getQuantitiesByKey(data).get(storeId + itemId) ?? "0") : null),
		[data],
	);
	return { query, balances: data ?? NO_RECORDS, getStockQty };
}
