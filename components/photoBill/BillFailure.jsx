import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDraftActions } from "../../hooks/useDrafts";
import { useOnlineAction } from "../../hooks/useOnlineAction";
import { invalidateResources } from "../../services/cache/queryClient";
import { retryPhotoBill } from "../../src/api/generated";
import { getErrorMessage } from "../../src/i18n";
import { ActionBar, Banner, Button, Screen, useSnackbar } from "../ui";
import BillMenu from "./BillMenu";
import PhotoTips from "./PhotoTips";
import { canRetryScan } from "./scanStatus";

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
						<Button label={t("pages.retake")} icon="camera" onPress={pageActions.onRetake} />
					)}
				</ActionBar>
			}
		>
			{children}
			<Banner tone="error" title={t("failure.title")} message={getErrorMessage(bill.error)} />
			{!canRetryScan(bill) && <PhotoTips />}
		</Screen>
	);
}
