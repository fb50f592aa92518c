import { create } from "zustand";

/** The indexes of the lines that are left out of each unconfirmed cash receipt, by its id. */
export const usePersonalLinesStore = create(() => ({}));

export function togglePersonalLine(receiptId, index) {
	usePersonalLinesStore.setState(({ [receiptId]: indexes = [] }) => ({
		[receiptId]: indexes.includes(index)
			? indexes.filter((other) => other !== index)
			: [...indexes, index],
	}));
}
