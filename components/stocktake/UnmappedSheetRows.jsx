import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useItems } from "../../hooks/useCatalog";
import { useCountActions } from "../../hooks/useCount";
import { useOnlineAction } from "../../hooks/useOnlineAction";
import { cacheDocument, createDocumentQuery } from "../../services/cache/documentQueries";
import { getDocument, saveDocument } from "../../src/api/generated";
import { computeLine } from "../../utils/amounts";
import { isLineUnmapped, toDocumentInput } from "../../utils/documents";
import LineMappingCard from "../documents/LineMappingCard";
import { Button, Group } from "../ui";

/** The rows of an imported count sheet that match no item. A mapped row becomes an entry. */
export default function UnmappedSheetRows({ id, startedAt }) {
	const { t } = useTranslation("stocktake");
	const queryClient = useQueryClient();
	const { itemsById } = useItems();
	const { addEntry } = useCountActions(id);
	const { data: document } = useQuery(createDocumentQuery(id));
	const [editedLines, setEditedLines] = useState({});

	const settling = useOnlineAction(async (line) => {
		// Every entry changes the document's version, so the cached copy cannot be the base.
		const { data: current } = await getDocument({ path: { id } });
		const lines = current.lines.filter((other) => other.id !== line.id);
		const { data: saved } = await saveDocument({
			path: { id },
			body: toDocumentInput({ ...current, lines }),
		});
		cacheDocument(queryClient, saved);
		if (!isLineUnmapped(line) && lines.length < current.lines.length) {
			await addEntry(itemsById.get(line.item_id), {
				qty: computeLine(line).stock_qty,
				counted_at: startedAt,
			});
		}
	});

	function changeLine(line) {
		if (isLineUnmapped(line)) {
			setEditedLines({ ...editedLines, [line.id]: line });
		} else {
			settling.mutate(line);
		}
	}

	return (
		<Group title={t("count.sheetRows")} tone="accent">
			{document?.lines.filter(isLineUnmapped).map((line) => (
				<View key={line.id}>
					<LineMappingCard line={editedLines[line.id] ?? line} onChange={changeLine} />
					<Button
						variant="quiet"
						label={t("count.skipRow")}
						onPress={() => settling.mutate(line)}
					/>
				</View>
			))}
		</Group>
	);
}
