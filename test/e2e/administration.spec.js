import { randomUUID } from "node:crypto";
import { callServer, expect, readSharedFile, test } from "./support";
import { openPasswordReset, submitAccessCode, submitPasswordCode } from "./support/accounts";
import { getButton, getExactText, getTopButton } from "./support/locators";

test("a forgotten password is replaced with a mailed code", async ({ facility, openPhone }) => {
	const { email } = facility.accountant;
	const readMail = () => callServer("GET", `/dev/mail?to=${email}`).catch(() => null);
	const page = await openPhone(null);

	await openPasswordReset(page, email);
	await getButton(page, "Send me a code").click();
	await expect.poll(readMail).not.toBeNull();
	await submitPasswordCode(page, /\d{5} \d{5}/.exec((await readMail()).text)[0], randomUUID());

	await submitAccessCode(page, facility.accountant.access_code);
	await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("changing the password signs in with the new one", async ({ facility, openPhone }) => {
	const { email, password } = facility.merchandiser;
	const newPassword = randomUUID();
	const page = await openPhone(facility.merchandiser, "/settings");

	await getButton(page, "Change password").click();
	await page.getByLabel("Current password").fill(password);
	await page.getByLabel("New password").fill(newPassword);
	await getButton(page, "Save").click();

	await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
	const body = { email, password: newPassword, device_id: randomUUID() };
	expect(await callServer("POST", "/v1/sessions", { body })).toHaveProperty("token");
});

test("an access code is shared, then expired", async ({ facility, api, openPhone }) => {
	const { name } = facility.accountant.profile.employee;
	const page = await openPhone(facility.manager, "/access-codes");

	await getButton(page, "Issue access code").click();
	await getButton(page, "Employee: Choose").click();
	await page.getByRole("radio", { name }).click();
	await getButton(page, "Create code").click();
	const code = (await page.getByText(/^\d{3} \d{3}$/).textContent()).replace(" ", "");
	const sharedText = await readSharedFile(getButton(page, "Share"));
	await getButton(page, "Done").click();
	await getButton(page, `Expire the code of ${name}`).click();
	await getButton(page, "Expire code").click();

	expect(sharedText.toString()).toContain(code);
	await expect(page.getByText(name)).toHaveCount(0);
	const { items } = await api.get("/access-codes");
	expect(items.map(({ employee_name }) => employee_name)).not.toContain(name);
});

test("a deactivated employee's open phone is signed out", async ({ facility, openPhone }) => {
	const phone = await openPhone(facility.merchandiser);
	await expect(phone.getByRole("tab", { name: "Home" })).toBeVisible();
	const { id } = facility.merchandiser.profile.employee;
	const page = await openPhone(facility.manager, `/employees/${id}`);

	await getButton(page, "Deactivate").click();
	await getTopButton(page, "Deactivate").click();

	await expect(getButton(page, "Restore access")).toBeVisible();
	await expect(phone.getByText("This phone no longer has access")).toBeVisible();
});

test("trading hours and the barcode layout are saved", async ({ facility, api, openPhone }) => {
	const page = await openPhone(facility.manager, "/facility");

	await getButton(page, "Closes at").click();
	await page.getByRole("radio", { name: "02:30" }).click();
	await page.getByRole("checkbox", { name: "20" }).click();
	await page.getByRole("tab", { name: "6" }).click();
	await getButton(page, "Save").click();

	await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
	const saved = (await api.get("/me")).facility;
	expect(saved).toMatchObject({ closes_at: "02:30", weight_barcode_layout: { item_digits: 6 } });
	expect(saved.weight_barcode_layout.prefixes).not.toContain("20");
});

test.describe("with a tax service", () => {
	test.use({ facilityOptions: { steps: ["tax_service"] } });

	test("Test connection passes, and reports a wrong token", async ({ facility, openPhone }) => {
		const page = await openPhone(facility.manager, "/connections/tax_service");
		await getButton(page, "Test connection").click();
		await expect(page.getByText("The connection works.")).toBeVisible();

		await getButton(page, "Change details").click();
		await page.getByLabel("Master token").fill("mistyped");
		await getButton(page, "Save").click();
		await getButton(page, "Test connection").click();

		await expect(getExactText(page, "Last error")).toBeVisible();
		await expect(page.getByText("Last call failed")).toBeVisible();
	});
});
