import { ROUTES } from "../../constants/routes";
import { MARK_CODES_ROUTE } from "../../utils/edi";

export default [
	{
		name: ROUTES.ediDocuments,
		path: "edi",
		sections: ["edi"],
		getComponent: () => require("../../components/screens/EdiInboxScreen").default,
	},
	{
		name: ROUTES.ediDocumentDetail,
		path: "edi/:id",
		sections: ["edi"],
		getComponent: () => require("../../components/screens/EdiDocumentScreen").default,
	},
	{
		name: MARK_CODES_ROUTE,
		path: "edi/:id/codes",
		sections: ["edi"],
		getComponent: () => require("../../components/screens/MarkCodesScreen").default,
	},
];
