import { useMemo } from "react";

import { createSearchIndex, searchIndex } from "../utils/search";

/** Returns the `records` that match `query`. A list opens without waiting for its index. */
export function useSearchResults(records, query, getText) {
	const hasQuery = query !== "";
	const index = useMemo(
		() => (hasQuery ? createSearchIndex(records, getText) : null),
		[hasQuery, records, getText],
	);
	return useMemo(() => (index ? searchIndex(index, query) : records), [index, query, records]);
}
