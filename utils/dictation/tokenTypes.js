/** Tokens that join two numbers into a product: "3 times 5", "3 boxes of 5". */
export const PRODUCT_TYPES = new Set(["times", "of", "at", "on"]);

export const isWord = (token) => token?.type === "word";
export const isNumber = (token) => token?.type === "number";
/** A unit such as "kilos", or a pack such as "boxes". */
export const isMeasure = (token) => token?.type === "unit" || token?.type === "pack";
/** Kilograms, litres and their parts, as opposed to pieces and packs. */
export const isContinuousUnit = (token) => token?.type === "unit" && token.unit !== "pcs";
