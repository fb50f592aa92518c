import { useQuery, useQueryClient } from "@tanstack/react-query";

import { invalidateResources } from "../services/cache/queryClient";
import {
	getSetupProgress,
	listAccessCodes,
	listAuditLog,
	listConnections,
	listDevices,
	listEmployees,
	listLocations,
} from "../src/api/generated";
import { useOnlineAction } from "./useOnlineAction";
import { usePagedList } from "./usePagedList";

/** Refetches on every visit, because times such as "last seen" change without a live event. */
function useResource(resource, getResource, relatedResources) {
	return useQuery({
		queryKey: [resource],
		queryFn: async ({ signal }) => (await getResource({ signal })).data,
		staleTime: 0,
		meta: { resources: relatedResources },
	});
}

export const useEmployees = () => useResource("employees", listEmployees, []);
export const useLocations = () => useResource("locations", listLocations, ["stores"]);
export const useConnections = () => useResource("connections", listConnections, []);
export const useDevices = () =>
	useResource("bound-devices", listDevices, ["employees", "locations"]);
export const useAccessCodes = () =>
	useResource("access-codes", listAccessCodes, ["employees", "locations", "bound-devices"]);

export function isSetupComplete(progress) {
	return progress.has_stores && progress.has_items && progress.has_stock_history;
}

/** Stops asking the server once the setup is complete. */
export function useSetupProgress() {
	return useQuery({
		queryKey: ["setup"],
		queryFn: async ({ signal }) => (await getSetupProgress({ signal })).data,
		enabled: ({ state }) => !state.data || !isSetupComplete(state.data),
		meta: { resources: ["stores", "items", "employees", "stock", "documents"] },
	});
}

/** `filters` has the API's `category` and `employee_id`. */
export function useAuditLog(filters) {
	return usePagedList({
		queryKey: ["audit-log", filters],
		fetchPage: (cursor) => listAuditLog({ query: { ...filters, cursor } }),
		staleTime: 0,
	});
}

/**
 * An online-only `action` that has finished only when `resources` are refetched. The caller shows
 * its `error`.
 */
export function useAdministrativeAction(resources, action) {
	const queryClient = useQueryClient();
	return useOnlineAction(action, {
		onSuccess: () => invalidateResources(queryClient, resources),
		onError: undefined,
	});
}
