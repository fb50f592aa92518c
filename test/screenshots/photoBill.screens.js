import { BLANK_PHOTO, fetchWaybillPhoto } from "../e2e/support/paper";
import { chooseFiles, connectApi, expect, setOffline, test } from "./support";

const RECOGNITION = { timeout: 60_000 };

test("review", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager, "/photo-bills");
	const ready = page.getByText(t("photoBill:status.done"));
	await expect(ready).toBeVisible(RECOGNITION);
	await capture(page, "list");

	await ready.click();
	await expect(page.getByRole("img", { name: /33%/ })).toBeVisible();
	await capture(page, "review");
	await page.getByText(t("photoBill:header.match")).click();
	await capture(page, "review-header");
	await page.getByRole("button", { name: t("actions.more") }).click();
	await capture(page, "menu");
});

test("from the photo to the review", async ({ facility, openPhone, capture, t }) => {
	const photo = await fetchWaybillPhoto();
	const page = await openPhone(facility.manager, "/photo-bills");
	const getButton = (key) => page.getByRole("button", { name: t(key) }).last();
	await expect(page.getByText(t("photoBill:list.emptyTitle"))).toBeVisible();
	await capture(page, "empty");

	await setOffline(page, true);
	await chooseFiles(getButton("photoBill:sources.camera"), BLANK_PHOTO);
	await expect(page.getByText(t("photoBill:progress.offline"))).toBeVisible();
	await capture(page, "offline");

	await setOffline(page, false);
	await expect(page.getByText(t("photoBill:failure.title"))).toBeVisible(RECOGNITION);
	await capture(page, "unreadable");

	await getButton("photoBill:pages.retake").click();
	await capture(page, "sources");
	await chooseFiles(getButton("photoBill:sources.camera"), photo);
	await capture(page, "progress");
	await expect(page.getByText(t("photoBill:review.title"))).toBeVisible(RECOGNITION);
	await capture(page, "new-supplier");

	await getButton("photoBill:review.save").click();
	await expect
		.poll(async () => (await connectApi(facility.manager).get("/documents")).items)
		.toHaveLength(1);
	await page.goto("/photo-bills");
	await chooseFiles(getButton("photoBill:sources.camera"), photo);
	await getButton("photoBill:pages.add").click();
	await chooseFiles(getButton("photoBill:sources.camera"), BLANK_PHOTO);
	await expect(page.getByText(t("photoBill:pages.unreadable", { pages: 2 }))).toBeVisible(
		RECOGNITION,
	);
	await capture(page, "duplicate");
	await getButton("photoBill:duplicate.link").click();
	await expect(page.getByText(t("photoBill:duplicate.linked"))).toBeVisible();
	await capture(page, "linked");
});
