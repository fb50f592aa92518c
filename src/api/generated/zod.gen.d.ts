import * as z from 'zod';
export declare const zDecimal: z.ZodString;
/**
 * RFC 9457 problem details. Clients word the message from `code` and `params`.
 */
export declare const zProblem: z.ZodObject<{
    title: z.ZodString;
    status: z.ZodInt;
    code: z.ZodString;
    detail: z.ZodOptional<z.ZodString>;
    params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
}, z.core.$strip>;
export declare const zRole: z.ZodEnum<{
    manager: "manager";
    merchandiser: "merchandiser";
    accountant: "accountant";
}>;
export declare const zSection: z.ZodEnum<{
    photo_bill: "photo_bill";
    cash_receipts: "cash_receipts";
    direct_note: "direct_note";
    stocktake: "stocktake";
    edi: "edi";
    warehouse_documents: "warehouse_documents";
    assistant: "assistant";
    analytics: "analytics";
    barcode_links: "barcode_links";
    catalog: "catalog";
}>;
export declare const zId: z.ZodUUID;
/**
 * The `next_cursor` of the previous page.
 */
export declare const zCursor: z.ZodString;
export declare const zLimit: z.ZodInt;
