import AsyncStorage from "@react-native-async-storage/async-storage";
import { replaceEqualDeep } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import * as api from "../src/api/generated";
import { useSessionStore } from "../src/stores/useSessionStore";
import { configureHttp } from "./httpService";
import { publishSessionEnd } from "./sessionEvents";

const TOKEN_KEY = "session.token";
const DEVICE_ID_KEY = "session.deviceId";
const PROFILE_KEY = "session.profile";
const END_REASONS_BY_CODE = { session_expired: "expired", access_revoked: "revoked" };

let secureStore;

function getStatus(profile) {
	return profile.location ? "active" : "unbound";
}

async function readStoredSession() {
	const [deviceId, token, profile] = await Promise.all([
		secureStore.getItem(DEVICE_ID_KEY),
		secureStore.getItem(TOKEN_KEY),
		AsyncStorage.getItem(PROFILE_KEY),
	]);
	// The iOS keychain outlives an uninstall, so a token can exist without its profile.
	return token && profile ? { deviceId, token, profile: JSON.parse(profile) } : { deviceId };
}

/**
 * Configures the HTTP client and resumes the stored session without waiting for the network.
 * Unreadable storage counts as signed out.
 */
export async function restoreSession(adapters) {
	secureStore = adapters.secureStore;
	configureHttp({ ...adapters, onSessionError: handleSessionError });
	const { deviceId, token = null, profile = null } = await readStoredSession().catch(() => ({}));
	useSessionStore.setState({
		status: profile ? getStatus(profile) : "signedOut",
		deviceId: deviceId ?? randomUUID(),
		token,
		profile,
	});
}

async function saveProfile(fetchedProfile, token) {
	const session = useSessionStore.getState();
	const wasBound = session.status === "active";
	// The profile is fetched on every reconnection, and a new object would render every screen.
	const profile = replaceEqualDeep(session.profile, fetchedProfile);
	useSessionStore.setState({ status: getStatus(profile), token, profile, endReason: null });
	await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
	if (wasBound && !profile.location) {
		await publishSessionEnd({ reason: "revoked" });
	}
}

async function endSession(reason, errorCode = null) {
	useSessionStore.setState({ status: "signedOut", token: null, endReason: errorCode });
	await Promise.all([
		secureStore.removeItem(TOKEN_KEY),
		AsyncStorage.removeItem(PROFILE_KEY),
		publishSessionEnd({ reason }),
	]);
}

function handleSessionError({ code }) {
	if (code in END_REASONS_BY_CODE) {
		endSession(END_REASONS_BY_CODE[code], code);
	} else if (code === "device_not_bound") {
		refreshProfile();
	}
}

export async function signIn({ email, password }) {
	const { deviceId } = useSessionStore.getState();
	await secureStore.setItem(DEVICE_ID_KEY, deviceId);
	const { data } = await api.createSession({ body: { email, password, device_id: deviceId } });
	await secureStore.setItem(TOKEN_KEY, data.token);
	await saveProfile(data.profile, data.token);
}

export async function bindDevice({ accessCode, deviceName }) {
	const { token } = useSessionStore.getState();
	const { data } = await api.bindDevice({ body: { access_code: accessCode, name: deviceName } });
	await saveProfile(data, token);
}

/** Fetches the profile again. Never rejects: after a failure the cached profile stays in use. */
export async function refreshProfile() {
	const { token } = useSessionStore.getState();
	if (!token) {
		return;
	}
	try {
		const { data } = await api.getProfile();
		if (useSessionStore.getState().token === token) {
			await saveProfile(data, token);
		}
	} catch {
		// handleSessionError has already ended a session that the server refused.
	}
}

/** Works offline too; the server's copy of the session then lasts until it expires. */
export async function signOut() {
	const { token } = useSessionStore.getState();
	api.deleteSession({ auth: token }).catch(() => {});
	await endSession("signed_out");
}

/** The session continues, on the Bind device screen. */
export async function unbindDevice() {
	const { token, profile } = useSessionStore.getState();
	await api.unbindDevice();
	await saveProfile({ ...profile, location: null }, token);
}
