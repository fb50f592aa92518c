import accounts from "./accounts.json";
import administration from "./administration.json";
import analytics from "./analytics.json";
import assistant from "./assistant.json";
import barcodes from "./barcodes.json";
import cashReceipts from "./cashReceipts.json";
import catalog from "./catalog.json";
import common from "./common.json";
import connectionFailures from "./connectionFailures.json";
import documents from "./documents.json";
import edi from "./edi.json";
import home from "./home.json";
import inventorySystem from "./inventorySystem.json";
import photoBill from "./photoBill.json";
import recipes from "./recipes.json";
import stocktake from "./stocktake.json";
import sync from "./sync.json";

export default {
	accounts,
	administration,
	analytics,
	assistant,
	barcodes,
	cashReceipts,
	catalog,
	common,
	connectionFailures,
	documents,
	edi,
	home,
	inventorySystem,
	photoBill,
	recipes,
	stocktake,
	sync,
};
