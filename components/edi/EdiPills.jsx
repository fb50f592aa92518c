import { Pill } from "../ui";

const SIGNATURE_TONES = {
	awaiting: "accent",
	signed: "success",
	rejected: "error",
	not_required: "neutral",
	external: "neutral",
};

function describeStatus(document, t) {
	if (document.read_error) {
		return { tone: "error", icon: "alert-circle", label: t("pills.unreadable") };
	}
	if (document.is_revoked) return { icon: "ban", label: t("pills.revoked") };
	if (document.pending_action) {
		return { tone: "info", icon: "time", label: t(`pills.pending.${document.pending_action}`) };
	}
	if (document.signature === "error") {
		const cause = t([`causes.${document.signature_error}`, "causes.other"]);
		return { tone: "error", icon: "alert-circle", label: t("pills.notSigned", { cause }) };
	}
	if (document.is_superseded && document.signature === "awaiting") return null;
	return {
		tone: SIGNATURE_TONES[document.signature],
		label: t(
			document.has_discrepancies ? "pills.discrepancies" : `signatures.${document.signature}`,
		),
	};
}

function describeMarking(document, t) {
	const { code_count: count, withdrawn_count, early_withdrawn_count, unknown_count } = document;
	if (early_withdrawn_count > 0) {
		return { tone: "error", label: t("pills.withdrawn", { part: early_withdrawn_count, count }) };
	}
	if (unknown_count > 0) return { label: t("pills.unknown", { part: unknown_count, count }) };
	if (withdrawn_count > 0) {
		return { tone: "marking", label: t("pills.withdrawn", { part: withdrawn_count, count }) };
	}
	return { tone: "marking", label: count > 0 ? t("codeCount", { count }) : t("filters.marked") };
}

/** The badges of an EdiDocumentSummary, for a wrapping row. `t` is that of the namespace "edi". */
export default function EdiPills({ document, t }) {
	const status = describeStatus(document, t);
	const linkLabel =
		document.kind === "transfer_doc"
			? t("pills.waybill")
			: t("pills.number", { number: document.linked_number });
	return (
		<>
			{status && <Pill {...status} />}
			{document.is_superseded && <Pill icon="swap-horizontal" label={t("pills.superseded")} />}
			{document.revision_number > 0 && (
				<Pill icon="create" label={t("pills.revision", { number: document.revision_number })} />
			)}
			{document.linked_id && <Pill tone="info" icon="link" label={linkLabel} />}
			{document.has_marked && <Pill icon="qr-code" {...describeMarking(document, t)} />}
			{document.receipt_state && (
				<Pill
					tone={document.receipt_state === "posted" ? "success" : "neutral"}
					icon="cube"
					label={t(`pills.receipt.${document.receipt_state}`)}
				/>
			)}
		</>
	);
}
