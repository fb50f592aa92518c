import { test as base, expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { callServer, connectApi, createFacility } from "./api";

export { callServer, connectApi, createFacility, expect };

// The status bar and the home indicator of a current phone.
const SAFE_AREA_INSETS = { top: 47, bottom: 26 };

function createStorageState({ token, profile, device_id }) {
	const entries = {
		"session.token": token,
		"session.deviceId": device_id,
		"session.profile": JSON.stringify(profile),
	};
	const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
	return { cookies: [], origins: [{ origin: process.env.E2E_APP_URL, localStorage }] };
}

/** Cuts or restores the network of one phone. As on a phone, the app itself still loads. */
export async function setOffline(page, isOffline) {
	const context = page.context();
	const appFiles = `${process.env.E2E_APP_URL}/**`;
	if (isOffline) {
		await context.route(appFiles, async (route) =>
			route.fulfill({ response: await route.fetch() }),
		);
	} else {
		await context.unroute(appFiles);
	}
	await context.setOffline(isOffline);
}

/** Presses `locator`, which opens a file or photo picker, and picks `files`. */
export async function chooseFiles(locator, files) {
	const [chooser] = await Promise.all([
		locator.page().waitForEvent("filechooser"),
		locator.click(),
	]);
	await chooser.setFiles(files);
}

/** Returns a file for `chooseFiles` with one line for each of `rows`. */
export function createCsvFile(name, rows) {
	return { name, mimeType: "text/csv", buffer: Buffer.from(rows.join("\r\n")) };
}

/** Presses `locator`, which shares a file or a text, and returns the bytes. */
export async function readSharedFile(locator) {
	const [download] = await Promise.all([locator.page().waitForEvent("download"), locator.click()]);
	return readFile(await download.path());
}

export const test = base.extend({
	/** The options of `createFacility`; set it with `test.use`. */
	facilityOptions: [{}, { option: true }],

	/** The result of `createFacility`. */
	facility: async ({ facilityOptions }, use) => use(await createFacility(facilityOptions)),

	/** API calls as the manager of `facility`. */
	api: async ({ facility }, use) => use(connectApi(facility.manager)),

	/** Called with the browser context of each new phone before the app loads. */
	prepareContext: async ({}, use) => use(async () => {}),

	/**
	 * `openPhone(account, path?, apiUrl?)` returns the page of a separate phone that is signed in, or of a
	 * fresh installation when `account` is null. An uncaught error on any phone fails the test.
	 */
	openPhone: async ({ browser, prepareContext }, use) => {
		const contexts = [];
		const pageErrors = [];
		await use(async (account, path = "/", apiUrl = process.env.E2E_API_URL) => {
			const context = await browser.newContext({
				baseURL: process.env.E2E_APP_URL,
				storageState: account ? createStorageState(account) : undefined,
				// A page that setOffline has served no longer counts as loopback.
				permissions: ["local-network-access"],
			});
			contexts.push(context);
			context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
			// React logs the exceptions that an error boundary catches.
			context.on("console", (message) => {
				if (message.type() === "error" && /^\w*Error\b/.test(message.text())) {
					pageErrors.push(message.text());
				}
			});
			await context.addInitScript((url) => (globalThis.zapasApiUrl = url), apiUrl);
			await prepareContext(context);
			const page = await context.newPage();
			const devTools = await context.newCDPSession(page);
			await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
			await page.goto(path);
			return page;
		});
		await Promise.all(contexts.map((context) => context.close()));
		expect(pageErrors, "uncaught errors in the app").toEqual([]);
	},
});
