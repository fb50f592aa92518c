import { useTranslation } from "react-i18next";

import { Pill, Row } from "../ui";

const ROLE_STYLES = {
	manager: { icon: "briefcase-outline", tone: "accent" },
	merchandiser: { icon: "cube-outline", tone: "success" },
	accountant: { icon: "calculator-outline", tone: "marking" },
};

export default function EmployeeRow({ employee, ...props }) {
	const { t } = useTranslation("administration");
	const { icon, tone } = ROLE_STYLES[employee.role];
	return (
		<Row
			icon={icon}
			tone={employee.is_active ? tone : "neutral"}
			title={employee.name}
			subtitle={employee.email}
			subtitleLineCount={props.onPress ? 1 : undefined}
			{...props}
		>
			<Pill label={t(`roles.${employee.role}`)} />
			{employee.is_admin && <Pill label={t("administrator")} tone="info" icon="shield-checkmark" />}
			{!employee.is_active && <Pill label={t("employees.inactive")} tone="error" icon="ban" />}
			{employee.is_active && !employee.has_password && (
				<Pill label={t("employees.noPassword")} tone="accent" icon="time" />
			)}
		</Row>
	);
}
