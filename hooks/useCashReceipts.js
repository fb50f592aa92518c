import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { invalidateResources } from "../services/cache/queryClient";
import { cashReceiptFilesQuery, cashReceiptsQuery } from "../services/cache/receivingQueries";
import { ADD_CASH_RECEIPT, UPLOAD_RECEIPT_FILE } from "../services/outbox/operations/cashReceipts";
import { persistUploads } from "../services/uploadService";
import {
	confirmCashReceipts,
	removeCashReceipt,
	removeCashReceiptFile,
	retryCashReceipt,
	scanCashReceiptFile,
} from "../src/api/generated";
import { useAdapters } from "../src/config/adapters";
import { summarizeFiscalCode } from "../utils/fiscalCode";
import { useOnlineAction } from "./useOnlineAction";
import { useOutbox, useQueuedOperations } from "./useOutbox";

const PERSONAL_LINES_KEY = ["personal_receipt_lines"];

/** Puts the records of queued `operations` first, with the status "unsent" or "refused". */
function mergeQueued(records = [], operations, describePayload) {
	const queued = operations
		.filter(({ subject_id }) => !records.some(({ id }) => id === subject_id))
		.map(({ subject_id, payload, is_refused, last_error }) => ({
			id: subject_id,
			isQueued: true,
			status: is_refused ? "refused" : "unsent",
			error: last_error,
			...describePayload(payload),
		}));
	return [...queued.reverse(), ...records];
}

/** Returns the `receipts` and the `files` that are not searched yet, with those in the outbox. */
export function useCashReceipts() {
	const query = useQuery(cashReceiptsQuery);
	const filesQuery = useQuery(cashReceiptFilesQuery);
	const scans = useQueuedOperations(ADD_CASH_RECEIPT);
	const uploads = useQueuedOperations(UPLOAD_RECEIPT_FILE);
	return {
		query,
		refresh: () => Promise.all([query.refetch(), filesQuery.refetch()]),
		receipts: mergeQueued(query.data, scans, ({ payload }) => ({
			...summarizeFiscalCode(payload),
			lines: [],
		})),
		files: mergeQueued(filesQuery.data, uploads, ({ file }) => ({ file_name: file.name })),
	};
}

/**
 * Returns `personalLines`, the indexes of the lines that are left out of each receipt, by its id.
 * They exist only on this phone, in the persisted cache. A change drops the ids outside `receipts`.
 */
export function usePersonalLines(receipts) {
	const queryClient = useQueryClient();
	const { data: personalLines = {} } = useQuery({
		queryKey: PERSONAL_LINES_KEY,
		queryFn: skipToken,
		meta: { isPinned: true },
	});

	function togglePersonalLine(receiptId, index) {
		queryClient.setQueryData(PERSONAL_LINES_KEY, (current = {}) => {
			const indexes = current[receiptId] ?? [];
			return {
				...Object.fromEntries(receipts.map(({ id }) => [id, current[id]])),
				[receiptId]: indexes.includes(index)
					? indexes.filter((other) => other !== index)
					: [...indexes, index],
			};
		});
	}

	return { personalLines, togglePersonalLine };
}

/** `addCode` and `addFiles` are queued. The rest need a connection, except removing what is queued. */
export function useCashReceiptActions() {
	const outbox = useOutbox();
	const queryClient = useQueryClient();
	const { files } = useAdapters();
	const onSettled = () =>
		invalidateResources(queryClient, ["cash-receipts", "cash-receipt-files", "documents"]);
	const { mutate } = useOnlineAction(({ send, id }) => send({ path: { id } }), { onSettled });
	const confirmation = useOnlineAction(
		async (receipts) => (await confirmCashReceipts({ body: { receipts } })).data.items,
		{ onSuccess: onSettled },
	);
	const createRemoval =
		(send) =>
		({ id, isQueued }) =>
			isQueued ? outbox.discard(id) : mutate({ send, id });

	return {
		addCode: (payload) => outbox.enqueue(ADD_CASH_RECEIPT, randomUUID(), { payload }),
		async addFiles(localFiles) {
			for (const file of await persistUploads(files, localFiles)) {
				await outbox.enqueue(UPLOAD_RECEIPT_FILE, randomUUID(), { file });
			}
		},
		retryReceipt: ({ id }) => mutate({ send: retryCashReceipt, id }),
		retryFile: ({ id }) => mutate({ send: scanCashReceiptFile, id }),
		removeReceipt: createRemoval(removeCashReceipt),
		removeFile: createRemoval(removeCashReceiptFile),
		confirmation,
	};
}
