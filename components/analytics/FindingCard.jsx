import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useDraftActions } from "../../hooks/useDrafts";
import { useReportContext } from "../../hooks/useReport";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { describeFinding } from "../../utils/analytics/describeFinding";
import { canCreateDocuments, createLine } from "../../utils/documents";
import { Button, Card, IconButton, IconTile, Inline, Text, useSnackbar } from "../ui";

const KIND_ICONS = {
	price_rise: { icon: "trending-up", tone: "error" },
	writeoff_mismatch: { icon: "scale-outline", tone: "accent" },
	idle_stock: { icon: "hourglass-outline", tone: "info" },
};

/** Returns the finding's suggested fix as props of a Button, or null if the employee may not follow it. */
function useSuggestion({ suggestion, item_id, unit, store_id, detail }) {
	const { t } = useReportContext();
	const navigation = useNavigation();
	const canOpenReport = useCanOpenRoute()(ROUTES.report);
	const canDraft = useSessionStore(({ profile }) => canCreateDocuments(profile?.employee));
	const { createDraft } = useDraftActions();
	const { showError } = useSnackbar();

	async function draftTransfer() {
		const id = await createDraft({
			type: "transfer",
			store_from_id: store_id,
			store_to_id: detail.target_store_id,
			lines: [createLine({ id: item_id, unit }, { qty: detail.qty })],
		});
		navigation.navigate(ROUTES.documentEditor, { id });
	}

	if (suggestion === "draft_transfer" && canDraft) {
		return { label: t("findings.draftTransfer"), onPress: () => draftTransfer().catch(showError) };
	}
	if (!canOpenReport) return null;
	const [label, kind] =
		suggestion === "compare_suppliers"
			? [t("findings.compareSuppliers"), "purchases_by_item"]
			: [t("findings.seeMovement"), "product_movement"];
	const params = { kind, item_id, store_id, from: detail.from, to: detail.to };
	return { label, onPress: () => navigation.navigate(ROUTES.report, params) };
}

export default function FindingCard({ finding, onShowDocuments, onDismiss }) {
	const context = useReportContext();
	const { t } = context;
	const { summary, amount, evidence } = describeFinding(finding, context);
	const suggestion = useSuggestion(finding);
	const iconProps = KIND_ICONS[finding.kind];
	return (
		<Card style={styles.card}>
			<Inline gap="md">
				<IconTile {...iconProps} />
				<View style={styles.wide}>
					<Inline align="flex-start">
						<Text variant="bodyStrong" style={styles.wide}>
							{finding.item_name}
						</Text>
						<Text variant="bodyStrong" color={iconProps.tone} isNumeric>
							{amount}
						</Text>
					</Inline>
					<Text variant="caption" color="secondary">
						{summary}
					</Text>
				</View>
			</Inline>
			<Inline gap="xs">
				<Text style={styles.wide}>{evidence}</Text>
				{onShowDocuments && (
					<IconButton
						icon="documents-outline"
						color="secondary"
						label={t("findings.documents")}
						style={styles.documents}
						onPress={onShowDocuments}
					/>
				)}
			</Inline>
			<Inline justify="flex-end">
				{suggestion && <Button variant="tonal" isCompact isWide {...suggestion} />}
				<Button variant="quiet" isCompact label={t("findings.dismiss")} onPress={onDismiss} />
			</Inline>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm },
	wide: { flex: 1 },
	documents: { marginRight: -SPACING.sm },
});
