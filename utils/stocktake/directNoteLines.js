import Big from "big.js";
import { randomUUID } from "expo-crypto";

import { createLine } from "../documents";

/**
 * Returns the DocumentLine of a dictated line. Whatever needs the user stays unmapped, so it is
 * listed first and blocks posting; a line without a quantity has 0 and its item as the suggestion.
 */
export function toDocumentLine(dictated) {
	const { item_id, qty, qty_expr, unit, pack, amount, price, raw_text, suggestions, problem } =
		dictated;
	const line = { id: randomUUID(), raw_text, amount };
	if (!problem) {
		return { ...line, item_id, qty, qty_expr: qty_expr ?? "", unit, factor: "1", price };
	}
	if (pack) {
		return { ...line, item_id, qty: pack.count, unit: pack.name, suggested_item_ids: suggestions };
	}
	return {
		...line,
		item_id: null,
		qty: qty ?? "0",
		unit: unit ?? "",
		suggested_item_ids: item_id ? [item_id] : suggestions,
	};
}

/**
 * Returns `lines` with one scanned package added (`sign` 1) or taken back (−1). Packages of one
 * size share a line, which counts them in the item's pack of that size, or else in `packName`.
 */
export function applyScan(lines, { item, qty, isWeight }, { sign, packName }) {
	const isPack = !isWeight && !Big(qty).eq(1);
	const factor = isPack ? qty : "1";
	const change = Big(isWeight ? qty : 1).times(sign);
	const existing = lines.find(
		(line) => line.item_id === item.id && !line.raw_text && Big(line.factor ?? 0).eq(factor),
	);
	if (!existing) {
		const unit = isPack
			? (item.packs.find((pack) => Big(pack.factor).eq(qty))?.name ?? packName)
			: item.unit;
		return sign > 0 ? [createLine(item, { qty: change.toFixed(), unit, factor }), ...lines] : lines;
	}
	const others = lines.filter((line) => line !== existing);
	const total = change.plus(existing.qty);
	return total.gt(0)
		? [{ ...existing, qty: total.toFixed(), qty_expr: "", amount: null }, ...others]
		: others;
}
