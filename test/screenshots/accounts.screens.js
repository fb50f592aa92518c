import { expect, setOffline, test } from "./support";

test("sign-in and binding", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(null);
	const signInButton = page.getByRole("button", { name: t("accounts:signIn.submit") });
	const passwordField = page.getByLabel(t("accounts:signIn.password"), { exact: true });
	await expect(signInButton).toBeVisible();
	await capture(page, "sign-in");

	await page.getByLabel(t("accounts:signIn.email")).fill(facility.manager.email);
	await passwordField.fill("incorrect");
	await signInButton.click();
	await expect(page.getByRole("alert")).toBeVisible();
	await capture(page, "sign-in-refused");

	await passwordField.fill(facility.manager.password);
	await signInButton.click();
	await page.getByLabel(t("accounts:bind.code")).fill("000000");
	await page.getByRole("button", { name: t("accounts:bind.submit") }).click();
	await expect(page.getByRole("alert")).toBeVisible();
	await capture(page, "bind-refused");
});

test("Home and Settings", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager);
	await expect(page.getByText(t("sync:status.synced"))).toBeVisible();
	await capture(page, "home");

	await setOffline(page, true);
	await capture(page, "home-offline");

	await page.getByRole("tab", { name: t("tabs.Settings") }).click();
	await capture(page, "settings");

	await page.getByRole("button", { name: t("accounts:theme.title") }).click();
	await capture(page, "theme");

	await page.getByRole("button", { name: t("actions.close") }).click();
	await page.getByRole("button", { name: t("accounts:unbind.action") }).click();
	await capture(page, "unbind");
});

test("no access", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.merchandiser, "/analytics");
	await expect(page.getByText(t("states.noAccessTitle"))).toBeVisible();
	await capture(page, "no-access");
});
