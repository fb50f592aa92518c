import { ROUTES } from "../../../constants/routes";
import { addCashReceipt, scanCashReceiptFile } from "../../../src/api/generated";
import { summarizeFiscalCode } from "../../../utils/fiscalCode";
import {
	cashReceiptFilesQuery,
	cashReceiptsQuery,
	updateCachedList,
} from "../../cache/receivingQueries";
import { uploadFile } from "../../uploadService";

export const ADD_CASH_RECEIPT = "add_cash_receipt";
export const UPLOAD_RECEIPT_FILE = "upload_receipt_file";

export const cashReceiptsOperations = {
	[ADD_CASH_RECEIPT]: {
		send: async ({ subject_id, payload }) =>
			(await addCashReceipt({ path: { id: subject_id }, body: payload })).data,
		onSuccess: (receipt, _operation, { queryClient }) =>
			updateCachedList(queryClient, cashReceiptsQuery, receipt.id, receipt),
		describe: ({ payload }, t) => ({
			title: t("cashReceipts:numberedTitle", summarizeFiscalCode(payload.payload)),
			route: [ROUTES.cashReceipts],
		}),
	},
	[UPLOAD_RECEIPT_FILE]: {
		async send({ subject_id: id, payload: { file } }, { adapters }) {
			await uploadFile(adapters.files, { id, file, section: "cash_receipts" });
			await scanCashReceiptFile({ path: { id } });
		},
		onSuccess(_result, { subject_id: id, payload }, { queryClient }) {
			const file = { id, file_name: payload.file.name, status: "queued" };
			updateCachedList(queryClient, cashReceiptFilesQuery, id, file);
		},
		onRemove: ({ payload }, { adapters }) => adapters.files.remove(payload.file),
		describe: ({ payload }, t) => ({
			title: t("sections.cash_receipts"),
			subtitle: payload.file.name,
			route: [ROUTES.cashReceipts],
		}),
	},
};
