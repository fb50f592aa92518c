import { useCallback, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "../components/ui";
import { useAdapters } from "../src/config/adapters";
import { createMutex } from "../utils/async";
import { getItemIndex } from "../utils/dictation/getItemIndex";
import { continueDictation, isUndoCommand } from "../utils/dictation/parseDictation";
import { useSpeech } from "./useSpeech";

const runExclusive = createMutex();

/**
 * Turns speech into lines. `onLine(line)` stores a parsed line and resolves to the function that
 * removes it again, which is called when the speaker says "undo" or continues that line after a
 * pause. `getPriorityItems()` names the items to give the recognizer first.
 *
 * Returns the result of `useSpeech`, the parser's `options`, and `forgetLastLine()`, to be called
 * when the user changes lines by hand.
 */
export function useDictation({ items, documentType, getPriorityItems = () => [], onLine }) {
	const { t, i18n } = useTranslation("stocktake");
	const { haptics } = useAdapters();
	const { showMessage, showError } = useSnackbar();
	const spokenLines = useRef([]);
	const options = useMemo(
		() => ({ items, language: i18n.language, documentType }),
		[items, i18n.language, documentType],
	);

	async function applyPhrase(text) {
		if (isUndoCommand(text)) {
			const last = spokenLines.current.pop();
			await last?.remove();
			showMessage(
				last ? t("speech.undone", { text: last.line.raw_text }) : t("speech.nothingToUndo"),
			);
			return;
		}
		const { lines, replacesPrevious } = continueDictation(
			spokenLines.current.at(-1)?.line,
			text,
			options,
		);
		if (replacesPrevious) {
			await spokenLines.current.pop().remove();
		}
		for (const line of lines) {
			spokenLines.current.push({ line, remove: await onLine(line) });
		}
		if (lines.some(({ problem }) => problem)) {
			haptics.error();
		}
	}

	const speech = useSpeech({
		onPhrase: (text) => runExclusive(() => applyPhrase(text)).catch(showError),
		getContextualStrings: () =>
			[...new Set([...getPriorityItems(), ...items])].map(({ name }) => name),
	});

	// Indexing a large catalogue takes longer than a phrase may, so it happens while the user speaks.
	useEffect(() => {
		if (speech.isListening) {
			getItemIndex(items);
		}
	}, [speech.isListening, items]);

	const forgetLastLine = useCallback(() => {
		spokenLines.current = [];
	}, []);
	return { speech, options, forgetLastLine };
}
