import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { DARK_THEME } from "../../constants/theme";

export const ThemeContext = createContext(DARK_THEME);

/** Returns `{ isDark, colors, tones }`. */
export function useTheme() {
	return useContext(ThemeContext);
}

/** Returns a hook for the style sheet that `defineStyles(theme)` gives, built once per theme. */
export function createThemedStyles(defineStyles) {
	const stylesByTheme = new Map();

	function getStyles(theme) {
		if (!stylesByTheme.has(theme)) {
			stylesByTheme.set(theme, StyleSheet.create(defineStyles(theme)));
		}
		return stylesByTheme.get(theme);
	}

	return function useStyles() {
		return getStyles(useTheme());
	};
}
