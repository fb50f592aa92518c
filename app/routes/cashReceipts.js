import { ROUTES } from "../../constants/routes";

export default [
	{
		name: ROUTES.cashReceipts,
		path: "cash-receipts",
		sections: ["cash_receipts"],
		getComponent: () => require("../../components/screens/CashReceiptsScreen").default,
	},
];
