import { useReportContext } from "../../hooks/useReport";
import {
	describeDaysLeft,
	describeEntryDetails,
	describeEntryTitle,
	describeRow,
	formatField,
	getRowName,
} from "../../utils/analytics/describeReport";
import { getClassColor, getFieldType, REPORT_KINDS } from "../../utils/analytics/reportKinds";
import { DOCUMENT_ICONS } from "../documents/documentStyle";
import { Row, Text } from "../ui";

const EXTERNAL_ICON = { icon: "sync-outline", tone: "neutral" };
const SALE_ICON = { icon: "cash-outline", tone: "success" };

/** A row of a report of `kind`. Its value is the column that the table is sorted by, if that is a figure. */
export function ReportRow({ kind, row, sortField, onPress }) {
	const context = useReportContext();
	const { mainField, captionField } = REPORT_KINDS[kind];
	const field =
		sortField && getFieldType(sortField) !== "text" && sortField !== captionField
			? sortField
			: mainField;
	return (
		<Row
			leading={
				row.class && (
					<Text variant="subheading" color={getClassColor(row.class)}>
						{row.class}
					</Text>
				)
			}
			title={getRowName(row, context)}
			subtitle={describeRow(kind, row, context)}
			value={formatField(row, field, context, { isShort: !field.endsWith("price") })}
			valueColor={row[field] < 0 ? "error" : "text"}
			valueCaption={describeCaption(row, captionField, context)}
			onPress={onPress}
		/>
	);
}

function describeCaption(row, field, context) {
	if (row[field] === undefined) return undefined;
	if (field === "days_left") {
		return row.days_left < 1
			? describeDaysLeft(row.days_left, context)
			: context.t("daysLeft.short", { count: Math.round(row.days_left) });
	}
	const text = formatField(row, field, context, { isShort: true });
	return field === "margin" ? context.t("report.margin", { amount: text }) : text;
}

/** A caption with a price needs the width that the icon would take. */
function getIconProps({ kind, type, price }, isMovement) {
	if (price && !isMovement) return null;
	return kind === "sale" ? SALE_ICON : (DOCUMENT_ICONS[type] ?? EXTERNAL_ICON);
}

/** A document of a report. `isMovement` leads with its signed quantity instead of its amount. */
export function EntryRow({ entry, unit, isMovement, onPress }) {
	const context = useReportContext();
	const { format } = context;
	const details = describeEntryDetails(entry, context);
	const qty = entry.qty && format.formatQuantity(entry.qty, unit, { isSigned: isMovement });
	const figureProps = isMovement
		? { value: qty, valueColor: entry.qty > 0 ? "success" : "text" }
		: {
				value: format.formatCurrency(entry.amount, { digits: 0 }),
				valueCaption: entry.price
					? `${format.formatNumber(entry.qty)} × ${format.formatMoney(entry.price)}`
					: qty,
			};
	return (
		<Row
			{...getIconProps(entry, isMovement)}
			title={describeEntryTitle(entry, context)}
			subtitle={[format.formatRelativeDay(entry.occurred_at), details].filter(Boolean).join(" · ")}
			onPress={onPress}
			{...figureProps}
		/>
	);
}
