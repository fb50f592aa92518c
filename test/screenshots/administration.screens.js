import {
	connectApi,
	createFacility,
	expect,
	getButton,
	getExactText,
	getTopButton,
	scrollContent,
	setOffline,
	test as base,
} from "./support";

const LONG_NAMES = {
	en: "Alexandra Featherstonehaugh-Cholmondeley",
	ru: "Александра Константиновна Преображенская",
};

const test = base.extend({
	/** `pressButton(page, key)` presses the topmost button whose name holds that administration text. */
	pressButton: async ({ t }, use) =>
		use((page, key) => getTopButton(page, t(`administration:${key}`)).click()),
	/** A facility in the variant's language that the test may change. */
	ownFacility: async ({ locale }, use) =>
		use(await createFacility({ language: locale, steps: ["tax_service", "edi_connections"] })),
});

test("employees and codes", async ({ ownFacility, locale, openPhone, capture, pressButton, t }) => {
	const page = await openPhone(ownFacility.manager);
	await expect(page.getByText(t("administration:setup.title"))).toBeVisible();
	await capture(page, "setup");

	await pressButton(page, "setup.has_colleagues.title");
	await pressButton(page, "employees.add");
	await page.getByLabel(t("administration:employees.name")).fill(LONG_NAMES[locale]);
	await getButton(page, t("actions.save")).click();
	await capture(page, "employee-editor");
	await scrollContent(page);
	await capture(page, "employee-editor-end");

	await page.getByLabel(t("accounts:signIn.email")).fill(`new.${ownFacility.merchandiser.email}`);
	await getButton(page, t("actions.save")).click();
	await pressButton(page, "codes.invitation.action");
	await expect(page.getByText(t("catalog:saved"), { exact: true })).toBeHidden();
	await capture(page, "invitation");

	await pressButton(page, "codes.invitation.confirm");
	await expect(page.getByText(t("administration:codes.shownOnce"))).toBeVisible();
	await capture(page, "invitation-codes");

	await page.goto("/employees");
	await expect(page.getByText(t("administration:employees.noPassword"))).toBeVisible();
	await capture(page, "employees");

	await getButton(page, ownFacility.manager.email).click();
	await expect(page.getByText(t("administration:devices.current"))).toBeVisible();
	await capture(page, "employee");

	await pressButton(page, "employees.deactivate.action");
	await pressButton(page, "employees.deactivate.action");
	await expect(page.getByText(t("administration:errors.last_administrator"))).toBeVisible();
	await capture(page, "last-administrator");
});

test("lists and settings", async ({ ownFacility, openPhone, capture, pressButton, t }) => {
	const page = await openPhone(ownFacility.manager, "/administration");
	await expect(page.getByText(t("administration:groups.connections"))).toBeAttached();
	await capture(page, "menu");
	await scrollContent(page);
	await capture(page, "menu-end");

	for (const name of ["accessCodes", "devices", "facility", "auditLog", "locations"]) {
		await page.goto("/administration");
		await pressButton(page, `${name}.title`);
		await expect(
			page.getByRole("heading", { name: t(`administration:${name}.title`) }),
		).toBeVisible();
		await expect(page.getByLabel(t("states.loading"))).toHaveCount(0);
		await capture(page, name);
	}
	await pressButton(page, "locations.addStore");
	await capture(page, "store-name");

	await page.goto("/facility");
	await page.getByText(t("administration:facility.valuation")).scrollIntoViewIfNeeded();
	await capture(page, "facility-end");

	await page.goto("/devices");
	await getTopButton(page, ownFacility.accountant.profile.employee.name).click();
	await capture(page, "revoke");

	const api = connectApi(ownFacility.manager);
	for (const { id } of (await api.get("/access-codes")).items) {
		await api.delete(`/access-codes/${id}`);
	}
	await page.goto("/access-codes");
	await expect(page.getByText(t("administration:accessCodes.emptyTitle"))).toBeVisible();
	await setOffline(page, true);
	await capture(page, "access-codes-empty-offline");

	await pressButton(page, "codes.access.action");
	await capture(page, "issue-code");
});

test("connections", async ({ ownFacility, openPhone, capture, pressButton, t }) => {
	const values = { url: ownFacility.connections.tax_service, master_token: "mistyped" };
	await connectApi(ownFacility.manager).put("/connections/tax_service", { values });
	const page = await openPhone(ownFacility.manager, "/connections/tax_service");
	await pressButton(page, "connections.test");
	await expect(getExactText(page, t("administration:connections.lastError"))).toBeVisible();
	await capture(page, "connection-failing");

	await page.goto("/connections/edi");
	await pressButton(page, "connections.test");
	await expect(page.getByText(t("administration:connections.passed"))).toBeVisible();
	await capture(page, "connection-working");

	await pressButton(page, "connections.edit");
	await capture(page, "connection-editor");

	await page.goto("/connections/marking");
	await pressButton(page, "connections.disconnect");
	await pressButton(page, "connections.disconnect");
	await expect(page.getByText(t("administration:connections.marking.description"))).toBeVisible();
	await capture(page, "connection-off");
});

test("passwords", async ({ facility, openPhone, capture, pressButton, t }) => {
	const signedIn = await openPhone(facility.accountant, "/change-password");
	await getButton(signedIn, t("actions.save")).click();
	await capture(signedIn, "change-password");

	const page = await openPhone(null);
	await page.getByLabel(t("accounts:signIn.email")).fill(facility.accountant.email);
	await getButton(page, t("accounts:signIn.resetPassword")).click();
	await pressButton(page, "passwords.requestCode");
	await expect(page.getByRole("alert")).toBeVisible();
	await capture(page, "reset-password");
});
