import { saveBarcodeLink } from "../../../src/api/generated";
import { formatBarcode } from "../../../utils/barcode/parseBarcode";
import { barcodeLinksQuery } from "../../cache/stocktakeQueries";

export const SAVE_BARCODE_LINK = "save_barcode_link";
export const BARCODE_CONFLICT_ROUTE = "BarcodeConflict";

/** Returns the BarcodeLink that a queued operation creates. */
export function toQueuedLink({ subject_id, payload, created_at }) {
	return { barcode: subject_id, item_id: payload.item_id, pack_qty: payload.pack_qty, created_at };
}

export const barcodesOperations = {
	[SAVE_BARCODE_LINK]: {
		supersedes: [SAVE_BARCODE_LINK],
		send: ({ subject_id, operation_id, payload: { item_id, pack_qty, replace } }) =>
			saveBarcodeLink({
				path: { barcode: subject_id },
				body: { operation_id, item_id, pack_qty, replace },
			}),
		onSuccess(_result, operation, { queryClient }) {
			queryClient.setQueryData(barcodeLinksQuery.queryKey, (links = []) => [
				...links.filter(({ barcode }) => barcode !== operation.subject_id),
				toQueuedLink(operation),
			]);
			queryClient.invalidateQueries({ queryKey: barcodeLinksQuery.queryKey });
		},
		describe: ({ subject_id, payload, last_error }, t) => ({
			title: payload.item_name,
			subtitle: t("barcodes:queued", { barcode: formatBarcode(subject_id) }),
			route:
				last_error?.code === "barcode_linked"
					? [BARCODE_CONFLICT_ROUTE, { barcode: subject_id }]
					: undefined,
		}),
	},
};
