import { useQuery } from "@tanstack/react-query";
import Big from "big.js";

import { listAveragePrices } from "../src/api/generated";

const STALE_TIME_MS = 5 * 60_000;

async function fetchPricesByItem({ signal }) {
	const { data } = await listAveragePrices({ signal });
	return Object.fromEntries(data.items.map(({ item_id, ...prices }) => [item_id, prices]));
}

/**
 * Returns `getPriceRise(line)` for a computed line of a receipt that is not posted yet:
 * `{ percent, averagePrice }`, or null unless the line would raise a price_rise finding.
 */
export function usePriceRise({ isEnabled = true } = {}) {
	const { data: pricesByItem } = useQuery({
		queryKey: ["average-prices"],
		queryFn: fetchPricesByItem,
		staleTime: STALE_TIME_MS,
		meta: { isPinned: true, resources: ["stock"] },
		enabled: isEnabled,
	});
	return ({ item_id, stock_qty, stock_amount }) => {
		const prices = isEnabled && pricesByItem?.[item_id];
		if (!prices || !(stock_qty > 0) || !(prices.average_price > 0)) return null;
		const price = new Big(stock_amount ?? 0).div(stock_qty);
		if (price.lte(prices.max_price)) return null;
		const percent = price.div(prices.average_price).minus(1).times(100).toFixed(1);
		return { percent, averagePrice: prices.average_price };
	};
}
