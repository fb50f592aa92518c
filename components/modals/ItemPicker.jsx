import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useItems, useStock } from "../../hooks/useCatalog";
import { zItemInput, zUnit } from "../../src/api/generated/zod.gen";
import { useFormat } from "../../src/i18n/useFormat";
import { normalizeSearchText } from "../../utils/search";
import { Button, SegmentedControl, Sheet, Text, TextField, useSnackbar } from "../ui";
import SearchPicker from "./SearchPicker";

/**
 * Searches the catalogue and creates items, offline too. It is open while mounted, and the caller
 * closes it in `onSelect(item)`. `storeId` adds that store's stock; `newItem` (`{ name?, unit? }`)
 * prefills the creation form.
 */
export default function ItemPicker({ title, storeId, newItem, onSelect, children, ...props }) {
	const { t } = useTranslation("documents");
	const { formatQuantity, formatUnit } = useFormat();
	const { query, items } = useItems();
	const { getStockQty } = useStock();
	const [newName, setNewName] = useState(null);

	function getRowProps({ id, name, category, unit }) {
		const qty = storeId ? getStockQty(storeId, id) : null;
		return {
			title: name,
			subtitle: category,
			value: qty === null ? formatUnit(unit) : formatQuantity(qty, unit),
			valueColor: Number(qty) > 0 ? "text" : "secondary",
		};
	}

	return (
		<SearchPicker
			title={title ?? t("picker.itemTitle")}
			query={query}
			records={items}
			getRowProps={getRowProps}
			emptyMessage={t("picker.noItems")}
			createLabel={t("picker.newItem")}
			onCreate={(name) => setNewName(name || (newItem?.name ?? ""))}
			onSelect={onSelect}
			{...props}
		>
			{newName !== null && (
				<NewItemSheet
					initialName={newName}
					initialUnit={newItem?.unit}
					onClose={() => setNewName(null)}
					onCreated={(item) => {
						setNewName(null);
						onSelect(item);
					}}
				/>
			)}
			{children}
		</SearchPicker>
	);
}

function NewItemSheet({ initialName, initialUnit, onCreated, onClose }) {
	const { t } = useTranslation("documents");
	const { formatUnit } = useFormat();
	const { showError } = useSnackbar();
	const { items, createItem } = useItems();
	const [name, setName] = useState(initialName);
	const [unit, setUnit] = useState(zUnit.options.includes(initialUnit) ? initialUnit : "kg");
	const [error, setError] = useState(null);

	async function saveItem() {
		const fields = { name: name.trim(), unit };
		if (!zItemInput.safeParse(fields).success) {
			return setError(t(fields.name ? "picker.nameTooLong" : "fields.required"));
		}
		const existing = items.find(
			(item) => item.unit === unit && normalizeSearchText(item.name) === normalizeSearchText(name),
		);
		onCreated(existing ?? (await createItem(fields)));
	}

	return (
		<Sheet
			isOpen
			title={t("picker.newItem")}
			footer={<Button label={t("picker.createItem")} onPress={() => saveItem().catch(showError)} />}
			onClose={onClose}
		>
			<TextField
				label={t("picker.name")}
				value={name}
				error={error}
				autoFocus={!initialName}
				onChangeText={setName}
			/>
			<Text variant="captionStrong" color="secondary">
				{t("picker.stockUnit")}
			</Text>
			<SegmentedControl
				options={zUnit.options.map((value) => ({ value, label: formatUnit(value) }))}
				value={unit}
				onChange={setUnit}
			/>
		</Sheet>
	);
}
