import { ROUBLE_CODE } from "../../utils/edi";

/** Returns, for example, "Transfer document No. 4480". */
export function formatEdiTitle(document, t) {
	return t("documentTitle", { form: t(`forms.${document.form}`), number: document.number });
}

export function formatEdiSupplier(document, t) {
	return document.supplier_name || t("unknownSupplier");
}

/** Returns undefined for a document that states no sum. */
export function formatEdiTotal(document, format) {
	if (document.total === null) return undefined;
	const total = format.formatMoney(document.total);
	return document.currency_code === ROUBLE_CODE ? total : `${total} (${document.currency_code})`;
}
