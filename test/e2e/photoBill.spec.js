import { chooseFiles, expect, setOffline, test } from "./support";
import { getExactButton } from "./support/locators";
import { BLANK_PHOTO, createOversizedPhoto, fetchWaybillPhoto } from "./support/paper";

const RECOGNITION = { timeout: 60_000 };
test.describe.configure({ timeout: 120_000 });

async function createItems(api, mozzarellaName) {
	await api.post("/items", { name: "Томаты", unit: "kg" });
	await api.post("/items", { name: "Молоко 3,2%", unit: "l" });
	await api.post("/items", { name: mozzarellaName, unit: "kg" });
}

test("acceptance 3: a known supplier's photo becomes one receipt, posted in four taps and the camera's two", async ({
	facility,
	api,
	openPhone,
}) => {
	await api.post("/suppliers", { name: "Northern Farm", tax_id: "7700000023" });
	await createItems(api, "Сыр Моцарелла");
	const page = await openPhone(facility.merchandiser);

	await page.getByRole("button", { name: /Photo bill/ }).click();
	await chooseFiles(getExactButton(page, "Take a photo"), await fetchWaybillPhoto());
	await expect(page.getByText("No. 418 · 8 Jan 2027 · to Kitchen")).toBeVisible(RECOGNITION);
	await expect(page.getByText("3 lines · VAT 1,155.91")).toBeVisible();
	await getExactButton(page, "Save draft receipt").click();

	const listDocuments = async () => (await api.get("/documents")).items;
	await expect
		.poll(listDocuments)
		.toMatchObject([
			{ state: "draft", total: "12715", line_count: 3, attachment_ids: [expect.any(String)] },
		]);
	await getExactButton(page, "Post").click();
	await expect.poll(listDocuments).toMatchObject([{ state: "posted" }]);
});

test("a photo taken offline is read later, and one tap maps its unknown line", async ({
	facility,
	api,
	openPhone,
}) => {
	await createItems(api, "Моцарелла");
	const photo = await fetchWaybillPhoto();
	const page = await openPhone(facility.merchandiser, "/photo-bills");
	await expect(page.getByText("Photograph a paper waybill")).toBeVisible();
	await setOffline(page, true);
	await chooseFiles(getExactButton(page, "Take a photo"), photo);
	await getExactButton(page, "Review later").click();
	await page.reload();
	await expect(page.getByText("Waiting for connection")).toBeVisible();

	await setOffline(page, false);
	await page.getByText("Ready for review").click(RECOGNITION);
	await expect(page.getByRole("img", { name: "Сыр Моцарелла" })).toBeVisible();
	await getExactButton(page, "Моцарелла").click();
	await getExactButton(page, "Save draft receipt").click();

	await expect
		.poll(async () => (await api.get("/documents")).items)
		.toMatchObject([{ unmapped_line_count: 0, supplier_id: expect.any(String) }]);
});

test("an unreadable photo says how to retake it and offers manual entry", async ({
	facility,
	api,
	openPhone,
}) => {
	const page = await openPhone(facility.merchandiser, "/photo-bills");

	await chooseFiles(getExactButton(page, "Take a photo"), BLANK_PHOTO);
	await expect(page.getByText(/Retake it in good light/)).toBeVisible(RECOGNITION);
	await getExactButton(page, "Enter by hand").click();

	await expect(getExactButton(page, "Add item")).toBeVisible();
	await expect
		.poll(async () => (await api.get("/documents")).items)
		.toMatchObject([{ type: "receipt", attachment_ids: [expect.any(String)] }]);
});

test("a queued image above the limit fails with its cause, and another file replaces it", async ({
	facility,
	openPhone,
}) => {
	const page = await openPhone(facility.merchandiser, "/photo-bills");
	await expect(page.getByText("Photograph a paper waybill")).toBeVisible();
	await setOffline(page, true);
	await chooseFiles(getExactButton(page, "Gallery"), createOversizedPhoto());
	await expect(getExactButton(page, "Review later")).toBeVisible();
	await setOffline(page, false);
	await expect(page.getByText(/larger than 60 megapixels/)).toBeVisible(RECOGNITION);

	await getExactButton(page, "Choose another file").click();
	await chooseFiles(getExactButton(page, "Gallery"), await fetchWaybillPhoto());

	await expect(page.getByText("Review bill")).toBeVisible(RECOGNITION);
});

test("a discarded bill leaves the list", async ({ facility, api, openPhone }) => {
	const page = await openPhone(facility.merchandiser, "/photo-bills");
	await chooseFiles(getExactButton(page, "Take a photo"), BLANK_PHOTO);
	await expect(getExactButton(page, "Enter by hand")).toBeVisible(RECOGNITION);

	await getExactButton(page, "More actions").click();
	await getExactButton(page, "Discard bill").click();
	await expect(page.getByText("Discard this bill?")).toBeVisible();
	await getExactButton(page, "Discard bill").last().click();

	await expect(page.getByText("Photograph a paper waybill")).toBeVisible();
	await expect.poll(async () => (await api.get("/photo-bills")).items).toEqual([]);
});
