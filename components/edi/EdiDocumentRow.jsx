import { useTranslation } from "react-i18next";

import { useFormat } from "../../src/i18n/useFormat";
import { CheckboxRow, Row } from "../ui";
import EdiPills from "./EdiPills";
import { formatEdiSupplier, formatEdiTitle, formatEdiTotal } from "./formatEdiDocument";

/** With `onChange` the row is a checkbox. `showsDate` is for a list without date headings. */
export default function EdiDocumentRow({ document, showsDate, ...props }) {
	const { t } = useTranslation("edi");
	const format = useFormat();
	const Container = props.onChange ? CheckboxRow : Row;
	const title = formatEdiTitle(document, t);
	return (
		<Container
			title={formatEdiSupplier(document, t)}
			subtitle={showsDate ? `${title} · ${format.formatRelativeDay(document.date)}` : title}
			value={formatEdiTotal(document, format)}
			{...props}
		>
			<EdiPills document={document} t={t} />
		</Container>
	);
}
