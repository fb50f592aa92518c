import { randomUUID } from "node:crypto";

import { createMemoryStorage } from "../../test/memoryStorage";
import { createSeededRandom } from "../../test/seededRandom";
import { ApiError } from "../../utils/apiError";
import { openOutbox } from "./outbox";

const OPERATION_COUNT = 1000;
const DOCUMENT_COUNT = 12;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Applies an `operation_id` once and refuses a stale `version`, as the API does. */
function createFaultyServer(random) {
	const results = new Map();
	const server = { appliedSequence: [], versions: new Map(), replayCount: 0 };

	function applyOperation({ operation_id, subject_id, payload }) {
		if (results.has(operation_id)) {
			server.replayCount++;
			return results.get(operation_id);
		}
		if (payload.version !== server.versions.get(subject_id)) {
			throw new ApiError({ status: 409, code: "version_conflict" });
		}
		const version = (payload.version ?? 0) + 1;
		server.versions.set(subject_id, version);
		server.appliedSequence.push(payload.sequence);
		results.set(operation_id, { version });
		return { version };
	}

	server.send = async (operation) => {
		if (random() < 0.15) throw new ApiError({ status: 503, code: "server_error" });
		const result = applyOperation(operation);
		if (random() < 0.15) throw new ApiError({ code: "timeout" });
		return result;
	};
	return server;
}

/** The process crashes before a random write or request, and makes none after it. */
async function startProcess({ storage, server, random, cachedVersions }) {
	const process = { isAlive: true };
	const guardCall =
		(call) =>
		async (...args) => {
			if (random() < 0.01) process.isAlive = false;
			if (!process.isAlive) throw new Error("process terminated");
			return call(...args);
		};
	process.outbox = await openOutbox({
		storage: {
			...storage,
			setItem: guardCall(storage.setItem),
			multiRemove: guardCall(storage.multiRemove),
		},
		ownerId: "anna",
		createId: randomUUID,
		onChange: () => {},
		handlers: {
			save: {
				send: guardCall(server.send),
				isVersioned: true,
				onSuccess: ({ version }, { subject_id }) => cachedVersions.set(subject_id, version),
			},
		},
	});
	return process;
}

test.each([20270111, 424242])(
	"1,000 operations are applied once and in order despite faults (seed %i)",
	async (seed) => {
		const random = createSeededRandom(seed);
		const server = createFaultyServer(random);
		const cachedVersions = new Map();
		const environment = { storage: createMemoryStorage(), server, random, cachedVersions };
		const confirmedSequence = [];
		let restartCount = 0;
		let process = await startProcess(environment);
		async function restartIfCrashed() {
			if (process.isAlive) return;
			await process.outbox.setOnline(false);
			process = await startProcess(environment);
			restartCount++;
		}

		for (let sequence = 0; confirmedSequence.length < OPERATION_COUNT; sequence++) {
			const id = `document-${Math.floor(random() * DOCUMENT_COUNT)}.`;
			const queued = process.outbox.getOperations().findLast(({ subject_id }) => subject_id === id);
			const version = queued ? queued.payload.version : cachedVersions.get(id);
			await process.outbox.enqueue("save", id, { sequence, version }).then(
				() => confirmedSequence.push(sequence),
				() => {},
			);
			if (random() < 0.3) process.outbox.setOnline(random() < 0.7);
			await restartIfCrashed();
		}
		while (process.outbox.getOperations()[0]?.is_refused === false) {
			await process.outbox.setOnline(true);
			await restartIfCrashed();
		}

		expect(server.appliedSequence).toEqual(confirmedSequence);
		expect(environment.storage.values.size).toBe(0);
		expect(restartCount).toBeGreaterThan(10);
		expect(server.replayCount).toBeGreaterThan(100);
	},
);
