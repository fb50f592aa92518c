import { NavigationContext, NavigationRouteContext, useIsFocused } from "@react-navigation/native";
import {
	createContext,
	useContext,
	useEffect,
	useEffectEvent,
	useId,
	useLayoutEffect,
	useState,
} from "react";
import {
	BackHandler,
	Keyboard,
	KeyboardAvoidingView,
	Platform,
	StyleSheet,
	View,
} from "react-native";

const SetOverlaysContext = createContext(null);

/**
 * Draws every Overlay above `children`, the latest on top, and keeps them above the keyboard.
 *
 * React Native's Modal is not used. On iOS it presents nothing while another modal is open or
 * closing, and on Android it is a separate window, whose keyboard React Native does not observe.
 */
export function OverlayHost({ children }) {
	const [overlays, setOverlays] = useState([]);
	return (
		<SetOverlaysContext value={setOverlays}>
			<View aria-hidden={overlays.length > 0} collapsable={false} style={styles.fill}>
				{children}
			</View>
			{/* It stays mounted, because it learns of the keyboard only from later events. */}
			<KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.passive]}>
				<View style={[styles.fill, styles.passive]}>
					{overlays.map(({ id, element }, index) => (
						<View
							key={id}
							aria-hidden={index < overlays.length - 1}
							collapsable={false}
							style={StyleSheet.absoluteFill}
						>
							{element}
						</View>
					))}
				</View>
			</KeyboardAvoidingView>
		</SetOverlaysContext>
	);
}

/**
 * A dialog that covers the app while it is mounted and its screen is focused. Android's Back and
 * VoiceOver's escape gesture call `onClose`. `children` render in the OverlayHost, one commit
 * later, with the screen's navigation contexts and no other context from between the two.
 */
export function Overlay(props) {
	return useIsFocused() ? <Portal {...props} /> : null;
}

function Portal(props) {
	const id = useId();
	const setOverlays = useContext(SetOverlaysContext);
	const navigation = useContext(NavigationContext);
	const route = useContext(NavigationRouteContext);

	useLayoutEffect(() => {
		// A covered field would otherwise keep receiving the keystrokes.
		Keyboard.dismiss();
		setOverlays((overlays) => [...overlays, { id, element: null }]);
		return () => setOverlays((overlays) => overlays.filter((overlay) => overlay.id !== id));
	}, [id, setOverlays]);

	useLayoutEffect(() => {
		const element = (
			<NavigationContext value={navigation}>
				<NavigationRouteContext value={route}>
					<Dialog {...props} />
				</NavigationRouteContext>
			</NavigationContext>
		);
		setOverlays((overlays) =>
			overlays.map((overlay) => (overlay.id === id ? { id, element } : overlay)),
		);
	}, [id, setOverlays, navigation, route, props]);

	return null;
}

function Dialog({ label, onClose, style, children }) {
	const handleBackPress = useEffectEvent(() => {
		onClose();
		return true;
	});

	// BackHandler calls its latest subscriber first, which is the dialog on top.
	useEffect(() => {
		if (Platform.OS !== "android") return undefined;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
		return () => subscription.remove();
	}, []);

	return (
		<View
			role="dialog"
			aria-label={label}
			onAccessibilityEscape={onClose}
			style={[styles.fill, style]}
		>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	passive: { pointerEvents: "box-none", overflow: "hidden" },
});
