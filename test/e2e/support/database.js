import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";

const ADMIN_DATABASE_URL = process.env.TEST_DATABASE_URL ?? "postgres:///postgres";

const runSql = (statement) => promisify(execFile)("psql", [ADMIN_DATABASE_URL, "-c", statement]);

/** Returns the `name` and `url` of a database that does not exist yet, with `create` and `drop`. */
export function describeTemporaryDatabase() {
	const name = `zapas_e2e_${randomUUID().slice(0, 8)}`;
	return {
		name,
		url: Object.assign(new URL(ADMIN_DATABASE_URL), { pathname: name }).href,
		create: () => runSql(`CREATE DATABASE ${name}`),
		drop: () => runSql(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
	};
}
