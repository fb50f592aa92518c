import { expect } from "@playwright/test";
import Big from "big.js";
import { saveDraft } from "./documents";

export const CONNECTED_FACILITY = { has_inventory_connection: true, steps: ["iiko"] };
const MILK_NAMES = ["Milk 3.2%", "Молоко 3,2%"];

/** Sends a Control to the facility's iiko simulator. */
export async function controlIiko(facility, control) {
	const url = `${facility.connections.iiko}/simulator/control`;
	const response = await fetch(url, { method: "POST", body: JSON.stringify(control) });
	expect(response.ok).toBe(true);
}

/** Saves a consumption of 2 l of milk from the kitchen. */
export async function saveMilkConsumption(api, facility) {
	const { items } = await api.get("/items");
	const milk = items.find(({ name }) => MILK_NAMES.includes(name));
	const lines = [{ item_id: milk.id, qty: "2" }];
	return saveDraft(api, { type: "consumption", store_from_id: facility.stores.kitchen, lines });
}

export async function waitUntilDocumentMatches(api, id, fields) {
	await expect.poll(() => api.get(`/documents/${id}`), { timeout: 20_000 }).toMatchObject(fields);
}

/** Posts a stocktake of one item. Without a `surplus` it leaves no trace in iiko's reports. */
export async function postStocktake(api, facility, { surplus = 0 } = {}) {
	const { items } = await api.get(`/stock?store_id=${facility.stores.warehouse}`);
	const lines = [{ item_id: items[0].item_id, qty: Big(items[0].qty).plus(surplus).toFixed() }];
	const { id } = await saveDraft(api, {
		type: "stocktake",
		store_to_id: facility.stores.warehouse,
		lines,
	});
	const { external_id } = await api.post(`/documents/${id}/post`, {});
	await waitUntilDocumentMatches(api, id, { state: "posted" });
	return { id, external_id };
}
