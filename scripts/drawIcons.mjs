// Draws the app icon and the splash image into assets/: a crate in three faces.
import { chromium } from "@playwright/test";
import { findChromium } from "./chromium.cjs";

const SIZE = 1024;
const AMBER = "url(#amber)";
const INK = "#0F172A";

function drawCrate(color, scale) {
	return `<g transform="translate(512 512) scale(${scale})" fill="${color}" stroke="${color}"
			stroke-width="24" stroke-linejoin="round">
		<path d="M0-282 222-154 0-26-222-154Z" />
		<path d="M-246-110-26 18v106l-220-128ZM-246 50l220 128v92l-220-128Z" />
		<path d="M246-110 26 18v106l220-128ZM246 50 26 178v92l220-128Z" />
	</g>`;
}

const IMAGES = {
	icon: `<rect width="1024" height="1024" fill="${AMBER}" />${drawCrate(INK, 1.1)}`,
	"adaptive-icon": drawCrate("#F59E0B", 0.8),
	splash: `<rect x="232" y="232" width="560" height="560" rx="150" fill="${AMBER}" />${drawCrate(INK, 0.62)}`,
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, shapes] of Object.entries(IMAGES)) {
	await page.setContent(`<body style="margin: 0"><svg width="${SIZE}" height="${SIZE}" style="display: block">
		<linearGradient id="amber" x2="1" y2="1">
			<stop stop-color="#F59E0B" /><stop offset="1" stop-color="#D97706" />
		</linearGradient>${shapes}</svg>`);
	await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== "icon" });
}
await browser.close();
