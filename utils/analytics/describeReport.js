import { getFieldType } from "./reportKinds";

// Each function takes a context of `t`, for the analytics namespace, and the `format` of useFormat.

/** `isShort` drops the kopecks of money. */
export function formatField(row, field, { format }, { isShort, isSigned } = {}) {
	const value = row[field];
	switch (getFieldType(field)) {
		case "money":
			return format.formatCurrency(value, { digits: isShort ? 0 : 2, isSigned });
		case "quantity":
			return format.formatQuantity(value, row.unit, { isSigned });
		case "percent":
			return format.formatPercent(value);
		case "count":
			return format.formatNumber(value);
		default:
			return value ?? "";
	}
}

export function getRowName(row, { t }) {
	return row.name || t("report.noSupplier");
}

export function describeHeadline({ kind, filters, headline, totals }, { t, format }) {
	const isQuantity = kind === "product_movement" && Boolean(totals.unit);
	const isStock = kind === "stock_balance" || kind === "product_movement";
	const formatValue = (value) =>
		isQuantity
			? format.formatQuantity(value, totals.unit)
			: format.formatCurrency(value, { digits: 0 });
	const stockLabel =
		filters.to >= format.getToday()
			? t("headline.stockNow")
			: t("headline.stockOn", { date: filters.to });
	const basis = filters.basis ?? (kind === "sales" ? "revenue" : "purchases");
	return {
		isStock,
		label: isStock ? stockLabel : t(`basis.${basis}`),
		value: formatValue(headline.value),
		previousValue: formatValue(headline.previous_value),
	};
}

export function describeDaysLeft(daysLeft, { t }) {
	if (Number(daysLeft) === 0) return t("daysLeft.none");
	return daysLeft < 1
		? t("daysLeft.underOne")
		: t("daysLeft.about", { count: Math.round(daysLeft) });
}

export function describeEntryType({ type, kind }, { t }) {
	return type ? t(`documents:types.${type}`) : t(`movementKinds.${kind}`);
}

/** Returns the type and number of a ReportEntry or of a finding's document. */
export function describeEntryTitle(entry, context) {
	const type = describeEntryType(entry, context);
	if (!entry.number) return type;
	return context.t("documents:numberedTitle", { context: entry.type, type, number: entry.number });
}

/** Returns the stores of a transfer, or else the counterpart, the reason or the store. */
export function describeEntryDetails({ kind, counterpart, reason, store_name }, { t }) {
	if (counterpart && kind === "transfer_in") return `${counterpart} → ${store_name}`;
	if (counterpart && kind === "transfer_out") return `${store_name} → ${counterpart}`;
	return (
		counterpart || (reason && t(`documents:reasons.${reason}`, { defaultValue: "" })) || store_name
	);
}

/** Returns the figures of a row that its value and caption do not show. */
export function describeRow(kind, row, context) {
	const { t, format } = context;
	const formatSum = (suffix, formatValue) =>
		`${formatValue(row[`opening_${suffix}`])} + ${formatValue(row[`in_${suffix}`])} − ${formatValue(row[`out_${suffix}`])}`;
	const qty = formatField(row, "qty", context);
	switch (kind) {
		case "purchases_by_item":
			return `${qty} × ${format.formatMoney(row.price)}`;
		case "purchases_by_supplier": {
			const count = t("report.deliveries", { count: row.document_count });
			return row.last_price ? `${count} · ${qty}\n${t("report.prices", row)}` : count;
		}
		case "stock_balance":
			return [
				`${formatSum("qty", format.formatNumber)} ${format.formatUnit(row.unit)}`,
				`${formatSum("value", (value) => format.formatMoney(value, { digits: 0 }))} ₽`,
			].join("\n");
		case "product_movement":
			return `${formatSum("qty", format.formatNumber)} = ${formatField(row, "closing_qty", context)}`;
		case "sales":
			return `${qty} · ${t("report.foodCost", { percent: format.formatPercent(row.food_cost_percent) })}`;
		default:
			return qty;
	}
}
