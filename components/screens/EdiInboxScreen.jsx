import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useDaySections } from "../../hooks/useDaySections";
import { useEdiBulkAction, useEdiImport } from "../../hooks/useEdiActions";
import { useEdiDocuments, useEdiInbox, useEdiPrefetch } from "../../hooks/useEdiQueries";
import { useAdapters } from "../../src/config/adapters";
import { getErrorMessage } from "../../src/i18n";
import { MAX_SELECTION_SIZE } from "../../utils/edi";
import { describeBulkResults, describeImportResults } from "../edi/describeResults";
import EdiActionBar from "../edi/EdiActionBar";
import EdiDocumentRow from "../edi/EdiDocumentRow";
import EdiFilters from "../edi/EdiFilters";
import ResultSheet from "../edi/ResultSheet";
import {
	ActionBar,
	Banner,
	Button,
	GroupedList,
	QueryState,
	Screen,
	Skeleton,
	useSnackbar,
} from "../ui";

const NO_FILTERS = { kind: undefined, signature: undefined, has_marked: undefined };

/** Params `kind`, `signature` and `has_marked` are the filters, so other screens and links can set them. */
export default function EdiInboxScreen({ route, navigation }) {
	const { t } = useTranslation("edi");
	const { haptics } = useAdapters();
	const { showMessage } = useSnackbar();
	const { kind, signature, has_marked } = route.params ?? {};
	const filters = { kind, signature, has_marked };
	const { query, records: documents, fetchNextPage } = useEdiDocuments(filters);
	const { inbox, sync } = useEdiInbox();
	useEdiPrefetch(documents);
	// Null outside the selection mode.
	const [selectedIds, setSelectedIds] = useState(null);
	const [resultSheet, setResultSheet] = useState(null);
	const isSelecting = selectedIds !== null;
	const selected = documents.filter(({ id }) => selectedIds?.includes(id));
	const sections = useDaySections(documents);
	usePreventRemove(isSelecting, () => setSelectedIds(null));

	const openDocument = useCallback(
		({ id }) => navigation.navigate(ROUTES.ediDocumentDetail, { id }),
		[navigation],
	);

	const bulkAction = useEdiBulkAction({
		onSuccess(results, { action }) {
			setSelectedIds(null);
			// The rows show the operator's verdicts, and a status filter would hide them.
			if (action !== "receive") navigation.setParams({ signature: undefined });
			if (action === "receive" || results.some(({ problem }) => problem)) {
				setResultSheet(describeBulkResults({ results, action, t, navigation }));
			}
		},
	});
	const importing = useEdiImport({
		onSuccess(results) {
			if (results.length === 1 && results[0].id) {
				if (results[0].status === "duplicate") showMessage(t("import.duplicate"));
				openDocument(results[0]);
			} else if (results.length > 0) {
				setResultSheet(describeImportResults({ results, t, navigation }));
			}
		},
	});

	function selectDocuments(chosen) {
		if (chosen.length > MAX_SELECTION_SIZE) {
			showMessage(
				getErrorMessage({ code: "edi_selection_too_large", params: { limit: MAX_SELECTION_SIZE } }),
			);
		}
		haptics.tick();
		setSelectedIds(chosen.slice(0, MAX_SELECTION_SIZE).map(({ id }) => id));
	}

	const renderDocument = useCallback(
		({ item }) => (
			<EdiDocumentRow
				document={item}
				onPress={() => openDocument(item)}
				onLongPress={() => {
					haptics.tick();
					setSelectedIds([item.id]);
				}}
			/>
		),
		[openDocument, haptics],
	);

	function renderCheckbox({ item }) {
		return (
			<EdiDocumentRow
				document={item}
				isChecked={selectedIds.includes(item.id)}
				onChange={(isChecked) =>
					selectDocuments(
						isChecked ? [...selected, item] : selected.filter(({ id }) => id !== item.id),
					)
				}
			/>
		);
	}

	const empty = Object.values(filters).some(Boolean)
		? {
				icon: "search",
				title: t("inbox.noMatches"),
				actionLabel: t("inbox.clearFilters"),
				onAction: () => navigation.setParams(NO_FILTERS),
			}
		: {
				icon: "mail-open-outline",
				title: t("inbox.emptyTitle"),
				message: t(
					inbox?.is_operator_connected ? "inbox.emptyConnected" : "inbox.emptyNotConnected",
				),
				actionLabel: inbox?.is_operator_connected ? t("inbox.sync") : undefined,
				onAction: sync,
			};
	const modeProps = isSelecting
		? {
				title: t("inbox.selectedCount", { count: selected.length }),
				onClose: () => setSelectedIds(null),
				headerRight: (
					<Button
						label={t("inbox.selectAll")}
						variant="link"
						onPress={() => selectDocuments(documents)}
					/>
				),
				footer: (
					<EdiActionBar
						documents={selected}
						bulkAction={bulkAction}
						receiptButton={{ label: t("createReceipts"), isDisabled: selected.length === 0 }}
					/>
				),
			}
		: {
				title: t("sections.edi"),
				subtitle: inbox?.is_operator_connected === false && t("inbox.notConnected"),
				headerRight: documents.length > 0 && (
					<Button label={t("inbox.select")} variant="link" onPress={() => setSelectedIds([])} />
				),
				footer: (
					<ActionBar>
						<Button
							label={t("import.action")}
							icon="download-outline"
							variant={inbox?.is_operator_connected ? "secondary" : "primary"}
							isLoading={importing.isPending}
							onPress={() => importing.mutate()}
						/>
					</ActionBar>
				),
			};
	return (
		<Screen
			isScrollable={false}
			toolbar={<EdiFilters filters={filters} onChange={navigation.setParams} />}
			{...modeProps}
		>
			{inbox?.sync_error && (
				<Banner
					tone="error"
					title={t("inbox.syncFailed")}
					message={getErrorMessage({ code: inbox.sync_error })}
					actionLabel={t("actions.retry")}
					onPress={sync}
				/>
			)}
			<QueryState query={query} isEmpty={() => documents.length === 0} empty={empty}>
				{() => (
					<GroupedList
						sections={sections}
						renderItem={isSelecting ? renderCheckbox : renderDocument}
						onRefresh={() => {
							sync();
							return query.refetch();
						}}
						onEndReached={fetchNextPage}
						ListFooterComponent={query.isFetchingNextPage ? <Skeleton rowCount={2} /> : null}
					/>
				)}
			</QueryState>
			{resultSheet && <ResultSheet {...resultSheet} onClose={() => setResultSheet(null)} />}
		</Screen>
	);
}
