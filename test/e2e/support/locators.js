/** A string `name` matches any part of the button's accessible name, in either case. */
export function getButton(page, name) {
	return page.getByRole("button", { name });
}

/** A string `name` matches the whole accessible name. */
export function getExactButton(page, name) {
	return page.getByRole("button", { name, exact: true });
}

/** Like `getButton`, for a name that also occurs on the screen under an open sheet or dialog. */
export function getTopButton(page, name) {
	return getButton(page, name).last();
}

/** A string `text` matches the whole text of an element. */
export function getExactText(page, text) {
	return page.getByText(text, { exact: true });
}
