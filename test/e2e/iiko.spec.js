import { connectApi, createFacility, expect, test } from "./support";
import {
	CONNECTED_FACILITY,
	controlIiko,
	postStocktake,
	saveMilkConsumption,
	waitUntilDocumentMatches,
} from "./support/iiko";
import { getExactButton } from "./support/locators";

test.use({ facilityOptions: CONNECTED_FACILITY });

async function cancelDocument(page) {
	await getExactButton(page, "Cancel posting").click();
	await getExactButton(page, "Cancel document").click();
}

test("acceptance 11 with iiko: a refused consumption is posted, cancelled and its stock restored", async ({
	facility,
	api,
	openPhone,
}) => {
	const { id, lines } = await saveMilkConsumption(api, facility);
	const stockPath = `/stock?store_id=${facility.stores.kitchen}&item_id=${lines[0].item_id}`;
	const getQty = async () => Number((await api.get(stockPath)).items[0].qty);
	const initialQty = await getQty();
	const refusal = { kind: "refusal", method: "POST", path: "/writeoff", text: "Период закрыт" };
	await controlIiko(facility, { faults: [{ ...refusal, count: 1 }] });
	const page = await openPhone(facility.manager, `/documents/${id}`);

	await getExactButton(page, "Post").click();
	await expect(page.getByRole("alert").getByText("Период закрыт")).toBeVisible();
	await getExactButton(page, "Post").click();
	await expect(getExactButton(page, "Cancel posting")).toBeVisible();
	expect(await getQty()).toBeCloseTo(initialQty - 2);
	await cancelDocument(page);

	await expect(getExactButton(page, "Post again")).toBeVisible();
	expect((await api.get(`/documents/${id}`)).state).toBe("cancelled");
	expect(await getQty()).toBe(initialQty);
});

test("a Post without an answer shows Checking with iiko, and Home shows the outage", async ({
	facility,
	api,
	openPhone,
}) => {
	const { id } = await saveMilkConsumption(api, facility);
	await controlIiko(facility, {
		faults: [{ kind: "lost_response", method: "POST", path: "/writeoff", count: 100 }],
	});
	const page = await openPhone(facility.merchandiser, `/documents/${id}`);

	await getExactButton(page, "Post").click();
	await expect(page.getByRole("alert").getByText("Checking with iiko")).toBeVisible();
	await expect(getExactButton(page, "Edit")).toBeHidden();

	await controlIiko(facility, { faults: [{ kind: "error_page", count: 100 }] });
	await page.goto("/");
	await page.getByRole("button", { name: /Last sync with iiko/ }).click();
	await getExactButton(page, "Sync now").click();
	await page.goBack();
	await expect(page.getByRole("button", { name: /iiko is not answering/ })).toBeVisible();
});

test("without a cloud key a document is cancelled in iiko, or on a manager's word", async ({
	openPhone,
}) => {
	const facility = await createFacility({ ...CONNECTED_FACILITY, lacks_cloud_key: true });
	const api = connectApi(facility.manager);
	const { id } = await saveMilkConsumption(api, facility);
	const { external_id } = await api.post(`/documents/${id}/post`, {});
	await waitUntilDocumentMatches(api, id, { state: "posted" });
	const page = await openPhone(facility.manager, `/documents/${id}`);

	await cancelDocument(page);
	await expect(page.getByText(`Unpost document ${external_id} in iiko`)).toBeVisible();
	await controlIiko(facility, { unpost_number: external_id });
	await getExactButton(page, "Sync now").click();
	await expect(getExactButton(page, "Post again")).toBeVisible();

	const stocktake = await postStocktake(api, facility);
	await page.goto(`/documents/${stocktake.id}`);
	await cancelDocument(page);
	await getExactButton(page, "Confirm the result").click();
	await page.getByRole("button", { name: /It is not posted/ }).click();
	await expect(page.getByText("Result in iiko confirmed")).toBeVisible();
	await expect(getExactButton(page, "Cancel posting")).toBeHidden();
});
