import { getErrorMessage, i18n } from "../../src/i18n";

/** The tone and icon of each result of `getPostingStage`. Its words are under `stages`. */
export const POSTING_STAGES = {
	pending: { tone: "info", icon: "time-outline" },
	unknown: { tone: "accent", icon: "help-circle" },
	confirmationRequired: { tone: "accent", icon: "hand-left" },
	cancelInSystem: { tone: "accent", icon: "open-outline" },
	refused: { tone: "error", icon: "alert-circle" },
	notPosted: { tone: "error", icon: "alert-circle" },
	notCancelled: { tone: "error", icon: "alert-circle" },
};

/** A `posting_error` is one of the server's codes, or else iiko's own text. */
function isErrorCode(postingError) {
	return /^[a-z_]+$/.test(postingError) && i18n.exists(`inventorySystem:errors.${postingError}`);
}

/** Returns null while nothing is on its way to iiko and nothing has failed there. */
export function getPostingStage({ state, posting_status, posting_error }) {
	if (posting_error === "confirmation_required") return "confirmationRequired";
	if (posting_error === "cancel_in_inventory_system") return "cancelInSystem";
	if (posting_status !== "failed") return posting_status in POSTING_STAGES ? posting_status : null;
	if (!isErrorCode(posting_error)) return "refused";
	return state === "posted" ? "notCancelled" : "notPosted";
}

export function describePostingError(postingError) {
	return isErrorCode(postingError) ? getErrorMessage({ code: postingError }) : postingError;
}
