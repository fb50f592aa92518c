/** Returns `[key, values]` pairs in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupBy(values, getKey) {
	const groups = new Map();
	for (const value of values) {
		const key = getKey(value);
		if (!groups.has(key)) groups.set(key, []);
		groups.get(key).push(value);
	}
	return [...groups];
}
