import { useCallback, useEffect, useState } from "react";

const SECOND_MS = 1000;

/** Returns `secondsLeft`, the same as "m:ss" in `timeLeft`, and `start(seconds)`. */
export function useCountdown() {
	const [deadline, setDeadline] = useState(0);
	const [secondsLeft, setSecondsLeft] = useState(0);
	const isRunning = secondsLeft > 0;

	// Timers pause in the background, so each tick reads the clock.
	useEffect(() => {
		if (!isRunning) {
			return undefined;
		}
		const timer = setInterval(
			() => setSecondsLeft(Math.max(0, Math.ceil((deadline - Date.now()) / SECOND_MS))),
			SECOND_MS,
		);
		return () => clearInterval(timer);
	}, [deadline, isRunning]);

	const start = useCallback((seconds) => {
		setDeadline(Date.now() + seconds * SECOND_MS);
		setSecondsLeft(seconds);
	}, []);

	const timeLeft = `${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, "0")}`;
	return { secondsLeft, timeLeft, start };
}
