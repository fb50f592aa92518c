import { useState } from "react";

import { useItems } from "../../hooks/useCatalog";
import { useDocument, useDraftActions } from "../../hooks/useDrafts";
import { useNewDraft } from "../../hooks/useNewDraft";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { canEditDocument, createLine, isPostingInProgress } from "../../utils/documents";
import DocumentDetail from "../documents/DocumentDetail";
import DocumentPlaceholder, { canShowDocument } from "../documents/DocumentPlaceholder";
import DraftEditor from "../documents/DraftEditor";
import { NoAccessState, Screen } from "../ui";

/**
 * Params: `id`, or `type` with optional `storeId` and `itemId` for a new draft, which is saved on
 * its first edit. A document that cannot be edited, for example once posted, shows its detail.
 */
export default function DocumentEditorScreen({ route, navigation }) {
	const params = route.params ?? {};
	const employee = useSessionStore((session) => session.profile?.employee);
	const { itemsById } = useItems();
	const { updateDraft } = useDraftActions();
	const newDraft = useNewDraft(params);
	const id = params.id ?? newDraft.id;
	const result = useDocument(id, { isEnabled: Boolean(params.id) });
	const [firstLine] = useState(() =>
		itemsById.has(params.itemId) ? createLine(itemsById.get(params.itemId)) : null,
	);

	async function updateDocument(getChanges) {
		await updateDraft(id, getChanges, newDraft);
		if (!params.id) {
			navigation.setParams({ id, type: undefined, storeId: undefined, itemId: undefined });
		}
	}

	if (!employee) return null;
	if (params.id && !canShowDocument(result)) return <DocumentPlaceholder {...result} />;
	const document = result.document ?? newDraft;
	const isEditable =
		document.state === "draft" &&
		document.type !== "stocktake" &&
		!isPostingInProgress(document) &&
		canEditDocument(employee, document);
	if (isEditable) {
		return (
			<DraftEditor
				key={id}
				document={document}
				query={result.query}
				firstLine={firstLine}
				onUpdate={updateDocument}
			/>
		);
	}
	if (params.id) return <DocumentDetail {...result} />;
	return (
		<Screen>
			<NoAccessState />
		</Screen>
	);
}
