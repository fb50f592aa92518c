import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useOnlineAction } from "../../hooks/useOnlineAction";
import { fetchAttachmentFile } from "../../services/attachmentService";
import { useAdapters } from "../../src/config/adapters";
import { Button, Group, Row, Sheet, Spinner, useSnackbar } from "../ui";

/** The original photos and files. A photo opens in a sheet; another file in the share sheet. */
export default function DocumentAttachments({ attachmentIds }) {
	const { t } = useTranslation("documents");
	const { files, sharing } = useAdapters();
	const { showError } = useSnackbar();
	const [photo, setPhoto] = useState(null);
	const opening = useOnlineAction(async (id) => {
		const file = await fetchAttachmentFile(files, id);
		if (file.type.startsWith("image/")) setPhoto(file);
		else await sharing.shareFile(file);
	});
	return (
		<>
			<Group title={t("detail.attachments")}>
				{attachmentIds.map((id, index) => (
					<Row
						key={id}
						icon="document-attach-outline"
						tone="neutral"
						title={t("detail.attachment", { number: index + 1 })}
						trailing={opening.isPending && opening.variables === id && <Spinner />}
						hasChevron
						onPress={() => opening.mutate(id)}
					/>
				))}
			</Group>
			{photo && (
				<Sheet
					isOpen
					isScrollable={false}
					title={t("detail.attachments")}
					footer={
						<Button
							label={t("actions.share")}
							variant="secondary"
							icon="share-outline"
							onPress={() => sharing.shareFile(photo).catch(showError)}
						/>
					}
					onClose={() => setPhoto(null)}
				>
					<Image
						source={{ uri: photo.uri }}
						accessibilityLabel={photo.name}
						contentFit="contain"
						style={styles.photo}
					/>
				</Sheet>
			)}
		</>
	);
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
