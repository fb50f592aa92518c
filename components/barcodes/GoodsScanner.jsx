import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useBarcodeLinks } from "../../hooks/useBarcodeLinks";
import { useItems } from "../../hooks/useCatalog";
import { useAdapters } from "../../src/config/adapters";
import { useFormat } from "../../src/i18n/useFormat";
import { useNetworkStore } from "../../src/stores/useNetworkStore";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { REPEAT_INTERVAL_MS } from "../../utils/barcode/createRepeatFilter";
import { GOODS_BARCODE_TYPES, parseBarcode } from "../../utils/barcode/parseBarcode";
import BarcodeScanner from "../scanner/BarcodeScanner";
import { Banner, Stack, useSnackbar } from "../ui";
import LinkBarcodeFlow from "./LinkBarcodeFlow";

/** How long an unknown code waits for a link that a colleague may just have made. */
const LINK_REFRESH_TIMEOUT_MS = 1500;

/** A marked package shows both an EAN and a DataMatrix, and the camera can read one after the other. */
function isOtherCodeOfPackage(code, last) {
	return (
		last?.code.barcode === code.barcode &&
		Boolean(last.code.serial) !== Boolean(code.serial) &&
		Date.now() - last.scannedAt < 2 * REPEAT_INTERVAL_MS
	);
}

/**
 * Scans goods and links unknown codes. `onGoods({ item, qty, isWeight })` stores one package, with
 * `qty` in the item's unit, and resolves to the function that removes it again.
 */
export default function GoodsScanner({ onGoods, isPaused, viewfinderStyle }) {
	const { t } = useTranslation("barcodes");
	const { formatQuantity } = useFormat();
	const { haptics } = useAdapters();
	const { showError } = useSnackbar();
	const weightLayout = useSessionStore(
		(session) => session.profile?.facility.weight_barcode_layout,
	);
	const { itemsById } = useItems();
	const { query, linksByBarcode } = useBarcodeLinks();
	const [lastScan, setLastScan] = useState(null);
	const [refusal, setRefusal] = useState(null);
	const [linking, setLinking] = useState(null);
	const countedPackages = useRef(new Set());

	async function findLink({ gtin, barcode }) {
		const findIn = (links) => links.get(gtin) ?? links.get(barcode);
		if (findIn(linksByBarcode) || !useNetworkStore.getState().isOnline) {
			return findIn(linksByBarcode);
		}
		const timeout = new Promise((resolve) => setTimeout(resolve, LINK_REFRESH_TIMEOUT_MS));
		const result = await Promise.race([query.refetch(), timeout]);
		return findIn(new Map(result?.data?.map((link) => [link.barcode, link])));
	}

	async function acceptPackage(code, item, packQty) {
		const isWeight = Boolean(code.weight) && item.unit === "kg";
		const qty = isWeight ? code.weight : packQty;
		const remove = await onGoods({ item, qty, isWeight });
		if (code.serial) {
			countedPackages.current.add(code.barcode + code.serial);
		}
		setRefusal(null);
		setLastScan({ code, item, qty, remove, scannedAt: Date.now() });
	}

	async function handleScan(scan) {
		const code = parseBarcode(scan, weightLayout);
		if (isOtherCodeOfPackage(code, lastScan)) {
			return;
		}
		const isRepeated = code.serial && countedPackages.current.has(code.barcode + code.serial);
		if (code.error || isRepeated) {
			haptics.error();
			setRefusal(
				isRepeated
					? { reason: "repeated", scan, key: code.barcode + code.serial }
					: { reason: code.error },
			);
			return;
		}
		const link = await findLink(code);
		const item = itemsById.get(link?.item_id);
		if (item) {
			await acceptPackage(code, item, link.pack_qty);
		} else {
			haptics.error();
			setLinking({ code });
		}
	}

	function countAgain() {
		countedPackages.current.delete(refusal.key);
		handleScan(refusal.scan).catch(showError);
	}

	async function finishLinking(item, packQty) {
		await linking.remove?.();
		await acceptPackage(linking.code, item, packQty);
		setLinking(null);
	}

	return (
		<Stack gap="sm">
			{refusal && (
				<Banner
					tone="error"
					message={t(`scanner.${refusal.reason}`)}
					{...(refusal.scan && { actionLabel: t("actions.add"), onPress: countAgain })}
				/>
			)}
			{lastScan && !refusal && (
				<Banner
					tone="success"
					message={`${lastScan.item.name} · ${formatQuantity(lastScan.qty, lastScan.item.unit, { isSigned: true })}`}
					actionLabel={t("scanner.relink")}
					onPress={() => setLinking(lastScan)}
				/>
			)}
			<BarcodeScanner
				barcodeTypes={GOODS_BARCODE_TYPES}
				style={viewfinderStyle}
				isPaused={isPaused || linking !== null}
				onScan={(scan) => handleScan(scan).catch(showError)}
			/>
			{linking && (
				<LinkBarcodeFlow
					code={linking.code}
					onLinked={finishLinking}
					onClose={() => setLinking(null)}
				/>
			)}
		</Stack>
	);
}
