import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useApproveRecipe, useDeleteRecipe } from "../../hooks/useCatalogEditing";
import { useDraftActions } from "../../hooks/useDrafts";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { canEditDocument, createProductionLines } from "../../utils/documents";
import { ActionBar, Button, ConfirmDialog, IconButton, Inline, useSnackbar } from "../ui";

/** Edit, and Approve for a proposed card or Produce for an active one, as the employee's rights allow. */
export function RecipeActionBar({ recipe, canEdit }) {
	const { t } = useTranslation("recipes");
	const navigation = useNavigation();
	const { showMessage, showError } = useSnackbar();
	const { createDraft } = useDraftActions();
	const approval = useApproveRecipe(recipe.id, () => showMessage(t("approved")));
	const isActive = recipe.status === "active";
	const canProduce = useSessionStore(
		({ profile }) => isActive && Boolean(profile) && canEditDocument(profile.employee, {}),
	);

	async function startProduction() {
		const { id: recipe_id, output_qty: portions } = recipe;
		const lines = createProductionLines(recipe, portions);
		const id = await createDraft({ type: "production", recipe_id, portions, lines });
		navigation.navigate(ROUTES.documentEditor, { id });
	}

	if (!canEdit && !canProduce) return null;
	return (
		<ActionBar>
			<Inline>
				{canEdit && (
					<Button
						isWide
						variant="secondary"
						label={t("actions.edit")}
						onPress={() => navigation.navigate(ROUTES.recipeEditor, { id: recipe.id })}
					/>
				)}
				{canProduce && (
					<Button isWide label={t("produce")} onPress={() => startProduction().catch(showError)} />
				)}
				{canEdit && !isActive && (
					<Button
						isWide
						label={t("approve")}
						isLoading={approval.isPending}
						onPress={() => approval.mutate()}
					/>
				)}
			</Inline>
		</ActionBar>
	);
}

export function DeleteRecipeButton({ recipe }) {
	const { t } = useTranslation("recipes");
	const navigation = useNavigation();
	const { showMessage } = useSnackbar();
	const [isConfirming, setIsConfirming] = useState(false);
	const deletion = useDeleteRecipe(recipe.id, () => {
		showMessage(t("deleted"));
		navigation.goBack();
	});
	const label = t(recipe.status === "proposed" ? "reject" : "actions.delete");
	return (
		<>
			<IconButton icon="trash-outline" label={label} onPress={() => setIsConfirming(true)} />
			<ConfirmDialog
				isOpen={isConfirming}
				isDestructive
				title={t("deleteTitle", { name: recipe.dish_name })}
				message={t("deleteMessage")}
				confirmLabel={label}
				onClose={() => setIsConfirming(false)}
				onConfirm={() => {
					setIsConfirming(false);
					deletion.mutate();
				}}
			/>
		</>
	);
}
