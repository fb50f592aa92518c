import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useBarcodeLinks } from "../../hooks/useBarcodeLinks";
import { useItems } from "../../hooks/useCatalog";
import { useFormat } from "../../src/i18n/useFormat";
import { formatBarcode, getLinkKey } from "../../utils/barcode/parseBarcode";
import { parsePositiveField } from "../../utils/lineForm";
import ItemPicker from "../modals/ItemPicker";
import { Banner, Button, Chip, ChipBar, DecimalField, Sheet, Text, useSnackbar } from "../ui";

/**
 * Asks for the item and pack quantity of `code` (from `parseBarcode`), and whether to replace an
 * existing link. It is open while mounted, and calls `onLinked(item, packQty)` once that is queued.
 */
export default function LinkBarcodeFlow({ code, onLinked, onClose }) {
	const { t } = useTranslation("barcodes");
	const [item, setItem] = useState(null);
	return (
		<ItemPicker
			title={t("link.title")}
			subtitle={t("link.subtitle", { barcode: formatBarcode(code.gtin) })}
			onSelect={setItem}
			onClose={onClose}
		>
			{item && (
				<PackSheet code={code} item={item} onLinked={onLinked} onClose={() => setItem(null)} />
			)}
		</ItemPicker>
	);
}

function PackSheet({ code, item, onLinked, onClose }) {
	const { t } = useTranslation("barcodes");
	const { formatUnit, formatQuantity, formatDecimalInput } = useFormat();
	const { showError } = useSnackbar();
	const { itemsById } = useItems();
	const { linksByBarcode, saveLink } = useBarcodeLinks();
	const [text, setText] = useState("1");
	const [error, setError] = useState(null);
	const [isSaving, setIsSaving] = useState(false);
	// A whole in-store code that is already linked stays the key, since a scan finds that link first.
	const key = linksByBarcode.has(code.gtin) ? code.gtin : getLinkKey(code, item);
	const currentLink = isSaving ? undefined : linksByBarcode.get(key);
	const currentItem = itemsById.get(currentLink?.item_id);
	const isWeighed = code.weight && item.unit === "kg";

	async function submitLink() {
		const { value: packQty, error: errorCode } = parsePositiveField("qty", text);
		setError(errorCode && t(`documents:numberErrors.${errorCode}`));
		if (!packQty || isSaving) {
			return;
		}
		setIsSaving(true);
		try {
			await saveLink(key, { item, packQty, replace: Boolean(currentLink) });
			await onLinked(item, packQty);
		} catch (cause) {
			setIsSaving(false);
			showError(cause);
		}
	}

	return (
		<Sheet
			isOpen
			title={item.name}
			subtitle={t("link.shared")}
			footer={
				<Button
					label={t(currentLink ? "link.replace" : "link.save")}
					isLoading={isSaving}
					onPress={submitLink}
				/>
			}
			onClose={onClose}
		>
			{currentLink && (
				<Banner
					tone="accent"
					title={t("link.replaceTitle")}
					message={t("errors.barcode_linked", {
						item_name: currentItem?.name,
						pack_qty: currentLink.pack_qty,
						unit: currentItem?.unit,
					})}
				/>
			)}
			{isWeighed ? (
				<Text color="secondary">
					{t("link.weighed", { qty: formatQuantity(code.weight, "kg") })}
				</Text>
			) : (
				<DecimalField
					label={t("link.packQty")}
					suffix={formatUnit(item.unit)}
					value={text}
					error={error}
					onChangeText={setText}
					onSubmitEditing={submitLink}
				/>
			)}
			{!isWeighed && item.packs.length > 0 && (
				<ChipBar>
					{item.packs.map(({ name, factor }) => (
						<Chip
							key={name}
							label={`${name} · ${formatQuantity(factor, item.unit)}`}
							isSelected={text === formatDecimalInput(factor)}
							onPress={() => setText(formatDecimalInput(factor))}
						/>
					))}
				</ChipBar>
			)}
		</Sheet>
	);
}
