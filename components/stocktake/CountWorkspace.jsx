import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStock, useStores } from "../../hooks/useCatalog";
import { useCountActions } from "../../hooks/useCount";
import { useDictation } from "../../hooks/useDictation";
import { useUnresolvedLines } from "../../hooks/useUnresolvedLines";
import { assignItem } from "../../utils/dictation/parseDictation";
import GoodsScanner from "../barcodes/GoodsScanner";
import VoicePanel from "../speech/VoicePanel";
import { ActionBar, ProgressBar, Screen, Stack, useSnackbar } from "../ui";
import CountedList from "./CountedList";
import CountItemSheet from "./CountItemSheet";
import CountSyncBanner from "./CountSyncBanner";
import FinishButton from "./FinishButton";
import ModeTabs from "./ModeTabs";
import StoreItemList from "./StoreItemList";
import UnmappedSheetRows from "./UnmappedSheetRows";
import UnresolvedLines from "./UnresolvedLines";

const MODES = ["voice", "scanner", "list"];
const CountProgress = memo(ProgressBar);

/** Returns the items with stock in the store, by name; they are what a count is expected to cover. */
function useStockedItems(storeId, items) {
	const { balances } = useStock();
	return useMemo(() => {
		const stocked = balances.filter(
			({ store_id, qty }) => store_id === storeId && Number(qty) !== 0,
		);
		const stockedIds = new Set(stocked.map(({ item_id }) => item_id));
		return items.filter(({ id }) => stockedIds.has(id));
	}, [balances, storeId, items]);
}

/** The screen of an open count. `count` comes from `useCount` and `catalog` from `useItems`. */
export default function CountWorkspace({ count, catalog: { items, itemsById }, recountItemId }) {
	const { t } = useTranslation("stocktake");
	const navigation = useNavigation();
	const { showMessage, showError } = useSnackbar();
	const { summary, lines, lastOwnEntry } = count;
	const { storesById } = useStores();
	const { addEntry, undoEntry } = useCountActions(summary.id);
	const unresolved = useUnresolvedLines(summary.store_id);
	const stockedItems = useStockedItems(summary.store_id, items);
	const [mode, setMode] = useState("voice");
	const [sheet, setSheet] = useState(null);

	const linesByItemId = useMemo(() => new Map(lines.map((line) => [line.id, line])), [lines]);
	const uncountedItems = useMemo(
		() => stockedItems.filter(({ id }) => !linesByItemId.has(id)),
		[stockedItems, linesByItemId],
	);

	async function addRemovableEntry(item, fields) {
		const entry = await addEntry(item, fields);
		return () => undoEntry(entry, item);
	}

	const { speech, options, forgetLastLine } = useDictation({
		items,
		documentType: "stocktake",
		getPriorityItems: () => [...uncountedItems, ...stockedItems],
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
	const undo = useCallback(
		async (entry) => {
			const item = itemsById.get(entry.item_id);
			forgetLastLine();
			await undoEntry(entry, item).catch(showError);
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
	const nextItem =
		mode === "list" && shownSheet
			? uncountedItems[uncountedItems.indexOf(shownSheet.item) + 1]
			: undefined;

	function closeSheet(followingItem) {
		setSheet(followingItem ? { item: followingItem } : null);
		if (recountItemId) {
			navigation.setParams({ itemId: undefined });
		}
	}

	async function addTypedEntry(fields, { opensNext }) {
		forgetLastLine();
		await addEntry(shownSheet.item, fields);
		if (shownSheet.unresolvedLine) {
			unresolved.removeLine(shownSheet.unresolvedLine.id);
		}
		closeSheet(opensNext ? nextItem : null);
	}

	const expectedCount = lines.length + uncountedItems.length;
	const progressText = t("count.progress", { counted: lines.length, count: expectedCount });
	const participants =
		count.participantCount > 1 && t("participants", { count: count.participantCount });
	const hasAttention = unresolved.lines.length > 0 || summary.unmapped_line_count > 0;
	const listProps = {
		lastOwnEntry,
		onOpenItem: openItem,
		onUndo: undo,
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
				{summary.unmapped_line_count > 0 && <UnmappedSheetRows summary={summary} />}
			</Stack>
		) : undefined,
	};
	return (
		<Screen
			isScrollable={false}
			title={t("count.title", { store: storesById.get(summary.store_id)?.name ?? "" })}
			subtitle={[progressText, participants].filter(Boolean).join(" · ")}
			headerRight={<FinishButton id={summary.id} unresolved={unresolved} />}
			toolbar={
				<>
					<CountProgress
						progress={lines.length / Math.max(expectedCount, 1)}
						label={progressText}
					/>
					<CountSyncBanner queuedCount={count.queuedCount} />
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
					linesByItemId={linesByItemId}
					{...listProps}
				/>
			) : (
				<CountedList mode={mode} lines={lines} itemsById={itemsById} {...listProps} />
			)}
			{shownSheet && (
				<CountItemSheet
					item={shownSheet.item}
					line={linesByItemId.get(shownSheet.item.id)}
					spokenText={shownSheet.unresolvedLine?.raw_text}
					hasNext={Boolean(nextItem)}
					onAdd={addTypedEntry}
					onUndo={undo}
					onClose={() => closeSheet(null)}
				/>
			)}
		</Screen>
	);
}
