import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { barcodeLinksQuery } from "../services/cache/stocktakeQueries";
import { SAVE_BARCODE_LINK, toQueuedLink } from "../services/outbox/operations/barcodes";
import { useOutbox, useQueuedOperations } from "./useOutbox";

/** The facility's links by barcode, with this phone's unsent ones. `saveLink` is queued. */
export function useBarcodeLinks() {
	const query = useQuery(barcodeLinksQuery);
	const operations = useQueuedOperations(SAVE_BARCODE_LINK);
	const outbox = useOutbox();
	const linksByBarcode = useMemo(() => {
		const queued = operations.filter(({ is_refused }) => !is_refused).map(toQueuedLink);
		return new Map([...(query.data ?? []), ...queued].map((link) => [link.barcode, link]));
	}, [query.data, operations]);

	function saveLink(barcode, { item, packQty, replace }) {
		const payload = { item_id: item.id, item_name: item.name, pack_qty: packQty, replace };
		return outbox.enqueue(SAVE_BARCODE_LINK, barcode, payload);
	}

	return { query, linksByBarcode, saveLink };
}
