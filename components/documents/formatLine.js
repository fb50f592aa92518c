import Big from "big.js";

import { isPresent } from "../../utils/amounts";

/** Returns the line's whole quantity in the item's unit if it was entered in another, or null. */
export function formatStockQuantity(line, item, { formatQuantity }) {
	const isConverted = item && isPresent(line.factor) && Number(line.factor) !== 1;
	return isConverted ? formatQuantity(new Big(line.qty).times(line.factor), item.unit) : null;
}

/** Returns text such as "2 box (24 L) × 1,068.00". `format` comes from `useFormat`. */
export function formatLineFigures(line, item, format) {
	const hasExpression = line.qty_expr && line.qty_expr !== format.formatNumber(line.qty);
	const stockQuantity = formatStockQuantity(line, item, format);
	const parts = [
		hasExpression && `${line.qty_expr} =`,
		format.formatQuantity(line.qty, line.unit || item?.unit),
		stockQuantity && `(${stockQuantity})`,
		isPresent(line.price) && `× ${format.formatMoney(line.price)}`,
	];
	return parts.filter(Boolean).join(" ");
}
