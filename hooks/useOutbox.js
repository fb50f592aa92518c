import { useShallow } from "zustand/react/shallow";

import { useOutboxStore } from "../src/stores/useOutboxStore";

/** Returns the signed-in employee's queue; see `openOutbox`. */
export function useOutbox() {
	return useOutboxStore((state) => state.outbox);
}

/** Returns the waiting and refused operations of the given kinds, oldest first. */
export function useQueuedOperations(...kinds) {
	return useOutboxStore(
		useShallow((state) => state.operations.filter(({ op }) => kinds.includes(op))),
	);
}
