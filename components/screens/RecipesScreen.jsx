import { useCallback } from "react";

import { ROUTES } from "../../constants/routes";
import { useRecipes } from "../../hooks/useCatalog";
import RecordListScreen, { groupByCategory } from "../catalog/RecordListScreen";
import RecipeRow from "../recipes/RecipeRow";

const getSearchText = ({ dish_name, lines }) =>
	[dish_name, ...lines.map((line) => line.item_name)].join(" ");

function groupRecipes(recipes, t) {
	const selectStatus = (status) => recipes.filter((recipe) => recipe.status === status);
	return [
		{ title: t("recipes:proposed"), tone: "accent", data: selectStatus("proposed") },
		...groupByCategory(selectStatus("active"), t),
	];
}

export default function RecipesScreen({ navigation }) {
	const { query, recipesById } = useRecipes();
	const renderItem = useCallback(
		({ item: recipe }) => (
			<RecipeRow
				recipe={recipe}
				onPress={() => navigation.navigate(ROUTES.recipeDetail, { id: recipe.id })}
			/>
		),
		[navigation],
	);
	return (
		<RecordListScreen
			query={query}
			recordsById={recipesById}
			textPrefix="recipes:"
			icon="restaurant-outline"
			getSearchText={getSearchText}
			groupRecords={groupRecipes}
			renderItem={renderItem}
			onAdd={() => navigation.navigate(ROUTES.recipeEditor)}
		/>
	);
}
