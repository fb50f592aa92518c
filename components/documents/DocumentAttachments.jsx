import { useQueries } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useOnlineAction } from "../../hooks/useOnlineAction";
import { createAttachmentQuery, fetchAttachmentFile } from "../../services/attachmentService";
import { useAdapters } from "../../src/config/adapters";
import { useFormat } from "../../src/i18n/useFormat";
import { Group, Icon, Row, Spinner } from "../ui";
import PhotoViewer from "./PhotoViewer";

const PHOTO_TYPES = ["image/jpeg", "image/png", "image/webp"];
const BYTES_PER_KB = 1024;

const isPhoto = (attachment) => PHOTO_TYPES.includes(attachment?.content_type);

// The name of an electronic document is a technical id of about 100 characters.
const isElectronicDocument = ({ file_name }) => /^(ON|DP)_.*\.xml$/i.test(file_name);

/** The original photos and files. A photo opens in a viewer; another file in the share sheet. */
export default function DocumentAttachments({ attachmentIds }) {
	const { t } = useTranslation("documents");
	const { formatDateTime } = useFormat();
	const { files, sharing } = useAdapters();
	const queries = useQueries({ queries: attachmentIds.map(createAttachmentQuery) });
	const [openPhotoId, setOpenPhotoId] = useState(null);
	const exporting = useOnlineAction(async (attachment) =>
		sharing.shareFile(await fetchAttachmentFile(files, attachment)),
	);
	// Fetching a missing description again gives the user the cause of its absence.
	const opening = useOnlineAction(async (query) => {
		const attachment = query.data ?? (await query.refetch({ throwOnError: true })).data;
		if (isPhoto(attachment)) setOpenPhotoId(attachment.id);
		else exporting.mutate(attachment);
	});

	function formatTitle(attachment, index) {
		if (!attachment) return t("detail.attachment", { number: index + 1 });
		return isElectronicDocument(attachment) ? t("originals.xml") : attachment.file_name;
	}

	function describeFile({ created_at, size }) {
		const kilobytes = Math.ceil(size / BYTES_PER_KB);
		return `${formatDateTime(created_at)} · ${t("originals.size", { kilobytes })}`;
	}

	function renderRow(query, index) {
		const id = attachmentIds[index];
		const attachment = query.data;
		const isExporting = exporting.isPending && exporting.variables.id === id;
		const actionIcon = isPhoto(attachment) || !attachment ? "chevron-forward" : "share-outline";
		return (
			<Row
				key={id}
				icon={isPhoto(attachment) ? "image-outline" : "document-attach-outline"}
				tone="neutral"
				title={formatTitle(attachment, index)}
				titleLineCount={2}
				subtitle={attachment && describeFile(attachment)}
				trailing={
					isExporting ? <Spinner /> : <Icon name={actionIcon} size={18} color="secondary" />
				}
				isDisabled={exporting.isPending}
				onPress={() => opening.mutate(query)}
			/>
		);
	}

	return (
		<>
			<Group title={t("detail.attachments")}>{queries.map(renderRow)}</Group>
			{openPhotoId && (
				<PhotoViewer
					photos={queries.map(({ data }) => data).filter(isPhoto)}
					photoId={openPhotoId}
					isSharing={exporting.isPending}
					onChange={setOpenPhotoId}
					onShare={exporting.mutate}
					onClose={() => setOpenPhotoId(null)}
				/>
			)}
		</>
	);
}
