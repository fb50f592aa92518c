import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange) {
	const subscription = AppState.addEventListener("change", onChange);
	return () => subscription.remove();
}

/** Returns false while the app is in the background. */
export function useIsAppActive() {
	return useSyncExternalStore(subscribe, () => AppState.currentState !== "background");
}
