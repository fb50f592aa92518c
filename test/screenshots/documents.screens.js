import { getDay, postDocument, saveDraft } from "../e2e/support/documents";
import { connectApi, expect, getTopButton, setOffline, test } from "./support";

test.use({ facilityOptions: async ({ locale }, use) => use({ language: locale }) });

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
	await expect(getTopButton(page, posted)).toBeVisible();
	await capture(page, "list");
	await getTopButton(page, t("documents:list.new")).click();
	await capture(page, "new");
	await getTopButton(page, t("actions.close")).click();
	await page.getByRole("searchbox").fill("Юдзу");
	await expect(page.getByText(t("documents:list.noMatches"))).toBeVisible();
	await capture(page, "no-matches");

	await page.goto("/documents?type=receipt&state=posted");
	await page.getByRole("button", { name: posted }).nth(1).click();
	await expect(getTopButton(page, t("documents:commands.repeat"))).toBeVisible();
	await capture(page, "detail");

	await page.goto("/stock");
	await expect(getTopButton(page, "₽")).toBeVisible();
	await capture(page, "stock");

	await page.goto("/lock-date");
	await getTopButton(page, t("documents:lockDate.lastMonth")).click();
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
	await getTopButton(page, t("actions.save")).click();
	await getTopButton(page, items[2].name).scrollIntoViewIfNeeded();
	await capture(page, "pack-question");

	await getTopButton(page, items[2].name).click();
	await capture(page, "line");
	await page.getByLabel(t("documents:line.amount")).fill("121932582.59");
	await capture(page, "line-large-amount");
	await page.getByLabel(t("documents:shortage.accepted")).fill("30");
	await getTopButton(page, t("actions.save")).click();
	await page.getByLabel(t("documents:shortage.reason")).scrollIntoViewIfNeeded();
	await capture(page, "line-invalid");
	await getTopButton(page, t("actions.close")).click();
	await capture(page, "line-discard");

	await page.goto("/drafts?type=receipt");
	await expect(page.getByText(t("documents:editor.emptyTitle"))).toBeVisible();
	await capture(page, "receipt-empty");
	await getTopButton(page, t("documents:header.more")).click();
	await getTopButton(page, t("documents:header.movedAt")).click();
	await capture(page, "movement-time");
	await getTopButton(page, t("actions.close")).click();
	await getTopButton(page, t("documents:header.supplier_id")).click();
	await capture(page, "supplier-picker");
	await getTopButton(page, t("documents:picker.newSupplier")).click();
	await page.getByLabel(t("documents:picker.name")).fill(supplier.name);
	await page.getByLabel(t("documents:picker.taxId")).fill("1234567890");
	await getTopButton(page, t("documents:picker.createSupplier")).click();
	await capture(page, "new-supplier");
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
	await expect(getTopButton(page, items[0].name)).toBeVisible();
	await capture(page, "transfer");
	await getTopButton(page, t("documents:commands.post")).click();
	await expect(page.getByText(t("documents:negativeStock.title"))).toBeVisible();
	await capture(page, "negative-stock");
	await getTopButton(page, t("documents:posting.back")).click();
	await getTopButton(page, t("documents:editor.addItem")).click();
	await capture(page, "item-picker");
	await page.getByRole("searchbox").fill("Юдзу");
	await capture(page, "item-picker-empty");
	await getTopButton(page, "Юдзу").click();
	await capture(page, "new-item");
	await page.goto(`/drafts?type=consumption&storeId=${demo.stores.kitchen}&itemId=${items[2].id}`);
	await expect(page.getByLabel(t("documents:line.qty"))).toBeFocused();
	await capture(page, "new-line");

	const [recipe] = (await api.get("/recipes")).items;
	await page.goto("/drafts?type=production");
	await page.getByRole("searchbox").fill(recipe.dish_name);
	await getTopButton(page, recipe.dish_name).click();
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
	await getTopButton(page, items[0].name).click();
	await setOffline(page, true);
	await page.getByLabel(t("documents:line.qty")).fill("0.4");
	await getTopButton(page, t("actions.save")).click();
	await capture(page, "editor-offline");
	await page.goto("/sync");
	await expect(getTopButton(page, t("sync:sendNow"))).toBeVisible();
	await capture(page, "sync-waiting");

	await api.put(`/documents/${draft.id}`, { ...draft, reason: "spoilage" });
	await setOffline(page, false);
	await expect(getTopButton(page, t("sync:fix"))).toBeVisible();
	await capture(page, "sync-refused");
	await getTopButton(page, t("sync:fix")).click();
	await expect(getTopButton(page, t("sync:conflict.keepMine"))).toBeVisible();
	await capture(page, "conflict");
	await getTopButton(page, t("sync:conflict.keepTheirs")).click();
	await capture(page, "conflict-discard");
});

/** Returns the fields of a receipt without a supplier, for a facility that has no records. */
async function describeReceipt(api, facility, t) {
	const item = await api.post("/items", { name: t("documents:line.item"), unit: "kg" });
	const lines = [{ item_id: item.id, qty: "5", price: "423" }];
	return { type: "receipt", number: "58", store_to_id: facility.stores.kitchen, lines };
}

test("cancelling", async ({ facility, api, openPhone, capture, t }) => {
	const { id } = await postDocument(api, await describeReceipt(api, facility, t));
	const page = await openPhone(facility.manager, `/documents/${id}`);
	await getTopButton(page, t("actions.more")).click();
	await capture(page, "menu");
	await getTopButton(page, t("actions.close")).click();
	await getTopButton(page, t("documents:commands.cancel")).click();
	await capture(page, "cancel");
	await getTopButton(page, t("documents:commands.cancelConfirm")).click();
	await expect(getTopButton(page, t("documents:commands.repost"))).toBeVisible();
	await page.getByText(t("documents:history.created")).scrollIntoViewIfNeeded();
	await capture(page, "cancelled");
});

test("a Post that stops", async ({ facility, api, openPhone, capture, t }) => {
	const receipt = await describeReceipt(api, facility, t);
	const { id } = await saveDraft(api, { ...receipt, printed_total: "2500" });
	const page = await openPhone(facility.merchandiser, `/drafts/${id}`);
	await getTopButton(page, t("documents:commands.post")).click();
	await capture(page, "missing-field");

	const consumption = { type: "consumption", store_from_id: facility.stores.kitchen };
	const draft = await saveDraft(api, { ...consumption, lines: receipt.lines });
	await page.goto(`/drafts/${draft.id}`);
	await getTopButton(page, t("documents:commands.post")).click();
	await expect(page.getByText(t("documents:negativeStock.needsManager"))).toBeVisible();
	await capture(page, "needs-manager");

	const problems = {
		"count-order": {
			code: "count_order_required",
			params: { counted_at: new Date().toISOString(), item_names: [t("documents:line.item")] },
		},
		"period-locked": { code: "period_locked", params: { lock_date: getDay(0) } },
	};
	for (const [name, json] of Object.entries(problems)) {
		await getTopButton(page, t("actions.close")).click();
		await page.route("**/post", (route) => route.fulfill({ status: 409, json }));
		await getTopButton(page, t("documents:commands.post")).click();
		await expect(page.getByRole("dialog")).toBeVisible();
		await capture(page, name);
	}
});

test("an unavailable document", async ({ facility, openPhone, capture, t }) => {
	const path = `/documents/${crypto.randomUUID()}`;
	const page = await openPhone(facility.manager, path);
	await expect(page.getByText(t("documents:detail.deletedTitle"))).toBeVisible();
	await capture(page, "deleted");

	await page.route(`**/v1${path}`, () => {});
	await page.reload();
	await expect(
		page.getByRole("heading", { name: t("documents:detail.title"), exact: true }),
	).toBeVisible();
	await capture(page, "loading");

	await page.unroute(`**/v1${path}`);
	await setOffline(page, true);
	await page.reload();
	await expect(page.getByText(t("states.offlineMessage"))).toBeVisible();
	await capture(page, "offline");
});
