import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAuditLog, useEmployees } from "../../../hooks/useAdministration";
import { zAuditCategory } from "../../../src/api/generated/zod.gen";
import { useFormat } from "../../../src/i18n/useFormat";
import { groupBy } from "../../../utils/groupBy";
import AuditRow from "../../administration/AuditRow";
import { ChipBar, FilterChip, GroupedList, QueryState, Screen } from "../../ui";

export default function AuditLogScreen() {
	const { t } = useTranslation("administration");
	const { getDay, formatRelativeDay } = useFormat();
	const [filters, setFilters] = useState({});
	const { query, records, fetchNextPage } = useAuditLog(filters);
	const employees = useEmployees().data?.items ?? [];
	const days = useMemo(
		() => groupBy(records, (entry) => getDay(entry.created_at)),
		[records, getDay],
	);

	const getFilterProps = (name) => ({
		value: filters[name],
		onChange: (value) => setFilters({ ...filters, [name]: value ?? undefined }),
	});
	const toolbar = (
		<ChipBar>
			<FilterChip
				title={t("auditLog.category")}
				anyLabel={t("auditLog.anyCategory")}
				options={zAuditCategory.options.map((value) => ({
					value,
					label: t(`auditLog.categories.${value}`),
				}))}
				{...getFilterProps("category")}
			/>
			<FilterChip
				title={t("employee")}
				anyLabel={t("auditLog.anyEmployee")}
				options={employees.map(({ id, name }) => ({ value: id, label: name }))}
				{...getFilterProps("employee_id")}
			/>
		</ChipBar>
	);
	return (
		<Screen title={t("auditLog.title")} toolbar={toolbar} isScrollable={false}>
			<QueryState
				query={query}
				isEmpty={() => records.length === 0}
				empty={{
					icon: "list-outline",
					title: t("auditLog.emptyTitle"),
					message: t("auditLog.emptyMessage"),
					actionLabel: t("auditLog.clearFilters"),
					onAction: () => setFilters({}),
				}}
			>
				{() => (
					<GroupedList
						sections={days.map(([day, data]) => ({ title: formatRelativeDay(day), data }))}
						renderItem={({ item }) => <AuditRow entry={item} />}
						onEndReached={fetchNextPage}
						onRefresh={query.refetch}
					/>
				)}
			</QueryState>
		</Screen>
	);
}
