// Runs every check, or those named in the arguments, and prints each one's output when it ends.
import { spawn } from "node:child_process";
import { once } from "node:events";

const GO_TOOL = "go -C server tool -modfile=tools/go.mod";

// This check rewrites files that the others read, so it runs before them.
const FIRST_CHECKS = { generated: "node scripts/checkGenerated.mjs" };

// The groups run side by side; the checks of one group share a compiler cache and run in order.
const PARALLEL_GROUPS = [
	{
		vet: "go -C server vet ./...",
		go: "go -C server test ./...",
		smoke: "go -C server test -tags smoke -count 1 ./dev/smoke",
		golangci: `${GO_TOOL} golangci-lint run --allow-parallel-runners ./...`,
	},
	{
		eslint: "npm run --silent lint",
		prettier: "npx prettier --check .",
		jest: "npx jest",
		bundles: "node scripts/checkBundles.mjs",
	},
];

// Browser tests have timeouts, so they get the processor to themselves.
const LAST_CHECKS = { browser: "npx playwright test" };

const selectedNames = process.argv.slice(2);
const failedNames = [];

async function runCheck(name, command) {
	const startTime = Date.now();
	const child = spawn(command, { shell: true, stdio: ["ignore", "pipe", "pipe"] });
	const output = [];
	child.stdout.on("data", (chunk) => output.push(chunk));
	child.stderr.on("data", (chunk) => output.push(chunk));
	const [exitCode] = await once(child, "close");
	if (exitCode !== 0) {
		failedNames.push(name);
	}
	console.log(`$ ${command}\n${Buffer.concat(output)}`);
	const seconds = Math.round((Date.now() - startTime) / 1000);
	console.log(`${exitCode === 0 ? "ok    " : "FAILED"} ${name} (${seconds} s)`);
}

async function runInOrder(checks) {
	for (const [name, command] of Object.entries(checks)) {
		if (selectedNames.length === 0 || selectedNames.includes(name)) {
			await runCheck(name, command);
		}
	}
}

const knownNames = [FIRST_CHECKS, ...PARALLEL_GROUPS, LAST_CHECKS].flatMap(Object.keys);
const unknownName = selectedNames.find((name) => !knownNames.includes(name));
if (unknownName) {
	throw new Error(`No check is named ${unknownName}; expected one of ${knownNames.join(", ")}`);
}

await runInOrder(FIRST_CHECKS);
await Promise.all(PARALLEL_GROUPS.map(runInOrder));
await runInOrder(LAST_CHECKS);

if (failedNames.length > 0) {
	console.log(`Failed: ${failedNames.join(", ")}`);
	process.exitCode = 1;
}
