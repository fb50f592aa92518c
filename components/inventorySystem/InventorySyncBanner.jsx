import { useTranslation } from "react-i18next";

import { useInventorySync } from "../../hooks/useInventorySystem";
import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import { Banner, ProgressBar, Stack } from "../ui";

const lowerCaseFirstLetter = (text) => text[0].toLowerCase() + text.slice(1);

/** The first sync's progress, the last sync and its error. It is absent in a standalone facility. */
export default function InventorySyncBanner({ onPress }) {
	const { t } = useTranslation("inventorySystem");
	const { formatDateTime } = useFormat();
	const sync = useInventorySync().query.data;
	if (!sync) return null;

	const { synced_at, progress_percent, error_code, error_text } = sync;
	const position = synced_at
		? t(error_code ? "sync.lastSuccess" : "sync.last", {
				time: lowerCaseFirstLetter(formatDateTime(synced_at)),
			})
		: t("sync.progress", { percent: progress_percent });
	if (error_code) {
		const cause = error_text
			? `${t("answer", { text: error_text })}\n${t("sync.refusedHint")}`
			: getErrorMessage({ code: error_code });
		return (
			<Banner
				tone="error"
				title={t("sync.failed")}
				message={`${cause}\n${position}`}
				onPress={onPress}
			/>
		);
	}
	if (synced_at) {
		return <Banner tone="neutral" icon="sync-outline" message={position} onPress={onPress} />;
	}
	return (
		<Stack gap="sm">
			<Banner
				icon="cloud-download-outline"
				title={position}
				message={t("sync.firstHint")}
				onPress={onPress}
			/>
			<ProgressBar progress={progress_percent / 100} label={position} />
		</Stack>
	);
}
