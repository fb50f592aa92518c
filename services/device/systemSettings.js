import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";
import appConfig from "../../app.json";

export const systemSettings = {
	open: () =>
		Platform.OS === "android"
			? startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
					data: `package:${appConfig.expo.android.package}`,
				})
			: Linking.openSettings(),
};
