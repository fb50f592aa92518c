import { useTranslation } from "react-i18next";

import { useSuppliers } from "../../hooks/useCatalog";
import { useInventorySettings } from "../../hooks/useInventorySystem";
import { describeConnectionFailure } from "../connections/connectionFailure";
import { Group, QueryState, Row, SectionLabel, SelectField, Skeleton } from "../ui";

/** The administrator's choices among iiko's records. Each is saved when it is made. */
export default function InventorySettings() {
	const { t } = useTranslation("inventorySystem");
	const { query, choicesQuery, saving } = useInventorySettings();
	const skeleton = <Skeleton rowCount={3} />;
	return (
		<>
			<SectionLabel title={t("settings.title")} />
			<QueryState query={query} skeleton={skeleton}>
				{(settings) => (
					<QueryState query={choicesQuery} skeleton={skeleton}>
						{(choices) => <SettingsFields settings={settings} choices={choices} saving={saving} />}
					</QueryState>
				)}
			</QueryState>
		</>
	);
}

function SettingsFields({ settings, choices, saving }) {
	const { t } = useTranslation("inventorySystem");
	const { suppliers } = useSuppliers();
	const getFieldProps = (records, value) => ({
		value,
		disabled: saving.isPending,
		options: [
			{ value: null, label: t("settings.none") },
			...records.map(({ id, name }) => ({ value: id, label: name })),
		],
	});
	return (
		<>
			{settings.departments.map(({ location_id, location_name, department_id }) => (
				<SelectField
					key={location_id}
					label={t("settings.department", { location: location_name })}
					{...getFieldProps(choices.departments, department_id)}
					onChange={(id) => saving.mutate({ departments: [{ location_id, department_id: id }] })}
				/>
			))}
			<SelectField
				label={t("settings.account")}
				hint={t("settings.accountHint")}
				error={settings.writeoff_account_id ? undefined : t("settings.accountMissing")}
				{...getFieldProps(choices.accounts, settings.writeoff_account_id)}
				onChange={(id) => saving.mutate({ writeoff_account_id: id })}
			/>
			<SelectField
				label={t("settings.supplier")}
				hint={t("settings.supplierHint")}
				{...getFieldProps(
					suppliers.filter(({ external_id }) => external_id),
					settings.default_supplier_id,
				)}
				onChange={(id) => saving.mutate({ default_supplier_id: id })}
			/>
			<UnpostRow choices={choices} />
		</>
	);
}

function UnpostRow({ choices: { can_unpost, unpost_error_code } }) {
	const { t } = useTranslation("inventorySystem");
	const key = can_unpost ? "settings.unpostAll" : "settings.unpostReceipts";
	const failure = unpost_error_code && { code: unpost_error_code, params: { is_cloud: true } };
	return (
		<Group>
			<Row
				icon={can_unpost ? "checkmark-circle-outline" : "alert-circle-outline"}
				tone={can_unpost ? "success" : "accent"}
				title={t(`${key}.title`)}
				subtitle={failure ? describeConnectionFailure(failure) : t(`${key}.hint`)}
			/>
		</Group>
	);
}
