export type ClientOptions = {
    baseURL: `${string}://${string}/v1` | (string & {});
};
export type Decimal = string;
/**
 * RFC 9457 problem details. Clients word the message from `code` and `params`.
 */
export type Problem = {
    title: string;
    status: number;
    code: string;
    detail?: string;
    params?: {
        [key: string]: unknown;
    };
};
export type Role = 'manager' | 'merchandiser' | 'accountant';
export type Section = 'photo_bill' | 'cash_receipts' | 'direct_note' | 'stocktake' | 'edi' | 'warehouse_documents' | 'assistant' | 'analytics' | 'barcode_links' | 'catalog';
export type Id = string;
/**
 * The `next_cursor` of the previous page.
 */
export type Cursor = string;
export type Limit = number;
