import { create as createAxios, isCancel } from "axios";
import { client } from "../src/api/generated/client.gen";
import { useSessionStore } from "../src/stores/useSessionStore";
import { ApiError } from "../utils/apiError";

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const TIMEOUT_CODES = ["ECONNABORTED", "ETIMEDOUT"];

function toApiError({ response, code }) {
	if (!response?.status) {
		return new ApiError({ code: TIMEOUT_CODES.includes(code) ? "timeout" : "offline" });
	}
	const problem = response.data?.code ? response.data : { code: "server_error" };
	return new ApiError({ ...problem, status: response.status });
}

/**
 * Configures the generated client, whose functions then resolve to `{ data, status }` or throw
 * an ApiError. `onSessionError` receives the errors of calls made with the current token.
 * `transport` is an axios adapter that replaces the network.
 */
export function configureHttp({ apiUrl, transport, onSessionError }) {
	const axios = createAxios({ adapter: transport });
	axios.interceptors.response.use(undefined, (cause) => {
		if (isCancel(cause)) {
			throw cause;
		}
		const error = toApiError(cause);
		if (cause.config?.headers.Authorization === `Bearer ${useSessionStore.getState().token}`) {
			onSessionError?.(error);
		}
		throw error;
	});
	client.setConfig({
		axios,
		baseURL: `${apiUrl}/v1`,
		timeout: REQUEST_TIMEOUT_MS,
		auth: () => useSessionStore.getState().token ?? undefined,
	});
}

/** Returns the absolute URL of `path`, which is relative to `/v1`. */
export function getApiUrl(path) {
	return client.getConfig().baseURL + path;
}

/**
 * Returns the options that make a generated function send the bytes of `file` as its body:
 * `uploadAttachment({ query, ...(await createUploadOptions(adapters.files, file)) })`.
 */
export async function createUploadOptions(filesAdapter, file) {
	return {
		body: await filesAdapter.read(file),
		bodySerializer: null,
		headers: { "Content-Type": "application/octet-stream" },
		timeout: UPLOAD_TIMEOUT_MS,
	};
}
