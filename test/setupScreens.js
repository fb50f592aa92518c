import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, configure } from "@testing-library/react-native/pure";
import { usePreferencesStore } from "../src/stores/usePreferencesStore";

jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// The first render of a screen also compiles it.
configure({ asyncUtilTimeout: 20_000 });

// The library's own cleanup yields first, and the app's timers then update it outside `act`.
afterEach(() => cleanupAsync());

// The fake backend has no live updates, so the socket never opens.
globalThis.WebSocket = class {
	send() {}
	close() {}
};

beforeEach(async () => {
	await AsyncStorage.clear();
	usePreferencesStore.setState(usePreferencesStore.getInitialState());
});
