import { useMemo } from "react";

import { useFormat } from "../src/i18n/useFormat";
import { groupBy } from "../utils/groupBy";

/** Returns the sections of a GroupedList, one for each `date` of `documents`. */
export function useDaySections(documents) {
	const { formatRelativeDay } = useFormat();
	return useMemo(
		() =>
			groupBy(documents, ({ date }) => date).map(([date, data]) => ({
				title: () => formatRelativeDay(date),
				data,
			})),
		[documents, formatRelativeDay],
	);
}
