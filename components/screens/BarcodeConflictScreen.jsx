import { useTranslation } from "react-i18next";

import { useItems } from "../../hooks/useCatalog";
import { useOutbox, useQueuedOperations } from "../../hooks/useOutbox";
import { SAVE_BARCODE_LINK } from "../../services/outbox/operations/barcodes";
import { useFormat } from "../../src/i18n/useFormat";
import { formatBarcode } from "../../utils/barcode/parseBarcode";
import { ActionBar, Button, EmptyState, Group, Row, Screen, Text, useSnackbar } from "../ui";

/** Resolves a queued link of `barcode` that the server refused because a colleague linked it first. */
export default function BarcodeConflictScreen({ route, navigation }) {
	const { t } = useTranslation("barcodes");
	const { formatQuantity } = useFormat();
	const { showError } = useSnackbar();
	const { itemsById } = useItems();
	const outbox = useOutbox();
	const { barcode } = route.params;
	const operation = useQueuedOperations(SAVE_BARCODE_LINK).find(
		({ subject_id, last_error }) => subject_id === barcode && last_error?.code === "barcode_linked",
	);
	const header = { title: t("link.replaceTitle"), subtitle: formatBarcode(barcode) };
	if (!operation) {
		return (
			<Screen {...header}>
				<EmptyState icon="checkmark-circle-outline" tone="success" title={t("conflict.resolved")} />
			</Screen>
		);
	}

	const leaveAfter = (promise) => promise.then(() => navigation.goBack(), showError);
	const renderLink = (title, { item_id, item_name, pack_qty }) => (
		<Group title={title}>
			<Row
				icon="barcode-outline"
				title={item_name}
				value={formatQuantity(pack_qty, itemsById.get(item_id)?.unit)}
			/>
		</Group>
	);
	const footer = (
		<ActionBar>
			<Button
				label={t("link.replace")}
				onPress={() =>
					leaveAfter(
						outbox.enqueue(SAVE_BARCODE_LINK, barcode, { ...operation.payload, replace: true }),
					)
				}
			/>
			<Button
				label={t("conflict.keep")}
				variant="secondary"
				onPress={() => leaveAfter(outbox.discard(barcode))}
			/>
		</ActionBar>
	);
	return (
		<Screen {...header} footer={footer}>
			<Text color="secondary">{t("conflict.message")}</Text>
			{renderLink(t("conflict.current"), operation.last_error.params)}
			{renderLink(t("conflict.own"), operation.payload)}
		</Screen>
	);
}
