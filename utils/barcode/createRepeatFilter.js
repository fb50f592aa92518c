/** A code counts again only after it has been out of view for this long. */
export const REPEAT_INTERVAL_MS = 1000;

/**
 * Returns `isNewDetection(code, time, { isIgnored })`. The camera reports a code on every frame, so
 * holding it in view counts once. An ignored detection never counts, and only prolongs a counted one.
 */
export function createRepeatFilter() {
	const lastSeenAt = new Map();
	return function isNewDetection(code, time, { isIgnored = false } = {}) {
		const isRepeat = time - (lastSeenAt.get(code) ?? -Infinity) < REPEAT_INTERVAL_MS;
		if (isRepeat || !isIgnored) {
			lastSeenAt.set(code, time);
		}
		return !isRepeat && !isIgnored;
	};
}
