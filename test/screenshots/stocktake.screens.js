import { dictatePhrase, scanCode } from "../e2e/support/devices";
import { connectApi, expect, setOffline, test } from "./support";

const PHRASES = {
	en: {
		count: [
			"tomatoes four plus one point three five",
			"eggs three times thirty plus fourteen butter 2.5 plus 400 grams",
			"milk ten plus two plus three",
		],
		unclear: "cream two litres",
		note: [
			"milk two boxes at 1068 halibut 8.4 kilos at 1250",
			"tomatoes five kilos two thousand one hundred fifteen",
		],
		unclearNote: "cream 12 litres 4680",
	},
	ru: {
		count: [
			"помидоры четыре плюс 1,35",
			"яйца три по тридцать плюс 14 масло сливочное 2,5 плюс 400 грамм",
			"молоко десять плюс два плюс три",
		],
		unclear: "сливки два литра",
		note: [
			"молоко две коробки по 1068 палтус 8,4 кг по 1250",
			"томаты пять килограмм две тысячи сто пятнадцать",
		],
		unclearNote: "сливки 12 литров 4680",
	},
};
const BUTTER_BARCODE = "4600000001036";
const UNKNOWN_BARCODE = "4600000000015";

test.use({ facilityOptions: async ({ locale }, use) => use({ language: locale }) });

const getButton = (page, name) => page.getByRole("button", { name, exact: true });

async function listCounts(demo) {
	return (await connectApi(demo.manager).get("/stocktakes")).items;
}

test("counting", async ({ demo, openPhone, capture, t, locale }) => {
	const page = await openPhone(demo.merchandiser, "/stocktakes");
	const openMode = (mode) => page.getByRole("tab", { name: t(`stocktake:modes.${mode}`) }).click();
	await expect(page.getByText(t("stocktake:list.closed"))).toBeVisible();
	await capture(page, "list");

	await page.getByText(t("stocktake:participants", { count: 2 })).click();
	await getButton(page, t("stocktake:speech.start")).click();
	await setOffline(page, true);
	for (const phrase of PHRASES[locale].count) {
		await dictatePhrase(page, phrase);
	}
	await expect(page.getByText("10+2+3 = 15")).toBeVisible();
	await capture(page, "voice-offline");

	await setOffline(page, false);
	await dictatePhrase(page, PHRASES[locale].unclear);
	await capture(page, "voice-question");

	await getButton(page, t("stocktake:unresolved.dismiss")).click();
	await openMode("scanner");
	await scanCode(page, BUTTER_BARCODE);
	await capture(page, "scanner");

	await scanCode(page, UNKNOWN_BARCODE);
	await expect(page.getByRole("dialog")).toBeVisible();
	await capture(page, "link-item");

	await page.getByRole("searchbox").fill("33%");
	await page.getByRole("dialog").getByText(/ 33%$/).click();
	await capture(page, "link-pack");

	await getButton(page, t("barcodes:link.save")).click();
	await openMode("list");
	await capture(page, "item-list");

	await page.getByRole("searchbox").fill(locale === "en" ? "milk" : "молоко");
	await page.getByText("10+2+3 = 15").click();
	for (const key of ["2", t("stocktake:keypad.times"), "6", t("stocktake:keypad.plus"), "1"]) {
		await getButton(page, key).click();
	}
	await capture(page, "keypad");

	await getButton(page, t("actions.close")).click();
	await getButton(page, t("stocktake:count.finish")).click();
	await expect(page.getByText(t("stocktake:review.shortage"))).toBeVisible();
	await capture(page, "review");

	await getButton(page, t("documents:commands.post")).click();
	await capture(page, "review-uncounted");
});

test("a posted count with a late entry", async ({ demo, openPhone, capture, t }) => {
	const api = connectApi(demo.merchandiser);
	const { id } = (await listCounts(demo)).find(({ state }) => state === "posted");
	const [{ item_id, counted_at }] = (await api.get(`/stocktakes/${id}`)).entries;
	await api.put(`/documents/${id}/count-entries/${crypto.randomUUID()}`, {
		item_id,
		qty: "2",
		counted_at,
	});

	const page = await openPhone(demo.manager, `/stocktakes/${id}/review`);

	await expect(page.getByText(t("stocktake:review.notices.late"))).toBeVisible();
	await capture(page, "result");
});

test("disabled modes", async ({ facility, openPhone, capture, t }) => {
	const { summary } = await connectApi(facility.manager).post("/stocktakes", {
		id: crypto.randomUUID(),
		store_id: facility.stores.bar,
	});
	const page = await openPhone(facility.manager, `/stocktakes/${summary.id}`);
	async function restartWith(settings) {
		await page.evaluate((entries) => Object.assign(localStorage, entries), settings);
		await page.reload();
	}
	await expect(page.getByText(t("stocktake:count.emptyTitle"))).toBeVisible();
	await capture(page, "empty");

	await restartWith({ "standIn.microphone": "denied", "standIn.camera": "denied" });
	await expect(getButton(page, t("actions.openSettings"))).toBeVisible();
	await capture(page, "microphone-denied");

	await page.getByRole("tab", { name: t("stocktake:modes.scanner") }).click();
	await capture(page, "camera-denied");

	await restartWith({ "standIn.speech": "language_not_installed" });
	await expect(getButton(page, t("stocktake:speech.download"))).toBeVisible();
	await capture(page, "language-download");
});

test("direct note", async ({ demo, openPhone, capture, t, locale }) => {
	const page = await openPhone(demo.merchandiser, "/direct-note");
	await expect(page.getByText(t("stocktake:note.emptyTitle"))).toBeVisible();
	await capture(page, "note-empty");

	await getButton(page, t("stocktake:speech.start")).click();
	for (const phrase of PHRASES[locale].note) {
		await dictatePhrase(page, phrase);
	}
	await capture(page, "note-voice");

	await dictatePhrase(page, PHRASES[locale].unclearNote);
	await page.getByRole("tab", { name: t("stocktake:modes.scanner") }).click();
	await scanCode(page, BUTTER_BARCODE);
	await capture(page, "note-scanner");
});

test("barcode links", async ({ demo, facility, openPhone, capture, t }) => {
	const emptyPage = await openPhone(facility.manager, "/barcode-links");
	await expect(emptyPage.getByText(t("barcodes:list.emptyTitle"))).toBeVisible();
	await capture(emptyPage, "links-empty");

	const page = await openPhone(demo.manager, "/barcode-links");
	await expect(page.getByText(BUTTER_BARCODE)).toBeVisible();
	await capture(page, "links");

	await page.getByText(BUTTER_BARCODE).click();
	await page.getByRole("dialog").getByRole("searchbox").fill("20%");
	await page.getByRole("dialog").getByText(/ 20%$/).click();
	await capture(page, "link-replace");
});
