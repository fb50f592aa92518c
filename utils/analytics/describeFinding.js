function describePriceRise({ unit, detail }, { t, format }) {
	const formatPrice = (price) => format.formatCurrency(price, { digits: price < 100 ? 2 : 0 });
	const comparison = t("findings.price_rise.evidence", {
		price: formatPrice(detail.price),
		average: formatPrice(detail.average_price),
		unit,
	});
	const offer =
		detail.cheaper_price &&
		t("findings.price_rise.offer", {
			supplier: detail.cheaper_supplier_name,
			price: formatPrice(detail.cheaper_price),
		});
	return {
		summary: t("findings.price_rise.summary", { percent: format.formatPercent(detail.percent) }),
		evidence: [comparison, offer].filter(Boolean).join(" "),
	};
}

function describeMismatch({ unit, detail }, { t, format }) {
	const direction = Number(detail.actual_qty) > Number(detail.norm_qty) ? "over" : "under";
	return {
		summary: detail.percent
			? t(`findings.writeoff_mismatch.${direction}`, {
					percent: format.formatPercent(detail.percent.replace("-", "")),
				})
			: t("findings.writeoff_mismatch.noNorm"),
		evidence: t("findings.writeoff_mismatch.evidence", {
			actual: format.formatQuantity(detail.actual_qty, unit, { digits: 2 }),
			norm: format.formatQuantity(detail.norm_qty, unit, { digits: 2 }),
		}),
	};
}

function describeIdleStock({ unit, detail }, { t, format }) {
	const stock = t("findings.idle_stock.evidence", {
		qty: format.formatQuantity(detail.qty, unit),
		store: detail.store_name,
	});
	const use =
		detail.target_store_name &&
		t("findings.idle_stock.usedElsewhere", { store: detail.target_store_name });
	return {
		summary: t("findings.idle_stock.summary", { count: detail.idle_day_count }),
		evidence: [stock, use].filter(Boolean).join(" "),
	};
}

const DESCRIBERS = {
	price_rise: describePriceRise,
	writeoff_mismatch: describeMismatch,
	idle_stock: describeIdleStock,
};

/** Words a Finding as its `summary`, `evidence` and `amount`. */
export function describeFinding(finding, context) {
	const amount = context.format.formatCurrency(finding.amount, { digits: 0 });
	return {
		...DESCRIBERS[finding.kind](finding, context),
		amount: context.t(`findings.${finding.kind}.amount`, { amount }),
	};
}
