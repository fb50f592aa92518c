import { useTranslation } from "react-i18next";

import { Pill } from "../ui";

const STATE_TONES = { draft: "neutral", posted: "success", cancelled: "error" };
const POSTING_PILLS = {
	pending: { tone: "info", icon: "time-outline" },
	unknown: { tone: "accent", icon: "help-circle" },
	failed: { tone: "error", icon: "alert-circle" },
};

export function DocumentStatePill({ state }) {
	const { t } = useTranslation("documents");
	return <Pill tone={STATE_TONES[state]} label={t(`documentStates.${state}`)} />;
}

/** The state of `document`, followed by whatever needs attention. */
export default function DocumentPills({ document }) {
	const { t } = useTranslation("documents");
	const { state, posting_status, unmapped_line_count, refusal } = document;
	return (
		<>
			<DocumentStatePill state={state} />
			{posting_status in POSTING_PILLS && (
				<Pill
					{...POSTING_PILLS[posting_status]}
					label={t(`postingStatus.${posting_status}.label`)}
				/>
			)}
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
