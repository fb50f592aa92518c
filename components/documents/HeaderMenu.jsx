import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, ConfirmDialog, IconButton } from "../ui";

/**
 * A header button that opens an ActionSheet of `actions`. The optional `deletion`
 * (`{ label, title, message, onConfirm }`) comes last and asks first.
 */
export default function HeaderMenu({ title, actions, deletion }) {
	const { t } = useTranslation();
	const [openSheet, setOpenSheet] = useState(null);
	const closeSheet = () => setOpenSheet(null);
	const deleteAction = deletion && {
		label: deletion.label,
		icon: "trash-outline",
		isDestructive: true,
		onPress: () => setOpenSheet("delete"),
	};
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
				actions={[...actions, deleteAction]}
				onClose={closeSheet}
			/>
			{deletion && (
				<ConfirmDialog
					isOpen={openSheet === "delete"}
					title={deletion.title}
					message={deletion.message}
					confirmLabel={deletion.label}
					isDestructive
					onClose={closeSheet}
					onConfirm={() => {
						closeSheet();
						deletion.onConfirm();
					}}
				/>
			)}
		</>
	);
}
