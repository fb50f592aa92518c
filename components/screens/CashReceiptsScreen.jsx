import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import {
	useCashReceiptActions,
	useCashReceipts,
	usePersonalLines,
} from "../../hooks/useCashReceipts";
import { useFileSources } from "../../hooks/useFileSources";
import { useAdapters } from "../../src/config/adapters";
import { useFormat } from "../../src/i18n/useFormat";
import { sumDecimals } from "../../utils/amounts";
import { isFiscalCode } from "../../utils/fiscalCode";
import CameraDeniedBanner from "../photoBill/CameraDeniedBanner";
import FileSourceSheet from "../photoBill/FileSourceSheet";
import ListNotice from "../photoBill/ListNotice";
import { hasFailed } from "../photoBill/scanStatus";
import FiscalNumbersSheet from "../receipts/FiscalNumbersSheet";
import ReceiptFileRow from "../receipts/ReceiptFileRow";
import ReceiptRow from "../receipts/ReceiptRow";
import {
	computePurchaseSum,
	hasOnlyPersonalLines,
	isReceiptReady,
	isUnconnected,
} from "../receipts/receiptRules";
import ReceiptSheet from "../receipts/ReceiptSheet";
import BarcodeScanner from "../scanner/BarcodeScanner";
import {
	ActionBar,
	Banner,
	Button,
	EmptyState,
	GroupedList,
	Inline,
	Screen,
	Skeleton,
	useSnackbar,
} from "../ui";

const BARCODE_TYPES = ["qr"];
const MAX_CONFIRMED_COUNT = 200;

/** While `isScanning` the receipts come first, so that a scanned one appears under the viewfinder. */
function groupRows({ files, receipts, isScanning }, t) {
	const unconfirmed = receipts.filter(({ document_id }) => !document_id);
	const filesSection = { title: t("list.files"), data: files };
	const failures = {
		title: t("list.attention"),
		tone: "accent",
		data: unconfirmed.filter(hasFailed),
	};
	const others = {
		title: t("list.receipts"),
		data: unconfirmed.filter((receipt) => !hasFailed(receipt)),
	};
	const drafts = {
		title: t("list.drafts"),
		data: receipts.filter(({ document_id }) => document_id),
	};
	return isScanning
		? [others, failures, filesSection, drafts]
		: [filesSection, failures, others, drafts];
}

export default function CashReceiptsScreen({ navigation }) {
	const { t } = useTranslation("cashReceipts");
	const { formatCurrency } = useFormat();
	const { haptics } = useAdapters();
	const { showMessage, showError } = useSnackbar();
	const { receipts, files, query, refresh } = useCashReceipts();
	const actions = useCashReceiptActions();
	const sources = useFileSources();
	const { personalLines, togglePersonalLine } = usePersonalLines(receipts);
	const [isScanning, setIsScanning] = useState(false);
	// "upload", "type" or the id of a receipt.
	const [openSheet, setOpenSheet] = useState(null);
	const [replacedFile, setReplacedFile] = useState(null);
	const closeSheet = () => setOpenSheet(null);
	const openReceipt = receipts.find(({ id, document_id }) => id === openSheet && !document_id);
	const readyReceipts = receipts
		.filter(
			(receipt) =>
				isReceiptReady(receipt) && !hasOnlyPersonalLines(receipt, personalLines[receipt.id]),
		)
		.slice(0, MAX_CONFIRMED_COUNT);

	function openDocument(id) {
		closeSheet();
		navigation.push(ROUTES.documentEditor, { id });
	}

	async function addScannedCode({ data }) {
		if (!isFiscalCode(data)) {
			haptics.error();
			return showMessage(t("scanner.otherCode"));
		}
		await actions.addCode(data).then(haptics.tick, showError);
	}

	// The system camera cannot share the device with the scanner.
	function chooseFiles(source) {
		setIsScanning(false);
		sources.chooseFiles(source, async (localFiles) => {
			await actions.addFiles(localFiles);
			if (replacedFile) await actions.removeFile(replacedFile);
		});
	}

	function openUpload(fileToReplace) {
		setReplacedFile(fileToReplace);
		setOpenSheet("upload");
	}

	function finishConfirmation(results) {
		const refusal = results.find(({ error }) => error);
		if (refusal) return showError(refusal.error);
		haptics.success();
		setIsScanning(false);
		if (results.length === 1) openDocument(results[0].document_id);
		else showMessage(t("confirmed", { count: results.length }));
	}

	function confirmReceipts(selected) {
		const selections = selected.map(({ id }) => ({ id, excluded_line_indexes: personalLines[id] }));
		actions.confirmation.mutate(selections, { onSuccess: finishConfirmation });
	}

	function renderRow({ item }) {
		if ("file_name" in item) {
			return (
				<ReceiptFileRow
					file={item}
					onRetry={() => actions.retryFile(item)}
					onReplace={() => openUpload(item)}
					onRemove={() => actions.removeFile(item)}
				/>
			);
		}
		return (
			<ReceiptRow
				receipt={item}
				personalCount={personalLines[item.id]?.length}
				onPress={() => (item.document_id ? openDocument(item.document_id) : setOpenSheet(item.id))}
			/>
		);
	}

	const readyCount = readyReceipts.length;
	const readySum = sumDecimals(
		readyReceipts.map((receipt) => computePurchaseSum(receipt, personalLines[receipt.id])),
	);
	const footer = (
		<ActionBar
			{...(readyCount > 0 && {
				summary: t("readyCount", { count: readyCount }),
				total: formatCurrency(readySum),
			})}
		>
			<Inline align="stretch">
				<Button
					label={t(isScanning ? "actions.close" : "sources.scan")}
					icon={isScanning ? "close" : "qr-code-outline"}
					variant={readyCount > 0 || isScanning ? "secondary" : "primary"}
					isWide
					onPress={() => setIsScanning(!isScanning)}
				/>
				<Button
					label={t("sources.upload")}
					variant="secondary"
					isWide
					onPress={() => openUpload(null)}
				/>
				<Button
					label={t("sources.type")}
					variant="secondary"
					isWide
					onPress={() => setOpenSheet("type")}
				/>
			</Inline>
			{readyCount > 0 && (
				<Button
					label={t("confirm", { count: readyCount })}
					isLoading={actions.confirmation.isPending}
					onPress={() => confirmReceipts(readyReceipts)}
				/>
			)}
		</ActionBar>
	);
	return (
		<Screen
			isScrollable={false}
			title={t("sections.cash_receipts")}
			subtitle={isScanning ? t("scanner.hint") : undefined}
			footer={footer}
		>
			{isScanning && (
				<BarcodeScanner
					barcodeTypes={BARCODE_TYPES}
					isPaused={Boolean(openReceipt) || openSheet === "upload" || openSheet === "type"}
					onScan={addScannedCode}
				/>
			)}
			{sources.isCameraDenied && !isScanning && <CameraDeniedBanner />}
			<ListNotice query={query} />
			<GroupedList
				sections={groupRows({ files, receipts, isScanning }, t)}
				renderItem={renderRow}
				onRefresh={refresh}
				ListHeaderComponent={
					!isScanning && readyReceipts.some(isUnconnected) ? (
						<Banner message={t("errors.tax_service_not_connected")} />
					) : undefined
				}
				ListEmptyComponent={
					query.isPending ? (
						<Skeleton rowCount={3} />
					) : (
						!isScanning && (
							<EmptyState
								icon="qr-code-outline"
								tone="success"
								title={t("list.emptyTitle")}
								message={t("list.emptyMessage")}
							/>
						)
					)
				}
			/>
			<FileSourceSheet
				isOpen={openSheet === "upload"}
				title={t("uploadTitle")}
				subtitle={t("uploadHint")}
				onChoose={chooseFiles}
				onClose={closeSheet}
			/>
			<FiscalNumbersSheet
				isOpen={openSheet === "type"}
				onSubmit={actions.addCode}
				onClose={closeSheet}
			/>
			{openReceipt && (
				<ReceiptSheet
					receipt={openReceipt}
					personalIndexes={personalLines[openReceipt.id]}
					isConfirming={actions.confirmation.isPending}
					onToggleLine={(index) => togglePersonalLine(openReceipt.id, index)}
					onConfirm={() => confirmReceipts([openReceipt])}
					onRetry={() => actions.retryReceipt(openReceipt)}
					onRemove={() => {
						closeSheet();
						actions.removeReceipt(openReceipt);
					}}
					onOpenDocument={openDocument}
					onClose={closeSheet}
				/>
			)}
		</Screen>
	);
}
