/** Keeps Expo's commands from contacting Expo's servers. */
exports.EXPO_ENVIRONMENT = {
	EXPO_OFFLINE: "1",
	EXPO_NO_TELEMETRY: "1",
	EXPO_UNSTABLE_HEADLESS: "1",
};
