import { useTranslation } from "react-i18next";

import { useSyncStatus } from "../../hooks/useSyncStatus";
import SyncBanner from "../sync/SyncBanner";
import { Banner } from "../ui";

export default function CountSyncBanner({ queuedCount }) {
	const { t } = useTranslation("stocktake");
	const { status } = useSyncStatus();
	if (status === "refused") {
		return <SyncBanner />;
	}
	if (status !== "offline" && status !== "retrying") {
		return null;
	}
	const message =
		queuedCount > 0 ? t("count.offline", { count: queuedCount }) : t("count.offlineEmpty");
	return <Banner icon="cloud-offline-outline" message={message} />;
}
