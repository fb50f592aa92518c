import { useTranslation } from "react-i18next";

import HeaderMenu from "./HeaderMenu";

/** The header menu for `commands` (from `useDocumentCommands`), after `firstActions`. */
export default function DocumentMenu({ title, commands, firstActions = [] }) {
	const { t } = useTranslation("documents");
	const actions = [
		...firstActions,
		{
			label: t("commands.sharePdf"),
			icon: "share-outline",
			tone: "info",
			onPress: commands.shareDocument,
		},
		commands.hasClaim && {
			label: t("shortage.share"),
			icon: "document-text-outline",
			onPress: commands.shareClaim,
		},
		commands.canRepeat && {
			label: t("commands.repeat"),
			description: t("commands.repeatHint"),
			icon: "copy-outline",
			tone: "success",
			onPress: commands.repeat,
		},
	];
	const deletion = commands.canEdit && {
		label: t("commands.delete"),
		title: t("commands.deleteTitle"),
		message: t("commands.deleteMessage"),
		onConfirm: commands.remove,
	};
	return <HeaderMenu title={title} actions={actions} deletion={deletion} />;
}
