import { randomUUID } from "node:crypto";
import { crc32, deflateSync } from "node:zlib";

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

function createPngChunk(type, data) {
	const chunk = Buffer.alloc(data.length + 12);
	chunk.writeUInt32BE(data.length);
	chunk.write(type, 4);
	data.copy(chunk, 8);
	chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
	return chunk;
}

/** Returns a black PNG of 64 megapixels, which is above the server's limit, in a few kilobytes. */
export function createOversizedPhoto() {
	const sideLength = 8000;
	const header = Buffer.alloc(13);
	header.writeUInt32BE(sideLength, 0);
	header.writeUInt32BE(sideLength, 4);
	header.writeUInt8(1, 8);
	// Each row is a filter byte and one bit per pixel.
	const rows = Buffer.alloc(sideLength * (1 + sideLength / 8));
	const buffer = Buffer.concat([
		BLANK_PHOTO.buffer.subarray(0, 8),
		createPngChunk("IHDR", header),
		createPngChunk("IDAT", deflateSync(rows)),
		createPngChunk("IEND", Buffer.alloc(0)),
	]);
	return { name: "scan.png", mimeType: "image/png", buffer };
}

/** Returns the QR text of a purchase. The simulator gives an odd `number` lines of 675.50, 360 and 215. */
export function buildReceiptCode(number) {
	return `t=20260302T0930&s=1250.50&fn=9999078900001234&i=${number}&fp=123456789&n=1`;
}

export function addReceipt(api, payload) {
	return api.put(`/cash-receipts/${randomUUID()}`, { payload });
}
