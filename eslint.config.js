const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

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
const JEST_GLOBALS = ["jest", "describe", "test", "expect"];
const JEST_HOOKS = ["beforeAll", "beforeEach", "afterAll", "afterEach"];
const TOOLING_GLOBALS = Object.fromEntries(
	["Buffer", "__dirname", ...JEST_GLOBALS, ...JEST_HOOKS].map((name) => [name, "readonly"]),
);

// Node and Chromium have these, so only a phone would show the failure.
const MISSING_IN_HERMES = [
	...["toSorted", "isSubsetOf", "isSupersetOf", "symmetricDifference", "throwIfAborted"].map(
		(property) => ({ property }),
	),
	...Object.entries({
		Array: ["fromAsync"],
		Intl: [
			"DisplayNames",
			"DurationFormat",
			"ListFormat",
			"Locale",
			"RelativeTimeFormat",
			"Segmenter",
			"supportedValuesOf",
		],
		Map: ["groupBy"],
		Object: ["groupBy"],
		Promise: ["try"],
		URL: ["createObjectURL"],
	}).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map((entry) => ({ ...entry, message: "Hermes or React Native does not implement it." }));

const BROWSER_GLOBALS = [
	"crypto",
	"document",
	"Iterator",
	"localStorage",
	"location",
	"navigator",
	"window",
].map((name) => ({ name, message: "A phone does not have it; use an adapter." }));

const RESTRICTED_SYNTAX = [
	{
		selector:
			"MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']:not([property.name='next'])",
		message: "Hermes has no iterator helpers; spread the iterator into an array first.",
	},
	{
		selector: "JSXOpeningElement[name.name=/^[a-z]+$/]",
		message: "A phone has no HTML elements.",
	},
	{
		selector:
			"JSXExpressionContainer > LogicalExpression[operator='&&'][left.property.name=/^(length|size)$/]",
		message: "This renders 0 outside Text; compare the number with 0.",
	},
];

const RESTRICTED_IMPORTS = [
	{
		name: "react-native",
		importNames: ["Alert", "Modal"],
		message: "Use Sheet, ConfirmDialog or Overlay from components/ui.",
	},
];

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
		ignores: [...TEST_FILES, "dev/**", "scripts/**"],
		rules: {
			"no-restricted-globals": ["error", ...BROWSER_GLOBALS],
			"no-restricted-imports": ["error", ...RESTRICTED_IMPORTS],
			"no-restricted-properties": ["error", ...MISSING_IN_HERMES],
			"no-restricted-syntax": ["error", ...RESTRICTED_SYNTAX],
		},
	},
	{
		files: [
			...TEST_FILES,
			"dev/{bench,fakeBackend}/**",
			"scripts/**",
			"plugins/**",
			"*.config.{js,mjs}",
		],
		languageOptions: { globals: TOOLING_GLOBALS },
	},
	{
		// Playwright fixtures call a function named `use` and must destructure their first argument.
		files: ["test/e2e/**", "test/screenshots/**"],
		rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" },
	},
]);
