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
import { createLine } from "../../utils/documents";
import { applyScan, toDocumentLine } from "../../utils/stocktake/directNoteLines";
import GoodsScanner from "../barcodes/GoodsScanner";
import DocumentLineList from "../documents/DocumentLineList";
import ItemPicker from "../modals/ItemPicker";
import LineEditorSheet from "../modals/LineEditorSheet";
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
	const [editedLine, setEditedLine] = useState(null);
	const closePicker = () => setOpenPicker(null);

	async function update(getChanges) {
		await updateDraft(newDraft.id, getChanges, { ...newDraft, source: mode });
		setIsStarted(true);
	}
	const updateLines = (change) => update(({ lines }) => ({ lines: change(lines) }));
	const removeLine = ({ id }) => updateLines((lines) => lines.filter((line) => line.id !== id));
	const saveLine = (line) =>
		updateLines((lines) =>
			lines.some(({ id }) => id === line.id)
				? lines.map((other) => (other.id === line.id ? line : other))
				: [line, ...lines],
		);

	const { speech, forgetLastLine } = useDictation({
		items,
		documentType: "direct_note",
		async onLine(dictated) {
			const line = toDocumentLine(dictated);
			await saveLine(line);
			haptics.tick();
			return () => removeLine(line);
		},
	});

	async function addScan(scan) {
		const apply = (sign) =>
			updateLines((lines) => applyScan(lines, scan, { sign, packName: t("barcodes:packName") }));
		await apply(1);
		haptics.tick();
		return () => apply(-1);
	}

	function mapLine(line) {
		forgetLastLine();
		if (Number(line.qty) === 0) {
			setEditedLine({ ...line, qty: null });
		} else {
			saveLine(line).catch(showError);
		}
	}

	async function finishEditing(change) {
		forgetLastLine();
		await change;
		setEditedLine(null);
		closePicker();
	}

	function selectParty(field, { id }) {
		closePicker();
		update(() => ({ [field]: id })).catch(showError);
	}

	function finish() {
		showMessage(t("note.saved"));
		navigation.replace(ROUTES.documentEditor, { id: document.id });
	}

	const lineSheet = editedLine && (
		<LineEditorSheet
			key={editedLine.id}
			line={editedLine}
			hasPrices
			onSave={(line) => finishEditing(saveLine(line))}
			onRemove={
				openPicker ? undefined : () => finishEditing(removeLine(editedLine)).catch(showError)
			}
			onClose={() => setEditedLine(null)}
		/>
	);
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
					isPaused={Boolean(editedLine || openPicker)}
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
				<Button label={t("note.save")} isDisabled={document.lines.length === 0} onPress={finish} />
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
					onPress={() => setOpenPicker("item")}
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
				onChangeLine={mapLine}
				onEditLine={setEditedLine}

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
			{openPicker === "item" ? (
				<ItemPicker onSelect={(item) => setEditedLine(createLine(item))} onClose={closePicker}>
					{lineSheet}
				</ItemPicker>
			) : (
				lineSheet
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	total: { flex: 1, gap: 0 },
	viewfinder: { minHeight: 130 },
});
