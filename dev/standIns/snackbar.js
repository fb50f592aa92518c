import { DARK_THEME, FONTS } from "../../constants/theme";
import { getSnackbarMargin } from "../../services/device/snackbarMargin";

const DURATION_MS = 4000;
const ELEMENT_ID = "snackbar";
const { colors, tones } = DARK_THEME;

function createActionButton({ label, onPress }, bar) {
	const button = document.createElement("button");
	button.textContent = label;
	button.style.cssText = `border: 0; background: none; pointer-events: auto;
		color: ${colors.accent}; font: 15px ${FONTS.semibold}`;
	button.onclick = () => {
		bar.remove();
		onPress();
	};
	return button;
}

export const snackbar = {
	show({ text, action, barHeight }) {
		document.getElementById(ELEMENT_ID)?.remove();
		const bar = Object.assign(document.createElement("div"), { id: ELEMENT_ID, role: "status" });
		bar.style.cssText = `position: fixed; inset: auto 16px ${getSnackbarMargin(barHeight)}px;
			z-index: 10000; display: flex;
			justify-content: space-between; gap: 12px; padding: 14px 16px; border-radius: 14px;
			pointer-events: none; background: ${tones.neutral.fill}; color: ${colors.text};
			font: 15px ${FONTS.regular}`;
		bar.append(text, action ? createActionButton(action, bar) : "");
		document.body.append(bar);
		setTimeout(() => bar.remove(), DURATION_MS);
	},
};
