import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useFindingDismissal, useFindings } from "../../hooks/useFindings";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { useFormat } from "../../src/i18n/useFormat";
import { describeEntryTitle } from "../../utils/analytics/describeReport";
import { DOCUMENT_ICONS } from "../documents/documentStyle";
import { ActionSheet, QueryState, useRefreshControl } from "../ui";
import FindingCard from "./FindingCard";

/** The open findings, the largest amount first. It fills its parent and scrolls itself. */
export function FindingList() {
	const { t } = useTranslation("analytics");
	const { formatRelativeDay } = useFormat();
	const navigation = useNavigation();
	const canOpenDocuments = useCanOpenRoute()(ROUTES.documentDetail);
	const query = useFindings();
	const dismissFinding = useFindingDismissal();
	const refreshControl = useRefreshControl(query.refetch);
	const [openFinding, setOpenFinding] = useState(null);

	const documentActions = openFinding?.documents.map((document) => ({
		...DOCUMENT_ICONS[document.type],
		label: describeEntryTitle(document, { t }),
		description: formatRelativeDay(document.date),
		onPress: () => navigation.navigate(ROUTES.documentDetail, { id: document.id }),
	}));
	const empty = {
		icon: "checkmark-done-outline",
		tone: "success",
		title: t("findings.emptyTitle"),
		message: t("findings.emptyMessage"),
	};
	return (
		<View style={styles.frame}>
			<QueryState query={query} isEmpty={(findings) => findings.length === 0} empty={empty}>
				{(findings) => (
					<FlatList
						data={findings}
						keyExtractor={(finding) => finding.id}
						refreshControl={refreshControl}
						initialNumToRender={4}
						windowSize={5}
						renderItem={({ item: finding }) => (
							<View style={styles.cell}>
								<FindingCard
									finding={finding}
									onShowDocuments={
										canOpenDocuments && finding.documents.length > 0
											? () => setOpenFinding(finding)
											: undefined
									}
									onDismiss={() => dismissFinding(finding.id)}
								/>
							</View>
						)}
					/>
				)}
			</QueryState>
			<ActionSheet
				isOpen={openFinding !== null}
				title={openFinding?.item_name}
				subtitle={t("findings.documents")}
				actions={documentActions ?? []}
				onClose={() => setOpenFinding(null)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1, gap: SPACING.md },
	cell: { paddingBottom: SPACING.md },
});
