import { downloadAttachment } from "../src/api/generated";

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Reads the two forms that the server writes: `filename*=utf-8''…` and `filename="…"`. */
function parseFileName(contentDisposition = "") {
	const [, encoded, plain] =
		/filename(?:\*=utf-8''([^;]+)|="?([^";]+))/i.exec(contentDisposition) ?? [];
	const name = encoded ? decodeURIComponent(encoded) : plain;
	return name?.replace(/[/\\]/g, "_");
}

/** Downloads an attachment to a temporary LocalFile through the `files` adapter. */
export async function fetchAttachmentFile(files, id) {
	const { data, headers } = await downloadAttachment({
		path: { id },
		responseType: "arraybuffer",
		timeout: DOWNLOAD_TIMEOUT_MS,
	});
	return files.write({
		name: parseFileName(headers["content-disposition"]) ?? id,
		type: headers["content-type"],
		content: new Uint8Array(data),
	});
}
