import Big from "big.js";

const GTIN_LENGTH = 14;
/** In an in-store EAN-13 padded to GTIN-14, the item code follows the zero and a two-digit prefix. */
const ITEM_CODE_START = 3;
const SEPARATOR = "\u001d";
/** A symbology identifier such as "]d2", or FNC1 as GS or byte 232. */
export const GS1_PREFIX = /^(?:\][A-Za-z]\d|\u001d|è)+/;
/** Lengths of the fixed-length GS1 fields, by the first two digits of their identifier. */
const FIXED_FIELD_LENGTHS = {
	11: 8,
	12: 8,
	13: 8,
	15: 8,
	16: 8,
	17: 8,
	20: 4,
	31: 10,
	32: 10,
	33: 10,
};
/** Dairy codes whose separators the phone dropped: a serial of 6, a check of 4, then the weight. */
const UNSEPARATED_WEIGHT = /^21.{6}93.{4}(3103\d{6})$/;

export const GOODS_BARCODE_TYPES = [
	"ean13",
	"ean8",
	"upc_a",
	"upc_e",
	"itf14",
	"code128",
	"datamatrix",
];

/**
 * Normalises a scan. `weightLayout` is the facility's WeightBarcodeLayout.
 *
 * Returns `{ gtin, barcode, weight, serial }`: the GTIN-14, the same with zeros in place of an
 * in-store code's weight, the kilograms that the code carries or null, and the serial number of a
 * marked package or null. Otherwise returns `{ error: "check_digit" | "unsupported" }`.
 */
export function parseBarcode({ data, type }, weightLayout) {
	const text = data
		.trim()
		.replace(GS1_PREFIX, "")
		.replace(/^\(01\)/, "01");
	const [, gtin, fields] = text.match(/^01(\d{14})([^]*)$/) ?? [];
	if (gtin) {
		return hasValidCheckDigit(gtin)
			? { gtin, barcode: gtin, ...parseFields(fields) }
			: { error: "check_digit" };
	}
	if (!/^(\d{8}|\d{12,14})$/.test(text)) {
		return { error: "unsupported" };
	}
	// EAN-8 codes that start with 0 are never on trade items, whatever type the phone reports.
	const isUpcE = text.length === 8 && (type === "upc_e" || (type !== "ean8" && text[0] === "0"));
	const barcode = (isUpcE ? expandUpcE(text) : text).padStart(GTIN_LENGTH, "0");
	if (!hasValidCheckDigit(barcode)) {
		return { error: "check_digit" };
	}
	return isInStoreCode(barcode, weightLayout)
		? parseWeightBarcode(barcode, weightLayout)
		: { gtin: barcode, barcode, weight: null, serial: null };
}

export function isInStoreCode(gtin, weightLayout) {
	return Boolean(weightLayout?.prefixes.some((prefix) => gtin.startsWith(`0${prefix}`)));
}

/**
 * Returns the key under which `code` is linked to `item`. In-store prefixes also number piece
 * goods, whose last digits tell items apart, so only an item kept in kilograms drops them.
 */
export function getLinkKey(code, item) {
	return item.unit === "kg" ? code.barcode : code.gtin;
}

/** Returns a GTIN-14 as it is printed under the bars. */
export function formatBarcode(barcode) {
	return barcode.replace(/^0{6}|^0{1,2}/, "");
}

function calculateCheckDigit(digits) {
	const sum = [...digits]
		.reverse()
		.reduce((total, digit, index) => total + digit * (index % 2 ? 1 : 3), 0);
	return String((10 - (sum % 10)) % 10);
}

function hasValidCheckDigit(gtin) {
	return calculateCheckDigit(gtin.slice(0, -1)) === gtin.at(-1);
}

function expandUpcE(code) {
	const [body, variant] = [code.slice(1, 6), code[6]];
	const expansions = {
		3: `${body.slice(0, 3)}00000${body.slice(3)}`,
		4: `${body.slice(0, 4)}00000${body[4]}`,
	};
	const expanded =
		variant <= "2"
			? `${body.slice(0, 2)}${variant}0000${body.slice(2)}`
			: (expansions[variant] ?? `${body}0000${variant}`);
	return code[0] + expanded + code[7];
}

function parseWeightBarcode(gtin, { item_digits, weight_decimals }) {
	const weightStart = ITEM_CODE_START + item_digits;
	const key = gtin.slice(0, weightStart).padEnd(GTIN_LENGTH - 1, "0");
	const weight = Big(gtin.slice(weightStart, -1)).div(10 ** weight_decimals);
	return {
		gtin,
		barcode: key + calculateCheckDigit(key),
		weight: weight.gt(0) ? weight.toFixed() : null,
		serial: null,
	};
}

/** Reads the fields after the GTIN by position, since identifiers also occur inside serials. */
function parseFields(text) {
	const fields = [];
	for (let rest of text.split(SEPARATOR)) {
		while (rest) {
			const length = FIXED_FIELD_LENGTHS[rest.slice(0, 2)] ?? rest.length;
			fields.push(rest.slice(0, length));
			rest = rest.slice(length);
		}
	}
	const weightField =
		fields.find((field) => /^310\d{7}$/.test(field)) ?? text.match(UNSEPARATED_WEIGHT)?.[1];
	return {
		weight: weightField
			? Big(weightField.slice(4))
					.div(10 ** weightField[3])
					.toFixed()
			: null,
		serial: fields.find((field) => field.startsWith("21"))?.slice(2) ?? null,
	};
}
