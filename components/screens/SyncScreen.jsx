import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useOnlineAction } from "../../hooks/useOnlineAction";
import { useOutbox } from "../../hooks/useOutbox";
import { operationHandlers } from "../../services/outbox/operations";
import { isEditConflict } from "../../services/outbox/operations/documents";
import { findBlockedOperations } from "../../services/outbox/queueRules";
import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import { useNetworkStore } from "../../src/stores/useNetworkStore";
import { useOutboxStore } from "../../src/stores/useOutboxStore";
import { groupBy } from "../../utils/groupBy";
import {
	ActionBar,
	Banner,
	Button,
	ConfirmDialog,
	EmptyState,
	FieldError,
	GroupedList,
	IconButton,
	Inline,
	Pill,
	Row,
	Screen,
	Stack,
	useSnackbar,
} from "../ui";

/** Returns one entry per record: the description of its last operation, and what holds it up. */
function listEntries(operations, t) {
	const blockedOperations = findBlockedOperations(operations, ({ is_refused }) => is_refused);
	return groupBy(operations, ({ subject_id }) => subject_id).map(([id, group]) => {
		const last = group.at(-1);
		return {
			...operationHandlers[last.op].describe(last, t),
			id,
			createdAt: last.created_at,
			refused: group.find(({ is_refused }) => is_refused),
			error: group[0].last_error,
			isBlocked: blockedOperations.has(last),
		};
	});
}

export default function SyncScreen({ navigation }) {
	const { t } = useTranslation("sync");
	const { showError } = useSnackbar();
	const outbox = useOutbox();
	const operations = useOutboxStore((state) => state.operations);
	const isOnline = useNetworkStore((network) => network.isOnline);
	const [discardedEntry, setDiscardedEntry] = useState(null);
	const sending = useOnlineAction((operationId) =>
		operationId ? outbox.retry(operationId) : outbox.flush(),
	);
	const entries = useMemo(() => listEntries(operations, t), [operations, t]);
	const sections = [
		{ title: t("refusedSection"), tone: "error", data: entries.filter(({ refused }) => refused) },
		{ title: t("waitingSection"), data: entries.filter(({ refused }) => !refused) },
	];

	function renderEntry({ item: entry }) {
		const isConflict = entry.refused && isEditConflict(entry.refused);
		const route = isConflict ? [ROUTES.syncConflict, { id: entry.id }] : entry.route;
		return (
			<SyncEntry
				entry={entry}
				onOpen={route && (() => navigation.push(...route))}
				onRetry={isConflict ? undefined : () => sending.mutate(entry.refused.id)}
				onDiscard={() => setDiscardedEntry(entry)}
			/>
		);
	}

	const footer = entries.some(({ isBlocked }) => !isBlocked) && (
		<ActionBar>
			<Button label={t("sendNow")} isLoading={sending.isPending} onPress={() => sending.mutate()} />
		</ActionBar>
	);
	return (
		<Screen isScrollable={false} title={t("title")} footer={footer}>
			{!isOnline && <Banner icon="cloud-offline-outline" message={t("offline")} />}
			{entries.length === 0 ? (
				<EmptyState
					icon="cloud-done-outline"
					tone="success"
					title={t("emptyTitle")}
					message={t("emptyMessage")}
				/>
			) : (
				<GroupedList sections={sections} renderItem={renderEntry} />
			)}
			<ConfirmDialog
				isOpen={discardedEntry !== null}
				title={t("discardTitle")}
				message={t("discardMessage", { title: discardedEntry?.title })}
				confirmLabel={t("discard")}
				isDestructive
				onClose={() => setDiscardedEntry(null)}
				onConfirm={() => {
					setDiscardedEntry(null);
					outbox.discard(discardedEntry.id).catch(showError);
				}}
			/>
		</Screen>
	);
}

function SyncEntry({ entry, onOpen, onRetry, onDiscard }) {
	const { t } = useTranslation("sync");
	const { formatDateTime } = useFormat();
	const subtitle = [entry.subtitle, formatDateTime(entry.createdAt)].filter(Boolean).join(" · ");
	if (!entry.refused) {
		const reason = entry.isBlocked ? t("blocked") : entry.error && getErrorMessage(entry.error);
		const discardButton = (
			<IconButton icon="trash-outline" label={t("discard")} color="secondary" onPress={onDiscard} />
		);
		return (
			<Row
				icon="cloud-upload-outline"
				tone="info"
				title={entry.title}
				subtitle={subtitle}
				accessory={discardButton}
				onPress={onOpen}
			>
				{reason && <Pill tone="accent" icon="time-outline" label={reason} />}
			</Row>
		);
	}
	return (
		<View>
			<Row icon="alert-circle-outline" tone="error" title={entry.title} subtitle={subtitle} />
			<Stack style={styles.refusal}>
				<FieldError message={getErrorMessage(entry.refused.last_error)} />
				<Inline isWrapping>
					{onOpen && <Button label={t("fix")} variant="tonal" isCompact isWide onPress={onOpen} />}
					{onRetry && (
						<Button
							label={t("actions.retry")}
							variant="secondary"
							isCompact
							isWide
							onPress={onRetry}
						/>
					)}
					<Button label={t("discard")} variant="danger" isCompact isWide onPress={onDiscard} />
				</Inline>
			</Stack>
		</View>
	);
}

const styles = StyleSheet.create({ refusal: { paddingHorizontal: 14, paddingBottom: SPACING.md } });
