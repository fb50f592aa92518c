import { execFile, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { resolve } from "node:path";
import { promisify } from "node:util";
import { findFreePort, waitUntilReady } from "../../../scripts/servers.cjs";
import { describeTemporaryDatabase } from "./database";

const PROGRAM = resolve("build/zapas");

const runCommand = promisify(execFile);

function startProcess(cleanups, program, commandArguments, env) {
	const child = spawn(program, commandArguments, { env, stdio: "ignore" });
	const exit = once(child, "exit");
	cleanups.push(async () => {
		child.kill();
		await exit;
	});
	return child;
}

async function createEnvironment(cleanups) {
	const database = describeTemporaryDatabase();
	await database.create();
	cleanups.push(database.drop);

	const redisPort = String(await findFreePort());
	startProcess(cleanups, "redis-server", [
		"--bind",
		"127.0.0.1",
		"--port",
		redisPort,
		"--save",
		"",
	]);

	const absentStorage = createServer((_request, response) => response.writeHead(501).end());
	await once(absentStorage.listen(0, "127.0.0.1"), "listening");
	cleanups.push(() => absentStorage.close());

	const generateSecret = () => randomBytes(32).toString("hex");
	return {
		DATABASE_URL: database.url,
		REDIS_URL: `redis://127.0.0.1:${redisPort}`,
		S3_ENDPOINT: `http://127.0.0.1:${absentStorage.address().port}`,
		S3_BUCKET: "zapas",
		S3_ACCESS_KEY_ID: generateSecret(),
		S3_SECRET_ACCESS_KEY: generateSecret(),
		SESSION_SECRET: generateSecret(),
		ENCRYPTION_KEY: generateSecret(),
		PORT: String(await findFreePort()),
	};
}

/**
 * A fixture: the production binary on an empty database, without mail, files or a worker. It has
 * `apiUrl` and `runZapas(arguments, input?)`, which resolves to the standard output.
 */
export async function provideInstallation({}, use) {
	const cleanups = [];
	try {
		await runCommand("go", ["-C", "server", "build", "-o", PROGRAM, "./cmd/zapas"]);
		const env = await createEnvironment(cleanups);
		async function runZapas(commandArguments, input) {
			const command = runCommand(PROGRAM, commandArguments, { env });
			command.child.stdin.end(input);
			return (await command).stdout;
		}

		await runZapas(["migrate"]);
		const apiUrl = `http://127.0.0.1:${env.PORT}`;
		await waitUntilReady(`${apiUrl}/readyz`, startProcess(cleanups, PROGRAM, ["serve"], env));
		await use({ apiUrl, runZapas });
	} finally {
		for (const cleanup of cleanups.reverse()) {
			await cleanup();
		}
	}
}
