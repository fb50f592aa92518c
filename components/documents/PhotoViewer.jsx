import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import ServerImage from "../photoBill/ServerImage";
import { ActionBar, ErrorState, IconButton, Inline, Overlay, Screen, Spinner } from "../ui";
import ZoomView from "./ZoomView";

/** Shows the one of `photos` (Attachments) with `photoId` on the whole screen. It is open while mounted. */
export default function PhotoViewer({ photos, photoId, isSharing, onChange, onShare, onClose }) {
	const { t } = useTranslation("documents");
	const zoomRef = useRef(null);
	const index = photos.findIndex(({ id }) => id === photoId);
	const photo = photos[index];
	if (!photo) return null;

	const renderPageButton = (icon, name, target) =>
		photos.length > 1 && (
			<IconButton
				icon={icon}
				label={t(`originals.${name}`)}
				isDisabled={!target}
				onPress={() => onChange(target.id)}
			/>
		);
	const footer = (
		<ActionBar>
			<Inline justify="space-evenly">
				{renderPageButton("chevron-back", "previous", photos[index - 1])}
				<IconButton
					icon="remove"
					label={t("originals.zoomOut")}
					onPress={() => zoomRef.current?.zoomOut()}
				/>
				<IconButton
					icon="add"
					label={t("originals.zoomIn")}
					onPress={() => zoomRef.current?.zoomIn()}
				/>
				{renderPageButton("chevron-forward", "next", photos[index + 1])}
			</Inline>
		</ActionBar>
	);
	return (
		<Overlay label={photo.file_name} onClose={onClose}>
			<Screen
				isScrollable={false}
				title={photo.file_name}
				subtitle={
					photos.length > 1 && t("originals.position", { number: index + 1, total: photos.length })
				}
				headerRight={
					<IconButton
						icon={isSharing ? "hourglass-outline" : "share-outline"}
						color="accent"
						label={t("actions.share")}
						isDisabled={isSharing}
						onPress={() => onShare(photo)}
					/>
				}
				footer={footer}
				contentStyle={styles.content}
				onClose={onClose}
			>
				<Photo key={photo.id} photo={photo} zoomRef={zoomRef} />
			</Screen>
		</Overlay>
	);
}

function Photo({ photo, zoomRef }) {
	const { t } = useTranslation("documents");
	const [aspectRatio, setAspectRatio] = useState(null);
	const [hasFailed, setHasFailed] = useState(false);
	if (hasFailed) {
		return <ErrorState title={t("originals.failed")} onRetry={() => setHasFailed(false)} />;
	}
	return (
		<>
			<ZoomView ref={zoomRef} aspectRatio={aspectRatio}>
				<ServerImage
					path={`/attachments/${photo.id}`}
					accessibilityLabel={photo.file_name}
					contentFit="contain"
					// The default decodes the image at the size of the screen, which zooming then blurs.
					allowDownscaling={false}
					onLoad={({ source }) => setAspectRatio(source.width / source.height)}
					onError={() => setHasFailed(true)}
					style={StyleSheet.absoluteFill}
				/>
			</ZoomView>
			{aspectRatio === null && (
				<View style={[StyleSheet.absoluteFill, styles.loading]}>
					<Spinner size={32} />
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: 0 },
	loading: { alignItems: "center", justifyContent: "center" },
});
