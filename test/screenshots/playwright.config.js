const { defineConfig } = require("@playwright/test");
const browserTestConfig = require("../../playwright.config");

// Every pair of theme, language and width occurs in one variant.
const VARIANTS = [
	["dark", "en", 390],
	["light", "ru", 390],
	["light", "en", 360],
	["dark", "ru", 360],
];
const HEIGHTS = { 390: 844, 360: 740 };

module.exports = defineConfig(browserTestConfig, {
	testDir: ".",
	testMatch: "*.screens.js",
	outputDir: "../../test-results",
	timeout: 180_000,
	projects: VARIANTS.map(([colorScheme, locale, width]) => ({
		name: `${colorScheme}-${locale}-${width}`,
		use: { colorScheme, locale, viewport: { width, height: HEIGHTS[width] }, deviceScaleFactor: 2 },
	})),
});
