import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStores } from "../../hooks/useCatalog";
import { useCountActions } from "../../hooks/useCount";
import { useDictation } from "../../hooks/useDictation";
import { useUnresolvedLines } from "../../hooks/useUnresolvedLines";
import { assignItem } from "../../utils/dictation/parseDictation";
import GoodsScanner from "../barcodes/GoodsScanner";
import VoicePanel from "../speech/VoicePanel";
import { ActionBar, Screen, Stack, useSnackbar } from "../ui";
import CountedList from "./CountedList";
import CountItemSheet from "./CountItemSheet";
import { CountProgressBar, CountSubtitle } from "./CountProgress";
import CountSyncBanner from "./CountSyncBanner";
import FinishButton from "./FinishButton";
import ModeTabs from "./ModeTabs";
import StoreItemList from "./StoreItemList";
import UnmappedSheetRows from "./UnmappedSheetRows";
import UnresolvedLines from "./UnresolvedLines";

const MODES = ["voice", "scanner", "list"];

/**
 * The screen of the open count `id`, inside a CountProvider. It reads none of the count's figures,
 * so an entry does not render it again.
 */
export default memo(function CountWorkspace({
	id,
	storeId,
	startedAt,
	hasUnmappedRows,
	items,
	itemsById,
	stockedItems,
	recountItemId,
}) {
	const { t } = useTranslation("stocktake");
	const navigation = useNavigation();
	const { showMessage, showError } = useSnackbar();
	const { storesById } = useStores();
	const { addEntry, undoEntry, getCountedItemIds } = useCountActions(id);
	const unresolved = useUnresolvedLines(storeId);
	const [mode, setMode] = useState("voice");
	const [sheet, setSheet] = useState(null);

	async function addRemovableEntry(item, fields) {
		const entry = await addEntry(item, fields);
		return () => undoEntry(entry, item);
	}

	const { speech, options, forgetLastLine } = useDictation({
		items,
		documentType: "stocktake",
		getPriorityItems() {
			const countedIds = getCountedItemIds();
			return [...stockedItems.filter((item) => !countedIds.has(item.id)), ...stockedItems];
		},
		async onLine(line) {
			if (!line.problem) {
				return addRemovableEntry(itemsById.get(line.item_id), line);
			}
			const lineId = unresolved.addLine(line);
			return () => unresolved.removeLine(lineId);
		},
	});

	async function resolveLine(line, item) {
		forgetLastLine();
		const assigned = assignItem(line, item, options);
		if (assigned.problem) {
			setSheet({ item, unresolvedLine: line });
			return;
		}
		await addEntry(item, { ...assigned, counted_at: line.counted_at });
		unresolved.removeLine(line.id);
	}

	const openItem = useCallback((item) => setSheet({ item }), []);
	const undoWithRestore = useCallback(
		async (entry) => {
			const item = itemsById.get(entry.item_id);
			forgetLastLine();
			try {
				await undoEntry(entry, item);
			} catch (error) {
				showError(error);
				return;
			}
			showMessage(t("count.undone", { item: item?.name, qty: entry.qty, unit: item?.unit }), {
				label: t("count.restore"),
				onPress: () => addEntry(item, entry).catch(showError),
			});
		},
		[itemsById, forgetLastLine, undoEntry, addEntry, showMessage, showError, t],
	);

	const stopListening = speech.stop;
	const changeMode = useCallback(
		(nextMode) => {
			stopListening();
			setMode(nextMode);
		},
		[stopListening],
	);

	const shownSheet =
		sheet ?? (itemsById.has(recountItemId) ? { item: itemsById.get(recountItemId) } : null);

	function closeSheet(nextItem) {
		setSheet(nextItem ? { item: nextItem } : null);
		if (recountItemId) {
			navigation.setParams({ itemId: undefined });
		}
	}

	async function addTypedEntry(fields, nextItem) {
		forgetLastLine();
		await addEntry(shownSheet.item, fields);
		if (shownSheet.unresolvedLine) {
			unresolved.removeLine(shownSheet.unresolvedLine.id);
		}
		closeSheet(nextItem);
	}

	const hasAttention = unresolved.lines.length > 0 || hasUnmappedRows;
	const listProps = {
		onOpenItem: openItem,
		onUndo: undoWithRestore,
		header: hasAttention ? (
			<Stack>
				<UnresolvedLines
					lines={unresolved.lines}
					onResolve={(line, item) => resolveLine(line, item).catch(showError)}
					onDismiss={(lineId) => {
						forgetLastLine();
						unresolved.removeLine(lineId);
					}}
				/>
				{hasUnmappedRows && <UnmappedSheetRows id={id} startedAt={startedAt} />}
			</Stack>
		) : undefined,
	};
	return (
		<Screen
			isScrollable={false}
			title={t("count.title", { store: storesById.get(storeId)?.name ?? "" })}
			subtitle={<CountSubtitle />}
			headerRight={<FinishButton id={id} unresolved={unresolved} />}
			toolbar={
				<>
					<CountProgressBar label={t("title")} />
					<CountSyncBanner stocktakeId={id} />
					<ModeTabs modes={MODES} value={mode} onChange={changeMode} />
				</>
			}
			footer={
				mode !== "list" && (
					<ActionBar isTall>
						{mode === "voice" ? (
							<VoicePanel
								speech={speech}
								example={t("count.example")}
								idleHint={t("count.idleHint")}
							/>
						) : (
							<GoodsScanner
								isPaused={shownSheet !== null}
								onGoods={({ item, qty }) => addRemovableEntry(item, { qty })}
							/>
						)}
					</ActionBar>
				)
			}
		>
			{mode === "list" ? (
				<StoreItemList
					items={items}
					stockedItems={stockedItems}

					{...listProps}
				/>
			) : (
				<CountedList mode={mode} itemsById={itemsById} {...listProps} />
			)}
			{shownSheet && (
				<CountItemSheet
					item={shownSheet.item}

					spokenText={shownSheet.unresolvedLine?.raw_text}
					offersNext={mode === "list"}
					onAdd={addTypedEntry}
					onUndo={undoWithRestore}
					onClose={() => closeSheet(null)}
				/>
			)}
		</Screen>
	);
});
