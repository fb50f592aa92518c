import { expect, test } from "./support";
import { getDay, postDocument, stockKitchen } from "./support/documents";
import { getButton, getExactButton } from "./support/locators";

/** The app reads stored findings, which a request without `allow_stale` brings up to date. */
async function openFindings({ facility, api, openPhone }) {
	await api.get("/findings");
	return openPhone(facility.manager, "/assistant?segment=findings");
}

test("a price rise is dismissed, restored and opens the suppliers' prices", async ({
	facility,
	api,
	openPhone,
}) => {
	const { kitchen, halibut } = await stockKitchen(api);
	const lines = [{ item_id: halibut.id, qty: "2", price: "1400" }];
	await postDocument(api, { type: "receipt", store_to_id: kitchen.id, lines });
	const page = await openFindings({ facility, api, openPhone });
	await expect(page.getByText("Now 1,400 ₽/kg against an average of 1,250 ₽.")).toBeVisible();

	await getButton(page, "Dismiss").click();
	await expect(page.getByText("Nothing to flag")).toBeVisible();
	await getButton(page, "Undo").click();
	await getButton(page, "Compare suppliers").click();

	await expect(page.getByText("Average 1,275.00, last 1,400.00")).toBeVisible();
});

test("idle stock drafts a transfer to the store that uses it", async ({
	facility,
	api,
	openPhone,
}) => {
	const { kitchen, bar, halibut } = await stockKitchen(api);
	const lines = [{ item_id: halibut.id, qty: "1.5", price: "1250" }];
	await postDocument(api, { type: "receipt", date: getDay(41), store_to_id: bar.id, lines });
	await postDocument(api, { type: "consumption", store_from_id: kitchen.id, lines });
	const page = await openFindings({ facility, api, openPhone });

	await getButton(page, "Draft a transfer").click();

	await expect(getExactButton(page, "Post")).toBeVisible();
	await expect
		.poll(async () => (await api.get("/documents?state=draft")).items)
		.toMatchObject([
			{ type: "transfer", store_from_id: bar.id, store_to_id: kitchen.id, line_count: 1 },
		]);
});
