jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));

// Hermes lacks these, so code that needs one must fail here as it would on a phone.
for (const name of [
	"DisplayNames",
	"ListFormat",
	"Locale",
	"PluralRules",
	"RelativeTimeFormat",
	"Segmenter",
]) {
	delete Intl[name];
}
