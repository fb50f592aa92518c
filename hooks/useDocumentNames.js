import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../src/i18n/useFormat";
import { useRecipes, useStores, useSuppliers } from "./useCatalog";

/** Returns `getNames(document)`: the records that it refers to, and two short descriptions. */
export function useDocumentNames() {
	const { t } = useTranslation("documents");
	const { formatQuantity } = useFormat();
	const { storesById } = useStores();
	const { suppliersById } = useSuppliers();
	const { recipesById } = useRecipes();

	return useCallback(
		(document) => {
			const supplier = suppliersById.get(document.supplier_id);
			const recipe = recipesById.get(document.recipe_id);
			const storeFrom = storesById.get(document.store_from_id)?.name;
			const storeTo = storesById.get(document.store_to_id)?.name;
			const reason =
				document.type === "consumption" && t(`reasons.${document.reason ?? "kitchen_use"}`);
			const dish =
				recipe &&
				[recipe.dish_name, document.portions && formatQuantity(document.portions, recipe.unit)]
					.filter(Boolean)
					.join(", ");
			return {
				supplier,
				recipe,
				storeFrom,
				storeTo,
				reason,
				subject: supplier?.name || dish || reason || "",
				route: [...new Set([storeFrom, storeTo])].filter(Boolean).join(" → "),
			};
		},
		[t, formatQuantity, storesById, suppliersById, recipesById],
	);
}
