import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useDocumentNames } from "../../hooks/useDocumentNames";
import { useFormat } from "../../src/i18n/useFormat";
import {
	CONSUMPTION_REASONS,
	createProductionLines,
	findMissingField,
	hasSourceStore,
	isPurchase,
} from "../../utils/documents";
import { parsePositiveField } from "../../utils/lineForm";
import RecipePicker from "../modals/RecipePicker";
import StorePicker from "../modals/StorePicker";
import SupplierPicker from "../modals/SupplierPicker";
import {
	Button,
	DateField,
	DecimalField,
	Inline,
	PickerField,
	SelectField,
	Stack,
	TextField,
} from "../ui";
import MovementTimeField from "./MovementTimeField";

/**
 * The fields above a draft's lines; each change calls `onChange(fields)`. `missingField` names the
 * one that stopped a Post.
 */
export default function DraftHeaderFields({ document, missingField, onChange }) {
	const { t } = useTranslation("documents");
	const names = useDocumentNames()(document);
	// A production has no lines until its recipe card is chosen, so that question comes first.
	const [openPicker, setOpenPicker] = useState(
		findMissingField(document) === "recipe_id" ? "recipe_id" : null,
	);
	const [isExpanded, setIsExpanded] = useState(
		Boolean(document.comment) || !document.is_time_defaulted,
	);
	const closePicker = () => setOpenPicker(null);
	const getPickerProps = (field) => ({
		label: t(`header.${field}`),
		error: missingField === field ? t("fields.required") : undefined,
		onPress: () => setOpenPicker(field),
	});

	function selectStore(field, { id }) {
		const otherField = field === "store_from_id" ? "store_to_id" : "store_from_id";
		const isSwap = document.type === "transfer" && document[otherField] === id;
		const isDefault = document.type === "production" && !document[otherField];
		onChange({
			[field]: id,
			...(isSwap && { [otherField]: document[field] }),
			...(isDefault && { [otherField]: id }),
		});
	}

	function selectRecipe(recipe) {
		const portions = document.portions ?? recipe.output_qty;
		closePicker();
		onChange({ recipe_id: recipe.id, portions, lines: createProductionLines(recipe, portions) });
	}

	const dateField = (
		<DateField
			label={t("header.date")}
			value={document.date}
			onChange={(date) => onChange({ date })}
			style={styles.column}
		/>
	);
	return (
		<Stack>
			{isPurchase(document) && (
				<PickerField value={names.supplier?.name} {...getPickerProps("supplier_id")} />
			)}
			{document.type === "production" && (
				<PickerField value={names.recipe?.dish_name} {...getPickerProps("recipe_id")} />
			)}
			<Inline align="flex-start">
				{hasSourceStore(document) && (
					<PickerField
						value={names.storeFrom}
						style={styles.column}
						{...getPickerProps("store_from_id")}
					/>
				)}
				{document.type === "consumption" ? (
					<SelectField
						label={t("header.reason")}
						options={CONSUMPTION_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }))}
						value={document.reason ?? "kitchen_use"}
						onChange={(reason) => onChange({ reason })}
						style={styles.column}
					/>
				) : (
					<PickerField
						value={names.storeTo}
						style={styles.column}
						{...getPickerProps("store_to_id")}
					/>
				)}
			</Inline>
			<Inline align="flex-start">
				{isPurchase(document) && (
					<AutosavedField
						label={t("header.number")}
						value={document.number}
						maxLength={1000}
						autoCapitalize="characters"
						autoCorrect={false}
						onSave={(number) => onChange({ number })}
						style={styles.column}
					/>
				)}
				{names.recipe && (
					<PortionsField
						key={names.recipe.id}
						document={document}
						recipe={names.recipe}
						onChange={onChange}
					/>
				)}
				{dateField}
			</Inline>
			{isExpanded ? (
				<>
					<MovementTimeField document={document} onChange={onChange} />
					<AutosavedField
						label={t("header.comment")}
						value={document.comment}
						maxLength={2000}
						multiline
						onSave={(comment) => onChange({ comment })}
					/>
				</>
			) : (
				<Button
					label={t("header.more")}
					variant="quiet"
					icon="chevron-down"
					onPress={() => setIsExpanded(true)}
					style={styles.moreButton}
				/>
			)}
			{openPicker === "supplier_id" && (
				<SupplierPicker
					onClose={closePicker}
					onSelect={({ id }) => {
						closePicker();
						onChange({ supplier_id: id });
					}}
				/>
			)}
			{openPicker === "recipe_id" && <RecipePicker onSelect={selectRecipe} onClose={closePicker} />}
			{(openPicker === "store_from_id" || openPicker === "store_to_id") && (
				<StorePicker
					title={t(`header.${openPicker}`)}
					value={document[openPicker]}
					onSelect={(store) => selectStore(openPicker, store)}
					onClose={closePicker}
				/>
			)}
		</Stack>
	);
}

/** Saves every keystroke, and shows the typed text while focused because `value` lags behind it. */
function AutosavedField({ value, onSave, ...props }) {
	const [typedText, setTypedText] = useState(null);

	function changeText(text) {
		setTypedText(text);
		onSave(text);
	}

	return (
		<TextField
			value={typedText ?? value}
			onChangeText={changeText}
			onBlur={() => setTypedText(null)}
			{...props}
		/>
	);
}

function PortionsField({ document, recipe, onChange }) {
	const { t } = useTranslation("documents");
	const { formatUnit, formatDecimalInput } = useFormat();
	const [typedText, setTypedText] = useState(null);
	const error = typedText !== null && parsePositiveField("qty", typedText).error;

	function changeText(text) {
		setTypedText(text);
		const portions = parsePositiveField("qty", text).value;
		if (portions) onChange({ portions, lines: createProductionLines(recipe, portions) });
	}

	return (
		<DecimalField
			label={t("header.portions")}
			suffix={formatUnit(recipe.unit)}
			value={typedText ?? formatDecimalInput(document.portions)}
			error={error ? t(`numberErrors.${error}`) : undefined}
			onChangeText={changeText}
			onBlur={() => setTypedText(null)}
			style={styles.column}
		/>
	);
}

const styles = StyleSheet.create({
	column: { flex: 1 },
	moreButton: { marginVertical: -10 },
});
