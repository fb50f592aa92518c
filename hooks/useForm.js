import { useState } from "react";
import { useTranslation } from "react-i18next";

/**
 * Holds a form's typed `values`. `parseValues(values)` returns `{ input }` or `{ errors }`; errors
 * show after the first `validate()`, which returns the input if there is one. An error is a code of
 * `fieldErrors` or a full translation key.
 */
export function useForm(createValues, parseValues) {
	const { t } = useTranslation("catalog");
	const [initialValues] = useState(createValues);
	const [values, setValues] = useState(initialValues);
	const [isValidated, setIsValidated] = useState(false);
	const errors = (isValidated && parseValues(values).errors) || {};

	const setValue = (name, value) => setValues((current) => ({ ...current, [name]: value }));
	const updateRows = (name, update) =>
		setValues((current) => ({ ...current, [name]: update(current[name]) }));
	const getError = (name) =>
		errors[name] &&
		t([`fieldErrors.${errors[name]}`, `documents:numberErrors.${errors[name]}`, errors[name]]);

	return {
		values,
		setValue,
		getError,
		hasErrors: Object.keys(errors).length > 0,
		isChanged: JSON.stringify(values) !== JSON.stringify(initialValues),
		validate() {
			setIsValidated(true);
			return parseValues(values).input;
		},
		/** Returns the props of a text field for the value `name`. */
		getFieldProps: (name) => ({
			value: values[name],
			error: getError(name),
			onChangeText: (text) => setValue(name, text),
		}),
		/** The same for `field` of a `row` of the list `name`. Each row has a unique `key`. */
		getRowFieldProps: (name, row, field) => ({
			value: row[field],
			error: getError(`${row.key}.${field}`),
			onChangeText: (text) =>
				updateRows(name, (rows) =>
					rows.map((other) => (other.key === row.key ? { ...other, [field]: text } : other)),
				),
		}),
		addRow: (name, row) => updateRows(name, (rows) => [...rows, row]),
		removeRow: (name, row) => updateRows(name, (rows) => rows.filter(({ key }) => key !== row.key)),
	};
}
