import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";
import { toPermissionStatus } from "./permissions";

const LOCALES = { en: "en-US", ru: "ru-RU" };
/** Before Android 13, `requiresOnDeviceRecognition` is a hint that the recognizer may ignore. */
const MIN_ANDROID_API_LEVEL = 33;
/** Apple's documented limit. */
const MAX_IOS_CONTEXT_COUNT = 100;
/** Keeps the recognition intent far below Android's 1 MB transaction limit. */
const MAX_ANDROID_CONTEXT_COUNT = 1000;
const MAX_VOLUME = 10;
const KEEP_AWAKE_TAG = "speech";

const ERROR_CODES = {
	"not-allowed": "permission_denied",
	"language-not-supported": "unsupported",
	"service-not-allowed": "unsupported",
};
const SILENCE_ERRORS = ["no-speech", "speech-timeout", "aborted"];

/** Returns "available", "system_too_old", "language_not_installed" or "unsupported". */
async function getAvailability(language) {
	// iOS cannot answer for a locale in advance. With patches/expo-speech-recognition+*.patch,
	// `start` fails before it opens the microphone if the locale has no on-device model.
	if (Platform.OS === "ios") {
		return "available";
	}
	if (Platform.Version < MIN_ANDROID_API_LEVEL) {
		return "system_too_old";
	}
	if (!recognizer.supportsOnDeviceRecognition()) {
		return "unsupported";
	}
	const { locales, installedLocales } = await recognizer.getSupportedLocales({});
	if (installedLocales.includes(LOCALES[language])) {
		return "available";
	}
	return locales.includes(LOCALES[language]) ? "language_not_installed" : "unsupported";
}

/**
 * Starts one session on the phone's own recognizer, or rejects with an error whose `code` is the
 * availability. Resolves to `{ stop, abort }`; `onEnd` follows both, and a last result may follow `stop`.
 * `onVolume` receives 0 to 1. `onError` receives "permission_denied", "unsupported" or "failed".
 */
async function start({ language, contextualStrings, onResult, onVolume, onError, onEnd }) {
	const availability = await getAvailability(language);
	if (availability !== "available") {
		const error = new Error(`on-device recognition of language ${language} is ${availability}`);
		throw Object.assign(error, { code: availability });
	}
	let isStopping = false;
	const subscriptions = [
		recognizer.addListener("result", ({ results, isFinal }) =>
			onResult({ transcript: results[0]?.transcript ?? "", isFinal }),
		),
		recognizer.addListener("volumechange", ({ value }) =>
			onVolume(Math.min(Math.max(value / MAX_VOLUME, 0), 1)),
		),
		recognizer.addListener("error", ({ error }) => {
			// Android answers `stop` during a phrase with "client" in place of the final result.
			const isStopResponse = isStopping && error === "client";
			if (!isStopResponse && !SILENCE_ERRORS.includes(error)) {
				onError(ERROR_CODES[error] ?? "failed");
			}
		}),
		recognizer.addListener("end", () => {
			subscriptions.forEach((subscription) => subscription.remove());
			deactivateKeepAwake(KEEP_AWAKE_TAG);
			onEnd();
		}),
	];
	const contextCount = Platform.OS === "ios" ? MAX_IOS_CONTEXT_COUNT : MAX_ANDROID_CONTEXT_COUNT;
	// Nobody touches the screen during a hands-free count, and locking it would end the session.
	activateKeepAwakeAsync(KEEP_AWAKE_TAG);
	recognizer.start({
		lang: LOCALES[language],
		requiresOnDeviceRecognition: true,
		interimResults: true,
		continuous: true,
		contextualStrings: contextualStrings.slice(0, contextCount),
		iosTaskHint: "dictation",
		volumeChangeEventOptions: { enabled: true, intervalMillis: 120 },
	});
	return {
		stop() {
			isStopping = true;
			recognizer.stop();
		},
		abort: () => recognizer.abort(),
	};
}

export const speech = {
	getAvailability,
	start,
	downloadLanguage: (language) =>
		recognizer.androidTriggerOfflineModelDownload({ locale: LOCALES[language] }),
	// The speech permission of iOS covers server recognition only, so it is never requested.
	getPermission: async () => toPermissionStatus(await recognizer.getMicrophonePermissionsAsync()),
	requestPermission: async () =>
		toPermissionStatus(await recognizer.requestMicrophonePermissionsAsync()),
};
