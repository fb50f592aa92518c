// Regenerates the API code and fails if that changed any file.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";

const CLIENT_DIRECTORY = "src/api/generated";
const SERVER_FILES = ["server/api/openapi.yaml", "server/api/api.gen.go"];

function readGeneratedFiles() {
	const clientFiles = readdirSync(CLIENT_DIRECTORY, { recursive: true })
		.map((name) => `${CLIENT_DIRECTORY}/${name}`)
		.filter((path) => statSync(path).isFile());
	return new Map(
		[...SERVER_FILES, ...clientFiles].map((path) => [path, readFileSync(path, "utf8")]),
	);
}

const before = readGeneratedFiles();
execFileSync("npm", ["run", "--silent", "generate"], { stdio: "inherit" });
const after = readGeneratedFiles();

const stalePaths = [...new Set([...before.keys(), ...after.keys()])].filter(
	(path) => before.get(path) !== after.get(path),
);
if (stalePaths.length > 0) {
	console.error(`These files were stale and are now regenerated:\n${stalePaths.join("\n")}`);
	process.exitCode = 1;
}
