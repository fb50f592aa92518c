import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { isFetchingReceipt } from "../../services/cache/receivingQueries";
import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import { Pill, Row, Spinner, Text } from "../ui";
import { isUnconnected } from "./receiptRules";

const STATUS_STYLES = {
	unsent: { tone: "info", icon: "cloud-upload-outline" },
	refused: { tone: "error", icon: "alert-circle" },
	found: { tone: "info", icon: "qr-code-outline" },
	fetched: { tone: "success", icon: "checkmark-circle" },
	failed: { tone: "error", icon: "alert-circle" },
	duplicate: { tone: "accent", icon: "copy-outline" },
};

export function formatReceiptTitle(receipt, t) {
	return receipt.seller_name || t("cashReceipts:numberedTitle", { number: receipt.number });
}

export default function ReceiptRow({ receipt, personalCount, onPress }) {
	const { t } = useTranslation("cashReceipts");
	const { formatDateTime, formatMoney } = useFormat();
	const details = [
		receipt.issued_at && formatDateTime(receipt.issued_at),
		receipt.lines.length > 0 && t("documents:lineCount", { count: receipt.lines.length }),
	];
	const hasCause = Boolean(receipt.error) && !isUnconnected(receipt) && receipt.status !== "unsent";
	return (
		<Row
			title={formatReceiptTitle(receipt, t)}
			subtitle={details.filter(Boolean).join(" · ")}
			value={formatMoney(receipt.sum)}
			onPress={onPress}
		>
			{!receipt.document_id && (
				<>
					<Pill label={t(`status.${receipt.status}`)} {...STATUS_STYLES[receipt.status]} />
					{isFetchingReceipt(receipt) && <Spinner size={14} color="info" />}
					{personalCount > 0 && <Pill label={t("personalCount", { count: personalCount })} />}
					{hasCause && (
						<Text variant="caption" color="secondary" style={styles.cause}>
							{getErrorMessage(receipt.error)}
						</Text>
					)}
				</>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({ cause: { width: "100%" } });
