import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../src/i18n/useFormat";
import { useSessionStore } from "../../src/stores/useSessionStore";
import {
	appendPack,
	evaluateExpression,
	formatExpression,
	hasOperator,
	pressKey,
} from "../../utils/stocktake/expression";
import {
	Button,
	Chip,
	ChipBar,
	Figure,
	Group,
	IconButton,
	Inline,
	Row,
	Sheet,
	Text,
	useSnackbar,
} from "../ui";
import { useCountFigures } from "./CountProvider";
import Keypad from "./Keypad";

/**
 * An item's entries above a keypad. It is open while mounted, and the caller closes it or changes
 * `item` in `onAdd({ qty, qty_expr }, nextItem?)`. With `offersNext` a second button passes
 * the next uncounted item.
 */
export default function CountItemSheet({ item, spokenText, offersNext, onAdd, onUndo, onClose }) {
	const { t } = useTranslation("stocktake");
	const { formatQuantity } = useFormat();
	const { linesByItemId, uncountedItems } = useCountFigures();
	const line = linesByItemId.get(item.id);
	const nextItem = offersNext ? uncountedItems[uncountedItems.indexOf(item) + 1] : undefined;
	const countedText = line
		? t("sheet.counted", { qty: formatQuantity(line.qty, item.unit) })
		: t("sheet.uncounted");
	return (
		<Sheet
			isOpen
			title={item.name}
			subtitle={spokenText ? t("speech.quoted", { text: spokenText }) : countedText}
			footer={<Calculator key={item.id} item={item} nextItem={nextItem} onAdd={onAdd} />}
			onClose={onClose}
		>
			{line && (
				<Group>
					{[...line.entries].reverse().map((entry) => (
						<EntryRow key={entry.id} entry={entry} item={item} onUndo={onUndo} />
					))}
				</Group>
			)}
		</Sheet>
	);
}

function EntryRow({ entry, item, onUndo }) {
	const { t } = useTranslation("stocktake");
	const { language, formatQuantity, formatTime } = useFormat();
	const employeeId = useSessionStore((session) => session.profile?.employee.id);
	const quantity = formatQuantity(entry.qty, item.unit);
	return (
		<Row
			title={
				entry.qty_expr ? `${formatExpression(entry.qty_expr, language)} = ${quantity}` : quantity
			}
			subtitle={`${entry.created_by === employeeId ? t("sheet.you") : entry.author_name} · ${formatTime(entry.counted_at)}`}
			accessory={
				<IconButton
					icon="arrow-undo-outline"
					color="accent"
					label={t("sheet.undo", { qty: quantity })}
					onPress={() => onUndo(entry)}
				/>
			}
		/>
	);
}

function Calculator({ item, nextItem, onAdd }) {
	const { t } = useTranslation("stocktake");
	const { language, formatNumber, formatUnit, formatQuantity } = useFormat();
	const { showError } = useSnackbar();
	const [expression, setExpression] = useState("");
	const [isSaving, setIsSaving] = useState(false);
	const handleKey = useCallback((key) => setExpression((current) => pressKey(current, key)), []);
	const result = evaluateExpression(expression);
	const isInvalid = expression !== "" && !result;

	function addResult(itemToOpen) {
		setIsSaving(true);
		onAdd(result, itemToOpen).catch((error) => {
			setIsSaving(false);
			showError(error);
		});
	}

	const text = formatExpression(expression, language);
	const isSum = hasOperator(expression);
	const buttonProps = { isWide: true, isDisabled: !result || isSaving };
	return (
		<>
			<Inline gap="md" aria-live="polite" style={styles.display}>
				<Text
					color={isInvalid ? "error" : "secondary"}
					variant="subheading"
					isNumeric
					style={styles.expression}
				>
					{isSum ? `${text} ${isInvalid ? t("sheet.invalid") : "="}` : ""}
				</Text>
				<Figure
					variant="display"
					value={isSum ? formatNumber(result?.qty) : text || "0"}
					unit={formatUnit(item.unit)}
					color={result ? "text" : "secondary"}
				/>
			</Inline>
			{item.packs.length > 0 && (
				<ChipBar>
					{item.packs.map(({ name, factor }) => (
						<Chip
							key={name}
							label={`× ${name} · ${formatQuantity(factor, item.unit)}`}
							onPress={() => setExpression(appendPack(expression, factor))}
						/>
					))}
				</ChipBar>
			)}
			<Keypad onKey={handleKey} />
			<Inline>
				<Button
					label={t("actions.add")}
					variant={nextItem ? "secondary" : "primary"}
					onPress={() => addResult()}
					{...buttonProps}
				/>
				{nextItem && (
					<Button
						label={t("sheet.addAndNext")}
						onPress={() => addResult(nextItem)}
						{...buttonProps}
					/>
				)}
			</Inline>
		</>
	);
}

const styles = StyleSheet.create({
	display: { minHeight: 44 },
	expression: { flex: 1, textAlign: "right" },
});
