import { createStandInPermission } from "./permissions";

const AVAILABILITY_KEY = "standIn.speech";
const INPUT_STYLE =
	"position:fixed;z-index:99999;top:0;left:20%;width:60%;height:18px;box-sizing:border-box;" +
	"border:0;border-radius:0 0 8px 8px;padding:0 8px;outline:0;font:11px sans-serif;" +
	"background:#E2E8F0;color:#0F172A";

/**
 * Shows a text field; Enter delivers its text as a final result. A session that is stopped before
 * anything was typed stays open for one phrase, since nobody can type while holding a button.
 */
async function start({ onResult, onVolume, onEnd }) {
	const input = document.createElement("input");
	input.setAttribute("aria-label", "Simulated speech");
	input.placeholder = "Type what you say, press Enter";
	input.style.cssText = INPUT_STYLE;
	document.body.append(input);
	input.focus();

	let hasResult = false;
	let isStopping = false;
	function end() {
		if (input.isConnected) {
			input.remove();
			onEnd();
		}
	}
	input.addEventListener("input", () => onVolume(0.4 + (input.value.length % 4) / 5));
	input.addEventListener("keydown", ({ key }) => {
		if (key === "Enter") {
			hasResult = true;
			onResult({ transcript: input.value, isFinal: true });
			input.value = "";
			if (isStopping) {
				end();
			}
		}
	});

	return {
		stop() {
			isStopping = true;
			input.focus();
			if (hasResult) {
				end();
			}
		},
		abort: end,
	};
}

/** `localStorage["standIn.speech"]` overrides the availability, such as "language_not_installed". */
export const speech = {
	start,
	getAvailability: async () => localStorage.getItem(AVAILABILITY_KEY) ?? "available",
	downloadLanguage: async () => localStorage.removeItem(AVAILABILITY_KEY),
	...createStandInPermission("microphone"),
};
