import { createItem, createSupplier } from "../../../src/api/generated";
import { cacheListRecord, itemsQuery, suppliersQuery } from "../../cache/catalogQueries";

export const CREATE_ITEM = "create_item";
export const CREATE_SUPPLIER = "create_supplier";

function createHandler(createRecord, query) {
	return {
		canMerge: true,
		send: async ({ payload }) => (await createRecord({ body: payload })).data,
		onSuccess: (record, _operation, { queryClient }) => cacheListRecord(queryClient, query, record),
		describe: ({ op, payload }, t) => ({ title: payload.name, subtitle: t(`sync:kinds.${op}`) }),
	};
}

export const catalogOperations = {
	[CREATE_ITEM]: createHandler(createItem, itemsQuery),
	[CREATE_SUPPLIER]: createHandler(createSupplier, suppliersQuery),
};
