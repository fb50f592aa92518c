import * as Haptics from "expo-haptics";
import { Keyboard, Platform } from "react-native";
import { Snackbar } from "react-native-snackbar";
import { DARK_THEME } from "../../constants/theme";

const ACTION_DURATION_MS = 6000;
// Keeps the message above the tab bar and a screen's total and main button.
const BOTTOM_MARGIN = 140;

// The keyboard of iOS is a window above the snackbar's. Android moves the snackbar itself.
function getBottomMargin() {
	const keyboardHeight = Platform.OS === "ios" ? (Keyboard.metrics()?.height ?? 0) : 0;
	return BOTTOM_MARGIN + Math.round(keyboardHeight);
}

export const snackbar = {
	show({ text, action }) {
		const { colors } = DARK_THEME;
		Snackbar.show({
			text,
			duration: action ? ACTION_DURATION_MS : Snackbar.LENGTH_LONG,
			numberOfLines: 4,
			marginBottom: getBottomMargin(),
			textColor: colors.text,
			backgroundColor: colors.elevated,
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
