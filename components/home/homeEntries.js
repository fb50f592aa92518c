import { ROUTES } from "../../constants/routes";

// An entry shows when the employee can open its `route`. Its texts are under that name in
// home.json, and `counter` names the field of `GET /home` that replaces its hint when above 0.

export const COUNTERS = [
	{ route: ROUTES.ediDocuments, counter: "unsigned_edi_documents", color: "accent" },
	{
		route: ROUTES.documents,
		counter: "draft_documents",
		color: "text",
		params: { state: "draft" },
	},
	{ route: ROUTES.stocktakes, counter: "open_stocktakes", color: "info" },
];

export const RECEIVING_TILES = [
	{ route: ROUTES.photoBill, icon: "camera-outline", tone: "accent" },
	{
		route: ROUTES.ediDocuments,
		icon: "mail-unread-outline",
		tone: "info",
		counter: "unsigned_edi_documents",
	},
	{ route: ROUTES.cashReceipts, icon: "qr-code-outline", tone: "success" },
	{ route: ROUTES.directNote, icon: "mic-outline", tone: "marking" },
];

export const ROW_GROUPS = {
	stock: [
		{
			route: ROUTES.stocktakes,
			icon: "clipboard-outline",
			tone: "accent",
			counter: "open_stocktakes",
		},
		{ route: ROUTES.documents, icon: "swap-horizontal-outline", tone: "info" },
		{ route: ROUTES.stock, icon: "cube-outline", tone: "marking" },
		{ route: ROUTES.analytics, icon: "bar-chart-outline", tone: "success" },
	],
	planning: [
		{ route: ROUTES.reorder, icon: "cart-outline", tone: "accent" },
		{ route: ROUTES.monthEnd, icon: "calendar-outline", tone: "info" },
	],
	catalog: [
		{ route: ROUTES.catalog, icon: "nutrition-outline", tone: "success" },
		{ route: ROUTES.recipes, icon: "restaurant-outline", tone: "marking" },
		{ route: ROUTES.suppliers, icon: "business-outline", tone: "info" },
		{ route: ROUTES.barcodeLinks, icon: "barcode-outline", tone: "accent" },
	],
};
