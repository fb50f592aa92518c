import { useTranslation } from "react-i18next";

import { useAdministrativeAction, useConnections } from "../../../hooks/useAdministration";
import { useForm } from "../../../hooks/useForm";
import { saveConnection } from "../../../src/api/generated";
import {
	canKeepSecrets,
	createConnectionForm,
	parseConnectionForm,
} from "../../administration/administrationForms";
import FormScreen from "../../catalog/FormScreen";
import RecordPlaceholder from "../../catalog/RecordPlaceholder";
import { Group, PasswordField, SwitchRow, Text, TextField } from "../../ui";

/** Draws the fields that the server declares for the connection of param `kind`. */
export default function ConnectionEditorScreen({ route }) {
	const { t } = useTranslation("administration");
	const query = useConnections();
	const connection = query.data?.items.find(({ kind }) => kind === route.params.kind);
	if (!connection) return <RecordPlaceholder title={t("groups.connections")} query={query} />;
	return <ConnectionEditor key={connection.kind} connection={connection} />;
}

function ConnectionEditor({ connection }) {
	const { t } = useTranslation("administration");
	const { kind, fields } = connection;
	const form = useForm(
		() => createConnectionForm(connection),
		(values) => parseConnectionForm(values, connection),
	);
	const mutation = useAdministrativeAction(["connections"], (body) =>
		saveConnection({ path: { kind }, body }),
	);
	const isSecretKept = canKeepSecrets(connection, form.values);
	return (
		<FormScreen title={t(`connections.${kind}.title`)} form={form} mutation={mutation}>
			<Text variant="caption" color="secondary">
				{t(`connections.${kind}.instructions`)}
			</Text>
			{fields.map((field) => (
				<ConnectionField key={field.name} field={field} form={form} isSecretKept={isSecretKept} />
			))}
		</FormScreen>
	);
}

function ConnectionField({ field: { name, type, is_required }, form, isSecretKept }) {
	const { t } = useTranslation("administration");
	const label = t(`connections.fields.${name}`);
	if (type === "flag") {
		return (
			<Group>
				<SwitchRow
					title={label}
					isOn={form.values[name] === "true"}
					onChange={(isOn) => form.setValue(name, isOn ? "true" : "")}
				/>
			</Group>
		);
	}

	const props = {
		label,
		placeholder: is_required ? undefined : t("connections.optional"),
		autoComplete: "off",
		...form.getFieldProps(name),
	};
	if (type === "secret") {
		return <PasswordField hint={isSecretKept && t("connections.secretKept")} {...props} />;
	}
	return <TextField inputMode={type} autoCapitalize="none" autoCorrect={false} {...props} />;
}
