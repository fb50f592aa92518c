import { connectApi, createFacility, expect, setOffline, test as base } from "./support";

const test = base.extend({
	/** `press(page, key)` presses the topmost button whose name holds that administration text. */
	press: async ({ t }, use) =>
		use((page, key) =>
			page
				.getByRole("button", { name: t(`administration:${key}`) })
				.last()
				.click(),
		),
	/** A facility in the variant's language that the test may change. */
	ownFacility: async ({ locale }, use) =>
		use(await createFacility({ language: locale, steps: ["tax_service", "edi_connections"] })),
});

const closeSheet = (page, t) =>
	page
		.getByRole("button", { name: t("actions.close") })
		.last()
		.click();

test("employees and codes", async ({ ownFacility, openPhone, capture, press, t }) => {
	const page = await openPhone(ownFacility.manager);
	await expect(page.getByText(t("administration:setup.title"))).toBeVisible();
	await capture(page, "setup");

	await press(page, "setup.has_colleagues.title");
	await press(page, "employees.add");
	await page.getByLabel(t("administration:employees.name")).fill(t("roles.merchandiser"));
	await page.getByRole("button", { name: t("actions.save") }).click();
	await capture(page, "employee-editor");

	await page.getByLabel(t("accounts:signIn.email")).fill(`new.${ownFacility.merchandiser.email}`);
	await page.getByRole("button", { name: t("actions.save") }).click();
	await press(page, "codes.invitation.action");
	await expect(page.getByText(t("catalog:saved"), { exact: true })).toBeHidden();
	await capture(page, "invitation");

	await press(page, "codes.invitation.confirm");
	await expect(page.getByText(t("administration:codes.shownOnce"))).toBeVisible();
	await capture(page, "invitation-codes");

	await page.goto("/employees");
	await expect(page.getByText(t("administration:employees.noPassword"))).toBeVisible();
	await capture(page, "employees");

	await page.getByRole("button", { name: ownFacility.manager.email }).click();
	await expect(page.getByText(t("administration:devices.current"))).toBeVisible();
	await capture(page, "employee");

	await press(page, "employees.deactivate.action");
	await press(page, "employees.deactivate.action");
	await expect(page.getByText(t("administration:errors.last_administrator"))).toBeVisible();
	await capture(page, "last-administrator");
});

test("lists and settings", async ({ ownFacility, openPhone, capture, press, t }) => {
	const page = await openPhone(ownFacility.manager, "/administration");
	await expect(page.getByText(t("administration:groups.connections"))).toBeAttached();
	await capture(page, "menu");

	for (const name of ["accessCodes", "devices", "facility", "auditLog", "locations"]) {
		await page.goto("/administration");
		await press(page, `${name}.title`);
		await expect(
			page.getByRole("heading", { name: t(`administration:${name}.title`) }),
		).toBeVisible();
		await expect(page.getByLabel(t("states.loading"))).toHaveCount(0);
		await capture(page, name);
	}
	await press(page, "locations.addStore");
	await capture(page, "store-name");

	await closeSheet(page, t);
	const api = connectApi(ownFacility.manager);
	for (const { id } of (await api.get("/access-codes")).items) {
		await api.delete(`/access-codes/${id}`);
	}
	await page.goto("/access-codes");
	await expect(page.getByText(t("administration:accessCodes.emptyTitle"))).toBeVisible();
	await setOffline(page, true);
	await capture(page, "access-codes-empty-offline");
});

test("connections", async ({ ownFacility, openPhone, capture, press, t }) => {
	const values = { url: ownFacility.connections.tax_service, master_token: "mistyped" };
	await connectApi(ownFacility.manager).put("/connections/tax_service", { values });
	const page = await openPhone(ownFacility.manager, "/connections/tax_service");
	await press(page, "connections.test");
	await expect(page.getByText(t("administration:connections.lastError"))).toBeVisible();
	await capture(page, "connection-failing");

	await page.goto("/connections/edi");
	await press(page, "connections.test");
	await expect(page.getByText(t("administration:connections.passed"))).toBeVisible();
	await capture(page, "connection-working");

	await press(page, "connections.edit");
	await capture(page, "connection-editor");

	await page.goto("/connections/marking");
	await press(page, "connections.disconnect");
	await press(page, "connections.disconnect");
	await expect(page.getByText(t("administration:connections.marking.description"))).toBeVisible();
	await capture(page, "connection-off");
});

test("passwords", async ({ facility, openPhone, capture, press, t }) => {
	const signedIn = await openPhone(facility.accountant, "/change-password");
	await signedIn.getByRole("button", { name: t("actions.save") }).click();
	await capture(signedIn, "change-password");

	const page = await openPhone(null);
	await page.getByLabel(t("accounts:signIn.email")).fill(facility.accountant.email);
	await page.getByRole("button", { name: t("accounts:signIn.resetPassword") }).click();
	await press(page, "passwords.requestCode");
	await expect(page.getByRole("alert")).toBeVisible();
	await capture(page, "reset-password");
});
