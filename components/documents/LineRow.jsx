import Big from "big.js";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../src/i18n/useFormat";
import { isPresent } from "../../utils/amounts";
import { isLineUnmapped, isShortLine } from "../../utils/documents";
import { Figure, Pill, Row } from "../ui";
import { formatLineFigures, formatStockQuantity } from "./formatLine";

/**
 * A computed DocumentLine. With `hasPrices` it leads with the amount, otherwise with the quantity.
 * `availableQty` is the source store's stock and `issuedQty` what the whole document takes of it.
 * `children` are further pills.
 */
export default function LineRow({
	line,
	item,
	hasPrices,
	availableQty,
	issuedQty,
	onPress,
	children,
}) {
	const { t } = useTranslation("documents");
	const format = useFormat();
	const { formatQuantity, formatMoney, formatNumber, formatUnit } = format;
	const unit = line.unit || item?.unit;
	const deficit = isPresent(availableQty) && new Big(issuedQty ?? 0).minus(availableQty);
	const pills = [
		isLineUnmapped(line) && (
			<Pill
				key="unmapped"
				tone="accent"
				label={t(line.item_id ? "line.unknownPack" : "line.unmapped")}
			/>
		),
		deficit && deficit.gt(0) && (
			<Pill
				key="deficit"
				tone="error"
				icon="alert-circle"
				label={t("negativeStock.deficit", { qty: formatQuantity(deficit, item?.unit) })}
			/>
		),
		isShortLine(line) && (
			<Pill
				key="short"
				tone="error"
				icon="remove-circle"
				label={t("shortage.pill", {
					qty: formatQuantity(line.accepted_qty, unit),
					claim: line.claim_amount,
				})}
			/>
		),
	].filter(Boolean);

	const details = [
		line.kind === "trim_loss" && t("line.trimLoss"),
		hasPrices ? formatLineFigures(line, item, format) : line.qty_expr,
		!hasPrices && formatStockQuantity(line, item, format),
		isShortLine(line) && line.shortage_reason,
		isPresent(availableQty) &&
			t("line.available", { qty: formatQuantity(availableQty, item?.unit) }),
	];
	const figureProps = hasPrices
		? { value: formatMoney(line.amount) }
		: {
				trailing: (
					<Figure value={formatNumber(line.qty)} unit={formatUnit(unit)} variant="subheading" />
				),
			};
	return (
		<Row
			title={item?.name || line.raw_text || t("line.unknownItem")}
			subtitle={details.filter(Boolean).join(" · ")}
			onPress={onPress}
			{...figureProps}
		>
			{(pills.length > 0 || children) && (
				<>
					{pills}
					{children}
				</>
			)}
		</Row>
	);
}
