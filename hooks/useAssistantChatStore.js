import AsyncStorage from "@react-native-async-storage/async-storage";
import { useState } from "react";
import { createStore, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useSessionStore } from "../src/stores/useSessionStore";

export const EMPTY_INPUT = { text: "", files: [] };

function createChatStore(employeeId) {
	return createStore(
		persist(() => ({ input: EMPTY_INPUT, unsentMessages: [] }), {
			name: `assistant:${employeeId}`,
			storage: createJSONStorage(() => AsyncStorage),
		}),
	);
}

/**
 * Returns `[state, setState]` for what the server does not have yet: the composer's `input` and
 * `unsentMessages`, latest first. Like the outbox, it is stored per employee and survives a restart.
 */
export function useAssistantChatStore() {
	const [store] = useState(() => createChatStore(useSessionStore.getState().profile.employee.id));
	return [useStore(store), store.setState];
}
