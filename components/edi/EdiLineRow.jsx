import { useTranslation } from "react-i18next";

import { useFormat } from "../../src/i18n/useFormat";
import { isPresent } from "../../utils/amounts";
import { Row } from "../ui";

/** The OKEI codes of the units that the app words itself. */
const UNITS_BY_CODE = { 166: "kg", 112: "l", 796: "pcs" };

/** An EdiLine as the supplier wrote it; in a waybill it is cargo. */
export default function EdiLineRow({ line, isCargo }) {
	const { t } = useTranslation("edi");
	const { formatMoney, formatQuantity } = useFormat();
	if (isCargo) {
		return (
			<Row
				title={line.raw_text}
				subtitle={isPresent(line.qty) && t("lines.packageCount", { count: Number(line.qty) })}
				value={formatQuantity(line.gross_weight_kg, "kg")}
			/>
		);
	}

	const unit = UNITS_BY_CODE[line.unit_code] ?? line.unit_name;
	const quantities = [line.qty_before, line.qty]
		.filter(isPresent)
		.map((qty) => formatQuantity(qty, unit));
	const figures = [
		quantities.join(" → "),
		isPresent(line.vat_rate) ? t("lines.vatRate", { rate: line.vat_rate }) : t("lines.withoutVat"),
	];
	return (
		<Row
			title={line.raw_text}
			subtitle={figures.filter(Boolean).join(" · ")}
			value={formatMoney(line.amount)}
			valueCaption={
				isPresent(line.amount_before) &&
				t("lines.before", { amount: formatMoney(line.amount_before) })
			}
		/>
	);
}
