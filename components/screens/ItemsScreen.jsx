import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useItems } from "../../hooks/useCatalog";
import { useCanImport } from "../../hooks/useImport";
import { useFormat } from "../../src/i18n/useFormat";
import RecordListScreen from "../catalog/RecordListScreen";
import { IconButton, Row } from "../ui";

const getSearchText = ({ name, category }) => `${name} ${category}`;

export default function ItemsScreen({ navigation }) {
	const { t } = useTranslation("catalog");
	const { formatQuantity, formatUnit } = useFormat();
	const { query, itemsById } = useItems();
	const importButton = useCanImport()("items") && (
		<IconButton
			icon="cloud-upload-outline"
			color="accent"
			label={t("analytics:groups.imports")}
			onPress={() => navigation.navigate(ROUTES.spreadsheetImport)}
		/>
	);

	const renderItem = useCallback(
		({ item: { id, name, unit, packs, min_stock } }) => {
			const details = packs.map((pack) => `${pack.name} ${formatQuantity(pack.factor, unit)}`);
			if (min_stock) details.push(t("items.minimum", { qty: formatQuantity(min_stock, unit) }));
			return (
				<Row
					title={name}
					subtitle={details.join(" · ")}
					value={formatUnit(unit)}
					valueColor="secondary"
					hasChevron
					onPress={() => navigation.navigate(ROUTES.itemEditor, { id })}
				/>
			);
		},
		[t, formatQuantity, formatUnit, navigation],
	);

	return (
		<RecordListScreen
			query={query}
			recordsById={itemsById}
			textPrefix="items."
			icon="nutrition-outline"
			getSearchText={getSearchText}
			renderItem={renderItem}
			headerRight={importButton}
			onAdd={() => navigation.navigate(ROUTES.itemEditor)}
		/>
	);
}
