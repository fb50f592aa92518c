import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { FONTS } from "../constants/theme";

export function createPaperTheme({ isDark, colors, tones }) {
	const base = isDark ? MD3DarkTheme : MD3LightTheme;
	const elevationLevels = Object.keys(base.colors.elevation).map((level) => [level, colors.card]);
	return {
		...base,
		fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "normal" } }),
		colors: {
			...base.colors,
			primary: colors.accent,
			onPrimary: colors.background,
			primaryContainer: tones.accent.fill,
			onPrimaryContainer: colors.accent,
			secondary: colors.secondary,
			secondaryContainer: colors.elevated,
			onSecondaryContainer: colors.text,
			tertiary: colors.info,
			background: colors.background,
			onBackground: colors.text,
			surface: colors.card,
			onSurface: colors.text,
			surfaceVariant: colors.elevated,
			onSurfaceVariant: colors.secondary,
			inversePrimary: colors.gradientStart,
			outline: colors.outline,
			outlineVariant: colors.border,
			error: colors.error,
			backdrop: colors.backdrop,
			elevation: Object.fromEntries(elevationLevels),
		},
	};
}

export function createNavigationTheme({ isDark, colors }) {
	const createFont = (fontFamily) => ({ fontFamily, fontWeight: "normal" });
	return {
		dark: isDark,
		colors: {
			primary: colors.accent,
			background: colors.background,
			card: colors.card,
			text: colors.text,
			border: colors.border,
			notification: colors.error,
		},
		fonts: {
			regular: createFont(FONTS.regular),
			medium: createFont(FONTS.medium),
			bold: createFont(FONTS.semibold),
			heavy: createFont(FONTS.bold),
		},
	};
}
