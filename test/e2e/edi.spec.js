import { chooseFiles, expect, test } from "./support";
import { scanCode } from "./support/devices";
import { createTransferFile } from "./support/edi";
import { getButton } from "./support/locators";

const SYRUP = { name: "Сироп Ваниль 1 л", qty: 2, amount: "1220.00", vat: "220.00" };
const SAUCE = { name: "Соус Терияки 0,5", qty: 3, amount: "915.50", vat: "165.09" };

async function importAndCreateReceipt(page, file) {
	await page.goto("/edi");
	await chooseFiles(getButton(page, "Import XML or ZIP"), file);
	await getButton(page, "Create receipt").click();
}

async function postReceipt(page) {
	await getButton(page, /^Post$/).click();
	await expect(page.getByText("Document posted")).toBeVisible();
}

async function expectStock(page, syrupQty, sauceQty) {
	await page.goto("/stock");
	await expect(getButton(page, new RegExp(`Vanilla syrup.*${syrupQty}\\spcs`))).toBeVisible();
	await expect(getButton(page, new RegExp(`${SAUCE.name}.*${sauceQty}\\spcs`))).toBeVisible();
}

test("an imported УПД is mapped once, posted into stock and cancelled", async ({
	facility,
	api,
	openPhone,
}) => {
	await api.post("/items", { name: "Vanilla syrup", unit: "pcs" });
	const page = await openPhone(facility.merchandiser);

	await importAndCreateReceipt(page, createTransferFile({ number: "1", lines: [SYRUP, SAUCE] }));
	await expect(page.getByText("2 lines need your attention")).toBeVisible();
	await getButton(page, "Choose item").first().click();
	await getButton(page, "Vanilla syrup").click();
	await getButton(page, "Choose item").click();
	await getButton(page, "New item").click();
	await getButton(page, "Create item").click();
	await expect(page.getByText("2 lines · VAT 385.09")).toBeVisible();
	await postReceipt(page);
	await expectStock(page, 2, 3);

	await importAndCreateReceipt(page, createTransferFile({ number: "2", lines: [SAUCE, SYRUP] }));
	await postReceipt(page);
	await expectStock(page, 4, 6);

	const { items: receipts } = await api.get("/documents?type=receipt");
	const second = receipts.find(({ number }) => number === "2");
	expect(second).toMatchObject({ total: "2135.5", vat: "385.09", source: "edi" });
	const managerPage = await openPhone(facility.manager, `/documents/${second.id}`);
	await getButton(managerPage, "Cancel posting").click();
	await getButton(managerPage, "Cancel document").click();
	await expect(getButton(managerPage, "Post again")).toBeVisible();
	await expectStock(managerPage, 2, 3);
});

test("a file that is cut short gets a message that names the cause", async ({
	facility,
	openPhone,
}) => {
	const file = createTransferFile({ number: "1", lines: [SYRUP] });
	const page = await openPhone(facility.accountant, "/edi");

	await chooseFiles(getButton(page, "Import XML or ZIP"), {
		...file,
		buffer: file.buffer.subarray(0, 400),
	});

	await expect(page.getByText("The file is cut short.")).toBeVisible();
});

test.describe("connected to the simulators", () => {
	test.use({ facilityOptions: { steps: ["edi_connections", "edi_inbox"] } });

	test("acceptance 4: three awaiting documents are selected and signed", async ({
		facility,
		openPhone,
	}) => {
		const page = await openPhone(facility.accountant, "/edi");
		await getButton(page, "Any status").click();
		await page.getByRole("radio", { name: "Awaiting" }).click();
		await getButton(page, /^Select$/).click();
		await expect(page.getByRole("checkbox")).toHaveCount(3);

		await getButton(page, "Select all").click();
		await getButton(page, "Sign 3").click();
		await expect(page.getByText("61,150.50 ₽")).toBeVisible();
		await getButton(page, "Confirm and sign").click();

		for (const title of ["document No.\\s4480", "document No.\\s918", "waybill No.\\sT-77"]) {
			await expect(getButton(page, new RegExp(`${title}.*Signed`))).toBeVisible();
		}
	});

	test("acceptance 5: a withdrawn code shows in the badge, the document and a scan", async ({
		facility,
		api,
		openPhone,
	}) => {
		const page = await openPhone(facility.accountant, "/edi?has_marked=true");
		const { items: marked } = await api.get("/edi-documents?has_marked=true&signature=signed");
		const [withdrawn] = (await api.get(`/edi-documents/${marked[0].id}/mark-codes`)).items;

		await getButton(page, /Spring Water JSC.*1 of 48 withdrawn/).click();
		await expect(page.getByText(withdrawn.code)).toBeVisible();
		await expect(page.getByText("Withdrawn before signing", { exact: true })).toBeVisible();

		await getButton(page, "Scan a package").click();
		await scanCode(page, `]d2${withdrawn.code}93Xy1z`);
		await expect(page.getByText("In this document", { exact: true })).toBeVisible();
	});
});
