import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { ThemeContext } from "../components/ui/theme";
import { DARK_THEME, LIGHT_THEME } from "../constants/theme";
import { usePreferencesStore } from "../src/stores/usePreferencesStore";
import { createPaperTheme } from "./libraryThemes";

export default function ThemeProvider({ children }) {
	const systemScheme = useColorScheme();
	const preference = usePreferencesStore((preferences) => preferences.theme);
	const scheme = preference === "system" ? systemScheme : preference;
	const theme = scheme === "light" ? LIGHT_THEME : DARK_THEME;
	const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
	return (
		<ThemeContext value={theme}>
			<PaperProvider theme={paperTheme}>
				<StatusBar style={theme.isDark ? "light" : "dark"} />
				<View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
			</PaperProvider>
		</ThemeContext>
	);
}
