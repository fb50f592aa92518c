import { useTranslation } from "react-i18next";

import { Pill, Row } from "../ui";

export const CONNECTION_STYLES = {
	iiko: { icon: "server-outline", tone: "accent" },
	edi: { icon: "mail-unread-outline", tone: "info" },
	marking: { icon: "qr-code-outline", tone: "marking" },
	tax_service: { icon: "receipt-outline", tone: "success" },
};

const STATUS_TONES = { off: "neutral", untested: "accent", failing: "error", working: "success" };

function getStatus({ is_configured, last_error, last_used_at }) {
	if (!is_configured) return "off";
	if (last_error) return "failing";
	return last_used_at ? "working" : "untested";
}

export default function ConnectionRow({ connection, ...props }) {
	const { t } = useTranslation("administration");
	const status = getStatus(connection);
	return (
		<Row
			{...CONNECTION_STYLES[connection.kind]}
			title={t(`connections.${connection.kind}.title`)}
			subtitle={t(`connections.${connection.kind}.hint`)}
			{...props}
		>
			<Pill label={t(`connections.status.${status}`)} tone={STATUS_TONES[status]} />
		</Row>
	);
}
