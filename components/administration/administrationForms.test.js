import {
	parseConnectionForm,
	parseEmployeeForm,
	parsePasswordChange,
	parsePasswordReset,
} from "./administrationForms";

const CONNECTION = {
	is_configured: true,
	fields: [
		{ name: "url", type: "url", is_required: true, value: "https://iiko.example.com" },
		{ name: "password", type: "secret", is_required: true, value: "" },
	],
};

test("a role other than manager drops the administrator flag", () => {
	const values = { name: "Anna", email: "anna@example.com", role: "accountant", is_admin: true };

	expect(parseEmployeeForm(values).input.is_admin).toBe(false);
});

test.each([
	["https://iiko.example.com/ ", undefined],
	["https://other.example.com", { password: "required" }],
	["iiko.example.com", { url: "administration:fieldErrors.url", password: "required" }],
])("a stored secret is kept only for its address: %s", (url, expectedErrors) => {
	expect(parseConnectionForm({ url, password: "" }, CONNECTION).errors).toEqual(expectedErrors);
});

test.each([
	["1234567", "passwordTooShort"],
	["я".repeat(37), "passwordTooLong"],
	["current password", "samePassword"],
])("the new password %s is refused as %s", (new_password, expectedError) => {
	const { errors } = parsePasswordChange({ current_password: "current password", new_password });

	expect(errors).toEqual({ new_password: `administration:fieldErrors.${expectedError}` });
});

test("a password code may be pasted with its spacing", () => {
	const values = {
		email: "anna@example.com",
		code: " 01234\u00A056789\n",
		new_password: "12345678",
	};

	expect(parsePasswordReset(values).input.code).toBe("0123456789");
});
