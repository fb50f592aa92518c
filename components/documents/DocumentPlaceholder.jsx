import { useTranslation } from "react-i18next";

import { isForbiddenError } from "../../utils/apiError";
import { EmptyState, QueryState, Screen } from "../ui";

/** Reports whether the result of `useDocument` has a document that may be shown. */
export function canShowDocument({ document, query }) {
	return Boolean(document) && !isForbiddenError(query.error);
}

/** The screen of a document that is loading, unavailable or deleted. */
export default function DocumentPlaceholder({ query, isDeleted }) {
	const { t } = useTranslation("documents");
	return (
		<Screen title={t("detail.title")}>
			{isDeleted ? (
				<EmptyState
					icon="trash-outline"
					tone="neutral"
					title={t("detail.deletedTitle")}
					message={t("detail.deletedMessage")}
				/>
			) : (
				<QueryState query={query}>{() => null}</QueryState>
			)}
		</Screen>
	);
}
