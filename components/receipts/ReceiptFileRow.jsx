import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/theme";
import { getErrorMessage } from "../../src/i18n";
import { canRetryScan, hasFailed, useScanStatus } from "../photoBill/scanStatus";
import { Button, FieldError, IconButton, Pill, Row, Stack } from "../ui";

/** An uploaded photo or PDF whose search for codes has not succeeded yet. */
export default function ReceiptFileRow({ file, onRetry, onReplace, onRemove }) {
	const { t } = useTranslation("cashReceipts");
	const { label, tone } = useScanStatus(file);
	return (
		<>
			<Row
				icon="document-outline"
				tone={tone}
				title={file.file_name}
				titleLineCount={2}
				accessory={
					<IconButton icon="close" color="secondary" label={t("removeFile")} onPress={onRemove} />
				}
			>
				<Pill label={label} tone={tone} />
			</Row>
			{hasFailed(file) && (
				<Stack style={styles.failure}>
					<FieldError message={getErrorMessage(file.error)} />
					<Button
						label={t(canRetryScan(file) ? "actions.retry" : "photoBill:failure.replace")}
						variant="tonal"
						isCompact
						onPress={canRetryScan(file) ? onRetry : onReplace}
					/>
				</Stack>
			)}
		</>
	);
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: 14, paddingBottom: SPACING.md } });
