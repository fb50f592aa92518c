import { useTranslation } from "react-i18next";

import { getPostingStage } from "../inventorySystem/postingStatus";
import PostingStatusPill from "../inventorySystem/PostingStatusPill";
import { Pill } from "../ui";

const STATE_TONES = { draft: "neutral", posted: "success", cancelled: "error" };

function describeState(state, t) {
	return { tone: STATE_TONES[state], label: t(`documentStates.${state}`) };
}

export function DocumentStatePill({ state }) {
	const { t } = useTranslation("documents");
	return <Pill {...describeState(state, t)} />;
}

/**
 * The state of `document`, followed by whatever needs attention. It takes the caller's `t` of the
 * namespace "documents", because `useTranslation` is costly in a list's row.
 */
export default function DocumentPills({ document, t }) {
	const { state, unmapped_line_count, refusal } = document;
	return (
		<>
			<Pill {...describeState(state, t)} />
			{getPostingStage(document) && <PostingStatusPill document={document} />}
			{refusal && <Pill tone="error" icon="alert-circle" label={t("pills.refused")} />}
			{document.queuedOperation && !refusal && (
				<Pill tone="info" icon="cloud-upload-outline" label={t("pills.queued")} />
			)}
			{unmapped_line_count > 0 && (
				<Pill
					tone="accent"
					icon="help-circle"
					label={t("pills.unmapped", { count: unmapped_line_count })}
				/>
			)}
			{Number(document.claim_total) > 0 && (
				<Pill tone="error" icon="remove-circle" label={t("shortage.title")} />
			)}
		</>
	);
}
