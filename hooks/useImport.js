import { useQuery, useQueryClient } from "@tanstack/react-query";

import { invalidateResources } from "../services/cache/queryClient";
import { createUploadOptions } from "../services/httpService";
import { importItems, importSales } from "../src/api/generated";
import { useAdapters } from "../src/config/adapters";
import { useCanOpenRoute } from "../src/config/routeAccess";
import { useSessionStore } from "../src/stores/useSessionStore";
import { IMPORT_ROUTES } from "../utils/analytics/imports";
import { useOnlineAction } from "./useOnlineAction";

const IMPORT_FUNCTIONS = { sales: importSales, items: importItems };

/** Returns `canImport(kind)`. A connected facility gets its items and sales from the inventory system. */
export function useCanImport() {
	const canOpenRoute = useCanOpenRoute();
	const isConnected = useSessionStore(({ profile }) =>
		profile?.facility.connections.includes("iiko"),
	);
	return (kind) => !isConnected && canOpenRoute(IMPORT_ROUTES[kind]);
}

/**
 * Checks `file` whenever it or the request's `parameters` change. `saving.mutate(moreParameters)`
 * imports it. A repeated import replaces the first, so a lost response is safe to retry.
 */
export function useImport(kind, file, parameters) {
	const { files } = useAdapters();
	const queryClient = useQueryClient();

	async function sendFile(moreParameters) {
		const options = await createUploadOptions(files, file);
		return (
			await IMPORT_FUNCTIONS[kind]({ query: { ...parameters, ...moreParameters }, ...options })
		).data;
	}

	const preview = useQuery({
		queryKey: ["import-preview", kind, file, parameters],
		queryFn: () => sendFile({ is_preview: true }),
		enabled: Boolean(file && parameters.store_id),
		gcTime: 0,
		staleTime: Infinity,
		meta: { isTransient: true },
	});
	const saving = useOnlineAction(sendFile, {
		onSuccess: () => {
			invalidateResources(queryClient, ["items", "stock", "documents", "reports"]);
		},
		// The screen shows the error.
		onError: undefined,
	});
	return { preview, saving };
}
