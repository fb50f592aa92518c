import { isPurchase, isShortLine } from "../../utils/documents";
import { formatLineFigures } from "../documents/formatLine";

/** Returns a Map to `{ label, text }` from every field and line of `document` that a user can edit. */
function describeDocument(document, { getNames, itemsById, format, t }) {
	const names = getNames(document);
	const fields = {
		number: isPurchase(document) && document.number,
		date: format.formatDate(document.date),
		movedAt: !document.is_time_defaulted && format.formatDateTime(document.occurred_at),
		supplier_id: names.supplier?.name,
		store_from_id: names.storeFrom,
		store_to_id: names.storeTo,
		reason: names.reason,
		comment: document.comment,
	};
	const lines = document.lines.map((line) => {
		const item = itemsById.get(line.item_id);
		const details = [
			item?.name ?? t("documents:line.unmapped"),
			formatLineFigures(line, item, format),
			line.vat_rate && `${t("documents:pdf.vat")} ${format.formatPercent(line.vat_rate)}`,
			isShortLine(line) &&
				`${t("documents:shortage.accepted")} ${format.formatNumber(line.accepted_qty)}`,
		];
		return [
			line.id,
			{ label: t("documents:line.title"), text: details.filter(Boolean).join("\n") },
		];
	});
	return new Map([
		...Object.entries(fields).map(([field, text]) => [
			field,
			{ label: t(`documents:header.${field}`), text: text || "" },
		]),
		...lines,
	]);
}

/** Returns `{ id, label, mine, theirs }` for each field or line that differs. `theirs` may be absent. */
export function compareVersions(mine, theirs, context) {
	const myEntries = describeDocument(mine, context);
	const theirEntries = theirs ? describeDocument(theirs, context) : new Map();
	return [...new Map([...myEntries, ...theirEntries])]
		.map(([id, { label }]) => ({
			id,
			label,
			mine: myEntries.get(id)?.text ?? "",
			theirs: theirEntries.get(id)?.text ?? "",
		}))
		.filter((difference) => difference.mine !== difference.theirs);
}
