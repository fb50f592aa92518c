import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/theme";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { canAnswerDocuments, isAnswerable } from "../../utils/edi";
import { ActionBar, Button, Inline } from "../ui";
import AnswerDialog from "./AnswerDialog";

/**
 * Reject, the receipt button and Sign for `documents`. `bulkAction` is from `useEdiBulkAction`, and
 * `receiptButton` holds that button's props. Without `showsAnswers` only the receipt button is there.
 */
export default function EdiActionBar({
	documents,
	bulkAction,
	receiptButton,
	showsAnswers = true,
}) {
	const { t } = useTranslation("edi");
	const canAnswer = useSessionStore(
		({ profile }) => showsAnswers && Boolean(profile) && canAnswerDocuments(profile.employee),
	);
	// The documents are fixed when the dialog opens, so that what is sent is what was confirmed.
	const [request, setRequest] = useState(null);
	const answerableCount = documents.filter(isAnswerable).length;
	const bindAnswer = (action) => ({
		isDisabled: answerableCount === 0 || bulkAction.isPending,
		style: styles.button,
		onPress() {
			// The dialog would otherwise show the error of an earlier action.
			bulkAction.reset();
			setRequest({ action, documents });
		},
	});

	if (!canAnswer && !receiptButton) return null;
	return (
		<ActionBar>
			<Inline align="stretch" isWrapping>
				{canAnswer && <Button label={t("reject")} variant="danger" {...bindAnswer("reject")} />}
				{receiptButton && (
					<Button
						variant={canAnswer ? "secondary" : "primary"}
						isLoading={bulkAction.isPending && !request}
						style={styles.button}
						onPress={() => bulkAction.mutate({ action: "receive", documents })}
						{...receiptButton}
					/>
				)}
				{canAnswer && (
					<Button
						label={documents.length > 1 ? t("signCount", { count: answerableCount }) : t("sign")}
						{...bindAnswer("sign")}
					/>
				)}
			</Inline>
			{request && (
				<AnswerDialog
					{...request}
					isLoading={bulkAction.isPending}
					error={bulkAction.error}
					onConfirm={(reason) =>
						bulkAction.mutate({ ...request, reason }, { onSuccess: () => setRequest(null) })
					}
					onClose={() => setRequest(null)}
				/>
			)}
		</ActionBar>
	);
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.sm } });
