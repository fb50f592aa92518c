import { randomUUID } from "node:crypto";
import { zSection } from "../../../src/api/generated/zod.gen";
import { Problem } from "../problem";

export function createState() {
	const location = { id: randomUUID(), name: "Riverside" };
	return {
		password: randomUUID(),
		accessCode: "481902",
		location,
		profile: {
			employee: {
				id: randomUUID(),
				name: "Test manager",
				email: "manager@example.com",
				role: "manager",
				sections: zSection.options,
				is_admin: true,
				is_active: true,
				has_password: true,
			},
			facility: {
				id: randomUUID(),
				name: "Riverside Group",
				plan: "ai",
				timezone: "Europe/Moscow",
				reclaims_vat: false,
				lock_date: null,
				opens_at: "09:00",
				closes_at: "23:00",
				weight_barcode_layout: { prefixes: ["22"], item_digits: 5, weight_decimals: 3 },
				connections: [],
			},
			location,
			binding_retry_after_seconds: 0,
		},
		counters: { draft_documents: 0, open_stocktakes: 0, unsigned_edi_documents: 0 },
	};
}

export const handlers = {
	"POST /sessions"({ state: { profile, password }, body }) {
		if (body.email !== profile.employee.email || body.password !== password) {
			throw new Problem(401, "invalid_credentials");
		}
		return { token: randomUUID(), expires_at: "2100-01-01T00:00:00Z", profile };
	},
	"DELETE /sessions/current"() {},
	"POST /devices"({ state, body }) {
		if (body.access_code !== state.accessCode) {
			throw new Problem(422, "access_code_invalid", { attempts_left: 4 });
		}
		state.profile.location = state.location;
		return state.profile;
	},
	"DELETE /devices/current"({ state }) {
		state.profile.location = null;
	},
	"GET /me": ({ state }) => state.profile,
	"GET /home": ({ state }) => state.counters,
};
