import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useStores } from "../../hooks/useCatalog";
import { useStocktakes } from "../../hooks/useStocktakes";
import { useFormat } from "../../src/i18n/useFormat";
import {
	ConfirmDialog,
	Group,
	IconButton,
	Pill,
	QueryState,
	Row,
	Screen,
	useSnackbar,
} from "../ui";

/** Joins an open count, starts one in a store, or opens the result of a posted one. */
export default function StocktakesScreen({ navigation }) {
	const { t } = useTranslation("stocktake");
	const { formatRelativeDay, formatDateTime } = useFormat();
	const { showError } = useSnackbar();
	const { query: storesQuery, stores, storesById } = useStores();
	const { query, summaries, startCount, deleteCount } = useStocktakes();
	const [countToDelete, setCountToDelete] = useState(null);

	const openCounts = summaries.filter(({ state }) => state === "draft");
	const closedCounts = summaries.filter(({ state }) => state !== "draft");
	const idleStores = stores.filter(({ id }) => !openCounts.some(({ store_id }) => store_id === id));
	const getStoreName = (summary) => storesById.get(summary.store_id)?.name ?? t("title");
	const openCount = (id) => navigation.navigate(ROUTES.stocktakeCount, { id });

	function renderOpenCount(summary) {
		const progress =
			!summary.isQueued &&
			t("counted", { counted: summary.counted_item_count, count: summary.expected_item_count });
		return (
			<Row
				key={summary.id}
				icon="clipboard-outline"
				title={getStoreName(summary)}
				subtitle={[progress, formatDateTime(summary.started_at)].filter(Boolean).join(" · ")}
				onPress={() => openCount(summary.id)}
				accessory={
					<IconButton
						icon="trash-outline"
						color="secondary"
						label={t("list.deleteLabel", { store: getStoreName(summary) })}
						onPress={() => setCountToDelete(summary)}
					/>
				}
			>
				{summary.participant_count > 0 && (
					<Pill
						tone="info"
						icon="people"
						label={t("participants", { count: summary.participant_count })}
					/>
				)}
			</Row>
		);
	}

	function renderStore(store) {
		const last = closedCounts.find(
			({ store_id, state }) => store_id === store.id && state === "posted",
		);
		return (
			<Row
				key={store.id}
				icon="cube-outline"
				tone="info"
				title={store.name}
				subtitle={
					last
						? t("list.lastCount", { day: formatRelativeDay(last.started_at) })
						: query.data && t("list.neverCounted")
				}
				hasChevron
				onPress={() => startCount(store).then(openCount, showError)}
			/>
		);
	}

	function renderClosedCount(summary) {
		return (
			<Row
				key={summary.id}
				icon="checkmark-done-outline"
				tone="success"
				title={t("list.closedTitle", { store: getStoreName(summary), number: summary.number })}
				subtitle={`${formatRelativeDay(summary.started_at)} · ${t("itemCount", { count: summary.counted_item_count })}`}
				hasChevron
				onPress={() => navigation.navigate(ROUTES.stocktakeReview, { id: summary.id })}
			>
				{summary.late_entry_count > 0 && (
					<Pill
						tone="error"
						icon="time"
						label={t("lateEntries", { count: summary.late_entry_count })}
					/>
				)}
			</Row>
		);
	}

	function confirmDeletion() {
		setCountToDelete(null);
		deleteCount(countToDelete).catch(showError);
	}

	return (
		<Screen title={t("title")} subtitle={t("list.subtitle")} onRefresh={query.refetch}>
			<QueryState
				query={storesQuery}
				isEmpty={() => stores.length === 0}
				empty={{
					icon: "cube-outline",
					title: t("list.noStoresTitle"),
					message: t("list.noStoresMessage"),
				}}
			>
				{() => (
					<>
						<Group title={t("list.open")} tone="accent">
							{openCounts.map(renderOpenCount)}
						</Group>
						<Group title={t("list.start")}>{idleStores.map(renderStore)}</Group>
						<Group title={t("list.closed")}>{closedCounts.map(renderClosedCount)}</Group>
					</>
				)}
			</QueryState>
			<ConfirmDialog
				isOpen={countToDelete !== null}
				title={t("list.deleteTitle")}
				message={t("list.deleteMessage")}
				confirmLabel={t("actions.delete")}
				isDestructive
				onConfirm={confirmDeletion}
				onClose={() => setCountToDelete(null)}
			/>
		</Screen>
	);
}
