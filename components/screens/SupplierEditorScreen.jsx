import { useTranslation } from "react-i18next";

import { useSuppliers } from "../../hooks/useCatalog";
import { useSaveSupplier } from "../../hooks/useCatalogEditing";
import { useForm } from "../../hooks/useForm";
import { createSupplierForm, parseSupplierForm } from "../catalog/catalogForms";
import FormScreen from "../catalog/FormScreen";
import RecordPlaceholder from "../catalog/RecordPlaceholder";
import { Banner, Group, SwitchRow, TextField } from "../ui";

/** Param `id` edits a supplier; without it the screen creates one. */
export default function SupplierEditorScreen({ route }) {
	const { t } = useTranslation("catalog");
	const { query, suppliersById } = useSuppliers();
	const id = route.params?.id;
	if (id && !suppliersById.has(id))
		return <RecordPlaceholder title={t("suppliers.title")} query={query} />;
	return <SupplierEditor key={id} supplier={suppliersById.get(id)} suppliersById={suppliersById} />;
}

function SupplierEditor({ supplier, suppliersById }) {
	const { t } = useTranslation("catalog");
	const mutation = useSaveSupplier(supplier?.id);
	const otherSuppliers = [...suppliersById.values()].filter((other) => other !== supplier);
	const form = useForm(
		() => createSupplierForm(supplier),
		(values) => parseSupplierForm(values, supplier, otherSuppliers),
	);
	const isReadOnly = Boolean(supplier?.external_id);
	return (
		<FormScreen
			title={supplier?.name ?? t("suppliers.add")}
			form={form}
			mutation={mutation}
			isReadOnly={isReadOnly}
		>
			{isReadOnly && <Banner message={t("suppliers.external")} />}
			<TextField
				label={t("name")}
				readOnly={isReadOnly}
				autoFocus={!supplier}
				{...form.getFieldProps("name")}
			/>
			<TextField
				label={t("documents:picker.taxId")}
				hint={t("documents:picker.taxIdHint")}
				inputMode="numeric"
				readOnly={isReadOnly}
				{...form.getFieldProps("tax_id")}
			/>
			{supplier && !isReadOnly && (
				<Group>
					<SwitchRow
						title={t("archived")}
						subtitle={t("suppliers.archivedHint")}
						isOn={form.values.is_archived}
						onChange={(isOn) => form.setValue("is_archived", isOn)}
					/>
				</Group>
			)}
		</FormScreen>
	);
}
