import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ROUTES } from "../../constants/routes";
import { useItems } from "../../hooks/useCatalog";
import { useDictation } from "../../hooks/useDictation";
import { useDocumentNames } from "../../hooks/useDocumentNames";
import { useDocument, useDraftActions } from "../../hooks/useDrafts";
import { useNewDraft } from "../../hooks/useNewDraft";
import { useAdapters } from "../../src/config/adapters";
import { useFormat } from "../../src/i18n/useFormat";
import { applyScan, toDocumentLine } from "../../utils/stocktake/directNoteLines";
import GoodsScanner from "../barcodes/GoodsScanner";
import DocumentLineList from "../documents/DocumentLineList";
import { useLineEditor } from "../documents/useLineEditor";
import StorePicker from "../modals/StorePicker";
import SupplierPicker from "../modals/SupplierPicker";
import VoicePanel from "../speech/VoicePanel";
import ModeTabs from "../stocktake/ModeTabs";
import {
	ActionBar,
	Button,
	Chip,
	ChipBar,
	EmptyState,
	IconButton,
	Inline,
	Screen,
	Stack,
	Text,
	useSnackbar,
} from "../ui";

const MODES = ["voice", "scanner"];

/** A delivery without paperwork, dictated or scanned. The draft is saved on every change. */
export default function DirectNoteScreen({ navigation }) {
	const { t } = useTranslation("stocktake");
	const { formatCurrency } = useFormat();
	const { haptics } = useAdapters();
	const { showMessage, showError } = useSnackbar();
	const { items } = useItems();
	const { updateDraft } = useDraftActions();
	const newDraft = useNewDraft({ type: "direct_note" });
	const [isStarted, setIsStarted] = useState(false);
	const document = useDocument(newDraft.id, { isEnabled: isStarted }).document ?? newDraft;
	const names = useDocumentNames()(document);
	const [mode, setMode] = useState("voice");
	const [openPicker, setOpenPicker] = useState(null);
	const closePicker = () => setOpenPicker(null);

	async function updateNote(getChanges) {
		await updateDraft(newDraft.id, getChanges, { ...newDraft, source: mode });
		setIsStarted(true);
	}
	const updateLines = (change) => updateNote(({ lines }) => ({ lines: change(lines) }));

	const { speech, forgetLastLine } = useDictation({
		items,
		documentType: "direct_note",
		async onLine(dictated) {
			const line = toDocumentLine(dictated);
			await updateLines((lines) => [line, ...lines]);
			haptics.tick();
			return () => updateLines((lines) => lines.filter(({ id }) => id !== line.id));
		},
	});

	const lineEditor = useLineEditor({
		document,
		newLineIndex: 0,
		onUpdate(getChanges) {
			forgetLastLine();
			return updateNote(getChanges);
		},
	});

	async function addScan(scan) {
		const countPackage = (sign) =>
			updateLines((lines) => applyScan(lines, scan, { sign, packName: t("barcodes:packName") }));
		await countPackage(1);
		haptics.tick();
		return () => countPackage(-1);
	}

	function selectParty(field, { id }) {
		closePicker();
		updateNote(() => ({ [field]: id })).catch(showError);
	}

	function finishNote() {
		showMessage(t("note.saved"));
		navigation.replace(ROUTES.documentEditor, { id: document.id });
	}

	const footer = (
		<ActionBar isTall>
			{mode === "voice" ? (
				<VoicePanel
					speech={speech}
					buttonSize={64}
					example={t("note.example")}
					idleHint={t("note.idleHint")}
				/>
			) : (
				<GoodsScanner
					isPaused={lineEditor.isOpen || openPicker !== null}
					onGoods={addScan}
					viewfinderStyle={styles.viewfinder}
				/>
			)}

			<Inline gap="md">
				<Stack style={styles.total}>
					<Text variant="caption" color="secondary">
						{t("documents:lineCount", { count: document.lines.length })}
					</Text>
					<Text variant="heading" isNumeric>
						{formatCurrency(document.total)}
					</Text>
				</Stack>
				<Button
					label={t("note.save")}
					isDisabled={document.lines.length === 0}
					onPress={finishNote}
				/>
			</Inline>
		</ActionBar>
	);
	return (
		<Screen
			isScrollable={false}
			title={t("note.title")}
			subtitle={t("note.subtitle")}
			headerRight={
				<IconButton
					icon="add"
					color="accent"
					label={t("documents:editor.addItem")}
					onPress={lineEditor.startAdding}
				/>
			}
			toolbar={
				<>
					<ModeTabs
						modes={MODES}
						value={mode}
						onChange={(nextMode) => {
							speech.stop();
							setMode(nextMode);
						}}
					/>
					<ChipBar>
						<Chip
							hasChevron
							icon="business-outline"
							label={names.supplier?.name ?? t("documents:header.supplier_id")}
							isSelected={Boolean(names.supplier)}
							onPress={() => setOpenPicker("supplier")}
						/>
						<Chip
							hasChevron
							icon="cube-outline"
							label={names.storeTo || t("documents:header.store")}
							isSelected={Boolean(names.storeTo)}
							onPress={() => setOpenPicker("store")}
						/>
					</ChipBar>
				</>
			}
			footer={footer}
		>
			<DocumentLineList
				document={document}
				onChangeLine={lineEditor.changeLine}
				onEditLine={lineEditor.editLine}
				ListEmptyComponent={
					<EmptyState
						icon={mode === "voice" ? "mic-outline" : "barcode-outline"}
						tone="marking"
						title={t("note.emptyTitle")}
						message={t(`note.empty.${mode}`)}
					/>
				}
			/>
			{openPicker === "supplier" && (
				<SupplierPicker
					onSelect={(supplier) => selectParty("supplier_id", supplier)}
					onClose={closePicker}
				/>
			)}
			{openPicker === "store" && (
				<StorePicker
					value={document.store_to_id}
					onSelect={(store) => selectParty("store_to_id", store)}
					onClose={closePicker}
				/>
			)}
			{lineEditor.sheets}
		</Screen>
	);
}

const styles = StyleSheet.create({
	total: { flex: 1, gap: 0 },
	viewfinder: { minHeight: 130 },
});
