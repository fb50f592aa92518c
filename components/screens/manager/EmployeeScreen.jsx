import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
	useAdministrativeAction,
	useDevices,
	useEmployees,
} from "../../../hooks/useAdministration";
import { updateEmployee } from "../../../src/api/generated";
import ActionDialog from "../../administration/ActionDialog";
import DeviceRow from "../../administration/DeviceRow";
import EmployeeRow from "../../administration/EmployeeRow";
import IssueCodeSheet from "../../administration/IssueCodeSheet";
import { ADMIN_ROUTES } from "../../administration/routeNames";
import RecordPlaceholder from "../../catalog/RecordPlaceholder";
import { ActionBar, Banner, Button, Group, Row, Screen, StaleDataNotice } from "../../ui";

export default function EmployeeScreen({ route, navigation }) {
	const { t } = useTranslation("administration");
	const { id } = route.params;
	const query = useEmployees();
	const devices = useDevices().data?.items.filter(({ employee_id }) => employee_id === id);
	const [codePurpose, setCodePurpose] = useState(null);
	const [activation, setActivation] = useState(null);
	const employee = query.data?.items.find((candidate) => candidate.id === id);
	if (!employee) return <RecordPlaceholder title={t("employee")} query={query} />;

	const mainPurpose = employee.has_password ? "access" : "invitation";
	const footer = (
		<ActionBar>
			{employee.is_active ? (
				<Button
					label={t(`codes.${mainPurpose}.action`)}
					icon="key-outline"
					onPress={() => setCodePurpose(mainPurpose)}
				/>
			) : (
				<Button
					label={t("employees.reactivate.action")}
					onPress={() => setActivation("reactivate")}
				/>
			)}
		</ActionBar>
	);
	return (
		<Screen title={t("employee")} footer={footer} onRefresh={query.refetch}>
			<StaleDataNotice query={query} />
			<Group>
				<EmployeeRow employee={employee} />
				<Row
					title={t("employees.edit")}
					subtitle={
						employee.sections.map((section) => t(`sections.${section}`)).join(", ") ||
						t("employees.noSections")
					}
					hasChevron
					onPress={() => navigation.navigate(ADMIN_ROUTES.employeeEditor, { id })}
				/>
			</Group>
			{employee.is_active && !employee.has_password && (
				<Banner message={t("employees.invitationHint")} />
			)}
			<Group title={t("devices.title")}>
				{devices?.map((device) => (
					<DeviceRow key={device.id} device={device} hidesEmployee />
				))}
			</Group>
			<Group title={t("employees.access")}>
				{employee.is_active && employee.has_password && (
					<Row
						icon="lock-closed-outline"
						tone="info"
						title={t("codes.password.action")}
						onPress={() => setCodePurpose("password")}
					/>
				)}
				{employee.is_active && (
					<Row
						icon="ban-outline"
						tone="error"
						title={t("employees.deactivate.action")}
						titleColor="error"
						onPress={() => setActivation("deactivate")}
					/>
				)}
			</Group>
			{codePurpose && (
				<IssueCodeSheet
					purpose={codePurpose}
					employeeId={id}
					onClose={() => setCodePurpose(null)}
				/>
			)}
			{activation && (
				<ActivationDialog
					action={activation}
					employee={employee}
					onClose={() => setActivation(null)}
				/>
			)}
		</Screen>
	);
}

/** `action` is "deactivate" or "reactivate". */
function ActivationDialog({ action, employee: { id, name, email, role }, onClose }) {
	const { t } = useTranslation("administration");
	const is_active = action === "reactivate";
	const mutation = useAdministrativeAction(["employees"], () =>
		updateEmployee({ path: { id }, body: { name, email, role, is_active } }),
	);
	return (
		<ActionDialog
			mutation={mutation}
			isDestructive={!is_active}
			title={t(`employees.${action}.title`)}
			subtitle={name}
			message={t(`employees.${action}.message`)}
			confirmLabel={t(`employees.${action}.action`)}
			onClose={onClose}
		/>
	);
}
