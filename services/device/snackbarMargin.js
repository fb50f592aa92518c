import { SPACING } from "../../constants/theme";

// Clears a total and a button, also on a screen that opens after the message appears.
const MIN_MARGIN = 144;

/** Returns the snackbar's distance from the bottom of a screen whose ActionBar has `barHeight`. */
export function getSnackbarMargin(barHeight = 0) {
	return Math.max(MIN_MARGIN, barHeight + SPACING.sm);
}
