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
export type Plan = 'basic' | 'ai';
export type Credentials = {
    email: string;
    password: string;
    /**
     * A random identifier that the app creates once per installation.
     */
    device_id: string;
};
export type Session = {
    token: string;
    expires_at: string;
    profile: Profile;
};
export type DeviceBinding = {
    access_code: string;
    /**
     * The phone's name in the administrator's device list.
     */
    name?: string;
};
export type Profile = {
    employee: Employee;
    facility: Facility;
    /**
     * Null until the device is bound.
     */
    location: Location | null;
    /**
     * The time left of the lock after wrong access codes, or 0.
     */
    binding_retry_after_seconds: number;
};
export type Employee = {
    id: string;
    name: string;
    email: string;
    role: Role;
    sections: Array<Section>;
    is_admin: boolean;
    is_active: boolean;
};
export type Facility = {
    id: string;
    name: string;
    plan: Plan;
    timezone: string;
    reclaims_vat: boolean;
    lock_date: string | null;
    opens_at: TimeOfDay;
    closes_at: TimeOfDay;
    weight_barcode_layout: WeightBarcodeLayout;
    /**
     * The outside systems that the facility has configured.
     */
    connections: Array<ConnectionKind>;
};
export type ConnectionKind = 'iiko' | 'edi' | 'marking' | 'tax_service';
export type TimeOfDay = string;
/**
 * An in-store EAN-13: a two-digit prefix, `item_digits` digits of item code, the weight in kilograms with `weight_decimals` decimals, and the check digit.
 */
export type WeightBarcodeLayout = {
    prefixes: Array<string>;
    item_digits: number;
    weight_decimals: number;
};
export type Location = {
    id: string;
    name: string;
};
export type Store = {
    id: string;
    location_id: string;
    name: string;
};
export type StoreInput = {
    name: string;
    /**
     * By default the device's location.
     */
    location_id?: string;
};
export type StoreList = {
    items: Array<Store>;
    next_cursor: string | null;
};
export type AuditEntry = {
    id: number;
    action: string;
    entity_id: string;
    employee_id: string | null;
    employee_name: string | null;
    details: {
        [key: string]: unknown;
    };
    created_at: string;
};
export type Id = string;
/**
 * The `next_cursor` of the previous page.
 */
export type Cursor = string;
export type Limit = number;
