import { createFakeCamera } from "./camera";
import { createFakeSpeech } from "./speech";

/** Returns adapters for Jest. `network.setOnline(isOnline)` reports a change of the network. */
export function createFakeAdapters(backend) {
	const secrets = new Map();
	const networkListeners = new Set();
	let isOnline = true;
	return {
		apiUrl: "http://127.0.0.1",
		transport: backend.transport,
		deviceName: "Test phone",
		secureStore: {
			getItem: async (key) => secrets.get(key) ?? null,
			setItem: async (key, value) => secrets.set(key, value),
			removeItem: async (key) => secrets.delete(key),
		},
		network: {
			subscribe(listener) {
				networkListeners.add(listener);
				listener(isOnline);
				return () => networkListeners.delete(listener);
			},
			setOnline(value) {
				isOnline = value;
				backend.isReachable = value;
				networkListeners.forEach((listener) => listener(value));
			},
		},
		snackbar: { show: jest.fn() },
		haptics: { tick: jest.fn(), success: jest.fn(), error: jest.fn() },
		systemSettings: { open: jest.fn() },
		camera: createFakeCamera(),
		speech: createFakeSpeech(),
		DatePicker: () => null,
		files: {
			pick: jest.fn(async () => []),
			persist: jest.fn(async (file) => file),
			remove: jest.fn(async () => {}),
			read: jest.fn(async () => new ArrayBuffer(1)),
			write: jest.fn(async ({ name, type }) => ({ uri: `file:///${name}`, name, type })),
		},
		photos: { take: jest.fn(async () => []), pick: jest.fn(async () => []) },
		printer: {
			createPdf: jest.fn(async ({ name }) => ({
				uri: `file:///${name}`,
				name,
				type: "application/pdf",
			})),
		},
		sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
	};
}
