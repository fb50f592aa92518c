import { ROUTES } from "../../constants/routes";
import { IMPORT_ROUTES } from "../../utils/analytics/imports";

const sections = ["analytics"];
const getImportScreen = () => require("../../components/screens/ImportScreen").default;

export default [
	{
		name: ROUTES.analytics,
		path: "analytics",
		sections,
		getComponent: () => require("../../components/screens/AnalyticsScreen").default,
	},
	{
		name: ROUTES.report,
		path: "analytics/:kind",
		sections,
		getComponent: () => require("../../components/screens/ReportScreen").default,
	},
	{
		name: ROUTES.reorder,
		path: "reorder",
		sections,
		getComponent: () => require("../../components/screens/ReorderScreen").default,
	},
	{
		name: ROUTES.monthEnd,
		path: "month-end",
		sections,
		getComponent: () => require("../../components/screens/MonthEndScreen").default,
	},
	{
		name: IMPORT_ROUTES.sales,
		path: "imports/sales",
		sections,
		isAllowed: ({ employee }) => employee.role === "manager",
		getComponent: getImportScreen,
	},
	{
		name: IMPORT_ROUTES.items,
		path: "imports/items",
		sections: ["catalog"],
		isAllowed: ({ employee }) => employee.role !== "accountant",
		getComponent: getImportScreen,
	},
];
