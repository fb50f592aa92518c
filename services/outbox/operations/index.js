import { barcodesOperations } from "./barcodes";
import { cashReceiptsOperations } from "./cashReceipts";
import { catalogOperations } from "./catalog";
import { documentsOperations } from "./documents";
import { photoBillOperations } from "./photoBill";
import { stocktakeOperations } from "./stocktake";

/**
 * Handlers by operation kind. Their `context` is `{ queryClient, adapters }`. For the Sync screen
 * each also has `describe(operation, t)`, which returns `{ title, subtitle?, route? }`; `route` is
 * the `[name, params]` of the screen on which a refused operation is fixed.
 */
export const operationHandlers = {
	...barcodesOperations,
	...cashReceiptsOperations,
	...catalogOperations,
	...documentsOperations,
	...photoBillOperations,
	...stocktakeOperations,
};
