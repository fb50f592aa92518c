import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** `language` is "system", "ru" or "en"; `theme` is "system", "dark" or "light". */
export const usePreferencesStore = create(
	persist(() => ({ language: "system", theme: "system" }), {
		name: "preferences",
		storage: createJSONStorage(() => AsyncStorage),
		skipHydration: true,
	}),
);
