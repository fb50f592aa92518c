import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isFetchingReceipt } from "../../services/cache/receivingQueries";
import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import {
	Banner,
	Button,
	CheckboxRow,
	ConfirmDialog,
	DetailRow,
	Group,
	Inline,
	Row,
	Sheet,
	Text,
} from "../ui";
import { formatReceiptTitle } from "./ReceiptRow";
import { computePurchaseSum, hasOnlyPersonalLines } from "./receiptRules";

/** An unconfirmed receipt with its lines, which can be left out as personal. It is open while mounted. */
export default function ReceiptSheet({
	receipt,
	personalIndexes = [],
	isConfirming,
	onToggleLine,
	onConfirm,
	onRetry,
	onRemove,
	onOpenDocument,
	onClose,
}) {
	const { t } = useTranslation("cashReceipts");
	const { formatDateTime, formatMoney, formatCurrency, formatQuantity } = useFormat();
	const [isRemoving, setIsRemoving] = useState(false);
	const hasLines = receipt.lines.length > 0;
	const canChooseLines = hasLines && receipt.can_confirm;
	const LineRow = canChooseLines ? CheckboxRow : Row;
	const footer = (
		<Inline align="stretch">
			<Button
				label={t("remove.action")}
				variant="danger"
				isWide={!receipt.can_confirm}
				onPress={receipt.status === "duplicate" ? onRemove : () => setIsRemoving(true)}
			/>
			{receipt.can_confirm && (
				<Button
					label={t(hasLines ? "sheet.confirm" : "sheet.confirmEmpty")}
					isWide
					isDisabled={hasOnlyPersonalLines(receipt, personalIndexes)}
					isLoading={isConfirming}
					onPress={onConfirm}
				/>
			)}
		</Inline>
	);
	return (
		<Sheet
			isOpen
			title={formatReceiptTitle(receipt, t)}
			subtitle={receipt.issued_at && formatDateTime(receipt.issued_at)}
			footer={footer}
			onClose={onClose}
		>
			<ReceiptNotice receipt={receipt} onRetry={onRetry} onOpenDocument={onOpenDocument} />
			{canChooseLines && (
				<Text variant="caption" color="secondary">
					{t("sheet.personalHint")}
				</Text>
			)}
			<Group>
				{receipt.lines.map((line, index) => (
					<LineRow
						key={index}
						title={line.name}
						subtitle={formatQuantity(line.qty, line.unit)}
						value={formatMoney(line.amount)}
						{...(canChooseLines && {
							isChecked: !personalIndexes.includes(index),
							isHighlighted: false,
							valueCaption: personalIndexes.includes(index) && t("sheet.personal"),
							onChange: () => onToggleLine(index),
						})}
					/>
				))}
				<DetailRow label={t("sheet.sum")} value={formatCurrency(receipt.sum)} />
				{personalIndexes.length > 0 && (
					<DetailRow
						label={t("sheet.purchaseSum")}
						value={formatCurrency(computePurchaseSum(receipt, personalIndexes))}
						valueColor="accent"
					/>
				)}
			</Group>
			<ConfirmDialog
				isOpen={isRemoving}
				title={t("remove.title")}
				message={t("remove.message")}
				confirmLabel={t("remove.action")}
				isDestructive
				onConfirm={onRemove}
				onClose={() => setIsRemoving(false)}
			/>
		</Sheet>
	);
}

function ReceiptNotice({ receipt, onRetry, onOpenDocument }) {
	const { t } = useTranslation("cashReceipts");
	const { status, error, original_document_id: originalId } = receipt;
	if (status === "duplicate") {
		return (
			<Banner
				tone="accent"
				message={t("errors.cash_receipt_duplicate")}
				{...(originalId && {
					actionLabel: t("sheet.openOriginal"),
					onPress: () => onOpenDocument(originalId),
				})}
			/>
		);
	}
	if (status === "unsent") return <Banner message={t("sheet.unsent")} />;
	if (error) {
		const laterAttempt = receipt.is_fetching ? ` ${t("sheet.retriesLater")}` : "";
		return (
			<Banner
				tone={status === "found" ? "info" : "error"}
				message={getErrorMessage(error) + laterAttempt}
				{...(receipt.can_retry && { actionLabel: t("actions.retry"), onPress: onRetry })}
			/>
		);
	}
	return isFetchingReceipt(receipt) && <Banner message={t("sheet.fetching")} />;
}
