import { execFileSync } from "node:child_process";

import { chooseFiles, createCsvFile, expect, readSharedFile, setOffline, test } from "./support";
import { getDay, postDocument, saveDraft, stockKitchen } from "./support/documents";
import { getTopButton } from "./support/locators";

function waitUntilCached(page, queryName) {
	return page.waitForFunction(
		(name) => Object.keys(localStorage).some((key) => key.includes(name)),
		queryName,
	);
}

async function exportReport(page, formatName) {
	await getTopButton(page, "Export").click();
	return readSharedFile(getTopButton(page, formatName));
}

test("a manager goes from the Analytics tile through a sorted report to a document", async ({
	facility,
	api,
	openPhone,
}) => {
	const { kitchen } = await stockKitchen(api);
	const salt = await api.post("/items", { name: "Salt", unit: "kg" });
	const lines = [{ item_id: salt.id, qty: "50", price: "20" }];
	await postDocument(api, { type: "receipt", number: "77", store_to_id: kitchen.id, lines });
	const page = await openPhone(facility.manager);
	const rows = page.getByRole("button", { name: /kg × / });

	await getTopButton(page, /Analytics/).click();
	await getTopButton(page, /Purchases by item/).click();
	await expect(page.getByText("13,500 ₽", { exact: true })).toBeVisible();
	await expect(rows.first()).toContainText("Halibut fillet");

	await getTopButton(page, "Sort by").click();
	await page.getByRole("radio", { name: "Quantity" }).click();
	await expect(rows.first()).toContainText("Salt");

	await rows.first().click();
	await getTopButton(page, /Receipt No. 77/).click();
	await expect(page.getByText("Posted", { exact: true }).first()).toBeVisible();
});

test("a linked report keeps its filters and is readable offline after a restart", async ({
	facility,
	api,
	openPhone,
}) => {
	const { kitchen, bar, halibut } = await stockKitchen(api);
	const lines = [{ item_id: halibut.id, qty: "2.5" }];
	await postDocument(api, {
		type: "transfer",
		store_from_id: kitchen.id,
		store_to_id: bar.id,
		lines,
	});
	const link = `/analytics/product_movement?from=${getDay(3)}&to=${getDay(0)}&store_id=${kitchen.id}&item_id=${halibut.id}`;
	const page = await openPhone(facility.accountant, link);
	await expect(page.getByText("7.5 kg", { exact: true })).toBeVisible();
	await waitUntilCached(page, "product_movement");

	await setOffline(page, true);
	await page.reload();

	await expect(page.getByText("7.5 kg", { exact: true })).toBeVisible();
	await expect(getTopButton(page, /Kitchen → Bar/)).toContainText("−2.5 kg");
	await expect(page.getByText(/Offline. Updated/)).toBeVisible();
});

test("cached screens show their content while the server does not answer", async ({
	facility,
	api,
	openPhone,
}) => {
	await stockKitchen(api);
	await api.post("/items", { name: "Salt", unit: "kg", min_stock: "2" });
	const screens = [
		{
			path: "/analytics/purchases_by_item",
			queryName: "purchases_by_item",
			text: "Halibut fillet",
		},
		{ path: "/reorder", queryName: "reorder-list", text: "Salt" },
		{ path: "/month-end", queryName: "month-end", text: "Negative balances" },
		{ path: "/employees", queryName: "employees", text: facility.accountant.email },
	];
	const page = await openPhone(facility.manager);
	for (const { path, queryName } of screens) {
		await page.goto(path);
		await waitUntilCached(page, queryName);
	}

	await page.route("**/v1/**", () => {});

	for (const { path, text } of screens) {
		await page.goto(path);
		await expect(page.getByText(text).first()).toBeVisible();
	}
});

test("a merchandiser cannot open a report by its link", async ({ facility, openPhone }) => {
	const page = await openPhone(facility.merchandiser, "/analytics/sales");

	await expect(page.getByRole("heading", { name: "No access" })).toBeVisible();
});

test("another library reads typed cells and unchanged text from the spreadsheet", async ({
	facility,
	api,
	openPhone,
}) => {
	const sauce = await api.post("/items", { name: "=Соус _x0041_", unit: "kg" });
	for (const [number, amount, daysAgo] of [
		["000417", "1200.50", 1],
		["01\u001d21", "99.50", 2],
	]) {
		const lines = [{ item_id: sauce.id, qty: "1", amount }];
		await postDocument(api, {
			type: "receipt",
			date: getDay(daysAgo),
			number,
			store_to_id: facility.stores.kitchen,
			lines,
		});
	}
	const page = await openPhone(
		facility.accountant,
		`/analytics/purchases_by_item?item_id=${sauce.id}`,
	);
	await expect(getTopButton(page, /Clear filter: =Соус/)).toBeVisible();

	const input = await exportReport(page, /Spreadsheet/);

	const sheets = JSON.parse(
		execFileSync("go", ["-C", "server", "run", "./dev/readxlsx"], { input }),
	);
	const [itemRow, , totalRow] = sheets["Purchases by item"].slice(-3);
	const [latest, earlier] = sheets.Documents.slice(-2);
	expect(itemRow[0]).toMatchObject({ isText: true, value: sauce.name, formula: "" });
	expect(totalRow[4]).toMatchObject({ isText: false, value: "1300" });
	expect(latest[0]).toMatchObject({ isText: false, display: getDay(1) });
	expect([latest[2], earlier[2]]).toMatchObject([
		{ isText: true, value: "000417" },
		{ isText: true, value: "01\u001d21" },
	]);
	expect([latest.at(-1), earlier.at(-1)]).toMatchObject([
		{ isText: false, value: "1200.5" },
		{ isText: false, value: "99.5" },
	]);
});

test("imported balances print on PDF pages with repeating headers and one total", async ({
	facility,
	openPhone,
}) => {
	const names = Array.from({ length: 70 }, (_, index) => `<b>Item ${index + 100}`);
	const page = await openPhone(facility.manager, "/imports/items");
	await chooseFiles(
		getTopButton(page, "Choose a file"),
		createCsvFile("items.csv", [
			"Наименование;Ед. изм.;Остаток;Цена",
			...names.map((name) => `${name};кг;2;10,50`),
		]),
	);
	await getTopButton(page, "Import 70 rows").click();
	await expect(page.getByText("70 rows imported")).toBeVisible();
	await page.goto("/analytics/stock_balance");

	const html = await exportReport(page, /PDF/);

	const preview = await page.context().newPage();
	await preview.setContent(html.toString());
	const input = await preview.pdf({ format: "A4", landscape: true });
	const pages = execFileSync("pdftotext", ["-layout", "-", "-"], { input })
		.toString()
		.split("\f")
		.slice(0, -1);
	await expect(preview.locator("svg rect")).toHaveCount(5);
	expect(pages.length).toBeGreaterThan(1);
	expect(pages.filter((text) => !text.includes("Closing, ₽"))).toEqual([]);
	expect(names.filter((name) => !pages.join("").includes(name))).toEqual([]);
	expect(pages.join("").match(/Total.*1,470\.00/g)).toHaveLength(1);
});

test("a sales import names its bad row, asks about negative stock and fills the report", async ({
	facility,
	api,
	openPhone,
}) => {
	await stockKitchen(api);
	const page = await openPhone(facility.manager, "/analytics/sales");
	await getTopButton(page, "Import sales").click();

	await chooseFiles(
		getTopButton(page, "Choose a file"),
		createCsvFile("till.csv", [
			"Дата;Блюдо;Кол-во;Сумма",
			`${getDay(0)};halibut fillet;12;50 000,00`,
			`${getDay(0)};Pizza;1;600`,
		]),
	);
	await expect(page.getByText("Row 3 · Dish")).toBeVisible();
	await getTopButton(page, "Import 1 row").click();
	await expect(page.getByRole("dialog")).toContainText("2 kg");
	await getTopButton(page, /Post anyway/).click();
	await getTopButton(page, "Open the sales report").click();

	await expect(getTopButton(page, /Halibut fillet/)).toContainText("food cost 30%");
});

test("a draft receipt warns of a price more than 5% above the average", async ({
	facility,
	api,
	openPhone,
}) => {
	const { kitchen, halibut } = await stockKitchen(api);
	const lines = ["1312.50", "1400"].map((price) => ({ item_id: halibut.id, qty: "1", price }));
	const draft = await saveDraft(api, { type: "receipt", store_to_id: kitchen.id, lines });

	const page = await openPhone(facility.merchandiser, `/documents/${draft.id}`);

	await expect(page.getByText(/^Price up/)).toHaveText(["Price up 12% on the 90-day average"]);
});

test("the reorder list is shared as text without the unticked items", async ({
	facility,
	api,
	openPhone,
}) => {
	await api.post("/items", { name: "Salt", unit: "kg", min_stock: "2" });
	await api.post("/items", { name: "Sugar", unit: "kg", min_stock: "5" });
	const page = await openPhone(facility.manager, "/reorder");

	await page.getByRole("checkbox", { name: /Sugar/ }).click();
	const text = await readSharedFile(getTopButton(page, "Share the order"));

	expect(text.toString().split("\n").slice(2)).toEqual(["No supplier", "• Salt — 2\u00a0kg"]);
});

test("the month-end checklist ends in the lock date", async ({ facility, api, openPhone }) => {
	const lastDay = getDay(Number(getDay(0).slice(-2)));
	await saveDraft(api, { type: "receipt", date: lastDay });
	const page = await openPhone(facility.accountant, "/month-end");
	await expect(getTopButton(page, /Post or delete them/)).toContainText("1");

	await getTopButton(page, /Lock through/).click();
	await getTopButton(page, "Lock anyway").click();

	await expect(page.getByText(/Locked through/)).toBeVisible();
	expect(await api.get("/lock-date")).toEqual({ lock_date: lastDay });
});
