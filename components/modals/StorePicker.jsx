import { useTranslation } from "react-i18next";

import { useStores } from "../../hooks/useCatalog";
import SearchPicker from "./SearchPicker";
import { OptionSheet } from "../ui";

/** Chooses a store of the bound location. It is open while mounted and calls `onSelect(store)`. */
export default function StorePicker({ title, value, onSelect, onClose }) {
	const { t } = useTranslation("documents");
	const { query, stores, storesById } = useStores();
	const options = stores.map(({ id, name }) => ({ value: id, label: name }));
	const sheetProps = { title: title ?? t("header.store"), onClose };
	if (options.length === 0) {
		return (
			<SearchPicker
				{...sheetProps}
				query={query}
				records={options}
				emptyMessage={t("picker.noStores")}
			/>
		);
	}
	return (
		<OptionSheet
			{...sheetProps}
			isOpen
			options={options}
			value={value}
			onChange={(id) => onSelect(storesById.get(id))}
		/>
	);
}
