import { z } from "zod";

import {
	zEmployeeInput,
	zFacilityInput,
	zNewPassword,
	zPasswordReset,
} from "../../src/api/generated/zod.gen";
import { createFormReader } from "../../utils/formReader";

// Each parse function returns `{ input }` or `{ errors }`; see useForm.

const toErrorKey = (name) => `administration:fieldErrors.${name}`;

function readEmail(reader, text) {
	const email = reader.readText("email", text, zEmployeeInput.shape.email);
	reader.check("email", z.regexes.unicodeEmail.test(email), toErrorKey("email"));
	return email;
}

function readNewPassword(reader, password) {
	const isTooShort = [...password].length < zNewPassword.minLength;
	const isTooLong = new TextEncoder().encode(password).length > zNewPassword.maxLength;
	reader.check("new_password", !isTooShort, toErrorKey("passwordTooShort"));
	reader.check("new_password", !isTooLong, toErrorKey("passwordTooLong"));
	return password;
}

export function createEmployeeForm(employee, defaultSections) {
	const { name = "", email = "", role = "merchandiser", is_admin = false } = employee ?? {};
	return { name, email, role, is_admin, sections: employee?.sections ?? defaultSections[role] };
}

export function parseEmployeeForm(values) {
	const reader = createFormReader();
	return reader.finish({
		...values,
		name: reader.readText("name", values.name, zEmployeeInput.shape.name),
		email: readEmail(reader, values.email),
		is_admin: values.is_admin && values.role === "manager",
	});
}

export function createFacilityForm({ name, opens_at, closes_at, weight_barcode_layout }) {
	return { name, opens_at, closes_at, ...weight_barcode_layout };
}

export function parseFacilityForm({ name, opens_at, closes_at, ...weight_barcode_layout }) {
	const reader = createFormReader();
	return reader.finish({
		name: reader.readText("name", name, zFacilityInput.shape.name),
		opens_at,
		closes_at,
		weight_barcode_layout,
	});
}

export function createConnectionForm({ fields }) {
	return Object.fromEntries(fields.map(({ name, value }) => [name, value]));
}

/** Whether the server keeps the stored secrets for `values`, which it does for unchanged addresses. */
export function canKeepSecrets({ is_configured, fields }, values) {
	const isUnchanged = ({ name, value }) => values[name].trim().replace(/\/+$/, "") === value;
	return is_configured && fields.filter(({ type }) => type === "url").every(isUnchanged);
}

export function parseConnectionForm(values, connection) {
	const reader = createFormReader();
	for (const { name, type, is_required } of connection.fields) {
		const text = values[name].trim();
		const isKept = type === "secret" && canKeepSecrets(connection, values);
		reader.check(name, text !== "" || !is_required || isKept, "required");
		if (type === "url" && text !== "") {
			reader.check(name, /^https?:\/\/[^\s@?]+$/i.test(text), toErrorKey("url"));
		}
	}
	return reader.finish({ values });
}

export function parsePasswordChange({ current_password, new_password }) {
	const reader = createFormReader();
	reader.check("current_password", current_password !== "", "required");
	readNewPassword(reader, new_password);
	reader.check("new_password", new_password !== current_password, toErrorKey("samePassword"));
	return reader.finish({ current_password, new_password });
}

export function parseResetRequest({ email }) {
	const reader = createFormReader();
	return reader.finish({ email: readEmail(reader, email) });
}

export function parsePasswordReset(values) {
	const reader = createFormReader();
	const code = values.code.replace(/[\s-]/g, "");
	reader.check("code", zPasswordReset.shape.code.safeParse(code).success, toErrorKey("code"));
	return reader.finish({
		email: readEmail(reader, values.email),
		code,
		new_password: readNewPassword(reader, values.new_password),
	});
}

/** Returns `list` with or without `value`. */
export function toggleValue(list, value, isIncluded) {
	const others = list.filter((other) => other !== value);
	return isIncluded ? [...others, value] : others;
}
