/**
 * The error that every API call throws. `code` is the server's problem code, or one of
 * "offline", "timeout" (both with `status` 0) and "server_error" (no problem details).
 */
export class ApiError extends Error {
	constructor({ status = 0, code, params = {}, detail }) {
		super(detail ?? `API call failed with status ${status} and code ${code}`);
		this.name = "ApiError";
		this.status = status;
		this.code = code;
		this.params = params;
	}
}

/** Reports whether no response arrived, in which case the outcome of the call is unknown. */
export function isConnectionError(error) {
	return error?.code === "offline" || error?.code === "timeout";
}

export function isForbiddenError(error) {
	return error?.status === 403;
}
