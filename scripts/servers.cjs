const { once } = require("node:events");
const { createServer } = require("node:net");
const { setTimeout: sleep } = require("node:timers/promises");

const POLL_INTERVAL_MS = 200;

/** Returns `preferredPort` if it is free on loopback, and otherwise any free port. */
async function findFreePort(preferredPort = 0) {
	const server = createServer().listen(preferredPort, "127.0.0.1");
	try {
		await once(server, "listening");
	} catch (error) {
		if (error.code === "EADDRINUSE") {
			return findFreePort();
		}
		throw error;
	}
	const { port } = server.address();
	await once(server.close(), "close");
	return port;
}

/** Resolves when `url` answers with a success status; rejects if the process `child` ends first. */
async function waitUntilReady(url, child) {
	while (child.exitCode === null && child.signalCode === null) {
		const response = await fetch(url).catch(() => null);
		if (response?.ok) {
			return;
		}
		await sleep(POLL_INTERVAL_MS);
	}
	throw new Error(`${child.spawnfile} ended before ${url} was ready`);
}

module.exports = { findFreePort, waitUntilReady };
