import { useTranslation } from "react-i18next";

import { useItems } from "../../hooks/useCatalog";
import { useFormat } from "../../src/i18n/useFormat";
import { Button, GroupedList, Pill, Row } from "../ui";

function buildSections({ summary, differences, uncounted, late_entries }, t) {
	const isDraft = summary.state === "draft";
	const needsRecount = (row) => isDraft && row.has_moved;
	const others = differences.filter((row) => !needsRecount(row));
	const createSection = (name, kind, rows, tone) => ({
		title: `${t(`review.sections.${name}`)} · ${rows.length}`,
		tone,
		data: rows.map((row) => ({ id: row.id ?? row.item_id, kind, row })),
	});
	return [
		createSection("late", "late", late_entries, "error"),
		createSection("recount", "difference", differences.filter(needsRecount), "accent"),
		createSection(
			"differences",
			"difference",
			others.filter(({ qty }) => Number(qty) !== 0),
		),
		createSection("uncounted", "uncounted", uncounted),
		createSection(
			"matches",
			"difference",
			others.filter(({ qty }) => Number(qty) === 0),
		),
	];
}

/**
 * The rows of a StocktakeReview. `actions` holds those of `openItem(itemId)`, `zeroItem(itemId)`,
 * `includeEntry(entry)` and `dismissEntry(entry)` that the employee may use now.
 */
export default function ReviewList({ review, actions, ...listProps }) {
	const { t } = useTranslation("stocktake");
	const { itemsById } = useItems();

	function renderRow({ item: { kind, row } }) {
		const RowOfKind = ROWS[kind];
		return (
			<RowOfKind
				row={row}
				item={itemsById.get(row.item_id) ?? { name: t("count.newItem") }}
				actions={actions}
			/>
		);
	}

	return <GroupedList sections={buildSections(review, t)} renderItem={renderRow} {...listProps} />;
}

function DifferenceRow({ row, item, actions: { openItem } }) {
	const { t } = useTranslation("stocktake");
	const { formatQuantity, formatNumber, formatCurrency } = useFormat();
	const isMatch = Number(row.qty) === 0;
	const pills = [
		row.has_moved && (
			<Pill key="moved" tone="accent" icon="swap-horizontal" label={t("review.moved")} />
		),
		row.is_estimated && <Pill key="estimated" tone="info" label={t("review.estimated")} />,
		row.has_no_cost && !isMatch && <Pill key="noCost" label={t("review.noCost")} />,
	].filter(Boolean);
	const figures = isMatch
		? { value: formatQuantity(row.counted_qty, item.unit) }
		: {
				subtitle: t("review.figures", {
					counted: formatNumber(row.counted_qty),
					book: formatNumber(row.book_qty),
				}),
				value: formatCurrency(row.value, { isSigned: true }),
				valueColor: Number(row.qty) < 0 ? "error" : "success",
				valueCaption: formatQuantity(row.qty, item.unit, { isSigned: true }),
			};
	return (
		<Row title={item.name} onPress={openItem && (() => openItem(row.item_id))} {...figures}>
			{pills.length > 0 && pills}
		</Row>
	);
}

function UncountedRow({ row, item, actions: { openItem, zeroItem } }) {
	const { t } = useTranslation("stocktake");
	const { formatQuantity, formatCurrency } = useFormat();
	return (
		<Row
			title={item.name}
			subtitle={t("review.book", {
				qty: formatQuantity(row.qty, item.unit),
				value: formatCurrency(row.stock_value),
			})}
			onPress={openItem && (() => openItem(row.item_id))}
			accessory={
				zeroItem && (
					<Button
						variant="link"
						label={t("review.zero")}
						aria-label={t("review.zeroItem", { item: item.name })}
						onPress={() => zeroItem(row.item_id)}
					/>
				)
			}
		/>
	);
}

function LateRow({ row, item, actions: { includeEntry, dismissEntry } }) {
	const { t } = useTranslation("stocktake");
	const { formatQuantity, formatDateTime } = useFormat();
	const action = includeEntry ?? dismissEntry;
	return (
		<Row
			title={`${item.name} · ${formatQuantity(row.qty, item.unit)}`}
			subtitle={`${row.author_name} · ${formatDateTime(row.counted_at)}`}
			accessory={
				action && (
					<Button
						variant="link"
						label={t(includeEntry ? "review.include" : "review.dismiss")}
						onPress={() => action(row)}
					/>
				)
			}
		/>
	);
}

const ROWS = { difference: DifferenceRow, uncounted: UncountedRow, late: LateRow };
