import Big from "big.js";
import { randomUUID } from "expo-crypto";

import vocabulary from "../server/internal/vocabulary/vocabulary.json";
import { computeTotals, isPresent, scaleIngredient } from "./amounts";

const PURCHASE_TYPES = ["receipt", "cash_purchase", "direct_note"];
export const DOCUMENT_TYPES = [
	...PURCHASE_TYPES,
	"transfer",
	"consumption",
	"production",
	"stocktake",
];
export const CREATABLE_TYPES = ["receipt", "transfer", "consumption", "production"];
export const CONSUMPTION_REASONS = ["kitchen_use", "spoilage", "staff_meal", "breakage", "sales"];
export const MAX_LINE_COUNT = 2000;

const INPUT_FIELDS = [
	"version",
	"type",
	"source",
	"date",
	"occurred_at",
	"is_time_defaulted",
	"created_at",
	"number",
	"supplier_id",
	"store_from_id",
	"store_to_id",
	"reason",
	"recipe_id",
	"portions",
	"comment",
	"printed_total",
	"printed_vat",
	"attachment_ids",
];
const SUBUNITS = { kg: "g", l: "ml" };
const MEASURES = [...vocabulary.ru.units, ...vocabulary.en.units];

export const isPurchase = (document) => PURCHASE_TYPES.includes(document.type);
export const isLineUnmapped = (line) => !line.item_id || !isPresent(line.factor);
/** True for a recognised line whose figures neither the arithmetic nor a person has confirmed. */
export const isLineUnchecked = (line) => isPresent(line.confidence) && !line.is_verified;
export const isShortLine = (line) =>
	isPresent(line.accepted_qty) && new Big(line.accepted_qty).lt(line.qty);

export function formatDocumentTitle({ type, number }, t) {
	const typeName = t(`documents:types.${type}`);
	if (!number) return typeName;
	return t("documents:numberedTitle", { context: type, type: typeName, number });
}

/** Returns the `{ unit, factor }` pairs in which `item` can be entered, its own unit first. */
export function listItemUnits(item) {
	return [
		{ unit: item.unit, factor: "1" },
		...(SUBUNITS[item.unit] ? [{ unit: SUBUNITS[item.unit], factor: "0.001" }] : []),
		...item.packs.map(({ name, factor }) => ({ unit: name, factor })),
	];
}

/** Returns the stock units of `item` in one `unit` that is a measure, such as «гр.», or null. */
export function findMeasureFactor(item, unit) {
	const word = (unit || item.unit).toLowerCase().replace(/\.$/, "");
	return (
		MEASURES.find((measure) => measure.unit === item.unit && measure.words.includes(word))
			?.factor ?? null
	);
}

/** Returns the stock units of `item` in one `unit`, a measure or a pack, or null if the user must say. */
export function findFactor(item, unit) {
	const findPack = () => item.packs.find(({ name }) => name.toLowerCase() === unit.toLowerCase());
	return findMeasureFactor(item, unit) ?? findPack()?.factor ?? null;
}

/** Returns a line of `item` in its stock unit; `fields` override. */
export function createLine(item, fields) {
	return { id: randomUUID(), item_id: item.id, unit: item.unit, factor: "1", ...fields };
}

/** Returns `line` mapped to `item`; its `factor` is null if the conversion is unknown. */
export function mapLine(line, item) {
	return { ...line, item_id: item.id, factor: findFactor(item, line.unit) };
}

export function createProductionLines(recipe, portions) {
	const dish = { id: recipe.dish_item_id, unit: recipe.unit };
	const ingredientLines = recipe.lines.flatMap((line) => {
		const item = { id: line.item_id, unit: line.unit };
		const scaled = scaleIngredient({ ...line, portions, output_qty: recipe.output_qty });
		return [
			createLine(item, { kind: "ingredient", qty: scaled.ingredient_qty }),
			createLine(item, { kind: "trim_loss", qty: scaled.trim_loss_qty }),
		];
	});
	return [
		createLine(dish, { kind: "output", qty: portions }),
		...ingredientLines.filter(({ qty }) => new Big(qty).gt(0)),
	];
}

/** Returns a Map from item id to the stock quantity that `document` takes from its source store. */
export function sumIssuedQuantities(document) {
	const quantities = new Map();
	for (const { item_id, kind, stock_qty } of document.lines) {
		if (kind === "output" || !isPresent(stock_qty)) continue;
		quantities.set(item_id, new Big(stock_qty).plus(quantities.get(item_id) ?? 0).toFixed());
	}
	return quantities;
}

/** Returns the API's DocumentInput of a draft. */
export function toDocumentInput(document) {
	const fields = INPUT_FIELDS.filter((field) => isPresent(document[field]));
	return {
		...Object.fromEntries(fields.map((field) => [field, document[field]])),
		lines: document.lines.map(
			({ vat, stock_qty, stock_amount, stock_vat, claim_amount, ...line }) => line,
		),
	};
}

/** Returns a DocumentInput in the shape of a fetched draft, with its figures computed here. */
export function toLocalDocument(id, input) {
	return {
		id,
		state: "draft",
		source: "manual",
		posting_status: "idle",
		number: "",
		comment: "",
		attachment_ids: [],
		...input,
		...computeTotals(input),
		line_count: input.lines.length,
		unmapped_line_count: input.lines.filter(isLineUnmapped).length,
	};
}

/**
 * Returns the fields of a new draft with the parties and lines of `document`. What describes one
 * particular delivery (number, date, printed figures, shortages, originals) is left out.
 */
export function repeatDocument(document) {
	const { type, supplier_id, store_from_id, store_to_id, reason, recipe_id, portions } = document;
	const lines = document.lines.map((line) => {
		const { kind, item_id, raw_text, qty, unit, factor, price, amount, vat_rate } = line;
		const prices = isPurchase(document) ? { price, amount, vat_rate } : {};
		return { id: randomUUID(), kind, item_id, raw_text, qty, unit, factor, ...prices };
	});
	return { type, supplier_id, store_from_id, store_to_id, reason, recipe_id, portions, lines };
}

/** True while the inventory control system has not confirmed a Post or Cancel. */
export function isPostingInProgress({ posting_status }) {
	return posting_status === "pending" || posting_status === "unknown";
}

/** Mirrors the server's rule, to offer only the actions that it would accept. */
export function canEditDocument({ role, sections }, document) {
	const isOwnUnsentDraft = Boolean(document.queuedOperation) && !document.section;
	const { section = "warehouse_documents" } = document;
	return (
		isOwnUnsentDraft || (sections.includes(section) && (role !== "accountant" || section === "edi"))
	);
}

export function canCreateDocuments(employee) {
	return Boolean(employee) && canEditDocument(employee, { section: "warehouse_documents" });
}

/** Returns the first field that must be filled in before `document` can be posted, if any. */
export function findMissingField(document) {
	const { type } = document;
	const isMissing = {
		supplier_id: type === "receipt" && !document.supplier_id,
		recipe_id: type === "production" && document.lines.length === 0,
		store_from_id: hasSourceStore(document) && !document.store_from_id,
		store_to_id: type !== "consumption" && !document.store_to_id,
	};
	return Object.keys(isMissing).find((field) => isMissing[field]);
}

export function hasSourceStore({ type }) {
	return type === "transfer" || type === "consumption" || type === "production";
}
