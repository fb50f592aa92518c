import { ROUTES } from "../../constants/routes";

export default [
	{
		name: ROUTES.sync,
		path: "sync",
		getComponent: () => require("../../components/screens/SyncScreen").default,
	},
	{
		name: ROUTES.syncConflict,
		path: "sync/conflicts/:id",
		getComponent: () => require("../../components/screens/SyncConflictScreen").default,
	},
];
