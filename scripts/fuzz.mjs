// Fuzzes each Go fuzz target for the seconds in the first argument, then runs the JavaScript fuzz
// tests with more inputs than `npm test` gives them.
import { execFileSync, spawnSync } from "node:child_process";

const seconds = Number(process.argv[2] ?? 10);
const RUNS_PER_SECOND = 1000;

function listGoTargets() {
	const pattern = "^func Fuzz[A-Za-z]*";
	const matches = execFileSync("git", ["grep", "-o", pattern], { cwd: "server", encoding: "utf8" });
	return [...matches.matchAll(/^(.+)\/.+:func (\w+)$/gm)].map(([, path, name]) => ({ path, name }));
}

function runCommand(command, parameters, environment) {
	const options = { stdio: "inherit", env: { ...process.env, ...environment } };
	if (spawnSync(command, parameters, options).status !== 0) process.exitCode = 1;
}

for (const { path, name } of listGoTargets()) {
	console.log(`\n${path}: ${name}`);
	// By default, minimising one large input can take the whole time.
	const limits = [`-fuzztime=${seconds}s`, "-fuzzminimizetime=20x"];
	runCommand("go", ["-C", "server", "test", `./${path}`, "-run=^$", `-fuzz=^${name}$`, ...limits]);
}
runCommand("npx", ["jest", "fuzz", "--selectProjects", "logic"], {
	FUZZ_RUNS: seconds * RUNS_PER_SECOND,
});
