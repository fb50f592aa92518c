import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, ConfirmDialog, IconButton } from "../ui";

/** The header menu for `commands` (from `useDocumentCommands`), after `firstActions`. */
export default function DocumentMenu({ title, commands, firstActions = [] }) {
	const { t } = useTranslation("documents");
	const [openSheet, setOpenSheet] = useState(null);
	const closeSheet = () => setOpenSheet(null);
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
		commands.canEdit && {
			label: t("commands.delete"),
			icon: "trash-outline",
			isDestructive: true,
			onPress: () => setOpenSheet("delete"),
		},
	];
	return (
		<>
			<IconButton
				icon="ellipsis-horizontal"
				label={t("actions.more")}
				onPress={() => setOpenSheet("menu")}
			/>
			<ActionSheet
				isOpen={openSheet === "menu"}
				title={title}
				actions={actions}
				onClose={closeSheet}
			/>
			<ConfirmDialog
				isOpen={openSheet === "delete"}
				title={t("commands.deleteTitle")}
				message={t("commands.deleteMessage")}
				confirmLabel={t("commands.delete")}
				isDestructive
				onClose={closeSheet}
				onConfirm={() => {
					closeSheet();
					commands.remove();
				}}
			/>
		</>
	);
}
