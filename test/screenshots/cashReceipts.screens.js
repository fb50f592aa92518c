import { scanCode } from "../e2e/support/devices";
import {
	addReceipt,
	BLANK_PHOTO,
	buildReceiptCode,
	createOversizedPhoto,
} from "../e2e/support/paper";
import {
	chooseFiles,
	connectApi,
	expect,
	getExactButton,
	getExactText,
	setOffline,
	test,
} from "./support";

const RECOGNITION = { timeout: 60_000 };

test("fetched receipts", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager, "/cash-receipts");
	const getStatus = (status) => getExactText(page, t(`cashReceipts:status.${status}`));
	const closeSheet = () => getExactButton(page, t("actions.close")).click();
	await expect(getStatus("duplicate")).toBeVisible();
	await capture(page, "list");

	await getStatus("duplicate").click();
	await capture(page, "duplicate");
	await closeSheet();
	await getStatus("failed").click();
	await capture(page, "failed");
	await closeSheet();
	await getStatus("fetched").first().click();
	await page.getByRole("checkbox").last().click();
	await capture(page, "lines");
	await getExactButton(page, t("cashReceipts:remove.action")).click();
	await capture(page, "remove");
});

test("adding receipts", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager, "/cash-receipts");
	const getAction = (key) => getExactButton(page, t(key));
	await expect(page.getByText(t("cashReceipts:list.emptyTitle"))).toBeVisible();
	await capture(page, "empty");

	await addReceipt(connectApi(facility.manager), buildReceiptCode(7));
	await getAction("cashReceipts:sources.upload").click();
	await capture(page, "upload");
	await chooseFiles(getAction("photoBill:sources.gallery"), createOversizedPhoto());
	await expect(page.getByText(t("photoBill:errors.image_too_large"))).toBeVisible(RECOGNITION);
	await capture(page, "refused");

	await getAction("photoBill:failure.replace").click();
	await chooseFiles(getAction("photoBill:sources.gallery"), BLANK_PHOTO);
	await expect(page.getByText(t("cashReceipts:errors.cash_receipt_codes_not_found"))).toBeVisible(
		RECOGNITION,
	);
	await capture(page, "not-connected");

	await setOffline(page, true);
	await getAction("cashReceipts:sources.scan").click();
	await scanCode(page, buildReceiptCode(8));
	await capture(page, "scanning-offline");

	await getAction("cashReceipts:sources.type").click();
	await getAction("cashReceipts:form.submit").click();
	await capture(page, "typing");
});

test("a failed list and a denied camera", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager);
	await page.evaluate(() => localStorage.setItem("standIn.camera", "denied"));
	await page.route("**/v1/cash-receipts*", (route) =>
		route.fulfill({ status: 500, json: { code: "internal_error" } }),
	);
	await page.goto("/cash-receipts");
	await expect(page.getByText(t("states.errorTitle"))).toBeVisible();
	await capture(page, "list-failed");

	await getExactButton(page, t("cashReceipts:sources.scan")).click();
	await expect(page.getByText(t("permissions.camera.title"))).toBeVisible();
	await capture(page, "camera-denied");
});
