/** @type {Record<string, import("../outbox").Handler>} */
export const barcodesOperations = {};
