import { useState } from "react";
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
 * `sheets`. `firstLine` opens in the line editor at once.
 */
export function useLineEditor({ document, firstLine, onUpdate }) {
	const { t } = useTranslation("documents");
	const { haptics } = useAdapters();
	const { showMessage, showError } = useSnackbar();
	const [editedLine, setEditedLine] = useState(firstLine ?? null);
	const [isAdding, setIsAdding] = useState(false);

	const saveLine = (line, index) =>
		onUpdate(({ lines }) => ({ lines: upsertLine(lines, line, index) }));

	async function finishLine(line, { keepsAdding }) {
		await saveLine(line);
		haptics.tick();
		setEditedLine(null);
		setIsAdding(keepsAdding && document.lines.length + 1 < MAX_LINE_COUNT);
	}

	async function removeLine(line) {
		const index = document.lines.findIndex(({ id }) => id === line.id);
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

	const lineSheet = editedLine && (
		<LineEditorSheet
			key={editedLine.id}
			line={editedLine}
			hasPrices={isPurchase(document)}
			canBeShort={document.type === "receipt"}
			storeId={document.store_from_id}
			onSave={(line) => finishLine(line, { keepsAdding: false })}
			onSaveAndNext={editedLine.qty ? undefined : (line) => finishLine(line, { keepsAdding: true })}
			onRemove={editedLine.qty ? () => removeLine(editedLine).catch(showError) : undefined}
			onClose={() => setEditedLine(null)}
		/>
	);
	return {
		startAdding,
		editLine: setEditedLine,
		changeLine: (line) => saveLine(line).catch(showError),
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
