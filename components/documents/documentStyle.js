/** The icon and tone of each document type, as props of Row and IconTile. */
export const DOCUMENT_ICONS = {
	receipt: { icon: "arrow-down", tone: "success" },
	cash_purchase: { icon: "qr-code-outline", tone: "success" },
	direct_note: { icon: "mic-outline", tone: "success" },
	transfer: { icon: "swap-horizontal", tone: "info" },
	consumption: { icon: "arrow-up", tone: "error" },
	production: { icon: "restaurant-outline", tone: "marking" },
	stocktake: { icon: "clipboard-outline", tone: "accent" },
};
