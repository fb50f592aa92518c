import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo } from "react";
import { NoAccessState, Screen } from "../components/ui";
import { ROUTES } from "../constants/routes";
import { refreshProfile } from "../services/sessionService";
import { useCanOpenRoute } from "../src/config/routeAccess";
import ErrorBoundary from "./ErrorBoundary";
import NavigationRoot from "./NavigationRoot";
import { ALL_ROUTES, isRouteAllowed } from "./routes";
import TabBar, { TAB_ICONS } from "./TabBar";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const PRIVATE_ROUTES = ALL_ROUTES.filter((route) => !route.isPublic);
const STACK_ROUTES = PRIVATE_ROUTES.filter((route) => !(route.name in TAB_ICONS));
const TAB_ROUTES = Object.keys(TAB_ICONS).flatMap((name) =>
	PRIVATE_ROUTES.filter((route) => route.name === name),
);
const SCREEN_OPTIONS = { headerShown: false };

function getPaths(routes) {
	return Object.fromEntries(routes.map((route) => [route.name, route.path]));
}

const LINKING = {
	prefixes: ["zapas://"],
	config: {
		initialRouteName: ROUTES.tabs,
		screens: { [ROUTES.tabs]: { screens: getPaths(TAB_ROUTES) }, ...getPaths(STACK_ROUTES) },
	},
};

function RouteGuard({ name, children }) {
	const canOpenRoute = useCanOpenRoute();
	if (canOpenRoute(name)) {
		return <ErrorBoundary>{children}</ErrorBoundary>;
	}
	return (
		<Screen>
			<NoAccessState />
		</Screen>
	);
}

// Routes outside the employee's sections stay registered, so that their links say "No access".
function renderScreens(Navigator, routes) {
	return routes.map(({ name, getComponent, options }) => (
		<Navigator.Screen
			key={name}
			name={name}
			getComponent={getComponent}
			options={options}
			layout={({ children }) => <RouteGuard name={name}>{children}</RouteGuard>}
		/>
	));
}

function TabNavigator() {
	return (
		<Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
			{renderScreens(Tabs, TAB_ROUTES)}
		</Tabs.Navigator>
	);
}

export default function MainNavigator({ profile }) {
	const allowedRoutes = useMemo(
		() => PRIVATE_ROUTES.filter((route) => isRouteAllowed(route, profile)),
		[profile],
	);

	useEffect(() => {
		refreshProfile();
	}, []);

	return (
		<NavigationRoot allowedRoutes={allowedRoutes} linking={LINKING}>
			<Stack.Navigator screenOptions={SCREEN_OPTIONS}>
				<Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
				{renderScreens(Stack, STACK_ROUTES)}
			</Stack.Navigator>
		</NavigationRoot>
	);
}
