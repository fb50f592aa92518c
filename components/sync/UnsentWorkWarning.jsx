import { useTranslation } from "react-i18next";

import { useSyncStatus } from "../../hooks/useSyncStatus";
import { Banner } from "../ui";

/** For the sign-out and unbind dialogs. Renders nothing when the outbox is empty. */
export default function UnsentWorkWarning() {
	const { t } = useTranslation("sync");
	const { queuedCount } = useSyncStatus();
	if (queuedCount === 0) return null;
	return (
		<Banner
			tone="accent"
			title={t("signOut.title", { count: queuedCount })}
			message={t("signOut.message")}
		/>
	);
}
