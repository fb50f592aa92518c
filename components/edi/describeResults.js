import { ROUTES } from "../../constants/routes";
import { getErrorMessage } from "../../src/i18n";
import { formatEdiSupplier, formatEdiTitle } from "./formatEdiDocument";

const IMPORT_TONES = {
	imported: "success",
	duplicate: "neutral",
	skipped: "neutral",
	failed: "error",
};

/** Returns the props of ResultSheet for the result of `useEdiBulkAction`. */
export function describeBulkResults({ results, action, t, navigation }) {
	return {
		title: t(`results.${action}.title`),
		results: results.map(({ document, receipt_id, problem }) => ({
			title: formatEdiTitle(document, t),
			subtitle: formatEdiSupplier(document, t),
			message: problem ? getErrorMessage(problem) : t(`results.${action}.done`),
			tone: problem ? "error" : receipt_id ? "success" : "info",
			onPress: () =>
				receipt_id
					? navigation.navigate(ROUTES.documentEditor, { id: receipt_id })
					: navigation.navigate(ROUTES.ediDocumentDetail, { id: document.id }),
		})),
	};
}

/** Returns the props of ResultSheet for the result of `useEdiImport`. */
export function describeImportResults({ results, t, navigation }) {
	return {
		title: t("import.title"),
		results: results.map(({ id, file_name, status, problem }) => ({
			title: file_name,
			message: problem ? getErrorMessage(problem) : t(`import.${status}`),
			tone: IMPORT_TONES[status],
			onPress: id && (() => navigation.navigate(ROUTES.ediDocumentDetail, { id })),
		})),
	};
}
