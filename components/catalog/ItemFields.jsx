import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { useFormat } from "../../src/i18n/useFormat";
import { NUTRIENTS } from "./catalogForms";
import NutritionSuggestions from "./NutritionSuggestions";
import { createSearchIndex, searchIndex } from "../../utils/search";
import {
	Button,
	Card,
	Chip,
	ChipBar,
	DecimalField,
	IconButton,
	Inline,
	SectionLabel,
	Stack,
	Text,
	TextField,
} from "../ui";

const MAX_SUGGESTION_COUNT = 12;
const MAX_PACK_COUNT = 20;

/** A text field that offers the categories of `items`, so that one category is not spelled two ways. */
export function CategoryField({ form, items }) {
	const { t } = useTranslation("catalog");
	const { category } = form.values;
	const categories = useMemo(
		() => [...new Set(items.map((item) => item.category))].filter(Boolean).sort(),
		[items],
	);
	const index = useMemo(() => createSearchIndex(categories, String), [categories]);
	const suggestions = categories.includes(category) ? [] : searchIndex(index, category);
	return (
		<Stack gap="xs">
			<TextField label={t("item.category")} {...form.getFieldProps("category")} />
			{suggestions.length > 0 && (
				<ChipBar>
					{suggestions.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
						<Chip key={name} label={name} onPress={() => form.setValue("category", name)} />
					))}
				</ChipBar>
			)}
		</Stack>
	);
}

export function PackFields({ form, isReadOnly }) {
	const { t } = useTranslation("catalog");
	const { formatUnit } = useFormat();
	const { packs, unit } = form.values;
	return (
		<FieldCard title={t("item.packs")}>
			{packs.map((pack) => (
				<Inline key={pack.key} align="flex-start">
					<TextField
						label={t("item.packName")}
						placeholder={t("item.packPlaceholder")}
						autoCapitalize="none"
						readOnly={isReadOnly}
						style={styles.fill}
						{...form.getRowFieldProps("packs", pack, "name")}
					/>
					<DecimalField
						label={t("item.packFactor")}
						suffix={formatUnit(unit)}
						readOnly={isReadOnly}
						style={styles.fill}
						{...form.getRowFieldProps("packs", pack, "factor")}
					/>
					{!isReadOnly && (
						<IconButton
							icon="trash-outline"
							color="secondary"
							label={t("item.removePack", { name: pack.name })}
							style={styles.removeButton}
							onPress={() => form.removeRow("packs", pack)}
						/>
					)}
				</Inline>
			))}
			<Text variant="caption" color="secondary">
				{t("item.packsHint")}
			</Text>
			{!isReadOnly && packs.length < MAX_PACK_COUNT && (
				<Button
					variant="tonal"
					icon="add"
					label={t("item.addPack")}
					onPress={() => form.addRow("packs", { key: randomUUID(), name: "", factor: "" })}
				/>
			)}
		</FieldCard>
	);
}

export function NutritionFields({ form }) {
	const { t } = useTranslation("catalog");
	const { formatDecimalInput } = useFormat();
	const { unit } = form.values;
	const fillValues = (nutrition) =>
		NUTRIENTS.forEach((name) => form.setValue(name, formatDecimalInput(nutrition[name])));
	return (
		<FieldCard title={t("item.nutrition")}>
			<Inline isWrapping align="flex-start">
				{NUTRIENTS.map((name) => (
					<DecimalField
						key={name}
						label={t(`nutrients.${name}`)}
						suffix={t(name === "kcal" ? "measures.kcal" : "measures.g")}
						style={styles.half}
						{...form.getFieldProps(name)}
					/>
				))}
			</Inline>
			{NUTRIENTS.every((name) => form.values[name] === "") && (
				<NutritionSuggestions name={form.values.name} onSelect={fillValues} />
			)}
			{unit !== "kg" && (
				<DecimalField
					label={t(`item.weight_${unit}`)}
					hint={t(`item.weightHint_${unit}`)}
					suffix={t("measures.g")}
					{...form.getFieldProps("unit_weight")}
				/>
			)}
		</FieldCard>
	);
}

function FieldCard({ title, children }) {
	return (
		<View>
			<SectionLabel title={title} />
			<Card>
				<Stack>{children}</Stack>
			</Card>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	half: { flexBasis: "40%", flexGrow: 1 },
	removeButton: { marginTop: SPACING.xxl, marginHorizontal: -SPACING.sm },
});
