import Big from "big.js";

import { isPresent, sumDecimals } from "./amounts";
import { groupToMap } from "./groupBy";

const isHeld = ({ qty }) => Number(qty) !== 0;

/** Most items are in one store, and their figures need no decimal arithmetic. */
function sumField(balances, field) {
	return balances.length === 1
		? balances[0][field]
		: sumDecimals(balances.map((balance) => balance[field]));
}

/**
 * Returns one row per item in `storeId`, or in all stores if it is null, in the order of
 * `itemsById`. An item at zero is listed only if it is below its minimum, which applies to the
 * whole location.
 */
export function createStockRows({ balances, itemsById, storeId }) {
	const balancesByItemId = groupToMap(balances, (balance) => balance.item_id);
	const rows = [];
	for (const item of itemsById.values()) {
		const allBalances = balancesByItemId.get(item.id) ?? [];
		const storeBalances = storeId
			? allBalances.filter((balance) => balance.store_id === storeId)
			: allBalances;
		const heldBalances = storeBalances.filter(isHeld);
		const isLow =
			!item.is_archived &&
			isPresent(item.min_stock) &&
			new Big(sumField(allBalances, "qty")).lt(item.min_stock);
		const isListedAsLow = isLow && (!storeId || storeBalances.length > 0);
		if (heldBalances.length === 0 && !isListedAsLow) continue;
		rows.push({
			id: item.id,
			item,
			balances: heldBalances,
			qty: sumField(heldBalances, "qty"),
			value: sumField(heldBalances, "stock_value"),
			isLow,
			isNegative: heldBalances.some(({ qty }) => Number(qty) < 0),
			hasNoCost: heldBalances.some(({ has_no_cost }) => has_no_cost),
		});
	}
	return rows;
}
