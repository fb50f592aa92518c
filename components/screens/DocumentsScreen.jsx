import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ROUTES } from "../../constants/routes";
import { SPACING } from "../../constants/theme";
import { useDaySections } from "../../hooks/useDaySections";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useDocumentNames } from "../../hooks/useDocumentNames";
import { useDocumentList } from "../../hooks/useDrafts";
import { zDocumentState } from "../../src/api/generated/zod.gen";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { canCreateDocuments, CREATABLE_TYPES, DOCUMENT_TYPES } from "../../utils/documents";
import DocumentRow from "../documents/DocumentRow";
import { DOCUMENT_ICONS } from "../documents/documentStyle";
import {
	ActionSheet,
	Button,
	ChipBar,
	FilterChip,
	GroupedList,
	IconButton,
	Inline,
	QueryState,
	Screen,
	SearchField,
	Skeleton,
} from "../ui";

const SEARCH_DELAY_MS = 250;
const NEW_BUTTON_SIZE = 56;

function getDocumentRoute({ type, state }, canOpenCount) {
	if (state !== "draft") return ROUTES.documentDetail;
	if (type !== "stocktake") return ROUTES.documentEditor;
	return canOpenCount ? ROUTES.stocktakeCount : ROUTES.documentDetail;
}

/** Params `type` and `state` are the filters, so other screens and links can set them. */
export default function DocumentsScreen({ route, navigation }) {
	const { t } = useTranslation("documents");
	const canOpenRoute = useCanOpenRoute();
	const getNames = useDocumentNames();
	const canCreate = useSessionStore(({ profile }) => canCreateDocuments(profile?.employee));
	const { type, state } = route.params ?? {};
	const [searchText, setSearchText] = useState("");
	const [isChoosingType, setIsChoosingType] = useState(false);
	const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
	const { documents, query, isSearching, fetchNextPage } = useDocumentList({ type, state, search });
	const sections = useDaySections(documents);

	const canOpenCount = canOpenRoute(ROUTES.stocktakeCount);
	const renderDocument = useCallback(
		({ item: document }) => (
			<DocumentRow
				document={document}
				names={getNames(document)}
				onPress={() =>
					navigation.navigate(getDocumentRoute(document, canOpenCount), { id: document.id })
				}
			/>
		),
		[getNames, navigation, canOpenCount],
	);

	function clearFilters() {
		setSearchText("");
		navigation.setParams({ type: undefined, state: undefined });
	}

	const empty =
		type || state || search
			? {
					icon: "search",
					title: t("list.noMatches"),
					message: t("list.noMatchesMessage"),
					actionLabel: t("list.clearFilters"),
					onAction: clearFilters,
				}
			: { icon: "documents-outline", title: t("list.emptyTitle"), message: t("list.emptyMessage") };
	const headerButtons = (
		<Inline gap="xs">
			{canOpenRoute(ROUTES.lockDate) && (
				<IconButton
					icon="lock-closed-outline"
					label={t("lockDate.title")}
					color="secondary"
					onPress={() => navigation.navigate(ROUTES.lockDate)}
				/>
			)}
			{canOpenRoute(ROUTES.stock) && (
				<Button
					label={t("stock.title")}
					variant="link"
					onPress={() => navigation.navigate(ROUTES.stock)}
				/>
			)}
		</Inline>
	);
	const toolbar = (
		<>
			<SearchField
				placeholder={t("list.search")}
				value={searchText}
				maxLength={100}
				onChangeText={setSearchText}
			/>
			<ChipBar>
				<FilterChip
					title={t("list.type")}
					anyLabel={t("list.allTypes")}
					options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
					value={type}
					onChange={(value) => navigation.setParams({ type: value ?? undefined })}
				/>
				<FilterChip
					title={t("list.state")}
					anyLabel={t("list.anyState")}
					options={zDocumentState.options.map((value) => ({
						value,
						label: t(`documentStates.${value}`),
					}))}
					value={state}
					onChange={(value) => navigation.setParams({ state: value ?? undefined })}
				/>
			</ChipBar>
		</>
	);
	return (
		<Screen isScrollable={false} title={t("title")} headerRight={headerButtons} toolbar={toolbar}>
			<QueryState
				query={query}
				isEmpty={() => documents.length === 0 && !isSearching}
				empty={empty}
			>
				{() => (
					<GroupedList
						sections={sections}
						renderItem={renderDocument}
						onRefresh={query.refetch}
						onEndReached={fetchNextPage}
						ListFooterComponent={
							<View style={styles.listFooter}>
								{(isSearching || query.isFetchingNextPage) && <Skeleton rowCount={2} />}
							</View>
						}
					/>
				)}
			</QueryState>
			{canCreate && (
				<IconButton
					icon="add"
					label={t("list.new")}
					isPrimary
					size={NEW_BUTTON_SIZE}
					onPress={() => setIsChoosingType(true)}
					style={styles.newButton}
				/>
			)}
			<ActionSheet
				isOpen={isChoosingType}
				title={t("list.new")}
				actions={CREATABLE_TYPES.map((newType) => ({
					...DOCUMENT_ICONS[newType],
					label: t(`types.${newType}`),
					description: t(`typeHints.${newType}`),
					onPress: () => navigation.navigate(ROUTES.documentEditor, { type: newType }),
				}))}
				onClose={() => setIsChoosingType(false)}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	listFooter: { paddingBottom: NEW_BUTTON_SIZE + SPACING.lg },
	newButton: { position: "absolute", right: SPACING.lg, bottom: SPACING.md },
});
