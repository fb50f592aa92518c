import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { Banner } from "../ui";
import { SYNC_ICONS } from "./syncStyle";

/** Appears when work cannot reach the server, and opens the Sync screen. */
export default function SyncBanner() {
	const { t } = useTranslation("sync");
	const navigation = useNavigation();
	const { status, queuedCount, refusedCount } = useSyncStatus();
	if (status === "synced" || status === "sending") return null;
	const count = refusedCount || queuedCount;
	return (
		<Banner
			{...SYNC_ICONS[status]}
			message={count === 0 ? t("banner.offlineEmpty") : t(`banner.${status}`, { count })}
			onPress={() => navigation.navigate(ROUTES.sync)}
		/>
	);
}
