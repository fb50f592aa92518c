import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import { Button, ConfirmDialog, Group, Pill, Row, Sheet, Text } from "../ui";
import DuplicateDialog from "./DuplicateDialog";

const RETRYABLE_CODES = ["posting_outcome_unknown", "posting_not_applied"];

/** Shows why the Post or Cancel of `posting` (from `usePosting`) stopped, and what can be done. */
export default function PostingDialog({ posting }) {
	if (!posting.error) return null;
	const Dialog = DIALOGS[posting.error.code] ?? FailureDialog;
	return <Dialog posting={posting} params={posting.error.params} />;
}

function NegativeStockDialog({ posting, params }) {
	const { t } = useTranslation("documents");
	const { formatQuantity, formatDateTime } = useFormat();
	const sheetProps = { isOpen: true, title: t("negativeStock.title"), onClose: posting.dismiss };
	const deficits = (
		<Group tone="error">
			{params.deficits.map((deficit) => (
				<Row
					key={deficit.store_id + deficit.item_id}
					title={deficit.item_name}
					subtitle={`${deficit.store_name} · ${formatDateTime(deficit.occurred_at)}`}
				>
					<Pill
						tone="error"
						icon="alert-circle"
						label={t("negativeStock.deficit", {
							qty: formatQuantity(deficit.deficit_qty, deficit.unit),
						})}
					/>
				</Row>
			))}
		</Group>
	);
	if (!params.can_confirm) {
		return (
			<Sheet
				{...sheetProps}
				footer={<Button label={t("posting.back")} onPress={posting.dismiss} />}
			>
				<Text color="secondary">{t("negativeStock.needsManager")}</Text>
				{deficits}
			</Sheet>
		);
	}
	return (
		<ConfirmDialog
			{...sheetProps}
			message={t("negativeStock.message")}
			confirmLabel={t(`negativeStock.confirm.${posting.action}`)}
			cancelLabel={t("posting.back")}
			isDestructive
			onConfirm={() => posting.resend({ confirm_negative_stock: true })}
		>
			{deficits}
		</ConfirmDialog>
	);
}

function CountOrderDialog({ posting, params }) {
	const { t } = useTranslation("documents");
	const { formatTime } = useFormat();
	return (
		<Sheet isOpen title={t("countOrder.title")} onClose={posting.dismiss}>
			<Text color="secondary">
				{t("countOrder.message", {
					items: params.item_names.join(", "),
					time: formatTime(params.counted_at),
				})}
			</Text>
			<Group>
				{["before", "after"].map((order) => (
					<Row
						key={order}
						title={t(`countOrder.${order}`)}
						subtitle={t(`countOrder.${order}Hint`)}
						hasChevron
						onPress={() => posting.resend({ count_order: order })}
					/>
				))}
			</Group>
		</Sheet>
	);
}

function FailureDialog({ posting }) {
	const { t } = useTranslation("documents");
	const { code } = posting.error;
	const footer = RETRYABLE_CODES.includes(code) ? (
		<Button label={t("actions.retry")} onPress={() => posting.resend()} />
	) : (
		<Button label={t("posting.back")} variant="secondary" onPress={posting.dismiss} />
	);
	const title = t(
		code === "posting_outcome_unknown" ? "posting.noAnswer" : `posting.failed.${posting.action}`,
	);
	return (
		<Sheet isOpen title={title} footer={footer} onClose={posting.dismiss}>
			<Text color="secondary">{getErrorMessage(posting.error)}</Text>
		</Sheet>
	);
}

const DIALOGS = {
	negative_stock: NegativeStockDialog,
	count_order_required: CountOrderDialog,
	duplicate_document: DuplicateDialog,
};
