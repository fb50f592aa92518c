import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useItems } from "../../hooks/useCatalog";
import { useCount, useStockedItems } from "../../hooks/useCount";
import { isPostingInProgress } from "../../utils/documents";
import CountProvider from "../stocktake/CountProvider";
import CountWorkspace from "../stocktake/CountWorkspace";
import { EmptyState, QueryState, Screen } from "../ui";

/** Params: `id`, and optionally `itemId`, whose entries then open for a recount. */
export default function StocktakeCountScreen({ route, navigation }) {
	const { t } = useTranslation("stocktake");
	const { id, itemId } = route.params;
	const count = useCount(id);
	const catalog = useItems();
	const { summary, query } = count;
	const stockedItems = useStockedItems(summary?.store_id, catalog.items);
	const serverId = summary?.id ?? id;

	// A count that was started offline may have joined one that a colleague started.
	useEffect(() => {
		if (serverId !== id) {
			navigation.setParams({ id: serverId });
		}
	}, [serverId, id, navigation]);

	const isDeleted = query.error?.status === 404;
	const isOpen = summary?.state === "draft" && !isPostingInProgress(summary);
	if (isOpen && !isDeleted && catalog.query.data) {
		return (
			<CountProvider count={count} stockedItems={stockedItems}>
				<CountWorkspace
					id={summary.id}
					storeId={summary.store_id}
					startedAt={summary.started_at}
					hasUnmappedRows={summary.unmapped_line_count > 0}
					items={catalog.items}
					itemsById={catalog.itemsById}
					stockedItems={stockedItems}
					recountItemId={itemId}
				/>
			</CountProvider>
		);
	}
	return (
		<Screen title={t("title")}>
			{isDeleted ? (
				<EmptyState icon="trash-outline" tone="neutral" title={t("count.deletedTitle")} />
			) : (
				<QueryState query={isOpen ? catalog.query : query}>
					{() => (
						<EmptyState
							icon="checkmark-done-outline"
							tone="success"
							title={t("count.closedTitle")}
							message={t("count.closedMessage")}
							actionLabel={t("count.seeResult")}
							onAction={() => navigation.replace(ROUTES.stocktakeReview, { id })}
						/>
					)}
				</QueryState>
			)}
		</Screen>
	);
}
