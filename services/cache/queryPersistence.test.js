import { createLargeCatalog } from "../../test/largeCatalog";
import { createMemoryStorage } from "../../test/memoryStorage";
import { createQueryClient } from "./queryClient";
import { persistQueries } from "./queryPersistence";

async function startApp(storage, options) {
	const queryClient = createQueryClient();
	await persistQueries({ queryClient, storage, ownerId: "anna", ...options });
	return queryClient;
}

async function fetchAndStore(queryClient, name, data, meta) {
	await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta, staleTime: 0 });
	await new Promise(setImmediate);
}

test("a result is restored with its age and is stale", async () => {
	const storage = createMemoryStorage();
	const queryClient = await startApp(storage);
	await fetchAndStore(queryClient, "stores", [{ name: "Bar" }]);

	const restarted = await startApp(storage);

	expect(restarted.getQueryState(["stores"])).toMatchObject({
		data: [{ name: "Bar" }],
		dataUpdatedAt: queryClient.getQueryState(["stores"]).dataUpdatedAt,
		isInvalidated: true,
	});
});

test("5,000 items are restored from values of under 1 MB each", async () => {
	const storage = createMemoryStorage();
	const items = createLargeCatalog(5000);
	await fetchAndStore(await startApp(storage), "items", items);

	const restarted = await startApp(storage);

	const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));
	expect(Math.max(...sizes)).toBeLessThan(1_000_000);
	expect(JSON.stringify(restarted.getQueryData(["items"]))).toBe(JSON.stringify(items));
});

test("a chunk boundary does not split a character", async () => {
	const storage = createMemoryStorage();
	const queryClient = await startApp(storage);

	await fetchAndStore(queryClient, "even", "🍅".repeat(200_000));
	await fetchAndStore(queryClient, "odds", ` ${"🍅".repeat(200_000)}`);

	expect([...storage.values.values()].every((value) => value.isWellFormed())).toBe(true);
});

test("replacing a large result leaves none of its chunks", async () => {
	const storage = createMemoryStorage();
	const queryClient = await startApp(storage);
	await fetchAndStore(queryClient, "items", "x".repeat(700_000));

	await fetchAndStore(queryClient, "items", []);

	expect(storage.values.size).toBe(1);
});

test("above the limit the oldest unpinned result is evicted", async () => {
	const storage = createMemoryStorage();
	const queryClient = await startApp(storage, { maxTotalLength: 25_000 });
	const data = "x".repeat(10_000);

	await fetchAndStore(queryClient, "items", data, { isPinned: true });
	await fetchAndStore(queryClient, "older", data);
	await fetchAndStore(queryClient, "newer", data);

	const queries = (await startApp(storage)).getQueryCache().getAll();
	expect(queries.map(({ queryKey }) => queryKey[0])).toEqual(["items", "newer"]);
});

test("another employee's results are erased, not restored", async () => {
	const storage = createMemoryStorage();
	await fetchAndStore(await startApp(storage), "stock", []);

	const colleague = await startApp(storage, { ownerId: "boris" });

	expect(colleague.getQueryData(["stock"])).toBeUndefined();
	expect(storage.values.size).toBe(0);
});

test("an unreadable entry is erased, so that later results are restored", async () => {
	const storage = createMemoryStorage();
	await storage.setItem("cache:anna:broken", '["chunk:missing"]');
	await fetchAndStore(await startApp(storage), "stores", ["Bar"]);

	const restarted = await startApp(storage);

	expect(restarted.getQueryData(["stores"])).toEqual(["Bar"]);
});

test("stopping waits for the queued writes", async () => {
	const storage = createMemoryStorage();
	const queryClient = createQueryClient();
	const stopPersisting = await persistQueries({ queryClient, storage, ownerId: "anna" });
	queryClient.setQueryData(["stock"], []);

	await stopPersisting();

	expect(storage.values.size).toBe(1);
});
