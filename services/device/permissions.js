/**
 * Reduces Expo's PermissionResponse to "granted", "undetermined" or "denied".
 * Android reports a single refusal as denied although it would ask again.
 */
export function toPermissionStatus({ granted, canAskAgain }) {
	if (granted) {
		return "granted";
	}
	return canAskAgain ? "undetermined" : "denied";
}
