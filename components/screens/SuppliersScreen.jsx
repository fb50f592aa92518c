import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useSuppliers } from "../../hooks/useCatalog";
import RecordListScreen from "../catalog/RecordListScreen";
import { Row } from "../ui";

const getSearchText = ({ name, tax_id }) => `${name} ${tax_id}`;

export default function SuppliersScreen({ navigation }) {
	const { t } = useTranslation("catalog");
	const { query, suppliersById } = useSuppliers();
	const renderItem = useCallback(
		({ item: { id, name, tax_id } }) => (
			<Row
				icon="business-outline"
				tone="info"
				title={name}
				subtitle={tax_id ? t("documents:taxId", { taxId: tax_id }) : t("suppliers.noTaxId")}
				hasChevron
				onPress={() => navigation.navigate(ROUTES.supplierEditor, { id })}
			/>
		),
		[t, navigation],
	);
	return (
		<RecordListScreen
			query={query}
			recordsById={suppliersById}
			textPrefix="suppliers."
			icon="business-outline"
			getSearchText={getSearchText}
			renderItem={renderItem}
			onAdd={() => navigation.navigate(ROUTES.supplierEditor)}
		/>
	);
}
