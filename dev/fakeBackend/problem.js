/** A refusal by the fake backend, in the shape of an axios error with problem details. */
export class Problem extends Error {
	constructor(status, code, params = {}) {
		super(`The fake backend refused with status ${status} and code ${code}`);
		this.response = { status, data: { title: code, status, code, params } };
	}
}
