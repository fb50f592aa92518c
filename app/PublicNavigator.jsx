import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ROUTES } from "../constants/routes";
import NavigationRoot from "./NavigationRoot";
import { ALL_ROUTES } from "./routes";

const Stack = createNativeStackNavigator();
const PUBLIC_ROUTES = ALL_ROUTES.filter((route) => route.isPublic);

/** Handles no links, so that the link that opened the app is followed after sign-in. */
export default function PublicNavigator() {
	return (
		<NavigationRoot allowedRoutes={PUBLIC_ROUTES}>
			<Stack.Navigator initialRouteName={ROUTES.signIn} screenOptions={{ headerShown: false }}>
				{PUBLIC_ROUTES.map(({ name, getComponent }) => (
					<Stack.Screen key={name} name={name} getComponent={getComponent} />
				))}
			</Stack.Navigator>
		</NavigationRoot>
	);
}
