import { useTranslation } from "react-i18next";
import { useAdapters } from "../../src/config/adapters";
import { Banner, Button, Stack, useSnackbar } from "../ui";

/** Says why voice is disabled and offers the remedy. `speech` is the result of `useSpeech`. */
export default function SpeechNotice({ speech: { blocker, isDownloading, downloadLanguage } }) {
	const { t } = useTranslation("stocktake");
	const { systemSettings } = useAdapters();
	const { showMessage } = useSnackbar();
	if (!blocker) {
		return null;
	}
	const isDenied = blocker === "permission_denied";
	const key = isDenied ? "permissions.microphone" : `speech.${blocker}`;
	const message = t(isDownloading ? "speech.downloading" : `${key}.message`);
	return (
		<Stack>
			<Banner tone="accent" icon="mic-off-outline" title={t(`${key}.title`)} message={message} />
			{isDenied && (
				<Button
					variant="tonal"
					label={t("actions.openSettings")}
					onPress={() => systemSettings.open()}
				/>
			)}
			{blocker === "language_not_installed" && (
				<Button
					variant="tonal"
					icon="download-outline"
					label={t("speech.download")}
					onPress={() => downloadLanguage().catch(() => showMessage(t("speech.downloadFailed")))}
				/>
			)}
		</Stack>
	);
}
