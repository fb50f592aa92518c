import { dictatePhrase, scanCode } from "../e2e/support/devices";
import { buildReceiptCode, fetchWaybillPhoto } from "../e2e/support/paper";
import {
	test as base,
	chooseFiles,
	connectApi,
	createFacility,
	expect,
	getTopButton,
	setOffline,
} from "./support";

// Each test does one job from Home and checks the tap count that docs/user-guide.md states.

const BACKGROUND_JOB = { timeout: 60_000 };
const COUNTED_PHRASE = "томаты пять кило";

const test = base.extend({
	/** Separate from `demo`, because the jobs post documents and lock a month. */
	restaurant: [
		async ({}, use) => use(await createFacility({ language: "ru", steps: ["all"] })),
		{ scope: "worker" },
	],

	/** `startJob(role)` opens Home. `tap` takes a locator, a translation key or a button's text. */
	startJob: async ({ restaurant, openPhone, t }, use) => {
		await use(async (role) => {
			const page = await openPhone(restaurant[role]);
			const getButton = (name) => getTopButton(page, name.includes(":") ? t(name) : name);
			const job = {
				page,
				getButton,
				tapCount: 0,
				async tap(...targets) {
					for (const target of targets) {
						await (typeof target === "string" ? getButton(target) : target).click();
						job.tapCount += 1;
					}
				},
				/** Takes the first suggestion for each new name. Later deliveries skip this, so it is not counted. */
				async matchLines() {
					const questions = page.getByRole("button", { name: t("documents:mapping.question") });
					for (let count = await questions.count(); count > 0; count -= 1) {
						await questions.first().locator("xpath=following::button[1]").click();
						await expect(questions).toHaveCount(count - 1);
					}
				},
				async post() {
					await job.tap("documents:commands.post");
					await expect(page.getByText(t("documents:posting.done.post"))).toBeVisible();
				},
			};
			return job;
		});
	},
});

test.skip(
	({ locale }) => locale !== "ru",
	"the waybill and the receipt name their goods in Russian",
);

test("a paper waybill", async ({ startJob, capture, t }) => {
	const job = await startJob("merchandiser");
	await job.tap("home:PhotoBill.title");
	await chooseFiles(job.getButton("photoBill:sources.camera"), await fetchWaybillPhoto());
	job.tapCount += 1;
	await expect(job.page.getByText(t("photoBill:review.title"))).toBeVisible(BACKGROUND_JOB);
	await capture(job.page, "photo-review");
	await job.matchLines();
	await job.tap("photoBill:review.save");
	await capture(job.page, "photo-draft");
	await job.post();
	expect(job.tapCount).toBe(4);
});

test("an electronic document", async ({ startJob, capture }) => {
	const job = await startJob("merchandiser");
	await job.tap("home:EdiDocuments.title", "918", "edi:createReceipt");
	await expect(job.getButton("documents:commands.post")).toBeVisible();
	await capture(job.page, "edi-draft");
	await job.matchLines();
	await job.post();
	await capture(job.page, "edi-posted");
	expect(job.tapCount).toBe(4);
});

test("a cash receipt", async ({ startJob, capture, t }) => {
	const job = await startJob("merchandiser");
	await job.tap("home:CashReceipts.title", "cashReceipts:sources.scan");
	await scanCode(job.page, buildReceiptCode(101));
	const row = job.page.getByRole("button", { name: /2026/ });
	await expect(row).toContainText(t("cashReceipts:status.fetched"), BACKGROUND_JOB);
	await job.tap(row, "cashReceipts:sheet.confirm");
	await expect(job.getButton("documents:commands.post")).toBeVisible();
	await capture(job.page, "receipt-draft");
	await job.matchLines();
	await job.post();
	expect(job.tapCount).toBe(5);
});

test("a dictated delivery", async ({ startJob, capture }) => {
	const job = await startJob("merchandiser");
	await job.tap("home:DirectNote.title", "stocktake:speech.start");
	await dictatePhrase(job.page, "томаты пять кило по 400");
	await job.tap("stocktake:note.save");
	await capture(job.page, "voice-draft");
	await job.post();
	expect(job.tapCount).toBe(4);
});

test("a transfer", async ({ startJob, capture, t }) => {
	const job = await startJob("merchandiser");
	await job.tap("home:Documents.title", "documents:list.new", "documents:typeHints.transfer");
	await capture(job.page, "transfer-new");
	await job.tap("documents:editor.addItem");
	await job.page.getByRole("searchbox").fill("Лимоны");
	await job.tap("Лимоны");
	await job.page.getByLabel(t("documents:line.qty")).fill("0.1");
	await job.tap("common:actions.add");
	await job.post();
	await capture(job.page, "transfer-posted");
	expect(job.tapCount).toBe(7);
});

test("a production", async ({ startJob, capture }) => {
	const job = await startJob("manager");
	await job.tap("home:Documents.title", "documents:list.new", "documents:typeHints.production");
	await capture(job.page, "production-new");
	await job.page.getByRole("searchbox").fill("маринара");
	await job.tap("маринара");
	await job.post();
	await capture(job.page, "production-posted");
	expect(job.tapCount).toBe(5);
});

test("a count on two phones, one offline", async ({ restaurant, startJob, capture, t }) => {
	const { items: stores } = await connectApi(restaurant.manager).get("/stores");
	const { name } = stores.find(({ id }) => id === restaurant.stores.warehouse);
	const firstPhone = await startJob("manager");
	await firstPhone.tap("home:Stocktakes.title", name, "stocktake:speech.start");
	await dictatePhrase(firstPhone.page, COUNTED_PHRASE);

	const secondPhone = await startJob("merchandiser");
	await secondPhone.tap("home:Stocktakes.title");
	const openCount = secondPhone.page.getByText(t("stocktake:participants", { count: 1 }));
	await secondPhone.tap(openCount, "stocktake:speech.start");
	await setOffline(secondPhone.page, true);
	await dictatePhrase(secondPhone.page, COUNTED_PHRASE);
	await capture(secondPhone.page, "count-offline");
	await setOffline(secondPhone.page, false);

	await expect(firstPhone.page.getByText("5+5 = 10")).toBeVisible();
	await firstPhone.tap(
		"stocktake:count.finish",
		"documents:commands.post",
		"stocktake:review.leave",
	);
	await expect(firstPhone.page.getByText(t("stocktake:review.notices.posted"))).toBeVisible();
	await capture(firstPhone.page, "count-posted");
	expect([firstPhone.tapCount, secondPhone.tapCount]).toEqual([6, 3]);
});

test("signing", async ({ startJob, capture, t }) => {
	const job = await startJob("accountant");
	await expect(job.getButton("home:MonthEnd.title")).toBeVisible();
	await capture(job.page, "accountant-home");
	await job.tap("home:EdiDocuments.title", "918", "edi:sign", "edi:confirm.sign.submit");
	await expect(
		job.page.getByText(t("edi:signatures.signed"), { exact: true }).last(),
	).toBeVisible();
	await capture(job.page, "signed");
	expect(job.tapCount).toBe(4);
});

test("month end", async ({ startJob, capture, t }) => {
	const job = await startJob("accountant");
	const lockLabel = t("analytics:monthEnd.lock", { date: "" }).trim();
	await job.tap("home:MonthEnd.title", lockLabel);
	await capture(job.page, "month-end-confirm");
	await job.tap(job.page.getByRole("dialog").getByRole("button").nth(1));
	await expect(
		job.page.getByText(t("analytics:monthEnd.locked", { date: "" }).trim()),
	).toBeVisible();
	await capture(job.page, "month-end-locked");
	expect(job.tapCount).toBe(3);
});
