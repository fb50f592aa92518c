import { useTranslation } from "react-i18next";

import { useFormat } from "../../src/i18n/useFormat";
import { formatDocumentTitle, isPurchase } from "../../utils/documents";
import { Row } from "../ui";
import DocumentPills from "./DocumentPills";
import { DOCUMENT_ICONS } from "./documentStyle";

/** A DocumentSummary in a list. `names` comes from `useDocumentNames`. */
export default function DocumentRow({ document, names, onPress }) {
	const { t } = useTranslation("documents");
	const { formatMoney } = useFormat();
	const title = formatDocumentTitle(document, t);
	const details = names.supplier ? [title, names.route] : [names.subject, names.route];
	const hasTotal = isPurchase(document) || Number(document.total) > 0;
	const lineCount = !hasTotal && t("lineCount", { count: document.line_count });
	return (
		<Row
			{...DOCUMENT_ICONS[document.type]}
			title={names.supplier?.name ?? title}
			titleLineCount={3}
			subtitle={[...details, lineCount].filter(Boolean).join(" · ")}
			value={hasTotal ? formatMoney(document.total) : undefined}
			valueColor={document.state === "cancelled" ? "secondary" : "text"}
			onPress={onPress}
		>
			<DocumentPills document={document} t={t} />
		</Row>
	);
}
