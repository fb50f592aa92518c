/** Lets Expo's commands run without a network, an account or telemetry. */
exports.EXPO_ENVIRONMENT = {
	EXPO_OFFLINE: "1",
	EXPO_NO_TELEMETRY: "1",
	EXPO_UNSTABLE_HEADLESS: "1",
};
