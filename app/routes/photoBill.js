import { ROUTES } from "../../constants/routes";

export default [
	{
		name: ROUTES.photoBill,
		path: "photo-bills",
		sections: ["photo_bill"],
		getComponent: () => require("../../components/screens/PhotoBillsScreen").default,
	},
	{
		name: ROUTES.photoBillReview,
		path: "photo-bills/:id",
		sections: ["photo_bill"],
		getComponent: () => require("../../components/screens/PhotoBillScreen").default,
	},
];
