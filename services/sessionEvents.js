const listeners = new Set();

/**
 * Calls `listener({ reason })` after a session ends; `reason` is "signed_out", "expired" or
 * "revoked" (which includes Unbind). Returns the function that unsubscribes.
 */
export function subscribeToSessionEnd(listener) {
	listeners.add(listener);
	return () => listeners.delete(listener);
}

export async function publishSessionEnd(event) {
	await Promise.all([...listeners].map((listener) => listener(event)));
}
