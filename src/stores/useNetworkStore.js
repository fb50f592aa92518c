import { create } from "zustand";

/** Mirrors `adapters.network`. A server that does not answer leaves `isOnline` true. */
export const useNetworkStore = create(() => ({ isOnline: true }));
