import { sumDecimals } from "./amounts";
import { GS1_PREFIX, parseBarcode } from "./barcode/parseBarcode";

export const MARK_CODES_ROUTE = "MarkCodes";
export const MAX_SELECTION_SIZE = 200;
export const ROUBLE_CODE = "643";

export function canAnswerDocuments(employee) {
	return employee.role === "manager" || employee.role === "accountant";
}

export function isAnswerable(document) {
	return !document.answer_refusal;
}

/** Whether the server is still working on the document. */
export function isInProgress(document) {
	return Boolean(document.pending_action) || document.is_checking;
}

/** Mirrors the server's list filters, for a cached list. `has_marked` is "true" or "false". */
export function matchesFilters(document, { kind, signature, has_marked }) {
	const isObsolete = document.is_revoked || document.is_superseded;
	return (
		(!kind || document.kind === kind) &&
		(!signature || document.signature === signature) &&
		!(signature === "awaiting" && isObsolete) &&
		(!has_marked || String(document.has_marked) === has_marked)
	);
}

/** Returns what the user confirms before signing or rejecting `documents`. */
export function summarizeAnswer(documents) {
	const answerable = documents.filter(isAnswerable);
	const priced = answerable.filter(({ total }) => total !== null);
	const inRoubles = priced.filter(({ currency_code }) => currency_code === ROUBLE_CODE);
	return {
		answerable,
		total: sumDecimals(inRoubles.map(({ total }) => total)),
		skippedCount: documents.length - answerable.length,
		foreignCount: priced.length - inRoubles.length,
		shortDeliveryCount: answerable.filter((document) => document.has_short_delivery).length,
		withdrawnCount: answerable.filter((document) => document.early_withdrawn_count > 0).length,
		uncheckedCount: answerable.filter((document) => document.unknown_count > 0).length,
	};
}

/** Returns the body of `matchMarkCode` for a scan. */
export function describeScan(scan) {
	return { code: scan.data.trim().replace(GS1_PREFIX, ""), gtin: parseBarcode(scan).barcode };
}
