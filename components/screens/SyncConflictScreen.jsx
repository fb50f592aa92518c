import { useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useItems } from "../../hooks/useCatalog";
import { useDocumentNames } from "../../hooks/useDocumentNames";
import { useDocument, useDraftActions } from "../../hooks/useDrafts";
import { useOutbox } from "../../hooks/useOutbox";
import { createDocumentQuery } from "../../services/cache/documentQueries";
import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import { formatDocumentTitle, isPostingInProgress, isPurchase } from "../../utils/documents";
import { MISSING_VALUE } from "../../utils/formatNumber";
import { compareVersions } from "../sync/compareVersions";
import {
	ActionBar,
	Banner,
	Button,
	ConfirmDialog,
	EmptyState,
	GroupedList,
	Inline,
	Pill,
	QueryState,
	Screen,
	Stack,
	Text,
	useSnackbar,
} from "../ui";

/** Shows this phone's refused edit of the document `id` beside the server's version. */
export default function SyncConflictScreen({ route, navigation }) {
	const { t } = useTranslation("sync");
	const { id } = route.params;
	const { document: mine } = useDocument(id);
	const serverQuery = useQuery({ ...createDocumentQuery(id), refetchOnMount: "always" });
	const context = {
		getNames: useDocumentNames(),
		itemsById: useItems().itemsById,
		format: useFormat(),
		t,
	};

	if (!mine?.refusal) {
		return (
			<Screen title={t("conflict.title")}>
				<EmptyState icon="checkmark-circle-outline" tone="success" title={t("conflict.resolved")} />
			</Screen>
		);
	}
	const isDeleted =
		mine.refusal.code === "document_deleted" || [404, 410].includes(serverQuery.error?.status);
	const theirs = isDeleted ? null : serverQuery.data;
	// The cached copy can be the version that the refused edit was based on.
	const isLoaded = isDeleted || theirs?.version > (mine.version ?? 0);
	const query = isDeleted
		? { data: null }
		: { ...serverQuery, data: isLoaded ? theirs : undefined };
	return (
		<Screen
			isScrollable={false}
			title={t("conflict.title")}
			subtitle={formatDocumentTitle(mine, t)}
			footer={isLoaded && <ConflictActions mine={mine} theirs={theirs} navigation={navigation} />}
		>
			<QueryState query={query}>
				{() => (
					<>
						<Banner tone="accent" message={getErrorMessage(mine.refusal)} />
						<Inline style={styles.titles}>
							<Inline style={styles.column}>
								<Pill tone="accent" icon="phone-portrait-outline" label={t("conflict.mine")} />
							</Inline>
							<Inline style={styles.column}>
								<Pill
									tone="info"
									icon="cloud-outline"
									label={t(isDeleted ? "conflict.deleted" : "conflict.theirs")}
								/>
							</Inline>
						</Inline>
						<GroupedList
							data={compareVersions(mine, theirs, context)}
							renderItem={({ item }) => <Difference {...item} />}
						/>
					</>
				)}
			</QueryState>
		</Screen>
	);
}

function Difference({ label, mine, theirs }) {
	return (
		<Stack gap="xs" style={styles.difference}>
			<Text variant="caption" color="secondary">
				{label}
			</Text>
			<Inline align="flex-start">
				<Text style={styles.column}>{mine || MISSING_VALUE}</Text>
				<Text style={styles.column}>{theirs || MISSING_VALUE}</Text>
			</Inline>
		</Stack>
	);
}

function ConflictActions({ mine, theirs, navigation }) {
	const { t } = useTranslation("sync");
	const { showError } = useSnackbar();
	const outbox = useOutbox();
	const { createDraft } = useDraftActions();
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const canOverwrite = theirs?.state === "draft" && !isPostingInProgress(theirs);
	const leaveAfter = (resolution) =>
		resolution.then(() => navigation.canGoBack() && navigation.goBack(), showError);

	async function saveAsNewDraft() {
		const { payload } = mine.queuedOperation;
		const id = await createDraft({
			...payload,
			version: undefined,
			number: isPurchase(mine) ? payload.number : undefined,
			lines: payload.lines.map((line) => ({ ...line, id: randomUUID() })),
		});
		await outbox.discard(mine.id);
		navigation.replace(ROUTES.documentEditor, { id });
	}

	return (
		<ActionBar>
			{canOverwrite ? (
				<Button
					label={t("conflict.keepMine")}
					onPress={() => leaveAfter(outbox.overwrite(mine.id, theirs.version))}
				/>
			) : (
				<Button label={t("conflict.saveAsNew")} onPress={() => saveAsNewDraft().catch(showError)} />
			)}
			<Button
				label={t(theirs ? "conflict.keepTheirs" : "discard")}
				variant="secondary"
				onPress={() => setIsConfirmingDiscard(true)}
			/>
			<ConfirmDialog
				isOpen={isConfirmingDiscard}
				title={t("discardTitle")}
				message={t("conflict.dropMessage")}
				confirmLabel={t("discard")}
				isDestructive
				onClose={() => setIsConfirmingDiscard(false)}
				onConfirm={() => leaveAfter(outbox.discard(mine.id))}
			/>
		</ActionBar>
	);
}

const styles = StyleSheet.create({
	column: { flex: 1 },
	titles: { paddingHorizontal: 14 },
	difference: { paddingHorizontal: 14, paddingVertical: SPACING.md },
});
