import { downloadAttachment, getAttachment } from "../src/api/generated";

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** The name, type and size of an attachment, which never change. */
export function createAttachmentQuery(id) {
	return {
		queryKey: ["attachments", id],
		queryFn: async () => (await getAttachment({ path: { id } })).data,
		staleTime: Infinity,
	};
}

/** Downloads an Attachment to a temporary LocalFile through the `files` adapter. */
export async function fetchAttachmentFile(files, { id, file_name }) {
	const { data, headers } = await downloadAttachment({
		path: { id },
		responseType: "arraybuffer",
		timeout: DOWNLOAD_TIMEOUT_MS,
	});
	return files.write({
		name: file_name,
		type: headers["content-type"],
		content: new Uint8Array(data),
	});
}
