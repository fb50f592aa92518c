import { useQueryClient } from "@tanstack/react-query";

import { useSnackbar } from "../components/ui";
import { invalidateResources } from "../services/cache/queryClient";
import { createUploadOptions } from "../services/httpService";
import { MAX_FILE_SIZE } from "../services/uploadService";
import {
	createEdiReceipts,
	importEdiFile,
	rejectEdiDocuments,
	signEdiDocuments,
} from "../src/api/generated";
import { useAdapters } from "../src/config/adapters";
import { ApiError } from "../utils/apiError";
import { isAnswerable } from "../utils/edi";
import { EDI_RESOURCE } from "./useEdiQueries";
import { useOnlineAction } from "./useOnlineAction";

/** `useOnlineAction` that refreshes the electronic documents, also after a failure of unknown outcome. */
export function useEdiAction(mutationFn, options) {
	const queryClient = useQueryClient();
	return useOnlineAction(mutationFn, {
		onSettled: () => {
			invalidateResources(queryClient, [EDI_RESOURCE, "documents", "suppliers"]);
		},
		...options,
	});
}

function listIds(documents) {
	return documents.map(({ id }) => id);
}

/** Sends only the documents that the user confirmed; the others keep the refusal that was shown. */
async function answerDocuments({ action, documents, reason }) {
	const ids = listIds(documents.filter(isAnswerable));
	const { data } = await (action === "sign"
		? signEdiDocuments({ body: { ids } })
		: rejectEdiDocuments({ body: { ids, reason } }));
	const resultsById = new Map(data.items.map((result) => [result.id, result]));
	return documents.map((document) => ({
		document,
		...(resultsById.get(document.id) ?? { problem: { code: document.answer_refusal } }),
	}));
}

async function createReceipts({ documents }) {
	const { data } = await createEdiReceipts({ body: { ids: listIds(documents) } });
	return data.items.map((result, index) => ({ document: documents[index], ...result }));
}

/**
 * Its variables are `{ action, documents, reason? }`, where `action` is "sign", "reject" or
 * "receive". Its result has `{ document, receipt_id?, problem? }` for each document.
 */
export function useEdiBulkAction({ onSuccess }) {
	const { showError } = useSnackbar();
	return useEdiAction(
		(request) =>
			request.action === "receive" ? createReceipts(request) : answerDocuments(request),
		// The dialog of an answer shows its error itself.
		{ onSuccess, onError: (error, { action }) => action === "receive" && showError(error) },
	);
}

async function importFile(filesAdapter, file) {
	try {
		if (file.size > MAX_FILE_SIZE) throw new ApiError({ code: "file_too_large" });
		const upload = await createUploadOptions(filesAdapter, file);
		return (await importEdiFile({ query: { file_name: file.name }, ...upload })).data.items;
	} catch (error) {
		return [{ file_name: file.name, status: "failed", problem: error }];
	}
}

/** Lets the user pick files and imports them. Its result has an EdiImportResult for each XML file. */
export function useEdiImport(options) {
	const { files } = useAdapters();
	return useEdiAction(async () => {
		const results = [];
		// Phones report XML under several MIME types, so the picker offers every file.
		for (const file of await files.pick({ multiple: true })) {
			results.push(...(await importFile(files, file)));
		}
		return results;
	}, options);
}
