import { BLANK_PHOTO, createOversizedPhoto, fetchWaybillPhoto } from "../e2e/support/paper";
import { chooseFiles, connectApi, expect, getTopButton, setOffline, test } from "./support";

const RECOGNITION = { timeout: 60_000 };

test.use({ facilityOptions: async ({ locale }, use) => use({ language: locale }) });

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
	await getTopButton(page, t("actions.more")).click();
	await capture(page, "menu");
	await getTopButton(page, t("photoBill:discard.action")).click();
	await capture(page, "discard");
});

test("an unverified line and a server fault", async ({ demo, openPhone, capture, t }) => {
	const api = connectApi(demo.manager);
	const [{ id }] = (await api.get("/photo-bills")).items;
	const bill = await api.get(`/photo-bills/${id}`);
	const { draft, readings } = bill.result;
	Object.assign(draft.lines[0], { confidence: 0.6, is_verified: false });
	readings[0].derived_fields = ["qty"];
	draft.printed_total = "99999";
	const page = await openPhone(demo.manager);
	await page.route(`**/v1/photo-bills/${id}`, (route) => route.fulfill({ json: bill }));
	await page.goto(`/photo-bills/${id}`);
	await expect(page.getByText(t("photoBill:header.mismatch"))).toBeVisible();
	await capture(page, "mismatch");
	await getTopButton(page, t("photoBill:review.accept")).scrollIntoViewIfNeeded();
	await capture(page, "unverified-line");

	Object.assign(bill, { status: "failed", error: { code: "recognition_timeout", params: {} } });
	await page.reload();
	await expect(page.getByText(t("photoBill:errors.recognition_timeout"))).toBeVisible();
	await capture(page, "server-fault");
});

test("from the photo to the review", async ({ facility, openPhone, capture, t }) => {
	const photo = await fetchWaybillPhoto();
	const page = await openPhone(facility.manager, "/photo-bills");
	const getAction = (key) => getTopButton(page, t(key));
	await expect(page.getByText(t("photoBill:list.emptyTitle"))).toBeVisible();
	await capture(page, "empty");

	await setOffline(page, true);
	await chooseFiles(getAction("photoBill:sources.camera"), BLANK_PHOTO);
	await expect(page.getByText(t("photoBill:progress.offline"))).toBeVisible();
	await capture(page, "offline");

	await setOffline(page, false);
	await expect(page.getByText(t("photoBill:failure.title"))).toBeVisible(RECOGNITION);
	await capture(page, "unreadable");

	await getAction("photoBill:pages.retake").click();
	await capture(page, "sources");
	await chooseFiles(getAction("photoBill:sources.camera"), photo);
	await capture(page, "progress");
	await expect(page.getByText(t("photoBill:review.title"))).toBeVisible(RECOGNITION);
	await capture(page, "new-supplier");

	await getAction("actions.more").click();
	await getAction("photoBill:pages.add").click();
	await chooseFiles(getAction("photoBill:sources.gallery"), createOversizedPhoto());
	await expect(page.getByText(t("photoBill:errors.image_too_large"))).toBeVisible(RECOGNITION);
	await capture(page, "refused");
	await getAction("photoBill:failure.removeLast").click();
	await expect(page.getByText(t("photoBill:review.title"))).toBeVisible(RECOGNITION);

	await getAction("photoBill:review.save").click();
	await expect
		.poll(async () => (await connectApi(facility.manager).get("/documents")).items)
		.toHaveLength(1);
	await page.goto("/photo-bills");
	await chooseFiles(getAction("photoBill:sources.camera"), photo);
	await getAction("photoBill:pages.add").click();
	await chooseFiles(getAction("photoBill:sources.camera"), BLANK_PHOTO);
	await expect(page.getByText(t("photoBill:pages.unreadable", { pages: 2 }))).toBeVisible(
		RECOGNITION,
	);
	await capture(page, "duplicate");
	await getAction("photoBill:duplicate.link").click();
	await expect(page.getByText(t("photoBill:duplicate.linked"))).toBeVisible();
	await capture(page, "linked");
});
