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
export declare const zPlan: z.ZodEnum<{
    basic: "basic";
    ai: "ai";
}>;
export declare const zCredentials: z.ZodObject<{
    email: z.ZodString;
    password: z.ZodString;
    device_id: z.ZodString;
}, z.core.$strip>;
export declare const zDeviceBinding: z.ZodObject<{
    access_code: z.ZodString;
    name: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
export declare const zEmployee: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    email: z.ZodString;
    role: z.ZodEnum<{
        manager: "manager";
        merchandiser: "merchandiser";
        accountant: "accountant";
    }>;
    sections: z.ZodArray<z.ZodEnum<{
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
    }>>;
    is_admin: z.ZodBoolean;
    is_active: z.ZodBoolean;
}, z.core.$strip>;
export declare const zConnectionKind: z.ZodEnum<{
    edi: "edi";
    iiko: "iiko";
    marking: "marking";
    tax_service: "tax_service";
}>;
export declare const zTimeOfDay: z.ZodString;
/**
 * An in-store EAN-13: a two-digit prefix, `item_digits` digits of item code, the weight in kilograms with `weight_decimals` decimals, and the check digit.
 */
export declare const zWeightBarcodeLayout: z.ZodObject<{
    prefixes: z.ZodArray<z.ZodString>;
    item_digits: z.ZodInt;
    weight_decimals: z.ZodInt;
}, z.core.$strip>;
export declare const zFacility: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    plan: z.ZodEnum<{
        basic: "basic";
        ai: "ai";
    }>;
    timezone: z.ZodString;
    reclaims_vat: z.ZodBoolean;
    lock_date: z.ZodNullable<z.ZodISODate>;
    opens_at: z.ZodString;
    closes_at: z.ZodString;
    weight_barcode_layout: z.ZodObject<{
        prefixes: z.ZodArray<z.ZodString>;
        item_digits: z.ZodInt;
        weight_decimals: z.ZodInt;
    }, z.core.$strip>;
    connections: z.ZodArray<z.ZodEnum<{
        edi: "edi";
        iiko: "iiko";
        marking: "marking";
        tax_service: "tax_service";
    }>>;
}, z.core.$strip>;
export declare const zLocation: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
}, z.core.$strip>;
export declare const zProfile: z.ZodObject<{
    employee: z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        email: z.ZodString;
        role: z.ZodEnum<{
            manager: "manager";
            merchandiser: "merchandiser";
            accountant: "accountant";
        }>;
        sections: z.ZodArray<z.ZodEnum<{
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
        }>>;
        is_admin: z.ZodBoolean;
        is_active: z.ZodBoolean;
    }, z.core.$strip>;
    facility: z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        plan: z.ZodEnum<{
            basic: "basic";
            ai: "ai";
        }>;
        timezone: z.ZodString;
        reclaims_vat: z.ZodBoolean;
        lock_date: z.ZodNullable<z.ZodISODate>;
        opens_at: z.ZodString;
        closes_at: z.ZodString;
        weight_barcode_layout: z.ZodObject<{
            prefixes: z.ZodArray<z.ZodString>;
            item_digits: z.ZodInt;
            weight_decimals: z.ZodInt;
        }, z.core.$strip>;
        connections: z.ZodArray<z.ZodEnum<{
            edi: "edi";
            iiko: "iiko";
            marking: "marking";
            tax_service: "tax_service";
        }>>;
    }, z.core.$strip>;
    location: z.ZodNullable<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
    }, z.core.$strip>>;
    binding_retry_after_seconds: z.ZodInt;
}, z.core.$strip>;
export declare const zSession: z.ZodObject<{
    token: z.ZodString;
    expires_at: z.ZodISODateTime;
    profile: z.ZodObject<{
        employee: z.ZodObject<{
            id: z.ZodUUID;
            name: z.ZodString;
            email: z.ZodString;
            role: z.ZodEnum<{
                manager: "manager";
                merchandiser: "merchandiser";
                accountant: "accountant";
            }>;
            sections: z.ZodArray<z.ZodEnum<{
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
            }>>;
            is_admin: z.ZodBoolean;
            is_active: z.ZodBoolean;
        }, z.core.$strip>;
        facility: z.ZodObject<{
            id: z.ZodUUID;
            name: z.ZodString;
            plan: z.ZodEnum<{
                basic: "basic";
                ai: "ai";
            }>;
            timezone: z.ZodString;
            reclaims_vat: z.ZodBoolean;
            lock_date: z.ZodNullable<z.ZodISODate>;
            opens_at: z.ZodString;
            closes_at: z.ZodString;
            weight_barcode_layout: z.ZodObject<{
                prefixes: z.ZodArray<z.ZodString>;
                item_digits: z.ZodInt;
                weight_decimals: z.ZodInt;
            }, z.core.$strip>;
            connections: z.ZodArray<z.ZodEnum<{
                edi: "edi";
                iiko: "iiko";
                marking: "marking";
                tax_service: "tax_service";
            }>>;
        }, z.core.$strip>;
        location: z.ZodNullable<z.ZodObject<{
            id: z.ZodUUID;
            name: z.ZodString;
        }, z.core.$strip>>;
        binding_retry_after_seconds: z.ZodInt;
    }, z.core.$strip>;
}, z.core.$strip>;
export declare const zStore: z.ZodObject<{
    id: z.ZodUUID;
    location_id: z.ZodUUID;
    name: z.ZodString;
}, z.core.$strip>;
export declare const zStoreInput: z.ZodObject<{
    name: z.ZodString;
    location_id: z.ZodOptional<z.ZodUUID>;
}, z.core.$strip>;
export declare const zStoreList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        location_id: z.ZodUUID;
        name: z.ZodString;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zAuditEntry: z.ZodObject<{
    id: z.ZodCoercedBigInt<unknown>;
    action: z.ZodString;
    entity_id: z.ZodUUID;
    employee_id: z.ZodNullable<z.ZodUUID>;
    employee_name: z.ZodNullable<z.ZodString>;
    details: z.ZodRecord<z.ZodString, z.ZodUnknown>;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zId: z.ZodUUID;
/**
 * The `next_cursor` of the previous page.
 */
export declare const zCursor: z.ZodString;
export declare const zLimit: z.ZodInt;
