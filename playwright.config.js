const { defineConfig } = require("@playwright/test");
const { findChromium } = require("./scripts/chromium.cjs");

module.exports = defineConfig({
	testDir: "test/e2e",
	globalSetup: require.resolve("./test/e2e/support/globalSetup"),
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	workers: 2,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		viewport: { width: 390, height: 844 },
		colorScheme: "dark",
		locale: "en-GB",
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
		launchOptions: { executablePath: findChromium() },
	},
});
