import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { listNutritionReferences } from "../../src/api/generated";
import { useFormat } from "../../src/i18n/useFormat";
import { Chip, Inline, Stack, Text } from "../ui";
import { NUTRIENTS } from "./catalogForms";

const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 300;
const DEBOUNCE_DELAY_MS = 400;

/** Offers reference values per 100 g for an item called `name`. Nothing is used before a tap. */
export default function NutritionSuggestions({ name, onSelect }) {
	const { t } = useTranslation("assistant");
	const { language, formatNumber } = useFormat();
	const query = { name: useDebouncedValue(name.trim(), DEBOUNCE_DELAY_MS) };
	const { data: references = [] } = useQuery({
		queryKey: ["nutrition-references", query],
		queryFn: async ({ signal }) => (await listNutritionReferences({ query, signal })).data.items,
		enabled: query.name.length >= MIN_NAME_LENGTH && query.name.length <= MAX_NAME_LENGTH,
		staleTime: Infinity,
		meta: { isTransient: true },
	});
	if (references.length === 0) return null;
	return (
		<Stack gap="sm">
			<Text variant="captionStrong" color="secondary">
				{t("nutrition.title", { name: query.name })}
			</Text>
			{references.map(({ source_id, nutrition, [`name_${language}`]: referenceName }) => {
				const [kcal, protein, fat, carbs] = NUTRIENTS.map((key) => formatNumber(nutrition[key]));
				return (
					<Inline key={source_id}>
						<View style={styles.food}>
							<Text>{`${referenceName} · ${t("nutrition.kcal", { kcal })}`}</Text>
							<Text variant="caption" color="secondary">
								{t("nutrition.macros", { protein, fat, carbs })}
							</Text>
						</View>
						<Chip
							color="accent"
							label={t("nutrition.use")}
							aria-label={`${t("nutrition.use")}: ${referenceName}`}
							onPress={() => onSelect(nutrition)}
						/>
					</Inline>
				);
			})}
			<Text variant="caption" color="secondary">
				{t("nutrition.credit")}
			</Text>
		</Stack>
	);
}

const styles = StyleSheet.create({ food: { flex: 1 } });
