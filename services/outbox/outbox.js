import { computeRetryDelay, createMutex } from "../../utils/async";
import { createChunkedStorage } from "../chunkedStorage";
import {
	findBlockedOperations,
	findSupersededOperations,
	hasPersistentFailure,
	isRefusal,
	rebaseOperation,
} from "./queueRules";

/**
 * @typedef {object} Operation
 * @property {number} id Position in the queue.
 * @property {string} op Key of its handler.
 * @property {string} subject_id Id of the record that it writes.
 * @property {string} operation_id Idempotency key.
 * @property {object} payload
 * @property {number} attempts
 * @property {boolean} is_refused Waits for the user instead of being retried.
 * @property {{code: string, status?: number, params?: object} | null} last_error
 * @property {string} created_at
 */

/**
 * @typedef {object} Handler
 * @property {(operation: Operation, context: object) => Promise<any>} send Must be idempotent.
 * @property {string[]} [supersedes] Kinds whose unsent operations on the same subject it replaces.
 * @property {number} [sendDelayMs] Lets a burst of autosaves coalesce before one is sent.
 * @property {boolean} [isVersioned] `result.version` becomes the successor's `payload.version`.
 * @property {boolean} [canMerge] `result.id` replaces the subject's id in later operations.
 * @property {boolean} [ignoresMerge] Keeps its ids when an earlier operation's record is merged.
 * @property {(result: any, operation: Operation, context: object) => any} [onSuccess] Runs before
 *   the operation leaves the queue, so a cache update here leaves no gap on screen.
 * @property {(operation: Operation, context: object) => any} [onRemove] Releases what a sent or
 *   discarded operation holds. It runs last, so an operation that is repeated still has it.
 */

/**
 * Opens the persistent queue of `ownerId`. It starts paused; see `setOnline`.
 *
 * @param {object} options
 * @param {Record<string, Handler>} options.handlers
 * @param {(operations: Operation[]) => void} options.onChange
 */
export async function openOutbox({ storage, ownerId, handlers, context, createId, onChange }) {
	const entries = createChunkedStorage(storage);
	const keyPrefix = `outbox:${ownerId}:`;
	const runExclusive = createMutex();
	const runFlush = createMutex();
	// A screen can build a payload just before its predecessor is acknowledged.
	const acknowledgements = [];
	let operations = (await entries.readEntries(keyPrefix))
		.map(({ object }) => object)
		.sort((first, second) => first.id - second.id);
	let lastId = operations.at(-1)?.id ?? 0;
	let isOnline = false;
	let nextFlush = null;
	let flushTimer = null;
	let failureCount = 0;
	onChange(operations);

	async function saveOperation(operation) {
		await entries.writeEntry(keyPrefix + operation.id, operation);
		operations =
			operation.id > (operations.at(-1)?.id ?? 0)
				? [...operations, operation]
				: operations.map((other) => (other.id === operation.id ? operation : other));
		onChange(operations);
	}

	async function removeOperation({ id }) {
		await entries.removeEntry(keyPrefix + id);
		operations = operations.filter((operation) => operation.id !== id);
		onChange(operations);
	}

	async function removeAndRelease(operation) {
		await removeOperation(operation);
		await handlers[operation.op].onRemove?.(operation, context);
	}

	function applyAcknowledgement(operation, acknowledgement) {
		const serverId = handlers[operation.op].ignoresMerge ? undefined : acknowledgement.serverId;
		return rebaseOperation(operation, { ...acknowledgement, serverId });
	}

	// The attempt is persisted first: after a crash, the operation counts as possibly applied.
	async function claimNextOperation(skippedIds) {
		const isBlocked = (operation) => operation.is_refused || skippedIds.has(operation.id);
		const blockedOperations = findBlockedOperations(operations, isBlocked);
		const next = operations.find((operation) => !blockedOperations.has(operation));
		if (!next || !isOnline) return null;
		const claimed = { ...next, attempts: next.attempts + 1 };
		await saveOperation(claimed);
		return claimed;
	}

	// Successors are rebased before the removal, so a crash in between only repeats the request.
	async function acknowledgeOperation(operation, result) {
		const handler = handlers[operation.op];
		const acknowledgement = {
			op: operation.op,
			subjectId: operation.subject_id,
			serverId: handler.canMerge ? result.id : undefined,
			sentVersion: operation.payload.version,
			version: handler.isVersioned ? result.version : undefined,
		};
		if (handler.canMerge || handler.isVersioned) acknowledgements.push(acknowledgement);
		for (const successor of operations.filter(({ id }) => id > operation.id)) {
			const rebased = applyAcknowledgement(successor, acknowledgement);
			if (rebased !== successor) await saveOperation(rebased);
		}
		await handler.onSuccess?.(result, operation, context);
		await removeAndRelease(operation);
	}

	/** Returns null on success, otherwise the operation with its `last_error`. */
	async function sendOperation(operation) {
		try {
			const result = await handlers[operation.op].send(operation, context);
			await runExclusive(() => acknowledgeOperation(operation, result));
			return null;
		} catch (error) {
			const failed = {
				...operation,
				is_refused: isRefusal(error),
				last_error: { code: error.code ?? "unknown", status: error.status, params: error.params },
			};
			await runExclusive(async () => {
				if (operations.some(({ id }) => id === failed.id)) await saveOperation(failed);
			});
			return failed;
		}
	}

	/** Returns whether an operation remains to be retried later. */
	async function sendOperations() {
		const skippedIds = new Set();
		for (;;) {
			const operation = await runExclusive(() => claimNextOperation(skippedIds));
			if (!operation) return skippedIds.size > 0;
			const failed = await sendOperation(operation);
			if (!failed || failed.is_refused) continue;
			if (!hasPersistentFailure(failed)) return true;
			skippedIds.add(failed.id);
		}
	}

	function scheduleFlush(delay) {
		clearTimeout(flushTimer);
		if (isOnline) flushTimer = setTimeout(flush, delay);
	}

	/** Sends what can be sent now, and schedules a retry for the rest. Never rejects. */
	function flush() {
		nextFlush ??= runFlush(async () => {
			nextFlush = null;
			const needsRetry = await sendOperations().catch(() => true);
			failureCount = needsRetry ? failureCount + 1 : 0;
			if (needsRetry) scheduleFlush(computeRetryDelay(failureCount));
		});
		return nextFlush;
	}

	/** Resolves once the operation is persisted. Rejects, changing nothing, if storage fails. */
	async function enqueue(op, subjectId, payload = {}) {
		if (!handlers[op]) throw new Error(`outbox operation kind ${op} has no handler`);
		await runExclusive(async () => {
			const operation = acknowledgements.reduce(applyAcknowledgement, {
				id: ++lastId,
				op,
				subject_id: subjectId,
				operation_id: createId(),
				payload,
				attempts: 0,
				is_refused: false,
				last_error: null,
				created_at: new Date().toISOString(),
			});
			const superseded = findSupersededOperations(operations, subjectId, handlers[op].supersedes);
			await saveOperation(operation);
			for (const obsolete of superseded) await removeOperation(obsolete);
		});
		if (handlers[op].sendDelayMs) scheduleFlush(handlers[op].sendDelayMs);
		else flush();
	}

	/** Sends a refused operation again. */
	async function retry(id) {
		await runExclusive(async () => {
			const operation = operations.find((candidate) => candidate.id === id);
			if (operation) await saveOperation({ ...operation, is_refused: false });
		});
		await flush();
	}

	/** Resolves a conflict in this phone's favour: its operations now build on the server's `version`. */
	async function overwrite(subjectId, version) {
		await runExclusive(async () => {
			for (const operation of operations.filter((other) => other.subject_id === subjectId)) {
				if (!handlers[operation.op].isVersioned && operation.payload.version === undefined)
					continue;
				const payload = { ...operation.payload, version };
				await saveOperation({
					...operation,
					payload,
					attempts: 0,
					is_refused: false,
					last_error: null,
				});
			}
		});
		flush();
	}

	/** Drops every operation on `subjectId`. */
	async function discard(subjectId) {
		await runExclusive(async () => {
			for (const operation of operations.filter((other) => other.subject_id === subjectId)) {
				await removeAndRelease(operation);
			}
		});
		flush();
	}

	/** While false, nothing is sent and no timer runs. */
	function setOnline(value) {
		isOnline = value;
		clearTimeout(flushTimer);
		return flush();
	}

	return { enqueue, flush, retry, overwrite, discard, setOnline, getOperations: () => operations };
}
