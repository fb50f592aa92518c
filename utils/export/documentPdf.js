import Big from "big.js";

import { formatDocumentTitle, isPurchase, isShortLine } from "../documents";
import { html, renderFields, renderPage, renderSignatures, renderTable } from "./html";

/**
 * @typedef {object} PrintContext
 * @property {object} names The result of `getNames(document)`.
 * @property {Map<string, object>} itemsById
 * @property {object} profile The session's profile.
 * @property {Function} t Translates in the namespace "documents".
 * @property {object} format The result of `useFormat`.
 */

function describeSupplier({ names: { supplier }, t }) {
	if (!supplier?.tax_id) return supplier?.name;
	return `${supplier.name}, ${t("taxId", { taxId: supplier.tax_id })}`;
}

function describeRestaurant({ profile }) {
	return `${profile.facility.name}, ${profile.location.name}`;
}

function getLineName(line, { itemsById, t }) {
	const name = itemsById.get(line.item_id)?.name || line.raw_text;
	return line.kind === "trim_loss" ? `${name} (${t("line.trimLoss")})` : name;
}

function formatLineQuantity(qty, line, { itemsById, format }) {
	return format.formatQuantity(qty, line.unit || itemsById.get(line.item_id)?.unit);
}

function renderLines(document, lines, context) {
	const { t, format } = context;
	const figureTitles = isPurchase(document)
		? ["line.qty", "line.price", "pdf.vat", "line.amount"]
		: ["line.qty"];
	const columns = [
		{ title: "№", isNumeric: true },
		{ title: t("line.item") },
		...figureTitles.map((key) => ({ title: t(key), isNumeric: true })),
	];
	const rows = lines.map((line, index) => {
		const accepted =
			isShortLine(line) &&
			`${t("shortage.accepted")}: ${formatLineQuantity(line.accepted_qty, line, context)}`;
		return [
			index + 1,
			html`${getLineName(line, context)}${accepted && html`<br />${accepted}`}`,
			formatLineQuantity(line.qty, line, context),
			format.formatMoney(line.price),
			line.vat_rate ? format.formatMoney(line.vat) : t("line.withoutVat"),
			format.formatMoney(line.amount),
		].slice(0, columns.length);
	});
	const totals = [
		"",
		t("pdf.total"),
		"",
		"",
		format.formatMoney(document.vat),
		format.formatCurrency(document.total),
	];
	return renderTable({ columns, rows, totalRows: isPurchase(document) ? [totals] : [] });
}

/** @param {PrintContext} context */
export function renderDocumentPage(document, context) {
	const { names, t, format } = context;
	const outputs = document.lines.filter(({ kind }) => kind === "output");
	const fields = renderFields([
		[t("pdf.restaurant"), describeRestaurant(context)],
		[t("header.supplier_id"), describeSupplier(context)],
		[t("header.store_from_id"), names.storeFrom],
		[t(document.type === "stocktake" ? "header.store" : "header.store_to_id"), names.storeTo],
		[t("header.reason"), names.reason],
		...outputs.map((line) => [
			t("lineSections.output"),
			`${getLineName(line, context)}, ${formatLineQuantity(line.qty, line, context)}`,
		]),
		[t("header.comment"), document.comment],
	]);
	return renderPage({
		title: formatDocumentTitle(document, t),
		subtitle: `${format.formatDate(document.date)} · ${t(`documentStates.${document.state}`)}`,
		language: format.language,
		content: [
			fields,
			renderLines(
				document,
				document.lines.filter(({ kind }) => kind !== "output"),
				context,
			),
			renderSignatures([t("pdf.handedOver"), t("pdf.received")]),
		],
	});
}

/** The claim names goods as the supplier's document does. @param {PrintContext} context */
export function renderClaimPage(document, context) {
	const { t, format } = context;
	const figureTitles = [
		"shortage.invoiced",
		"shortage.accepted",
		"shortage.missing",
		"line.price",
		"line.amount",
	];
	const table = renderTable({
		columns: [
			{ title: t("line.item") },
			{ title: t("shortage.reason") },
			...figureTitles.map((key) => ({ title: t(key), isNumeric: true })),
		],
		rows: document.lines
			.filter(isShortLine)
			.map((line) => [
				(document.source !== "voice" && line.raw_text) || getLineName(line, context),
				line.shortage_reason,
				...[line.qty, line.accepted_qty, new Big(line.qty).minus(line.accepted_qty)].map((qty) =>
					formatLineQuantity(qty, line, context),
				),
				format.formatMoney(line.price),
				format.formatMoney(line.claim_amount),
			]),
		totalRows: [[t("pdf.total"), "", "", "", "", "", format.formatCurrency(document.claim_total)]],
	});
	return renderPage({
		title: t("pdf.claimTitle"),
		subtitle: t("pdf.claimSubtitle", {
			document: formatDocumentTitle(document, t),
			date: document.date,
		}),
		language: format.language,
		content: [
			renderFields([
				[t("header.supplier_id"), describeSupplier(context)],
				[t("pdf.buyer"), describeRestaurant(context)],
			]),
			html`<p>${t("pdf.claimText", { claim: document.claim_total })}</p>`,
			table,
			renderSignatures([t("pdf.handedOver"), t("pdf.received")]),
		],
	});
}
