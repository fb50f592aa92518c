import { randomUUID } from "node:crypto";
import { expect, setOffline, test } from "./support";
import { postDocument, saveDraft, saveDuplicate, stockKitchen } from "./support/documents";
import { getButton } from "./support/locators";

const COUNT_EVE = "2026-03-01";
const COUNT_DAY = "2026-03-02";

async function chooseStore(page, field, name) {
	await getButton(page, field).click();
	await page.getByRole("radio", { name }).click();
}

async function getKitchenQty(api, { kitchen, halibut }) {
	const { items } = await api.get(`/stock?store_id=${kitchen.id}&item_id=${halibut.id}`);
	return items[0].qty;
}

function describeConsumption({ kitchen, halibut }, qty) {
	return { type: "consumption", store_from_id: kitchen.id, lines: [{ item_id: halibut.id, qty }] };
}

test("acceptance 10: a transfer drafted offline survives a reload and reaches the server", async ({
	facility,
	api,
	openPhone,
}) => {
	const { kitchen, bar, halibut } = await stockKitchen(api);
	const page = await openPhone(facility.merchandiser, "/stock");
	await expect(page.getByText("Halibut fillet")).toBeVisible();
	await setOffline(page, true);
	await page.goto("/documents");

	await getButton(page, "New document").click();
	await getButton(page, /^Transfer/).click();
	await chooseStore(page, "From store", "Kitchen");
	await chooseStore(page, "To store", "Bar");
	await getButton(page, "Add item").click();
	await getButton(page, "Halibut fillet").click();
	await page.getByLabel("Quantity").fill("2,5");
	await getButton(page, "Add and next").click();
	await page.getByRole("searchbox").last().fill("Lime");
	await getButton(page, "Create “Lime”").click();
	await getButton(page, "Create item").click();
	await page.getByLabel("Quantity").fill("1");
	await getButton(page, /^Add$/).click();
	await expect(page.getByText("In stock: 10 kg")).toBeVisible();
	await getButton(page, "Post").click();
	await expect(page.getByText("Needs connection")).toBeVisible();

	await page.goto("/documents");
	await expect(getButton(page, /Kitchen → Bar.*Queued/)).toBeVisible();
	await expect(page.getByText(/^Offline\. Updated/)).toBeVisible();
	expect((await api.get("/documents?type=transfer")).items).toEqual([]);
	await setOffline(page, false);

	// A reloaded page may miss the "online" event; the outbox then waits out its backoff.
	await expect(getButton(page, "Transfer No. 1")).toBeVisible({ timeout: 45_000 });
	const { items: transfers } = await api.get("/documents?type=transfer");
	const lime = (await api.get("/items")).items.find(({ name }) => name === "Lime");
	expect(transfers).toHaveLength(1);
	expect(await api.get(`/documents/${transfers[0].id}`)).toMatchObject({
		state: "draft",
		store_from_id: kitchen.id,
		store_to_id: bar.id,
		lines: [
			{ item_id: halibut.id, qty: "2.5" },
			{ item_id: lime.id, qty: "1" },
		],
	});
});

test("acceptance 11: cancelling a posted consumption restores the stock", async ({
	facility,
	api,
	openPhone,
}) => {
	const stock = await stockKitchen(api);
	const { id } = await postDocument(api, describeConsumption(stock, "4"));
	expect(await getKitchenQty(api, stock)).toBe("6");
	const page = await openPhone(facility.manager, `/documents/${id}`);

	await getButton(page, "Cancel posting").click();
	await getButton(page, "Cancel document").click();

	await expect(getButton(page, "Post again")).toBeVisible();
	await expect(page.getByText("In stock: 10 kg")).toBeVisible();
	expect((await api.get(`/documents/${id}`)).state).toBe("cancelled");
	expect(await getKitchenQty(api, stock)).toBe("10");
});

test("a post on one phone appears on another", async ({ facility, api, openPhone }) => {
	const { id } = await saveDraft(api, describeConsumption(await stockKitchen(api), "4"));
	const managerPage = await openPhone(facility.manager, "/stock");
	await expect(getButton(managerPage, /Halibut fillet.*10\skg/)).toBeVisible();
	const merchandiserPage = await openPhone(facility.merchandiser, `/drafts/${id}`);

	await getButton(merchandiserPage, "Post").click();

	await expect(getButton(managerPage, /Halibut fillet.*6\skg/)).toBeVisible();
});

test("a Post whose response is lost is looked up and moves stock once", async ({
	facility,
	api,
	openPhone,
}) => {
	const stock = await stockKitchen(api);
	const { id } = await saveDraft(api, describeConsumption(stock, "2"));
	const page = await openPhone(facility.merchandiser, `/drafts/${id}`);
	await page.route("**/post", async (route) => {
		await route.fetch();
		await route.abort();
	});

	await getButton(page, "Post").click();

	await expect(page.getByText("Document posted")).toBeVisible();
	expect(await getKitchenQty(api, stock)).toBe("8");
});

test("an offline edit that conflicts shows both versions, and the chosen one is saved", async ({
	facility,
	api,
	openPhone,
}) => {
	const draft = await saveDraft(api, describeConsumption(await stockKitchen(api), "2"));
	const page = await openPhone(facility.merchandiser, `/drafts/${draft.id}`);
	await getButton(page, "Halibut fillet").click();
	await setOffline(page, true);
	await page.getByLabel("Quantity").fill("3");
	await getButton(page, "Save").click();
	await api.put(`/documents/${draft.id}`, { ...draft, lines: [{ ...draft.lines[0], qty: "5" }] });
	await setOffline(page, false);

	await getButton(page, "Your changes were not accepted").click();
	await getButton(page, "Fix").click();
	await expect(page.getByText(/Halibut fillet\s3\skg/)).toBeVisible();
	await expect(page.getByText(/Halibut fillet\s5\skg/)).toBeVisible();
	await getButton(page, "Keep mine").click();

	await expect(page.getByText("Everything is sent")).toBeVisible();
	expect((await api.get(`/documents/${draft.id}`)).lines).toMatchObject([{ qty: "3" }]);
});

for (const [answer, expectedQty] of [
	["Before the count", "7"],
	["After the count", "5"],
]) {
	test(`a write-off of 2 kg "${answer}" of 7 kg leaves ${expectedQty} kg`, async ({
		facility,
		api,
		openPhone,
	}) => {
		const stock = await stockKitchen(api, { date: COUNT_EVE });
		const count = await saveDraft(api, {
			type: "stocktake",
			date: COUNT_DAY,
			store_to_id: stock.kitchen.id,
		});
		await api.put(`/documents/${count.id}/count-entries/${randomUUID()}`, {
			item_id: stock.halibut.id,
			qty: "7",
			counted_at: `${COUNT_DAY}T15:00:00+03:00`,
		});
		await api.post(`/documents/${count.id}/post`, {});
		const { id } = await saveDraft(api, { ...describeConsumption(stock, "2"), date: COUNT_DAY });
		const page = await openPhone(facility.merchandiser, `/drafts/${id}`);

		await getButton(page, "Post").click();
		await expect(page.getByText("Counted that day at 15:00: Halibut fillet.")).toBeVisible();
		await getButton(page, answer).click();

		await expect(page.getByText("Document posted")).toBeVisible();
		expect(await getKitchenQty(api, stock)).toBe(expectedQty);
	});
}

test("a second copy of a delivery is linked to the first, which gains its photo", async ({
	facility,
	api,
	openPhone,
}) => {
	const { first, draft } = await saveDuplicate(facility.manager);
	const page = await openPhone(facility.merchandiser, `/drafts/${draft.id}`);

	await getButton(page, /^Post$/).click();
	await getButton(page, "Link to the first one").click();

	await expect(getButton(page, "Накладная 418.jpg")).toBeVisible();
	await expect(getButton(page, "Копия водителя.jpg")).toBeVisible();
	expect((await api.get("/documents")).items).toMatchObject([{ id: first.id, state: "posted" }]);
});

test("an original photo is zoomed by a double tap and shared under its name", async ({
	facility,
	openPhone,
}) => {
	const { first } = await saveDuplicate(facility.manager);
	const page = await openPhone(facility.accountant, `/documents/${first.id}`);
	await getButton(page, "Накладная 418.jpg").click();
	const viewer = page.getByRole("dialog");
	const photo = viewer.getByRole("img", { name: "Накладная 418.jpg" });
	const getWidth = async () => (await photo.boundingBox()).width;
	await expect(viewer.getByRole("progressbar")).toBeHidden();
	const fittedWidth = await getWidth();

	await photo.dblclick();
	await expect.poll(getWidth).toBeCloseTo(3 * fittedWidth);
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		getButton(viewer, "Share").click(),
	]);

	expect(download.suggestedFilename()).toBe("Накладная 418.jpg");
});
