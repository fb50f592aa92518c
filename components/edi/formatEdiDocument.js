import { ROUBLE_CODE } from "../../utils/edi";

/** The letter codes of the currencies that suppliers use, by ISO 4217 number. */
const CURRENCIES = { 156: "CNY", 398: "KZT", 840: "USD", 933: "BYN", 978: "EUR" };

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
	const code = document.currency_code;
	return code === ROUBLE_CODE ? total : `${total} ${CURRENCIES[code] ?? `(${code})`}`;
}

/** Returns, for example, "Checked today, 08:38". */
export function formatCheckTime(checkedAt, t, format) {
	const time = format.formatDateTime(checkedAt);
	return t("marking.checkedAt", { time: time[0].toLowerCase() + time.slice(1) });
}
