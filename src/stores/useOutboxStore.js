import { create } from "zustand";

/** The signed-in employee's outbox and its queue. Only `services/dataService` writes this store. */
export const useOutboxStore = create(() => ({ outbox: null, operations: [] }));
