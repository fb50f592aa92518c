import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { copyFile, mkdir, open, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import sirv from "sirv";
import { EXPO_ENVIRONMENT } from "../../../scripts/expoEnvironment.cjs";
import { findFreePort, waitUntilReady } from "../../../scripts/servers.cjs";
import { describeTemporaryDatabase } from "./database";

const BUILD_DIRECTORY = resolve("build");
const SERVER_PROGRAM = join(BUILD_DIRECTORY, "dev-server");
const SERVER_LOG = join(BUILD_DIRECTORY, "dev-server.log");

const runCommand = promisify(execFile);

async function startApp(cleanups) {
	const directory = join(BUILD_DIRECTORY, "preview");
	await runCommand(
		"npx",
		[
			...["expo", "export:embed", "--platform", "web", "--entry-file", "dev/index.js"],
			...["--dev", "false", "--minify", "false", "--assets-dest", directory],
			...["--bundle-output", join(directory, "dev/index.bundle")],
		],
		{ env: { ...process.env, ...EXPO_ENVIRONMENT } },
	);
	await copyFile("dev/public/index.html", join(directory, "index.html"));
	const server = createServer(sirv(directory, { single: true, ignores: false }));
	await once(server.listen(0, "127.0.0.1"), "listening");
	cleanups.push(() => server.close().closeAllConnections());
	process.env.E2E_APP_URL = `http://127.0.0.1:${server.address().port}`;
}

async function startServer(cleanups) {
	await runCommand("go", ["-C", "server", "build", "-o", SERVER_PROGRAM, "./dev"]);

	const database = describeTemporaryDatabase();
	const dataDirectory = join(BUILD_DIRECTORY, database.name);
	cleanups.push(() => rm(dataDirectory, { recursive: true, force: true }), database.drop);

	const port = await findFreePort();
	const log = await open(SERVER_LOG, "w");
	const server = spawn(SERVER_PROGRAM, ["-seed=false"], {
		cwd: "server",
		env: {
			...process.env,
			PORT: String(port),
			DATABASE_URL: database.url,
			DATA_DIRECTORY: dataDirectory,
		},
		stdio: ["ignore", log.fd, log.fd],
	});
	const exit = once(server, "exit");
	cleanups.push(async () => {
		server.kill();
		await exit;
		await log.close();
	});

	const url = `http://127.0.0.1:${port}`;
	await waitUntilReady(`${url}/healthz`, server).catch((cause) => {
		throw new Error(`The server did not start; see ${SERVER_LOG}`, { cause });
	});
	process.env.E2E_API_URL = url;
}

/** Starts whichever of the app and the server E2E_APP_URL and E2E_API_URL do not already name. */
export default async function setUpServers() {
	const cleanups = [];
	async function tearDown() {
		for (const cleanup of cleanups.reverse()) {
			await cleanup();
		}
	}

	await mkdir(BUILD_DIRECTORY, { recursive: true });
	const results = await Promise.allSettled([
		process.env.E2E_APP_URL ?? startApp(cleanups),
		process.env.E2E_API_URL ?? startServer(cleanups),
	]);
	const failure = results.find(({ status }) => status === "rejected");
	if (failure) {
		await tearDown();
		throw failure.reason;
	}
	return tearDown;
}
