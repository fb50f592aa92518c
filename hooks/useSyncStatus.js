import { useShallow } from "zustand/react/shallow";

import { useNetworkStore } from "../src/stores/useNetworkStore";
import { useOutboxStore } from "../src/stores/useOutboxStore";

function summarizeQueue({ operations }) {
	const countSubjects = (list) => new Set(list.map(({ subject_id }) => subject_id)).size;
	return {
		queuedCount: countSubjects(operations),
		refusedCount: countSubjects(operations.filter(({ is_refused }) => is_refused)),
		hasFailure: operations.some(({ last_error }) => last_error),
	};
}

/** `status` is "refused", "offline", "retrying", "sending" or "synced"; counts are of records. */
export function useSyncStatus() {
	const isOnline = useNetworkStore((network) => network.isOnline);
	const { queuedCount, refusedCount, hasFailure } = useOutboxStore(useShallow(summarizeQueue));

	function getStatus() {
		if (refusedCount > 0) return "refused";
		if (!isOnline) return "offline";
		if (hasFailure) return "retrying";
		return queuedCount > 0 ? "sending" : "synced";
	}

	return { status: getStatus(), queuedCount, refusedCount };
}
