const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const PRODUCTION_PATHS = [
	"./index.js",
	"./app",
	"./components",
	"./constants",
	"./hooks",
	"./services",
	"./src",
	"./utils",
];
const TEST_FILES = ["**/*.test.{js,jsx}", "**/*.bench.{js,mjs}", "test/**"];

// Dependencies point one way: app → screens → feature components and hooks → services → client.
const DEPENDENCY_ZONES = [
	{ target: PRODUCTION_PATHS, from: ["./dev", "./test", "./server/dev"] },
	{ target: ["./app", "./components", "./hooks"], from: "./services/device" },
	{ target: "./components", from: "./app" },
	{ target: "./components/!(screens)/**", from: "./components/screens" },
	{ target: "./components/ui", from: "./components", except: ["./ui"] },
	{ target: "./components/ui", from: ["./hooks", "./services", "./src/api"] },
	{ target: "./hooks", from: ["./app", "./components/screens"] },
	{ target: ["./services", "./src"], from: ["./app", "./components/screens", "./hooks"] },
	{
		target: ["./utils", "./constants"],
		from: ["./app", "./components", "./hooks", "./services", "./src/api", "./src/stores"],
	},
];

module.exports = defineConfig([
	globalIgnores(["src/api/generated", "server", ".*/", "build", "dist", "android", "ios"]),
	expoConfig,
	{ languageOptions: { ecmaVersion: "latest" } },
	{
		rules: {
			// These rules parse every imported package; Metro and Jest report the same mistakes.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
		},
	},
	{
		ignores: TEST_FILES,
		rules: { "import/no-restricted-paths": ["error", { zones: DEPENDENCY_ZONES }] },
	},
	{
		files: [
			...TEST_FILES,
			"dev/{bench,fakeBackend}/**",
			"scripts/**",
			"plugins/**",
			"*.config.{js,mjs}",
		],
		languageOptions: { globals: { ...globals.node, ...globals.jest } },
	},
	{
		// Playwright fixtures call a function named `use` and must destructure their first argument.
		files: ["test/e2e/**", "test/screenshots/**"],
		rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
	},
]);
