import { Problem } from "../problem";

export function createState() {
	return { stocktakes: [], barcodeLinks: [] };
}

function findCount(state, id) {
	const count = state.stocktakes.find(({ summary }) => summary.id === id);
	if (!count) {
		throw new Problem(404, "not_found");
	}
	return count;
}

function getAuthorFields({ profile: { employee } }) {
	return { created_by: employee.id, author_name: employee.name };
}

export const handlers = {
	"GET /stocktakes": ({ state }) => ({ items: state.stocktakes.map(({ summary }) => summary) }),
	"GET /stocktakes/:id": ({ state, path }) => findCount(state, path.id),
	"POST /stocktakes": ({ state, body }) => {
		const summary = {
			...body,
			number: String(state.stocktakes.length + 1),
			state: "draft",
			posting_status: "idle",
			version: 1,
			started_at: new Date().toISOString(),
			late_entry_count: 0,
			counted_item_count: 0,
			expected_item_count: 0,
			unmapped_line_count: 0,
			participant_count: 0,
		};
		state.stocktakes.push({ summary, entries: [] });
		return state.stocktakes.at(-1);
	},
	"PUT /documents/:id/count-entries/:entryId": ({ state, path, body }) => {
		const entry = {
			...body,
			...getAuthorFields(state),
			id: path.entryId,
			is_undone: false,
			is_late: false,
			is_line: false,
		};
		findCount(state, path.id).entries.push(entry);
		return entry;
	},
	"DELETE /documents/:id/count-entries/:entryId": ({ state, path }) => {
		for (const entry of findCount(state, path.id).entries) {
			entry.is_undone ||= entry.id === path.entryId;
		}
	},
	"GET /barcode-links": ({ state }) => ({ items: state.barcodeLinks, next_cursor: null }),
	"PUT /barcode-links/:barcode": ({ state, path: { barcode }, body }) => {
		const link = {
			...body,
			...getAuthorFields(state),
			barcode,
			created_at: new Date().toISOString(),
		};
		state.barcodeLinks = [...state.barcodeLinks.filter((other) => other.barcode !== barcode), link];
	},
	"DELETE /barcode-links/:barcode": ({ state, path }) => {
		state.barcodeLinks = state.barcodeLinks.filter(({ barcode }) => barcode !== path.barcode);
	},
};
