import { camera } from "./camera";
import DatePicker from "./DatePicker";
import { files, photos, printer, sharing } from "./files";
import { snackbar } from "./snackbar";
import { speech } from "./speech";

function subscribeToNetwork(listener) {
	const report = () => listener(navigator.onLine);
	const controller = new AbortController();
	window.addEventListener("online", report, { signal: controller.signal });
	window.addEventListener("offline", report, { signal: controller.signal });
	report();
	return () => controller.abort();
}

/**
 * Browser replacements for the device adapters.
 *
 * @type {import("../../src/config/adapters").Adapters}
 */
export const standInAdapters = {
	// Browser tests set the global, so that one bundle serves any server.
	apiUrl: globalThis.zapasApiUrl ?? process.env.EXPO_PUBLIC_API_URL,
	deviceName: "Browser preview",
	secureStore: {
		getItem: async (key) => localStorage.getItem(key),
		setItem: async (key, value) => localStorage.setItem(key, value),
		removeItem: async (key) => localStorage.removeItem(key),
	},
	network: { subscribe: subscribeToNetwork },
	haptics: { tick() {}, success() {}, error() {} },
	systemSettings: {
		open: async () => snackbar.show({ text: "On a phone, the system settings open here." }),
	},
	DatePicker,
	camera,
	files,
	photos,
	printer,
	sharing,
	snackbar,
	speech,
};
