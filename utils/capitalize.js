/** Russian weekday and month names are lower case, also where they start a label. */
export function capitalize(text) {
	return text[0].toUpperCase() + text.slice(1);
}
