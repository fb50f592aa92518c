import * as Haptics from "expo-haptics";
import { Keyboard, Platform } from "react-native";
import { Snackbar } from "react-native-snackbar";
import { DARK_THEME } from "../../constants/theme";
import { getSnackbarMargin } from "./snackbarMargin";

const ACTION_DURATION_MS = 6000;

// The keyboard of iOS is a window above the snackbar's. Android moves the snackbar itself.
function getBottomMargin(barHeight) {
	const keyboardHeight = Platform.OS === "ios" ? (Keyboard.metrics()?.height ?? 0) : 0;
	return Math.round(getSnackbarMargin(barHeight) + keyboardHeight);
}

export const snackbar = {
	show({ text, action, barHeight }) {
		const { colors, tones } = DARK_THEME;
		Snackbar.show({
			text,
			duration: action ? ACTION_DURATION_MS : Snackbar.LENGTH_LONG,
			numberOfLines: 4,
			marginBottom: getBottomMargin(barHeight),
			textColor: colors.text,
			backgroundColor: tones.neutral.fill,
			action: action && {
				text: action.label,
				textColor: colors.accent,
				onPress: () => action.onPress(),
			},
		});
	},
};

export const haptics = {
	tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
	success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
	error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
