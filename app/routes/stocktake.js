import { ROUTES } from "../../constants/routes";

const canEnterGoods = ({ employee }) => employee.role !== "accountant";

export default [
	{
		name: ROUTES.stocktakes,
		path: "stocktakes",
		sections: ["stocktake"],
		getComponent: () => require("../../components/screens/StocktakesScreen").default,
	},
	{
		name: ROUTES.stocktakeCount,
		path: "stocktakes/:id",
		sections: ["stocktake"],
		isAllowed: canEnterGoods,
		getComponent: () => require("../../components/screens/StocktakeCountScreen").default,
	},
	{
		name: ROUTES.stocktakeReview,
		path: "stocktakes/:id/review",
		sections: ["stocktake", "warehouse_documents"],
		getComponent: () => require("../../components/screens/StocktakeReviewScreen").default,
	},
	{
		name: ROUTES.directNote,
		path: "direct-note",
		sections: ["direct_note"],
		isAllowed: canEnterGoods,
		getComponent: () => require("../../components/screens/DirectNoteScreen").default,
	},
];
