import { AxeBuilder } from "@axe-core/playwright";
import { createInstance } from "i18next";
import { basename } from "node:path";
import en from "../../src/i18n/en";
import ru from "../../src/i18n/ru";
import { test as base, createFacility, expect } from "../e2e/support";

export {
	chooseFiles,
	connectApi,
	createCsvFile,
	createFacility,
	expect,
	setOffline,
} from "../e2e/support";
export { getButton, getExactButton, getExactText, getTopButton } from "../e2e/support/locators";

const ANIMATION_DURATION_MS = 300;
// These rules concern a desktop keyboard, which a phone does not have.
const IGNORED_RULES = ["scrollable-region-focusable", "aria-hidden-focus"];

async function listViolations(page) {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"])
		.disableRules(IGNORED_RULES)
		.analyze();
	return violations.flatMap(({ id, nodes }) =>
		nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
	);
}

/** Scrolls the content in the middle of the screen by `distance` points; by default, to its end. */
export async function scrollContent(page, distance = 10_000) {
	const { width, height } = page.viewportSize();
	await page.mouse.move(width / 2, height / 2);
	await page.mouse.wheel(0, distance);
}

/**
 * Runs in the page. With `isMobile`, Chromium's text-size-adjust multiplies font size and line
 * height only, as a phone's font scale does. On a phone, icons do not scale, and large titles and
 * the tab bar stop at 110%.
 */
function applyFontScale(fontScale) {
	const maxScale = 1.1;
	const styleSheet = new CSSStyleSheet();
	styleSheet.replaceSync(`
		body { text-size-adjust: ${fontScale * 100}% }
		[style*="font-family: ionicons"] { text-size-adjust: 100% }
	`);
	document.adoptedStyleSheets.push(styleSheet);
	if (fontScale <= maxScale) return;

	function limitScale(selector, fontSize) {
		for (const element of document.querySelectorAll(selector)) {
			const scaledSize = parseFloat(getComputedStyle(element).fontSize);
			if (Math.round(scaledSize / fontScale) === fontSize) {
				element.style.textSizeAdjust = `${maxScale * 100}%`;
			}
		}
	}
	new MutationObserver(() => {
		limitScale("h1:not([style*=text-size-adjust])", 24);
		limitScale("[role=tab] > [dir]:not([style*=text-size-adjust])", 11);
	}).observe(document, { childList: true, subtree: true });
}

export const test = base.extend({
	/** The text size setting of the variant's phones. */
	fontScale: [1, { option: true }],

	prepareContext: async ({ fontScale }, use) =>
		use((context) => context.addInitScript(applyFontScale, fontScale)),

	/** A facility with all the demo data, in the variant's language, that a worker's tests share. */
	demo: [
		async ({}, use, { project }) =>
			use(await createFacility({ language: project.use.locale, steps: ["all"] })),
		{ scope: "worker" },
	],

	/** Translates into the variant's language, as in `t("accounts:signIn.submit")`. */
	t: async ({ locale }, use) => {
		const options = { resources: { en, ru }, lng: locale, defaultNS: "common" };
		await use(await createInstance().init({ ...options, interpolation: { escapeValue: false } }));
	},

	/**
	 * `capture(page, name)` saves screenshots/<variant>/<feature>-<name>.png and reports the
	 * screen's accessibility violations. Wait for the screen's content first.
	 */
	capture: async ({}, use, { file, project }) => {
		await use(async (page, name) => {
			await page.waitForTimeout(ANIMATION_DURATION_MS);
			const feature = basename(file, ".screens.js");
			await page.screenshot({ path: `screenshots/${project.name}/${feature}-${name}.png` });
			expect.soft(await listViolations(page), `accessibility of ${name}`).toEqual([]);
		});
	},
});
