import { NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";
import { OverlayHost, useTheme } from "../components/ui";
import { RouteAccessContext } from "../src/config/routeAccess";
import { createNavigationTheme } from "./libraryThemes";

const DOCUMENT_TITLE = { enabled: false };

/** A themed NavigationContainer in which `useCanOpenRoute` accepts the names of `allowedRoutes`. */
export default function NavigationRoot({ allowedRoutes, linking, children }) {
	const theme = useTheme();
	const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
	const canOpenRoute = useMemo(
		() => (name) => allowedRoutes.some((route) => route.name === name),
		[allowedRoutes],
	);
	return (
		<RouteAccessContext value={canOpenRoute}>
			<NavigationContainer theme={navigationTheme} linking={linking} documentTitle={DOCUMENT_TITLE}>
				<OverlayHost>{children}</OverlayHost>
			</NavigationContainer>
		</RouteAccessContext>
	);
}
