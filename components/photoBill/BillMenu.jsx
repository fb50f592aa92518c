import { useTranslation } from "react-i18next";

import HeaderMenu from "../documents/HeaderMenu";

/** The header menu of a bill. An action whose handler is absent is left out. */
export default function BillMenu({ onAddLine, onAddPage, onRetake, onDiscard }) {
	const { t } = useTranslation("photoBill");
	const actions = [
		{ label: t("documents:editor.addItem"), icon: "add", tone: "success", onPress: onAddLine },
		{ label: t("pages.add"), icon: "documents-outline", tone: "info", onPress: onAddPage },
		{ label: t("pages.retake"), icon: "camera-outline", onPress: onRetake },
	].filter(({ onPress }) => onPress);
	const deletion = {
		label: t("discard.action"),
		title: t("discard.title"),
		message: t("discard.message"),
		onConfirm: onDiscard,
	};
	return <HeaderMenu title={t("sections.photo_bill")} actions={actions} deletion={deletion} />;
}
