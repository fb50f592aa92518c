import { randomUUID } from "node:crypto";
import { Problem } from "../problem";

/** Returns the API's PhotoBill. With `lines` it is recognised, and `readings` describe them. */
export function createPhotoBill({ lines, readings = [], ...fields }) {
	const draft = { type: "receipt", source: "photo", number: "418", date: "2027-01-08", lines };
	const pages = { skipped_pages: [], unreadable_pages: [] };
	return {
		id: randomUUID(),
		status: lines ? "done" : "queued",
		error: null,
		attachment_ids: [randomUUID()],
		done_page_count: 0,
		page_count: 0,
		supplier_name: "",
		supplier_tax_id: "",
		number: "",
		line_sum: null,
		is_saved: false,
		created_at: new Date().toISOString(),
		result: lines && { draft, readings, has_date: true, duplicate_of_id: null, ...pages },
		...fields,
	};
}

export function createState() {
	return { photoBills: [], cashReceipts: [], cashReceiptFiles: [] };
}

export const handlers = {
	"GET /photo-bills": ({ state }) => ({ items: state.photoBills, next_cursor: null }),
	"GET /photo-bills/:id"({ state, path }) {
		const bill = state.photoBills.find(({ id }) => id === path.id);
		if (!bill) throw new Problem(404, "not_found");
		return bill;
	},
	"GET /cash-receipts": ({ state }) => ({ items: state.cashReceipts, next_cursor: null }),
	"GET /cash-receipt-files": ({ state }) => ({ items: state.cashReceiptFiles, next_cursor: null }),
};
