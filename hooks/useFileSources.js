import { useState } from "react";

import { useSnackbar } from "../components/ui";
import { useAdapters } from "../src/config/adapters";

/**
 * The ways to get photos and files. `chooseFiles(source, onFiles)` opens "camera", "gallery",
 * "pdf" or "file" (one file of any type), and awaits `onFiles(localFiles)` unless the user cancels.
 * It never rejects.
 */
export function useFileSources() {
	const { photos, files } = useAdapters();
	const { showError } = useSnackbar();
	const [isCameraDenied, setIsCameraDenied] = useState(false);
	const pickers = {
		camera: () => photos.take(),
		gallery: () => photos.pick({ multiple: true }),
		pdf: () => files.pick({ types: ["application/pdf"], multiple: true }),
		file: () => files.pick(),
	};

	async function chooseFiles(source, onFiles) {
		try {
			const localFiles = await pickers[source]();
			setIsCameraDenied(false);
			if (localFiles.length > 0) await onFiles(localFiles);
		} catch (error) {
			if (error.code === "permission_denied") setIsCameraDenied(true);
			else showError(error);
		}
	}

	return { chooseFiles, isCameraDenied };
}
