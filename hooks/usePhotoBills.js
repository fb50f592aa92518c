import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";

import { createPhotoBillQuery, photoBillsQuery } from "../services/cache/receivingQueries";
import { DISCARD_PHOTO_BILL, SAVE_PHOTO_BILL } from "../services/outbox/operations/photoBill";
import { persistUploads } from "../services/uploadService";
import { useAdapters } from "../src/config/adapters";
import { ApiError } from "../utils/apiError";
import { groupBy } from "../utils/groupBy";
import { useOutbox, useQueuedOperations } from "./useOutbox";

const MAX_FILE_COUNT = 50;

/**
 * Returns a bill as its queued `operations` leave it, with the status "unsent" or "refused".
 * `hasAcceptedPages` means that the refusal concerns pages added to a bill that the server has.
 */
function toLocalBill(operations) {
	const { subject_id, payload, created_at } = operations.at(-1);
	const refusal = operations.find(({ is_refused }) => is_refused);
	return {
		id: subject_id,
		status: refusal ? "refused" : "unsent",
		error: (refusal ?? operations[0]).last_error,
		attachment_ids: payload.attachment_ids,
		created_at,
		hasAcceptedPages: Boolean(
			refusal && refusal.payload.attachment_ids.length > refusal.payload.uploads.length,
		),
	};
}

/** Returns the bills, newest first, with those that wait in the outbox. */
export function usePhotoBillList() {
	const query = useQuery(photoBillsQuery);
	const saves = useQueuedOperations(SAVE_PHOTO_BILL);
	const discards = useQueuedOperations(DISCARD_PHOTO_BILL);
	const bills = useMemo(() => {
		const localBills = groupBy(saves, ({ subject_id }) => subject_id).map(([, operations]) =>
			toLocalBill(operations),
		);
		const changedIds = new Set([...saves, ...discards].map(({ subject_id }) => subject_id));
		return [...localBills.reverse(), ...(query.data ?? []).filter(({ id }) => !changedIds.has(id))];
	}, [query.data, saves, discards]);
	return { bills, query };
}

/** Returns the query of a bill; while its pages wait in the outbox, `data` is the local bill. */
export function usePhotoBill(id) {
	const operations = useQueuedOperations(SAVE_PHOTO_BILL).filter(
		({ subject_id }) => subject_id === id,
	);
	const query = useQuery({ ...createPhotoBillQuery(id), enabled: operations.length === 0 });
	return operations.length > 0 ? { ...query, data: toLocalBill(operations), error: null } : query;
}

/** Queued writes; each resolves once it is persisted on the phone. */
export function usePhotoBillActions() {
	const outbox = useOutbox();
	const { files } = useAdapters();

	/** Returns the payload of SAVE_PHOTO_BILL, or throws if `localFiles` are above a limit. */
	async function persistPages(keptIds, localFiles) {
		if (keptIds.length + localFiles.length > MAX_FILE_COUNT) {
			throw new ApiError({ code: "too_many_pages" });
		}
		const persistedFiles = await persistUploads(files, localFiles);
		const uploads = persistedFiles.map((file) => ({ id: randomUUID(), file }));
		return { attachment_ids: [...keptIds, ...uploads.map(({ id }) => id)], uploads };
	}

	return {
		/** Resolves to the id of the new bill. */
		async createBill(localFiles) {
			const id = randomUUID();
			await outbox.enqueue(SAVE_PHOTO_BILL, id, await persistPages([], localFiles));
			return id;
		},
		async addPages({ id, attachment_ids }, localFiles) {
			await outbox.enqueue(SAVE_PHOTO_BILL, id, await persistPages(attachment_ids, localFiles));
		},
		async replacePages({ id }, localFiles) {
			// The queued pages are the only copy, so they stay until the new ones are persisted.
			const payload = await persistPages([], localFiles);
			await outbox.discard(id);
			await outbox.enqueue(SAVE_PHOTO_BILL, id, payload);
		},
		removeLastFile: ({ id, attachment_ids }) =>
			outbox.enqueue(SAVE_PHOTO_BILL, id, {
				attachment_ids: attachment_ids.slice(0, -1),
				uploads: [],
			}),
		discardUnsentPages: ({ id }) => outbox.discard(id),
		async discardBill({ id }) {
			await outbox.discard(id);
			await outbox.enqueue(DISCARD_PHOTO_BILL, id);
		},
	};
}
