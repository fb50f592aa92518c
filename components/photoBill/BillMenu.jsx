import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, ConfirmDialog, IconButton } from "../ui";

/** The header menu of a bill. An action whose handler is absent is left out. */
export default function BillMenu({ onAddLine, onAddPage, onRetake, onDiscard }) {
	const { t } = useTranslation("photoBill");
	const [openSheet, setOpenSheet] = useState(null);
	const closeSheet = () => setOpenSheet(null);
	const actions = [
		{ label: t("documents:editor.addItem"), icon: "add", tone: "success", onPress: onAddLine },
		{ label: t("pages.add"), icon: "documents-outline", tone: "info", onPress: onAddPage },
		{ label: t("pages.retake"), icon: "camera-outline", onPress: onRetake },
		{
			label: t("discard.action"),
			icon: "trash-outline",
			isDestructive: true,
			onPress: () => setOpenSheet("discard"),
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
				title={t("sections.photo_bill")}
				actions={actions.filter(({ onPress }) => onPress)}
				onClose={closeSheet}
			/>
			<ConfirmDialog
				isOpen={openSheet === "discard"}
				title={t("discard.title")}
				message={t("discard.message")}
				confirmLabel={t("discard.action")}
				isDestructive
				onClose={closeSheet}
				onConfirm={() => {
					closeSheet();
					onDiscard();
				}}
			/>
		</>
	);
}
