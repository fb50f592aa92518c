import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "../components/ui";
import { changeDocumentState } from "../services/postingService";
import { useAdapters } from "../src/config/adapters";
import { isPostingInProgress } from "../utils/documents";
import { useOnlineAction } from "./useOnlineAction";
import { useOutbox } from "./useOutbox";

/**
 * Post and Cancel for `document`. Render `<PostingDialog posting={posting} />` beside the buttons:
 * it shows `error` and answers the server's questions through `resend`, which keeps the operation id.
 */
export function usePosting(document) {
	const { t } = useTranslation("documents");
	const context = { queryClient: useQueryClient(), outbox: useOutbox() };
	const { haptics } = useAdapters();
	const { showMessage, showError } = useSnackbar();
	const { mutate, reset, variables, error, isPending } = useOnlineAction(
		(request) => changeDocumentState(context, request),
		{
			onSuccess(result, { action }) {
				haptics.success();
				showMessage(t(isPostingInProgress(result) ? "posting.sent" : `posting.done.${action}`));
			},
			onError: (cause) => (cause.code === "offline" ? showError(cause) : haptics.error()),
		},
	);

	const sendRequest = (action) =>
		mutate({ document, action, body: { operation_id: randomUUID() } });

	return {
		post: () => sendRequest("post"),
		cancel: () => sendRequest("cancel"),
		resend: (answers) => mutate({ ...variables, body: { ...variables.body, ...answers } }),
		dismiss: reset,
		document,
		action: variables?.action,
		error: error?.code === "offline" ? null : error,
		isPending,
	};
}
