import { ROUTES } from "../../constants/routes";

export default [
	{
		name: ROUTES.signIn,
		isPublic: true,
		getComponent: () => require("../../components/screens/SignInScreen").default,
	},
	{
		name: ROUTES.home,
		path: "",
		getComponent: () => require("../../components/screens/HomeScreen").default,
	},
	{
		name: ROUTES.settings,
		path: "settings",
		getComponent: () => require("../../components/screens/SettingsScreen").default,
	},
];
