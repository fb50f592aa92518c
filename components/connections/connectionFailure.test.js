import { describeConnectionFailure } from "./connectionFailure";

test.each([
	["an administrator's own next step", { code: "edi_box_forbidden" }, "Check the box id"],
	[
		"the values of a code with the usual wording",
		{ code: "host_not_allowed", params: { host: "iiko.example.com" } },
		"may not call iiko.example.com",
	],
	[
		"iikoCloud apart from the iiko server",
		{ code: "inventory_system_login_refused", params: { is_cloud: true } },
		"iikoCloud did not accept the key",
	],
	["a test for an error without a code", null, "Test the connection"],
])("the wording names %s", (_name, failure, expected) => {
	expect(describeConnectionFailure(failure)).toContain(expected);
});
