import { ROUTES } from "../../../constants/routes";
import { deleteDocument, saveDocument } from "../../../src/api/generated";
import { formatDocumentTitle } from "../../../utils/documents";
import { cacheDocument, uncacheDocument } from "../../cache/documentQueries";

export const SAVE_DOCUMENT = "save_document";
export const DELETE_DOCUMENT = "delete_document";

const CONFLICT_CODES = [
	"version_conflict",
	"invalid_document_state",
	"posting_in_progress",
	"document_deleted",
];

/** Reports whether `operation` is a draft edit that was refused because of a colleague's change. */
export function isEditConflict({ op, last_error }) {
	return op === SAVE_DOCUMENT && CONFLICT_CODES.includes(last_error?.code);
}

export const documentsOperations = {
	[SAVE_DOCUMENT]: {
		isVersioned: true,
		sendDelayMs: 700,
		supersedes: [SAVE_DOCUMENT],
		async send({ subject_id, operation_id, payload }) {
			const body = { ...payload, operation_id };
			return (await saveDocument({ path: { id: subject_id }, body })).data;
		},
		onSuccess: (document, _operation, { queryClient }) => cacheDocument(queryClient, document),
		describe: ({ subject_id, payload }, t) => ({
			title: formatDocumentTitle(payload, t),
			subtitle: t("documents:lineCount", { count: payload.lines.length }),
			route: [ROUTES.documentEditor, { id: subject_id }],
		}),
	},
	[DELETE_DOCUMENT]: {
		// A count started offline can merge into a colleague's, which the user has not seen.
		ignoresMerge: true,
		supersedes: [SAVE_DOCUMENT],
		async send({ subject_id, payload }) {
			try {
				await deleteDocument({ path: { id: subject_id }, query: { version: payload.version } });
			} catch (error) {
				// The draft was never sent, or is deleted already.
				if (error.status !== 404 && error.status !== 410) throw error;
			}
		},
		onSuccess: (_result, { subject_id }, { queryClient }) =>
			uncacheDocument(queryClient, subject_id),
		describe: ({ op, payload }, t) => ({
			title: formatDocumentTitle(payload, t),
			subtitle: t(`sync:kinds.${op}`),
		}),
	},
};
