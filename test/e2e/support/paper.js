import { randomUUID } from "node:crypto";

async function fetchPaper(path, name, mimeType) {
	const response = await fetch(`${process.env.E2E_API_URL}/dev/${path}`);
	if (!response.ok) throw new Error(`GET ${path} answered ${response.status}`);
	return { name, mimeType, buffer: Buffer.from(await response.arrayBuffer()) };
}

/** No. 418 of 8 January 2027 from the tax id 7700000023: three lines for 12 715.00. */
export function fetchWaybillPhoto() {
	return fetchPaper("waybill.jpg", "waybill.jpg", "image/jpeg");
}

export function fetchReceiptsPdf(codes) {
	const query = new URLSearchParams(codes.map((code) => ["payload", code]));
	return fetchPaper(`receipts.pdf?${query}`, "receipts.pdf", "application/pdf");
}

export const BLANK_PHOTO = {
	name: "blank.png",
	mimeType: "image/png",
	buffer: Buffer.from(
		"iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==",
		"base64",
	),
};

/** Returns the QR text of a purchase. The simulator gives an odd `number` lines of 675.50, 360 and 215. */
export function buildReceiptCode(number) {
	return `t=20260302T0930&s=1250.50&fn=9999078900001234&i=${number}&fp=123456789&n=1`;
}

export function addReceipt(api, payload) {
	return api.put(`/cash-receipts/${randomUUID()}`, { payload });
}
