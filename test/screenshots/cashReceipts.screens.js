import { addReceipt, BLANK_PHOTO, buildReceiptCode } from "../e2e/support/paper";
import { chooseFiles, connectApi, expect, setOffline, test } from "./support";

test("fetched receipts", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager, "/cash-receipts");
	const getStatus = (status) => page.getByText(t(`cashReceipts:status.${status}`), { exact: true });
	await expect(getStatus("duplicate")).toBeVisible();
	await capture(page, "list");

	await getStatus("fetched").first().click();
	await page.getByRole("checkbox").last().click();
	await capture(page, "lines");
	await page.reload();
	await getStatus("failed").click();
	await capture(page, "failed");
});

test("adding receipts", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager, "/cash-receipts");
	const getButton = (key) => page.getByRole("button", { name: t(key), exact: true });
	await expect(page.getByText(t("cashReceipts:list.emptyTitle"))).toBeVisible();
	await capture(page, "empty");

	await addReceipt(connectApi(facility.manager), buildReceiptCode(7));
	await getButton("cashReceipts:sources.upload").click();
	await chooseFiles(getButton("photoBill:sources.gallery"), BLANK_PHOTO);
	await expect(page.getByText(t("photoBill:status.failed"))).toBeVisible({ timeout: 60_000 });
	await capture(page, "not-connected");

	await setOffline(page, true);
	await getButton("cashReceipts:sources.scan").click();
	await page.getByLabel("Simulated camera").fill(buildReceiptCode(8));
	await page.keyboard.press("Enter");
	await capture(page, "scanning-offline");

	await getButton("cashReceipts:sources.type").click();
	await getButton("cashReceipts:form.submit").click();
	await capture(page, "typing");
});
