import { useTranslation } from "react-i18next";

import { useFormat } from "../../src/i18n/useFormat";
import { Pill, Row, Text } from "../ui";
import { formatCheckTime } from "./formatEdiDocument";

const UNINTRODUCED_STATUSES = ["EMITTED", "APPLIED", "APPLIED_NOT_PAID"];

function describeState(markCode, t) {
	if (markCode.status === "in_circulation") {
		return { tone: "success", icon: "checkmark-circle", label: t("marking.inCirculation") };
	}
	if (markCode.status === "withdrawn") {
		return markCode.is_withdrawn_early
			? { tone: "error", icon: "alert-circle", label: t("marking.withdrawnEarly") }
			: { tone: "marking", icon: "exit", label: t("marking.withdrawn") };
	}
	if (markCode.system_status === "NOT_FOUND") {
		return { tone: "accent", icon: "warning", label: t("marking.notFound") };
	}
	if (UNINTRODUCED_STATUSES.includes(markCode.system_status)) {
		return { tone: "accent", icon: "warning", label: t("marking.notIntroduced") };
	}
	return {
		icon: "help-circle",
		label: t(markCode.checked_at ? "marking.unknown" : "marking.notChecked"),
	};
}

/** One MarkCode of the document whose content has `lines`. */
export default function MarkCodeRow({ markCode, lines }) {
	const { t } = useTranslation("edi");
	const format = useFormat();
	const title = lines[markCode.line_index].raw_text;
	if (markCode.kind === "volume") {
		return (
			<Row
				title={title}
				subtitle={markCode.gtin && `GTIN ${markCode.gtin}`}
				value={format.formatQuantity(markCode.qty, "pcs")}
			>
				<Pill icon="layers" label={t("marking.volume")} />
			</Row>
		);
	}
	const notes = [
		markCode.withdraw_reason &&
			t(`withdrawReasons.${markCode.withdraw_reason}`, { defaultValue: "" }),
		markCode.checked_at && formatCheckTime(markCode.checked_at, t, format),
	];
	return (
		<Row title={title} subtitle={markCode.code}>
			<Pill {...describeState(markCode, t)} />
			<Text variant="caption" color="secondary">
				{notes.filter(Boolean).join(" · ")}
			</Text>
		</Row>
	);
}
