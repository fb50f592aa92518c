import { useMemo } from "react";
import { useAdapters } from "../../src/config/adapters";
import { getErrorMessage } from "../../src/i18n";

/** Returns `showMessage(text, action?)`, where `action` is `{ label, onPress }`, and `showError(error)`. */
export function useSnackbar() {
	const { snackbar } = useAdapters();
	return useMemo(
		() => ({
			showMessage: (text, action) => snackbar.show({ text, action }),
			showError: (error) => snackbar.show({ text: getErrorMessage(error) }),
		}),
		[snackbar],
	);
}
