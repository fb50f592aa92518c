import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../src/config/adapters";
import { createLine, isPurchase, MAX_LINE_COUNT } from "../../utils/documents";
import ItemPicker from "../modals/ItemPicker";
import LineEditorSheet from "../modals/LineEditorSheet";
import { useSnackbar } from "../ui";

function upsertLine(lines, line, index = lines.length) {
	if (lines.some(({ id }) => id === line.id)) {
		return lines.map((other) => (other.id === line.id ? line : other));
	}
	return [...lines.slice(0, index), line, ...lines.slice(index)];
}

/**
 * Adds, edits and removes the lines of a draft through `onUpdate(getChanges)`. The caller renders
 * `sheets`. `firstLine` opens in the line editor at once. A new line goes to `newLineIndex`, or last.
 * `editLine` and `changeLine` keep their identity, for memoized rows.
 */
export function useLineEditor({ document, firstLine, newLineIndex, onUpdate }) {
	const { t } = useTranslation("documents");
	const { haptics } = useAdapters();
	const { showMessage, showError } = useSnackbar();
	const [editedLine, setEditedLine] = useState(firstLine ?? null);
	const [isAdding, setIsAdding] = useState(false);
	const onUpdateRef = useRef(onUpdate);

	useEffect(() => {
		onUpdateRef.current = onUpdate;
	});

	const saveLine = useCallback(
		(line, index) =>
			onUpdateRef.current(({ lines }) => ({ lines: upsertLine(lines, line, index) })),
		[],
	);

	const changeLine = useCallback(
		(line) => {
			// A dictated or recognised line can lack its quantity, which is then asked for.
			if (Number(line.qty) === 0) setEditedLine({ ...line, qty: null });
			else saveLine(line).catch(showError);
		},
		[saveLine, showError],
	);

	async function finishLine(line, { keepsAdding }) {
		await saveLine(line, newLineIndex);
		haptics.tick();
		setEditedLine(null);
		setIsAdding(keepsAdding && document.lines.length + 1 < MAX_LINE_COUNT);
	}

	async function removeLine(index) {
		const line = document.lines[index];
		await onUpdate(({ lines }) => ({ lines: lines.filter(({ id }) => id !== line.id) }));
		setEditedLine(null);
		showMessage(t("editor.lineRemoved"), {
			label: t("actions.undo"),
			onPress: () => saveLine(line, index).catch(showError),
		});
	}

	function startAdding() {
		if (document.lines.length >= MAX_LINE_COUNT) showError({ code: "too_many_lines" });
		else setIsAdding(true);
	}

	const editedIndex = editedLine ? document.lines.findIndex(({ id }) => id === editedLine.id) : -1;
	const lineSheet = editedLine && (
		<LineEditorSheet
			key={editedLine.id}
			line={editedLine}
			hasPrices={isPurchase(document)}
			canBeShort={document.type === "receipt"}
			storeId={document.store_from_id}
			onSave={(line) => finishLine(line, { keepsAdding: false })}
			{...(editedIndex < 0
				? { onSaveAndNext: (line) => finishLine(line, { keepsAdding: true }) }
				: { onRemove: () => removeLine(editedIndex).catch(showError) })}
			onClose={() => setEditedLine(null)}
		/>
	);
	return {
		startAdding,
		editLine: setEditedLine,
		changeLine,
		isOpen: isAdding || editedLine !== null,
		sheets: isAdding ? (
			<ItemPicker
				storeId={document.store_from_id}
				onSelect={(item) =>
					setEditedLine(createLine(item, { vat_rate: document.lines.at(-1)?.vat_rate }))
				}
				onClose={() => setIsAdding(false)}
			>
				{lineSheet}
			</ItemPicker>
		) : (
			lineSheet
		),
	};
}
