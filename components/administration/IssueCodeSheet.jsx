import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdministrativeAction, useEmployees, useLocations } from "../../hooks/useAdministration";
import { issueAccessCode, issuePasswordCode } from "../../src/api/generated";
import { getErrorMessage } from "../../src/i18n";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { Banner, ConfirmDialog, SelectField } from "../ui";
import IssuedCodesSheet from "./IssuedCodesSheet";

function toOptions(records = []) {
	return records.map(({ id, name }) => ({ value: id, label: name }));
}

/**
 * Issues the codes of `purpose`: "access", "password", or "invitation" for both. Without
 * `employeeId` the user chooses the employee. Mount it to open it.
 */
export default function IssueCodeSheet({ purpose, employeeId: fixedEmployeeId, onClose }) {
	const { t, i18n } = useTranslation("administration");
	const employees = useEmployees().data?.items.filter(({ is_active }) => is_active);
	const locations = useLocations().data?.items;
	const ownLocation = useSessionStore((session) => session.profile.location);
	const [employeeId, setEmployeeId] = useState(fixedEmployeeId);
	const [locationId, setLocationId] = useState(ownLocation?.id);
	const employee = employees?.find(({ id }) => id === employeeId);
	const hasAccessCode = purpose !== "password";

	const issuing = useAdministrativeAction(["access-codes"], async () => {
		const codes = {};
		if (hasAccessCode) {
			const body = { employee_id: employeeId, location_id: locationId };
			codes.access = (await issueAccessCode({ body })).data;
		}
		if (purpose !== "access") {
			const body = { language: i18n.language };
			codes.password = (await issuePasswordCode({ path: { id: employeeId }, body })).data;
		}
		return { employee, codes };
	});

	if (issuing.data)
		return <IssuedCodesSheet purpose={purpose} {...issuing.data} onClose={onClose} />;
	return (
		<ConfirmDialog
			isOpen
			title={t(`codes.${purpose}.title`)}
			subtitle={fixedEmployeeId && employee?.name}
			message={t(`codes.${purpose}.message`)}
			confirmLabel={t(`codes.${purpose}.confirm`)}
			isLoading={issuing.isPending}
			isConfirmDisabled={!employee}
			onConfirm={() => issuing.mutate()}
			onClose={onClose}
		>
			{!fixedEmployeeId && (
				<SelectField
					label={t("employee")}
					options={toOptions(employees)}
					value={employeeId}
					onChange={setEmployeeId}
				/>
			)}
			{hasAccessCode && (
				<SelectField
					label={t("location")}
					options={toOptions(locations)}
					value={locationId}
					onChange={setLocationId}
				/>
			)}
			{issuing.error && <Banner tone="error" message={getErrorMessage(issuing.error)} />}
		</ConfirmDialog>
	);
}
