import { ROUTES } from "../../constants/routes";

// Each of these sections owns some documents; the server checks access to the one that is opened.
const DOCUMENT_SECTIONS = [
	"warehouse_documents",
	"photo_bill",
	"cash_receipts",
	"direct_note",
	"stocktake",
	"edi",
];

export default [
	{
		name: ROUTES.documents,
		path: "documents",
		sections: DOCUMENT_SECTIONS,
		getComponent: () => require("../../components/screens/DocumentsScreen").default,
	},
	{
		name: ROUTES.documentDetail,
		path: "documents/:id",
		sections: DOCUMENT_SECTIONS,
		getComponent: () => require("../../components/screens/DocumentDetailScreen").default,
	},
	{
		name: ROUTES.documentEditor,
		path: "drafts/:id?",
		sections: DOCUMENT_SECTIONS,
		getComponent: () => require("../../components/screens/DocumentEditorScreen").default,
	},
	{
		name: ROUTES.stock,
		path: "stock",
		sections: ["warehouse_documents", "stocktake", "analytics"],
		getComponent: () => require("../../components/screens/StockScreen").default,
	},
	{
		name: ROUTES.lockDate,
		path: "lock-date",
		isAllowed: ({ employee }) => employee.role === "manager" || employee.role === "accountant",
		getComponent: () => require("../../components/screens/LockDateScreen").default,
	},
];
