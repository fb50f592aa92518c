import { randomUUID } from "expo-crypto";
import { useMemo, useState } from "react";

import { createDraftInput } from "../services/draftService";
import { useSessionStore } from "../src/stores/useSessionStore";
import { CREATABLE_TYPES, hasSourceStore, isPurchase, toLocalDocument } from "../utils/documents";
import { useStores } from "./useCatalog";
import { useDocumentList } from "./useDrafts";

/** The employee's latest document of `type`, else a colleague's, else for a purchase any purchase. */
function findPreviousDocument(documents, type, employeeId) {
	const sameType = documents.filter((document) => document.type === type);
	return (
		sameType.find(({ created_by }) => created_by === employeeId) ??
		sameType[0] ??
		(isPurchase({ type }) ? documents.find(isPurchase) : undefined)
	);
}

/** The stores of `previous`, or the location's only store. */
function chooseDefaultStores({ type, storeId }, stores, previous) {
	const findStoreId = (id) =>
		(stores.length === 1 ? stores[0] : stores.find((store) => store.id === id))?.id;
	const fromId = hasSourceStore({ type })
		? findStoreId(storeId ?? previous?.store_from_id)
		: undefined;
	const toId = type === "consumption" ? undefined : findStoreId(previous?.store_to_id);
	return {
		store_from_id: fromId,
		store_to_id: type === "transfer" && toId === fromId ? undefined : toId,
	};
}

/** Returns an empty draft of `type` that is not saved anywhere yet; its id is stable. */
export function useNewDraft({ type: requestedType, storeId }) {
	const [type] = useState(
		[...CREATABLE_TYPES, "direct_note"].includes(requestedType) ? requestedType : "receipt",
	);
	const [{ id, input }] = useState(() => ({ id: randomUUID(), input: createDraftInput({ type }) }));
	const employeeId = useSessionStore((session) => session.profile?.employee.id);
	const { stores } = useStores();
	const { documents } = useDocumentList();
	const previous = findPreviousDocument(documents, type, employeeId);
	return useMemo(
		() =>
			toLocalDocument(id, {
				...input,
				...chooseDefaultStores({ type, storeId }, stores, previous),
			}),
		[id, input, type, storeId, stores, previous],
	);
}
