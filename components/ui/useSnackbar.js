import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useMemo } from "react";
import { useAdapters } from "../../src/config/adapters";
import { getErrorMessage } from "../../src/i18n";

const barHeightsByNavigation = new Map();

/** Returns the `onLayout` of a bar at the bottom of its screen, which snackbars then stay above. */
export function useSnackbarClearance() {
	const navigation = useContext(NavigationContext);
	useEffect(() => () => barHeightsByNavigation.delete(navigation), [navigation]);
	return ({ nativeEvent }) => barHeightsByNavigation.set(navigation, nativeEvent.layout.height);
}

function getFocusedBarHeight() {
	return [...barHeightsByNavigation].find(([navigation]) => navigation?.isFocused())?.[1];
}

/** Returns `showMessage(text, action?)`, where `action` is `{ label, onPress }`, and `showError(error)`. */
export function useSnackbar() {
	const { snackbar } = useAdapters();
	return useMemo(() => {
		const showMessage = (text, action) =>
			snackbar.show({ text, action, barHeight: getFocusedBarHeight() });
		return { showMessage, showError: (error) => showMessage(getErrorMessage(error)) };
	}, [snackbar]);
}
