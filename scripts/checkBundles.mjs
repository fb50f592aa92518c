// Exports the Android and iOS bundles and fails if one holds a module from dev/ or test/.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { EXPO_ENVIRONMENT } from "./expoEnvironment.cjs";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["android", "ios"];
const DEVICE_ADAPTERS = "/services/device/index.js";
const FORBIDDEN_SOURCE = /^\/(server\/)?(dev|test)\//;

function readJson(path) {
	return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, "utf8"));
}

execFileSync(
	"npx",
	[
		...["expo", "export", "--output-dir", OUTPUT_DIRECTORY, "--source-maps"],
		...["--no-bytecode", "--no-minify"],
		...PLATFORMS.flatMap((platform) => ["--platform", platform]),
	],
	{
		env: {
			...process.env,
			...EXPO_ENVIRONMENT,
			CI: "1",
			EXPO_PUBLIC_API_URL: "https://zapas.example",
		},
		stdio: "inherit",
	},
);

const { fileMetadata } = readJson("metadata.json");
for (const platform of PLATFORMS) {
	const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
	if (!sources.includes(DEVICE_ADAPTERS)) {
		throw new Error(`The source map of the ${platform} bundle does not list ${DEVICE_ADAPTERS}`);
	}
	const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
	if (forbiddenSources.length > 0) {
		throw new Error(`The ${platform} bundle holds ${forbiddenSources.join(", ")}`);
	}
	console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
