import { useTranslation } from "react-i18next";

import { useNetworkStore } from "../../src/stores/useNetworkStore";

const TONES = { failed: "error", refused: "error", done: "accent" };
const SERVER_FAULT_CODES = [
	"recognition_failed",
	"recognition_timeout",
	"recognition_program_missing",
];

export const hasFailed = ({ status }) => status === "failed" || status === "refused";

/** True if the same file can succeed later, because the cause is on the server. */
export const canRetryScan = ({ error }) => SERVER_FAULT_CODES.includes(error?.code);

/** Returns the `label` and `tone` of a bill or a file of receipts, and whether it `isWaiting` for a connection. */
export function useScanStatus({ status, error, done_page_count, page_count }) {
	const { t } = useTranslation("photoBill");
	const isOnline = useNetworkStore((network) => network.isOnline);
	const isWaiting = status === "unsent" && (!isOnline || Boolean(error));
	let key = isWaiting ? "offline" : status;
	if (status === "running" && page_count > 1) key = "page";
	const pages = { page: Math.min(done_page_count + 1, page_count), total: page_count };
	return { label: t(`status.${key}`, pages), tone: TONES[status] ?? "info", isWaiting };
}
