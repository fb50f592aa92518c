import { chooseFiles, connectApi, expect, setOffline, test } from "./support";

const KINDS = [
	"purchases_by_item",
	"purchases_by_supplier",
	"stock_balance",
	"product_movement",
	"sales",
	"abc",
];

const toFile = (text) => ({ name: "till.csv", mimeType: "text/csv", buffer: Buffer.from(text) });

test("reports", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager, "/analytics");
	const exportButton = page.getByRole("button", { name: t("analytics:export.title") });
	await expect(page.getByText(t("analytics:kinds.abc.hint"))).toBeVisible();
	await capture(page, "picker");

	for (const kind of KINDS) {
		await page.goto(`/analytics/${kind}`);
		await expect(exportButton).toBeVisible();
		await capture(page, kind);
	}
	await exportButton.click();
	await capture(page, "export");

	const { items } = await connectApi(demo.manager).get("/findings");
	const { item_id } = items.find(({ kind }) => kind === "price_rise");
	await page.goto(`/analytics/purchases_by_item?period=last_90_days&item_id=${item_id}`);
	await expect(exportButton).toBeVisible();
	await capture(page, "price-history");
	await page.goto(
		`/analytics/product_movement?period=last_14_days&item_id=${item_id}&store_id=${demo.stores.kitchen}`,
	);
	await expect(exportButton).toBeVisible();
	await capture(page, "item-movement");

	await setOffline(page, true);
	await capture(page, "offline");
	await page.getByRole("button", { name: /–/ }).click();
	await capture(page, "period");
});

test("no sales", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(facility.manager, "/analytics/sales");
	await expect(page.getByText(t("analytics:report.emptyTitle"))).toBeVisible();
	await capture(page, "empty");
});

test("lists", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager, "/reorder");
	await expect(page.getByRole("button", { name: t("analytics:reorder.share") })).toBeVisible();
	await capture(page, "reorder");

	await page.goto("/month-end");
	await expect(page.getByText(t("analytics:monthEnd.negative_balances.title"))).toBeVisible();
	await capture(page, "month-end");
	await page
		.getByRole("button", { name: t("analytics:monthEnd.lock").split("{")[0].trim() })
		.click();
	await capture(page, "lock");
});

test("imports", async ({ demo, openPhone, capture, t }) => {
	const { items, filters } = await connectApi(demo.manager).get("/reports/sales");
	const page = await openPhone(demo.manager, "/imports/sales");
	const chooseButton = page.getByRole("button", {
		name: t("analytics:import.choose"),
		exact: true,
	});
	await expect(chooseButton).toBeVisible();
	await capture(page, "import");

	await chooseFiles(chooseButton, toFile("Dish;Revenue\nSoup;100"));
	await expect(page.getByText(t("analytics:import.refused"))).toBeVisible();
	await capture(page, "import-refused");

	const rows = items.slice(0, 6).map(({ name }) => `${filters.from};${name};12;7 080,00`);
	const badRows = [
		`${filters.from};${items[0].name} XL;2;900`,
		`01/02/2026;${items[1].name};3;1500`,
	];
	await chooseFiles(
		chooseButton,
		toFile(["Date;Dish;Qty;Revenue", ...rows, ...badRows].join("\n")),
	);
	await expect(page.getByText(t("analytics:import.answers.day_first"))).toBeVisible();
	await capture(page, "import-preview");
	await page.getByText(t("analytics:import.sample")).scrollIntoViewIfNeeded();
	await capture(page, "import-problems");
});
