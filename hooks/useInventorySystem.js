import { useQuery, useQueryClient } from "@tanstack/react-query";

import { cacheDocument } from "../services/cache/documentQueries";
import { invalidateResources } from "../services/cache/queryClient";
import {
	confirmPostingOutcome,
	getInventorySettings,
	getInventorySync,
	requestInventorySync,
	saveInventorySettings,
	testInventorySystem,
} from "../src/api/generated";
import { useSessionStore } from "../src/stores/useSessionStore";
import { useOnlineAction } from "./useOnlineAction";

const SYNC_KEY = ["inventory_sync"];
const SETTINGS_KEY = ["inventory_settings"];

export function hasInventorySystem(profile) {
	return Boolean(profile?.facility.connections.includes("iiko"));
}

/** The state of the sync with iiko. In a standalone facility `query.data` is undefined. */
export function useInventorySync() {
	const queryClient = useQueryClient();
	const isConnected = useSessionStore(({ profile }) => hasInventorySystem(profile));
	const query = useQuery({
		queryKey: SYNC_KEY,
		queryFn: async ({ signal }) => (await getInventorySync({ signal })).data,
		enabled: isConnected,
	});
	// The response is not cached: a quick sync may already have announced its end.
	const request = useOnlineAction(async () => {
		await requestInventorySync();
		await queryClient.invalidateQueries({ queryKey: SYNC_KEY });
	});
	return { query: isConnected ? query : { ...query, data: undefined }, request };
}

/** The administrator's settings, and `choicesQuery`, which logs in to iiko to list their values. */
export function useInventorySettings() {
	const queryClient = useQueryClient();
	const query = useQuery({
		queryKey: SETTINGS_KEY,
		queryFn: async ({ signal }) => (await getInventorySettings({ signal })).data,
	});
	const choicesQuery = useQuery({
		queryKey: ["inventory_choices"],
		queryFn: async ({ signal }) => (await testInventorySystem({ signal })).data,
		refetchOnWindowFocus: false,
		refetchOnReconnect: false,
	});
	const saving = useOnlineAction(async (changes) => {
		const { data } = await saveInventorySettings({ body: { ...query.data, ...changes } });
		queryClient.setQueryData(SETTINGS_KEY, data);
	});
	return { query, choicesQuery, saving };
}

/** `mutate(isPosted)` gives the manager's answer about `document` as iiko shows it. */
export function useOutcomeConfirmation(document, options) {
	const queryClient = useQueryClient();
	return useOnlineAction(async (isPosted) => {
		const body = { is_posted: isPosted, version: document.version };
		const { data } = await confirmPostingOutcome({ path: { id: document.id }, body });
		cacheDocument(queryClient, data);
		invalidateResources(queryClient, ["stock", "stocktakes"]);
	}, options);
}
