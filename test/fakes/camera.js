import { useEffect } from "react";

/** A camera adapter whose `scan(data)` reports a code to the mounted scanner. */
export function createFakeCamera({ permission = "granted" } = {}) {
	const listeners = new Set();
	return {
		ScannerView({ onScan }) {
			useEffect(() => {
				listeners.add(onScan);
				return () => listeners.delete(onScan);
			}, [onScan]);
			return null;
		},
		getPermission: async () => permission,
		requestPermission: async () => permission,
		scan: (data, type = "unknown") => listeners.forEach((onScan) => onScan({ data, type })),
	};
}
