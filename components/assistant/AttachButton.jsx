import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../src/config/adapters";
import { ActionSheet, IconButton, useSnackbar } from "../ui";

/** Calls `onAttach(files)` with what the camera, the gallery or the file picker returns. */
export default function AttachButton({ onAttach }) {
	const { t } = useTranslation("assistant");
	const { photos, files, systemSettings } = useAdapters();
	const { showMessage, showError } = useSnackbar();
	const [isOpen, setIsOpen] = useState(false);

	async function attach(pickFiles) {
		try {
			onAttach(await pickFiles());
		} catch (error) {
			if (error.code !== "permission_denied") return showError(error);
			showMessage(t("permissions.camera.title"), {
				label: t("actions.openSettings"),
				onPress: () => systemSettings.open(),
			});
		}
	}

	const sources = [
		{ key: "camera", icon: "camera-outline", pickFiles: () => photos.take() },
		{ key: "gallery", icon: "images-outline", pickFiles: () => photos.pick({ multiple: true }) },
		{ key: "file", icon: "document-outline", pickFiles: () => files.pick() },
	];
	return (
		<>
			<IconButton
				icon="attach"
				color="secondary"
				label={t("attach.title")}
				onPress={() => setIsOpen(true)}
			/>
			<ActionSheet
				isOpen={isOpen}
				title={t("attach.title")}
				subtitle={t("attach.hint")}
				actions={sources.map(({ key, icon, pickFiles }) => ({
					label: t(`attach.${key}`),
					icon,
					onPress: () => attach(pickFiles),
				}))}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
