import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet, IconButton } from "../ui";

const SOURCE_ICONS = {
	camera: "camera-outline",
	gallery: "images-outline",
	file: "document-outline",
};

/** Calls `onChoose(source)` with a source of `useFileSources`. */
export default function AttachButton({ onChoose }) {
	const { t } = useTranslation("assistant");
	const [isOpen, setIsOpen] = useState(false);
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
				actions={Object.entries(SOURCE_ICONS).map(([source, icon]) => ({
					label: t(`attach.${source}`),
					icon,
					onPress: () => onChoose(source),
				}))}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
