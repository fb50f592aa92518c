import { getDay, saveDraft } from "../e2e/support/documents";
import {
	chooseFiles,
	connectApi,
	createCsvFile,
	expect,
	getButton,
	getExactButton,
	scrollContent,
	setOffline,
	test,
} from "./support";

const KINDS = [
	"purchases_by_item",
	"purchases_by_supplier",
	"stock_balance",
	"product_movement",
	"sales",
	"abc",
];

test.use({ facilityOptions: async ({ locale }, use) => use({ language: locale }) });

test("reports", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager, "/analytics");
	const exportButton = getButton(page, t("analytics:export.title"));
	await expect(page.getByText(t("analytics:kinds.abc.hint"))).toBeVisible();
	await capture(page, "picker");

	for (const kind of KINDS) {
		await page.goto(`/analytics/${kind}`);
		await expect(exportButton).toBeVisible();
		await capture(page, kind);
		await scrollContent(page, 400);
		await capture(page, `${kind}-rows`);
	}
	await getButton(page, t("analytics:sort.title")).click();
	await capture(page, "sort");
	await getButton(page, t("actions.close")).click();
	await exportButton.click();
	await capture(page, "export");

	const { items } = await connectApi(demo.manager).get("/findings");
	const { item_id } = items.find(({ kind }) => kind === "price_rise");
	await page.goto(`/analytics/purchases_by_item?period=last_90_days&item_id=${item_id}`);
	await expect(exportButton).toBeVisible();
	await capture(page, "price-history");
	await scrollContent(page, 500);
	await capture(page, "price-history-rows");
	await page.goto(
		`/analytics/product_movement?period=last_14_days&item_id=${item_id}&store_id=${demo.stores.kitchen}`,
	);
	await expect(exportButton).toBeVisible();
	await capture(page, "item-movement");
	await scrollContent(page, 400);
	await capture(page, "item-movement-rows");

	await scrollContent(page, -400);
	await setOffline(page, true);
	await capture(page, "offline");
	await getButton(page, /–/).click();
	await capture(page, "period");
});

test("no sales", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager, "/analytics/sales");
	await expect(page.getByText(t("analytics:report.emptyTitle"))).toBeVisible();
	await capture(page, "empty");
});

test("lists", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager, "/reorder");
	await expect(getButton(page, t("analytics:reorder.share"))).toBeVisible();
	await capture(page, "reorder");

	await page.goto("/month-end");
	await expect(page.getByText(t("analytics:monthEnd.negative_balances.title"))).toBeVisible();
	await capture(page, "month-end");
});

test("an unfinished month", async ({ facility, api, openPhone, capture, t }) => {
	const date = getDay(Number(getDay(0).slice(-2)));
	const item = await api.post("/items", { name: "Филе палтуса", unit: "kg" });
	const lines = [{ item_id: item.id, qty: "2.5" }];
	const consumption = { type: "consumption", date, store_from_id: facility.stores.bar, lines };
	await saveDraft(api, consumption);
	const { id } = await saveDraft(api, { ...consumption, reason: "spoilage" });
	await api.post(`/documents/${id}/post`, { confirm_negative_stock: true });
	const page = await openPhone(facility.manager, "/month-end");
	const balancesButton = getButton(page, t("analytics:monthEnd.negative_balances.open"));
	await expect(balancesButton).toBeVisible();
	await capture(page, "month-end-unfinished");

	await balancesButton.click();
	await capture(page, "negative-balances");

	await getButton(page, t("actions.close")).click();
	await getButton(page, t("analytics:monthEnd.lock", { date: "" }).trim()).click();
	await capture(page, "lock");

	await getButton(page, t("analytics:monthEnd.confirmAnyway")).click();
	await expect(page.getByRole("alert")).toContainText(t("analytics:monthEnd.locked", { date: "" }));
	await capture(page, "month-end-locked");
});

test("imports", async ({ demo, openPhone, capture, t }) => {
	const { items, filters } = await connectApi(demo.manager).get("/reports/sales");
	const page = await openPhone(demo.manager, "/imports/sales");
	const chooseButton = getExactButton(page, t("analytics:import.choose"));
	await expect(chooseButton).toBeVisible();
	await capture(page, "import");

	await chooseFiles(chooseButton, createCsvFile("till.csv", ["Dish;Revenue", "Soup;100"]));
	await expect(page.getByText(t("analytics:import.refused"))).toBeVisible();
	await capture(page, "import-refused");

	const rows = items.slice(0, 6).map(({ name }) => `${filters.from};${name};12;7 080,00`);
	const badRows = [
		`${filters.from};${items[0].name} XL;2;900`,
		`01/02/2026;${items[1].name};3;1500`,
	];
	await chooseFiles(
		chooseButton,
		createCsvFile("till.csv", ["Date;Dish;Qty;Revenue", ...rows, ...badRows]),
	);
	await expect(page.getByText(t("analytics:import.answers.day_first"))).toBeVisible();
	await capture(page, "import-preview");
	await page.getByText(t("analytics:import.sample")).scrollIntoViewIfNeeded();
	await capture(page, "import-problems");
});

test("an import of items", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager, "/imports/items");
	const rows = ["Name;Unit;Qty;Price", "Филе палтуса;kg;1200;12500", "Молоко 3,2%;l;24;89"];
	await chooseFiles(
		getExactButton(page, t("analytics:import.choose")),
		createCsvFile("items.csv", rows),
	);
	const saveButton = getButton(page, t("analytics:import.save", { count: 2 }));
	await expect(saveButton).toBeVisible();
	await capture(page, "import-items");

	await saveButton.click();
	await expect(page.getByText(t("analytics:import.items.done"))).toBeVisible();
	await capture(page, "import-done");
});
