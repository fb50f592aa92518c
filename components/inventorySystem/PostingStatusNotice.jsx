import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useInventorySync, useOutcomeConfirmation } from "../../hooks/useInventorySystem";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { Banner, Button, Group, Row, Sheet, Text } from "../ui";
import { describePostingStage, getPostingStage, POSTING_STAGES } from "./postingStatus";

const SYNC_RESOLVED_STAGES = ["cancelInSystem", "unpostedInSystem"];

/** Says how far iiko is with the Post or Cancel of `document`, and offers the user's next step. */
export default function PostingStatusNotice({ document }) {
	const { t } = useTranslation("inventorySystem");
	const stage = getPostingStage(document);
	if (!stage) return null;
	const bannerProps = { ...POSTING_STAGES[stage], title: t(`stages.${stage}.label`) };
	if (stage === "confirmationRequired") {
		return <ConfirmationNotice document={document} bannerProps={bannerProps} />;
	}
	return (
		<>
			<Banner {...bannerProps} message={describePostingStage(stage, document)} />
			{SYNC_RESOLVED_STAGES.includes(stage) && <SyncButton />}
		</>
	);
}

function SyncButton() {
	const { t } = useTranslation("inventorySystem");
	const { query, request } = useInventorySync();
	return (
		<Button
			label={t("sync.now")}
			variant="tonal"
			isLoading={request.isPending || query.data?.is_running}
			onPress={() => request.mutate()}
		/>
	);
}

function ConfirmationNotice({ document, bannerProps }) {
	const { t } = useTranslation("inventorySystem");
	const isManager = useSessionStore(({ profile }) => profile?.employee.role === "manager");
	const [isOpen, setIsOpen] = useState(false);
	const confirmation = useOutcomeConfirmation(document);
	const action = document.state === "posted" ? "cancel" : "post";
	const instruction = t(`confirmation.${action}.instruction`, { number: document.external_id });
	if (!isManager) return <Banner {...bannerProps} message={t("confirmation.needsManager")} />;

	function sendAnswer(isPosted) {
		setIsOpen(false);
		confirmation.mutate(isPosted);
	}

	return (
		<>
			<Banner {...bannerProps} message={instruction} />
			<Button
				label={t("confirmation.open")}
				variant="tonal"
				isLoading={confirmation.isPending}
				onPress={() => setIsOpen(true)}
			/>
			<Sheet isOpen={isOpen} title={t("confirmation.title")} onClose={() => setIsOpen(false)}>
				<Text color="secondary">{instruction}</Text>
				<Group>
					<Row
						icon="checkmark-circle-outline"
						tone="success"
						title={t("confirmation.posted")}
						subtitle={t(`confirmation.${action}.postedHint`)}
						onPress={() => sendAnswer(true)}
					/>
					<Row
						icon="close-circle-outline"
						tone="error"
						title={t("confirmation.notPosted")}
						subtitle={t(`confirmation.${action}.notPostedHint`)}
						onPress={() => sendAnswer(false)}
					/>
				</Group>
			</Sheet>
		</>
	);
}
