import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { zInventoryErrorCode } from "../api/generated/zod.gen";
import en from "./en";
import { i18n } from "./index";

const SERVER_DIRECTORY = join(__dirname, "../../server/internal");
const LANGUAGES = ["en", "ru"];

const CONSTRUCTED_CODE =
	/problem\.(?:Invalid|Conflict|TooLarge|New)\(\s*(?:http\.\w+,\s*)?"(\w+)"/g;
// The failures of outside systems are classified through tables, without a constructor call.
const INTEGRATION_CODE = /(?:[Cc]ode\w*(?::| =)|Err\w+,) "((?:edi|tax_service|cash_receipt)_\w+)"/g;
const AUDIT_ACTION = /"([a-z_]+\.[a-z_]*[a-z])"/g;
// Package posting builds these actions from a document's state and posting status.
const COMPOSED_AUDIT_ACTIONS = [
	"document.posted",
	"document.cancelled",
	"document.posting_idle",
	"document.posting_pending",
	"document.posting_unknown",
	"document.posting_failed",
];

// Package assistant words its refusals on the server, from its own templates.
const sources = readdirSync(SERVER_DIRECTORY, { recursive: true })
	.filter((path) => path.endsWith(".go") && !/_test\.go$|^assistant\b/.test(path))
	.map((path) => readFileSync(join(SERVER_DIRECTORY, path), "utf8").replace(/^\s*\/\/.*$/gm, ""));

function listMatches(texts, pattern) {
	const matches = texts.flatMap((text) => [...text.matchAll(pattern)].map((match) => match[1]));
	return [...new Set(matches)];
}

const problemCodes = [
	...listMatches(sources, CONSTRUCTED_CODE),
	...listMatches(sources, INTEGRATION_CODE),
	...zInventoryErrorCode.options,
];
const auditActions = [
	...listMatches(
		sources.filter((source) => source.includes('"zapas/internal/audit"')),
		AUDIT_ACTION,
	),
	...COMPOSED_AUDIT_ACTIONS,
];

test("the scan of the server's source finds each kind of code", () => {
	expect(problemCodes).toEqual(expect.arrayContaining(["period_locked", "edi_box_forbidden"]));
	expect(auditActions).toEqual(expect.arrayContaining(["device.bound", "recipe.approved"]));
});

describe.each(LANGUAGES)("wording in %s", (language) => {
	const hasWording = (key) =>
		i18n.exists(key, { lng: language, fallbackLng: false, ns: Object.keys(en), count: 1 });

	test("covers every problem code", () => {
		expect(problemCodes.filter((code) => !hasWording(`errors.${code}`))).toEqual([]);
	});

	test("covers every audit action", () => {
		expect(auditActions.filter((action) => !hasWording(`auditActions.${action}`))).toEqual([]);
	});
});
