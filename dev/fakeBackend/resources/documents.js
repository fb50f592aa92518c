import { randomUUID } from "node:crypto";
import { toLocalDocument } from "../../../utils/documents";
import { Problem } from "../problem";

/** Returns the API's Document for `fields`, which are those of a DocumentInput or a Document. */
export function createDocument({ id = randomUUID(), ...fields }) {
	const now = new Date().toISOString();
	return toLocalDocument(id, {
		facility_id: randomUUID(),
		location_id: randomUUID(),
		section: "warehouse_documents",
		version: 1,
		date: now.slice(0, 10),
		occurred_at: now,
		is_time_defaulted: true,
		supplier_id: null,
		store_from_id: null,
		store_to_id: null,
		reason: null,
		recipe_id: null,
		portions: null,
		printed_total: null,
		printed_vat: null,
		posting_error: null,
		external_id: null,
		duplicate_of_id: null,
		created_by: null,
		created_at: now,
		updated_at: now,
		lines: [],
		...fields,
	});
}

export function createState() {
	return { documents: [], lockDate: null };
}

function findDocument({ state, path }) {
	const document = state.documents.find(({ id }) => id === path.id);
	if (!document) throw new Problem(404, "not_found");
	return document;
}

const setDocumentState = (documentState) => (request) => {
	const document = findDocument(request);
	return Object.assign(document, { state: documentState, version: document.version + 1 });
};

export const handlers = {
	"GET /documents": ({ state }) => ({ items: state.documents, next_cursor: null }),
	"GET /documents/:id": findDocument,
	"GET /documents/:id/history": () => ({ items: [] }),
	"PUT /documents/:id"({ state, path, body }) {
		const document = createDocument({ ...body, id: path.id, version: (body.version ?? 0) + 1 });
		state.documents = [document, ...state.documents.filter(({ id }) => id !== path.id)];
		return document;
	},
	"DELETE /documents/:id"({ state, path }) {
		state.documents = state.documents.filter(({ id }) => id !== path.id);
	},
	"POST /documents/:id/post": setDocumentState("posted"),
	"POST /documents/:id/cancel": setDocumentState("cancelled"),
	"GET /lock-date": ({ state }) => ({ lock_date: state.lockDate }),
	"PUT /lock-date"({ state, body }) {
		state.lockDate = body.lock_date;
		return body;
	},
};
