import { useRef, useState } from "react";

/**
 * Tracks an async `action` on the screens shown before there is a query client. `submit` ignores
 * calls while one is running and never rejects; it resolves to the error, or to null.
 */
export function useSubmit(action) {
	const [state, setState] = useState({ isPending: false, error: null });
	const isRunning = useRef(false);

	async function submit(input) {
		if (isRunning.current) {
			return null;
		}
		isRunning.current = true;
		setState({ isPending: true, error: null });
		const error = await action(input).then(
			() => null,
			(cause) => cause,
		);
		isRunning.current = false;
		setState({ isPending: false, error });
		return error;
	}

	return {
		...state,
		submit,
		clearError: () => setState((current) => ({ ...current, error: null })),
	};
}
