import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useItems, useStock } from "../../hooks/useCatalog";
import { useFormat } from "../../src/i18n/useFormat";
import { findFactor, findMeasureFactor, listItemUnits } from "../../utils/documents";
import { changeLineFigure, createLineForm, parseLineForm } from "../../utils/lineForm";
import {
	Button,
	Chip,
	ChipBar,
	ConfirmDialog,
	DecimalField,
	Group,
	Inline,
	PickerField,
	SelectField,
	Sheet,
	SwitchRow,
	TextField,
	useSnackbar,
} from "../ui";
import ItemPicker from "./ItemPicker";

const VAT_RATES = ["0", "5", "7", "10", "20", "22"];
const SHORTAGE_REASONS = ["missing", "damaged", "quality", "expired"];

/**
 * Edits a DocumentLine, which is new if it has no `qty`. It is open while mounted, and the caller
 * closes it in `onSave(line)`, `onSaveAndNext(line)`, `onRemove()` and `onClose()`.
 * `hasPrices` adds price, amount and VAT; `canBeShort` the accepted quantity; `storeId` its stock.
 */
export default function LineEditorSheet({
	line,
	hasPrices,
	canBeShort,
	storeId,
	onSave,
	onSaveAndNext,
	onRemove,
	onClose,
}) {
	const { t } = useTranslation("documents");
	const { language, formatUnit, formatQuantity, formatDecimalInput } = useFormat();
	const { showError } = useSnackbar();
	const { itemsById } = useItems();
	const { getStockQty } = useStock();
	const [initialForm] = useState(() => createLineForm(line, language));
	const [form, setForm] = useState(initialForm);
	const [hasSubmitted, setHasSubmitted] = useState(false);
	const [openSheet, setOpenSheet] = useState(null);

	const item = itemsById.get(form.item_id);
	const isNew = !line.qty;
	const result = parseLineForm(form, line);
	const unitName = formatUnit(form.unit || item?.unit);
	const stockQty = item && storeId ? getStockQty(storeId, item.id) : null;
	const changeForm = (changes) => setForm((current) => ({ ...current, ...changes }));

	function getFieldProps(field) {
		const error = hasSubmitted && result.errors?.[field];
		const isFigure = ["qty", "price", "amount"].includes(field);
		return {
			value: form[field],
			error: error ? t(`numberErrors.${error}`) : undefined,
			onChangeText: (text) =>
				isFigure
					? setForm((current) => changeLineFigure(current, field, text))
					: changeForm({ [field]: text }),
		};
	}

	function selectItem(selected) {
		// A supplier's unit describes the printed quantity, so it outlives a change of item.
		const keepsUnit = Boolean(line.raw_text) || findFactor(selected, form.unit) !== null;
		const unit = keepsUnit ? form.unit : selected.unit;
		changeForm({
			item_id: selected.id,
			unit,
			factor: formatDecimalInput(findFactor(selected, unit)),
		});
		setOpenSheet(null);
	}

	async function submitLine(save) {
		setHasSubmitted(true);
		try {
			if (result.line) await save(result.line);
		} catch (error) {
			showError(error);
		}
	}

	const footer = (
		<Inline>
			{onRemove && <Button label={t("line.remove")} variant="danger" onPress={onRemove} />}
			{onSaveAndNext && (
				<Button
					label={t("line.addAndNext")}
					variant="secondary"
					isWide
					onPress={() => submitLine(onSaveAndNext)}
				/>
			)}
			<Button
				label={t(isNew ? "actions.add" : "actions.save")}
				isWide
				onPress={() => submitLine(onSave)}
			/>
		</Inline>
	);
	return (
		<Sheet
			isOpen
			title={isNew && item ? item.name : t("line.title")}
			subtitle={line.raw_text}
			footer={footer}
			onClose={form === initialForm ? onClose : () => setOpenSheet("discard")}
		>
			{!(isNew && item) && (
				<PickerField
					label={t("line.item")}
					value={item?.name}
					onPress={() => setOpenSheet("item")}
				/>
			)}
			<DecimalField
				label={t("line.qty")}
				suffix={unitName}
				hint={stockQty && t("line.available", { qty: formatQuantity(stockQty, item.unit) })}
				autoFocus={isNew || !hasPrices}
				onSubmitEditing={hasPrices ? undefined : () => submitLine(onSave)}
				{...getFieldProps("qty")}
			/>
			{item && (
				<UnitFields
					item={item}
					line={line}
					form={form}
					onChange={changeForm}
					factorProps={getFieldProps("factor")}
				/>
			)}
			{hasPrices && (
				<>
					<DecimalField label={t("line.price")} suffix="₽" {...getFieldProps("price")} />
					<DecimalField label={t("line.amount")} suffix="₽" {...getFieldProps("amount")} />
					<VatField value={form.vat_rate} onChange={(vat_rate) => changeForm({ vat_rate })} />
				</>
			)}
			{canBeShort && (
				<ShortageFields
					form={form}
					unitName={unitName}
					getFieldProps={getFieldProps}
					onChange={changeForm}
				/>
			)}
			{openSheet === "item" && (
				<ItemPicker
					subtitle={line.raw_text}
					storeId={storeId}
					newItem={{ name: line.raw_text, unit: line.unit }}
					onSelect={selectItem}
					onClose={() => setOpenSheet(null)}
				/>
			)}
			<ConfirmDialog
				isOpen={openSheet === "discard"}
				title={t("line.discardTitle")}
				confirmLabel={t("line.discard")}
				cancelLabel={t("line.keepEditing")}
				isDestructive
				onConfirm={onClose}
				onClose={() => setOpenSheet(null)}
			/>
		</Sheet>
	);
}

function UnitFields({ item, line, form, factorProps, onChange }) {
	const { t } = useTranslation("documents");
	const { formatUnit, formatQuantity, formatDecimalInput } = useFormat();
	const options = listItemUnits(item);
	if (line.unit && !options.some(({ unit }) => unit === line.unit)) {
		const factor = line.item_id === item.id ? line.factor : findFactor(item, line.unit);
		options.unshift({ unit: line.unit, factor });
	}
	const selectedUnit = form.unit || item.unit;
	const isPack = (unit) => findMeasureFactor(item, unit) === null;
	const formatOption = ({ unit, factor }) =>
		isPack(unit) && factor
			? `${formatUnit(unit)} · ${formatQuantity(factor, item.unit)}`
			: formatUnit(unit);
	return (
		<>
			{options.length > 1 && (
				<ChipBar>
					{options.map((option) => (
						<Chip
							key={option.unit}
							label={formatOption(option)}
							isSelected={option.unit === selectedUnit}
							onPress={() =>
								onChange({ unit: option.unit, factor: formatDecimalInput(option.factor) })
							}
						/>
					))}
				</ChipBar>
			)}
			{isPack(selectedUnit) && (
				<DecimalField
					label={t("line.factor", { unit: formatUnit(form.unit) })}
					suffix={formatUnit(item.unit)}
					{...factorProps}
				/>
			)}
		</>
	);
}

function VatField({ value, onChange }) {
	const { t } = useTranslation("documents");
	const { formatPercent } = useFormat();
	const rates = value === null || VAT_RATES.includes(value) ? VAT_RATES : [...VAT_RATES, value];
	const options = [
		{ value: null, label: t("line.withoutVat") },
		...rates.map((rate) => ({ value: rate, label: formatPercent(rate) })),
	];
	return <SelectField label={t("line.vat")} options={options} value={value} onChange={onChange} />;
}

function ShortageFields({ form, unitName, getFieldProps, onChange }) {
	const { t } = useTranslation("documents");
	const reasons = SHORTAGE_REASONS.map((reason) => t(`shortage.reasons.${reason}`));
	return (
		<>
			<Group>
				<SwitchRow
					title={t("shortage.title")}
					subtitle={t("shortage.hint")}
					isOn={form.isShort}
					onChange={(isShort) =>
						onChange({ isShort, shortage_reason: form.shortage_reason || reasons[0] })
					}
				/>
			</Group>
			{form.isShort && (
				<>
					<DecimalField
						label={t("shortage.accepted")}
						suffix={unitName}
						autoFocus={form.accepted_qty === ""}
						{...getFieldProps("accepted_qty")}
					/>
					<TextField
						label={t("shortage.reason")}
						maxLength={500}
						{...getFieldProps("shortage_reason")}
					/>
					<ChipBar>
						{reasons.map((reason) => (
							<Chip
								key={reason}
								label={reason}
								isSelected={reason === form.shortage_reason}
								onPress={() => onChange({ shortage_reason: reason })}
							/>
						))}
					</ChipBar>
				</>
			)}
		</>
	);
}
