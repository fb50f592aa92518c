import * as Haptics from "expo-haptics";
import { Snackbar } from "react-native-snackbar";
import { DARK_THEME } from "../../constants/theme";

const ACTION_DURATION_MS = 6000;
// Keeps the message above the tab bar and a screen's main button.
const BOTTOM_MARGIN = 104;

export const snackbar = {
	show({ text, action }) {
		const { colors } = DARK_THEME;
		Snackbar.show({
			text,
			duration: action ? ACTION_DURATION_MS : Snackbar.LENGTH_LONG,
			numberOfLines: 4,
			marginBottom: BOTTOM_MARGIN,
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
