import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDocument, useDraftActions } from "../../hooks/useDrafts";
import { useFileSources } from "../../hooks/useFileSources";
import { usePhotoBill, usePhotoBillActions } from "../../hooks/usePhotoBills";
import { isPostingInProgress } from "../../utils/documents";
import BillFailure from "../photoBill/BillFailure";
import BillProgress from "../photoBill/BillProgress";
import BillReview from "../photoBill/BillReview";
import CameraDeniedBanner from "../photoBill/CameraDeniedBanner";
import FileSourceSheet from "../photoBill/FileSourceSheet";
import { hasFailed } from "../photoBill/scanStatus";
import { EmptyState, QueryState, Screen, useSnackbar } from "../ui";
import DocumentEditorScreen from "./DocumentEditorScreen";

function BillStage(props) {
	if (hasFailed(props.bill)) return <BillFailure {...props} />;
	return props.bill.result ? <BillReview {...props} /> : <BillProgress {...props} />;
}

/** Param: `id`, which is also the id of the bill's receipt. */
export default function PhotoBillScreen({ route, navigation }) {
	const { t } = useTranslation("photoBill");
	const { id } = route.params;
	const { showError } = useSnackbar();
	const query = usePhotoBill(id);
	const bill = query.data;
	const { document, isDeleted } = useDocument(id, { isEnabled: Boolean(bill?.is_saved) });
	const { deleteDraft } = useDraftActions();
	const { addPages, replacePages, discardBill } = usePhotoBillActions();
	const sources = useFileSources();
	const [pageAction, setPageAction] = useState("add");
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function askForPages(action) {
		setPageAction(action);
		setIsSheetOpen(true);
	}

	async function discardWithDraft() {
		await discardBill(bill);
		if (document) await deleteDraft(document);
		navigation.goBack();
	}

	if (isDeleted || query.error?.status === 410) {
		return (
			<Screen title={t("sections.photo_bill")}>
				<EmptyState icon="trash-outline" title={t("errors.photo_bill_discarded")} />
			</Screen>
		);
	}
	if (!bill) {
		return (
			<Screen title={t("sections.photo_bill")}>
				<QueryState query={query} />
			</Screen>
		);
	}
	// The document's own screen shows a draft that is loading, entered by hand or posted.
	const isUnderReview =
		bill.result && document?.state === "draft" && !isPostingInProgress(document);
	if ((document || bill.is_saved) && !isUnderReview) {
		return <DocumentEditorScreen route={route} navigation={navigation} />;
	}

	const savePages = pageAction === "add" ? addPages : replacePages;
	return (
		<>
			<BillStage
				bill={bill}
				savedDraft={document}
				pageActions={{
					onAddPage: () => askForPages("add"),
					onRetake: () => askForPages("replace"),
				}}
				onDiscard={() => discardWithDraft().catch(showError)}
			>
				{sources.isCameraDenied && <CameraDeniedBanner />}
			</BillStage>
			<FileSourceSheet
				isOpen={isSheetOpen}
				title={t(`pages.${pageAction}`)}
				onChoose={(source) => sources.chooseFiles(source, (files) => savePages(bill, files))}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	);
}
