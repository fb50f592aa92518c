import { randomUUID } from "node:crypto";

import { createMemoryStorage } from "../../test/memoryStorage";
import { ApiError } from "../../utils/apiError";
import { openOutbox } from "./outbox";

const DRAFT_ID = "draft-a";
const OTHER_DRAFT_ID = "draft-b";
const ITEM_ID = "item-offline";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openTestOutbox({
	storage = createMemoryStorage(),
	ownerId = "anna",
	respond,
	onRemove,
} = {}) {
	const requests = [];
	async function send(operation) {
		requests.push(operation);
		return (await respond?.(operation)) ?? { version: (operation.payload.version ?? 0) + 1 };
	}
	const outbox = await openOutbox({
		storage,
		ownerId,
		createId: randomUUID,
		onChange: () => {},
		handlers: {
			save: { send, isVersioned: true, supersedes: ["save"] },
			create_item: { send, canMerge: true },
			add_entry: { send },
			delete: { send, ignoresMerge: true },
			upload: { send, onRemove },
		},
	});
	return { outbox, requests, storage };
}

function failSubject(subjectId, problem) {
	return (operation) => {
		if (operation.subject_id === subjectId) throw new ApiError(problem);
	};
}

const listSubjectIds = (operations) => operations.map((operation) => operation.subject_id);

test("an enqueued operation survives a restart", async () => {
	const { outbox, storage } = await openTestOutbox();
	await outbox.enqueue("save", DRAFT_ID, { qty: "2" });

	const restarted = await openTestOutbox({ storage });

	expect(restarted.outbox.getOperations()).toEqual(outbox.getOperations());
});

test("another employee does not see the queue", async () => {
	const { outbox, storage } = await openTestOutbox();
	await outbox.enqueue("save", DRAFT_ID);

	const colleague = await openTestOutbox({ storage, ownerId: "boris" });

	expect(colleague.outbox.getOperations()).toEqual([]);
});

test("enqueue rejects and keeps the previous edit when storage fails", async () => {
	const { outbox, storage } = await openTestOutbox();
	await outbox.enqueue("save", DRAFT_ID, { qty: "1" });
	storage.setItem = () => Promise.reject(new Error("disk full"));

	await expect(outbox.enqueue("save", DRAFT_ID, { qty: "2" })).rejects.toThrow("disk full");

	expect(outbox.getOperations()).toMatchObject([{ payload: { qty: "1" } }]);
});

test("unsent autosaves coalesce, after the item that the last one needs", async () => {
	const { outbox, requests } = await openTestOutbox();
	await outbox.enqueue("save", DRAFT_ID, { lines: [] });
	await outbox.enqueue("create_item", ITEM_ID);
	await outbox.enqueue("save", DRAFT_ID, { lines: [ITEM_ID] });

	await outbox.setOnline(true);

	expect(listSubjectIds(requests)).toEqual([ITEM_ID, DRAFT_ID]);
});

test("a save that another record waits for is not coalesced", async () => {
	const { outbox } = await openTestOutbox();
	await outbox.enqueue("save", DRAFT_ID);
	await outbox.enqueue("add_entry", "entry", { document_id: DRAFT_ID });

	await outbox.enqueue("save", DRAFT_ID);

	expect(listSubjectIds(outbox.getOperations())).toEqual([DRAFT_ID, "entry", DRAFT_ID]);
});

test("an edit built before its predecessor was acknowledged takes the returned version", async () => {
	const { outbox, requests } = await openTestOutbox();
	await outbox.enqueue("save", DRAFT_ID, { version: 3 });
	await outbox.setOnline(true);

	await outbox.enqueue("save", DRAFT_ID, { version: 3 });
	await outbox.flush();

	expect(requests.map(({ payload }) => payload.version)).toEqual([3, 4]);
});

test("a merged item's id is replaced in the operations that use it", async () => {
	const respond = ({ op }) => (op === "create_item" ? { id: "item-existing" } : undefined);
	const { outbox, requests } = await openTestOutbox({ respond });
	await outbox.enqueue("create_item", ITEM_ID);
	await outbox.enqueue("save", DRAFT_ID, { lines: [{ item_id: ITEM_ID }] });

	await outbox.setOnline(true);

	expect(requests[1].payload.lines).toEqual([{ item_id: "item-existing" }]);
});

test("a deletion does not follow its record into a merge", async () => {
	const respond = ({ op }) => (op === "create_item" ? { id: "item-existing" } : undefined);
	const { outbox, requests } = await openTestOutbox({ respond });
	await outbox.enqueue("create_item", ITEM_ID);
	await outbox.enqueue("delete", ITEM_ID);

	await outbox.setOnline(true);

	expect(listSubjectIds(requests)).toEqual([ITEM_ID, ITEM_ID]);
});

test("an upload releases its file only after it has left the storage", async () => {
	const storage = createMemoryStorage();
	const storedCounts = [];
	const onRemove = () => storedCounts.push(storage.values.size);
	const { outbox } = await openTestOutbox({ storage, onRemove });
	await outbox.enqueue("upload", "bill");

	await outbox.setOnline(true);

	expect(storedCounts).toEqual([0]);
});

test("a refusal keeps last_error and blocks only what depends on it", async () => {
	const respond = failSubject(ITEM_ID, { status: 422, code: "invalid_request" });
	const { outbox, requests } = await openTestOutbox({ respond });
	await outbox.enqueue("create_item", ITEM_ID);
	await outbox.enqueue("save", DRAFT_ID, { lines: [ITEM_ID] });
	await outbox.enqueue("add_entry", "entry", { document_id: DRAFT_ID });
	await outbox.enqueue("save", OTHER_DRAFT_ID);

	await outbox.setOnline(true);

	expect(listSubjectIds(requests)).toEqual([ITEM_ID, OTHER_DRAFT_ID]);
	expect(outbox.getOperations()[0].last_error.code).toBe("invalid_request");
});

test("a corrected edit replaces the refused one", async () => {
	const respond = ({ payload }) => {
		if (payload.qty === "0") throw new ApiError({ status: 422, code: "invalid_request" });
	};
	const { outbox } = await openTestOutbox({ respond });
	await outbox.enqueue("save", DRAFT_ID, { qty: "0" });
	await outbox.setOnline(true);

	await outbox.enqueue("save", DRAFT_ID, { qty: "1" });
	await outbox.flush();

	expect(outbox.getOperations()).toEqual([]);
});

test("overwrite resends a conflicting edit on the server's version", async () => {
	const respond = ({ payload }) => {
		if (payload.version < 5) throw new ApiError({ status: 409, code: "version_conflict" });
	};
	const { outbox, requests } = await openTestOutbox({ respond });
	await outbox.enqueue("save", DRAFT_ID, { version: 3, qty: "1" });
	await outbox.setOnline(true);

	await outbox.overwrite(DRAFT_ID, 5);
	await outbox.flush();

	expect(requests.at(-1).payload).toEqual({ version: 5, qty: "1" });
	expect(outbox.getOperations()).toEqual([]);
});

test("an expired session leaves the operation waiting, not refused", async () => {
	const respond = failSubject(DRAFT_ID, { status: 401, code: "session_expired" });
	const { outbox } = await openTestOutbox({ respond });
	await outbox.enqueue("save", DRAFT_ID);

	await outbox.setOnline(true);

	expect(outbox.getOperations()).toMatchObject([{ is_refused: false }]);
});

test("an operation that keeps failing with 500 stops delaying other documents", async () => {
	const respond = failSubject(DRAFT_ID, { status: 500, code: "internal" });
	const { outbox } = await openTestOutbox({ respond });
	await outbox.enqueue("save", DRAFT_ID);
	await outbox.enqueue("save", OTHER_DRAFT_ID);
	await outbox.setOnline(true);

	await jest.advanceTimersByTimeAsync(60_000);

	expect(outbox.getOperations()).toMatchObject([{ subject_id: DRAFT_ID, is_refused: false }]);
});
