import { useTranslation } from "react-i18next";

import { useAdapters } from "../../src/config/adapters";
import { useFormat } from "../../src/i18n/useFormat";
import { Banner, Button, Card, Sheet, Stack, Text, useSnackbar } from "../ui";

// In the order in which a new employee enters them.
const CODE_KINDS = ["password", "access"];
const MAIL_TONES = { sent: "success", failed: "error", not_configured: "info" };

function groupDigits(code) {
	const middle = code.length / 2;
	return `${code.slice(0, middle)} ${code.slice(middle)}`;
}

/** Shows `codes.password` and `codes.access`, whichever exist. The server cannot show them again. */
export default function IssuedCodesSheet({ purpose, employee, codes, onClose }) {
	const { t } = useTranslation("administration");
	const { formatDate, formatTime } = useFormat();
	const { sharing } = useAdapters();
	const { showError } = useSnackbar();
	const mailStatus = codes.password?.mail_status;
	const entries = CODE_KINDS.filter((kind) => codes[kind]).map((kind) => ({
		kind,
		code: codes[kind].code,
		time: `${formatDate(codes[kind].expires_at)}, ${formatTime(codes[kind].expires_at)}`,
	}));

	function shareCodes() {
		const paragraphs = entries.map(({ kind, code, time }) =>
			t(`codes.${kind}.shareText`, { code, time, email: employee.email }),
		);
		sharing.shareText(paragraphs.join("\n\n")).catch(showError);
	}

	const footer = (
		<>
			<Button label={t("actions.share")} icon="share-outline" onPress={shareCodes} />
			<Button label={t("actions.done")} variant="quiet" onPress={onClose} />
		</>
	);
	return (
		<Sheet
			isOpen
			title={t(`codes.${purpose}.title`)}
			subtitle={employee.name}
			footer={footer}
			onClose={onClose}
		>
			<Text color="secondary">{t("codes.shownOnce")}</Text>
			{entries.map(({ kind, code, time }) => (
				<Card key={kind} tone="accent">
					<Stack gap="xs">
						<Text variant="captionStrong" color="secondary" align="center">
							{t(`codes.${kind}.label`)}
						</Text>
						<Text variant="display" align="center" isNumeric selectable>
							{groupDigits(code)}
						</Text>
						<Text variant="caption" color="secondary" align="center">
							{t("codes.worksUntil", { time })}
						</Text>
					</Stack>
				</Card>
			))}
			{mailStatus && (
				<Banner
					tone={MAIL_TONES[mailStatus]}
					message={t(`codes.mail.${mailStatus}`, { email: employee.email })}
				/>
			)}
		</Sheet>
	);
}
