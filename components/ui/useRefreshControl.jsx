import { useState } from "react";
import { RefreshControl } from "react-native";
import { useTheme } from "./theme";

const MAX_SPINNER_DURATION_MS = 5000;

/** Returns the pull-to-refresh element for the async `onRefresh`, or undefined without one. */
export function useRefreshControl(onRefresh) {
	const { colors } = useTheme();
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function handleRefresh() {
		setIsRefreshing(true);
		// An offline refetch stays pending until the network returns.
		const timer = setTimeout(() => setIsRefreshing(false), MAX_SPINNER_DURATION_MS);
		try {
			await onRefresh();
		} finally {
			clearTimeout(timer);
			setIsRefreshing(false);
		}
	}

	return onRefresh ? (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={colors.accent}
			colors={[colors.accent]}
			progressBackgroundColor={colors.elevated}
		/>
	) : undefined;
}
