import { ROUTES } from "../../constants/routes";

export default [
	{
		name: ROUTES.catalog,
		path: "items",
		sections: ["catalog"],
		getComponent: () => require("../../components/screens/ItemsScreen").default,
	},
	{
		name: ROUTES.itemEditor,
		path: "item-editor/:id?",
		sections: ["catalog"],
		getComponent: () => require("../../components/screens/ItemEditorScreen").default,
	},
	{
		name: ROUTES.suppliers,
		path: "suppliers",
		sections: ["catalog"],
		getComponent: () => require("../../components/screens/SuppliersScreen").default,
	},
	{
		name: ROUTES.supplierEditor,
		path: "supplier-editor/:id?",
		sections: ["catalog"],
		getComponent: () => require("../../components/screens/SupplierEditorScreen").default,
	},
];
