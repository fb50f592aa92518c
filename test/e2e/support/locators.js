/** A string `name` matches any part of the button's accessible name, in either case. */
export function getButton(page, name) {
	return page.getByRole("button", { name });
}

/** A string `name` matches the whole accessible name. */
export function getExactButton(page, name) {
	return page.getByRole("button", { name, exact: true });
}
