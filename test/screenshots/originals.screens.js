import { saveDuplicate } from "../e2e/support/documents";
import { expect, test } from "./support";

test("duplicate and originals", async ({ facility, openPhone, capture, t }) => {
	const { draft } = await saveDuplicate(facility.manager);
	const page = await openPhone(facility.manager, `/drafts/${draft.id}`);
	const getButton = (name) => page.getByRole("button", { name }).last();
	await getButton(t("documents:commands.post")).click();
	await expect(getButton(t("documents:duplicate.link"))).toBeVisible();
	await capture(page, "duplicate");

	await getButton(t("documents:duplicate.link")).click();
	await expect(getButton("Копия водителя.jpg")).toBeVisible();
	await capture(page, "list");

	await getButton("Накладная 418.jpg").click();
	await expect(page.getByRole("dialog").getByRole("progressbar")).toBeHidden();
	await capture(page, "photo");
	await getButton(t("documents:originals.zoomIn")).click();
	await capture(page, "zoomed");
});
