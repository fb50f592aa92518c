/** Before iOS 18 a continuous session has no final result until it is stopped. */
const PAUSE_TIMEOUT_MS = 1500;

/**
 * Keeps `speech` listening across sessions until `stop()` or an error, and calls `onPhrase(text)`
 * at each pause. `getOptions()` returns `{ language, contextualStrings }` for the next session.
 * `onStop(errorCode)` is called once, after the last phrase. `abort()` discards unfinished speech.
 */
export function startListening(speech, { getOptions, onInterim, onPhrase, onVolume, onStop }) {
	let session = null;
	let interimText = "";
	let pauseTimer = null;
	let errorCode = null;
	let closingMethod = null;

	function finishPhrase(text) {
		clearTimeout(pauseTimer);
		interimText = "";
		if (text.trim() && closingMethod !== "abort") {
			onPhrase(text.trim());
		}
	}

	function handleResult({ transcript, isFinal }) {
		if (isFinal) {
			finishPhrase(transcript || interimText);
		} else if (transcript !== interimText) {
			interimText = transcript;
			onInterim(transcript.trim());
			clearTimeout(pauseTimer);
			pauseTimer = setTimeout(() => session?.stop(), PAUSE_TIMEOUT_MS);
		}
	}

	function handleEnd() {
		session = null;
		finishPhrase(interimText);
		if (closingMethod || errorCode) {
			onStop(errorCode);
		} else {
			startSession();
		}
	}

	async function startSession() {
		try {
			session = await speech.start({
				...getOptions(),
				onResult: handleResult,
				onVolume,
				onError: (code) => (errorCode = code),
				onEnd: handleEnd,
			});
		} catch (error) {
			onStop(error.code ?? "failed");
			return;
		}
		if (closingMethod) {
			session[closingMethod]();
		}
	}

	function close(method) {
		closingMethod = method;
		session?.[method]();
	}

	startSession();
	return { stop: () => close("stop"), abort: () => close("abort") };
}
