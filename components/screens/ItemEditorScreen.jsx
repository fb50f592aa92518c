import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useItems } from "../../hooks/useCatalog";
import { useSaveItem } from "../../hooks/useCatalogEditing";
import { useForm } from "../../hooks/useForm";
import { zUnit } from "../../src/api/generated/zod.gen";
import { useFormat } from "../../src/i18n/useFormat";
import { createItemForm, parseItemForm } from "../catalog/catalogForms";
import FormScreen from "../catalog/FormScreen";
import { CategoryField, NutritionFields, PackFields } from "../catalog/ItemFields";
import RecordPlaceholder from "../catalog/RecordPlaceholder";
import {
	Banner,
	DecimalField,
	Group,
	SegmentedControl,
	Stack,
	SwitchRow,
	Text,
	TextField,
} from "../ui";

/** Param `id` edits an item; without it the screen creates one. */
export default function ItemEditorScreen({ route }) {
	const { t } = useTranslation("catalog");
	const { query, itemsById } = useItems();
	const id = route.params?.id;
	if (id && !itemsById.has(id)) return <RecordPlaceholder title={t("items.title")} query={query} />;
	return <ItemEditor key={id} item={itemsById.get(id)} itemsById={itemsById} />;
}

function ItemEditor({ item, itemsById }) {
	const { t } = useTranslation("catalog");
	const { language, formatUnit } = useFormat();
	const mutation = useSaveItem(item?.id);
	const isExternal = Boolean(item?.external_id);
	const otherItems = useMemo(
		() => [...itemsById.values()].filter((other) => other !== item),
		[itemsById, item],
	);
	// An inventory control system may hold several items of one name.
	const form = useForm(
		() => createItemForm(item, language),
		(values) => parseItemForm(values, isExternal ? [] : otherItems),
	);
	const { unit } = form.values;
	const getSwitchProps = (name) => ({
		isOn: form.values[name],
		onChange: (isOn) => form.setValue(name, isOn),
	});

	return (
		<FormScreen title={item?.name ?? t("items.add")} form={form} mutation={mutation}>
			{isExternal && <Banner message={t("item.external")} />}
			<TextField
				label={t("name")}
				readOnly={isExternal}
				autoFocus={!item}
				{...form.getFieldProps("name")}
			/>
			<Stack gap="xs">
				<Text variant="captionStrong" color="secondary">
					{t("item.unit")}
				</Text>
				<SegmentedControl
					options={zUnit.options.map((value) => ({
						value,
						label: formatUnit(value),
						isDisabled: isExternal && value !== unit,
					}))}
					value={unit}
					onChange={(value) => form.setValue("unit", value)}
				/>
			</Stack>
			<CategoryField form={form} items={otherItems} />
			<DecimalField
				label={t("item.minStock")}
				hint={t("item.minStockHint")}
				suffix={formatUnit(unit)}
				{...form.getFieldProps("min_stock")}
			/>
			<PackFields form={form} isReadOnly={isExternal} />
			<NutritionFields form={form} />
			<Group title={t("item.status")}>
				<SwitchRow
					title={t("item.marked")}
					subtitle={t("item.markedHint")}
					{...getSwitchProps("marked")}
				/>
				{item && (
					<SwitchRow
						title={t("archived")}
						subtitle={t("item.archivedHint")}
						{...getSwitchProps("is_archived")}
					/>
				)}
			</Group>
		</FormScreen>
	);
}
