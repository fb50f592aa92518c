import { getErrorMessage, i18n } from "../../src/i18n";

const CLOUD_CAUSES = {
	inventory_system_login_refused: "refused",
	inventory_system_refused: "refused",
	inventory_system_unavailable: "unavailable",
	inventory_system_failed: "unavailable",
};

/**
 * Words `failure`, a `{ code, params }`, for the administrator who can fix it: the usual wording of
 * most codes only says to ask one. A null `failure` is an error that was stored without a code.
 */
export function describeConnectionFailure(failure) {
	if (!failure) return i18n.t("connectionFailures:unknown");
	const cloudCause = failure.params?.is_cloud && CLOUD_CAUSES[failure.code];
	const key = `connectionFailures:${cloudCause ? `cloud.${cloudCause}` : `causes.${failure.code}`}`;
	return i18n.exists(key) ? i18n.t(key) : getErrorMessage(failure);
}
