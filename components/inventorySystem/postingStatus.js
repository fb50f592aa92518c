import { getErrorMessage, i18n } from "../../src/i18n";

/** The tone and icon of each result of `getPostingStage`. Its words are under `stages`. */
export const POSTING_STAGES = {
	pending: { tone: "info", icon: "time-outline" },
	unknown: { tone: "accent", icon: "help-circle" },
	confirmationRequired: { tone: "accent", icon: "hand-left" },
	cancelInSystem: { tone: "accent", icon: "open-outline" },
	unpostedInSystem: { tone: "accent", icon: "lock-closed" },
	varianceMissing: { tone: "accent", icon: "help-circle" },
	refused: { tone: "error", icon: "alert-circle" },
	notPosted: { tone: "error", icon: "alert-circle" },
	notCancelled: { tone: "error", icon: "alert-circle" },
};

const STAGES_BY_ERROR_CODE = new Map([
	["confirmation_required", "confirmationRequired"],
	["cancel_in_inventory_system", "cancelInSystem"],
	["unposted_in_locked_period", "unpostedInSystem"],
	["variance_missing_in_inventory_system", "varianceMissing"],
]);

/** A `posting_error` is one of the server's codes, or else iiko's own text. */
function isErrorCode(postingError) {
	return /^[a-z_]+$/.test(postingError) && i18n.exists(`inventorySystem:errors.${postingError}`);
}

/** Returns null while nothing is on its way to iiko and nothing has failed there. */
export function getPostingStage({ state, posting_status, posting_error }) {
	if (STAGES_BY_ERROR_CODE.has(posting_error)) return STAGES_BY_ERROR_CODE.get(posting_error);
	if (posting_status !== "failed") return posting_status in POSTING_STAGES ? posting_status : null;
	if (!isErrorCode(posting_error)) return "refused";
	return state === "posted" ? "notCancelled" : "notPosted";
}

export function describePostingError(postingError) {
	return isErrorCode(postingError)
		? getErrorMessage({ code: postingError })
		: i18n.t("inventorySystem:answer", { text: postingError });
}

/** Says what happened to `document` at `stage` and what to do next. */
export function describePostingStage(stage, { posting_error, external_id }) {
	if (stage === "notPosted" || stage === "notCancelled") return describePostingError(posting_error);
	const message = i18n.t(`inventorySystem:stages.${stage}.message`, { number: external_id });
	return stage === "refused" ? `${describePostingError(posting_error)}\n${message}` : message;
}
