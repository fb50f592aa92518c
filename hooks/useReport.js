import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../constants/routes";
import { getReport } from "../src/api/generated";
import { useCanOpenRoute } from "../src/config/routeAccess";
import { useFormat } from "../src/i18n/useFormat";
import { toReportQuery } from "../utils/analytics/filters";
import { computeChange } from "../utils/analytics/reportKinds";
import { useItems, useStores, useSuppliers } from "./useCatalog";

/** Returns the `{ t, format }` that the functions of utils/analytics take. */
export function useReportContext() {
	const { t } = useTranslation("analytics");
	const format = useFormat();
	return useMemo(() => ({ t, format }), [t, format]);
}

/** `filters` is the result of `readFilters`. */
export function useReport(kind, filters, options) {
	const { getToday } = useFormat();
	return useQuery({
		queryKey: ["reports", kind, filters],
		queryFn: async ({ signal }) =>
			(await getReport({ path: { kind }, query: toReportQuery(filters, getToday()), signal })).data,
		meta: { resources: ["stock", "items", "suppliers"] },
		...options,
	});
}

/** Returns the names that `filters` select; a name is undefined without its filter. */
export function useFilterNames({ store_id, supplier_id, item_id, category }) {
	return {
		store: useStores().storesById.get(store_id)?.name,
		supplier: useSuppliers().suppliersById.get(supplier_id)?.name,
		item: useItems().itemsById.get(item_id)?.name,
		category,
	};
}

/** Returns the subtitle of the Analytics tile, or undefined while there is nothing to compare. */
export function useAnalyticsHint() {
	const { t } = useTranslation("analytics");
	const enabled = useCanOpenRoute()(ROUTES.analytics);
	const headline = useReport("purchases_by_supplier", { period: "last_7_days" }, { enabled }).data
		?.headline;
	const change = headline ? computeChange(headline.value, headline.previous_value) : null;
	return change
		? t(change > 0 ? "hint.up" : "hint.down", { percent: Math.abs(change) })
		: undefined;
}
