import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

function subscribeToKeyboard(onChange) {
	const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map((eventName) =>
		Keyboard.addListener(eventName, onChange),
	);
	return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardVisible() {
	return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}

/** Returns the height of the home indicator or navigation bar, or 0 while the keyboard covers it. */
export function useBottomInset() {
	const { bottom } = useSafeAreaInsets();
	return useIsKeyboardVisible() ? 0 : bottom;
}
