const { defineConfig } = require("@playwright/test");
const browserTestConfig = require("../../playwright.config");

const HEIGHTS = { 390: 844, 360: 740 };

function createVariant(colorScheme, locale, width, fontScale = 1) {
	const isScaled = fontScale !== 1;
	return {
		name: `${colorScheme}-${locale}-${width}${isScaled ? "-large" : ""}`,
		use: {
			colorScheme,
			locale,
			fontScale,
			// Chromium ignores text-size-adjust in a desktop viewport.
			isMobile: isScaled,
			viewport: { width, height: HEIGHTS[width] },
			deviceScaleFactor: 2,
		},
	};
}

module.exports = defineConfig(browserTestConfig, {
	testDir: ".",
	testMatch: "*.screens.js",
	outputDir: "../../test-results",
	timeout: 180_000,
	// Every pair of theme, language and width occurs in one of the first four variants.
	projects: [
		createVariant("dark", "en", 390),
		createVariant("light", "ru", 390),
		createVariant("light", "en", 360),
		createVariant("dark", "ru", 360),
		createVariant("light", "ru", 360, 1.3),
	],
});
