import accounts from "./accounts";
import administration from "./administration";
import analytics from "./analytics";
import assistant from "./assistant";
import barcodes from "./barcodes";
import cashReceipts from "./cashReceipts";
import catalog from "./catalog";
import documents from "./documents";
import edi from "./edi";
import inventorySystem from "./inventorySystem";
import photoBill from "./photoBill";
import recipes from "./recipes";
import stocktake from "./stocktake";
import sync from "./sync";

/**
 * Every screen of the app. A route has:
 * - `name`: from ROUTES when another feature opens it. The names in TAB_ICONS become tabs.
 * - `path`: its deep link after `zapas://`, such as "documents/:id"; query values become params.
 * - `getComponent`: `() => require("…").default`, so that a screen loads when it first opens.
 * - `sections` (optional): the employee needs at least one of them.
 * - `isAllowed(profile)` (optional): a further condition.
 * - `isPublic` (optional): the screen belongs to the stack shown before sign-in.
 * - `options` (optional): React Navigation's screen options.
 */
export const ALL_ROUTES = [
	...accounts,
	...administration,
	...analytics,
	...assistant,
	...barcodes,
	...cashReceipts,
	...catalog,
	...documents,
	...edi,
	...inventorySystem,
	...photoBill,
	...recipes,
	...stocktake,
	...sync,
];

export function isRouteAllowed(route, profile) {
	const hasSection =
		route.sections?.some((section) => profile.employee.sections.includes(section)) ?? true;
	return hasSection && (route.isAllowed?.(profile) ?? true);
}
