import { useTranslation } from "react-i18next";

import { useQueuedEntryOperations } from "../../hooks/useCount";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { SAVE_COUNT_ENTRY } from "../../services/outbox/operations/stocktake";
import SyncBanner from "../sync/SyncBanner";
import { Banner } from "../ui";

/** Says how many entries of the count `stocktakeId` wait while they cannot be sent. */
export default function CountSyncBanner({ stocktakeId }) {
	const { t } = useTranslation("stocktake");
	const { status } = useSyncStatus();
	const queuedCount = useQueuedEntryOperations(stocktakeId).filter(
		({ op }) => op === SAVE_COUNT_ENTRY,
	).length;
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
