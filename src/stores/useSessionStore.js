import { create } from "zustand";

/**
 * Only `services/sessionService` writes this store.
 *
 * - `status`: "restoring", "signedOut", "unbound" (signed in, access code needed) or "active".
 * - `profile`: the last response of `GET /me`. It stays in memory after the session ends, for
 *   the screens that are still unmounting.
 * - `endReason`: the error code that ended the previous session, or null after Sign out.
 */
export const useSessionStore = create(() => ({
	status: "restoring",
	token: null,
	deviceId: null,
	profile: null,
	endReason: null,
}));
