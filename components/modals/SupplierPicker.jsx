import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSuppliers } from "../../hooks/useCatalog";
import { zSupplierInput } from "../../src/api/generated/zod.gen";
import { isValidTaxId } from "../../utils/taxId";
import { Button, Sheet, TextField, useSnackbar } from "../ui";
import SearchPicker from "./SearchPicker";

const getSearchText = ({ name, tax_id }) => `${name} ${tax_id}`;

/**
 * Searches suppliers by name or tax id and creates them, offline too. It is open while mounted,
 * and the caller closes it in `onSelect(supplier)`.
 */
export default function SupplierPicker({ onSelect, onClose }) {
	const { t } = useTranslation("documents");
	const { query, suppliers } = useSuppliers();
	const [newName, setNewName] = useState(null);
	return (
		<SearchPicker
			title={t("header.supplier_id")}
			query={query}
			records={suppliers}
			getSearchText={getSearchText}
			getRowProps={({ name, tax_id }) => ({
				title: name,
				subtitle: tax_id && t("taxId", { taxId: tax_id }),
			})}
			emptyMessage={t("picker.noSuppliers")}
			createLabel={t("picker.newSupplier")}
			onCreate={setNewName}
			onSelect={onSelect}
			onClose={onClose}
		>
			{newName !== null && (
				<NewSupplierSheet
					initialName={newName}
					onCreated={onSelect}
					onClose={() => setNewName(null)}
				/>
			)}
		</SearchPicker>
	);
}

function NewSupplierSheet({ initialName, onCreated, onClose }) {
	const { t } = useTranslation("documents");
	const { showError } = useSnackbar();
	const { suppliers, createSupplier } = useSuppliers();
	const [name, setName] = useState(initialName);
	const [taxId, setTaxId] = useState("");
	const [errors, setErrors] = useState({});

	async function saveSupplier() {
		const fields = { name: name.trim(), tax_id: taxId.replace(/\s/g, "") };
		if (!zSupplierInput.shape.name.safeParse(fields.name).success) {
			return setErrors({ name: t(fields.name ? "picker.nameTooLong" : "fields.required") });
		}
		if (fields.tax_id && !isValidTaxId(fields.tax_id)) {
			return setErrors({ taxId: t("picker.invalidTaxId") });
		}
		const existing = suppliers.find(({ tax_id }) => tax_id !== "" && tax_id === fields.tax_id);
		onCreated(existing ?? (await createSupplier(fields)));
	}

	return (
		<Sheet
			isOpen
			title={t("picker.newSupplier")}
			footer={
				<Button
					label={t("picker.createSupplier")}
					onPress={() => saveSupplier().catch(showError)}
				/>
			}
			onClose={onClose}
		>
			<TextField
				label={t("picker.name")}
				value={name}
				error={errors.name}
				autoFocus={!name}
				onChangeText={setName}
			/>
			<TextField
				label={t("picker.taxId")}
				hint={t("picker.taxIdHint")}
				inputMode="numeric"
				value={taxId}
				error={errors.taxId}
				onChangeText={setTaxId}
			/>
		</Sheet>
	);
}
