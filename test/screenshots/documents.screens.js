import { saveDraft } from "../e2e/support/documents";
import { connectApi, expect, setOffline, test } from "./support";

function getButton(page, name) {
	return page.getByRole("button", { name }).last();
}

/** Returns three kilogram items that the demo kitchen has in stock, and a supplier. */
async function loadRecords(demo) {
	const api = connectApi(demo.manager);
	const { items: balances } = await api.get(`/stock?store_id=${demo.stores.kitchen}&limit=2000`);
	const { items } = await api.get("/items?limit=2000");
	const isStocked = ({ id, unit }) =>
		unit === "kg" && balances.some(({ item_id, qty }) => item_id === id && qty > 1);
	const [supplier] = (await api.get("/suppliers")).items;
	return { api, supplier, items: items.filter(isStocked).slice(0, 3) };
}

test("list, detail, stock and lock date", async ({ demo, openPhone, capture, t }) => {
	const posted = t("documents:documentStates.posted");
	const page = await openPhone(demo.manager, "/documents");
	await expect(getButton(page, posted)).toBeVisible();
	await capture(page, "list");
	await getButton(page, t("documents:list.new")).click();
	await capture(page, "new");

	await page.goto("/documents?type=receipt&state=posted");
	await page.getByRole("button", { name: posted }).nth(1).click();
	await expect(getButton(page, t("documents:commands.repeat"))).toBeVisible();
	await capture(page, "detail");

	await page.goto("/stock");
	await expect(getButton(page, "₽")).toBeVisible();
	await capture(page, "stock");

	await page.goto("/lock-date");
	await getButton(page, t("documents:lockDate.lastMonth")).click();
	await capture(page, "lock-date");
});

test("a receipt with lines to match", async ({ demo, openPhone, capture, t }) => {
	const { api, supplier, items } = await loadRecords(demo);
	const { id } = await saveDraft(api, {
		type: "receipt",
		number: "4471",
		supplier_id: supplier.id,
		store_to_id: demo.stores.kitchen,
		lines: [
			{
				raw_text: "Продукт фермерский охл. в/с",
				qty: "12",
				unit: "кг",
				price: "390",
				suggested_item_ids: [items[0].id, items[1].id],
			},
			{ item_id: items[1].id, raw_text: items[1].name, qty: "2", unit: "ящ.", price: "1068" },
			{
				item_id: items[2].id,
				qty: "24",
				price: "250",
				vat_rate: "10",
				accepted_qty: "22.6",
				shortage_reason: t("documents:shortage.reasons.damaged"),
			},
		],
	});
	const page = await openPhone(demo.manager, `/drafts/${id}`);
	await expect(page.getByText(t("documents:mapping.question"))).toBeVisible();
	await capture(page, "mapping");

	await getButton(page, items[2].name).click();
	await capture(page, "line");

	await page.goto("/drafts?type=receipt");
	await expect(page.getByText(t("documents:editor.emptyTitle"))).toBeVisible();
	await capture(page, "receipt-empty");
});

test("transfer and production", async ({ demo, openPhone, capture, t }) => {
	const { api, items } = await loadRecords(demo);
	const lines = [
		{ item_id: items[0].id, qty: "0.5" },
		{ item_id: items[1].id, qty: "500" },
	];
	const { id } = await saveDraft(api, {
		type: "transfer",
		store_from_id: demo.stores.kitchen,
		store_to_id: demo.stores.bar,
		lines,
	});
	const page = await openPhone(demo.manager, `/drafts/${id}`);
	await expect(getButton(page, items[0].name)).toBeVisible();
	await capture(page, "transfer");
	await getButton(page, t("documents:commands.post")).click();
	await expect(page.getByText(t("documents:negativeStock.title"))).toBeVisible();
	await capture(page, "negative-stock");
	await getButton(page, t("documents:posting.back")).click();
	await getButton(page, t("documents:editor.addItem")).click();
	await capture(page, "item-picker");
	await page.goto(`/drafts?type=consumption&storeId=${demo.stores.kitchen}&itemId=${items[2].id}`);
	await expect(page.getByLabel(t("documents:line.qty"))).toBeFocused();
	await capture(page, "new-line");

	const [recipe] = (await api.get("/recipes")).items;
	await page.goto("/drafts?type=production");
	await getButton(page, t("documents:header.recipe_id")).click();
	await page.getByRole("searchbox").fill(recipe.dish_name);
	await getButton(page, recipe.dish_name).click();
	await page.getByLabel(t("documents:header.portions")).fill("10");
	await expect(page.getByText(t("documents:editor.saved"))).toBeVisible();
	await capture(page, "production");
});

test("sync and an edit conflict", async ({ demo, openPhone, capture, t }) => {
	const { api, items } = await loadRecords(demo);
	const lines = [{ item_id: items[0].id, qty: "1" }];
	const draft = await saveDraft(api, {
		type: "consumption",
		store_from_id: demo.stores.kitchen,
		lines,
	});
	const page = await openPhone(demo.manager, `/drafts/${draft.id}`);
	await getButton(page, items[0].name).click();
	await setOffline(page, true);
	await page.getByLabel(t("documents:line.qty")).fill("0.4");
	await getButton(page, t("actions.save")).click();
	await capture(page, "editor-offline");
	await page.goto("/sync");
	await expect(getButton(page, t("sync:sendNow"))).toBeVisible();
	await capture(page, "sync-waiting");

	await api.put(`/documents/${draft.id}`, { ...draft, reason: "spoilage" });
	await setOffline(page, false);
	await expect(getButton(page, t("sync:fix"))).toBeVisible();
	await capture(page, "sync-refused");
	await getButton(page, t("sync:fix")).click();
	await expect(getButton(page, t("sync:conflict.keepMine"))).toBeVisible();
	await capture(page, "conflict");
});
