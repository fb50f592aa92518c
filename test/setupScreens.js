import { configure } from "@testing-library/react-native";

jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

// The first render of a screen also compiles it.
configure({ asyncUtilTimeout: 20_000 });
