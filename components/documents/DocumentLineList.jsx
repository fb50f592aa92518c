import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useItems, useStock } from "../../hooks/useCatalog";
import { usePriceRise } from "../../hooks/usePriceRise";
import {
	hasSourceStore,
	isLineUnchecked,
	isLineUnmapped,
	isPurchase,
	sumIssuedQuantities,
} from "../../utils/documents";
import { PriceRisePill } from "../analytics/PriceRisePill";
import { GroupedList, Pill } from "../ui";
import LineMappingCard from "./LineMappingCard";
import LineRow from "./LineRow";

function groupLines({ type, lines }, t) {
	const mapped = lines.filter((line) => !isLineUnmapped(line));
	const inputTitle = t(type === "production" ? "lineSections.ingredients" : "lineSections.goods");
	return [
		{ title: t("lineSections.attention"), tone: "accent", data: lines.filter(isLineUnmapped) },
		{ title: t("lineSections.output"), data: mapped.filter(({ kind }) => kind === "output") },
		{ title: inputTitle, data: mapped.filter(({ kind }) => kind !== "output") },
	];
}

/**
 * The lines of `document`, those that need attention first. With `onChangeLine` and `onEditLine`
 * they can be mapped and edited. Other props go to GroupedList.
 */
export default function DocumentLineList({ document, onChangeLine, onEditLine, ...listProps }) {
	const { t } = useTranslation("documents");
	const { itemsById } = useItems();
	const { getStockQty } = useStock();
	const getPriceRise = usePriceRise({
		isEnabled: isPurchase(document) && document.state === "draft",
	});
	const sections = useMemo(() => groupLines(document, t), [document, t]);
	const issuedQuantities = useMemo(() => sumIssuedQuantities(document), [document]);
	const storeId = document.state !== "posted" && hasSourceStore(document) && document.store_from_id;

	function renderLine({ item: line }) {
		const onEdit = onEditLine && line.kind !== "output" ? () => onEditLine(line) : undefined;
		if (onChangeLine && isLineUnmapped(line)) {
			return <LineMappingCard line={line} onChange={onChangeLine} onEdit={onEdit} />;
		}
		const isIssued = storeId && line.item_id && line.kind !== "output" && line.kind !== "trim_loss";
		const pills = [
			getPriceRise(line) && <PriceRisePill key="price" line={line} />,
			document.state === "draft" && isLineUnchecked(line) && (
				<Pill key="unchecked" tone="accent" label={t("photoBill:doubts.unchecked")} />
			),
		].filter(Boolean);
		return (
			<LineRow
				line={line}
				item={itemsById.get(line.item_id)}
				hasPrices={isPurchase(document)}
				availableQty={isIssued ? getStockQty(storeId, line.item_id) : null}
				issuedQty={issuedQuantities.get(line.item_id)}
				onPress={onEdit}
			>
				{pills.length > 0 && pills}
			</LineRow>
		);
	}

	return <GroupedList sections={sections} renderItem={renderLine} {...listProps} />;
}
