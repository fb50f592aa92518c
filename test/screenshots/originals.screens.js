import { saveDuplicate } from "../e2e/support/documents";
import { expect, getTopButton, test } from "./support";

test.use({ facilityOptions: async ({ locale }, use) => use({ language: locale }) });

test("duplicate and originals", async ({ facility, openPhone, capture, t }) => {
	const { draft } = await saveDuplicate(facility.manager);
	const page = await openPhone(facility.manager, `/drafts/${draft.id}`);
	await getTopButton(page, t("documents:commands.post")).click();
	await expect(getTopButton(page, t("documents:duplicate.link"))).toBeVisible();
	await capture(page, "duplicate");

	await getTopButton(page, t("documents:duplicate.link")).click();
	await expect(getTopButton(page, "Копия водителя.jpg")).toBeVisible();
	await capture(page, "list");

	await getTopButton(page, "Накладная 418.jpg").click();
	await expect(page.getByRole("dialog").getByRole("progressbar")).toBeHidden();
	await capture(page, "photo");
	await getTopButton(page, t("documents:originals.zoomIn")).click();
	await capture(page, "zoomed");
});
