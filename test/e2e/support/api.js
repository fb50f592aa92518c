/** Calls the server at `path` and returns the parsed body. A Buffer `body` is sent as a file. */
export async function callServer(method, path, { body, token } = {}) {
	const isFile = Buffer.isBuffer(body);
	const response = await fetch(process.env.E2E_API_URL + path, {
		method,
		body: isFile ? body : JSON.stringify(body),
		headers: {
			"Content-Type": isFile ? "application/octet-stream" : "application/json",
			...(token && { Authorization: `Bearer ${token}` }),
		},
	});
	const text = await response.text();
	if (!response.ok) {
		const error = new Error(`${method} ${path} answered ${response.status}: ${text}`);
		throw Object.assign(error, { status: response.status });
	}
	return text ? JSON.parse(text) : undefined;
}

/** Returns `get`, `post`, `put` and `delete`, each `(path, body?)` with `path` relative to /v1. */
export function connectApi(account) {
	const createMethod = (method) => async (path, body) =>
		callServer(method, `/v1${path}`, { body, token: account.token });
	return {
		get: createMethod("GET"),
		post: createMethod("POST"),
		put: createMethod("PUT"),
		delete: createMethod("DELETE"),
	};
}

/**
 * Creates a facility that no other test shares. `options` may hold `plan`, `language`,
 * `has_inventory_connection` and `steps`, the names of the demo data to add, or ["all"].
 * Returns the signed-in `manager`, `merchandiser` and `accountant`, the ids of the `stores`
 * (`kitchen`, `bar`, `warehouse`) and the simulators' addresses in `connections`.
 */
export async function createFacility(options = {}) {
	const { accounts, ...facility } = await callServer("POST", "/dev/facilities", { body: options });
	return { ...facility, ...accounts };
}
