import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { usePreferencesStore } from "../src/stores/usePreferencesStore";

jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// The first render of a screen also compiles it.
configure({ asyncUtilTimeout: 20_000 });

// TanStack Query notifies from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction((notify) => {
	if (globalThis.IS_REACT_ACT_ENVIRONMENT) act(notify);
	else notify();
});

// The fake backend has no live updates, so the socket never opens.
globalThis.WebSocket = class {
	send() {}
	close() {}
};

beforeEach(async () => {
	await AsyncStorage.clear();
	usePreferencesStore.setState(usePreferencesStore.getInitialState());
});
