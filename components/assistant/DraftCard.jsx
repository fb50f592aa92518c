import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useItems } from "../../hooks/useCatalog";
import { useDocumentNames } from "../../hooks/useDocumentNames";
import { useDocument } from "../../hooks/useDrafts";
import { useFormat } from "../../src/i18n/useFormat";
import { formatDocumentTitle, isPurchase } from "../../utils/documents";
import { DocumentStatePill } from "../documents/DocumentPills";
import { DOCUMENT_ICONS } from "../documents/documentStyle";
import { Button } from "../ui";
import { ActionCard, ActionCardPlaceholder } from "./ActionCard";
import FigureRow from "./FigureRow";

function getReviewRoute({ type, state }) {
	if (state !== "draft") return ROUTES.documentDetail;
	return type === "stocktake" ? ROUTES.stocktakeReview : ROUTES.documentEditor;
}

/** The document `id` as it is now, so the card follows its edits and its posting. */
export default function DraftCard({ id }) {
	const { t } = useTranslation("assistant");
	const { t: translateDocument } = useTranslation("documents");
	const navigation = useNavigation();
	const { formatQuantity, formatShortDate, formatCurrency } = useFormat();
	const { query, document, isDeleted } = useDocument(id);
	const { itemsById } = useItems();
	const getNames = useDocumentNames();
	if (!document) {
		return <ActionCardPlaceholder query={query} goneMessage={isDeleted && t("draft.deleted")} />;
	}

	const names = getNames(document);
	const details = [names.supplier?.name || names.reason, names.route];
	const rows = document.lines
		.filter((line) => line.kind !== "trim_loss")
		.map((line) => {
			const item = itemsById.get(line.item_id);
			const value = formatQuantity(line.qty, line.unit || item?.unit);
			return { label: item?.name ?? line.raw_text, value };
		});
	const isDraft = document.state === "draft";
	return (
		<ActionCard
			{...DOCUMENT_ICONS[document.type]}
			title={formatDocumentTitle(document, translateDocument)}
			subtitle={[...details, formatShortDate(document.date)].filter(Boolean).join(" · ")}
			pill={<DocumentStatePill state={document.state} />}
			rows={rows}
			note={isDraft && t("draft.note")}
		>
			{isPurchase(document) && Number(document.total) > 0 && (
				<FigureRow label={t("draft.total")} value={formatCurrency(document.total)} />
			)}
			<Button
				variant={isDraft ? "primary" : "secondary"}
				label={t(isDraft ? "draft.review" : "open")}
				onPress={() => navigation.navigate(getReviewRoute(document), { id })}
			/>
		</ActionCard>
	);
}
