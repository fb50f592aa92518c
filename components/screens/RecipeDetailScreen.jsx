import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ROUTES } from "../../constants/routes";
import { useRecipes } from "../../hooks/useCatalog";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { useFormat } from "../../src/i18n/useFormat";
import { CARD_MEASURES, toCardMeasure } from "../recipes/recipeForm";
import RecordPlaceholder from "../catalog/RecordPlaceholder";
import NutritionTable from "../recipes/NutritionTable";
import { DeleteRecipeButton, RecipeActionBar } from "../recipes/RecipeActions";
import RecipeRow from "../recipes/RecipeRow";
import {
	Banner,
	Card,
	Group,
	Inline,
	Pill,
	Row,
	Screen,
	SectionLabel,
	StaleDataNotice,
	StatCard,
	Text,
} from "../ui";

/** Param `id` is the card. */
export default function RecipeDetailScreen({ route, navigation }) {
	const { t } = useTranslation("recipes");
	const { formatCurrency, formatQuantity } = useFormat();
	const { query, recipes, recipesById } = useRecipes();
	const canEdit = useCanOpenRoute()(ROUTES.recipeEditor);
	const recipe = recipesById.get(route.params.id);
	if (!recipe) return <RecordPlaceholder title={t("card")} query={query} />;

	const openRecipe = (id) => navigation.push(ROUTES.recipeDetail, { id });
	function getLineAction({ recipe_id, item_id }) {
		if (recipe_id) return () => openRecipe(recipe_id);
		return canEdit ? () => navigation.navigate(ROUTES.itemEditor, { id: item_id }) : undefined;
	}
	const activeRecipes = recipes.filter(({ status }) => status === "active");
	const hasActiveCard = activeRecipes.some(
		({ dish_item_id }) => dish_item_id === recipe.dish_item_id,
	);
	const parents = activeRecipes.filter(({ lines }) =>
		lines.some(({ recipe_id }) => recipe_id === recipe.id),
	);
	const hasCost = Number(recipe.cost) > 0;

	return (
		<Screen
			title={recipe.dish_name}
			subtitle={[t("card"), recipe.category].filter(Boolean).join(" · ")}
			headerRight={canEdit && !recipe.external_id && <DeleteRecipeButton recipe={recipe} />}
			footer={<RecipeActionBar recipe={recipe} canEdit={canEdit} />}
			onRefresh={query.refetch}
		>
			<StaleDataNotice query={query} />
			{recipe.status === "proposed" && (
				<Banner message={t(hasActiveCard ? "replacesMessage" : "proposedMessage")} />
			)}
			<Inline isWrapping align="stretch">
				<StatCard
					isHalf
					label={t(`cost_${recipe.unit}`)}
					value={formatCurrency(hasCost ? recipe.cost_per_portion : null)}
				/>
				<StatCard
					isHalf
					label={t("output")}
					value={formatQuantity(recipe.output_qty, recipe.unit)}
				/>
			</Inline>
			{recipe.items_without_cost.length > 0 && (
				<Banner
					tone="accent"
					message={t("withoutCost", { names: recipe.items_without_cost.join(", ") })}
				/>
			)}
			<Group title={t("ingredients")}>
				{recipe.lines.map((line, index) => (
					<IngredientRow key={index} line={line} onPress={getLineAction(line)} />
				))}
				{hasCost && (
					<Row title={t("total")} titleColor="secondary" value={formatCurrency(recipe.cost)} />
				)}
			</Group>
			<NutritionTable recipe={recipe} />
			{recipe.instructions !== "" && (
				<View>
					<SectionLabel title={t("instructions")} />
					<Card>
						<Text>{recipe.instructions}</Text>
					</Card>
				</View>
			)}
			<Group title={t("usedIn")}>
				{parents.map((parent) => (
					<RecipeRow key={parent.id} recipe={parent} onPress={() => openRecipe(parent.id)} />
				))}
			</Group>
		</Screen>
	);
}

function IngredientRow({ line, onPress }) {
	const { t } = useTranslation("recipes");
	const { formatQuantity, formatMoney } = useFormat();
	const measure = t(`catalog:measures.${CARD_MEASURES[line.unit].name}`);
	const [gross, net] = [line.gross_qty, line.net_qty].map((qty) =>
		formatQuantity(toCardMeasure(qty, line.unit), measure),
	);
	return (
		<Row
			title={line.item_name}
			subtitle={gross === net ? gross : t("grossAndNet", { gross, net })}
			value={formatMoney(line.cost)}
			onPress={onPress}
		>
			{line.recipe_id && <Pill tone="marking" icon="restaurant-outline" label={t("nested")} />}
		</Row>
	);
}
