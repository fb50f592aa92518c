import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useItems, useRecipes } from "../../hooks/useCatalog";
import { useApproveRecipe, useDeleteRecipe, useSaveItem } from "../../hooks/useCatalogEditing";
import { useFormat } from "../../src/i18n/useFormat";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { NUTRIENTS } from "../catalog/catalogForms";
import NutritionSuggestions from "../catalog/NutritionSuggestions";
import { Button, Divider, Inline, Pill, Text, useSnackbar } from "../ui";
import { ActionCard, ActionCardPlaceholder } from "./ActionCard";
import FigureRow from "./FigureRow";

/** The recipe card `id` with Approve and Reject while it is proposed. */
export default function ProposalCard({ id }) {
	const { t } = useTranslation("assistant");
	const { query, recipesById } = useRecipes();
	const recipe = recipesById.get(id);
	if (recipe) return <Proposal recipe={recipe} />;
	const isGone = query.isSuccess && !query.isFetching;
	return <ActionCardPlaceholder query={query} goneMessage={isGone && t("proposal.gone")} />;
}

function Proposal({ recipe }) {
	const { t } = useTranslation("assistant");
	const navigation = useNavigation();
	const { showMessage } = useSnackbar();
	const { formatQuantity, formatCurrency } = useFormat();
	const canApprove = useSessionStore(({ profile }) =>
		profile?.employee.sections.includes("catalog"),
	);
	const approval = useApproveRecipe(recipe.id, () => showMessage(t("recipes:approved")));
	const rejection = useDeleteRecipe(recipe.id);
	const isProposed = recipe.status === "proposed";
	const names = recipe.items_without_cost.join(", ");
	return (
		<ActionCard
			icon="book-outline"
			tone="marking"
			title={recipe.dish_name}
			subtitle={`${t("recipes:output")} ${formatQuantity(recipe.output_qty, recipe.unit)}`}
			pill={
				<Pill tone={isProposed ? "accent" : "success"} label={t(`proposal.${recipe.status}`)} />
			}
			rows={recipe.lines.map((line) => ({
				label: line.item_name,
				value: formatQuantity(line.gross_qty, line.unit),
			}))}
			note={isProposed && t(canApprove ? "proposal.note" : "proposal.needsManager")}
		>
			<Divider />
			<FigureRow
				label={t(`recipes:cost_${recipe.unit}`)}
				caption={names && t("recipes:withoutCost", { names })}
				value={formatCurrency(recipe.cost_per_portion)}
			/>
			<Nutrition recipe={recipe} canEdit={isProposed && canApprove} />
			<Button
				variant="secondary"
				label={t("proposal.open")}
				onPress={() => navigation.navigate(ROUTES.recipeDetail, { id: recipe.id })}
			/>
			{isProposed && (
				<Inline>
					<Button
						isWide
						variant="secondary"
						label={t("recipes:reject")}
						isLoading={rejection.isPending}
						onPress={() => rejection.mutate()}
					/>
					{canApprove && (
						<Button
							isWide
							label={t("recipes:approve")}
							isLoading={approval.isPending}
							onPress={() => approval.mutate()}
						/>
					)}
				</Inline>
			)}
		</ActionCard>
	);
}

function Nutrition({ recipe, canEdit }) {
	const { t } = useTranslation("assistant");
	const { formatNumber } = useFormat();
	const { items } = useItems();
	const names = recipe.items_without_nutrition;
	if (names.length === 0) {
		const [kcal, protein, fat, carbs] = NUTRIENTS.map((name) =>
			formatNumber(recipe[name], { digits: name === "kcal" ? 0 : 1 }),
		);
		return (
			<FigureRow
				label={t(`recipes:portion_${recipe.unit}`)}
				caption={t("nutrition.macros", { protein, fat, carbs })}
				value={t("nutrition.kcal", { kcal })}
			/>
		);
	}
	const itemsWithoutValues = items.filter(
		(item) => names.includes(item.name) && NUTRIENTS.every((name) => !item.nutrition[name]),
	);
	return (
		<>
			<Text variant="caption" color="accent">
				{t("recipes:withoutNutrition", { names: names.join(", ") })}
			</Text>
			{canEdit && itemsWithoutValues.map((item) => <ItemSuggestions key={item.id} item={item} />)}
		</>
	);
}

function ItemSuggestions({ item }) {
	const { showError } = useSnackbar();
	const saving = useSaveItem(item.id);
	return (
		<NutritionSuggestions
			name={item.name}
			onSelect={(nutrition) => saving.mutate({ ...item, nutrition }, { onError: showError })}
		/>
	);
}
