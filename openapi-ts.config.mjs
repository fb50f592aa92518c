export default {
	input: "./server/api/openapi.yaml",
	output: ".api-build",
	logs: { file: false, level: "silent" },
	plugins: [
		"@hey-api/typescript",
		{ name: "@hey-api/client-axios", throwOnError: true },
		{ name: "zod", dates: { offset: true } },
		{ name: "@hey-api/sdk", validator: { response: "zod" } },
	],
};
