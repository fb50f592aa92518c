import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useReportExport } from "../../hooks/useReportExport";
import { ActionSheet, IconButton } from "../ui";

const FORMATS = [
	{ extension: "pdf", icon: "document-text-outline", tone: "error" },
	{ extension: "xlsx", icon: "grid-outline", tone: "success" },
];

export default function ExportButton({ report }) {
	const { t } = useTranslation("analytics");
	const exporting = useReportExport(report);
	const [isOpen, setIsOpen] = useState(false);
	const actions = FORMATS.map(({ extension, ...iconProps }) => ({
		...iconProps,
		label: t(`export.${extension}`),
		description: t(`export.${extension}Hint`),
		onPress: () => exporting.mutate(extension),
	}));
	return (
		<>
			<IconButton
				icon={exporting.isPending ? "hourglass-outline" : "share-outline"}
				color="accent"
				label={t("export.title")}
				isDisabled={exporting.isPending}
				onPress={() => setIsOpen(true)}
			/>
			<ActionSheet
				isOpen={isOpen}
				title={t("export.title")}
				actions={actions}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
