import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useRecipes } from "../../hooks/useCatalog";
import SearchPicker from "./SearchPicker";

const getSearchText = (recipe) => recipe.dish_name;

/** Chooses an active recipe card. It is open while mounted and calls `onSelect(recipe)`. */
export default function RecipePicker({ onSelect, onClose }) {
	const { t } = useTranslation("documents");
	const { query, recipes } = useRecipes();
	const activeRecipes = useMemo(
		() => recipes.filter(({ status }) => status === "active"),
		[recipes],
	);
	return (
		<SearchPicker
			title={t("header.recipe_id")}
			query={query}
			records={activeRecipes}
			getSearchText={getSearchText}
			getRowProps={({ dish_name, lines }) => ({
				title: dish_name,
				subtitle: t("picker.ingredientCount", { count: lines.length }),
			})}
			emptyMessage={t("picker.noRecipes")}
			onSelect={onSelect}
			onClose={onClose}
		/>
	);
}
