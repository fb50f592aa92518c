import { scanCode } from "../e2e/support/devices";
import { getDay, postDocument, saveDraft } from "../e2e/support/documents";
import { connectApi, expect, getButton, scrollContent, setOffline, test } from "./support";

const LONG_NAMES = {
	en: {
		item: "Extra virgin cold-pressed unfiltered olive oil, protected designation of origin",
		supplier: "North-Western Agro-Industrial Trading and Purchasing Company LLC",
	},
	ru: {
		item: "Масло оливковое нерафинированное первого холодного отжима высококачественное",
		supplier: "ООО «Северо-Западная агропромышленная торгово-закупочная компания»",
	},
};

test.use({ facilityOptions: async ({ locale }, use) => use({ language: locale }) });

test("long names and large sums", async ({ facility, locale, openPhone, capture, t }) => {
	const api = connectApi(facility.manager);
	const item = await api.post("/items", {
		name: LONG_NAMES[locale].item,
		unit: "l",
		min_stock: "25000",
	});
	const supplier = await api.post("/suppliers", { name: LONG_NAMES[locale].supplier });
	const receipt = {
		type: "receipt",
		supplier_id: supplier.id,
		store_to_id: facility.stores.kitchen,
		lines: [{ item_id: item.id, qty: "12345.678", price: "9876.54", vat_rate: "22" }],
	};
	const posted = await postDocument(api, {
		...receipt,
		number: "0000-00012345/2",
		date: getDay(1),
	});
	const draft = await saveDraft(api, { ...receipt, number: "0000-00012346/2" });
	const { summary: count } = await api.post("/stocktakes", {
		id: crypto.randomUUID(),
		store_id: facility.stores.kitchen,
	});
	await api.put(`/documents/${count.id}/count-entries/${crypto.randomUUID()}`, {
		item_id: item.id,
		qty: "1234.567",
		counted_at: new Date().toISOString(),
	});
	const paths = {
		list: "/documents",
		detail: `/documents/${posted.id}`,
		draft: `/drafts/${draft.id}`,
		stock: "/stock",
		count: `/stocktakes/${count.id}`,
		differences: `/stocktakes/${count.id}/review`,
		purchases: "/analytics/purchases_by_item",
		balance: "/analytics/stock_balance",
		reorder: "/reorder",
	};
	const page = await openPhone(facility.manager);
	for (const [name, path] of Object.entries(paths)) {
		await page.goto(path);
		const longName = name === "list" ? supplier.name : item.name;
		await expect(page.getByText(longName).first()).toBeVisible();
		await capture(page, `long-${name}`);
		if (path.startsWith("/analytics")) {
			await scrollContent(page);
			await capture(page, `long-${name}-end`);
		}
	}

	await page.goto(paths.draft);
	await page.getByText(item.name).click();
	await expect(page.getByLabel(t("documents:line.qty"))).toBeVisible();
	await capture(page, "long-line");
});

test("a draft's details with an unmatched line", async ({ facility, openPhone, capture, t }) => {
	const { id } = await saveDraft(connectApi(facility.manager), {
		type: "receipt",
		store_to_id: facility.stores.kitchen,
		lines: [{ raw_text: "Сыр Моцарелла", qty: "8", unit: "кг", price: "827.5" }],
	});
	const page = await openPhone(facility.manager, `/documents/${id}`);
	const matchButton = getButton(page, t("documents:commands.matchLines"));
	await expect(matchButton).toBeVisible();
	await capture(page, "unmatched-detail");

	await matchButton.click();
	await expect(page.getByText(t("documents:mapping.question"))).toBeVisible();
});

test("loading, failed and offline", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager, "/analytics");
	const openReport = (kind) => page.getByText(t(`analytics:kinds.${kind}.hint`)).click();
	await page.route("**/v1/reports/abc*", () => {});
	await openReport("abc");
	await capture(page, "loading");

	await page.goBack();
	await page.route("**/v1/reports/sales*", (route) =>
		route.fulfill({ status: 500, json: { code: "internal_error" } }),
	);
	await openReport("sales");
	await expect(page.getByText(t("states.errorTitle"))).toBeVisible();
	await capture(page, "failed");

	await page.goBack();
	await setOffline(page, true);
	await openReport("stock_balance");
	await expect(page.getByText(t("states.offlineMessage"))).toBeVisible();
	await capture(page, "offline");
});

test("empty lists", async ({ facility, openPhone, capture, t }) => {
	const emptyTitleKeys = {
		documents: "documents:list.emptyTitle",
		stock: "documents:stock.emptyTitle",
		reorder: "analytics:reorder.emptyTitle",
		items: "catalog:items.emptyTitle",
		suppliers: "catalog:suppliers.emptyTitle",
		sync: "sync:emptyMessage",
	};
	const page = await openPhone(facility.manager);
	for (const [path, key] of Object.entries(emptyTitleKeys)) {
		await page.goto(`/${path}`);
		await expect(page.getByText(t(key))).toBeVisible();
		await capture(page, `empty-${path}`);
	}
});

test("a barcode that a colleague linked first", async ({ facility, openPhone, capture, t }) => {
	const barcode = "4600000000015";
	const gtin = barcode.padStart(14, "0");
	const api = connectApi(facility.manager);
	await api.post("/items", { name: "Сливки 33%", unit: "l" });
	const otherItem = await api.post("/items", { name: "Сливки 20%", unit: "l" });
	const page = await openPhone(facility.merchandiser, "/direct-note");
	await page.getByRole("tab", { name: t("stocktake:modes.scanner") }).click();
	await scanCode(page, barcode);
	await page.getByText("Сливки 33%").click();
	await setOffline(page, true);
	await getButton(page, t("barcodes:link.save")).click();
	await expect(page.getByRole("dialog")).toHaveCount(0);

	await api.put(`/barcode-links/${gtin}`, { item_id: otherItem.id, pack_qty: "0.5" });
	await setOffline(page, false);
	await page.goto("/sync");
	await getButton(page, t("sync:fix")).click();

	await expect(page.getByText(t("barcodes:conflict.own"))).toBeVisible();
	await capture(page, "barcode-conflict");
});
