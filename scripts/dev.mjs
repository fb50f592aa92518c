// Starts the dev server and Metro. With --lan, both also listen on the local network, for a phone.
import { spawn, spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { EXPO_ENVIRONMENT } from "./expoEnvironment.cjs";
import { findFreePort, waitUntilReady } from "./servers.cjs";

const SERVER_PROGRAM = resolve("build/zapas-dev");
const LOOPBACK = "127.0.0.1";

const children = [];

function exitWithMessage(message) {
	console.error(message);
	process.exit(1);
}

function findLanAddress() {
	const address = Object.values(networkInterfaces())
		.flat()
		.find(({ family, internal }) => family === "IPv4" && !internal);
	return address?.address ?? exitWithMessage("--lan needs a network connection.");
}

function buildServer() {
	const { error, status } = spawnSync(
		"go",
		["-C", "server", "build", "-o", SERVER_PROGRAM, "./dev"],
		{
			stdio: "inherit",
		},
	);
	if (error) {
		exitWithMessage("Go is not installed or not on PATH.");
	}
	if (status !== 0) {
		process.exit(status);
	}
}

/** When one child ends, this script ends and stops the other. */
function startChild(program, args, { cwd, env }) {
	const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio: "inherit" });
	child.on("exit", (exitCode) => process.exit(exitCode ?? 1));
	children.push(child);
	return child;
}

process.on("exit", () => children.forEach((child) => child.kill()));
process.on("SIGINT", () => process.exit(0));
process.on("SIGTERM", () => process.exit(0));

const { lan: isLan } = parseArgs({ options: { lan: { type: "boolean" } } }).values;
const serverPort = process.env.PORT ?? (await findFreePort(8080));
const metroPort = process.env.METRO_PORT ?? (await findFreePort(8081));
const host = isLan ? findLanAddress() : LOOPBACK;
const apiUrl = `http://${host}:${serverPort}`;
const previewUrl = `http://localhost:${metroPort}`;

console.log("Building the server…");
buildServer();
const server = startChild(SERVER_PROGRAM, ["-quiet"], {
	cwd: "server",
	env: { PORT: serverPort, HOST: isLan ? "0.0.0.0" : LOOPBACK },
});
await waitUntilReady(`http://${LOOPBACK}:${serverPort}/healthz`, server);

const metro = startChild(
	process.execPath,
	["node_modules/expo/bin/cli", "start", "--port", metroPort, ...(isLan ? [] : ["--localhost"])],
	{
		env: {
			...EXPO_ENVIRONMENT,
			EXPO_PUBLIC_FOLDER: "dev/public",
			EXPO_PUBLIC_API_URL: apiUrl,
			REACT_NATIVE_PACKAGER_HOSTNAME: host,
		},
	},
);
await waitUntilReady(`${previewUrl}/status`, metro);

console.log(`
Preview      ${previewUrl}
Phone        ${isLan ? `http://${host}:${metroPort}` : "needs npm run dev -- --lan"}
API          ${apiUrl}
Test logins  dev/accounts.json
`);
