import { useCallback, useEffect, useState } from "react";
import { useIsAppActive } from "./useIsAppActive";

/**
 * Tracks the permission of the camera or speech `adapter`, also after a visit to the settings.
 * `status` is null until known, then "granted", "undetermined" or "denied". `request()` shows the
 * system's prompt and resolves to whether it was granted.
 */
export function usePermission(adapter) {
	const isAppActive = useIsAppActive();
	const [status, setStatus] = useState(null);

	useEffect(() => {
		if (isAppActive) {
			// Android's own prompt sends the app to the background; a refusal must outlast that.
			adapter
				.getPermission()
				.then((next) =>
					setStatus((last) => (last === "denied" && next !== "granted" ? last : next)),
				);
		}
	}, [adapter, isAppActive]);

	const request = useCallback(async () => {
		const isGranted = (await adapter.requestPermission()) === "granted";
		setStatus(isGranted ? "granted" : "denied");
		return isGranted;
	}, [adapter]);

	return { status, request };
}
