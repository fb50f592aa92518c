import NetInfo from "@react-native-community/netinfo";
import * as SecureStore from "expo-secure-store";
import { AppState, Platform } from "react-native";
import { camera } from "./camera";
import DatePicker from "./DatePicker";
import { haptics, snackbar } from "./feedback";
import { files, printer, sharing } from "./files";
import { photos } from "./photos";
import { speech } from "./speech";
import { systemSettings } from "./systemSettings";

// The token must not reach another phone through a backup.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

if (!process.env.EXPO_PUBLIC_API_URL) {
	throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");
}

// By default NetInfo probes a third-party host; only the link state is used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS reports no change of the network that happens in the background.
AppState.addEventListener("change", (state) => state === "active" && NetInfo.refresh());

function getDeviceName() {
	const { Manufacturer, Model, systemName, osVersion } = Platform.constants;
	return Platform.OS === "android" ? `${Manufacturer} ${Model}` : `${systemName} ${osVersion}`;
}

/** @type {import("../../src/config/adapters").Adapters} */
export const deviceAdapters = {
	apiUrl: process.env.EXPO_PUBLIC_API_URL,
	deviceName: getDeviceName(),
	secureStore: {
		getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
		setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
		removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
	},
	network: {
		// `isConnected` is null while the state is unknown.
		subscribe: (listener) =>
			NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
	},
	DatePicker,
	camera,
	files,
	haptics,
	photos,
	printer,
	sharing,
	snackbar,
	speech,
	systemSettings,
};
