import { useSyncExternalStore } from "react";
import { useSessionStore } from "../stores/useSessionStore";
import { getFormatters, i18n } from "./index";

function subscribeToFormatters(onChange) {
	i18n.on("languageChanged", onChange);
	const unsubscribeFromSession = useSessionStore.subscribe(onChange);
	return () => {
		i18n.off("languageChanged", onChange);
		unsubscribeFromSession();
	};
}

/** Returns the formatters for the current language and the facility's time zone. */
export function useFormat() {
	return useSyncExternalStore(subscribeToFormatters, getFormatters);
}
