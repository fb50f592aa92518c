const UNCOMPILED_PACKAGES = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@formatjs",
];

const sharedOptions = {
	modulePathIgnorePatterns: ["<rootDir>/(server|build|dist|\\.cache|\\.data)/"],
	transformIgnorePatterns: [
		`/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`,
		"/@react-native/babel-preset/",
	],
};

// *.test.js is logic and runs once in Node; *.test.jsx renders and runs on both platform presets.
module.exports = {
	testTimeout: 60_000,
	projects: [
		{
			...sharedOptions,
			displayName: "logic",
			testEnvironment: "node",
			testMatch: ["**/*.test.js"],
			setupFiles: ["<rootDir>/test/setupLogic.js"],
		},
		...["ios", "android"].map((platform) => ({
			...sharedOptions,
			displayName: platform,
			preset: `jest-expo/${platform}`,
			testMatch: ["**/*.test.jsx"],
			setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/setupLogic.js"],
			setupFilesAfterEnv: ["<rootDir>/test/setupScreens.js"],
		})),
	],
};
