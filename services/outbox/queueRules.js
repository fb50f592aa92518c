// Failures after which an operation stops delaying unrelated ones. It is still retried.
const MAX_BLOCKING_ATTEMPTS = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** A refusal is an answer that sending the same request again cannot change. */
export function isRefusal({ status, code }) {
	const isRetryable = RETRYABLE_CLIENT_STATUSES.includes(status) || code === "device_not_bound";
	return status >= 400 && status < 500 && !isRetryable;
}

/** An error without a status arose on the phone, for example from an unreadable file. */
export function hasPersistentFailure({ last_error: { status }, attempts }) {
	return (status === 500 || status === undefined) && attempts >= MAX_BLOCKING_ATTEMPTS;
}

/** An operation depends on its own subject and on every record whose id is in its payload. */
export function dependsOnAny(operation, subjectIds) {
	if (subjectIds.length === 0) return false;
	const payloadText = JSON.stringify(operation.payload);
	return subjectIds.some((id) => id === operation.subject_id || payloadText.includes(id));
}

/** Returns the operations that are `isBlocked` or depend, transitively, on an earlier one that is. */
export function findBlockedOperations(operations, isBlocked) {
	const blockedOperations = new Set();
	const blockedSubjectIds = [];
	for (const operation of operations) {
		if (isBlocked(operation) || dependsOnAny(operation, blockedSubjectIds)) {
			blockedOperations.add(operation);
			blockedSubjectIds.push(operation.subject_id);
		}
	}
	return blockedOperations;
}

/**
 * Returns the trailing operations on `subjectId`, of the given `kinds`, that a new operation makes
 * obsolete. One that the server may have applied, or that another record waits for, is kept.
 */
export function findSupersededOperations(operations, subjectId, kinds = []) {
	const superseded = [];
	if (kinds.length === 0) return superseded;
	for (const operation of [...operations].reverse()) {
		if (!dependsOnAny(operation, [subjectId])) continue;
		const isUnapplied = operation.attempts === 0 || operation.is_refused;
		const isReplaceable = operation.subject_id === subjectId && kinds.includes(operation.op);
		if (!isUnapplied || !isReplaceable) break;
		superseded.push(operation);
	}
	return superseded;
}

/**
 * Adapts `operation` to an acknowledged predecessor: it takes the version that the predecessor
 * returned, and the id that the server chose for the predecessor's record.
 */
export function rebaseOperation(operation, { op, subjectId, serverId, sentVersion, version }) {
	let rebased = operation;
	const isSuccessor =
		operation.subject_id === subjectId &&
		operation.payload.version === sentVersion &&
		(operation.op === op || sentVersion !== undefined);
	if (isSuccessor && version !== undefined && version !== sentVersion) {
		rebased = { ...rebased, payload: { ...rebased.payload, version } };
	}
	if (serverId && serverId !== subjectId && dependsOnAny(rebased, [subjectId])) {
		rebased = JSON.parse(JSON.stringify(rebased).replaceAll(subjectId, serverId));
	}
	return rebased;
}
