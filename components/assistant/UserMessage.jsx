import { useTranslation } from "react-i18next";

import { RADII, SPACING } from "../../constants/theme";
import { getErrorMessage } from "../../src/i18n";
import { Chip, createThemedStyles, Icon, Inline, ProgressBar, Stack, Text } from "../ui";
import { Activity } from "./Answer";

/** A bubble with its files and, while it is unsent, its progress or its error. */
export default function UserMessage({ message, onRetry, onDiscard }) {
	const { t } = useTranslation("assistant");
	const styles = useStyles();
	const { text, attachments, isUnsent, delivery } = message;
	const isSending = delivery?.progress !== undefined;
	const isUploading = isSending && attachments.length > 0;
	return (
		<Stack gap="sm">
			<Stack gap="sm" style={styles.bubble}>
				{attachments.map((name, index) => (
					<Inline key={index} gap="xs">
						<Icon name="document-attach-outline" size={18} color="accent" />
						<Text variant="bodyStrong" numberOfLines={1} style={styles.fileName}>
							{name}
						</Text>
					</Inline>
				))}
				{text ? <Text selectable>{text}</Text> : null}
				{isUploading && <ProgressBar progress={delivery.progress} label={t("uploading")} />}
			</Stack>
			{isSending && <Activity label={t(isUploading ? "uploading" : "thinking")} />}
			{isUnsent && !isSending && (
				<Stack gap="xs" style={styles.failure}>
					<Text role="alert" variant="caption" color="error" align="right">
						{delivery ? getErrorMessage(delivery.error) : t("notSent")}
					</Text>
					<Inline>
						<Chip label={t("actions.delete")} onPress={() => onDiscard(message.id)} />
						<Chip
							icon="refresh"
							color="accent"
							label={t("actions.retry")}
							onPress={() => onRetry(message.id)}
						/>
					</Inline>
				</Stack>
			)}
		</Stack>
	);
}

const useStyles = createThemedStyles(({ colors }) => ({
	bubble: {
		alignSelf: "flex-end",
		maxWidth: "82%",
		paddingHorizontal: 14,
		paddingVertical: 10,
		borderRadius: RADII.card,
		borderBottomRightRadius: SPACING.xs,
		backgroundColor: colors.glow,
	},
	fileName: { flexShrink: 1 },
	failure: { alignItems: "flex-end" },
}));
