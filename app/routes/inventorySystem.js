import { ROUTES } from "../../constants/routes";
import { hasInventorySystem } from "../../hooks/useInventorySystem";

export default [
	{
		name: ROUTES.inventorySystem,
		path: "iiko",
		isAllowed: hasInventorySystem,
		getComponent: () => require("../../components/screens/InventorySystemScreen").default,
	},
];
