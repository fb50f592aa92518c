import { chooseFiles, createFacility, expect, setOffline, test } from "./support";
import { scanCode } from "./support/devices";
import { getExactButton, getExactText } from "./support/locators";
import { addReceipt, buildReceiptCode, fetchReceiptsPdf } from "./support/paper";

const BACKGROUND_JOB = { timeout: 60_000 };
test.describe.configure({ timeout: 120_000 });
test.use({ facilityOptions: { steps: ["tax_service"] } });

test("acceptance 6: a PDF with four codes, one imported earlier, gives three fetched and a duplicate", async ({
	facility,
	api,
	openPhone,
}) => {
	const codes = [1, 2, 3, 4].map(buildReceiptCode);
	const { id } = await addReceipt(api, codes[0]);
	await api.post("/cash-purchases", { receipts: [{ id }] });
	const page = await openPhone(facility.merchandiser, "/cash-receipts");

	await getExactButton(page, "Upload").click();
	await chooseFiles(getExactButton(page, "PDF file"), await fetchReceiptsPdf(codes));

	await expect(page.getByText("Fetched", { exact: true })).toHaveCount(3, BACKGROUND_JOB);
	await expect(page.getByText("Duplicate", { exact: true })).toHaveCount(1);
	await getExactButton(page, "Confirm 3 purchases").click();
	await expect(page.getByText("3 draft purchases created")).toBeVisible();
	expect((await api.get("/documents?type=cash_purchase")).items).toHaveLength(4);
});

test("a code scanned offline is fetched later", async ({ facility, openPhone }) => {
	const page = await openPhone(facility.merchandiser, "/cash-receipts");
	await getExactButton(page, "Scan").click();
	await setOffline(page, true);
	await scanCode(page, buildReceiptCode(1));
	await expect(page.getByText("Saved on this phone", { exact: true })).toBeVisible();

	await setOffline(page, false);

	await expect(getExactText(page, "Fetched")).toBeVisible(BACKGROUND_JOB);
});

test("a personal line is left out, also after a restart", async ({ facility, api, openPhone }) => {
	await addReceipt(api, buildReceiptCode(1));
	const page = await openPhone(facility.merchandiser, "/cash-receipts");
	await getExactText(page, "Fetched").click(BACKGROUND_JOB);
	await page.getByRole("checkbox", { name: /Чеснок/ }).click();
	await expect(page.getByText("For the restaurant")).toBeVisible();

	await page.reload();
	await getExactButton(page, "Confirm 1 purchase").click();

	await expect(getExactButton(page, "Post")).toBeVisible();
	expect((await api.get("/documents")).items).toMatchObject([{ total: "890.5", line_count: 2 }]);
});

test("typed numbers without the tax service give a purchase with their total", async ({
	openPhone,
}) => {
	const { merchandiser } = await createFacility();
	const page = await openPhone(merchandiser, "/cash-receipts");

	await getExactButton(page, "Type in").click();
	await page.getByLabel("Fiscal drive (ФН)").fill("9999078900001234");
	await page.getByLabel("Document (ФД)").fill("77");
	await page.getByLabel("Fiscal sign (ФП)").fill("123456789");
	await page.getByLabel("Time").fill("0:00");
	await page.getByLabel("Total").fill("480,50");
	await getExactButton(page, "Add receipt").click();
	await getExactButton(page, "Confirm 1 purchase").click();

	await expect(getExactButton(page, "Add item")).toBeVisible();
	await expect(page.getByText(/480\.50/).last()).toBeVisible();
});
