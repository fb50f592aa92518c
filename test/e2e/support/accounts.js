import { getButton } from "./locators";

export async function signIn(page, { email, password }) {
	await page.getByRole("textbox", { name: "Email" }).fill(email);
	await page.getByLabel("Password", { exact: true }).fill(password);
	await getButton(page, "Sign in").click();
}

export async function submitAccessCode(page, accessCode) {
	await page.getByLabel("Access code").fill("");
	await page.getByLabel("Access code").fill(accessCode);
	await getButton(page, "Link this phone").click();
}

export async function openPasswordReset(page, email) {
	await page.getByRole("textbox", { name: "Email" }).fill(email);
	await getButton(page, "Forgot password").click();
}

export async function submitPasswordCode(page, code, password) {
	await page.getByLabel("Password code").fill(code);
	await page.getByLabel("New password").fill(password);
	await getButton(page, "Save and continue").click();
}
