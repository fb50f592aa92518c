import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import { summarizeAnswer } from "../../utils/edi";
import { Banner, ConfirmDialog, DetailRow, Group, TextField } from "../ui";

const MAX_REASON_LENGTH = 1000;

/** Confirms the count and sum before `action`, "sign" or "reject". It is open while mounted. */
export default function AnswerDialog({ action, documents, isLoading, error, onConfirm, onClose }) {
	const { t } = useTranslation("edi");
	const { formatCurrency } = useFormat();
	const [reason, setReason] = useState("");
	const [isSubmitted, setIsSubmitted] = useState(false);
	const summary = summarizeAnswer(documents);
	const count = summary.answerable.length;
	const isRejection = action === "reject";
	const lacksReason = isRejection && !reason.trim();
	const notices = [
		{ name: "withdrawn", tone: "error", count: isRejection ? 0 : summary.withdrawnCount },
		{ name: "unchecked", tone: "accent", count: isRejection ? 0 : summary.uncheckedCount },
		{ name: "shortDelivery", tone: "accent", count: isRejection ? 0 : summary.shortDeliveryCount },
		{ name: "foreign", tone: "accent", count: summary.foreignCount },
		{ name: "skipped", tone: "info", count: summary.skippedCount },
	];

	function confirmAnswer() {
		setIsSubmitted(true);
		if (!lacksReason) onConfirm(reason.trim());
	}

	return (
		<ConfirmDialog
			isOpen
			title={t(`confirm.${action}.title`, { count })}
			message={t(`confirm.${action}.message`)}
			confirmLabel={t(`confirm.${action}.submit`)}
			isDestructive={isRejection}
			isLoading={isLoading}
			onConfirm={confirmAnswer}
			onClose={onClose}
		>
			{error && <Banner tone="error" message={getErrorMessage(error)} />}
			<Group>
				<DetailRow label={t("confirm.documentCount")} value={String(count)} />
				<DetailRow label={t("confirm.total")} value={formatCurrency(summary.total)} />
			</Group>
			{notices
				.filter((notice) => notice.count > 0)
				.map((notice) => (
					<Banner
						key={notice.name}
						tone={notice.tone}
						message={t(`confirm.${notice.name}`, { count: notice.count })}
					/>
				))}
			{isRejection && (
				<TextField
					label={t("confirm.reason")}
					value={reason}
					error={isSubmitted && lacksReason ? t("fields.required") : undefined}
					maxLength={MAX_REASON_LENGTH}
					multiline
					onChangeText={setReason}
				/>
			)}
		</ConfirmDialog>
	);
}
