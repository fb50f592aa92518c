import { randomUUID } from "expo-crypto";

import { getFormatters } from "../src/i18n";
import { createMutex } from "../utils/async";
import { toDocumentInput } from "../utils/documents";
import { createDocumentQuery } from "./cache/documentQueries";
import { DELETE_DOCUMENT, SAVE_DOCUMENT } from "./outbox/operations/documents";

// Each edit reads the result of the previous one, however fast the user taps.
const runExclusive = createMutex();

export function waitForDraftWrites() {
	return runExclusive(() => {});
}

/** Returns the DocumentInput of a draft started now; `fields` has at least `type`. */
export function createDraftInput(fields) {
	return {
		source: "manual",
		date: getFormatters().getToday(),
		created_at: new Date().toISOString(),
		is_time_defaulted: !fields.occurred_at,
		lines: [],
		...fields,
	};
}

/** Queues a new draft and returns its id once it is persisted. */
export async function createDraft({ outbox }, { id = randomUUID(), ...fields }) {
	await runExclusive(() =>
		outbox.enqueue(SAVE_DOCUMENT, id, toDocumentInput(createDraftInput(fields))),
	);
	return id;
}

/**
 * Queues the fields that `getChanges(draft)` returns. `draft` is the last queued edit, otherwise
 * the cached document, otherwise `unsavedDraft`.
 */
export function updateDraft({ outbox, queryClient }, id, getChanges, unsavedDraft) {
	return runExclusive(() => {
		const queuedSaves = outbox
			.getOperations()
			.filter(({ op, subject_id }) => op === SAVE_DOCUMENT && subject_id === id);
		const draft =
			queuedSaves.at(-1)?.payload ??
			queryClient.getQueryData(createDocumentQuery(id).queryKey) ??
			unsavedDraft;
		return outbox.enqueue(SAVE_DOCUMENT, id, toDocumentInput({ ...draft, ...getChanges(draft) }));
	});
}

export function deleteDraft({ outbox }, { id, type, number, version }) {
	return runExclusive(() => outbox.enqueue(DELETE_DOCUMENT, id, { type, number, version }));
}
