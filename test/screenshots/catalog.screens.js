import { expect, test } from "./support";

test("recipe cards", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager, "/recipes");
	await expect(page.getByText(t("recipes:per_pcs")).first()).toBeVisible();
	await capture(page, "list");

	await page
		.getByRole("searchbox")
		.fill(demo.manager.profile.employee.name.match(/[a-z]/) ? "Caesar salad" : "Салат цезарь");
	await page.getByText(t("recipes:per_pcs")).first().click();
	await capture(page, "card");
	await page.getByText(t("catalog:nutrients.carbs")).scrollIntoViewIfNeeded();
	await capture(page, "card-nutrition");

	await page.getByRole("button", { name: t("actions.edit") }).click();
	await capture(page, "card-editor");
	await page.getByLabel(t("recipes:net")).first().fill("900");
	await page.getByRole("button", { name: t("actions.save") }).click();
	await capture(page, "card-refused");
	await page.getByRole("button", { name: t("actions.back") }).click();
	await capture(page, "discard");
});

test("items", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager, "/items");
	await expect(page.getByRole("searchbox")).toBeVisible();
	await capture(page, "items");

	await page.getByRole("searchbox").fill("33%");
	await page.getByRole("button", { name: /33%/ }).click();
	await capture(page, "item-editor");
	await page.getByText(t("catalog:item.archivedHint")).scrollIntoViewIfNeeded();
	await capture(page, "item-nutrition");
});

test("suppliers", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager, "/suppliers");
	await expect(page.getByRole("searchbox")).toBeVisible();
	await capture(page, "suppliers");

	await page.getByRole("button", { name: /0099010012/ }).click();
	await page.getByLabel(t("documents:picker.taxId")).fill("0099010013");
	await page.getByRole("button", { name: t("actions.save") }).click();
	await capture(page, "supplier-refused");
});

test("no recipe cards", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager, "/recipes");
	await expect(page.getByText(t("recipes:emptyTitle"))).toBeVisible();
	await capture(page, "empty");
});
