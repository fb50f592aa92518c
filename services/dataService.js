import AsyncStorage from "@react-native-async-storage/async-storage";
import {
	focusManager,
	InfiniteQueryObserver,
	onlineManager,
	QueryObserver,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { useNetworkStore } from "../src/stores/useNetworkStore";
import { useOutboxStore } from "../src/stores/useOutboxStore";
import { useSessionStore } from "../src/stores/useSessionStore";
import {
	itemsQuery,
	recipesQuery,
	stockQuery,
	storesQuery,
	suppliersQuery,
} from "./cache/catalogQueries";
import { createDocumentListQuery, prefetchDocuments } from "./cache/documentQueries";
import { invalidateResources } from "./cache/queryClient";
import { clearPersistedQueries, persistQueries } from "./cache/queryPersistence";
import { observeCountQueries } from "./cache/stocktakeQueries";
import { getApiUrl } from "./httpService";
import { connectLiveUpdates } from "./liveService";
import { operationHandlers } from "./outbox/operations";
import { openOutbox } from "./outbox/outbox";
import { subscribeToSessionEnd } from "./sessionEvents";
import { refreshProfile } from "./sessionService";

const OFFLINE_QUERIES = [itemsQuery, suppliersQuery, storesQuery, stockQuery, recipesQuery];

/** Keeps what must work offline fetched, whether or not a screen shows it. */
function observeOfflineQueries(queryClient) {
	const documentList = new InfiniteQueryObserver(queryClient, createDocumentListQuery());
	return [
		...OFFLINE_QUERIES.map((query) => new QueryObserver(queryClient, query).subscribe(() => {})),
		documentList.subscribe(({ data, isSuccess, isFetching }) => {
			if (isSuccess && !isFetching) prefetchDocuments(queryClient, data.pages[0].items);
		}),
	];
}

function connectQueries(queryClient, outbox) {
	return connectLiveUpdates({
		url: getApiUrl("/live").replace(/^http/, "ws"),
		getToken: () => useSessionStore.getState().token,
		onChange(resources) {
			if (resources.includes("profile")) refreshProfile();
			invalidateResources(queryClient, resources);
		},
		onReady() {
			refreshProfile();
			outbox.flush();
			queryClient.invalidateQueries();
		},
		onRejected: refreshProfile,
	});
}

/**
 * Restores the signed-in employee's cache and outbox, and keeps both in step with the server.
 * Resolves, without waiting for the network, to the function that stops all of it.
 */
export async function startDataSync({ queryClient, adapters }) {
	const { employee, facility, location } = useSessionStore.getState().profile;
	const ownerId = `${facility.id}:${employee.id}`;
	const storage = AsyncStorage;
	let isActive = true;
	let disconnect = null;

	const outbox = await openOutbox({
		storage,
		ownerId,
		handlers: operationHandlers,
		context: { queryClient, adapters },
		createId: randomUUID,
		onChange: (operations) => isActive && useOutboxStore.setState({ operations }),
	});
	const stopPersisting = await persistQueries({
		queryClient,
		storage,
		ownerId: `${ownerId}:${location.id}`,
	});
	useOutboxStore.setState({ outbox });

	// A phone suspends a background app and drops its socket without an event, so it is reopened.
	function updateConnection() {
		const { isOnline } = useNetworkStore.getState();
		onlineManager.setOnline(isOnline);
		outbox.setOnline(isOnline);
		disconnect?.();
		disconnect = isOnline && focusManager.isFocused() ? connectQueries(queryClient, outbox) : null;
	}
	updateConnection();

	const subscriptions = [
		stopPersisting,
		...observeOfflineQueries(queryClient),
		...observeCountQueries(queryClient, employee.sections),
		useNetworkStore.subscribe((state, previous) => {
			if (state.isOnline !== previous.isOnline) updateConnection();
		}),
		focusManager.subscribe(updateConnection),
	];

	function stop() {
		isActive = false;
		outbox.setOnline(false);
		disconnect?.();
		subscriptions.forEach((unsubscribe) => unsubscribe());
	}

	// This listener outlives `stop`, because the screens unmount before the event is published.
	const unsubscribeFromSessionEnd = subscribeToSessionEnd(async ({ reason }) => {
		unsubscribeFromSessionEnd();
		stop();
		if (reason === "expired") return;
		// A write that is still queued would put a result back after the erasure.
		await stopPersisting();
		await clearPersistedQueries(storage);
	});
	return stop;
}
