import { useTranslation } from "react-i18next";

import { EmptyState, Group, Row } from "../ui";

const FEATURES = [
	{ key: "answers", icon: "chatbubble-ellipses-outline", tone: "info" },
	{ key: "drafts", icon: "document-text-outline", tone: "success" },
	{ key: "findings", icon: "trending-up", tone: "error" },
];

/** Replaces the chat on the basic plan. */
export default function PlanNotice() {
	const { t } = useTranslation("assistant");
	return (
		<>
			<EmptyState icon="sparkles" title={t("plan.title")} message={t("plan.message")} />
			<Group>
				{FEATURES.map(({ key, ...icon }) => (
					<Row key={key} {...icon} title={t(`plan.${key}`)} subtitle={t(`plan.${key}Hint`)} />
				))}
			</Group>
		</>
	);
}
