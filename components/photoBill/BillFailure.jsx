import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDraftActions } from "../../hooks/useDrafts";
import { useOnlineAction } from "../../hooks/useOnlineAction";
import { usePhotoBillActions } from "../../hooks/usePhotoBills";
import { invalidateResources } from "../../services/cache/queryClient";
import { retryPhotoBill } from "../../src/api/generated";
import { getErrorMessage } from "../../src/i18n";
import { ActionBar, Banner, Button, EmptyState, Screen, useSnackbar } from "../ui";
import BillMenu from "./BillMenu";
import PhotoTips from "./PhotoTips";
import { canRetryScan } from "./scanStatus";

/** The causes that a better photo removes. */
const PHOTO_QUALITY_CODES = ["photo_unreadable", "waybill_table_not_found"];

/** A bill that could not be read, or whose upload was refused. */
export default function BillFailure({ bill, pageActions, onDiscard, children }) {
	const { t } = useTranslation("photoBill");
	const queryClient = useQueryClient();
	const { showError } = useSnackbar();
	const { createDraft } = useDraftActions();
	const retrying = useOnlineAction(() => retryPhotoBill({ path: { id: bill.id } }), {
		onSuccess: () => invalidateResources(queryClient, ["photo-bills"]),
	});
	const { id, attachment_ids } = bill;
	const needsBetterPhoto = PHOTO_QUALITY_CODES.includes(bill.error?.code);
	const enterManually = () =>
		createDraft({ id, type: "receipt", source: "photo", attachment_ids }).catch(showError);

	return (
		<Screen
			title={t("sections.photo_bill")}
			subtitle={t("fileCount", { count: attachment_ids.length })}
			headerRight={<BillMenu onRetake={pageActions.onRetake} onDiscard={onDiscard} />}
			footer={
				<ActionBar>
					{bill.status === "failed" && (
						<Button label={t("failure.manual")} variant="secondary" onPress={enterManually} />
					)}
					{canRetryScan(bill) ? (
						<Button
							label={t("actions.retry")}
							isLoading={retrying.isPending}
							onPress={() => retrying.mutate()}
						/>
					) : (
						<Button
							label={t(needsBetterPhoto ? "pages.retake" : "failure.replace")}
							icon={needsBetterPhoto ? "camera" : "document-outline"}
							onPress={pageActions.onRetake}
						/>
					)}
				</ActionBar>
			}
		>
			{children}
			{needsBetterPhoto ? (
				<>
					<Banner tone="error" title={t("failure.title")} message={getErrorMessage(bill.error)} />
					<PhotoTips />
				</>
			) : (
				<FileFailure bill={bill} />
			)}
		</Screen>
	);
}

/** One bad file fails the whole bill, so the others can be sent without it. */
function FileFailure({ bill }) {
	const { t } = useTranslation("photoBill");
	const { showError } = useSnackbar();
	const { discardUnsentPages, removeLastFile } = usePhotoBillActions();
	const isRefused = bill.status === "refused";
	const hasOtherFiles = isRefused
		? bill.hasAcceptedPages
		: bill.attachment_ids.length > 1 && !canRetryScan(bill);
	const removeFile = isRefused ? discardUnsentPages : removeLastFile;
	return (
		<EmptyState
			icon="alert-circle-outline"
			tone="error"
			title={t(isRefused ? "failure.refused" : "failure.title")}
			message={getErrorMessage(bill.error)}
			actionLabel={hasOtherFiles && t(isRefused ? "failure.keepPages" : "failure.removeLast")}
			onAction={() => removeFile(bill).catch(showError)}
		/>
	);
}
