import { useTranslation } from "react-i18next";

import { useAssistantChat } from "../../hooks/useAssistantChat";
import { useFindingCount } from "../../hooks/useFindings";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { FindingList } from "../analytics/FindingList";
import Composer from "../assistant/Composer";
import MessageList from "../assistant/MessageList";
import PlanNotice from "../assistant/PlanNotice";
import { Screen, SegmentedControl } from "../ui";

/** Param `segment` is "chat" or "findings". */
export default function AssistantScreen({ route, navigation }) {
	const { t } = useTranslation("assistant");
	const hasAiPlan = useSessionStore(({ profile }) => profile?.facility.plan === "ai");
	if (!hasAiPlan) {
		return (
			<Screen title={t("tabs.Assistant")}>
				<PlanNotice />
			</Screen>
		);
	}
	return (
		<Assistant
			segment={route.params?.segment === "findings" ? "findings" : "chat"}
			onSegmentChange={(segment) => navigation.setParams({ segment })}
		/>
	);
}

function Assistant({ segment, onSegmentChange }) {
	const { t } = useTranslation("assistant");
	const chat = useAssistantChat();
	const findingCount = useFindingCount();
	const options = [
		{ value: "chat", label: t("chat") },
		{ value: "findings", label: t("findings"), badge: findingCount > 0 && String(findingCount) },
	];
	const isChat = segment === "chat";
	return (
		<Screen
			title={t("tabs.Assistant")}
			isScrollable={false}
			toolbar={<SegmentedControl options={options} value={segment} onChange={onSegmentChange} />}
			footer={isChat && <Composer chat={chat} />}
		>
			{isChat ? <MessageList chat={chat} /> : <FindingList />}
		</Screen>
	);
}
