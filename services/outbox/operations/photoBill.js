import { ROUTES } from "../../../constants/routes";
import { deletePhotoBill, savePhotoBill } from "../../../src/api/generated";
import { cachePhotoBill, photoBillsQuery, updateCachedList } from "../../cache/receivingQueries";
import { uploadFile } from "../../uploadService";

/** Its payload has all the bill's `attachment_ids`, and `uploads` (`[{ id, file }]`) for the new ones. */
export const SAVE_PHOTO_BILL = "save_photo_bill";
export const DISCARD_PHOTO_BILL = "discard_photo_bill";

function removeFiles({ payload }, { adapters }) {
	return Promise.all(payload.uploads.map(({ file }) => adapters.files.remove(file)));
}

export const photoBillOperations = {
	[SAVE_PHOTO_BILL]: {
		async send({ subject_id, payload: { attachment_ids, uploads } }, { adapters }) {
			for (const upload of uploads) {
				await uploadFile(adapters.files, { ...upload, section: "photo_bill" });
			}
			return (await savePhotoBill({ path: { id: subject_id }, body: { attachment_ids } })).data;
		},
		onSuccess: (bill, _operation, { queryClient }) => cachePhotoBill(queryClient, bill),
		onRemove: removeFiles,
		describe: ({ subject_id, payload }, t) => ({
			title: t("sections.photo_bill"),
			subtitle: t("photoBill:fileCount", { count: payload.attachment_ids.length }),
			route: [ROUTES.photoBillReview, { id: subject_id }],
		}),
	},
	[DISCARD_PHOTO_BILL]: {
		async send({ subject_id }) {
			try {
				await deletePhotoBill({ path: { id: subject_id } });
			} catch (error) {
				// The bill was never sent.
				if (error.status !== 404) throw error;
			}
		},
		onSuccess: (_result, { subject_id }, { queryClient }) =>
			updateCachedList(queryClient, photoBillsQuery, subject_id),
		describe: (_operation, t) => ({
			title: t("sections.photo_bill"),
			subtitle: t("photoBill:discard.queued"),
		}),
	},
};
