import Big from "big.js";

import { isPresent, sumDecimals } from "./amounts";
import { groupBy } from "./groupBy";

/**
 * Returns one row per item in `storeId`, or in all stores if it is null, sorted by name. An item
 * at zero is listed only if it is below its minimum, which applies to the whole location.
 */
export function createStockRows({ balances, itemsById, storeId }) {
	const balancesByItemId = new Map(groupBy(balances, (balance) => balance.item_id));
	const collator = new Intl.Collator();
	const rows = [];
	for (const item of itemsById.values()) {
		const allBalances = balancesByItemId.get(item.id) ?? [];
		const storeBalances = allBalances.filter((balance) => !storeId || balance.store_id === storeId);
		const heldBalances = storeBalances.filter(({ qty }) => Number(qty) !== 0);
		const isLow =
			!item.is_archived &&
			isPresent(item.min_stock) &&
			new Big(sumDecimals(allBalances.map(({ qty }) => qty))).lt(item.min_stock);
		const isListedAsLow = isLow && (!storeId || storeBalances.length > 0);
		if (heldBalances.length === 0 && !isListedAsLow) continue;
		rows.push({
			id: item.id,
			item,
			balances: heldBalances,
			qty: sumDecimals(heldBalances.map(({ qty }) => qty)),
			value: sumDecimals(heldBalances.map(({ stock_value }) => stock_value)),
			isLow,
			isNegative: heldBalances.some(({ qty }) => Number(qty) < 0),
			hasNoCost: heldBalances.some(({ has_no_cost }) => has_no_cost),
		});
	}
	return rows.sort((first, second) => collator.compare(first.item.name, second.item.name));
}
