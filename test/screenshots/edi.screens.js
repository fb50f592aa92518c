import { scanCode } from "../e2e/support/devices";
import { saveDraft } from "../e2e/support/documents";
import { createTransferFile } from "../e2e/support/edi";
import {
	chooseFiles,
	connectApi,
	createFacility,
	expect,
	getButton,
	setOffline,
	test,
} from "./support";

async function openInbox(openPhone, locale, role = "accountant") {
	const facility = await createFacility({
		language: locale,
		steps: ["catalog", "edi_connections", "edi_inbox"],
	});
	const page = await openPhone(facility[role], "/edi");
	await expect(getButton(page, "918")).toBeVisible();
	return { page, api: connectApi(facility.manager) };
}

test("inbox and bulk actions", async ({ locale, openPhone, capture, t }) => {
	const { page } = await openInbox(openPhone, locale);
	await capture(page, "inbox");

	await getButton(page, t("edi:inbox.select")).click();
	await page.getByRole("checkbox").nth(0).click();
	await page.getByRole("checkbox").nth(1).click();
	await capture(page, "selection");

	await getButton(page, t("edi:reject")).click();
	await getButton(page, t("edi:confirm.reject.submit")).click();
	await capture(page, "reject");

	await getButton(page, t("actions.cancel")).click();
	await page.getByRole("checkbox").nth(3).click();
	await getButton(page, t("edi:signCount", { count: 2 })).click();
	await capture(page, "sign");

	await getButton(page, t("actions.cancel")).click();
	await page.getByRole("checkbox").nth(2).click();
	await getButton(page, t("edi:createReceipts")).click();
	await expect(page.getByText(t("edi:errors.edi_no_delivery"))).toBeVisible();
	await capture(page, "results");

	await getButton(page, t("actions.done")).click();
	await setOffline(page, true);
	await getButton(page, "918").hover();
	await page.mouse.wheel(0, 2000);
	await capture(page, "inbox-offline");
});

test("documents and their codes", async ({ locale, openPhone, capture, t }) => {
	const { page, api } = await openInbox(openPhone, locale, "manager");
	const { items: documents } = await api.get("/edi-documents");
	const openDocument = async (number) => {
		await page.goto(`/edi/${documents.find((document) => document.number === number).id}`);
		await expect(page.getByText(t("edi:details.buyer"))).toBeVisible();
	};
	const numbers = {
		transfer: "4480",
		waybill: "T-77",
		"signing-failed": "1207",
		withdrawn: "20331",
	};
	for (const [name, number] of Object.entries(numbers)) {
		await openDocument(number);
		await capture(page, name);
	}

	await getButton(page, t("edi:marking.allCodes", { count: 48 })).click();
	await capture(page, "codes");

	await getButton(page, t("edi:scan.title")).click();
	await scanCode(page, "4600990100689");
	await expect(page.getByText(t("edi:scan.counted.title"))).toBeVisible();
	await capture(page, "scan");

	await openDocument("1207");
	await getButton(page, t("edi:links.choose.waybill")).scrollIntoViewIfNeeded();
	await capture(page, "suggested-link");

	await getButton(page, t("edi:links.choose.waybill")).click();
	await expect(getButton(page, "T-77")).toBeVisible();
	await capture(page, "link-picker");
});

test("without an operator", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.merchandiser, "/edi");
	await expect(page.getByText(t("edi:inbox.emptyNotConnected"))).toBeVisible();
	await capture(page, "empty");

	const file = createTransferFile({
		number: "15",
		lines: [{ name: "Сироп", qty: 2, amount: "1220", vat: "220" }],
	});
	const photo = { name: "scan.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7") };
	await chooseFiles(getButton(page, t("edi:import.action")), [file, photo]);
	await expect(page.getByText(t("edi:errors.edi_not_xml"))).toBeVisible();
	await capture(page, "import");

	await page.goto("/edi?signature=signed");
	await expect(page.getByText(t("edi:inbox.noMatches"))).toBeVisible();
	await capture(page, "no-matches");

	await page.route("**/v1/edi-documents?*", (route) =>
		route.fulfill({ status: 500, json: { code: "internal_error" } }),
	);
	await page.goto("/edi?signature=rejected");
	await expect(page.getByText(t("states.errorTitle"))).toBeVisible();
	await capture(page, "failed");
});

test("long names and a delivery that is already received", async ({
	facility,
	api,
	openPhone,
	capture,
	t,
}) => {
	const number = "0000-00012345/2";
	const name = "Масло оливковое нерафинированное первого холодного отжима высококачественное";
	const file = createTransferFile({
		number,
		lines: [{ name, qty: 12345, amount: "121932582.59", vat: "21987842.76" }],
	});
	const supplier = await api.post("/suppliers", { name: "Поставка", tax_id: "7700000016" });
	await saveDraft(api, { type: "receipt", number, date: "2025-08-14", supplier_id: supplier.id });
	const page = await openPhone(facility.merchandiser, "/edi");
	await chooseFiles(getButton(page, t("edi:import.action")), file);
	await expect(page.getByText(name)).toBeVisible();
	await capture(page, "long");

	await getButton(page, t("edi:createReceipt")).click();
	await expect(page.getByText(t("edi:duplicate.title"))).toBeVisible();
	await capture(page, "duplicate");
});
