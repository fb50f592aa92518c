import { useQuery } from "@tanstack/react-query";
import Big from "big.js";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ROUTES } from "../../constants/routes";
import { useStores } from "../../hooks/useCatalog";
import { useQueuedEntryOperations } from "../../hooks/useCount";
import { useDocument } from "../../hooks/useDrafts";
import { useOnlineAction } from "../../hooks/useOnlineAction";
import { usePosting } from "../../hooks/usePosting";
import { createReviewQuery } from "../../services/cache/stocktakeQueries";
import { saveCountEntry, undoCountEntry, zeroUncountedItems } from "../../src/api/generated";
import { useCanOpenRoute } from "../../src/config/routeAccess";
import { useFormat } from "../../src/i18n/useFormat";
import { useNetworkStore } from "../../src/stores/useNetworkStore";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { sumDecimals } from "../../utils/amounts";
import { isPostingInProgress } from "../../utils/documents";
import PostingDialog from "../documents/PostingDialog";
import PostingStatusNotice from "../inventorySystem/PostingStatusNotice";
import CountSyncBanner from "../stocktake/CountSyncBanner";
import ReviewList from "../stocktake/ReviewList";
import {
	ActionBar,
	ActionSheet,
	Banner,
	Button,
	IconButton,
	Inline,
	OfflineState,
	QueryState,
	Screen,
	Stack,
	StatCard,
} from "../ui";

/** The differences of a count from the book, before and after Post. */
export default function StocktakeReviewScreen({ route, navigation }) {
	const { t } = useTranslation("stocktake");
	const { id } = route.params;
	const { formatCurrency, formatRelativeDay } = useFormat();
	const { storesById } = useStores();
	const canCount = useCanOpenRoute()(ROUTES.stocktakeCount);
	const isManager = useSessionStore((session) => session.profile?.employee.role === "manager");
	const isOnline = useNetworkStore((network) => network.isOnline);
	const queuedCount = useQueuedEntryOperations(id).length;
	const query = useQuery(createReviewQuery(id));
	const { data: review, refetch } = query;
	const summary = review?.summary;
	const isOpen = summary?.state === "draft" && !isPostingInProgress(summary);
	const [isUncountedAsked, setIsUncountedAsked] = useState(false);
	const posting = usePosting(summary);
	const change = useOnlineAction(async (request) => {
		await request();
		await refetch();
	});

	useEffect(() => {
		if (queuedCount === 0) {
			refetch();
		}
	}, [queuedCount, refetch]);

	const zeroItems = (item_ids) =>
		change.mutate(() => zeroUncountedItems({ path: { id }, body: { item_ids } }));
	const getEntryPath = (entry) => ({ id, entry_id: entry.id });
	const actions = {
		...(canCount &&
			isManager && {
				dismissEntry: (entry) => change.mutate(() => undoCountEntry({ path: getEntryPath(entry) })),
			}),
		...(canCount &&
			isOpen && {
				openItem: (itemId) => navigation.popTo(ROUTES.stocktakeCount, { id, itemId }),
				zeroItem: (itemId) => zeroItems([itemId]),
				includeEntry: ({ item_id, qty, counted_at, ...entry }) =>
					change.mutate(() =>
						saveCountEntry({ path: getEntryPath(entry), body: { item_id, qty, counted_at } }),
					),
			}),
	};

	// Stale figures would mislead: they lack the entries made since.
	const isUnavailable = !isOnline && (!review || isOpen);
	const footer = review && !isUnavailable && (
		<ActionBar
			summary={t("review.net")}
			total={formatCurrency(Big(review.surplus_value).minus(review.shortage_value), {
				isSigned: true,
			})}
		>
			{isOpen && canCount && (
				<Button
					label={t("documents:commands.post")}
					isLoading={posting.isPending || change.isPending}
					isDisabled={queuedCount > 0 || review.differences.length === 0}
					onPress={review.uncounted.length > 0 ? () => setIsUncountedAsked(true) : posting.post}
				/>
			)}
		</ActionBar>
	);
	const subtitle =
		summary &&
		[storesById.get(summary.store_id)?.name, formatRelativeDay(summary.started_at)]
			.filter(Boolean)
			.join(" · ");
	return (
		<Screen
			isScrollable={false}
			title={t(!summary || summary.state === "draft" ? "review.title" : "review.resultTitle")}
			subtitle={subtitle}
			headerRight={
				summary && (
					<IconButton
						icon="document-text-outline"
						label={t("review.openDocument")}
						onPress={() => navigation.push(ROUTES.documentDetail, { id })}
					/>
				)
			}
			footer={footer}
		>
			{isUnavailable ? (
				<>
					<CountSyncBanner stocktakeId={id} />
					<OfflineState message={t("review.offline")} onRetry={refetch} />
				</>
			) : (
				<QueryState query={query}>
					{() => (
						<ReviewList
							review={review}
							actions={actions}
							onRefresh={refetch}
							ListHeaderComponent={<ReviewHeader review={review} queuedCount={queuedCount} />}
						/>
					)}
				</QueryState>
			)}
			{isUncountedAsked && (
				<ActionSheet
					isOpen
					title={t("review.uncountedTitle", { count: review.uncounted.length })}
					subtitle={t("review.uncountedValue", {
						value: sumDecimals(review.uncounted.map(({ stock_value }) => stock_value)),
					})}
					actions={[
						{
							label: t("review.leave"),
							description: t("review.leaveHint"),
							icon: "checkmark",
							tone: "success",
							onPress: posting.post,
						},
						{
							label: t("review.zeroAll"),
							description: t("review.zeroAllHint"),
							icon: "remove-circle-outline",
							isDestructive: true,
							onPress: () => zeroItems(review.uncounted.map(({ item_id }) => item_id)),
						},
					]}
					onClose={() => setIsUncountedAsked(false)}
				/>
			)}
			<PostingDialog posting={posting} />
		</Screen>
	);
}

/** Returns `[key, tone, count?]` for each notice above the figures. */
function listNotices({ summary, differences, late_entries }, queuedCount) {
	const isDraft = summary.state === "draft";
	return [
		queuedCount > 0 && ["sending", "info", queuedCount],
		summary.state === "posted" && summary.posting_status === "idle" && ["posted", "success"],
		summary.state === "cancelled" && ["cancelled", "error"],
		late_entries.length > 0 && ["late", "error"],
		summary.unmapped_line_count > 0 && ["unmapped", "accent", summary.unmapped_line_count],
		isDraft && differences.length === 0 && ["empty", "info"],
		isDraft && differences.some(({ has_moved }) => has_moved) && ["moved", "accent"],
	].filter(Boolean);
}

/** A review lacks the document's `posting_error`. */
function PostingNotice({ id }) {
	const { document } = useDocument(id);
	return document && <PostingStatusNotice document={document} />;
}

function ReviewHeader({ review, queuedCount }) {
	const { t } = useTranslation("stocktake");
	const { formatCurrency } = useFormat();
	const getColor = (value, color) => (Number(value) > 0 ? color : "secondary");
	return (
		<Stack>
			<Inline isWrapping align="stretch">
				<StatCard
					isHalf
					label={t("review.shortage")}
					value={formatCurrency(review.shortage_value)}
					color={getColor(review.shortage_value, "error")}
				/>
				<StatCard
					isHalf
					label={t("review.surplus")}
					value={formatCurrency(review.surplus_value)}
					color={getColor(review.surplus_value, "success")}
				/>
			</Inline>
			{review.summary.posting_status !== "idle" && <PostingNotice id={review.summary.id} />}
			{listNotices(review, queuedCount).map(([key, tone, count]) => (
				<Banner key={key} tone={tone} message={t(`review.notices.${key}`, { count })} />
			))}
		</Stack>
	);
}
