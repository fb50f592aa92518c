import { cancelDocument, linkDuplicateDocument, postDocument } from "../src/api/generated";
import { ApiError, isConnectionError } from "../utils/apiError";
import { isPostingInProgress } from "../utils/documents";
import { cacheDocument, createDocumentQuery, uncacheDocument } from "./cache/documentQueries";
import { invalidateResources } from "./cache/queryClient";
import { waitForDraftWrites } from "./draftService";
import { dependsOnAny } from "./outbox/queueRules";

const ACTIONS = {
	post: { request: postDocument, targetState: "posted" },
	cancel: { request: cancelDocument, targetState: "cancelled" },
};

/** Waits for the document's queued operations, and returns the version that the user approved. */
async function resolveVersion({ queryClient, outbox }, document) {
	const isQueued = () =>
		outbox.getOperations().some((operation) => dependsOnAny(operation, [document.id]));
	await waitForDraftWrites();
	const hasOwnEdits = isQueued() || document.queuedOperation;
	if (isQueued()) await outbox.flush();
	if (isQueued()) {
		const isUnreachable = outbox
			.getOperations()
			.some(({ last_error }) => isConnectionError(last_error));
		throw new ApiError({ code: isUnreachable ? "offline" : "document_not_synced" });
	}
	if (!hasOwnEdits) return document.version;
	return queryClient.getQueryData(createDocumentQuery(document.id).queryKey).version;
}

/** Asks the server what became of a request whose response was lost. */
async function recoverOutcome(queryClient, documentId, action) {
	let document;
	try {
		document = await queryClient.fetchQuery({ ...createDocumentQuery(documentId), staleTime: 0 });
	} catch {
		throw new ApiError({ code: "posting_outcome_unknown" });
	}
	if (document.state === ACTIONS[action].targetState || isPostingInProgress(document)) {
		return document;
	}
	throw new ApiError({ code: "posting_not_applied" });
}

/**
 * Posts or cancels `document` and returns the result, which in a connected facility is still
 * pending. The request names a version, so a late retry cannot undo a colleague's later action.
 *
 * @param {"post" | "cancel"} action
 * @param {object} body The API's PostingRequest without `version`.
 */
export async function changeDocumentState(context, { document, action, body }) {
	const { queryClient } = context;
	const version = await resolveVersion(context, document);
	let result;
	try {
		const path = { id: document.id };
		result = (await ACTIONS[action].request({ path, body: { ...body, version } })).data;
	} catch (error) {
		if (!isConnectionError(error) && !(error.status > 500)) {
			invalidateResources(queryClient, ["documents"]);
			throw error;
		}
		result = await recoverOutcome(queryClient, document.id, action);
	}
	cacheDocument(queryClient, result);
	invalidateResources(queryClient, ["stock"]);
	return result;
}

/** Gives the originals of `draft` to the first copy of its delivery, and deletes `draft`. */
export async function linkDuplicate(context, draft, firstDocumentId) {
	const body = {
		first_document_id: firstDocumentId,
		version: await resolveVersion(context, draft),
	};
	const { data: first } = await linkDuplicateDocument({ path: { id: draft.id }, body });
	uncacheDocument(context.queryClient, draft.id);
	cacheDocument(context.queryClient, first);
}
