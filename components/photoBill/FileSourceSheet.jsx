import { useTranslation } from "react-i18next";

import { ActionSheet } from "../ui";

const SOURCES = [
	{ source: "camera", icon: "camera-outline", tone: "accent" },
	{ source: "gallery", icon: "images-outline", tone: "info" },
	{ source: "pdf", icon: "document-outline", tone: "marking" },
];

/** Calls `onChoose(source)` with a source of `useFileSources`. */
export default function FileSourceSheet({ onChoose, ...props }) {
	const { t } = useTranslation("photoBill");
	const actions = SOURCES.map(({ source, ...style }) => ({
		...style,
		label: t(`sources.${source}`),
		onPress: () => onChoose(source),
	}));
	return <ActionSheet actions={actions} {...props} />;
}
