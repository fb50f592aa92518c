const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that phones do not reconnect at the same instant. */
export function computeRetryDelay(failureCount) {
	const limit = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
	return limit * (0.5 + Math.random() / 2);
}

/** Returns `runExclusive(task)`, which runs asynchronous tasks one at a time in call order. */
export function createMutex() {
	let tail = Promise.resolve();
	return function runExclusive(task) {
		const result = tail.then(task);
		tail = result.catch(() => {});
		return result;
	};
}
