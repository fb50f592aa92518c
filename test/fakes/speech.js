/**
 * A speech adapter that a test drives: `say(transcript)` delivers a result to the open session, and
 * `sessions` holds the options of every `start`.
 */
export function createFakeSpeech({ permission = "granted", availability = "available" } = {}) {
	const sessions = [];
	let currentAvailability = availability;
	let openSession = null;

	function end() {
		const session = openSession;
		openSession = null;
		session?.onEnd();
	}

	return {
		sessions,
		getPermission: async () => permission,
		requestPermission: async () => permission,
		getAvailability: async () => currentAvailability,
		async downloadLanguage() {
			currentAvailability = "available";
		},
		async start(options) {
			sessions.push(options);
			openSession = options;
			return { stop: end, abort: end };
		},
		say: (transcript, { isFinal = true } = {}) => openSession.onResult({ transcript, isFinal }),
		fail(code) {
			openSession.onError(code);
			end();
		},
	};
}
