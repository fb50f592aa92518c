import { uploadAttachment } from "../src/api/generated";
import { ApiError } from "../utils/apiError";
import { createUploadOptions } from "./httpService";

export const MAX_FILE_SIZE = 25 * 1024 * 1024;
const MAX_FILE_NAME_LENGTH = 255;

/** Returns copies of `localFiles` that survive a restart, or throws if one is above the upload limit. */
export async function persistUploads(files, localFiles) {
	if (localFiles.some(({ size }) => size > MAX_FILE_SIZE)) {
		throw new ApiError({ code: "file_too_large" });
	}
	return Promise.all(localFiles.map((file) => files.persist(file)));
}

/** Uploads `file` as the attachment `id` of `section`. It can be repeated. */
export async function uploadFile(files, { id, section, file, onUploadProgress }) {
	await uploadAttachment({
		path: { id },
		query: { section, file_name: file.name.slice(-MAX_FILE_NAME_LENGTH) },
		onUploadProgress,
		...(await createUploadOptions(files, file)),
	});
}
