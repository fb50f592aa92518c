import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "../ui";

export default function AnalyticsScreen() {
	const { t } = useTranslation();
	return (
		<Screen title={t("sections.analytics")}>
			<EmptyState icon="bar-chart-outline" />
		</Screen>
	);
}
