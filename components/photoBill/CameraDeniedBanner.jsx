import { useTranslation } from "react-i18next";

import { useAdapters } from "../../src/config/adapters";
import { Banner } from "../ui";

export default function CameraDeniedBanner() {
	const { t } = useTranslation();
	const { systemSettings } = useAdapters();
	return (
		<Banner
			tone="accent"
			icon="camera-outline"
			title={t("permissions.camera.title")}
			message={t("permissions.camera.message")}
			actionLabel={t("actions.openSettings")}
			onPress={() => systemSettings.open()}
		/>
	);
}
