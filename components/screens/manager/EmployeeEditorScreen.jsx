import { useTranslation } from "react-i18next";

import { useAdministrativeAction, useEmployees } from "../../../hooks/useAdministration";
import { useForm } from "../../../hooks/useForm";
import { createEmployee, updateEmployee } from "../../../src/api/generated";
import { zRole, zSection } from "../../../src/api/generated/zod.gen";
import EmailField from "../../accounts/EmailField";
import {
	createEmployeeForm,
	parseEmployeeForm,
	toggleValue,
} from "../../administration/administrationForms";
import { ADMIN_ROUTES } from "../../administration/routeNames";
import FormScreen from "../../catalog/FormScreen";
import RecordPlaceholder from "../../catalog/RecordPlaceholder";
import { CheckboxRow, Group, SelectField, SwitchRow, TextField } from "../../ui";

/** Param `id` edits an employee; without it the screen adds one. */
export default function EmployeeEditorScreen({ route, navigation }) {
	const { t } = useTranslation("administration");
	const query = useEmployees();
	const id = route.params?.id;
	const employee = query.data?.items.find((candidate) => candidate.id === id);
	if (!query.data || (id && !employee)) {
		return <RecordPlaceholder title={t("employee")} query={query} />;
	}
	const openEmployee = (created) => navigation.replace(ADMIN_ROUTES.employee, { id: created.id });
	return (
		<EmployeeEditor
			key={id}
			employee={employee}
			defaultSections={query.data.default_sections}
			onSaved={employee ? undefined : openEmployee}
		/>
	);
}

function EmployeeEditor({ employee, defaultSections, onSaved }) {
	const { t } = useTranslation("administration");
	const form = useForm(() => createEmployeeForm(employee, defaultSections), parseEmployeeForm);
	const mutation = useAdministrativeAction(["employees"], async (body) => {
		const saving = employee
			? updateEmployee({ path: { id: employee.id }, body })
			: createEmployee({ body });
		return (await saving).data;
	});
	const { role, sections, is_admin } = form.values;

	function changeRole(newRole) {
		if (newRole === role) return;
		form.setValue("role", newRole);
		form.setValue("sections", defaultSections[newRole]);
	}

	return (
		<FormScreen
			title={employee?.name ?? t("employees.new")}
			form={form}
			mutation={mutation}
			onSaved={onSaved}
		>
			<TextField
				label={t("employees.name")}
				autoCapitalize="words"
				autoFocus={!employee}
				{...form.getFieldProps("name")}
			/>
			<EmailField hint={t("employees.emailHint")} {...form.getFieldProps("email")} />
			<SelectField
				label={t("employees.role")}
				hint={t("employees.roleHint")}
				options={zRole.options.map((value) => ({
					value,
					label: t(`roles.${value}`),
					description: t(`employees.roleRights.${value}`),
				}))}
				value={role}
				onChange={changeRole}
			/>
			{role === "manager" && (
				<Group>
					<SwitchRow
						title={t("administrator")}
						subtitle={t("employees.administratorHint")}
						isOn={is_admin}
						onChange={(isOn) => form.setValue("is_admin", isOn)}
					/>
				</Group>
			)}
			<Group title={t("employees.sections")}>
				{zSection.options.map((section) => (
					<CheckboxRow
						key={section}
						title={t(`sections.${section}`)}
						isChecked={sections.includes(section)}
						onChange={(isChecked) =>
							form.setValue("sections", toggleValue(sections, section, isChecked))
						}
					/>
				))}
			</Group>
		</FormScreen>
	);
}
