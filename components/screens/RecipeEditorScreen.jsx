import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useRecipes } from "../../hooks/useCatalog";
import { useSaveRecipe } from "../../hooks/useCatalogEditing";
import { useForm } from "../../hooks/useForm";
import { useFormat } from "../../src/i18n/useFormat";
import {
	CARD_MEASURES,
	createIngredientForm,
	createRecipeForm,
	parseRecipeForm,
} from "../recipes/recipeForm";
import FormScreen from "../catalog/FormScreen";
import RecordPlaceholder from "../catalog/RecordPlaceholder";
import ItemPicker from "../modals/ItemPicker";
import {
	Button,
	DecimalField,
	FieldError,
	Group,
	IconButton,
	Inline,
	PickerField,
	Stack,
	Text,
	TextField,
} from "../ui";

/** Param `id` edits a card; without it the screen creates one. */
export default function RecipeEditorScreen({ route, navigation }) {
	const { t } = useTranslation("recipes");
	const { query, recipes, recipesById } = useRecipes();
	const id = route.params?.id;
	if (id && !recipesById.has(id)) return <RecordPlaceholder title={t("card")} query={query} />;
	return (
		<RecipeEditor key={id} recipe={recipesById.get(id)} recipes={recipes} navigation={navigation} />
	);
}

function RecipeEditor({ recipe, recipes, navigation }) {
	const { t } = useTranslation("recipes");
	const { language, formatUnit } = useFormat();
	const [id] = useState(() => recipe?.id ?? randomUUID());
	const [pickedField, setPickedField] = useState(null);
	const mutation = useSaveRecipe(id);
	const takenDishIds = recipes
		.filter(
			(other) => other.id !== id && other.status === "active" && recipe?.status !== "proposed",
		)
		.map((other) => other.dish_item_id);
	const form = useForm(
		() => createRecipeForm(recipe, language),
		(values) => parseRecipeForm(values, takenDishIds),
	);
	const { dish, lines } = form.values;

	function selectItem(item) {
		if (pickedField === "dish")
			form.setValue("dish", { id: item.id, name: item.name, unit: item.unit });
		else form.addRow("lines", createIngredientForm(randomUUID(), item));
		setPickedField(null);
	}

	function overwriteCard() {
		const input = form.validate();
		if (input) mutation.mutate({ ...input, version: mutation.error.params.version });
	}

	const isConflict = mutation.error?.code === "recipe_version_conflict";
	return (
		<FormScreen
			title={recipe?.dish_name ?? t("add")}
			subtitle={recipe && t("card")}
			form={form}
			mutation={mutation}
			errorAction={isConflict && { actionLabel: t("overwrite"), onPress: overwriteCard }}
			onSaved={recipe ? undefined : () => navigation.replace(ROUTES.recipeDetail, { id })}
		>
			<PickerField
				label={t("dish")}
				value={dish?.name}
				error={form.getError("dish")}
				onPress={() => setPickedField("dish")}
			/>
			<DecimalField
				label={t("output")}
				hint={t("outputHint")}
				suffix={formatUnit(dish?.unit)}
				{...form.getFieldProps("output_qty")}
			/>
			<Group title={t("ingredients")}>
				{lines.map((line) => (
					<IngredientFields key={line.key} form={form} line={line} />
				))}
			</Group>
			<FieldError message={form.getError("lines")} />
			<Button
				variant="tonal"
				icon="add"
				label={t("addIngredient")}
				onPress={() => setPickedField("lines")}
			/>
			<TextField label={t("instructions")} multiline {...form.getFieldProps("instructions")} />
			{pickedField && (
				<ItemPicker
					title={t(pickedField === "dish" ? "dish" : "addIngredient")}
					newItem={{ unit: pickedField === "dish" ? "pcs" : "kg" }}
					onSelect={selectItem}
					onClose={() => setPickedField(null)}
				/>
			)}
		</FormScreen>
	);
}

function IngredientFields({ form, line }) {
	const { t } = useTranslation("recipes");
	const { name, unit } = line.item;
	const getProps = (field) => ({
		label: t(field),
		"aria-label": `${t(field)}: ${name}`,
		suffix: t(`catalog:measures.${CARD_MEASURES[unit].name}`),
		style: styles.fill,
		...form.getRowFieldProps("lines", line, field),
	});
	return (
		<Stack gap="xs" style={styles.ingredient}>
			<Inline>
				<Text variant="bodyStrong" style={styles.fill}>
					{name}
				</Text>
				<IconButton
					icon="trash-outline"
					color="secondary"
					label={t("removeIngredient", { name })}
					style={styles.removeButton}
					onPress={() => form.removeRow("lines", line)}
				/>
			</Inline>
			<Inline align="flex-start">
				<DecimalField {...getProps("gross")} />
				<DecimalField placeholder={line.gross} {...getProps("net")} />
			</Inline>
		</Stack>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	ingredient: { padding: SPACING.lg, paddingTop: SPACING.xs },
	removeButton: { marginRight: -SPACING.md, marginBottom: -SPACING.sm },
});
