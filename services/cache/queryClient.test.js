import { onlineManager, QueryObserver } from "@tanstack/react-query";

import { createQueryClient, invalidateResources } from "./queryClient";

afterEach(() => onlineManager.setOnline(true));

test("a changed resource invalidates queries by key and by meta.resources", async () => {
	const queryClient = createQueryClient();
	for (const [name, meta] of [["stock"], ["reports", { resources: ["stock"] }], ["items"]]) {
		await queryClient.fetchQuery({ queryKey: [name], queryFn: () => [], meta });
	}

	await invalidateResources(queryClient, ["stock"]);

	const invalidated = queryClient
		.getQueryCache()
		.findAll({ predicate: ({ state }) => state.isInvalidated });
	expect(invalidated.map(({ queryKey }) => queryKey[0])).toEqual(["stock", "reports"]);
});

test.each([
	[true, 1],
	[false, 0],
])("with isOnline %s, opening stale data makes %i requests", (isOnline, expectedCount) => {
	const queryClient = createQueryClient();
	const queryFn = jest.fn(() => []);
	queryClient.setQueryData(["stock"], []);
	onlineManager.setOnline(isOnline);

	new QueryObserver(queryClient, { queryKey: ["stock"], queryFn, staleTime: 0 }).subscribe(
		() => {},
	);

	expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});
