import { readFileSync } from "node:fs";
import { parseDictation } from "../../utils/dictation/parseDictation.js";
import { CATALOGS } from "./catalogs.js";

/**
 * Reads a file of model-labelled phrases. A "# <language> <documentType>" line starts a group; a
 * phrase is "text => item qty [amount]; ...", with "?" for no item and "-" for no quantity.
 */
export function readPhrases(path) {
	const phrases = [];
	let [language, documentType] = [];
	for (const line of readFileSync(path, "utf8").split("\n").filter(Boolean)) {
		if (line.startsWith("#")) {
			[, language, documentType] = line.split(" ");
		} else {
			const [text, expected] = line.split(" => ");
			phrases.push({ language, documentType, text, expected });
		}
	}
	return phrases;
}

export function parsePhrase({ text, language, documentType }) {
	return parseDictation(text, { items: CATALOGS[language], language, documentType });
}

/** Parses a phrase and returns its lines in the notation of the files. */
export function summarizePhrase(phrase) {
	return parsePhrase(phrase)
		.map(({ item_id, qty, amount }) =>
			[item_id ?? "?", qty ?? "-", amount].filter(Boolean).join(" "),
		)
		.join("; ");
}
