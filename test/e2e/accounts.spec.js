import { connectApi, expect, setOffline, test } from "./support";
import { signIn, submitAccessCode } from "./support/accounts";

function getTile(page, title) {
	return page.getByRole("button", { name: new RegExp(`^${title}`) });
}

test("acceptance 1: an access code on a fresh installation opens the role's Home", async ({
	facility,
	api,
	openPhone,
}) => {
	const { location } = await api.get("/me");
	const page = await openPhone(null);

	await signIn(page, facility.accountant);
	await submitAccessCode(page, facility.accountant.access_code);

	await expect(page.getByRole("heading", { name: location.name })).toBeVisible();
	await expect(getTile(page, "Analytics")).toBeVisible();
	for (const title of [
		"Photo bill",
		"Cash receipts",
		"Direct note",
		"Stocktake",
		"Barcode links",
	]) {
		await expect(getTile(page, title)).toHaveCount(0);
	}
});

test("acceptance 2: a merchandiser has no Analytics, even by a link", async ({
	facility,
	openPhone,
}) => {
	const page = await openPhone(facility.merchandiser);
	await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
	await expect(getTile(page, "Analytics")).toHaveCount(0);

	await page.goto("/analytics");

	await expect(page.getByRole("heading", { name: "No access" })).toBeVisible();
	await expect(connectApi(facility.merchandiser).get("/reports/sales")).rejects.toMatchObject({
		status: 403,
	});
});

test("five wrong codes lock binding, also after a restart", async ({ facility, openPhone }) => {
	const wrongCode = facility.manager.access_code === "000000" ? "000001" : "000000";
	const page = await openPhone(null);
	await signIn(page, facility.manager);

	for (const triesLeft of ["4 tries", "3 tries", "2 tries", "1 try"]) {
		await submitAccessCode(page, wrongCode);
		await expect(page.getByRole("alert")).toContainText(`${triesLeft} left`);
	}
	await submitAccessCode(page, wrongCode);
	await expect(page.getByRole("alert")).toContainText(/Try again in 1[45]:\d\d/);
	await page.reload();

	await expect(page.getByRole("alert")).toContainText(/Try again in 1[345]:\d\d/);
});

test("a phone that starts offline is wiped once it learns that it was unbound", async ({
	facility,
	api,
	openPhone,
}) => {
	const store = await api.post("/stores", { name: "Wine cellar" });
	const page = await openPhone(facility.manager);
	const isStoreCached = () =>
		page.evaluate((name) => Object.values(localStorage).join().includes(name), store.name);
	await expect.poll(isStoreCached).toBe(true);
	await setOffline(page, true);
	await api.delete("/devices/current");
	await page.reload();
	await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();

	await setOffline(page, false);

	await expect(page.getByRole("heading", { name: "Enter your access code" })).toBeVisible();
	await expect.poll(isStoreCached).toBe(false);
});
