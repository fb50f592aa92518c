import { ROUTES } from "../../constants/routes";

export default [
	{
		name: ROUTES.assistant,
		path: "assistant",
		sections: ["assistant"],
		getComponent: () => require("../../components/screens/AssistantScreen").default,
	},
];
