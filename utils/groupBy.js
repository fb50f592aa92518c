/** Returns the `values` of each key, in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupToMap(values, getKey) {
	const groups = new Map();
	for (const value of values) {
		const key = getKey(value);
		const group = groups.get(key);
		if (group) group.push(value);
		else groups.set(key, [value]);
	}
	return groups;
}

/** Returns `[key, values]` pairs in order of first appearance. */
export function groupBy(values, getKey) {
	return [...groupToMap(values, getKey)];
}

/** Returns `[name, values]` pairs in alphabetical order, with the empty name last. */
export function groupByName(values, getName) {
	return groupBy(values, getName).sort(
		([first], [second]) => !first - !second || first.localeCompare(second),
	);
}
