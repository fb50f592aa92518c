import { memo, useMemo } from "react";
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
import { areRowPropsEqual } from "./areRowPropsEqual";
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
		const isIssued = storeId && line.item_id && line.kind !== "output" && line.kind !== "trim_loss";
		return (
			<DocumentLine
				line={line}
				item={itemsById.get(line.item_id)}
				hasPrices={isPurchase(document)}
				availableQty={isIssued ? getStockQty(storeId, line.item_id) : null}
				issuedQty={issuedQuantities.get(line.item_id)}
				hasPriceRise={Boolean(getPriceRise(line))}
				isUnchecked={document.state === "draft" && isLineUnchecked(line)}
				onChange={onChangeLine}
				onEdit={line.kind === "output" ? undefined : onEditLine}
			/>
		);
	}

	return <GroupedList sections={sections} renderItem={renderLine} {...listProps} />;
}

const DocumentLine = memo(function DocumentLine({
	line,
	hasPriceRise,
	isUnchecked,
	onChange,
	onEdit,
	...rowProps
}) {
	const { t } = useTranslation("photoBill");
	const editLine = onEdit && (() => onEdit(line));
	if (onChange && isLineUnmapped(line)) {
		return <LineMappingCard line={line} onChange={onChange} onEdit={editLine} />;
	}
	const pills = [
		hasPriceRise && <PriceRisePill key="price" line={line} />,
		isUnchecked && <Pill key="unchecked" tone="accent" label={t("warnings.unchecked")} />,
	].filter(Boolean);
	return (
		<LineRow line={line} onPress={editLine} {...rowProps}>
			{pills.length > 0 && pills}
		</LineRow>
	);
}, areRowPropsEqual);
