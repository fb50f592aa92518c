import { randomUUID } from "node:crypto";

export function createItem(fields) {
	return {
		id: randomUUID(),
		unit: "kg",
		category: "",
		packs: [],
		nutrition: {},
		unit_weight: null,
		min_stock: null,
		marked: false,
		is_archived: false,
		external_id: null,
		...fields,
	};
}

export function createSupplier(fields) {
	return { id: randomUUID(), tax_id: "", is_archived: false, external_id: null, ...fields };
}

export function createState() {
	const createStore = (name) => ({
		id: randomUUID(),
		location_id: randomUUID(),
		name,
		is_archived: false,
		external_id: null,
	});
	return {
		stores: ["Kitchen", "Bar"].map(createStore),
		items: [],
		suppliers: [],
		recipes: [],
		stock: [],
	};
}

const listRecords =
	(name) =>
	({ state }) => ({ items: state[name], next_cursor: null });

const addRecord =
	(name, createRecord) =>
	({ state, body }) => {
		state[name].push(createRecord(body));
		return state[name].at(-1);
	};

export const handlers = {
	"GET /stores": listRecords("stores"),
	"GET /items": listRecords("items"),
	"GET /suppliers": listRecords("suppliers"),
	"GET /recipes": listRecords("recipes"),
	"GET /stock": listRecords("stock"),
	"POST /items": addRecord("items", createItem),
	"POST /suppliers": addRecord("suppliers", createSupplier),
};
