import { useTranslation } from "react-i18next";

import { useAdapters } from "../../src/config/adapters";
import { Banner, Button, Stack } from "../ui";

export default function CameraDeniedBanner() {
	const { t } = useTranslation();
	const { systemSettings } = useAdapters();
	return (
		<Stack>
			<Banner
				tone="accent"
				icon="camera-outline"
				title={t("permissions.camera.title")}
				message={t("permissions.camera.message")}
			/>
			<Button
				variant="tonal"
				label={t("actions.openSettings")}
				onPress={() => systemSettings.open()}
			/>
		</Stack>
	);
}
