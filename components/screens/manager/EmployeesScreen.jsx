import { useTranslation } from "react-i18next";

import { useEmployees } from "../../../hooks/useAdministration";
import EmployeeRow from "../../administration/EmployeeRow";
import { ADMIN_ROUTES } from "../../administration/routeNames";
import { ActionBar, Button, GroupedList, QueryState, Screen } from "../../ui";

export default function EmployeesScreen({ navigation }) {
	const { t } = useTranslation("administration");
	const query = useEmployees();
	const footer = (
		<ActionBar>
			<Button
				label={t("employees.add")}
				icon="person-add-outline"
				onPress={() => navigation.navigate(ADMIN_ROUTES.employeeEditor)}
			/>
		</ActionBar>
	);
	return (
		<Screen title={t("employees.title")} isScrollable={false} footer={footer}>
			<QueryState query={query}>
				{({ items }) => (
					<GroupedList
						sections={[
							{ data: items.filter(({ is_active }) => is_active) },
							{ title: t("employees.former"), data: items.filter(({ is_active }) => !is_active) },
						]}
						onRefresh={query.refetch}
						renderItem={({ item }) => (
							<EmployeeRow
								employee={item}
								hasChevron
								onPress={() => navigation.navigate(ADMIN_ROUTES.employee, { id: item.id })}
							/>
						)}
					/>
				)}
			</QueryState>
		</Screen>
	);
}
