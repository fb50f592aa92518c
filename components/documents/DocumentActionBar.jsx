import { useTranslation } from "react-i18next";

import { useFormat } from "../../src/i18n/useFormat";
import { isPurchase } from "../../utils/documents";
import { ActionBar, Inline } from "../ui";

/** The totals of `document` above a row of buttons. */
export default function DocumentActionBar({ document, children }) {
	const { t } = useTranslation("documents");
	const { formatCurrency } = useFormat();
	const hasTotal =
		(isPurchase(document) && document.lines.length > 0) || Number(document.total) > 0;
	const summary = [
		t("lineCount", { count: document.lines.length }),
		isPurchase(document) && t("vatTotal", { vat: document.vat }),
	];
	const totals = hasTotal && {
		summary: summary.filter(Boolean).join(" · "),
		total: formatCurrency(document.total),
	};
	return (
		<ActionBar {...totals}>
			<Inline align="stretch">{children}</Inline>
		</ActionBar>
	);
}
