import { ROUTES } from "../../constants/routes";
import { BARCODE_CONFLICT_ROUTE } from "../../services/outbox/operations/barcodes";

export default [
	{
		name: ROUTES.barcodeLinks,
		path: "barcode-links",
		sections: ["barcode_links"],
		getComponent: () => require("../../components/screens/manager/BarcodeLinksScreen").default,
	},
	{
		name: BARCODE_CONFLICT_ROUTE,
		path: "barcode-conflicts/:barcode",
		sections: ["stocktake", "direct_note", "barcode_links"],
		getComponent: () => require("../../components/screens/BarcodeConflictScreen").default,
	},
];
