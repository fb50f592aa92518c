import Big from "big.js";

import { sumDecimals } from "../../utils/amounts";

export const isUnconnected = ({ error }) => error?.code === "tax_service_not_connected";

/** True if the tax service has nothing more to add, so that Confirm can take the receipt with others. */
export function isReceiptReady(receipt) {
	return Boolean(receipt.can_confirm) && (receipt.status === "fetched" || isUnconnected(receipt));
}

export function hasOnlyPersonalLines({ lines }, personalIndexes = []) {
	return lines.length > 0 && personalIndexes.length === lines.length;
}

/** Returns the receipt's sum without its personal lines. */
export function computePurchaseSum({ sum, lines }, personalIndexes = []) {
	return new Big(sum)
		.minus(sumDecimals(personalIndexes.map((index) => lines[index].amount)))
		.toFixed();
}
