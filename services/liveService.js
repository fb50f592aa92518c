import { computeRetryDelay } from "../utils/async";

// The server sends a heartbeat every 25 seconds.
const SILENCE_TIMEOUT_MS = 60_000;
const BATCH_DELAY_MS = 150;
const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * Keeps a live-update socket open until the returned function is called.
 *
 * @param {object} options
 * @param {(resources: string[]) => void} options.onChange Receives bursts of events as one call.
 * @param {() => void} options.onReady Called on every connection; earlier events were missed.
 * @param {() => void} options.onRejected The server refused the token.
 */
export function connectLiveUpdates({ url, getToken, onChange, onReady, onRejected }) {
	const changedResources = new Set();
	let socket = null;
	let failureCount = 0;
	let connectionTimer = null;
	let batchTimer = null;

	function setConnectionTimer(callback, delay) {
		clearTimeout(connectionTimer);
		connectionTimer = setTimeout(callback, delay);
	}

	function closeSocket() {
		Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
		socket.close();
	}

	function scheduleReconnect() {
		closeSocket();
		setConnectionTimer(openSocket, computeRetryDelay(++failureCount));
	}

	function publishChanges() {
		batchTimer = null;
		onChange([...changedResources]);
		changedResources.clear();
	}

	function handleMessage({ data }) {
		setConnectionTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
		const message = JSON.parse(data);
		if (message.type === "ready") {
			failureCount = 0;
			onReady();
		} else if (message.type === "changed") {
			changedResources.add(message.resource);
			batchTimer ??= setTimeout(publishChanges, BATCH_DELAY_MS);
		}
	}

	function openSocket() {
		socket = new WebSocket(url);
		socket.onopen = () => socket.send(JSON.stringify({ token: getToken() }));
		socket.onmessage = handleMessage;
		socket.onclose = ({ code }) => {
			scheduleReconnect();
			if (code === SESSION_ENDED_CLOSE_CODE) onRejected();
		};
		setConnectionTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
	}

	openSocket();
	return function disconnect() {
		closeSocket();
		clearTimeout(connectionTimer);
		clearTimeout(batchTimer);
	};
}
