import { useTranslation } from "react-i18next";

import PostingStatusPill from "../inventorySystem/PostingStatusPill";
import { Pill } from "../ui";

const STATE_TONES = { draft: "neutral", posted: "success", cancelled: "error" };

export function DocumentStatePill({ state }) {
	const { t } = useTranslation("documents");
	return <Pill tone={STATE_TONES[state]} label={t(`documentStates.${state}`)} />;
}

/** The state of `document`, followed by whatever needs attention. */
export default function DocumentPills({ document }) {
	const { t } = useTranslation("documents");
	const { state, unmapped_line_count, refusal } = document;
	return (
		<>
			<DocumentStatePill state={state} />
			<PostingStatusPill document={document} />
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
