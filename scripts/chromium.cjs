const { existsSync } = require("node:fs");
const { delimiter, join } = require("node:path");

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
exports.findChromium = function findChromium() {
	const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
		PROGRAM_NAMES.map((name) => join(directory, name)),
	);
	const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
	if (!path) {
		throw new Error("Chromium is not on PATH: install it or set CHROMIUM_PATH");
	}
	return path;
};
