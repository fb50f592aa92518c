import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { Platform } from "react-native";
import { speech } from "./speech";

jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync() {} }));
jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-speech-recognition", () => ({
	ExpoSpeechRecognitionModule: {
		start: jest.fn(),
		stop() {},
		addListener: jest.fn(() => ({ remove() {} })),
		supportsOnDeviceRecognition: () => true,
		getSupportedLocales: async () => ({ locales: ["en-US", "ru-RU"], installedLocales: ["en-US"] }),
	},
}));

beforeEach(() => recognizer.start.mockClear());

test.each([
	["Android 12", 32, "en", "system_too_old"],
	["Android 14 without the language", 34, "ru", "language_not_installed"],
])("does not open the microphone on %s", async (_, apiLevel, language, expectedCode) => {
	Object.assign(Platform, { OS: "android", Version: apiLevel });

	const session = speech.start({ language, contextualStrings: [] });

	await expect(session).rejects.toMatchObject({ code: expectedCode });
	expect(recognizer.start).not.toHaveBeenCalled();
});

test.each(["android", "ios"])("requires on-device recognition on %s", async (system) => {
	Object.assign(Platform, { OS: system, Version: 34 });

	await speech.start({ language: "en", contextualStrings: ["Milk"] });

	expect(recognizer.start).toHaveBeenCalledWith(
		expect.objectContaining({
			lang: "en-US",
			requiresOnDeviceRecognition: true,
			contextualStrings: ["Milk"],
		}),
	);
});

test.each([
	["reports a client error while listening", false, [["failed"]]],
	["ignores the client error with which Android answers stop", true, []],
])("%s", async (_, isStopped, expectedErrors) => {
	Object.assign(Platform, { OS: "android", Version: 34 });
	const onError = jest.fn();
	const session = await speech.start({ language: "en", contextualStrings: [], onError });
	const [, emitError] = recognizer.addListener.mock.calls.findLast(([name]) => name === "error");
	if (isStopped) session.stop();

	emitError({ error: "client" });

	expect(onError.mock.calls).toEqual(expectedErrors);
});
