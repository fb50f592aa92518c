import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useEdiAction, useEdiBulkAction } from "../../hooks/useEdiActions";
import { useEdiDocument } from "../../hooks/useEdiQueries";
import { linkEdiReceipt } from "../../src/api/generated";
import { useFormat } from "../../src/i18n/useFormat";
import { isAnswerable } from "../../utils/edi";
import DocumentAttachments from "../documents/DocumentAttachments";
import EdiActionBar from "../edi/EdiActionBar";
import EdiDocumentHeader from "../edi/EdiDocumentHeader";
import EdiLineRow from "../edi/EdiLineRow";
import { formatEdiTitle } from "../edi/formatEdiDocument";
import LinkGroup from "../edi/LinkGroup";
import { ActionSheet, GroupedList, QueryState, Screen, Stack, useSnackbar } from "../ui";

export default function EdiDocumentScreen({ route, navigation }) {
	const { id } = route.params;
	const { t } = useTranslation("edi");
	const { formatDate } = useFormat();
	const { showError } = useSnackbar();
	const query = useEdiDocument(id);
	const summary = query.data?.summary;
	const [duplicateId, setDuplicateId] = useState(null);
	const linking = useEdiAction(() => linkEdiReceipt({ path: { id } }));
	const bulkAction = useEdiBulkAction({
		onSuccess([{ receipt_id, problem }]) {
			if (problem?.code === "edi_duplicate_receipt") setDuplicateId(problem.params.receipt_id);
			else if (problem) showError(problem);
			else if (receipt_id) navigation.navigate(ROUTES.documentEditor, { id: receipt_id });
		},
	});

	function describeReceiptButton() {
		if (!summary.receipt_id) return !summary.receipt_refusal && { label: t("createReceipt") };
		const receiptRoute =
			summary.receipt_state === "draft" ? ROUTES.documentEditor : ROUTES.documentDetail;
		return {
			label: t("openReceipt"),
			onPress: () => navigation.navigate(receiptRoute, { id: summary.receipt_id }),
		};
	}

	const footer = summary && (
		<EdiActionBar
			documents={[summary]}
			bulkAction={bulkAction}
			receiptButton={describeReceiptButton()}
			showsAnswers={isAnswerable(summary)}
		/>
	);
	const isCargo = summary?.kind === "transport_waybill";
	return (
		<Screen
			isScrollable={false}
			title={summary ? formatEdiTitle(summary, t) : t("sections.edi")}
			subtitle={summary && formatDate(summary.date)}
			footer={footer}
		>
			<QueryState query={query}>
				{(document) => (
					<GroupedList
						sections={[
							{ title: t(isCargo ? "lines.cargo" : "lines.title"), data: document.content.lines },
						]}
						keyExtractor={(_, index) => index}
						renderItem={({ item }) => <EdiLineRow line={item} isCargo={isCargo} />}
						onRefresh={query.refetch}
						ListHeaderComponent={<EdiDocumentHeader document={document} />}
						ListFooterComponent={
							<Stack>
								<LinkGroup document={document} />
								<DocumentAttachments attachmentIds={[summary.attachment_id]} />
							</Stack>
						}
					/>
				)}
			</QueryState>
			<ActionSheet
				isOpen={Boolean(duplicateId)}
				title={t("duplicate.title")}
				subtitle={t("errors.edi_duplicate_receipt")}
				actions={[
					{
						icon: "link",
						tone: "info",
						label: t("duplicate.link"),
						description: t("duplicate.linkHint"),
						onPress: () => linking.mutate(),
					},
					{
						icon: "document-text-outline",
						tone: "neutral",
						label: t("duplicate.open"),
						onPress: () => navigation.navigate(ROUTES.documentDetail, { id: duplicateId }),
					},
				]}
				onClose={() => setDuplicateId(null)}
			/>
		</Screen>
	);
}
