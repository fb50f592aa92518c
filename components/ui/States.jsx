import { useEffect, useReducer } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { getErrorMessage } from "../../src/i18n";
import { useFormat } from "../../src/i18n/useFormat";
import { useNetworkStore } from "../../src/stores/useNetworkStore";
import { isConnectionError, isForbiddenError } from "../../utils/apiError";
import { Banner } from "./Banner";
import { Button } from "./Button";
import { IconTile } from "./Icon";
import { Skeleton } from "./Progress";
import { Text } from "./Text";

const AGE_REFRESH_INTERVAL_MS = 60_000;

/** Says what belongs here and offers the next action; `children` follow the button. */
export function EmptyState({
	icon = "file-tray-outline",
	tone = "accent",
	title,
	message,
	actionLabel,
	onAction,
	children,
}) {
	const { t } = useTranslation();
	return (
		<View style={styles.state}>
			<IconTile icon={icon} tone={tone} size={64} />
			<Text role="heading" variant="subheading" align="center" style={styles.title}>
				{title ?? t("states.emptyTitle")}
			</Text>
			{message ? (
				<Text color="secondary" align="center">
					{message}
				</Text>
			) : null}
			{actionLabel && onAction ? (
				<Button
					label={actionLabel}
					variant="tonal"
					onPress={() => onAction()}
					style={styles.action}
				/>
			) : null}
			{children}
		</View>
	);
}

/** Shows the no-access state for a 403 and the offline state for a connection error. */
export function ErrorState({ error, title, onRetry }) {
	const { t } = useTranslation();
	if (isForbiddenError(error)) {
		return <NoAccessState />;
	}
	if (error?.code === "offline") {
		return <OfflineState onRetry={onRetry} />;
	}
	return (
		<EmptyState
			icon="alert-circle-outline"
			tone="error"
			title={title ?? t("states.errorTitle")}
			message={getErrorMessage(error)}
			actionLabel={t("actions.retry")}
			onAction={onRetry}
		/>
	);
}

export function OfflineState({ message, onRetry }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="cloud-offline-outline"
			tone="info"
			title={t("states.offlineTitle")}
			message={message ?? t("states.offlineMessage")}
			actionLabel={t("actions.retry")}
			onAction={onRetry}
		/>
	);
}

export function NoAccessState() {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon="lock-closed-outline"
			tone="neutral"
			title={t("states.noAccessTitle")}
			message={t("states.noAccessMessage")}
		/>
	);
}

/** Gives the age of `query`'s cached data while it cannot be refreshed; otherwise nothing. */
export function StaleDataNotice({ query }) {
	const isOnline = useNetworkStore((network) => network.isOnline);
	const isOffline = !isOnline || query.isPaused || isConnectionError(query.error);
	if (!query.dataUpdatedAt || !(isOffline || query.error)) {
		return null;
	}
	return (
		<DataAgeBanner updatedAt={query.dataUpdatedAt} isOffline={isOffline} onRetry={query.refetch} />
	);
}

function DataAgeBanner({ updatedAt, isOffline, onRetry }) {
	const { t } = useTranslation();
	const { formatAge } = useFormat();
	const [, rerender] = useReducer((renderCount) => renderCount + 1, 0);

	useEffect(() => {
		const timer = setInterval(rerender, AGE_REFRESH_INTERVAL_MS);
		return () => clearInterval(timer);
	}, []);

	const age = formatAge(updatedAt);
	return isOffline ? (
		<Banner icon="cloud-offline-outline" message={t("states.offlineNotice", { age })} />
	) : (
		<Banner
			tone="accent"
			message={t("states.staleNotice", { age })}
			actionLabel={t("actions.retry")}
			onPress={() => onRetry()}
		/>
	);
}

/**
 * Picks the state of a TanStack `query`. With data it renders `children(data)`, or an EmptyState
 * with the props `empty` when `isEmpty(data)`, under the data's age if that cannot be refreshed.
 */
export function QueryState({ query, isEmpty, empty, skeleton = <Skeleton />, children }) {
	const { data, error, isPaused, refetch } = query;
	if (isForbiddenError(error)) {
		return <NoAccessState />;
	}
	if (data === undefined) {
		if (isPaused) {
			return <OfflineState onRetry={refetch} />;
		}
		return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
	}
	return (
		<>
			<StaleDataNotice query={query} />
			{isEmpty?.(data) ? <EmptyState {...empty} /> : children(data)}
		</>
	);
}

const styles = StyleSheet.create({
	state: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.xl,
		paddingVertical: SPACING.xxxl,
	},
	title: { marginTop: SPACING.sm },
	action: { minWidth: 180, marginTop: SPACING.md },
});
