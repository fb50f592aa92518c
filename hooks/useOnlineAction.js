import { useMutation } from "@tanstack/react-query";

import { useSnackbar } from "../components/ui";
import { useNetworkStore } from "../src/stores/useNetworkStore";
import { ApiError } from "../utils/apiError";

/**
 * `useMutation` for an action that is never queued. Offline it fails at once with the code
 * "offline" ("Needs connection"). Errors go to the snackbar unless `options.onError` is given.
 */
export function useOnlineAction(mutationFn, options) {
	const { showError } = useSnackbar();
	return useMutation({
		mutationFn: async (variables) => {
			if (!useNetworkStore.getState().isOnline) throw new ApiError({ code: "offline" });
			return mutationFn(variables);
		},
		onError: (error) => showError(error),
		...options,
	});
}
