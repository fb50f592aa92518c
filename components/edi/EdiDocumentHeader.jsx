import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import { Banner, DetailRow, Group, Row, Stack } from "../ui";
import EdiPills from "./EdiPills";
import { formatEdiSupplier, formatEdiTotal } from "./formatEdiDocument";
import MarkingGroup from "./MarkingGroup";

function listNotices({ summary, content }, t) {
	const describeErrorCode = (code) => getErrorMessage({ code });
	const isOpen = !summary.answer_refusal;
	return [
		summary.read_error && { tone: "error", message: t("errors.edi_unreadable") },
		summary.is_revoked && { tone: "accent", message: t("errors.edi_revoked") },
		summary.is_superseded && { tone: "accent", message: t("errors.edi_superseded") },
		isOpen &&
			summary.signature_error && {
				tone: "error",
				message: describeErrorCode(summary.signature_error),
			},
		summary.pending_action && { icon: "time-outline", message: t("notices.pending") },
		summary.early_withdrawn_count > 0 && {
			tone: "error",
			message: t("notices.withdrawn", { count: summary.early_withdrawn_count }),
		},
		isOpen && summary.has_short_delivery && { tone: "accent", message: t("notices.shortDelivery") },
		isOpen && content.is_withdrawing_codes && { message: t("notices.withdrawsCodes") },
		summary.receipt_refusal === "edi_foreign_currency" && {
			message: describeErrorCode(summary.receipt_refusal),
		},
		!["transfer", "waybill"].includes(summary.form) && { message: t(`notices.${summary.form}`) },
		summary.revision_number > 0 && summary.receipt_state && { message: t("notices.revision") },
	].filter(Boolean);
}

function listDetails({ summary, content, last_answer: answer }, t, format) {
	const originals = summary.form === "correction" ? content.references : [];
	return [
		["vat", summary.vat !== null && format.formatMoney(summary.vat)],
		["buyer", content.buyer_name],
		["original", originals.map(({ number }) => t("pills.number", { number })).join(", ")],
		["carrier", content.transport?.carrier_name],
		["vehicle", content.transport?.vehicle_number],
		["address", content.transport?.delivery_address],
		[
			answer?.action,
			answer && `${answer.employee_name}\n${format.formatDateTime(answer.requested_at)}`,
		],
		["reason", answer?.reason],
	].filter(([, value]) => value);
}

/** Everything of an EdiDocument that precedes its lines. */
export default function EdiDocumentHeader({ document }) {
	const { t } = useTranslation("edi");
	const format = useFormat();
	const { summary } = document;
	return (
		<Stack>
			{listNotices(document, t).map((notice) => (
				<Banner key={notice.message} {...notice} />
			))}
			<Group>
				<Row
					title={formatEdiSupplier(summary, t)}
					subtitle={
						summary.supplier_tax_id && t("details.taxId", { taxId: summary.supplier_tax_id })
					}
					value={formatEdiTotal(summary, format)}
				>
					<EdiPills document={summary} t={t} />
				</Row>
				{listDetails(document, t, format).map(([name, value]) => (
					<DetailRow key={name} label={t(`details.${name}`)} value={value} />
				))}
			</Group>
			{summary.has_marked && <MarkingGroup document={document} />}
		</Stack>
	);
}
