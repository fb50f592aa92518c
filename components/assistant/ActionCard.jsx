import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../../src/i18n";
import { Banner, Card, Divider, IconTile, Inline, Skeleton, Stack, Text } from "../ui";
import FigureRow from "./FigureRow";

const MAX_ROW_COUNT = 6;

/** The card of a draft or a proposal: a header, the first `rows`, `children`, and a `note` below. */
export function ActionCard({ icon, tone, title, subtitle, pill, rows, note, children }) {
	const { t } = useTranslation("assistant");
	return (
		<Stack gap="sm">
			<Card>
				<Stack>
					<Inline gap="md">
						<IconTile icon={icon} tone={tone} />
						<Inline isWrapping justify="space-between" gap="xs" style={styles.header}>
							<View style={styles.title}>
								<Text variant="bodyStrong">{title}</Text>
								<Text variant="caption" color="secondary">
									{subtitle}
								</Text>
							</View>
							{pill}
						</Inline>
					</Inline>
					<Divider />
					{rows.slice(0, MAX_ROW_COUNT).map((row, index) => (
						<FigureRow key={index} {...row} />
					))}
					{rows.length > MAX_ROW_COUNT && (
						<Text variant="caption" color="secondary">
							{t("moreLines", { count: rows.length - MAX_ROW_COUNT })}
						</Text>
					)}
					{children}
				</Stack>
			</Card>
			{note ? (
				<Text variant="caption" color="secondary">
					{note}
				</Text>
			) : null}
		</Stack>
	);
}

/** Replaces a card whose record is loading, failed to load, or is gone (`goneMessage`). */
export function ActionCardPlaceholder({ query, goneMessage }) {
	const { t } = useTranslation();
	if (goneMessage) return <Banner tone="neutral" icon="trash-outline" message={goneMessage} />;
	if (!query.error) return <Skeleton rowCount={2} />;
	return (
		<Banner
			tone="error"
			message={getErrorMessage(query.error)}
			actionLabel={t("actions.retry")}
			onPress={() => query.refetch()}
		/>
	);
}

const styles = StyleSheet.create({
	header: { flex: 1 },
	title: { flexShrink: 1 },
});
