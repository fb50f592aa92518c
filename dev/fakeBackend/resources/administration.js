import { randomUUID } from "node:crypto";

export function createState() {
	return {
		colleagues: [],
		setupProgress: {
			has_stores: true,
			has_items: true,
			has_colleagues: true,
			has_stock_history: true,
		},
	};
}

export const handlers = {
	"GET /facility/setup": ({ state }) => state.setupProgress,
	"GET /employees": ({ state }) => ({
		items: [state.profile.employee, ...state.colleagues],
		next_cursor: null,
		default_sections: { manager: [], merchandiser: ["stocktake"], accountant: ["edi"] },
	}),
	"POST /employees"({ state, body }) {
		const employee = { ...body, id: randomUUID(), is_active: true, has_password: false };
		state.colleagues.push(employee);
		return employee;
	},
	"GET /bound-devices": () => ({ items: [], next_cursor: null }),
};
