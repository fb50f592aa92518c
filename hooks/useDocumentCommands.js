import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSnackbar } from "../components/ui";
import { ROUTES } from "../constants/routes";
import { useAdapters } from "../src/config/adapters";
import { useFormat } from "../src/i18n/useFormat";
import { useSessionStore } from "../src/stores/useSessionStore";
import {
	canCreateDocuments,
	canEditDocument,
	isPostingInProgress,
	isShortLine,
	repeatDocument,
} from "../utils/documents";
import { renderClaimPage, renderDocumentPage } from "../utils/export/documentPdf";
import { useItems } from "./useCatalog";
import { useDocumentNames } from "./useDocumentNames";
import { useDraftActions } from "./useDrafts";

/** The commands that work offline, and which commands the employee may use on `document`. */
export function useDocumentCommands(document) {
	const { t } = useTranslation("documents");
	const navigation = useNavigation();
	const format = useFormat();
	const { printer, sharing } = useAdapters();
	const { showMessage, showError } = useSnackbar();
	const profile = useSessionStore((session) => session.profile);
	const { itemsById } = useItems();
	const getNames = useDocumentNames();
	const { createDraft, deleteDraft } = useDraftActions();

	async function sharePdf(renderPage, title) {
		const html = renderPage(document, { names: getNames(document), itemsById, profile, t, format });
		const number = document.number.replace(/[^\wА-Яа-яЁё-]+/g, "_").slice(0, 40);
		const name = `${[title, number, document.date].filter(Boolean).join(" ")}.pdf`;
		await sharing.shareFile(await printer.createPdf({ html, name }));
	}

	async function createCopy() {
		const id = await createDraft(repeatDocument(document));
		showMessage(t("commands.repeated"));
		navigation.push(ROUTES.documentEditor, { id });
	}

	async function deleteAndLeave() {
		await deleteDraft(document);
		showMessage(t("commands.deleted"));
		if (navigation.canGoBack()) navigation.goBack();
	}

	const employee = profile?.employee ?? { sections: [] };
	const canChange = canEditDocument(employee, document) && !isPostingInProgress(document);
	return {
		canEdit: canChange && document.state === "draft",
		canRepost: canChange && document.state === "cancelled",
		canCancel: canChange && document.state === "posted" && employee.role === "manager",
		canRepeat: document.type !== "stocktake" && canCreateDocuments(employee),
		hasClaim: document.lines.some(isShortLine),
		shareDocument: () => sharePdf(renderDocumentPage, t(`types.${document.type}`)).catch(showError),
		shareClaim: () => sharePdf(renderClaimPage, t("pdf.claimTitle")).catch(showError),
		repeat: () => createCopy().catch(showError),
		remove: () => deleteAndLeave().catch(showError),
	};
}
