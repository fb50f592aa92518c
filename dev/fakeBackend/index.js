import { readdirSync } from "node:fs";
import { join } from "node:path";
import { Problem } from "./problem";

const RESOURCE_DIRECTORY = join(__dirname, "resources");

// A resource file exports `createState()` and `handlers`, keyed like "GET /documents/:id".
const RESOURCES = readdirSync(RESOURCE_DIRECTORY).map((name) =>
	require(join(RESOURCE_DIRECTORY, name)),
);

function findHandler(handlers, operation) {
	for (const [pattern, handler] of Object.entries(handlers)) {
		const match = new RegExp(`^${pattern.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(operation);
		if (match) {
			return { handler, path: { ...match.groups } };
		}
	}
	throw new Problem(404, "not_found");
}

/**
 * An in-memory server for Jest. It stores and returns records and holds no business rules.
 *
 * A handler receives `{ state, path, query, body }` and returns the response body or throws a
 * Problem. A test may fill `state`, replace one of `handlers`, read `requests` and set
 * `isReachable`. `transport` is the axios adapter that reaches it.
 */
export function createFakeBackend() {
	const backend = {
		state: Object.assign({}, ...RESOURCES.map((resource) => resource.createState())),
		handlers: Object.assign({}, ...RESOURCES.map((resource) => resource.handlers)),
		requests: [],
		isReachable: true,
		transport,
	};

	async function transport(config) {
		if (!backend.isReachable) {
			throw Object.assign(new Error("The fake backend is unreachable"), { config });
		}
		const url = new URL(config.url);
		const operation = `${config.method.toUpperCase()} ${url.pathname.replace(/^\/v1/, "")}`;
		const query = Object.fromEntries(url.searchParams);
		const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
		backend.requests.push({ operation, query, body });
		try {
			const { handler, path } = findHandler(backend.handlers, operation);
			const result = await handler({ state: backend.state, path, query, body });
			return { config, status: result ? 200 : 204, data: JSON.stringify(result) };
		} catch (error) {
			throw Object.assign(error, { config });
		}
	}

	return backend;
}
