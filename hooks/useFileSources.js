import { useState } from "react";

import { useSnackbar } from "../components/ui";
import { useAdapters } from "../src/config/adapters";

/**
 * The ways to get photos and PDFs. `choose(source, onFiles)` opens "camera", "gallery" or "pdf",
 * and awaits `onFiles(localFiles)` unless the user cancels. It never rejects.
 */
export function useFileSources() {
	const { photos, files } = useAdapters();
	const { showError } = useSnackbar();
	const [isCameraDenied, setIsCameraDenied] = useState(false);
	const pickers = {
		camera: () => photos.take(),
		gallery: () => photos.pick({ multiple: true }),
		pdf: () => files.pick({ types: ["application/pdf"], multiple: true }),
	};

	async function choose(source, onFiles) {
		try {
			const localFiles = await pickers[source]();
			setIsCameraDenied(false);
			if (localFiles.length > 0) await onFiles(localFiles);
		} catch (error) {
			if (error.code === "permission_denied") setIsCameraDenied(true);
			else showError(error);
		}
	}

	return { choose, isCameraDenied };
}
