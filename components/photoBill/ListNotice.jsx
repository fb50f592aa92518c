import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../src/i18n";
import { Banner, StaleDataNotice } from "../ui";

/** The state of a list's `query` on a screen that stays usable without it. */
export default function ListNotice({ query }) {
	const { t } = useTranslation("photoBill");
	if (query.data || !query.error) return <StaleDataNotice query={query} />;
	if (query.error.code === "offline") {
		return <Banner icon="cloud-offline-outline" message={t("sync:banner.offlineEmpty")} />;
	}
	return (
		<Banner
			tone="error"
			title={t("states.errorTitle")}
			message={getErrorMessage(query.error)}
			actionLabel={t("actions.retry")}
			onPress={() => query.refetch()}
		/>
	);
}
