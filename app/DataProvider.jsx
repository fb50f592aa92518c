import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { createQueryClient } from "../services/cache/queryClient";
import { startDataSync } from "../services/dataService";
import { useAdapters } from "../src/config/adapters";

/** Gives `children` the cache and outbox of the active session, once both are read from storage. */
export default function DataProvider({ children }) {
	const adapters = useAdapters();
	const [queryClient] = useState(createQueryClient);
	const [startup, setStartup] = useState({ isRestored: false, error: null });

	useEffect(() => {
		const started = startDataSync({ queryClient, adapters });
		started.then(
			() => setStartup({ isRestored: true, error: null }),
			(error) => setStartup({ isRestored: false, error }),
		);
		focusManager.setFocused(AppState.currentState !== "background");
		// iOS is "inactive" under a permission prompt or Control Centre, and keeps running.
		const appStateSubscription = AppState.addEventListener("change", (state) =>
			focusManager.setFocused(state !== "background"),
		);
		return () => {
			appStateSubscription.remove();
			started.then(
				(stop) => stop(),
				() => {},
			);
		};
	}, [queryClient, adapters]);

	if (startup.error) throw startup.error;
	if (!startup.isRestored) return null;
	return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
