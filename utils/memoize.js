/** Returns `compute` with its result kept for as long as its argument, an object, is referenced. */
export function memoizeByReference(compute) {
	const results = new WeakMap();
	return (argument) => {
		if (!results.has(argument)) results.set(argument, compute(argument));
		return results.get(argument);
	};
}
