import { isPresent } from "../../utils/amounts";

/** Returns text such as "2 box × 1,068.00". `format` comes from `useFormat`. */
export function formatLineFigures(line, item, { formatQuantity, formatNumber, formatMoney }) {
	const quantity = formatQuantity(line.qty, line.unit || item?.unit);
	const expression =
		line.qty_expr && line.qty_expr !== formatNumber(line.qty) ? `${line.qty_expr} = ` : "";
	const price = isPresent(line.price) ? ` × ${formatMoney(line.price)}` : "";
	return expression + quantity + price;
}

/** Returns the quantity that enters or leaves stock if it differs from the entered one, or null. */
export function formatStockQuantity(line, item, { formatQuantity }) {
	const isConverted = item && isPresent(line.stock_qty) && Number(line.factor) !== 1;
	return isConverted ? formatQuantity(line.stock_qty, item.unit) : null;
}
