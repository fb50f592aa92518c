import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

export function listRecords(list) {
	return list?.pages.flatMap((page) => page.items) ?? [];
}

/** `useInfiniteQuery` for a list operation; `fetchPage(cursor)` calls the generated function. */
export function usePagedList({ fetchPage, ...options }) {
	const query = useInfiniteQuery({
		queryFn: async ({ pageParam }) => (await fetchPage(pageParam ?? undefined)).data,
		initialPageParam: null,
		getNextPageParam: (page) => page.next_cursor,
		...options,
	});
	return {
		query,
		records: useMemo(() => listRecords(query.data), [query.data]),
		fetchNextPage: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
	};
}
