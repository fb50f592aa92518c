/** The tone and icon of each status of `useSyncStatus`. */
export const SYNC_ICONS = {
	refused: { tone: "error", icon: "alert-circle" },
	offline: { tone: "info", icon: "cloud-offline-outline" },
	retrying: { tone: "accent", icon: "time-outline" },
	sending: { tone: "info", icon: "cloud-upload-outline" },
	synced: { tone: "success" },
};
