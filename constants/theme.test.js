import { DARK_THEME, LIGHT_THEME } from "./theme";

const MIN_CONTRAST = 4.5;
const SURFACES = ["background", "card", "elevated", "highlight", "glow"];
const TEXT_COLORS = ["text", "secondary", "accent", "success", "error", "info", "marking"];

function getLuminance(hexColor) {
	const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
		const channel = parseInt(digits, 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(pair) {
	const luminances = pair.map((color) => getLuminance(color) + 0.05);
	return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
	["dark", DARK_THEME],
	["light", LIGHT_THEME],
])("text in the %s theme has a contrast of 4.5 on every surface", (_name, { colors, tones }) => {
	const pairs = [
		...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [colors[text], colors[surface]])),
		...Object.values(tones).map(({ color, fill }) => [color, fill]),
		[colors.onGradient, colors.gradientEnd],
	];

	expect(pairs.filter((pair) => getContrast(pair) < MIN_CONTRAST)).toEqual([]);
});
