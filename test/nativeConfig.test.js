import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { EXPO_ENVIRONMENT } from "../scripts/expoEnvironment.cjs";

const USAGE_KEYS = ["Camera", "Microphone", "PhotoLibrary", "SpeechRecognition"].map(
	(resource) => `NS${resource}UsageDescription`,
);
// A build phase of expo-dev-launcher removes it from a release build.
const DEVELOPMENT_USAGE_KEY = "NSLocalNetworkUsageDescription";

let projectDirectory;

function readProjectFile(path) {
	return readFileSync(join(projectDirectory, path), "utf8");
}

function listGrantedPermissions() {
	const manifest = readProjectFile("android/app/src/main/AndroidManifest.xml");
	return [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g)]
		.filter(([element]) => !element.includes('tools:node="remove"'))
		.map(([, permission]) => permission);
}

function listUsageKeys(path) {
	return readProjectFile(`ios/Zapas/${path}`)
		.match(/NS\w+UsageDescription/g)
		.sort();
}

// Prebuild edits package.json, so it runs on a copy.
beforeAll(() => {
	projectDirectory = mkdtempSync(join(tmpdir(), "zapas-prebuild-"));
	for (const path of ["app.json", "package.json", "assets", "plugins"]) {
		cpSync(path, join(projectDirectory, path), { recursive: true });
	}
	symlinkSync(resolve("node_modules"), join(projectDirectory, "node_modules"));
	execFileSync("npx", ["expo", "prebuild", "--no-install"], {
		cwd: projectDirectory,
		env: { ...process.env, ...EXPO_ENVIRONMENT, CI: "1" },
		stdio: "pipe",
	});
});

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

test("Android asks only for the permissions that the features use", () => {
	expect(listGrantedPermissions().sort()).toEqual([
		"CAMERA",
		"INTERNET",
		"READ_EXTERNAL_STORAGE",
		"RECORD_AUDIO",
		"VIBRATE",
		"WRITE_EXTERNAL_STORAGE",
	]);
});

test("Android allows cleartext HTTP in debug builds only", () => {
	const allowsCleartext = (variant) =>
		readProjectFile(`android/app/src/${variant}/AndroidManifest.xml`).includes(
			'android:usesCleartextTraffic="true"',
		);

	expect(["main", "debug"].filter(allowsCleartext)).toEqual(["debug"]);
});

test("Android resizes for the keyboard and leaves Back to the app", () => {
	const manifest = readProjectFile("android/app/src/main/AndroidManifest.xml");

	expect(manifest).toContain('android:windowSoftInputMode="adjustResize"');
	expect(manifest).toContain('android:enableOnBackInvokedCallback="false"');
});

test("Android can find the speech recognizer", () => {
	expect(readProjectFile("android/app/src/main/AndroidManifest.xml")).toContain(
		"android.speech.RecognitionService",
	);
});

test("Android keeps the cache out of backups", () => {
	expect(readProjectFile("android/app/src/main/AndroidManifest.xml")).toContain(
		'android:allowBackup="false"',
	);
});

test("Android raises the size limit of AsyncStorage", () => {
	expect(readProjectFile("android/gradle.properties")).toContain("AsyncStorage_db_size_in_MB=64");
});

test("iOS asks only for the permissions that the features use", () => {
	expect(listUsageKeys("Info.plist")).toEqual([...USAGE_KEYS, DEVELOPMENT_USAGE_KEY].sort());
});

test("iOS explains each permission in Russian", () => {
	expect(listUsageKeys("Supporting/ru.lproj/InfoPlist.strings")).toEqual(USAGE_KEYS);
});

test("iOS refuses cleartext HTTP outside the local network", () => {
	expect(readProjectFile("ios/Zapas/Info.plist")).toMatch(
		/NSAllowsArbitraryLoads<\/key>\s*<false\/>/,
	);
});
