/** An isolated store with AsyncStorage's interface; `values` exposes what it holds. */
export function createMemoryStorage() {
	const values = new Map();
	return {
		values,
		getAllKeys: async () => [...values.keys()],
		multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
		setItem: async (key, value) => void values.set(key, value),
		multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
		multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
	};
}
