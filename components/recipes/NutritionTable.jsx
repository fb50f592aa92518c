import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormat } from "../../src/i18n/useFormat";
import { NUTRIENTS } from "../catalog/catalogForms";
import { Card, Inline, SectionLabel, Stack, Text } from "../ui";

/** A missing value is a dash, and the ingredients that cause it are named below. */
export default function NutritionTable({ recipe }) {
	const { t } = useTranslation("recipes");
	const { formatNumber } = useFormat();
	const names = recipe.items_without_nutrition.join(", ");
	return (
		<View>
			<SectionLabel title={t("nutrition")} />
			<Card>
				<Stack gap="sm">
					<TableRow
						cells={[t(`portion_${recipe.unit}`), t("per100g")]}
						variant="caption"
						color="secondary"
					/>
					{NUTRIENTS.map((name) => (
						<TableRow
							key={name}
							label={`${t(`catalog:nutrients.${name}`)}, ${t(`catalog:measures.${name === "kcal" ? "kcal" : "g"}`)}`}
							cells={[recipe, recipe.nutrition_per_100g].map((values) =>
								formatNumber(values[name], { digits: name === "kcal" ? 0 : 1, isFixed: true }),
							)}
							variant="bodyStrong"
						/>
					))}
					{names !== "" && (
						<Text variant="caption" color="accent">
							{t("withoutNutrition", { names })}
						</Text>
					)}
				</Stack>
			</Card>
		</View>
	);
}

function TableRow({ label, cells, ...textProps }) {
	return (
		<Inline>
			<Text color="secondary" style={styles.label}>
				{label}
			</Text>
			{cells.map((text, index) => (
				<Text key={index} align="right" isNumeric style={styles.cell} {...textProps}>
					{text}
				</Text>
			))}
		</Inline>
	);
}

const styles = StyleSheet.create({ label: { flex: 3 }, cell: { flex: 2 } });
