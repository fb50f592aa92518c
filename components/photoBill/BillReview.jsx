import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useItems, useSuppliers } from "../../hooks/useCatalog";
import { useDraftActions } from "../../hooks/useDrafts";
import { usePriceRise } from "../../hooks/usePriceRise";
import { useSubmit } from "../../hooks/useSubmit";
import { isLineUnchecked, isLineUnmapped, toLocalDocument } from "../../utils/documents";
import DocumentActionBar from "../documents/DocumentActionBar";
import DocumentAttachments from "../documents/DocumentAttachments";
import { useLineEditor } from "../documents/useLineEditor";
import { Button, GroupedList, Screen, Stack, useSnackbar } from "../ui";
import BillHeader from "./BillHeader";
import BillLine from "./BillLine";
import BillMenu from "./BillMenu";
import BillNotices from "./BillNotices";

/**
 * Shows the receipt that `bill` proposes until its first edit, which saves it as `savedDraft`.
 * From then on the pages cannot change. `children` go above the lines.
 */
export default function BillReview({ bill, savedDraft, pageActions, onDiscard, children }) {
	const { t } = useTranslation("photoBill");
	const navigation = useNavigation();
	const { showError } = useSnackbar();
	const { updateDraft } = useDraftActions();
	const { createSupplier } = useSuppliers();
	const { itemsById } = useItems();
	const getPriceRise = usePriceRise();
	const [supplierName, setSupplierName] = useState(bill.supplier_name);
	const { draft, readings, duplicate_of_id } = bill.result;
	const document = savedDraft ?? toLocalDocument(bill.id, { ...draft, duplicate_of_id });
	const updateReceipt = (getChanges) => updateDraft(bill.id, getChanges, document);
	const lineEditor = useLineEditor({ document, onUpdate: updateReceipt });
	const availablePageActions = savedDraft ? {} : pageActions;

	const saving = useSubmit(async () => {
		const [name, tax_id] = [supplierName.trim(), bill.supplier_tax_id];
		const newSupplier =
			!document.supplier_id && tax_id && (await createSupplier({ name: name || tax_id, tax_id }));
		await updateReceipt(() => (newSupplier ? { supplier_id: newSupplier.id } : {}));
		navigation.replace(ROUTES.documentDetail, { id: bill.id });
	});

	const readingsById = new Map(readings.map((reading) => [reading.line_id, reading]));
	const needsAttention = (line) =>
		isLineUnmapped(line) || isLineUnchecked(line) || Boolean(getPriceRise(line));
	const attentionLines = document.lines.filter(needsAttention);
	const sections = [
		{ title: t("documents:lineSections.attention"), tone: "accent", data: attentionLines },
		{ title: t("review.verified"), data: document.lines.filter((line) => !needsAttention(line)) },
	];
	return (
		<Screen
			isScrollable={false}
			title={t("review.title")}
			subtitle={
				attentionLines.length > 0
					? t("review.attention", { count: attentionLines.length })
					: t("review.allVerified")
			}
			headerRight={
				<BillMenu
					onAddLine={lineEditor.startAdding}
					onDiscard={onDiscard}
					{...availablePageActions}
				/>
			}
			footer={
				<DocumentActionBar document={document}>
					<Button
						label={t("review.save")}
						isWide
						isLoading={saving.isPending}
						onPress={() => saving.submit().then((error) => error && showError(error))}
					/>
				</DocumentActionBar>
			}
		>
			{children}
			<GroupedList
				sections={sections}
				renderItem={({ item: line }) => (
					<BillLine
						billId={bill.id}
						line={line}
						item={itemsById.get(line.item_id)}
						reading={readingsById.get(line.id)}
						needsAttention={needsAttention(line)}
						onChange={lineEditor.changeLine}
						onEdit={lineEditor.editLine}
					/>
				)}
				ListHeaderComponent={
					<Stack>
						<BillHeader
							bill={bill}
							document={document}
							supplierName={supplierName}
							onChangeSupplierName={setSupplierName}
							onChange={(fields) => updateReceipt(() => fields).catch(showError)}
						/>
						<BillNotices
							bill={bill}
							document={document}
							onAddPage={availablePageActions.onAddPage}
						/>
					</Stack>
				}
				ListFooterComponent={<DocumentAttachments attachmentIds={bill.attachment_ids} />}
			/>
			{lineEditor.sheets}
		</Screen>
	);
}
