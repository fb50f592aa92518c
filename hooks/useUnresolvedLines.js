import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";

const NO_LINES = [];
const getQueryKey = (storeId) => ["unresolved_dictation", storeId];

/**
 * Dictated lines of a store's count that wait for the user's answer. They exist only on this phone,
 * in the persisted cache. The key is the store, because the id of a count started offline can change.
 */
export function useUnresolvedLines(storeId) {
	const queryClient = useQueryClient();
	const { data: lines = NO_LINES } = useQuery({
		queryKey: getQueryKey(storeId),
		queryFn: skipToken,
		meta: { isPinned: true },
	});
	return useMemo(() => {
		const updateLines = (change) =>
			queryClient.setQueryData(getQueryKey(storeId), (current = []) => change(current));
		return {
			lines,
			addLine(line) {
				const id = randomUUID();
				updateLines((current) => [
					{ ...line, id, counted_at: new Date().toISOString() },
					...current,
				]);
				return id;
			},
			removeLine: (id) => updateLines((current) => current.filter((line) => line.id !== id)),
		};
	}, [lines, storeId, queryClient]);
}
