import { expect, getButton, scrollContent, setOffline, test } from "./support";

test("sign-in and binding", async ({ facility, openPhone, capture, t }) => {
	const page = await openPhone(null);
	const signInButton = getButton(page, t("accounts:signIn.submit"));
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
	await expect(page.getByText(t("accounts:bind.message"))).toBeVisible();
	await capture(page, "bind");

	await page.getByLabel(t("accounts:bind.code")).fill("000000");
	await getButton(page, t("accounts:bind.submit")).click();
	await expect(page.getByRole("alert")).toBeVisible();
	await capture(page, "bind-refused");
});

test("Home and Settings", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.manager);
	await expect(page.getByText(t("sync:status.synced"))).toBeVisible();
	await capture(page, "home");
	await scrollContent(page);
	await capture(page, "home-end");

	await page.reload();
	await expect(page.getByText(t("sync:status.synced"))).toBeVisible();
	await setOffline(page, true);
	await capture(page, "home-offline");

	await page.getByRole("tab", { name: t("tabs.Settings") }).click();
	await capture(page, "settings");

	await getButton(page, t("accounts:theme.title")).click();
	await capture(page, "theme");

	await getButton(page, t("actions.close")).click();
	await getButton(page, t("accounts:unbind.action")).click();
	await capture(page, "unbind");
});

test("an accountant's Home", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.accountant);
	await expect(page.getByText(t("sync:status.synced"))).toBeVisible();
	await capture(page, "home-accountant");
});

test("no access", async ({ demo, openPhone, capture, t }) => {
	const page = await openPhone(demo.merchandiser, "/analytics");
	await expect(page.getByText(t("states.noAccessMessage"))).toBeVisible();
	await capture(page, "no-access");
});
