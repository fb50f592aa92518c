import { ROUTES } from "../../constants/routes";

export default [
	{
		name: ROUTES.analytics,
		path: "analytics",
		sections: ["analytics"],
		getComponent: () => require("../../components/screens/AnalyticsScreen").default,
	},
];
