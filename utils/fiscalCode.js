import { z } from "zod";

import { MONEY_PLACES } from "./amounts";
import { parseTypedNumber, parseTypedTime } from "./typedNumber";

// The server parses and validates a code. This module only tells it from other QR codes, labels it
// while it is queued, and builds one from typed numbers.

const MAX_FISCAL_NUMBER = 4_294_967_295;

function findValue(code, keyPattern, valuePattern = "\\d+") {
	return new RegExp(`(?:^|[&?])\\s*(?:${keyPattern})=(${valuePattern})`, "i").exec(code)?.[1];
}

export function isFiscalCode(code) {
	return Boolean(findValue(code, "fn") && findValue(code, "fpd?"));
}

/** Returns the receipt's `number` and its `sum`, which is undefined if the code has none. */
export function summarizeFiscalCode(code) {
	return {
		number: findValue(code, "i|fd") ?? "",
		sum: findValue(code, "s", "\\d+(?:[.,]\\d+)?")?.replace(",", "."),
	};
}

const digitsSchema = z.string().transform((text) => text.replace(/\s/g, ""));
const fiscalNumberSchema = digitsSchema.refine(
	(text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_FISCAL_NUMBER,
);

const formSchema = z.object({
	drive: digitsSchema.refine((text) => /^\d{16}$/.test(text)),
	number: fiscalNumberSchema,
	sign: fiscalNumberSchema,
	date: z.string().transform((day) => day.replaceAll("-", "")),
	time: z
		.string()
		.transform((text) => parseTypedTime(text)?.replace(":", ""))
		.refine(Boolean),
	sum: z
		.string()
		.transform((text) => parseTypedNumber(text, MONEY_PLACES).value)
		.refine((sum) => Number(sum) > 0),
});

/** Returns `{ code }`, the QR text of a purchase with the typed `values`, or `{ invalidFields }`. */
export function buildFiscalCode(values) {
	const { data, error } = formSchema.safeParse(values);
	if (error) return { invalidFields: error.issues.map(({ path }) => path[0]) };
	const { date, time, sum, drive, number, sign } = data;
	return { code: `t=${date}T${time}&s=${sum}&fn=${drive}&i=${number}&fp=${sign}&n=1` };
}
