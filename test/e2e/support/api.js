const sessionsByAccount = new WeakMap();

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

/** Returns `{ token, profile }` for the bound device of `account`, signing in once. */
export function getSession(account) {
	if (!sessionsByAccount.has(account)) {
		const { email, password, device_id } = account;
		const body = { email, password, device_id };
		sessionsByAccount.set(account, callServer("POST", "/v1/sessions", { body }));
	}
	return sessionsByAccount.get(account);
}

/** Returns `get`, `post`, `put` and `delete`, each `(path, body?)` with `path` relative to /v1. */
export function connectApi(account) {
	const createMethod = (method) => async (path, body) =>
		callServer(method, `/v1${path}`, { body, token: (await getSession(account)).token });
	return {
		get: createMethod("GET"),
		post: createMethod("POST"),
		put: createMethod("PUT"),
		delete: createMethod("DELETE"),
	};
}

/** Creates a facility of its own for a test and returns its accounts by role. */
export async function createFacility(options = {}) {
	const { accounts } = await callServer("POST", "/dev/facilities", { body: options });
	return Object.fromEntries(accounts.map((account) => [account.role, account]));
}
