import { useTranslation } from "react-i18next";

import { EmptyState, QueryState, Screen, Skeleton } from "../ui";

/** Stands in for a record that the list of `query` does not hold: not yet, or not any more. */
export default function RecordPlaceholder({ title, query }) {
	const { t } = useTranslation();
	return (
		<Screen title={title}>
			<QueryState query={query}>
				{() => (query.isFetching ? <Skeleton /> : <EmptyState title={t("errors.not_found")} />)}
			</QueryState>
		</Screen>
	);
}
