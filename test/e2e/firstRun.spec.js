import { randomUUID } from "node:crypto";
import { findChromium } from "../../scripts/chromium.cjs";
import { chooseFiles, createCsvFile, expect, test as base } from "./support";
import {
	openPasswordReset,
	signIn,
	submitAccessCode,
	submitPasswordCode,
} from "./support/accounts";
import { provideInstallation } from "./support/installation";
import { getButton } from "./support/locators";

const BUILD_TIMEOUT_MS = 300_000;
const OWNER = { email: "owner@example.com", password: randomUUID() };
const COOK_EMAIL = "cook@example.com";
const CATALOG_FILE = createCsvFile("items.csv", ["Name,Unit", "Halibut fillet,kg", "Milk 3.2%,l"]);

const test = base.extend({ installation: [provideInstallation, { timeout: BUILD_TIMEOUT_MS }] });

// Like a phone, the browser must not require the CORS headers that only the dev server sends.
test.use({ launchOptions: { executablePath: findChromium(), args: ["--disable-web-security"] } });

async function readDigits(page, pattern) {
	return (await page.getByText(pattern).textContent()).replace(" ", "");
}

function readStoredText(page) {
	return page.evaluate(() => JSON.stringify(localStorage));
}

test("a restaurant starts from an empty database", async ({ installation, openPhone }) => {
	test.slow();
	const { apiUrl, runZapas } = installation;
	const owner = await openPhone(null, "/", apiUrl);
	const cook = await openPhone(null, "/", apiUrl);

	await test.step("create a facility and sign in", async () => {
		const output = await runZapas(
			["create-facility", "-name", "Harbour", "-timezone", "Europe/Moscow", "-email", OWNER.email],
			`${OWNER.password}\n`,
		);
		await signIn(owner, OWNER);
		await submitAccessCode(owner, /Access code: (\d{6})/.exec(output)[1]);
		await expect(owner.getByText("0 of 4")).toBeVisible();
	});

	await test.step("follow the import to adding a store", async () => {
		await getButton(owner, "Load your items").click();
		await expect(owner.getByText("Add a store first")).toBeVisible();
		await getButton(owner, "Add store").click();
		await expect(owner.getByText("No stores yet")).toBeVisible();
		await getButton(owner, "Add store").click();
		await owner.getByLabel("Name", { exact: true }).fill("Kitchen");
		await getButton(owner, "Save").click();
		await expect(getButton(owner, "Kitchen")).toBeVisible();
		await owner.goto("/");
	});

	await test.step("add an employee, issue codes and bind a second phone", async () => {
		await getButton(owner, "Invite your team").click();
		await getButton(owner, "Add employee").click();
		await owner.getByLabel("Full name").fill("Head cook");
		await owner.getByLabel("Email").fill(COOK_EMAIL);
		await getButton(owner, "Save").click();
		await getButton(owner, /^Invite$/).click();
		await getButton(owner, "Create codes").click();
		await expect(owner.getByText("This server sends no email")).toBeVisible();

		await openPasswordReset(cook, COOK_EMAIL);
		await submitPasswordCode(cook, await readDigits(owner, /^\d{5} \d{5}$/), randomUUID());
		await submitAccessCode(cook, await readDigits(owner, /^\d{3} \d{3}$/));
		await expect(cook.getByRole("heading", { name: "Harbour" })).toBeVisible();
	});

	await test.step("import a catalogue", async () => {
		await owner.goto("/");
		await getButton(owner, "Load your items").click();
		await chooseFiles(getButton(owner, "Choose a file"), CATALOG_FILE);
		await getButton(owner, "Import 2 rows").click();
		await expect(owner.getByText("2 rows imported")).toBeVisible();
		await owner.goto("/");
		await expect(owner.getByText("3 of 4")).toBeVisible();
	});

	await test.step("post a receipt on the second phone", async () => {
		await cook.goto("/drafts?type=receipt");
		await getButton(cook, "Supplier: Choose").click();
		await cook.getByRole("searchbox").fill("Fish market");
		await getButton(cook, "Create “Fish market”").click();
		await getButton(cook, "Create supplier").click();
		await getButton(cook, "Add item").click();
		await getButton(cook, "Halibut fillet").click();
		await cook.getByLabel("Quantity").fill("4");
		await cook.getByLabel(/^Price/).fill("1250");
		await getButton(cook, /^Add$/).click();
		await getButton(cook, "Post").click();
		await expect(cook.getByText("Posted").first()).toBeVisible();
		await expect(owner.getByText("Get started")).toBeHidden();
	});

	await test.step("revoke that phone", async () => {
		await expect.poll(() => readStoredText(cook)).toContain("Halibut");
		await owner.goto("/devices");
		await getButton(owner, "Revoke Browser preview of Head cook").click();
		await getButton(owner, "Revoke access").click();
		await expect(cook.getByText("This phone no longer has access")).toBeVisible();
		await expect.poll(() => readStoredText(cook)).not.toContain("Halibut");
	});
});
