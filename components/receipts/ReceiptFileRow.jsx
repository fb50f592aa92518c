import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../src/i18n";
import { canRetryScan, hasFailed, useScanStatus } from "../photoBill/scanStatus";
import { IconButton, Inline, Pill, Row } from "../ui";

/** An uploaded photo or PDF whose search for codes has not succeeded yet. */
export default function ReceiptFileRow({ file, onRetry, onRemove }) {
	const { t } = useTranslation("cashReceipts");
	const status = useScanStatus(file);
	return (
		<Row
			icon="document-outline"
			tone={status.tone}
			title={file.file_name}
			subtitle={hasFailed(file) && getErrorMessage(file.error)}
			accessory={
				<Inline gap="xs">
					{canRetryScan(file) && (
						<IconButton
							icon="refresh"
							color="accent"
							label={t("actions.retry")}
							onPress={onRetry}
						/>
					)}
					<IconButton icon="close" color="secondary" label={t("removeFile")} onPress={onRemove} />
				</Inline>
			}
		>
			<Pill {...status} />
		</Row>
	);
}
