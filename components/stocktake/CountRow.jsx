import { memo } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../src/i18n/useFormat";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { MISSING_VALUE } from "../../utils/formatNumber";
import { formatExpression, hasOperator } from "../../utils/stocktake/expression";
import { Figure, IconButton, Row } from "../ui";

const MAX_EXPRESSION_LENGTH = 60;

/** An item with its count `line`, if it has one. `undoableEntry` highlights it and adds Undo. */
export default memo(function CountRow({ item, line, undoableEntry, onOpenItem, onUndo }) {
	const { t } = useTranslation("stocktake");
	const { language, formatNumber, formatUnit } = useFormat();
	const employeeId = useSessionStore((session) => session.profile?.employee.id);

	function getSubtitle() {
		if (!line) {
			return item.category;
		}
		if (hasOperator(line.expression)) {
			const tail =
				line.expression.length > MAX_EXPRESSION_LENGTH
					? `…${line.expression.slice(-MAX_EXPRESSION_LENGTH).replace(/^[^+]*/, "")}`
					: line.expression;
			return `${formatExpression(tail, language)} = ${formatNumber(line.qty)}`;
		}
		const [{ created_by, author_name }] = line.entries;
		return created_by === employeeId ? undefined : t("count.countedBy", { name: author_name });
	}

	return (
		<Row
			title={item.name}
			subtitle={getSubtitle()}
			isHighlighted={Boolean(undoableEntry)}
			value={
				<Figure
					value={line ? formatNumber(line.qty) : MISSING_VALUE}
					unit={formatUnit(item.unit)}
					color={line ? "text" : "secondary"}
				/>
			}
			accessory={
				undoableEntry && (
					<IconButton
						icon="arrow-undo-outline"
						color="accent"
						label={t("count.undoLast")}
						onPress={() => onUndo(undoableEntry)}
					/>
				)
			}
			onPress={() => onOpenItem(item)}
		/>
	);
});
