import { randomUUID } from "node:crypto";
import { expect, setOffline, test } from "./support";
import { dictatePhrase, scanCode } from "./support/devices";
import { getButton } from "./support/locators";

const DAIRY = [
	["Milk", "l", "20", "90"],
	["Butter", "kg", "4", "800"],
];

async function receiveItems(api, storeId, goods) {
	const lines = [];
	for (const [name, unit, qty, price] of goods) {
		const item = await api.post("/items", { name, unit });
		lines.push({ id: randomUUID(), item_id: item.id, qty, price });
	}
	const supplier = await api.post("/suppliers", { name: "Dairy" });
	const path = `/documents/${randomUUID()}`;
	const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);
	await api.put(path, {
		type: "receipt",
		date: yesterday,
		supplier_id: supplier.id,
		store_to_id: storeId,
		lines,
	});
	await api.post(`${path}/post`, {});
}

async function startListeningInKitchen(page) {
	await getButton(page, /^Kitchen/).click();
	await getButton(page, "Start listening").click();
}

async function openScannerInKitchen(page) {
	await getButton(page, /^Kitchen/)
		.first()
		.click();
	await page.getByRole("tab", { name: "Scanner" }).click();
}

async function linkScannedCode(page, itemName) {
	await page.getByRole("dialog").getByRole("button", { name: itemName }).click();
	await getButton(page, "Link barcode").click();
}

test("acceptance 7: a dictated line has its quantity, amount and price", async ({
	facility,
	api,
	openPhone,
}) => {
	await api.post("/items", { name: "Tomatoes", unit: "kg" });
	const page = await openPhone(facility.merchandiser, "/direct-note");

	await getButton(page, "Start listening").click({ delay: 700 });
	await dictatePhrase(page, "tomatoes five kilos two thousand one hundred fifteen");

	await expect(getButton(page, /^Tomatoes/)).toHaveText(/5\skg × 423\.00.*2,115\.00/);
	await getButton(page, "Save draft").click();
	await expect
		.poll(async () => (await api.get("/documents")).items)
		.toMatchObject([{ type: "direct_note", state: "draft", source: "voice", total: "2115" }]);
});

test("acceptance 8: a spoken sum shows its expression and transcript", async ({
	facility,
	api,
	openPhone,
}) => {
	await api.post("/items", { name: "Milk", unit: "l" });
	const page = await openPhone(facility.merchandiser, "/stocktakes");
	await startListeningInKitchen(page);

	await dictatePhrase(page, "milk 10 plus 2 plus 3");

	await expect(getButton(page, /^Milk/)).toHaveText(/10\+2\+3 = 15.*15\sL/);
	await expect(page.getByText("“milk 10 plus 2 plus 3”")).toBeVisible();
});

test("acceptance 9: a barcode linked on one phone is recognised on another", async ({
	facility,
	api,
	openPhone,
}) => {
	await api.post("/items", { name: "Milk", unit: "l" });
	const first = await openPhone(facility.manager, "/stocktakes");
	const second = await openPhone(facility.merchandiser, "/direct-note");
	await second.getByRole("tab", { name: "Scanner" }).click();
	await openScannerInKitchen(first);
	await scanCode(first, "041273005187");
	await linkScannedCode(first, /^Milk/);
	await expect.poll(async () => (await api.get("/barcode-links")).items).toHaveLength(1);

	await scanCode(second, "0041273005187");

	await expect(getButton(second, /^Milk · \+1\sL/)).toBeVisible();
});

test("weight barcodes scanned offline share one link and add up", async ({
	facility,
	api,
	openPhone,
}) => {
	await receiveItems(api, facility.stores.kitchen, [["Cheese", "kg", "3", "900"]]);
	const page = await openPhone(facility.merchandiser, "/stocktakes");
	await openScannerInKitchen(page);
	await expect(page.getByText("0 of 1 item")).toBeVisible();
	await setOffline(page, true);

	await scanCode(page, "2200417012506");
	await linkScannedCode(page, /^Cheese/);
	await expect(page.getByRole("dialog")).toHaveCount(0);
	await scanCode(page, "2200417008400");

	await expect(page.getByText("1.25+0.84 = 2.09")).toBeVisible();
	await setOffline(page, false);
	await expect.poll(async () => (await api.get("/barcode-links")).items).toHaveLength(1);
});

test("two phones, one offline, count one store while the kitchen works", async ({
	facility,
	api,
	openPhone,
}) => {
	const { kitchen } = facility.stores;
	await receiveItems(api, kitchen, DAIRY);
	const [milk] = (await api.get("/items")).items.filter(({ name }) => name === "Milk");
	async function consumeMilk(qty) {
		const [path, now] = [`/documents/${randomUUID()}`, new Date().toISOString()];
		const lines = [{ id: randomUUID(), item_id: milk.id, qty }];
		await api.put(path, {
			type: "consumption",
			date: now.slice(0, 10),
			occurred_at: now,
			store_from_id: kitchen,
			lines,
		});
		await api.post(`${path}/post`, {});
	}
	const online = await openPhone(facility.manager, "/stocktakes");
	const offline = await openPhone(facility.merchandiser, "/stocktakes");
	await expect
		.poll(() =>
			offline.evaluate(
				(id) => Object.values(localStorage).join().includes(`"id":"${id}"`),
				milk.id,
			),
		)
		.toBe(true);
	await expect(getButton(offline, /^Kitchen/)).toBeVisible();
	await setOffline(offline, true);

	await startListeningInKitchen(offline);
	await dictatePhrase(offline, "milk ten");
	await expect(offline.getByText("Offline. 1 entry is saved on this phone.")).toBeVisible();
	await consumeMilk("2");
	await startListeningInKitchen(online);
	await dictatePhrase(online, "milk five");
	await expect(getButton(online, /^Milk/)).toHaveText(/5\sL/);
	await consumeMilk("1");
	await setOffline(offline, false);

	await expect(offline.getByText("10+5 = 15")).toBeVisible();
	await expect(online.getByText("1 of 2 items · 2 people counting")).toBeVisible();
	await getButton(online, "Finish").click();
	await expect(getButton(online, /^Milk/)).toHaveText(/−270\.00\s₽−3\sL.*Moved during the count/);
	await getButton(online, "Post").click();
	await getButton(online, /^Leave and post/).click();
	await expect(offline.getByText("This count is finished")).toBeVisible();
	const stock = (await api.get(`/stock?store_id=${kitchen}`)).items;
	expect(stock.map(({ qty }) => qty).sort()).toEqual(["14", "4"]);
});

test("a count sheet is completed, recounted and posted with the rest zeroed", async ({
	facility,
	api,
	openPhone,
}) => {
	const { kitchen } = facility.stores;
	await receiveItems(api, kitchen, DAIRY);
	const id = randomUUID();
	const lines = [{ id: randomUUID(), raw_text: "Moloko", qty: "18" }];
	await api.put(`/documents/${id}`, {
		type: "stocktake",
		date: new Date().toISOString().slice(0, 10),
		occurred_at: new Date().toISOString(),
		store_to_id: kitchen,
		lines,
	});
	const page = await openPhone(facility.manager, `/stocktakes/${id}`);

	await getButton(page, /^Choose/).click();
	await page.getByRole("dialog").getByRole("button", { name: /^Milk/ }).click();
	await expect(page.getByText("1 of 2 items")).toBeVisible();
	await getButton(page, "Finish").click();
	await getButton(page, /^Milk.*Counted 18/).click();
	await page.getByRole("button", { name: "1", exact: true }).click();
	await page.getByRole("button", { name: "Add", exact: true }).click();
	await getButton(page, "Finish").click();
	await getButton(page, "Post").click();
	await getButton(page, /^Count as zero/).click();
	await expect(getButton(page, /^Butter.*Counted 0/)).toBeVisible();
	await getButton(page, "Post").click();

	await expect(page.getByText("Posted. Stock now follows this count.")).toBeVisible();
	const stock = (await api.get(`/stock?store_id=${kitchen}`)).items;
	expect(stock.map(({ qty }) => qty).filter((qty) => qty !== "0")).toEqual(["19"]);
});

test("a manager finds and deletes a barcode link", async ({ facility, api, openPhone }) => {
	const milk = await api.post("/items", { name: "Milk", unit: "l" });
	for (const barcode of ["04600000000015", "00041273005187"]) {
		await api.put(`/barcode-links/${barcode}`, { item_id: milk.id, pack_qty: "1" });
	}
	const page = await openPhone(facility.manager, "/barcode-links");
	await page.getByRole("searchbox").fill("41273");
	await expect(getButton(page, "Delete the link: Milk")).toHaveCount(1);

	await getButton(page, "Delete the link: Milk").click();
	await page.getByRole("button", { name: "Delete", exact: true }).click();

	await expect(page.getByText("No such link")).toBeVisible();
	expect((await api.get("/barcode-links")).items).toMatchObject([{ barcode: "04600000000015" }]);
});
