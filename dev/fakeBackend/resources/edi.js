import { randomUUID } from "node:crypto";

import { Problem } from "../problem";

/** Returns an EdiDocument that awaits a signature. `fields` go into its summary. */
export function createEdiDocument(fields) {
	const shared = {
		kind: "transfer_doc",
		form: "transfer",
		number: "4480",
		date: "2027-01-11",
		revision_number: 0,
		supplier_name: "Northern Farm LLC",
		supplier_tax_id: "0099010012",
		currency_code: "643",
		total: "1220",
		vat: "220",
	};
	const summary = {
		...shared,
		id: randomUUID(),
		attachment_id: randomUUID(),
		supplier_id: null,
		line_count: 0,
		read_error: null,
		signature: "awaiting",
		signature_error: null,
		pending_action: null,
		has_discrepancies: false,
		is_revoked: false,
		is_superseded: false,
		linked_id: null,
		linked_number: null,
		receipt_id: null,
		receipt_state: null,
		has_short_delivery: false,
		has_marked: false,
		code_count: 0,
		withdrawn_count: 0,
		early_withdrawn_count: 0,
		unknown_count: 0,
		is_checking: false,
		check_error: null,
		checked_at: null,
		answer_refusal: null,
		receipt_refusal: null,
		...fields,
	};
	const content = {
		...shared,
		function: "СЧФДОП",
		file_id: "",
		buyer_name: "Riverside Restaurants LLC",
		buyer_tax_id: "",
		is_withdrawing_codes: false,
		lines: [],
		references: [],
	};
	return { summary, content, links: [], suggested_links: [], last_answer: null };
}

export function createState() {
	return { ediDocuments: [] };
}

function findDocument(state, id) {
	const document = state.ediDocuments.find(({ summary }) => summary.id === id);
	if (!document) throw new Problem(404, "not_found");
	return document;
}

const requestAnswers =
	(action) =>
	({ state, body }) => {
		for (const id of body.ids) findDocument(state, id).summary.pending_action = action;
		return { items: body.ids.map((id) => ({ id })) };
	};

export const handlers = {
	"GET /edi-inbox": () => ({
		is_operator_connected: true,
		is_marking_connected: true,
		sync_error: null,
	}),
	"POST /edi-inbox/sign": requestAnswers("sign"),
	"POST /edi-inbox/reject": requestAnswers("reject"),
	"GET /edi-documents": ({ state }) => ({
		items: state.ediDocuments.map(({ summary }) => summary),
		next_cursor: null,
	}),
	"GET /edi-documents/:id": ({ state, path }) => findDocument(state, path.id),
	"POST /edi-documents/:id/receipt-link": () => undefined,
	"PUT /edi-documents/:id/links/:linked_id": ({ state, path }) => {
		findDocument(state, path.id).links.push(findDocument(state, path.linked_id).summary);
	},
};
