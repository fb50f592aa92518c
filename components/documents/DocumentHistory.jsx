import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { getDocumentHistory } from "../../src/api/generated";
import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import { describePostingError } from "../inventorySystem/postingStatus";
import { Banner, Group, Row, Skeleton } from "../ui";

/** The audit log of a document that the server has. */
export default function DocumentHistory({ documentId }) {
	const { t } = useTranslation("documents");
	const { formatDateTime } = useFormat();
	const { data, error, refetch } = useQuery({
		queryKey: ["documents", "history", documentId],
		queryFn: async () => (await getDocumentHistory({ path: { id: documentId } })).data.items,
	});
	if (!data && !error) return <Skeleton rowCount={2} />;
	if (!data) {
		return (
			<Banner
				title={t("detail.history")}
				message={getErrorMessage(error)}
				actionLabel={t("actions.retry")}
				onPress={() => refetch()}
			/>
		);
	}
	return (
		<Group title={t("detail.history")}>
			{data.map(({ action, employee_name, created_at, details }, index) => (
				<Row
					key={index}
					title={t([`history.${action.replace("document.", "")}`, "history.other"])}
					subtitle={[
						employee_name ?? t("history.system"),
						formatDateTime(created_at),
						details.error && describePostingError(details.error),
					]
						.filter(Boolean)
						.join(" · ")}
				/>
			))}
		</Group>
	);
}
