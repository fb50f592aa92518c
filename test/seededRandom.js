/** Returns a deterministic replacement for `Math.random` (Park-Miller); `seed` must be positive. */
export function createSeededRandom(seed) {
	let state = seed;
	return () => {
		state = (state * 48_271) % 2_147_483_647;
		return state / 2_147_483_647;
	};
}
