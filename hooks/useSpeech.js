import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated } from "react-native";
import { createStore } from "zustand";

import { startListening } from "../services/listeningService";
import { useAdapters } from "../src/config/adapters";
import { useIsAppActive } from "./useIsAppActive";
import { usePermission } from "./usePermission";

const AVAILABILITY_CODES = ["system_too_old", "language_not_installed", "unsupported"];
const DOWNLOAD_POLL_INTERVAL_MS = 3000;

/**
 * Dictation on the phone's own recognizer, in the app's language. From `start()` to `stop()`,
 * `onPhrase(text)` receives each phrase; leaving the screen or the app stops it.
 *
 * Returns also `isListening`, `hasFailed`, and `blocker`: why voice is disabled, or null.
 * `transcriptStore` (a zustand store of the current or last phrase) and `volume` (an
 * Animated.Value from 0 to 1) change without rendering the caller.
 * `<SpeechNotice speech={…}>` explains a blocker and offers its remedy.
 */
export function useSpeech({ onPhrase, getContextualStrings = () => [] }) {
	const { speech } = useAdapters();
	const { language } = useTranslation().i18n;
	const { status: permission, request: requestPermission } = usePermission(speech);
	const { availability, setAvailability, isDownloading, downloadLanguage } = useAvailability(
		speech,
		language,
	);
	const [state, setState] = useState({ isListening: false, hasFailed: false });
	const [transcriptStore] = useState(() => createStore(() => ""));
	const [volume] = useState(() => new Animated.Value(0));
	const listening = useRef(null);
	const latest = useRef(null);

	useEffect(() => {
		latest.current = { onPhrase, getContextualStrings };
	});

	const start = useCallback(async () => {
		if (listening.current || (permission !== "granted" && !(await requestPermission()))) {
			return;
		}
		setState({ isListening: true, hasFailed: false });
		listening.current ??= startListening(speech, {
			getOptions: () => ({ language, contextualStrings: latest.current.getContextualStrings() }),
			onInterim: (text) => transcriptStore.setState(text),
			onVolume: (value) => volume.setValue(value),
			onPhrase(text) {
				transcriptStore.setState(text);
				latest.current.onPhrase(text);
			},
			onStop(errorCode) {
				listening.current = null;
				volume.setValue(0);
				setState({ isListening: false, hasFailed: Boolean(errorCode) });
				if (AVAILABILITY_CODES.includes(errorCode)) {
					setAvailability(errorCode);
				} else if (errorCode === "permission_denied") {
					requestPermission();
				}
			},
		});
	}, [speech, language, permission, requestPermission, setAvailability, transcriptStore, volume]);

	const stop = useCallback(() => listening.current?.stop(), []);
	const isFocused = useIsFocused();
	const isAppActive = useIsAppActive();
	useEffect(() => {
		if (!isFocused || !isAppActive) {
			stop();
		}
	}, [isFocused, isAppActive, stop]);
	useEffect(() => () => listening.current?.abort(), []);

	const permissionBlocker = permission === "denied" ? "permission_denied" : null;
	const blocker = availability === "available" ? permissionBlocker : availability;
	return useMemo(
		() => ({
			...state,
			transcriptStore,
			volume,
			blocker,
			isDownloading,
			start,
			stop,
			downloadLanguage,
		}),
		[state, transcriptStore, volume, blocker, isDownloading, start, stop, downloadLanguage],
	);
}

function useAvailability(speech, language) {
	const isAppActive = useIsAppActive();
	const [availability, setAvailability] = useState("available");
	const [isDownloadRequested, setIsDownloadRequested] = useState(false);
	const isDownloading = isDownloadRequested && availability === "language_not_installed";

	useEffect(() => {
		const checkAvailability = () =>
			speech.getAvailability(language).then(setAvailability, () => setAvailability("unsupported"));
		checkAvailability();
		// Android reports no progress for a download that it has scheduled.
		const timer = isDownloading ? setInterval(checkAvailability, DOWNLOAD_POLL_INTERVAL_MS) : null;
		return () => clearInterval(timer);
	}, [speech, language, isAppActive, isDownloading]);

	const downloadLanguage = useCallback(async () => {
		await speech.downloadLanguage(language);
		setIsDownloadRequested(true);
	}, [speech, language]);

	return { availability, setAvailability, isDownloading, downloadLanguage };
}
