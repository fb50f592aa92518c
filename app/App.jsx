import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import BindDeviceScreen from "../components/screens/BindDeviceScreen";
import { restoreSession } from "../services/sessionService";
import { AdaptersContext } from "../src/config/adapters";
import { useNetworkStore } from "../src/stores/useNetworkStore";
import { usePreferencesStore } from "../src/stores/usePreferencesStore";
import { useSessionStore } from "../src/stores/useSessionStore";
import DataProvider from "./DataProvider";
import ErrorBoundary from "./ErrorBoundary";
import MainNavigator from "./MainNavigator";
import PublicNavigator from "./PublicNavigator";
import ThemeProvider from "./ThemeProvider";

const FONT_ASSETS = {
	Inter_400Regular,
	Inter_500Medium,
	Inter_600SemiBold,
	Inter_700Bold,
	...Ionicons.font,
};

async function restoreState(adapters) {
	await usePreferencesStore.persist.rehydrate();
	await restoreSession(adapters);
}

/** `onReady` is called when the first screen can be drawn. */
export default function App({ adapters, onReady }) {
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const isRestored = useSessionStore((session) => session.status !== "restoring");
	const isReady = isRestored && (areFontsLoaded || fontError !== null);

	useEffect(() => {
		restoreState(adapters);
		return adapters.network.subscribe((isOnline) => useNetworkStore.setState({ isOnline }));
	}, [adapters]);

	useEffect(() => {
		if (isReady) {
			onReady?.();
		}
	}, [isReady, onReady]);

	return (
		<AdaptersContext value={adapters}>
			<GestureHandlerRootView>
				<SafeAreaProvider>
					<ThemeProvider>
						<ErrorBoundary>{isReady && <SessionScreens />}</ErrorBoundary>
					</ThemeProvider>
				</SafeAreaProvider>
			</GestureHandlerRootView>
		</AdaptersContext>
	);
}

function SessionScreens() {
	const status = useSessionStore((session) => session.status);
	const profile = useSessionStore((session) => session.profile);
	if (status === "unbound") {
		return <BindDeviceScreen />;
	}
	if (status !== "active") {
		return <PublicNavigator />;
	}
	return (
		<DataProvider key={`${profile.employee.id}:${profile.location.id}`}>
			<MainNavigator profile={profile} />
		</DataProvider>
	);
}
