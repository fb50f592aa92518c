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
    edi: "edi";
    assistant: "assistant";
    direct_note: "direct_note";
    stocktake: "stocktake";
    photo_bill: "photo_bill";
    cash_receipts: "cash_receipts";
    warehouse_documents: "warehouse_documents";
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
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>>;
    is_admin: z.ZodBoolean;
    is_active: z.ZodBoolean;
    has_password: z.ZodBoolean;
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
            edi: "edi";
            assistant: "assistant";
            direct_note: "direct_note";
            stocktake: "stocktake";
            photo_bill: "photo_bill";
            cash_receipts: "cash_receipts";
            warehouse_documents: "warehouse_documents";
            analytics: "analytics";
            barcode_links: "barcode_links";
            catalog: "catalog";
        }>>;
        is_admin: z.ZodBoolean;
        is_active: z.ZodBoolean;
        has_password: z.ZodBoolean;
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
                edi: "edi";
                assistant: "assistant";
                direct_note: "direct_note";
                stocktake: "stocktake";
                photo_bill: "photo_bill";
                cash_receipts: "cash_receipts";
                warehouse_documents: "warehouse_documents";
                analytics: "analytics";
                barcode_links: "barcode_links";
                catalog: "catalog";
            }>>;
            is_admin: z.ZodBoolean;
            is_active: z.ZodBoolean;
            has_password: z.ZodBoolean;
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
/**
 * Needs `text` or `attachment_ids`. A repeated `id` returns the first answer.
 */
export declare const zAssistantMessageInput: z.ZodObject<{
    id: z.ZodOptional<z.ZodUUID>;
    text: z.ZodOptional<z.ZodString>;
    attachment_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
    language: z.ZodOptional<z.ZodEnum<{
        en: "en";
        ru: "ru";
    }>>;
}, z.core.$strip>;
export declare const zAssistantRow: z.ZodObject<{
    label: z.ZodString;
    caption: z.ZodOptional<z.ZodString>;
    value: z.ZodString;
}, z.core.$strip>;
export declare const zAssistantDetails: z.ZodObject<{
    highlight: z.ZodOptional<z.ZodString>;
    rows: z.ZodOptional<z.ZodArray<z.ZodObject<{
        label: z.ZodString;
        caption: z.ZodOptional<z.ZodString>;
        value: z.ZodString;
    }, z.core.$strip>>>;
    choices: z.ZodOptional<z.ZodArray<z.ZodString>>;
}, z.core.$strip>;
export declare const zAttachment: z.ZodObject<{
    id: z.ZodUUID;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    file_name: z.ZodString;
    content_type: z.ZodString;
    size: z.ZodInt;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zBarcodeLinkInput: z.ZodObject<{
    operation_id: z.ZodOptional<z.ZodUUID>;
    item_id: z.ZodUUID;
    pack_qty: z.ZodString;
    replace: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
/**
 * One scan of `barcode` is `pack_qty` of the item, in the item's unit.
 */
export declare const zBarcodeLink: z.ZodObject<{
    barcode: z.ZodString;
    item_id: z.ZodUUID;
    pack_qty: z.ZodString;
    created_by: z.ZodNullable<z.ZodUUID>;
    author_name: z.ZodString;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zBarcodeLinkList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        barcode: z.ZodString;
        item_id: z.ZodUUID;
        pack_qty: z.ZodString;
        created_by: z.ZodNullable<z.ZodUUID>;
        author_name: z.ZodString;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zCashReceiptStatus: z.ZodEnum<{
    failed: "failed";
    found: "found";
    fetched: "fetched";
    duplicate: "duplicate";
}>;
export declare const zCashReceiptInput: z.ZodObject<{
    payload: z.ZodString;
}, z.core.$strip>;
export declare const zCashReceiptSelection: z.ZodObject<{
    id: z.ZodUUID;
    excluded_line_indexes: z.ZodOptional<z.ZodArray<z.ZodInt>>;
}, z.core.$strip>;
export declare const zCashReceiptConfirmation: z.ZodObject<{
    receipts: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        excluded_line_indexes: z.ZodOptional<z.ZodArray<z.ZodInt>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zNullableDecimal: z.ZodNullable<z.ZodString>;
export declare const zCashReceiptLine: z.ZodObject<{
    name: z.ZodString;
    qty: z.ZodString;
    unit: z.ZodString;
    amount: z.ZodString;
    vat_rate: z.ZodNullable<z.ZodString>;
    vat: z.ZodNullable<z.ZodString>;
    gtin: z.ZodString;
}, z.core.$strip>;
/**
 * The unit in which an item's stock is held.
 */
export declare const zUnit: z.ZodEnum<{
    kg: "kg";
    l: "l";
    pcs: "pcs";
}>;
export declare const zPack: z.ZodObject<{
    name: z.ZodString;
    factor: z.ZodString;
}, z.core.$strip>;
/**
 * Values per 100 g unless the field that holds them says otherwise. Null is a missing value.
 */
export declare const zNutrition: z.ZodObject<{
    kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
}, z.core.$strip>;
/**
 * A food of the USDA National Nutrient Database for Standard Reference, release 26.
 */
export declare const zNutritionReference: z.ZodObject<{
    source_id: z.ZodString;
    source_description: z.ZodString;
    name_en: z.ZodString;
    name_ru: z.ZodString;
    nutrition: z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>;
}, z.core.$strip>;
export declare const zNutritionReferenceList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        source_id: z.ZodString;
        source_description: z.ZodString;
        name_en: z.ZodString;
        name_ru: z.ZodString;
        nutrition: z.ZodObject<{
            kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        }, z.core.$strip>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zItemInput: z.ZodObject<{
    id: z.ZodOptional<z.ZodUUID>;
    name: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    category: z.ZodOptional<z.ZodString>;
    packs: z.ZodOptional<z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        factor: z.ZodString;
    }, z.core.$strip>>>;
    nutrition: z.ZodOptional<z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>>;
    unit_weight: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    min_stock: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    marked: z.ZodOptional<z.ZodBoolean>;
    is_archived: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
/**
 * `unit_weight` is kilograms per litre or piece, for nutrition. An item with an `external_id`
 * belongs to the inventory control system, which owns its name, unit and packs.
 *
 */
export declare const zItem: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    category: z.ZodString;
    packs: z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        factor: z.ZodString;
    }, z.core.$strip>>;
    nutrition: z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>;
    unit_weight: z.ZodNullable<z.ZodString>;
    min_stock: z.ZodNullable<z.ZodString>;
    marked: z.ZodBoolean;
    is_archived: z.ZodBoolean;
    external_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zItemList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        category: z.ZodString;
        packs: z.ZodArray<z.ZodObject<{
            name: z.ZodString;
            factor: z.ZodString;
        }, z.core.$strip>>;
        nutrition: z.ZodObject<{
            kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        }, z.core.$strip>;
        unit_weight: z.ZodNullable<z.ZodString>;
        min_stock: z.ZodNullable<z.ZodString>;
        marked: z.ZodBoolean;
        is_archived: z.ZodBoolean;
        external_id: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zSupplierInput: z.ZodObject<{
    id: z.ZodOptional<z.ZodUUID>;
    name: z.ZodString;
    tax_id: z.ZodOptional<z.ZodString>;
    is_archived: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
export declare const zSupplier: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    tax_id: z.ZodString;
    is_archived: z.ZodBoolean;
    external_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zSupplierList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        tax_id: z.ZodString;
        is_archived: z.ZodBoolean;
        external_id: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zConnectionInput: z.ZodObject<{
    values: z.ZodRecord<z.ZodString, z.ZodString>;
}, z.core.$strip>;
/**
 * A `flag` is "true" or empty.
 */
export declare const zConnectionFieldType: z.ZodEnum<{
    url: "url";
    text: "text";
    secret: "secret";
    flag: "flag";
}>;
export declare const zConnectionField: z.ZodObject<{
    name: z.ZodString;
    type: z.ZodEnum<{
        url: "url";
        text: "text";
        secret: "secret";
        flag: "flag";
    }>;
    is_required: z.ZodBoolean;
    value: z.ZodString;
}, z.core.$strip>;
export declare const zConnectionTest: z.ZodObject<{
    error_code: z.ZodNullable<z.ZodString>;
    error_params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
}, z.core.$strip>;
export declare const zDocumentType: z.ZodEnum<{
    receipt: "receipt";
    cash_purchase: "cash_purchase";
    direct_note: "direct_note";
    transfer: "transfer";
    consumption: "consumption";
    production: "production";
    stocktake: "stocktake";
}>;
export declare const zDocumentState: z.ZodEnum<{
    draft: "draft";
    posted: "posted";
    cancelled: "cancelled";
}>;
export declare const zDocumentSource: z.ZodEnum<{
    photo: "photo";
    edi: "edi";
    qr: "qr";
    voice: "voice";
    scanner: "scanner";
    assistant: "assistant";
    manual: "manual";
}>;
export declare const zPostingStatus: z.ZodEnum<{
    unknown: "unknown";
    idle: "idle";
    pending: "pending";
    failed: "failed";
}>;
export declare const zConsumptionReason: z.ZodEnum<{
    kitchen_use: "kitchen_use";
    sales: "sales";
    spoilage: "spoilage";
    staff_meal: "staff_meal";
    breakage: "breakage";
}>;
/**
 * Lines of a production are `output`, `ingredient` or `trim_loss`; all others are `goods`.
 */
export declare const zLineKind: z.ZodEnum<{
    goods: "goods";
    output: "output";
    ingredient: "ingredient";
    trim_loss: "trim_loss";
}>;
/**
 * Where a line was read on an attachment, in fractions of the upright page.
 */
export declare const zLineRegion: z.ZodNullable<z.ZodObject<{
    attachment_id: z.ZodUUID;
    x: z.ZodNumber;
    y: z.ZodNumber;
    width: z.ZodNumber;
    height: z.ZodNumber;
}, z.core.$strip>>;
/**
 * Optional in requests; null or a value in responses.
 */
export declare const zLineDecimal: z.ZodNullable<z.ZodString>;
/**
 * Ignored in requests; always present in responses.
 */
export declare const zComputedDecimal: z.ZodString;
/**
 * `qty`, `accepted_qty` and `price` are in `unit`, which is the item's unit when empty and may
 * be `g`, `ml`, a pack's name or the supplier's word. `factor` is stock units per `unit`: the
 * server resolves a null one, and null in a response is an unknown conversion. `amount` includes
 * VAT; a null `vat_rate` is "without VAT". `printed_vat` replaces the formula for this line.
 * The server computes `vat`, `stock_qty`, `stock_amount`, `stock_vat` and `claim_amount` and
 * ignores them in requests; the `stock_` fields are the accepted part, in the item's unit.
 *
 */
export declare const zDocumentLine: z.ZodObject<{
    id: z.ZodUUID;
    kind: z.ZodOptional<z.ZodEnum<{
        goods: "goods";
        output: "output";
        ingredient: "ingredient";
        trim_loss: "trim_loss";
    }>>;
    item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
    raw_text: z.ZodOptional<z.ZodString>;
    qty: z.ZodString;
    qty_expr: z.ZodOptional<z.ZodString>;
    unit: z.ZodOptional<z.ZodString>;
    factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    shortage_reason: z.ZodOptional<z.ZodString>;
    article: z.ZodOptional<z.ZodString>;
    gtin: z.ZodOptional<z.ZodString>;
    confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
    is_verified: z.ZodOptional<z.ZodBoolean>;
    region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
        attachment_id: z.ZodUUID;
        x: z.ZodNumber;
        y: z.ZodNumber;
        width: z.ZodNumber;
        height: z.ZodNumber;
    }, z.core.$strip>>>;
    suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
    vat: z.ZodOptional<z.ZodString>;
    stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    stock_amount: z.ZodOptional<z.ZodString>;
    stock_vat: z.ZodOptional<z.ZodString>;
    claim_amount: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
/**
 * The whole draft. Receipts, cash purchases, direct notes and stocktakes use `store_to_id`,
 * consumption uses `store_from_id`, transfers and production use both. A fetched document is a
 * valid input. A production without lines gets them from `recipe_id` and `portions`.
 *
 */
export declare const zDocumentInput: z.ZodObject<{
    operation_id: z.ZodOptional<z.ZodUUID>;
    version: z.ZodOptional<z.ZodNullable<z.ZodInt>>;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    source: z.ZodOptional<z.ZodEnum<{
        photo: "photo";
        edi: "edi";
        qr: "qr";
        voice: "voice";
        scanner: "scanner";
        assistant: "assistant";
        manual: "manual";
    }>>;
    date: z.ZodISODate;
    occurred_at: z.ZodOptional<z.ZodNullable<z.ZodISODateTime>>;
    is_time_defaulted: z.ZodOptional<z.ZodBoolean>;
    created_at: z.ZodOptional<z.ZodISODateTime>;
    number: z.ZodOptional<z.ZodString>;
    supplier_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
    store_from_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
    store_to_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
    reason: z.ZodOptional<z.ZodNullable<z.ZodEnum<{
        kitchen_use: "kitchen_use";
        sales: "sales";
        spoilage: "spoilage";
        staff_meal: "staff_meal";
        breakage: "breakage";
    }>>>;
    recipe_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
    portions: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    comment: z.ZodOptional<z.ZodString>;
    printed_total: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    attachment_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
    lines: z.ZodOptional<z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodOptional<z.ZodEnum<{
            goods: "goods";
            output: "output";
            ingredient: "ingredient";
            trim_loss: "trim_loss";
        }>>;
        item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        raw_text: z.ZodOptional<z.ZodString>;
        qty: z.ZodString;
        qty_expr: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodString>;
        factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        shortage_reason: z.ZodOptional<z.ZodString>;
        article: z.ZodOptional<z.ZodString>;
        gtin: z.ZodOptional<z.ZodString>;
        confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
        is_verified: z.ZodOptional<z.ZodBoolean>;
        region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
            attachment_id: z.ZodUUID;
            x: z.ZodNumber;
            y: z.ZodNumber;
            width: z.ZodNumber;
            height: z.ZodNumber;
        }, z.core.$strip>>>;
        suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
        vat: z.ZodOptional<z.ZodString>;
        stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        stock_amount: z.ZodOptional<z.ZodString>;
        stock_vat: z.ZodOptional<z.ZodString>;
        claim_amount: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>>;
}, z.core.$strip>;
export declare const zDocumentSummary: z.ZodObject<{
    id: z.ZodUUID;
    facility_id: z.ZodUUID;
    location_id: z.ZodUUID;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    state: z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>;
    source: z.ZodEnum<{
        photo: "photo";
        edi: "edi";
        qr: "qr";
        voice: "voice";
        scanner: "scanner";
        assistant: "assistant";
        manual: "manual";
    }>;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    version: z.ZodInt;
    number: z.ZodString;
    date: z.ZodISODate;
    occurred_at: z.ZodISODateTime;
    is_time_defaulted: z.ZodBoolean;
    supplier_id: z.ZodNullable<z.ZodUUID>;
    store_from_id: z.ZodNullable<z.ZodUUID>;
    store_to_id: z.ZodNullable<z.ZodUUID>;
    reason: z.ZodNullable<z.ZodEnum<{
        kitchen_use: "kitchen_use";
        sales: "sales";
        spoilage: "spoilage";
        staff_meal: "staff_meal";
        breakage: "breakage";
    }>>;
    recipe_id: z.ZodNullable<z.ZodUUID>;
    portions: z.ZodNullable<z.ZodString>;
    comment: z.ZodString;
    total: z.ZodString;
    vat: z.ZodString;
    printed_total: z.ZodNullable<z.ZodString>;
    printed_vat: z.ZodNullable<z.ZodString>;
    has_total_mismatch: z.ZodBoolean;
    has_vat_mismatch: z.ZodBoolean;
    claim_total: z.ZodString;
    line_count: z.ZodInt;
    unmapped_line_count: z.ZodInt;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    posting_status: z.ZodEnum<{
        unknown: "unknown";
        idle: "idle";
        pending: "pending";
        failed: "failed";
    }>;
    posting_error: z.ZodNullable<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
    created_by: z.ZodNullable<z.ZodUUID>;
    created_at: z.ZodISODateTime;
    updated_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zDocument: z.ZodIntersection<z.ZodObject<{
    id: z.ZodUUID;
    facility_id: z.ZodUUID;
    location_id: z.ZodUUID;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    state: z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>;
    source: z.ZodEnum<{
        photo: "photo";
        edi: "edi";
        qr: "qr";
        voice: "voice";
        scanner: "scanner";
        assistant: "assistant";
        manual: "manual";
    }>;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    version: z.ZodInt;
    number: z.ZodString;
    date: z.ZodISODate;
    occurred_at: z.ZodISODateTime;
    is_time_defaulted: z.ZodBoolean;
    supplier_id: z.ZodNullable<z.ZodUUID>;
    store_from_id: z.ZodNullable<z.ZodUUID>;
    store_to_id: z.ZodNullable<z.ZodUUID>;
    reason: z.ZodNullable<z.ZodEnum<{
        kitchen_use: "kitchen_use";
        sales: "sales";
        spoilage: "spoilage";
        staff_meal: "staff_meal";
        breakage: "breakage";
    }>>;
    recipe_id: z.ZodNullable<z.ZodUUID>;
    portions: z.ZodNullable<z.ZodString>;
    comment: z.ZodString;
    total: z.ZodString;
    vat: z.ZodString;
    printed_total: z.ZodNullable<z.ZodString>;
    printed_vat: z.ZodNullable<z.ZodString>;
    has_total_mismatch: z.ZodBoolean;
    has_vat_mismatch: z.ZodBoolean;
    claim_total: z.ZodString;
    line_count: z.ZodInt;
    unmapped_line_count: z.ZodInt;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    posting_status: z.ZodEnum<{
        unknown: "unknown";
        idle: "idle";
        pending: "pending";
        failed: "failed";
    }>;
    posting_error: z.ZodNullable<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
    created_by: z.ZodNullable<z.ZodUUID>;
    created_at: z.ZodISODateTime;
    updated_at: z.ZodISODateTime;
}, z.core.$strip>, z.ZodObject<{
    duplicate_of_id: z.ZodNullable<z.ZodUUID>;
    lines: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodOptional<z.ZodEnum<{
            goods: "goods";
            output: "output";
            ingredient: "ingredient";
            trim_loss: "trim_loss";
        }>>;
        item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        raw_text: z.ZodOptional<z.ZodString>;
        qty: z.ZodString;
        qty_expr: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodString>;
        factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        shortage_reason: z.ZodOptional<z.ZodString>;
        article: z.ZodOptional<z.ZodString>;
        gtin: z.ZodOptional<z.ZodString>;
        confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
        is_verified: z.ZodOptional<z.ZodBoolean>;
        region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
            attachment_id: z.ZodUUID;
            x: z.ZodNumber;
            y: z.ZodNumber;
            width: z.ZodNumber;
            height: z.ZodNumber;
        }, z.core.$strip>>>;
        suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
        vat: z.ZodOptional<z.ZodString>;
        stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        stock_amount: z.ZodOptional<z.ZodString>;
        stock_vat: z.ZodOptional<z.ZodString>;
        claim_amount: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>>;
export declare const zDocumentList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        facility_id: z.ZodUUID;
        location_id: z.ZodUUID;
        type: z.ZodEnum<{
            receipt: "receipt";
            cash_purchase: "cash_purchase";
            direct_note: "direct_note";
            transfer: "transfer";
            consumption: "consumption";
            production: "production";
            stocktake: "stocktake";
        }>;
        state: z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>;
        source: z.ZodEnum<{
            photo: "photo";
            edi: "edi";
            qr: "qr";
            voice: "voice";
            scanner: "scanner";
            assistant: "assistant";
            manual: "manual";
        }>;
        section: z.ZodEnum<{
            edi: "edi";
            assistant: "assistant";
            direct_note: "direct_note";
            stocktake: "stocktake";
            photo_bill: "photo_bill";
            cash_receipts: "cash_receipts";
            warehouse_documents: "warehouse_documents";
            analytics: "analytics";
            barcode_links: "barcode_links";
            catalog: "catalog";
        }>;
        version: z.ZodInt;
        number: z.ZodString;
        date: z.ZodISODate;
        occurred_at: z.ZodISODateTime;
        is_time_defaulted: z.ZodBoolean;
        supplier_id: z.ZodNullable<z.ZodUUID>;
        store_from_id: z.ZodNullable<z.ZodUUID>;
        store_to_id: z.ZodNullable<z.ZodUUID>;
        reason: z.ZodNullable<z.ZodEnum<{
            kitchen_use: "kitchen_use";
            sales: "sales";
            spoilage: "spoilage";
            staff_meal: "staff_meal";
            breakage: "breakage";
        }>>;
        recipe_id: z.ZodNullable<z.ZodUUID>;
        portions: z.ZodNullable<z.ZodString>;
        comment: z.ZodString;
        total: z.ZodString;
        vat: z.ZodString;
        printed_total: z.ZodNullable<z.ZodString>;
        printed_vat: z.ZodNullable<z.ZodString>;
        has_total_mismatch: z.ZodBoolean;
        has_vat_mismatch: z.ZodBoolean;
        claim_total: z.ZodString;
        line_count: z.ZodInt;
        unmapped_line_count: z.ZodInt;
        attachment_ids: z.ZodArray<z.ZodUUID>;
        posting_status: z.ZodEnum<{
            unknown: "unknown";
            idle: "idle";
            pending: "pending";
            failed: "failed";
        }>;
        posting_error: z.ZodNullable<z.ZodString>;
        external_id: z.ZodNullable<z.ZodString>;
        created_by: z.ZodNullable<z.ZodUUID>;
        created_at: z.ZodISODateTime;
        updated_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zDocumentHistory: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodCoercedBigInt<unknown>;
        action: z.ZodString;
        entity_id: z.ZodUUID;
        employee_id: z.ZodNullable<z.ZodUUID>;
        employee_name: z.ZodNullable<z.ZodString>;
        details: z.ZodRecord<z.ZodString, z.ZodUnknown>;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zEdiKind: z.ZodEnum<{
    transfer_doc: "transfer_doc";
    transport_waybill: "transport_waybill";
}>;
/**
 * What the document does. Only a `transfer` can become a goods receipt.
 */
export declare const zEdiForm: z.ZodEnum<{
    transfer: "transfer";
    invoice_only: "invoice_only";
    correction: "correction";
    commission_report: "commission_report";
    waybill: "waybill";
}>;
/**
 * Quantities and amounts of a correction are those after the change.
 */
export declare const zEdiLine: z.ZodObject<{
    raw_text: z.ZodString;
    article: z.ZodString;
    gtin: z.ZodString;
    unit_code: z.ZodString;
    unit_name: z.ZodString;
    qty: z.ZodNullable<z.ZodString>;
    amount: z.ZodNullable<z.ZodString>;
    vat: z.ZodOptional<z.ZodString>;
    vat_rate: z.ZodOptional<z.ZodString>;
    qty_before: z.ZodOptional<z.ZodString>;
    amount_before: z.ZodOptional<z.ZodString>;
    gross_weight_kg: z.ZodOptional<z.ZodString>;
    marked_qty: z.ZodOptional<z.ZodString>;
    mark_codes: z.ZodArray<z.ZodString>;
}, z.core.$strip>;
export declare const zEdiReference: z.ZodObject<{
    number: z.ZodString;
    date: z.ZodOptional<z.ZodISODate>;
    file_id: z.ZodString;
    issuer_tax_id: z.ZodString;
}, z.core.$strip>;
export declare const zEdiTransport: z.ZodObject<{
    carrier_name: z.ZodString;
    vehicle_number: z.ZodString;
    delivery_address: z.ZodString;
}, z.core.$strip>;
/**
 * The values of one XML file. `zapas parse-edi` prints this object.
 */
export declare const zEdiContent: z.ZodObject<{
    kind: z.ZodEnum<{
        transfer_doc: "transfer_doc";
        transport_waybill: "transport_waybill";
    }>;
    form: z.ZodEnum<{
        transfer: "transfer";
        invoice_only: "invoice_only";
        correction: "correction";
        commission_report: "commission_report";
        waybill: "waybill";
    }>;
    function: z.ZodString;
    file_id: z.ZodString;
    number: z.ZodString;
    date: z.ZodISODate;
    revision_number: z.ZodInt;
    supplier_name: z.ZodString;
    supplier_tax_id: z.ZodString;
    buyer_name: z.ZodString;
    buyer_tax_id: z.ZodString;
    currency_code: z.ZodString;
    is_withdrawing_codes: z.ZodBoolean;
    total: z.ZodNullable<z.ZodString>;
    vat: z.ZodNullable<z.ZodString>;
    lines: z.ZodArray<z.ZodObject<{
        raw_text: z.ZodString;
        article: z.ZodString;
        gtin: z.ZodString;
        unit_code: z.ZodString;
        unit_name: z.ZodString;
        qty: z.ZodNullable<z.ZodString>;
        amount: z.ZodNullable<z.ZodString>;
        vat: z.ZodOptional<z.ZodString>;
        vat_rate: z.ZodOptional<z.ZodString>;
        qty_before: z.ZodOptional<z.ZodString>;
        amount_before: z.ZodOptional<z.ZodString>;
        gross_weight_kg: z.ZodOptional<z.ZodString>;
        marked_qty: z.ZodOptional<z.ZodString>;
        mark_codes: z.ZodArray<z.ZodString>;
    }, z.core.$strip>>;
    references: z.ZodArray<z.ZodObject<{
        number: z.ZodString;
        date: z.ZodOptional<z.ZodISODate>;
        file_id: z.ZodString;
        issuer_tax_id: z.ZodString;
    }, z.core.$strip>>;
    transport: z.ZodOptional<z.ZodObject<{
        carrier_name: z.ZodString;
        vehicle_number: z.ZodString;
        delivery_address: z.ZodString;
    }, z.core.$strip>>;
}, z.core.$strip>;
/**
 * `external` is an imported file, whose signing happens at its operator.
 */
export declare const zEdiSignature: z.ZodEnum<{
    error: "error";
    awaiting: "awaiting";
    signed: "signed";
    rejected: "rejected";
    not_required: "not_required";
    external: "external";
}>;
export declare const zEdiAction: z.ZodEnum<{
    sign: "sign";
    reject: "reject";
}>;
export declare const zEdiInbox: z.ZodObject<{
    is_operator_connected: z.ZodBoolean;
    is_marking_connected: z.ZodBoolean;
    sync_error: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zEdiDocumentSummary: z.ZodObject<{
    id: z.ZodUUID;
    kind: z.ZodEnum<{
        transfer_doc: "transfer_doc";
        transport_waybill: "transport_waybill";
    }>;
    form: z.ZodEnum<{
        transfer: "transfer";
        invoice_only: "invoice_only";
        correction: "correction";
        commission_report: "commission_report";
        waybill: "waybill";
    }>;
    number: z.ZodString;
    date: z.ZodISODate;
    revision_number: z.ZodInt;
    supplier_id: z.ZodNullable<z.ZodUUID>;
    supplier_name: z.ZodString;
    supplier_tax_id: z.ZodString;
    currency_code: z.ZodString;
    total: z.ZodNullable<z.ZodString>;
    vat: z.ZodNullable<z.ZodString>;
    line_count: z.ZodInt;
    read_error: z.ZodNullable<z.ZodString>;
    attachment_id: z.ZodUUID;
    signature: z.ZodEnum<{
        error: "error";
        awaiting: "awaiting";
        signed: "signed";
        rejected: "rejected";
        not_required: "not_required";
        external: "external";
    }>;
    signature_error: z.ZodNullable<z.ZodString>;
    pending_action: z.ZodNullable<z.ZodEnum<{
        sign: "sign";
        reject: "reject";
    }>>;
    has_discrepancies: z.ZodBoolean;
    is_revoked: z.ZodBoolean;
    is_superseded: z.ZodBoolean;
    linked_id: z.ZodNullable<z.ZodUUID>;
    linked_number: z.ZodNullable<z.ZodString>;
    receipt_id: z.ZodNullable<z.ZodUUID>;
    receipt_state: z.ZodNullable<z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>>;
    has_short_delivery: z.ZodBoolean;
    has_marked: z.ZodBoolean;
    code_count: z.ZodInt;
    withdrawn_count: z.ZodInt;
    early_withdrawn_count: z.ZodInt;
    unknown_count: z.ZodInt;
    is_checking: z.ZodBoolean;
    check_error: z.ZodNullable<z.ZodString>;
    checked_at: z.ZodNullable<z.ZodISODateTime>;
    answer_refusal: z.ZodNullable<z.ZodString>;
    receipt_refusal: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zEdiDocumentList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodEnum<{
            transfer_doc: "transfer_doc";
            transport_waybill: "transport_waybill";
        }>;
        form: z.ZodEnum<{
            transfer: "transfer";
            invoice_only: "invoice_only";
            correction: "correction";
            commission_report: "commission_report";
            waybill: "waybill";
        }>;
        number: z.ZodString;
        date: z.ZodISODate;
        revision_number: z.ZodInt;
        supplier_id: z.ZodNullable<z.ZodUUID>;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        currency_code: z.ZodString;
        total: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        line_count: z.ZodInt;
        read_error: z.ZodNullable<z.ZodString>;
        attachment_id: z.ZodUUID;
        signature: z.ZodEnum<{
            error: "error";
            awaiting: "awaiting";
            signed: "signed";
            rejected: "rejected";
            not_required: "not_required";
            external: "external";
        }>;
        signature_error: z.ZodNullable<z.ZodString>;
        pending_action: z.ZodNullable<z.ZodEnum<{
            sign: "sign";
            reject: "reject";
        }>>;
        has_discrepancies: z.ZodBoolean;
        is_revoked: z.ZodBoolean;
        is_superseded: z.ZodBoolean;
        linked_id: z.ZodNullable<z.ZodUUID>;
        linked_number: z.ZodNullable<z.ZodString>;
        receipt_id: z.ZodNullable<z.ZodUUID>;
        receipt_state: z.ZodNullable<z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>>;
        has_short_delivery: z.ZodBoolean;
        has_marked: z.ZodBoolean;
        code_count: z.ZodInt;
        withdrawn_count: z.ZodInt;
        early_withdrawn_count: z.ZodInt;
        unknown_count: z.ZodInt;
        is_checking: z.ZodBoolean;
        check_error: z.ZodNullable<z.ZodString>;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
        answer_refusal: z.ZodNullable<z.ZodString>;
        receipt_refusal: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
/**
 * Who asked to sign or reject, and when.
 */
export declare const zEdiAnswer: z.ZodNullable<z.ZodObject<{
    action: z.ZodEnum<{
        sign: "sign";
        reject: "reject";
    }>;
    reason: z.ZodString;
    employee_name: z.ZodString;
    requested_at: z.ZodISODateTime;
}, z.core.$strip>>;
export declare const zEdiDocument: z.ZodObject<{
    summary: z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodEnum<{
            transfer_doc: "transfer_doc";
            transport_waybill: "transport_waybill";
        }>;
        form: z.ZodEnum<{
            transfer: "transfer";
            invoice_only: "invoice_only";
            correction: "correction";
            commission_report: "commission_report";
            waybill: "waybill";
        }>;
        number: z.ZodString;
        date: z.ZodISODate;
        revision_number: z.ZodInt;
        supplier_id: z.ZodNullable<z.ZodUUID>;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        currency_code: z.ZodString;
        total: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        line_count: z.ZodInt;
        read_error: z.ZodNullable<z.ZodString>;
        attachment_id: z.ZodUUID;
        signature: z.ZodEnum<{
            error: "error";
            awaiting: "awaiting";
            signed: "signed";
            rejected: "rejected";
            not_required: "not_required";
            external: "external";
        }>;
        signature_error: z.ZodNullable<z.ZodString>;
        pending_action: z.ZodNullable<z.ZodEnum<{
            sign: "sign";
            reject: "reject";
        }>>;
        has_discrepancies: z.ZodBoolean;
        is_revoked: z.ZodBoolean;
        is_superseded: z.ZodBoolean;
        linked_id: z.ZodNullable<z.ZodUUID>;
        linked_number: z.ZodNullable<z.ZodString>;
        receipt_id: z.ZodNullable<z.ZodUUID>;
        receipt_state: z.ZodNullable<z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>>;
        has_short_delivery: z.ZodBoolean;
        has_marked: z.ZodBoolean;
        code_count: z.ZodInt;
        withdrawn_count: z.ZodInt;
        early_withdrawn_count: z.ZodInt;
        unknown_count: z.ZodInt;
        is_checking: z.ZodBoolean;
        check_error: z.ZodNullable<z.ZodString>;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
        answer_refusal: z.ZodNullable<z.ZodString>;
        receipt_refusal: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>;
    content: z.ZodObject<{
        kind: z.ZodEnum<{
            transfer_doc: "transfer_doc";
            transport_waybill: "transport_waybill";
        }>;
        form: z.ZodEnum<{
            transfer: "transfer";
            invoice_only: "invoice_only";
            correction: "correction";
            commission_report: "commission_report";
            waybill: "waybill";
        }>;
        function: z.ZodString;
        file_id: z.ZodString;
        number: z.ZodString;
        date: z.ZodISODate;
        revision_number: z.ZodInt;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        buyer_name: z.ZodString;
        buyer_tax_id: z.ZodString;
        currency_code: z.ZodString;
        is_withdrawing_codes: z.ZodBoolean;
        total: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        lines: z.ZodArray<z.ZodObject<{
            raw_text: z.ZodString;
            article: z.ZodString;
            gtin: z.ZodString;
            unit_code: z.ZodString;
            unit_name: z.ZodString;
            qty: z.ZodNullable<z.ZodString>;
            amount: z.ZodNullable<z.ZodString>;
            vat: z.ZodOptional<z.ZodString>;
            vat_rate: z.ZodOptional<z.ZodString>;
            qty_before: z.ZodOptional<z.ZodString>;
            amount_before: z.ZodOptional<z.ZodString>;
            gross_weight_kg: z.ZodOptional<z.ZodString>;
            marked_qty: z.ZodOptional<z.ZodString>;
            mark_codes: z.ZodArray<z.ZodString>;
        }, z.core.$strip>>;
        references: z.ZodArray<z.ZodObject<{
            number: z.ZodString;
            date: z.ZodOptional<z.ZodISODate>;
            file_id: z.ZodString;
            issuer_tax_id: z.ZodString;
        }, z.core.$strip>>;
        transport: z.ZodOptional<z.ZodObject<{
            carrier_name: z.ZodString;
            vehicle_number: z.ZodString;
            delivery_address: z.ZodString;
        }, z.core.$strip>>;
    }, z.core.$strip>;
    links: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodEnum<{
            transfer_doc: "transfer_doc";
            transport_waybill: "transport_waybill";
        }>;
        form: z.ZodEnum<{
            transfer: "transfer";
            invoice_only: "invoice_only";
            correction: "correction";
            commission_report: "commission_report";
            waybill: "waybill";
        }>;
        number: z.ZodString;
        date: z.ZodISODate;
        revision_number: z.ZodInt;
        supplier_id: z.ZodNullable<z.ZodUUID>;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        currency_code: z.ZodString;
        total: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        line_count: z.ZodInt;
        read_error: z.ZodNullable<z.ZodString>;
        attachment_id: z.ZodUUID;
        signature: z.ZodEnum<{
            error: "error";
            awaiting: "awaiting";
            signed: "signed";
            rejected: "rejected";
            not_required: "not_required";
            external: "external";
        }>;
        signature_error: z.ZodNullable<z.ZodString>;
        pending_action: z.ZodNullable<z.ZodEnum<{
            sign: "sign";
            reject: "reject";
        }>>;
        has_discrepancies: z.ZodBoolean;
        is_revoked: z.ZodBoolean;
        is_superseded: z.ZodBoolean;
        linked_id: z.ZodNullable<z.ZodUUID>;
        linked_number: z.ZodNullable<z.ZodString>;
        receipt_id: z.ZodNullable<z.ZodUUID>;
        receipt_state: z.ZodNullable<z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>>;
        has_short_delivery: z.ZodBoolean;
        has_marked: z.ZodBoolean;
        code_count: z.ZodInt;
        withdrawn_count: z.ZodInt;
        early_withdrawn_count: z.ZodInt;
        unknown_count: z.ZodInt;
        is_checking: z.ZodBoolean;
        check_error: z.ZodNullable<z.ZodString>;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
        answer_refusal: z.ZodNullable<z.ZodString>;
        receipt_refusal: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    suggested_links: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodEnum<{
            transfer_doc: "transfer_doc";
            transport_waybill: "transport_waybill";
        }>;
        form: z.ZodEnum<{
            transfer: "transfer";
            invoice_only: "invoice_only";
            correction: "correction";
            commission_report: "commission_report";
            waybill: "waybill";
        }>;
        number: z.ZodString;
        date: z.ZodISODate;
        revision_number: z.ZodInt;
        supplier_id: z.ZodNullable<z.ZodUUID>;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        currency_code: z.ZodString;
        total: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        line_count: z.ZodInt;
        read_error: z.ZodNullable<z.ZodString>;
        attachment_id: z.ZodUUID;
        signature: z.ZodEnum<{
            error: "error";
            awaiting: "awaiting";
            signed: "signed";
            rejected: "rejected";
            not_required: "not_required";
            external: "external";
        }>;
        signature_error: z.ZodNullable<z.ZodString>;
        pending_action: z.ZodNullable<z.ZodEnum<{
            sign: "sign";
            reject: "reject";
        }>>;
        has_discrepancies: z.ZodBoolean;
        is_revoked: z.ZodBoolean;
        is_superseded: z.ZodBoolean;
        linked_id: z.ZodNullable<z.ZodUUID>;
        linked_number: z.ZodNullable<z.ZodString>;
        receipt_id: z.ZodNullable<z.ZodUUID>;
        receipt_state: z.ZodNullable<z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>>;
        has_short_delivery: z.ZodBoolean;
        has_marked: z.ZodBoolean;
        code_count: z.ZodInt;
        withdrawn_count: z.ZodInt;
        early_withdrawn_count: z.ZodInt;
        unknown_count: z.ZodInt;
        is_checking: z.ZodBoolean;
        check_error: z.ZodNullable<z.ZodString>;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
        answer_refusal: z.ZodNullable<z.ZodString>;
        receipt_refusal: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    last_answer: z.ZodNullable<z.ZodObject<{
        action: z.ZodEnum<{
            sign: "sign";
            reject: "reject";
        }>;
        reason: z.ZodString;
        employee_name: z.ZodString;
        requested_at: z.ZodISODateTime;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zEdiSelection: z.ZodObject<{
    ids: z.ZodArray<z.ZodUUID>;
}, z.core.$strip>;
export declare const zEdiRejection: z.ZodObject<{
    ids: z.ZodArray<z.ZodUUID>;
    reason: z.ZodString;
}, z.core.$strip>;
/**
 * The code and parameters of one row's problem.
 */
export declare const zEdiRefusal: z.ZodObject<{
    code: z.ZodString;
    params: z.ZodRecord<z.ZodString, z.ZodUnknown>;
}, z.core.$strip>;
export declare const zEdiActionResult: z.ZodObject<{
    id: z.ZodUUID;
    receipt_id: z.ZodOptional<z.ZodUUID>;
    problem: z.ZodOptional<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodRecord<z.ZodString, z.ZodUnknown>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zEdiActionResultList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        receipt_id: z.ZodOptional<z.ZodUUID>;
        problem: z.ZodOptional<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodRecord<z.ZodString, z.ZodUnknown>;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zEdiImportResult: z.ZodObject<{
    file_name: z.ZodString;
    status: z.ZodEnum<{
        failed: "failed";
        duplicate: "duplicate";
        imported: "imported";
        skipped: "skipped";
    }>;
    id: z.ZodOptional<z.ZodUUID>;
    problem: z.ZodOptional<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodRecord<z.ZodString, z.ZodUnknown>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zEdiImportResultList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        file_name: z.ZodString;
        status: z.ZodEnum<{
            failed: "failed";
            duplicate: "duplicate";
            imported: "imported";
            skipped: "skipped";
        }>;
        id: z.ZodOptional<z.ZodUUID>;
        problem: z.ZodOptional<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodRecord<z.ZodString, z.ZodUnknown>;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zMarkCode: z.ZodObject<{
    position: z.ZodInt;
    line_index: z.ZodInt;
    kind: z.ZodEnum<{
        unit: "unit";
        package: "package";
        volume: "volume";
    }>;
    code: z.ZodString;
    gtin: z.ZodString;
    qty: z.ZodNullable<z.ZodString>;
    status: z.ZodEnum<{
        unknown: "unknown";
        in_circulation: "in_circulation";
        withdrawn: "withdrawn";
    }>;
    system_status: z.ZodNullable<z.ZodString>;
    withdraw_reason: z.ZodNullable<z.ZodString>;
    is_withdrawn_early: z.ZodBoolean;
    checked_at: z.ZodNullable<z.ZodISODateTime>;
}, z.core.$strip>;
export declare const zMarkCodeList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        position: z.ZodInt;
        line_index: z.ZodInt;
        kind: z.ZodEnum<{
            unit: "unit";
            package: "package";
            volume: "volume";
        }>;
        code: z.ZodString;
        gtin: z.ZodString;
        qty: z.ZodNullable<z.ZodString>;
        status: z.ZodEnum<{
            unknown: "unknown";
            in_circulation: "in_circulation";
            withdrawn: "withdrawn";
        }>;
        system_status: z.ZodNullable<z.ZodString>;
        withdraw_reason: z.ZodNullable<z.ZodString>;
        is_withdrawn_early: z.ZodBoolean;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zMarkCodeScan: z.ZodObject<{
    code: z.ZodString;
    gtin: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
export declare const zMarkCodeMatch: z.ZodObject<{
    result: z.ZodEnum<{
        listed: "listed";
        counted: "counted";
        other_unit: "other_unit";
        packaged: "packaged";
        absent: "absent";
    }>;
    mark_code: z.ZodOptional<z.ZodObject<{
        position: z.ZodInt;
        line_index: z.ZodInt;
        kind: z.ZodEnum<{
            unit: "unit";
            package: "package";
            volume: "volume";
        }>;
        code: z.ZodString;
        gtin: z.ZodString;
        qty: z.ZodNullable<z.ZodString>;
        status: z.ZodEnum<{
            unknown: "unknown";
            in_circulation: "in_circulation";
            withdrawn: "withdrawn";
        }>;
        system_status: z.ZodNullable<z.ZodString>;
        withdraw_reason: z.ZodNullable<z.ZodString>;
        is_withdrawn_early: z.ZodBoolean;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zEmployeeInput: z.ZodObject<{
    name: z.ZodString;
    email: z.ZodString;
    role: z.ZodEnum<{
        manager: "manager";
        merchandiser: "merchandiser";
        accountant: "accountant";
    }>;
    sections: z.ZodOptional<z.ZodArray<z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>>>;
    is_admin: z.ZodOptional<z.ZodBoolean>;
    is_active: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
export declare const zEmployeeList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        email: z.ZodString;
        role: z.ZodEnum<{
            manager: "manager";
            merchandiser: "merchandiser";
            accountant: "accountant";
        }>;
        sections: z.ZodArray<z.ZodEnum<{
            edi: "edi";
            assistant: "assistant";
            direct_note: "direct_note";
            stocktake: "stocktake";
            photo_bill: "photo_bill";
            cash_receipts: "cash_receipts";
            warehouse_documents: "warehouse_documents";
            analytics: "analytics";
            barcode_links: "barcode_links";
            catalog: "catalog";
        }>>;
        is_admin: z.ZodBoolean;
        is_active: z.ZodBoolean;
        has_password: z.ZodBoolean;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
    default_sections: z.ZodRecord<z.ZodString, z.ZodArray<z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>>>;
}, z.core.$strip>;
export declare const zAccessCodeInput: z.ZodObject<{
    employee_id: z.ZodUUID;
    location_id: z.ZodUUID;
}, z.core.$strip>;
export declare const zIssuedCode: z.ZodObject<{
    code: z.ZodString;
    expires_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zAccessCode: z.ZodObject<{
    id: z.ZodUUID;
    employee_id: z.ZodUUID;
    employee_name: z.ZodString;
    location_name: z.ZodString;
    expires_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zAccessCodeList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        employee_id: z.ZodUUID;
        employee_name: z.ZodString;
        location_name: z.ZodString;
        expires_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zDevice: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    employee_id: z.ZodUUID;
    employee_name: z.ZodString;
    location_name: z.ZodString;
    last_seen_at: z.ZodISODateTime;
    is_current: z.ZodBoolean;
}, z.core.$strip>;
export declare const zDeviceList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        employee_id: z.ZodUUID;
        employee_name: z.ZodString;
        location_name: z.ZodString;
        last_seen_at: z.ZodISODateTime;
        is_current: z.ZodBoolean;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zFacilityInput: z.ZodObject<{
    name: z.ZodString;
    opens_at: z.ZodString;
    closes_at: z.ZodString;
    weight_barcode_layout: z.ZodObject<{
        prefixes: z.ZodArray<z.ZodString>;
        item_digits: z.ZodInt;
        weight_decimals: z.ZodInt;
    }, z.core.$strip>;
}, z.core.$strip>;
export declare const zSetupProgress: z.ZodObject<{
    has_stores: z.ZodBoolean;
    has_items: z.ZodBoolean;
    has_colleagues: z.ZodBoolean;
    has_stock_history: z.ZodBoolean;
}, z.core.$strip>;
export declare const zNameInput: z.ZodObject<{
    name: z.ZodString;
}, z.core.$strip>;
export declare const zLocationStore: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    is_external: z.ZodBoolean;
}, z.core.$strip>;
export declare const zLocationWithStores: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    stores: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        is_external: z.ZodBoolean;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zLocationList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        stores: z.ZodArray<z.ZodObject<{
            id: z.ZodUUID;
            name: z.ZodString;
            is_external: z.ZodBoolean;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zAuditCategory: z.ZodEnum<{
    administration: "administration";
    records: "records";
}>;
export declare const zAuditLogEntry: z.ZodObject<{
    id: z.ZodCoercedBigInt<unknown>;
    action: z.ZodString;
    entity_id: z.ZodUUID;
    entity_name: z.ZodNullable<z.ZodString>;
    employee_name: z.ZodNullable<z.ZodString>;
    details: z.ZodRecord<z.ZodString, z.ZodUnknown>;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zAuditLog: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodCoercedBigInt<unknown>;
        action: z.ZodString;
        entity_id: z.ZodUUID;
        entity_name: z.ZodNullable<z.ZodString>;
        employee_name: z.ZodNullable<z.ZodString>;
        details: z.ZodRecord<z.ZodString, z.ZodUnknown>;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zFindingKind: z.ZodEnum<{
    idle_stock: "idle_stock";
    writeoff_mismatch: "writeoff_mismatch";
    price_rise: "price_rise";
}>;
export declare const zFindingStatus: z.ZodEnum<{
    open: "open";
    dismissed: "dismissed";
    resolved: "resolved";
}>;
export declare const zFindingSuggestion: z.ZodEnum<{
    compare_suppliers: "compare_suppliers";
    view_movement: "view_movement";
    draft_transfer: "draft_transfer";
}>;
/**
 * The evidence, over the days `from` to `to`. `price_rise` has the prices and suppliers,
 * `writeoff_mismatch` the actual and norm quantities, and `idle_stock` the rest. `percent` is the
 * difference from the average or from a norm above zero.
 *
 */
export declare const zFindingDetail: z.ZodObject<{
    from: z.ZodISODate;
    to: z.ZodISODate;
    percent: z.ZodOptional<z.ZodString>;
    price: z.ZodOptional<z.ZodString>;
    average_price: z.ZodOptional<z.ZodString>;
    supplier_name: z.ZodOptional<z.ZodString>;
    cheaper_supplier_name: z.ZodOptional<z.ZodString>;
    cheaper_price: z.ZodOptional<z.ZodString>;
    actual_qty: z.ZodOptional<z.ZodString>;
    norm_qty: z.ZodOptional<z.ZodString>;
    qty: z.ZodOptional<z.ZodString>;
    idle_day_count: z.ZodOptional<z.ZodInt>;
    store_name: z.ZodOptional<z.ZodString>;
    target_store_id: z.ZodOptional<z.ZodUUID>;
    target_store_name: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
export declare const zFindingDocument: z.ZodObject<{
    id: z.ZodUUID;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    number: z.ZodString;
    date: z.ZodISODate;
}, z.core.$strip>;
/**
 * `amount` is the extra cost a month for `price_rise`, the cost of the week's difference for
 * `writeoff_mismatch`, and the value of the stock for `idle_stock`.
 *
 */
export declare const zFinding: z.ZodObject<{
    id: z.ZodUUID;
    kind: z.ZodEnum<{
        idle_stock: "idle_stock";
        writeoff_mismatch: "writeoff_mismatch";
        price_rise: "price_rise";
    }>;
    status: z.ZodEnum<{
        open: "open";
        dismissed: "dismissed";
        resolved: "resolved";
    }>;
    item_id: z.ZodUUID;
    item_name: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    store_id: z.ZodOptional<z.ZodUUID>;
    amount: z.ZodString;
    detail: z.ZodObject<{
        from: z.ZodISODate;
        to: z.ZodISODate;
        percent: z.ZodOptional<z.ZodString>;
        price: z.ZodOptional<z.ZodString>;
        average_price: z.ZodOptional<z.ZodString>;
        supplier_name: z.ZodOptional<z.ZodString>;
        cheaper_supplier_name: z.ZodOptional<z.ZodString>;
        cheaper_price: z.ZodOptional<z.ZodString>;
        actual_qty: z.ZodOptional<z.ZodString>;
        norm_qty: z.ZodOptional<z.ZodString>;
        qty: z.ZodOptional<z.ZodString>;
        idle_day_count: z.ZodOptional<z.ZodInt>;
        store_name: z.ZodOptional<z.ZodString>;
        target_store_id: z.ZodOptional<z.ZodUUID>;
        target_store_name: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>;
    suggestion: z.ZodEnum<{
        compare_suppliers: "compare_suppliers";
        view_movement: "view_movement";
        draft_transfer: "draft_transfer";
    }>;
    documents: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        type: z.ZodEnum<{
            receipt: "receipt";
            cash_purchase: "cash_purchase";
            direct_note: "direct_note";
            transfer: "transfer";
            consumption: "consumption";
            production: "production";
            stocktake: "stocktake";
        }>;
        number: z.ZodString;
        date: z.ZodISODate;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zFindingList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodEnum<{
            idle_stock: "idle_stock";
            writeoff_mismatch: "writeoff_mismatch";
            price_rise: "price_rise";
        }>;
        status: z.ZodEnum<{
            open: "open";
            dismissed: "dismissed";
            resolved: "resolved";
        }>;
        item_id: z.ZodUUID;
        item_name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        store_id: z.ZodOptional<z.ZodUUID>;
        amount: z.ZodString;
        detail: z.ZodObject<{
            from: z.ZodISODate;
            to: z.ZodISODate;
            percent: z.ZodOptional<z.ZodString>;
            price: z.ZodOptional<z.ZodString>;
            average_price: z.ZodOptional<z.ZodString>;
            supplier_name: z.ZodOptional<z.ZodString>;
            cheaper_supplier_name: z.ZodOptional<z.ZodString>;
            cheaper_price: z.ZodOptional<z.ZodString>;
            actual_qty: z.ZodOptional<z.ZodString>;
            norm_qty: z.ZodOptional<z.ZodString>;
            qty: z.ZodOptional<z.ZodString>;
            idle_day_count: z.ZodOptional<z.ZodInt>;
            store_name: z.ZodOptional<z.ZodString>;
            target_store_id: z.ZodOptional<z.ZodUUID>;
            target_store_name: z.ZodOptional<z.ZodString>;
        }, z.core.$strip>;
        suggestion: z.ZodEnum<{
            compare_suppliers: "compare_suppliers";
            view_movement: "view_movement";
            draft_transfer: "draft_transfer";
        }>;
        documents: z.ZodArray<z.ZodObject<{
            id: z.ZodUUID;
            type: z.ZodEnum<{
                receipt: "receipt";
                cash_purchase: "cash_purchase";
                direct_note: "direct_note";
                transfer: "transfer";
                consumption: "consumption";
                production: "production";
                stocktake: "stocktake";
            }>;
            number: z.ZodString;
            date: z.ZodISODate;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
/**
 * Prices are per stock unit, with VAT. A price above `max_price` is a rise.
 *
 */
export declare const zAveragePrice: z.ZodObject<{
    item_id: z.ZodUUID;
    average_price: z.ZodString;
    max_price: z.ZodString;
}, z.core.$strip>;
export declare const zAveragePriceList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        average_price: z.ZodString;
        max_price: z.ZodString;
    }, z.core.$strip>>;
}, z.core.$strip>;
/**
 * What awaits the employee at the device's location, within the employee's sections.
 */
export declare const zHomeCounters: z.ZodObject<{
    draft_documents: z.ZodInt;
    open_stocktakes: z.ZodInt;
    unsigned_edi_documents: z.ZodInt;
}, z.core.$strip>;
export declare const zDecimalMark: z.ZodEnum<{
    point: "point";
    comma: "comma";
}>;
export declare const zDateOrder: z.ZodEnum<{
    day_first: "day_first";
    month_first: "month_first";
}>;
export declare const zImportProblem: z.ZodObject<{
    row_number: z.ZodInt;
    column: z.ZodString;
    code: z.ZodString;
    value: z.ZodString;
    suggestion: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
export declare const zImportRow: z.ZodObject<{
    name: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    date: z.ZodOptional<z.ZodISODate>;
    qty: z.ZodString;
    amount: z.ZodString;
}, z.core.$strip>;
/**
 * `row_count` and `amount`, the revenue or the stock's value, cover the valid rows, and `sample` is the
 * first of them. `problems` lists at most 10,000 cells.
 *
 */
export declare const zImportResult: z.ZodObject<{
    row_count: z.ZodInt;
    invalid_row_count: z.ZodInt;
    problems: z.ZodArray<z.ZodObject<{
        row_number: z.ZodInt;
        column: z.ZodString;
        code: z.ZodString;
        value: z.ZodString;
        suggestion: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
    sample: z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        date: z.ZodOptional<z.ZodISODate>;
        qty: z.ZodString;
        amount: z.ZodString;
    }, z.core.$strip>>;
    amount: z.ZodString;
    item_count: z.ZodInt;
    new_item_count: z.ZodInt;
    day_count: z.ZodInt;
    replaced_day_count: z.ZodInt;
    from: z.ZodOptional<z.ZodISODate>;
    to: z.ZodOptional<z.ZodISODate>;
    names_without_recipe: z.ZodArray<z.ZodString>;
}, z.core.$strip>;
export declare const zPostingOutcome: z.ZodObject<{
    is_posted: z.ZodBoolean;
    version: z.ZodInt;
}, z.core.$strip>;
export declare const zInventoryErrorCode: z.ZodEnum<{
    inventory_system_unavailable: "inventory_system_unavailable";
    inventory_system_no_licence: "inventory_system_no_licence";
    inventory_system_login_refused: "inventory_system_login_refused";
    inventory_system_refused: "inventory_system_refused";
    inventory_system_not_mapped: "inventory_system_not_mapped";
    inventory_system_failed: "inventory_system_failed";
}>;
export declare const zInventorySync: z.ZodObject<{
    synced_at: z.ZodNullable<z.ZodISODateTime>;
    is_running: z.ZodBoolean;
    progress_percent: z.ZodNullable<z.ZodInt>;
    error_code: z.ZodNullable<z.ZodEnum<{
        inventory_system_unavailable: "inventory_system_unavailable";
        inventory_system_no_licence: "inventory_system_no_licence";
        inventory_system_login_refused: "inventory_system_login_refused";
        inventory_system_refused: "inventory_system_refused";
        inventory_system_not_mapped: "inventory_system_not_mapped";
        inventory_system_failed: "inventory_system_failed";
    }>>;
    error_text: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zDepartmentMapping: z.ZodObject<{
    location_id: z.ZodUUID;
    location_name: z.ZodOptional<z.ZodString>;
    department_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zInventorySettings: z.ZodObject<{
    departments: z.ZodArray<z.ZodObject<{
        location_id: z.ZodUUID;
        location_name: z.ZodOptional<z.ZodString>;
        department_id: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    writeoff_account_id: z.ZodNullable<z.ZodString>;
    default_supplier_id: z.ZodNullable<z.ZodUUID>;
}, z.core.$strip>;
export declare const zInventoryRecord: z.ZodObject<{
    id: z.ZodString;
    name: z.ZodString;
}, z.core.$strip>;
export declare const zInventorySystemTest: z.ZodObject<{
    departments: z.ZodArray<z.ZodObject<{
        id: z.ZodString;
        name: z.ZodString;
    }, z.core.$strip>>;
    accounts: z.ZodArray<z.ZodObject<{
        id: z.ZodString;
        name: z.ZodString;
    }, z.core.$strip>>;
    can_unpost: z.ZodBoolean;
    unpost_error_code: z.ZodNullable<z.ZodEnum<{
        inventory_system_unavailable: "inventory_system_unavailable";
        inventory_system_no_licence: "inventory_system_no_licence";
        inventory_system_login_refused: "inventory_system_login_refused";
        inventory_system_refused: "inventory_system_refused";
        inventory_system_not_mapped: "inventory_system_not_mapped";
        inventory_system_failed: "inventory_system_failed";
    }>>;
}, z.core.$strip>;
export declare const zMailLanguage: z.ZodEnum<{
    en: "en";
    ru: "ru";
}>;
/**
 * At most 72 bytes in UTF-8.
 */
export declare const zNewPassword: z.ZodString;
export declare const zPasswordChange: z.ZodObject<{
    current_password: z.ZodString;
    new_password: z.ZodString;
}, z.core.$strip>;
export declare const zPasswordCodeInput: z.ZodObject<{
    language: z.ZodEnum<{
        en: "en";
        ru: "ru";
    }>;
}, z.core.$strip>;
export declare const zMailStatus: z.ZodEnum<{
    failed: "failed";
    sent: "sent";
    not_configured: "not_configured";
}>;
export declare const zIssuedPasswordCode: z.ZodObject<{
    code: z.ZodString;
    expires_at: z.ZodISODateTime;
    mail_status: z.ZodEnum<{
        failed: "failed";
        sent: "sent";
        not_configured: "not_configured";
    }>;
}, z.core.$strip>;
export declare const zPasswordResetRequest: z.ZodObject<{
    email: z.ZodString;
    language: z.ZodEnum<{
        en: "en";
        ru: "ru";
    }>;
}, z.core.$strip>;
export declare const zPasswordReset: z.ZodObject<{
    email: z.ZodString;
    code: z.ZodString;
    new_password: z.ZodString;
}, z.core.$strip>;
export declare const zRecognitionStatus: z.ZodEnum<{
    failed: "failed";
    queued: "queued";
    running: "running";
    done: "done";
}>;
/**
 * Why background work failed, as the `code` and `params` of a Problem.
 */
export declare const zJobError: z.ZodNullable<z.ZodObject<{
    code: z.ZodString;
    params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
}, z.core.$strip>>;
export declare const zCashReceipt: z.ZodObject<{
    id: z.ZodUUID;
    fiscal_key: z.ZodString;
    number: z.ZodString;
    sum: z.ZodString;
    issued_at: z.ZodISODateTime;
    status: z.ZodEnum<{
        failed: "failed";
        found: "found";
        fetched: "fetched";
        duplicate: "duplicate";
    }>;
    error: z.ZodNullable<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
    }, z.core.$strip>>;
    is_fetching: z.ZodBoolean;
    can_retry: z.ZodBoolean;
    can_confirm: z.ZodBoolean;
    seller_name: z.ZodString;
    lines: z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        qty: z.ZodString;
        unit: z.ZodString;
        amount: z.ZodString;
        vat_rate: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        gtin: z.ZodString;
    }, z.core.$strip>>;
    document_id: z.ZodNullable<z.ZodUUID>;
    original_document_id: z.ZodNullable<z.ZodUUID>;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zCashReceiptList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        fiscal_key: z.ZodString;
        number: z.ZodString;
        sum: z.ZodString;
        issued_at: z.ZodISODateTime;
        status: z.ZodEnum<{
            failed: "failed";
            found: "found";
            fetched: "fetched";
            duplicate: "duplicate";
        }>;
        error: z.ZodNullable<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
        }, z.core.$strip>>;
        is_fetching: z.ZodBoolean;
        can_retry: z.ZodBoolean;
        can_confirm: z.ZodBoolean;
        seller_name: z.ZodString;
        lines: z.ZodArray<z.ZodObject<{
            name: z.ZodString;
            qty: z.ZodString;
            unit: z.ZodString;
            amount: z.ZodString;
            vat_rate: z.ZodNullable<z.ZodString>;
            vat: z.ZodNullable<z.ZodString>;
            gtin: z.ZodString;
        }, z.core.$strip>>;
        document_id: z.ZodNullable<z.ZodUUID>;
        original_document_id: z.ZodNullable<z.ZodUUID>;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zCashPurchaseResult: z.ZodObject<{
    id: z.ZodUUID;
    document_id: z.ZodNullable<z.ZodUUID>;
    error: z.ZodNullable<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zCashPurchaseResultList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        document_id: z.ZodNullable<z.ZodUUID>;
        error: z.ZodNullable<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zCashReceiptFile: z.ZodObject<{
    id: z.ZodUUID;
    file_name: z.ZodString;
    status: z.ZodEnum<{
        failed: "failed";
        queued: "queued";
        running: "running";
        done: "done";
    }>;
    error: z.ZodNullable<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
    }, z.core.$strip>>;
    done_page_count: z.ZodInt;
    page_count: z.ZodInt;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zCashReceiptFileList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        file_name: z.ZodString;
        status: z.ZodEnum<{
            failed: "failed";
            queued: "queued";
            running: "running";
            done: "done";
        }>;
        error: z.ZodNullable<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
        }, z.core.$strip>>;
        done_page_count: z.ZodInt;
        page_count: z.ZodInt;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zConnection: z.ZodObject<{
    kind: z.ZodEnum<{
        edi: "edi";
        iiko: "iiko";
        marking: "marking";
        tax_service: "tax_service";
    }>;
    is_configured: z.ZodBoolean;
    fields: z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        type: z.ZodEnum<{
            url: "url";
            text: "text";
            secret: "secret";
            flag: "flag";
        }>;
        is_required: z.ZodBoolean;
        value: z.ZodString;
    }, z.core.$strip>>;
    last_error: z.ZodNullable<z.ZodString>;
    last_failure: z.ZodNullable<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
    }, z.core.$strip>>;
    last_used_at: z.ZodNullable<z.ZodISODateTime>;
}, z.core.$strip>;
export declare const zConnectionList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        kind: z.ZodEnum<{
            edi: "edi";
            iiko: "iiko";
            marking: "marking";
            tax_service: "tax_service";
        }>;
        is_configured: z.ZodBoolean;
        fields: z.ZodArray<z.ZodObject<{
            name: z.ZodString;
            type: z.ZodEnum<{
                url: "url";
                text: "text";
                secret: "secret";
                flag: "flag";
            }>;
            is_required: z.ZodBoolean;
            value: z.ZodString;
        }, z.core.$strip>>;
        last_error: z.ZodNullable<z.ZodString>;
        last_failure: z.ZodNullable<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
        }, z.core.$strip>>;
        last_used_at: z.ZodNullable<z.ZodISODateTime>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zPhotoBillInput: z.ZodObject<{
    attachment_ids: z.ZodArray<z.ZodUUID>;
}, z.core.$strip>;
/**
 * The draft receipt of a bill has the bill's id, so a bill gives one document at most.
 */
export declare const zPhotoBillSummary: z.ZodObject<{
    id: z.ZodUUID;
    status: z.ZodEnum<{
        failed: "failed";
        queued: "queued";
        running: "running";
        done: "done";
    }>;
    error: z.ZodNullable<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
    }, z.core.$strip>>;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    done_page_count: z.ZodInt;
    page_count: z.ZodInt;
    supplier_name: z.ZodString;
    supplier_tax_id: z.ZodString;
    number: z.ZodString;
    line_sum: z.ZodNullable<z.ZodString>;
    is_saved: z.ZodBoolean;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
/**
 * How a line of the draft was read.
 */
export declare const zLineReading: z.ZodObject<{
    line_id: z.ZodUUID;
    has_arithmetic_error: z.ZodBoolean;
    derived_fields: z.ZodArray<z.ZodString>;
    repaired_fields: z.ZodArray<z.ZodString>;
    crop_aspect_ratio: z.ZodOptional<z.ZodNumber>;
}, z.core.$strip>;
/**
 * Present once `status` is `done`. Items are matched on each request.
 */
export declare const zPhotoBillResult: z.ZodObject<{
    draft: z.ZodObject<{
        operation_id: z.ZodOptional<z.ZodUUID>;
        version: z.ZodOptional<z.ZodNullable<z.ZodInt>>;
        type: z.ZodEnum<{
            receipt: "receipt";
            cash_purchase: "cash_purchase";
            direct_note: "direct_note";
            transfer: "transfer";
            consumption: "consumption";
            production: "production";
            stocktake: "stocktake";
        }>;
        source: z.ZodOptional<z.ZodEnum<{
            photo: "photo";
            edi: "edi";
            qr: "qr";
            voice: "voice";
            scanner: "scanner";
            assistant: "assistant";
            manual: "manual";
        }>>;
        date: z.ZodISODate;
        occurred_at: z.ZodOptional<z.ZodNullable<z.ZodISODateTime>>;
        is_time_defaulted: z.ZodOptional<z.ZodBoolean>;
        created_at: z.ZodOptional<z.ZodISODateTime>;
        number: z.ZodOptional<z.ZodString>;
        supplier_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        store_from_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        store_to_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        reason: z.ZodOptional<z.ZodNullable<z.ZodEnum<{
            kitchen_use: "kitchen_use";
            sales: "sales";
            spoilage: "spoilage";
            staff_meal: "staff_meal";
            breakage: "breakage";
        }>>>;
        recipe_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        portions: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        comment: z.ZodOptional<z.ZodString>;
        printed_total: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        attachment_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
        lines: z.ZodOptional<z.ZodArray<z.ZodObject<{
            id: z.ZodUUID;
            kind: z.ZodOptional<z.ZodEnum<{
                goods: "goods";
                output: "output";
                ingredient: "ingredient";
                trim_loss: "trim_loss";
            }>>;
            item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            raw_text: z.ZodOptional<z.ZodString>;
            qty: z.ZodString;
            qty_expr: z.ZodOptional<z.ZodString>;
            unit: z.ZodOptional<z.ZodString>;
            factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            shortage_reason: z.ZodOptional<z.ZodString>;
            article: z.ZodOptional<z.ZodString>;
            gtin: z.ZodOptional<z.ZodString>;
            confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
            is_verified: z.ZodOptional<z.ZodBoolean>;
            region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
                attachment_id: z.ZodUUID;
                x: z.ZodNumber;
                y: z.ZodNumber;
                width: z.ZodNumber;
                height: z.ZodNumber;
            }, z.core.$strip>>>;
            suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
            vat: z.ZodOptional<z.ZodString>;
            stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            stock_amount: z.ZodOptional<z.ZodString>;
            stock_vat: z.ZodOptional<z.ZodString>;
            claim_amount: z.ZodOptional<z.ZodString>;
        }, z.core.$strip>>>;
    }, z.core.$strip>;
    readings: z.ZodArray<z.ZodObject<{
        line_id: z.ZodUUID;
        has_arithmetic_error: z.ZodBoolean;
        derived_fields: z.ZodArray<z.ZodString>;
        repaired_fields: z.ZodArray<z.ZodString>;
        crop_aspect_ratio: z.ZodOptional<z.ZodNumber>;
    }, z.core.$strip>>;
    has_date: z.ZodBoolean;
    skipped_pages: z.ZodArray<z.ZodInt>;
    unreadable_pages: z.ZodArray<z.ZodInt>;
    duplicate_of_id: z.ZodNullable<z.ZodUUID>;
    thumbnail_id: z.ZodOptional<z.ZodUUID>;
}, z.core.$strip>;
export declare const zPhotoBill: z.ZodIntersection<z.ZodObject<{
    id: z.ZodUUID;
    status: z.ZodEnum<{
        failed: "failed";
        queued: "queued";
        running: "running";
        done: "done";
    }>;
    error: z.ZodNullable<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
    }, z.core.$strip>>;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    done_page_count: z.ZodInt;
    page_count: z.ZodInt;
    supplier_name: z.ZodString;
    supplier_tax_id: z.ZodString;
    number: z.ZodString;
    line_sum: z.ZodNullable<z.ZodString>;
    is_saved: z.ZodBoolean;
    created_at: z.ZodISODateTime;
}, z.core.$strip>, z.ZodObject<{
    result: z.ZodOptional<z.ZodObject<{
        draft: z.ZodObject<{
            operation_id: z.ZodOptional<z.ZodUUID>;
            version: z.ZodOptional<z.ZodNullable<z.ZodInt>>;
            type: z.ZodEnum<{
                receipt: "receipt";
                cash_purchase: "cash_purchase";
                direct_note: "direct_note";
                transfer: "transfer";
                consumption: "consumption";
                production: "production";
                stocktake: "stocktake";
            }>;
            source: z.ZodOptional<z.ZodEnum<{
                photo: "photo";
                edi: "edi";
                qr: "qr";
                voice: "voice";
                scanner: "scanner";
                assistant: "assistant";
                manual: "manual";
            }>>;
            date: z.ZodISODate;
            occurred_at: z.ZodOptional<z.ZodNullable<z.ZodISODateTime>>;
            is_time_defaulted: z.ZodOptional<z.ZodBoolean>;
            created_at: z.ZodOptional<z.ZodISODateTime>;
            number: z.ZodOptional<z.ZodString>;
            supplier_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            store_from_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            store_to_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            reason: z.ZodOptional<z.ZodNullable<z.ZodEnum<{
                kitchen_use: "kitchen_use";
                sales: "sales";
                spoilage: "spoilage";
                staff_meal: "staff_meal";
                breakage: "breakage";
            }>>>;
            recipe_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            portions: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            comment: z.ZodOptional<z.ZodString>;
            printed_total: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            attachment_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
            lines: z.ZodOptional<z.ZodArray<z.ZodObject<{
                id: z.ZodUUID;
                kind: z.ZodOptional<z.ZodEnum<{
                    goods: "goods";
                    output: "output";
                    ingredient: "ingredient";
                    trim_loss: "trim_loss";
                }>>;
                item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
                raw_text: z.ZodOptional<z.ZodString>;
                qty: z.ZodString;
                qty_expr: z.ZodOptional<z.ZodString>;
                unit: z.ZodOptional<z.ZodString>;
                factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                shortage_reason: z.ZodOptional<z.ZodString>;
                article: z.ZodOptional<z.ZodString>;
                gtin: z.ZodOptional<z.ZodString>;
                confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
                is_verified: z.ZodOptional<z.ZodBoolean>;
                region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
                    attachment_id: z.ZodUUID;
                    x: z.ZodNumber;
                    y: z.ZodNumber;
                    width: z.ZodNumber;
                    height: z.ZodNumber;
                }, z.core.$strip>>>;
                suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
                vat: z.ZodOptional<z.ZodString>;
                stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                stock_amount: z.ZodOptional<z.ZodString>;
                stock_vat: z.ZodOptional<z.ZodString>;
                claim_amount: z.ZodOptional<z.ZodString>;
            }, z.core.$strip>>>;
        }, z.core.$strip>;
        readings: z.ZodArray<z.ZodObject<{
            line_id: z.ZodUUID;
            has_arithmetic_error: z.ZodBoolean;
            derived_fields: z.ZodArray<z.ZodString>;
            repaired_fields: z.ZodArray<z.ZodString>;
            crop_aspect_ratio: z.ZodOptional<z.ZodNumber>;
        }, z.core.$strip>>;
        has_date: z.ZodBoolean;
        skipped_pages: z.ZodArray<z.ZodInt>;
        unreadable_pages: z.ZodArray<z.ZodInt>;
        duplicate_of_id: z.ZodNullable<z.ZodUUID>;
        thumbnail_id: z.ZodOptional<z.ZodUUID>;
    }, z.core.$strip>>;
}, z.core.$strip>>;
export declare const zPhotoBillList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        status: z.ZodEnum<{
            failed: "failed";
            queued: "queued";
            running: "running";
            done: "done";
        }>;
        error: z.ZodNullable<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
        }, z.core.$strip>>;
        attachment_ids: z.ZodArray<z.ZodUUID>;
        done_page_count: z.ZodInt;
        page_count: z.ZodInt;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        number: z.ZodString;
        line_sum: z.ZodNullable<z.ZodString>;
        is_saved: z.ZodBoolean;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
/**
 * Whether the goods moved before or after that day's count; the answer to `count_order_required`.
 */
export declare const zCountOrder: z.ZodEnum<{
    before: "before";
    after: "after";
}>;
export declare const zPostingRequest: z.ZodObject<{
    operation_id: z.ZodOptional<z.ZodUUID>;
    version: z.ZodOptional<z.ZodInt>;
    confirm_negative_stock: z.ZodOptional<z.ZodBoolean>;
    count_order: z.ZodOptional<z.ZodEnum<{
        before: "before";
        after: "after";
    }>>;
}, z.core.$strip>;
/**
 * An element of the `deficits` parameter of the `negative_stock` problem.
 */
export declare const zStockDeficit: z.ZodObject<{
    store_id: z.ZodUUID;
    store_name: z.ZodString;
    item_id: z.ZodUUID;
    item_name: z.ZodString;
    unit: z.ZodString;
    deficit_qty: z.ZodString;
    occurred_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zRecipeStatus: z.ZodEnum<{
    proposed: "proposed";
    active: "active";
}>;
/**
 * Quantities are in the item's unit, for the card's whole `output_qty`.
 */
export declare const zRecipeLineInput: z.ZodObject<{
    item_id: z.ZodUUID;
    gross_qty: z.ZodString;
    net_qty: z.ZodString;
}, z.core.$strip>;
export declare const zRecipeInput: z.ZodObject<{
    version: z.ZodOptional<z.ZodInt>;
    dish_item_id: z.ZodUUID;
    output_qty: z.ZodString;
    instructions: z.ZodOptional<z.ZodString>;
    lines: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        gross_qty: z.ZodString;
        net_qty: z.ZodString;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zRecipeLine: z.ZodObject<{
    item_id: z.ZodUUID;
    item_name: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    gross_qty: z.ZodString;
    net_qty: z.ZodString;
    cost: z.ZodNullable<z.ZodString>;
    recipe_id: z.ZodNullable<z.ZodUUID>;
}, z.core.$strip>;
/**
 * A portion is one unit of the dish item. `kcal`, `protein`, `fat` and `carbs` are per portion,
 * and null when an ingredient lacks the value. Costs sum the ingredients whose cost is known.
 *
 */
export declare const zRecipe: z.ZodObject<{
    id: z.ZodUUID;
    version: z.ZodInt;
    status: z.ZodEnum<{
        proposed: "proposed";
        active: "active";
    }>;
    dish_item_id: z.ZodUUID;
    dish_name: z.ZodString;
    category: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    output_qty: z.ZodString;
    instructions: z.ZodString;
    lines: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        item_name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        gross_qty: z.ZodString;
        net_qty: z.ZodString;
        cost: z.ZodNullable<z.ZodString>;
        recipe_id: z.ZodNullable<z.ZodUUID>;
    }, z.core.$strip>>;
    cost: z.ZodString;
    cost_per_portion: z.ZodString;
    items_without_cost: z.ZodArray<z.ZodString>;
    kcal: z.ZodNullable<z.ZodString>;
    protein: z.ZodNullable<z.ZodString>;
    fat: z.ZodNullable<z.ZodString>;
    carbs: z.ZodNullable<z.ZodString>;
    nutrition_per_100g: z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>;
    items_without_nutrition: z.ZodArray<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zRecipeList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        version: z.ZodInt;
        status: z.ZodEnum<{
            proposed: "proposed";
            active: "active";
        }>;
        dish_item_id: z.ZodUUID;
        dish_name: z.ZodString;
        category: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        output_qty: z.ZodString;
        instructions: z.ZodString;
        lines: z.ZodArray<z.ZodObject<{
            item_id: z.ZodUUID;
            item_name: z.ZodString;
            unit: z.ZodEnum<{
                kg: "kg";
                l: "l";
                pcs: "pcs";
            }>;
            gross_qty: z.ZodString;
            net_qty: z.ZodString;
            cost: z.ZodNullable<z.ZodString>;
            recipe_id: z.ZodNullable<z.ZodUUID>;
        }, z.core.$strip>>;
        cost: z.ZodString;
        cost_per_portion: z.ZodString;
        items_without_cost: z.ZodArray<z.ZodString>;
        kcal: z.ZodNullable<z.ZodString>;
        protein: z.ZodNullable<z.ZodString>;
        fat: z.ZodNullable<z.ZodString>;
        carbs: z.ZodNullable<z.ZodString>;
        nutrition_per_100g: z.ZodObject<{
            kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        }, z.core.$strip>;
        items_without_nutrition: z.ZodArray<z.ZodString>;
        external_id: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zReportKind: z.ZodEnum<{
    sales: "sales";
    purchases_by_item: "purchases_by_item";
    purchases_by_supplier: "purchases_by_supplier";
    stock_balance: "stock_balance";
    product_movement: "product_movement";
    abc: "abc";
}>;
export declare const zAbcBasis: z.ZodEnum<{
    revenue: "revenue";
    margin: "margin";
    purchases: "purchases";
}>;
export declare const zAbcClass: z.ZodEnum<{
    A: "A";
    B: "B";
    C: "C";
}>;
/**
 * `from` and `to` are inclusive days of the facility, by default the 30 days up to today. Outside
 * purchases, `supplier_id` selects the items ever bought from that supplier. Only `abc` reads `basis`.
 *
 */
export declare const zReportFilters: z.ZodObject<{
    from: z.ZodOptional<z.ZodISODate>;
    to: z.ZodOptional<z.ZodISODate>;
    store_id: z.ZodOptional<z.ZodUUID>;
    supplier_id: z.ZodOptional<z.ZodUUID>;
    item_id: z.ZodOptional<z.ZodUUID>;
    category: z.ZodOptional<z.ZodString>;
    basis: z.ZodOptional<z.ZodEnum<{
        revenue: "revenue";
        margin: "margin";
        purchases: "purchases";
    }>>;
}, z.core.$strip>;
/**
 * `open_report` has `report` and `filters`, and `list` if a list shows the whole answer.
 * `draft_document` has `document_id`, and `recipe_proposal` has `recipe_id`.
 *
 */
export declare const zAssistantAction: z.ZodNullable<z.ZodObject<{
    type: z.ZodEnum<{
        open_report: "open_report";
        draft_document: "draft_document";
        recipe_proposal: "recipe_proposal";
    }>;
    report: z.ZodOptional<z.ZodEnum<{
        sales: "sales";
        purchases_by_item: "purchases_by_item";
        purchases_by_supplier: "purchases_by_supplier";
        stock_balance: "stock_balance";
        product_movement: "product_movement";
        abc: "abc";
    }>>;
    filters: z.ZodOptional<z.ZodObject<{
        from: z.ZodOptional<z.ZodISODate>;
        to: z.ZodOptional<z.ZodISODate>;
        store_id: z.ZodOptional<z.ZodUUID>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        item_id: z.ZodOptional<z.ZodUUID>;
        category: z.ZodOptional<z.ZodString>;
        basis: z.ZodOptional<z.ZodEnum<{
            revenue: "revenue";
            margin: "margin";
            purchases: "purchases";
        }>>;
    }, z.core.$strip>>;
    list: z.ZodOptional<z.ZodEnum<{
        reorder: "reorder";
        findings: "findings";
    }>>;
    document_id: z.ZodOptional<z.ZodUUID>;
    recipe_id: z.ZodOptional<z.ZodUUID>;
}, z.core.$strip>>;
export declare const zAssistantMessage: z.ZodObject<{
    id: z.ZodUUID;
    role: z.ZodEnum<{
        assistant: "assistant";
        user: "user";
    }>;
    question_id: z.ZodNullable<z.ZodUUID>;
    is_pending: z.ZodBoolean;
    text: z.ZodString;
    attachments: z.ZodArray<z.ZodString>;
    action: z.ZodNullable<z.ZodObject<{
        type: z.ZodEnum<{
            open_report: "open_report";
            draft_document: "draft_document";
            recipe_proposal: "recipe_proposal";
        }>;
        report: z.ZodOptional<z.ZodEnum<{
            sales: "sales";
            purchases_by_item: "purchases_by_item";
            purchases_by_supplier: "purchases_by_supplier";
            stock_balance: "stock_balance";
            product_movement: "product_movement";
            abc: "abc";
        }>>;
        filters: z.ZodOptional<z.ZodObject<{
            from: z.ZodOptional<z.ZodISODate>;
            to: z.ZodOptional<z.ZodISODate>;
            store_id: z.ZodOptional<z.ZodUUID>;
            supplier_id: z.ZodOptional<z.ZodUUID>;
            item_id: z.ZodOptional<z.ZodUUID>;
            category: z.ZodOptional<z.ZodString>;
            basis: z.ZodOptional<z.ZodEnum<{
                revenue: "revenue";
                margin: "margin";
                purchases: "purchases";
            }>>;
        }, z.core.$strip>>;
        list: z.ZodOptional<z.ZodEnum<{
            reorder: "reorder";
            findings: "findings";
        }>>;
        document_id: z.ZodOptional<z.ZodUUID>;
        recipe_id: z.ZodOptional<z.ZodUUID>;
    }, z.core.$strip>>;
    details: z.ZodObject<{
        highlight: z.ZodOptional<z.ZodString>;
        rows: z.ZodOptional<z.ZodArray<z.ZodObject<{
            label: z.ZodString;
            caption: z.ZodOptional<z.ZodString>;
            value: z.ZodString;
        }, z.core.$strip>>>;
        choices: z.ZodOptional<z.ZodArray<z.ZodString>>;
    }, z.core.$strip>;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zAssistantMessageList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        role: z.ZodEnum<{
            assistant: "assistant";
            user: "user";
        }>;
        question_id: z.ZodNullable<z.ZodUUID>;
        is_pending: z.ZodBoolean;
        text: z.ZodString;
        attachments: z.ZodArray<z.ZodString>;
        action: z.ZodNullable<z.ZodObject<{
            type: z.ZodEnum<{
                open_report: "open_report";
                draft_document: "draft_document";
                recipe_proposal: "recipe_proposal";
            }>;
            report: z.ZodOptional<z.ZodEnum<{
                sales: "sales";
                purchases_by_item: "purchases_by_item";
                purchases_by_supplier: "purchases_by_supplier";
                stock_balance: "stock_balance";
                product_movement: "product_movement";
                abc: "abc";
            }>>;
            filters: z.ZodOptional<z.ZodObject<{
                from: z.ZodOptional<z.ZodISODate>;
                to: z.ZodOptional<z.ZodISODate>;
                store_id: z.ZodOptional<z.ZodUUID>;
                supplier_id: z.ZodOptional<z.ZodUUID>;
                item_id: z.ZodOptional<z.ZodUUID>;
                category: z.ZodOptional<z.ZodString>;
                basis: z.ZodOptional<z.ZodEnum<{
                    revenue: "revenue";
                    margin: "margin";
                    purchases: "purchases";
                }>>;
            }, z.core.$strip>>;
            list: z.ZodOptional<z.ZodEnum<{
                reorder: "reorder";
                findings: "findings";
            }>>;
            document_id: z.ZodOptional<z.ZodUUID>;
            recipe_id: z.ZodOptional<z.ZodUUID>;
        }, z.core.$strip>>;
        details: z.ZodObject<{
            highlight: z.ZodOptional<z.ZodString>;
            rows: z.ZodOptional<z.ZodArray<z.ZodObject<{
                label: z.ZodString;
                caption: z.ZodOptional<z.ZodString>;
                value: z.ZodString;
            }, z.core.$strip>>>;
            choices: z.ZodOptional<z.ZodArray<z.ZodString>>;
        }, z.core.$strip>;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
/**
 * A row or the totals. docs/analytics.md lists the fields of each report. Shares are percentages.
 * Totals have quantities only in a report on one item.
 *
 */
export declare const zReportRow: z.ZodObject<{
    item_id: z.ZodOptional<z.ZodUUID>;
    supplier_id: z.ZodOptional<z.ZodUUID>;
    name: z.ZodOptional<z.ZodString>;
    unit: z.ZodOptional<z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>>;
    class: z.ZodOptional<z.ZodEnum<{
        A: "A";
        B: "B";
        C: "C";
    }>>;
    document_count: z.ZodOptional<z.ZodInt>;
    qty: z.ZodOptional<z.ZodString>;
    amount: z.ZodOptional<z.ZodString>;
    price: z.ZodOptional<z.ZodString>;
    last_price: z.ZodOptional<z.ZodString>;
    share: z.ZodOptional<z.ZodString>;
    cumulative_share: z.ZodOptional<z.ZodString>;
    opening_qty: z.ZodOptional<z.ZodString>;
    opening_value: z.ZodOptional<z.ZodString>;
    in_qty: z.ZodOptional<z.ZodString>;
    in_value: z.ZodOptional<z.ZodString>;
    out_qty: z.ZodOptional<z.ZodString>;
    out_value: z.ZodOptional<z.ZodString>;
    closing_qty: z.ZodOptional<z.ZodString>;
    closing_value: z.ZodOptional<z.ZodString>;
    days_left: z.ZodOptional<z.ZodString>;
    revenue: z.ZodOptional<z.ZodString>;
    cost: z.ZodOptional<z.ZodString>;
    margin: z.ZodOptional<z.ZodString>;
    food_cost_percent: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
/**
 * A step of the chart that starts on `date`: a sum, or the quantity at its end.
 *
 */
export declare const zReportPoint: z.ZodObject<{
    date: z.ZodISODate;
    value: z.ZodString;
}, z.core.$strip>;
/**
 * What one document adds to a report. A posting that was made in the inventory control system has no
 * `document_id`. `qty` and `price` need an item filter.
 *
 */
export declare const zReportEntry: z.ZodObject<{
    document_id: z.ZodOptional<z.ZodUUID>;
    type: z.ZodOptional<z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>>;
    number: z.ZodString;
    kind: z.ZodString;
    reason: z.ZodOptional<z.ZodString>;
    occurred_at: z.ZodISODateTime;
    supplier_id: z.ZodOptional<z.ZodUUID>;
    counterpart: z.ZodString;
    store_name: z.ZodString;
    qty: z.ZodOptional<z.ZodString>;
    amount: z.ZodString;
    price: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
/**
 * The main figure, and the same figure for the previous period.
 *
 */
export declare const zReportHeadline: z.ZodObject<{
    value: z.ZodString;
    previous_value: z.ZodString;
    previous_from: z.ZodISODate;
    previous_to: z.ZodISODate;
}, z.core.$strip>;
/**
 * `filters` has its defaults filled in. `entries`, latest first, need an item filter or, in purchases,
 * a supplier filter. `suppliers` compares the suppliers of one item in `purchases_by_item`.
 *
 */
export declare const zReport: z.ZodObject<{
    kind: z.ZodEnum<{
        sales: "sales";
        purchases_by_item: "purchases_by_item";
        purchases_by_supplier: "purchases_by_supplier";
        stock_balance: "stock_balance";
        product_movement: "product_movement";
        abc: "abc";
    }>;
    filters: z.ZodObject<{
        from: z.ZodOptional<z.ZodISODate>;
        to: z.ZodOptional<z.ZodISODate>;
        store_id: z.ZodOptional<z.ZodUUID>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        item_id: z.ZodOptional<z.ZodUUID>;
        category: z.ZodOptional<z.ZodString>;
        basis: z.ZodOptional<z.ZodEnum<{
            revenue: "revenue";
            margin: "margin";
            purchases: "purchases";
        }>>;
    }, z.core.$strip>;
    headline: z.ZodObject<{
        value: z.ZodString;
        previous_value: z.ZodString;
        previous_from: z.ZodISODate;
        previous_to: z.ZodISODate;
    }, z.core.$strip>;
    items: z.ZodArray<z.ZodObject<{
        item_id: z.ZodOptional<z.ZodUUID>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        name: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>>;
        class: z.ZodOptional<z.ZodEnum<{
            A: "A";
            B: "B";
            C: "C";
        }>>;
        document_count: z.ZodOptional<z.ZodInt>;
        qty: z.ZodOptional<z.ZodString>;
        amount: z.ZodOptional<z.ZodString>;
        price: z.ZodOptional<z.ZodString>;
        last_price: z.ZodOptional<z.ZodString>;
        share: z.ZodOptional<z.ZodString>;
        cumulative_share: z.ZodOptional<z.ZodString>;
        opening_qty: z.ZodOptional<z.ZodString>;
        opening_value: z.ZodOptional<z.ZodString>;
        in_qty: z.ZodOptional<z.ZodString>;
        in_value: z.ZodOptional<z.ZodString>;
        out_qty: z.ZodOptional<z.ZodString>;
        out_value: z.ZodOptional<z.ZodString>;
        closing_qty: z.ZodOptional<z.ZodString>;
        closing_value: z.ZodOptional<z.ZodString>;
        days_left: z.ZodOptional<z.ZodString>;
        revenue: z.ZodOptional<z.ZodString>;
        cost: z.ZodOptional<z.ZodString>;
        margin: z.ZodOptional<z.ZodString>;
        food_cost_percent: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
    totals: z.ZodObject<{
        item_id: z.ZodOptional<z.ZodUUID>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        name: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>>;
        class: z.ZodOptional<z.ZodEnum<{
            A: "A";
            B: "B";
            C: "C";
        }>>;
        document_count: z.ZodOptional<z.ZodInt>;
        qty: z.ZodOptional<z.ZodString>;
        amount: z.ZodOptional<z.ZodString>;
        price: z.ZodOptional<z.ZodString>;
        last_price: z.ZodOptional<z.ZodString>;
        share: z.ZodOptional<z.ZodString>;
        cumulative_share: z.ZodOptional<z.ZodString>;
        opening_qty: z.ZodOptional<z.ZodString>;
        opening_value: z.ZodOptional<z.ZodString>;
        in_qty: z.ZodOptional<z.ZodString>;
        in_value: z.ZodOptional<z.ZodString>;
        out_qty: z.ZodOptional<z.ZodString>;
        out_value: z.ZodOptional<z.ZodString>;
        closing_qty: z.ZodOptional<z.ZodString>;
        closing_value: z.ZodOptional<z.ZodString>;
        days_left: z.ZodOptional<z.ZodString>;
        revenue: z.ZodOptional<z.ZodString>;
        cost: z.ZodOptional<z.ZodString>;
        margin: z.ZodOptional<z.ZodString>;
        food_cost_percent: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>;
    step_day_count: z.ZodInt;
    series: z.ZodArray<z.ZodObject<{
        date: z.ZodISODate;
        value: z.ZodString;
    }, z.core.$strip>>;
    suppliers: z.ZodArray<z.ZodObject<{
        item_id: z.ZodOptional<z.ZodUUID>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        name: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>>;
        class: z.ZodOptional<z.ZodEnum<{
            A: "A";
            B: "B";
            C: "C";
        }>>;
        document_count: z.ZodOptional<z.ZodInt>;
        qty: z.ZodOptional<z.ZodString>;
        amount: z.ZodOptional<z.ZodString>;
        price: z.ZodOptional<z.ZodString>;
        last_price: z.ZodOptional<z.ZodString>;
        share: z.ZodOptional<z.ZodString>;
        cumulative_share: z.ZodOptional<z.ZodString>;
        opening_qty: z.ZodOptional<z.ZodString>;
        opening_value: z.ZodOptional<z.ZodString>;
        in_qty: z.ZodOptional<z.ZodString>;
        in_value: z.ZodOptional<z.ZodString>;
        out_qty: z.ZodOptional<z.ZodString>;
        out_value: z.ZodOptional<z.ZodString>;
        closing_qty: z.ZodOptional<z.ZodString>;
        closing_value: z.ZodOptional<z.ZodString>;
        days_left: z.ZodOptional<z.ZodString>;
        revenue: z.ZodOptional<z.ZodString>;
        cost: z.ZodOptional<z.ZodString>;
        margin: z.ZodOptional<z.ZodString>;
        food_cost_percent: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
    entries: z.ZodArray<z.ZodObject<{
        document_id: z.ZodOptional<z.ZodUUID>;
        type: z.ZodOptional<z.ZodEnum<{
            receipt: "receipt";
            cash_purchase: "cash_purchase";
            direct_note: "direct_note";
            transfer: "transfer";
            consumption: "consumption";
            production: "production";
            stocktake: "stocktake";
        }>>;
        number: z.ZodString;
        kind: z.ZodString;
        reason: z.ZodOptional<z.ZodString>;
        occurred_at: z.ZodISODateTime;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        counterpart: z.ZodString;
        store_name: z.ZodString;
        qty: z.ZodOptional<z.ZodString>;
        amount: z.ZodString;
        price: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zReorderItem: z.ZodObject<{
    item_id: z.ZodUUID;
    name: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    qty: z.ZodString;
    min_stock: z.ZodOptional<z.ZodString>;
    days_left: z.ZodOptional<z.ZodString>;
    order_qty: z.ZodString;
    pack_name: z.ZodOptional<z.ZodString>;
    pack_count: z.ZodOptional<z.ZodString>;
    supplier_id: z.ZodOptional<z.ZodUUID>;
    supplier_name: z.ZodOptional<z.ZodString>;
    last_price: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
export declare const zReorderList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        qty: z.ZodString;
        min_stock: z.ZodOptional<z.ZodString>;
        days_left: z.ZodOptional<z.ZodString>;
        order_qty: z.ZodString;
        pack_name: z.ZodOptional<z.ZodString>;
        pack_count: z.ZodOptional<z.ZodString>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        supplier_name: z.ZodOptional<z.ZodString>;
        last_price: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zNegativeBalance: z.ZodObject<{
    store_id: z.ZodUUID;
    item_id: z.ZodUUID;
    qty: z.ZodString;
}, z.core.$strip>;
export declare const zMonthEnd: z.ZodObject<{
    date: z.ZodISODate;
    lock_date: z.ZodOptional<z.ZodISODate>;
    draft_documents: z.ZodInt;
    open_stocktakes: z.ZodInt;
    unsigned_edi_documents: z.ZodInt;
    negative_balances: z.ZodArray<z.ZodObject<{
        store_id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zStockBalance: z.ZodObject<{
    store_id: z.ZodUUID;
    item_id: z.ZodUUID;
    qty: z.ZodString;
    avg_cost: z.ZodString;
    stock_value: z.ZodString;
    has_no_cost: z.ZodBoolean;
}, z.core.$strip>;
export declare const zStockList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        store_id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
        avg_cost: z.ZodString;
        stock_value: z.ZodString;
        has_no_cost: z.ZodBoolean;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zLockDate: z.ZodObject<{
    lock_date: z.ZodNullable<z.ZodISODate>;
}, z.core.$strip>;
export declare const zStocktakeInput: z.ZodObject<{
    id: z.ZodUUID;
    store_id: z.ZodUUID;
}, z.core.$strip>;
export declare const zCountEntryInput: z.ZodObject<{
    item_id: z.ZodUUID;
    qty: z.ZodString;
    qty_expr: z.ZodOptional<z.ZodString>;
    counted_at: z.ZodISODateTime;
    sent_at: z.ZodOptional<z.ZodISODateTime>;
}, z.core.$strip>;
/**
 * `qty` is in the item's unit. An entry that was undone before it arrived has a nil `item_id`.
 */
export declare const zCountEntry: z.ZodObject<{
    id: z.ZodUUID;
    item_id: z.ZodUUID;
    qty: z.ZodString;
    qty_expr: z.ZodString;
    counted_at: z.ZodISODateTime;
    created_by: z.ZodNullable<z.ZodUUID>;
    author_name: z.ZodString;
    is_undone: z.ZodBoolean;
    is_line: z.ZodBoolean;
    is_late: z.ZodBoolean;
}, z.core.$strip>;
export declare const zStocktakeSummary: z.ZodObject<{
    id: z.ZodUUID;
    store_id: z.ZodNullable<z.ZodUUID>;
    number: z.ZodString;
    state: z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>;
    version: z.ZodInt;
    started_at: z.ZodISODateTime;
    posting_status: z.ZodEnum<{
        unknown: "unknown";
        idle: "idle";
        pending: "pending";
        failed: "failed";
    }>;
    late_entry_count: z.ZodInt;
    counted_item_count: z.ZodInt;
    expected_item_count: z.ZodInt;
    unmapped_line_count: z.ZodInt;
    participant_count: z.ZodInt;
}, z.core.$strip>;
export declare const zStocktakeList: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        store_id: z.ZodNullable<z.ZodUUID>;
        number: z.ZodString;
        state: z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>;
        version: z.ZodInt;
        started_at: z.ZodISODateTime;
        posting_status: z.ZodEnum<{
            unknown: "unknown";
            idle: "idle";
            pending: "pending";
            failed: "failed";
        }>;
        late_entry_count: z.ZodInt;
        counted_item_count: z.ZodInt;
        expected_item_count: z.ZodInt;
        unmapped_line_count: z.ZodInt;
        participant_count: z.ZodInt;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zStocktake: z.ZodObject<{
    summary: z.ZodObject<{
        id: z.ZodUUID;
        store_id: z.ZodNullable<z.ZodUUID>;
        number: z.ZodString;
        state: z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>;
        version: z.ZodInt;
        started_at: z.ZodISODateTime;
        posting_status: z.ZodEnum<{
            unknown: "unknown";
            idle: "idle";
            pending: "pending";
            failed: "failed";
        }>;
        late_entry_count: z.ZodInt;
        counted_item_count: z.ZodInt;
        expected_item_count: z.ZodInt;
        unmapped_line_count: z.ZodInt;
        participant_count: z.ZodInt;
    }, z.core.$strip>;
    entries: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
        qty_expr: z.ZodString;
        counted_at: z.ZodISODateTime;
        created_by: z.ZodNullable<z.ZodUUID>;
        author_name: z.ZodString;
        is_undone: z.ZodBoolean;
        is_line: z.ZodBoolean;
        is_late: z.ZodBoolean;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zCountDifference: z.ZodObject<{
    item_id: z.ZodUUID;
    counted_qty: z.ZodString;
    book_qty: z.ZodString;
    qty: z.ZodString;
    value: z.ZodString;
    counted_at: z.ZodISODateTime;
    has_moved: z.ZodBoolean;
    has_no_cost: z.ZodBoolean;
    is_estimated: z.ZodBoolean;
}, z.core.$strip>;
export declare const zStocktakeReview: z.ZodObject<{
    summary: z.ZodObject<{
        id: z.ZodUUID;
        store_id: z.ZodNullable<z.ZodUUID>;
        number: z.ZodString;
        state: z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>;
        version: z.ZodInt;
        started_at: z.ZodISODateTime;
        posting_status: z.ZodEnum<{
            unknown: "unknown";
            idle: "idle";
            pending: "pending";
            failed: "failed";
        }>;
        late_entry_count: z.ZodInt;
        counted_item_count: z.ZodInt;
        expected_item_count: z.ZodInt;
        unmapped_line_count: z.ZodInt;
        participant_count: z.ZodInt;
    }, z.core.$strip>;
    differences: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        counted_qty: z.ZodString;
        book_qty: z.ZodString;
        qty: z.ZodString;
        value: z.ZodString;
        counted_at: z.ZodISODateTime;
        has_moved: z.ZodBoolean;
        has_no_cost: z.ZodBoolean;
        is_estimated: z.ZodBoolean;
    }, z.core.$strip>>;
    uncounted: z.ZodArray<z.ZodObject<{
        store_id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
        avg_cost: z.ZodString;
        stock_value: z.ZodString;
        has_no_cost: z.ZodBoolean;
    }, z.core.$strip>>;
    late_entries: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
        qty_expr: z.ZodString;
        counted_at: z.ZodISODateTime;
        created_by: z.ZodNullable<z.ZodUUID>;
        author_name: z.ZodString;
        is_undone: z.ZodBoolean;
        is_line: z.ZodBoolean;
        is_late: z.ZodBoolean;
    }, z.core.$strip>>;
    shortage_value: z.ZodString;
    surplus_value: z.ZodString;
}, z.core.$strip>;
export declare const zId: z.ZodUUID;
/**
 * The `next_cursor` of the previous page.
 */
export declare const zCursor: z.ZodString;
export declare const zLimit: z.ZodInt;
/**
 * A GTIN-14. A weight barcode has zeros in place of its weight.
 */
export declare const zBarcode: z.ZodString;
export declare const zConnectionKindParameter: z.ZodEnum<{
    edi: "edi";
    iiko: "iiko";
    marking: "marking";
    tax_service: "tax_service";
}>;
/**
 * The store of rows that name none.
 */
export declare const zImportStoreId: z.ZodUUID;
/**
 * Checks the file and saves nothing.
 */
export declare const zImportIsPreview: z.ZodBoolean;
/**
 * Saves the valid rows of a file that is otherwise refused with `import_has_problems`.
 */
export declare const zImportSkipInvalidRows: z.ZodBoolean;
/**
 * The answer to `ambiguous_number`.
 */
export declare const zImportDecimalMark: z.ZodEnum<{
    point: "point";
    comma: "comma";
}>;
/**
 * The answer to `ambiguous_date`.
 */
export declare const zImportDateOrder: z.ZodEnum<{
    day_first: "day_first";
    month_first: "month_first";
}>;
/**
 * The answer to `negative_stock`.
 */
export declare const zImportConfirmNegativeStock: z.ZodBoolean;
export declare const zEntryId: z.ZodUUID;
export declare const zCreateSessionBody: z.ZodObject<{
    email: z.ZodString;
    password: z.ZodString;
    device_id: z.ZodString;
}, z.core.$strip>;
/**
 * The session.
 */
export declare const zCreateSessionResponse: z.ZodObject<{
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
                edi: "edi";
                assistant: "assistant";
                direct_note: "direct_note";
                stocktake: "stocktake";
                photo_bill: "photo_bill";
                cash_receipts: "cash_receipts";
                warehouse_documents: "warehouse_documents";
                analytics: "analytics";
                barcode_links: "barcode_links";
                catalog: "catalog";
            }>>;
            is_admin: z.ZodBoolean;
            is_active: z.ZodBoolean;
            has_password: z.ZodBoolean;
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
/**
 * The session has ended.
 */
export declare const zDeleteSessionResponse: z.ZodVoid;
export declare const zBindDeviceBody: z.ZodObject<{
    access_code: z.ZodString;
    name: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
/**
 * The profile with its new location.
 */
export declare const zBindDeviceResponse: z.ZodObject<{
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
            edi: "edi";
            assistant: "assistant";
            direct_note: "direct_note";
            stocktake: "stocktake";
            photo_bill: "photo_bill";
            cash_receipts: "cash_receipts";
            warehouse_documents: "warehouse_documents";
            analytics: "analytics";
            barcode_links: "barcode_links";
            catalog: "catalog";
        }>>;
        is_admin: z.ZodBoolean;
        is_active: z.ZodBoolean;
        has_password: z.ZodBoolean;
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
/**
 * The device is not bound.
 */
export declare const zUnbindDeviceResponse: z.ZodVoid;
/**
 * The profile.
 */
export declare const zGetProfileResponse: z.ZodObject<{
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
            edi: "edi";
            assistant: "assistant";
            direct_note: "direct_note";
            stocktake: "stocktake";
            photo_bill: "photo_bill";
            cash_receipts: "cash_receipts";
            warehouse_documents: "warehouse_documents";
            analytics: "analytics";
            barcode_links: "barcode_links";
            catalog: "catalog";
        }>>;
        is_admin: z.ZodBoolean;
        is_active: z.ZodBoolean;
        has_password: z.ZodBoolean;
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
/**
 * The stores, oldest first.
 */
export declare const zListStoresResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        location_id: z.ZodUUID;
        name: z.ZodString;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zCreateStoreBody: z.ZodObject<{
    name: z.ZodString;
    location_id: z.ZodOptional<z.ZodUUID>;
}, z.core.$strip>;
/**
 * The store.
 */
export declare const zCreateStoreResponse: z.ZodObject<{
    id: z.ZodUUID;
    location_id: z.ZodUUID;
    name: z.ZodString;
}, z.core.$strip>;
export declare const zListAssistantMessagesQuery: z.ZodObject<{
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * A page.
 */
export declare const zListAssistantMessagesResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        role: z.ZodEnum<{
            assistant: "assistant";
            user: "user";
        }>;
        question_id: z.ZodNullable<z.ZodUUID>;
        is_pending: z.ZodBoolean;
        text: z.ZodString;
        attachments: z.ZodArray<z.ZodString>;
        action: z.ZodNullable<z.ZodObject<{
            type: z.ZodEnum<{
                open_report: "open_report";
                draft_document: "draft_document";
                recipe_proposal: "recipe_proposal";
            }>;
            report: z.ZodOptional<z.ZodEnum<{
                sales: "sales";
                purchases_by_item: "purchases_by_item";
                purchases_by_supplier: "purchases_by_supplier";
                stock_balance: "stock_balance";
                product_movement: "product_movement";
                abc: "abc";
            }>>;
            filters: z.ZodOptional<z.ZodObject<{
                from: z.ZodOptional<z.ZodISODate>;
                to: z.ZodOptional<z.ZodISODate>;
                store_id: z.ZodOptional<z.ZodUUID>;
                supplier_id: z.ZodOptional<z.ZodUUID>;
                item_id: z.ZodOptional<z.ZodUUID>;
                category: z.ZodOptional<z.ZodString>;
                basis: z.ZodOptional<z.ZodEnum<{
                    revenue: "revenue";
                    margin: "margin";
                    purchases: "purchases";
                }>>;
            }, z.core.$strip>>;
            list: z.ZodOptional<z.ZodEnum<{
                reorder: "reorder";
                findings: "findings";
            }>>;
            document_id: z.ZodOptional<z.ZodUUID>;
            recipe_id: z.ZodOptional<z.ZodUUID>;
        }, z.core.$strip>>;
        details: z.ZodObject<{
            highlight: z.ZodOptional<z.ZodString>;
            rows: z.ZodOptional<z.ZodArray<z.ZodObject<{
                label: z.ZodString;
                caption: z.ZodOptional<z.ZodString>;
                value: z.ZodString;
            }, z.core.$strip>>>;
            choices: z.ZodOptional<z.ZodArray<z.ZodString>>;
        }, z.core.$strip>;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zSendAssistantMessageBody: z.ZodObject<{
    id: z.ZodOptional<z.ZodUUID>;
    text: z.ZodOptional<z.ZodString>;
    attachment_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
    language: z.ZodOptional<z.ZodEnum<{
        en: "en";
        ru: "ru";
    }>>;
}, z.core.$strip>;
/**
 * The answer. It is pending if the message has attachments.
 */
export declare const zSendAssistantMessageResponse: z.ZodObject<{
    id: z.ZodUUID;
    role: z.ZodEnum<{
        assistant: "assistant";
        user: "user";
    }>;
    question_id: z.ZodNullable<z.ZodUUID>;
    is_pending: z.ZodBoolean;
    text: z.ZodString;
    attachments: z.ZodArray<z.ZodString>;
    action: z.ZodNullable<z.ZodObject<{
        type: z.ZodEnum<{
            open_report: "open_report";
            draft_document: "draft_document";
            recipe_proposal: "recipe_proposal";
        }>;
        report: z.ZodOptional<z.ZodEnum<{
            sales: "sales";
            purchases_by_item: "purchases_by_item";
            purchases_by_supplier: "purchases_by_supplier";
            stock_balance: "stock_balance";
            product_movement: "product_movement";
            abc: "abc";
        }>>;
        filters: z.ZodOptional<z.ZodObject<{
            from: z.ZodOptional<z.ZodISODate>;
            to: z.ZodOptional<z.ZodISODate>;
            store_id: z.ZodOptional<z.ZodUUID>;
            supplier_id: z.ZodOptional<z.ZodUUID>;
            item_id: z.ZodOptional<z.ZodUUID>;
            category: z.ZodOptional<z.ZodString>;
            basis: z.ZodOptional<z.ZodEnum<{
                revenue: "revenue";
                margin: "margin";
                purchases: "purchases";
            }>>;
        }, z.core.$strip>>;
        list: z.ZodOptional<z.ZodEnum<{
            reorder: "reorder";
            findings: "findings";
        }>>;
        document_id: z.ZodOptional<z.ZodUUID>;
        recipe_id: z.ZodOptional<z.ZodUUID>;
    }, z.core.$strip>>;
    details: z.ZodObject<{
        highlight: z.ZodOptional<z.ZodString>;
        rows: z.ZodOptional<z.ZodArray<z.ZodObject<{
            label: z.ZodString;
            caption: z.ZodOptional<z.ZodString>;
            value: z.ZodString;
        }, z.core.$strip>>>;
        choices: z.ZodOptional<z.ZodArray<z.ZodString>>;
    }, z.core.$strip>;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zListNutritionReferencesQuery: z.ZodObject<{
    name: z.ZodString;
}, z.core.$strip>;
/**
 * The closest first.
 */
export declare const zListNutritionReferencesResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        source_id: z.ZodString;
        source_description: z.ZodString;
        name_en: z.ZodString;
        name_ru: z.ZodString;
        nutrition: z.ZodObject<{
            kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        }, z.core.$strip>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zDownloadAttachmentPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The bytes as uploaded.
 */
export declare const zDownloadAttachmentResponse: z.ZodString;
export declare const zUploadAttachmentBody: z.ZodString;
export declare const zUploadAttachmentPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
export declare const zUploadAttachmentQuery: z.ZodObject<{
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    file_name: z.ZodString;
}, z.core.$strip>;
/**
 * The stored file.
 */
export declare const zUploadAttachmentResponse: z.ZodObject<{
    id: z.ZodUUID;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    file_name: z.ZodString;
    content_type: z.ZodString;
    size: z.ZodInt;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zGetAttachmentPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The stored file.
 */
export declare const zGetAttachmentResponse: z.ZodObject<{
    id: z.ZodUUID;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    file_name: z.ZodString;
    content_type: z.ZodString;
    size: z.ZodInt;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zListBarcodeLinksQuery: z.ZodObject<{
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * A page of links.
 */
export declare const zListBarcodeLinksResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        barcode: z.ZodString;
        item_id: z.ZodUUID;
        pack_qty: z.ZodString;
        created_by: z.ZodNullable<z.ZodUUID>;
        author_name: z.ZodString;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zDeleteBarcodeLinkPath: z.ZodObject<{
    barcode: z.ZodString;
}, z.core.$strip>;
/**
 * The link is deleted.
 */
export declare const zDeleteBarcodeLinkResponse: z.ZodVoid;
export declare const zSaveBarcodeLinkBody: z.ZodObject<{
    operation_id: z.ZodOptional<z.ZodUUID>;
    item_id: z.ZodUUID;
    pack_qty: z.ZodString;
    replace: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
export declare const zSaveBarcodeLinkPath: z.ZodObject<{
    barcode: z.ZodString;
}, z.core.$strip>;
/**
 * The link is saved.
 */
export declare const zSaveBarcodeLinkResponse: z.ZodVoid;
export declare const zListCashReceiptsQuery: z.ZodObject<{
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * A page, by default of 50. A duplicate is listed for a day.
 */
export declare const zListCashReceiptsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        fiscal_key: z.ZodString;
        number: z.ZodString;
        sum: z.ZodString;
        issued_at: z.ZodISODateTime;
        status: z.ZodEnum<{
            failed: "failed";
            found: "found";
            fetched: "fetched";
            duplicate: "duplicate";
        }>;
        error: z.ZodNullable<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
        }, z.core.$strip>>;
        is_fetching: z.ZodBoolean;
        can_retry: z.ZodBoolean;
        can_confirm: z.ZodBoolean;
        seller_name: z.ZodString;
        lines: z.ZodArray<z.ZodObject<{
            name: z.ZodString;
            qty: z.ZodString;
            unit: z.ZodString;
            amount: z.ZodString;
            vat_rate: z.ZodNullable<z.ZodString>;
            vat: z.ZodNullable<z.ZodString>;
            gtin: z.ZodString;
        }, z.core.$strip>>;
        document_id: z.ZodNullable<z.ZodUUID>;
        original_document_id: z.ZodNullable<z.ZodUUID>;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zRemoveCashReceiptPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The receipt is removed, now or earlier.
 */
export declare const zRemoveCashReceiptResponse: z.ZodVoid;
export declare const zAddCashReceiptBody: z.ZodObject<{
    payload: z.ZodString;
}, z.core.$strip>;
export declare const zAddCashReceiptPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The receipt.
 */
export declare const zAddCashReceiptResponse: z.ZodObject<{
    id: z.ZodUUID;
    fiscal_key: z.ZodString;
    number: z.ZodString;
    sum: z.ZodString;
    issued_at: z.ZodISODateTime;
    status: z.ZodEnum<{
        failed: "failed";
        found: "found";
        fetched: "fetched";
        duplicate: "duplicate";
    }>;
    error: z.ZodNullable<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
    }, z.core.$strip>>;
    is_fetching: z.ZodBoolean;
    can_retry: z.ZodBoolean;
    can_confirm: z.ZodBoolean;
    seller_name: z.ZodString;
    lines: z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        qty: z.ZodString;
        unit: z.ZodString;
        amount: z.ZodString;
        vat_rate: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        gtin: z.ZodString;
    }, z.core.$strip>>;
    document_id: z.ZodNullable<z.ZodUUID>;
    original_document_id: z.ZodNullable<z.ZodUUID>;
    created_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zRetryCashReceiptPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The request is queued.
 */
export declare const zRetryCashReceiptResponse: z.ZodVoid;
export declare const zConfirmCashReceiptsBody: z.ZodObject<{
    receipts: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        excluded_line_indexes: z.ZodOptional<z.ZodArray<z.ZodInt>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
/**
 * One result for each receipt, in the request's order.
 */
export declare const zConfirmCashReceiptsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        document_id: z.ZodNullable<z.ZodUUID>;
        error: z.ZodNullable<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zListCashReceiptFilesQuery: z.ZodObject<{
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * A page, by default of 50.
 */
export declare const zListCashReceiptFilesResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        file_name: z.ZodString;
        status: z.ZodEnum<{
            failed: "failed";
            queued: "queued";
            running: "running";
            done: "done";
        }>;
        error: z.ZodNullable<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
        }, z.core.$strip>>;
        done_page_count: z.ZodInt;
        page_count: z.ZodInt;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zRemoveCashReceiptFilePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The file is removed, now or earlier.
 */
export declare const zRemoveCashReceiptFileResponse: z.ZodVoid;
export declare const zScanCashReceiptFilePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The search is queued.
 */
export declare const zScanCashReceiptFileResponse: z.ZodVoid;
export declare const zListItemsQuery: z.ZodObject<{
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * A page, by default of 2,000.
 */
export declare const zListItemsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        category: z.ZodString;
        packs: z.ZodArray<z.ZodObject<{
            name: z.ZodString;
            factor: z.ZodString;
        }, z.core.$strip>>;
        nutrition: z.ZodObject<{
            kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        }, z.core.$strip>;
        unit_weight: z.ZodNullable<z.ZodString>;
        min_stock: z.ZodNullable<z.ZodString>;
        marked: z.ZodBoolean;
        is_archived: z.ZodBoolean;
        external_id: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zCreateItemBody: z.ZodObject<{
    id: z.ZodOptional<z.ZodUUID>;
    name: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    category: z.ZodOptional<z.ZodString>;
    packs: z.ZodOptional<z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        factor: z.ZodString;
    }, z.core.$strip>>>;
    nutrition: z.ZodOptional<z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>>;
    unit_weight: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    min_stock: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    marked: z.ZodOptional<z.ZodBoolean>;
    is_archived: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
/**
 * The item. Its id can differ from the request's.
 */
export declare const zCreateItemResponse: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    category: z.ZodString;
    packs: z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        factor: z.ZodString;
    }, z.core.$strip>>;
    nutrition: z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>;
    unit_weight: z.ZodNullable<z.ZodString>;
    min_stock: z.ZodNullable<z.ZodString>;
    marked: z.ZodBoolean;
    is_archived: z.ZodBoolean;
    external_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zUpdateItemBody: z.ZodObject<{
    id: z.ZodOptional<z.ZodUUID>;
    name: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    category: z.ZodOptional<z.ZodString>;
    packs: z.ZodOptional<z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        factor: z.ZodString;
    }, z.core.$strip>>>;
    nutrition: z.ZodOptional<z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>>;
    unit_weight: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    min_stock: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    marked: z.ZodOptional<z.ZodBoolean>;
    is_archived: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
export declare const zUpdateItemPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The item.
 */
export declare const zUpdateItemResponse: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    category: z.ZodString;
    packs: z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        factor: z.ZodString;
    }, z.core.$strip>>;
    nutrition: z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>;
    unit_weight: z.ZodNullable<z.ZodString>;
    min_stock: z.ZodNullable<z.ZodString>;
    marked: z.ZodBoolean;
    is_archived: z.ZodBoolean;
    external_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zListSuppliersQuery: z.ZodObject<{
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * A page, by default of 2,000.
 */
export declare const zListSuppliersResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        tax_id: z.ZodString;
        is_archived: z.ZodBoolean;
        external_id: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zCreateSupplierBody: z.ZodObject<{
    id: z.ZodOptional<z.ZodUUID>;
    name: z.ZodString;
    tax_id: z.ZodOptional<z.ZodString>;
    is_archived: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
/**
 * The supplier. Its id can differ from the request's.
 */
export declare const zCreateSupplierResponse: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    tax_id: z.ZodString;
    is_archived: z.ZodBoolean;
    external_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zUpdateSupplierBody: z.ZodObject<{
    id: z.ZodOptional<z.ZodUUID>;
    name: z.ZodString;
    tax_id: z.ZodOptional<z.ZodString>;
    is_archived: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
export declare const zUpdateSupplierPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The supplier.
 */
export declare const zUpdateSupplierResponse: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    tax_id: z.ZodString;
    is_archived: z.ZodBoolean;
    external_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
/**
 * The connections, without secrets.
 */
export declare const zListConnectionsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        kind: z.ZodEnum<{
            edi: "edi";
            iiko: "iiko";
            marking: "marking";
            tax_service: "tax_service";
        }>;
        is_configured: z.ZodBoolean;
        fields: z.ZodArray<z.ZodObject<{
            name: z.ZodString;
            type: z.ZodEnum<{
                url: "url";
                text: "text";
                secret: "secret";
                flag: "flag";
            }>;
            is_required: z.ZodBoolean;
            value: z.ZodString;
        }, z.core.$strip>>;
        last_error: z.ZodNullable<z.ZodString>;
        last_failure: z.ZodNullable<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
        }, z.core.$strip>>;
        last_used_at: z.ZodNullable<z.ZodISODateTime>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zDeleteConnectionPath: z.ZodObject<{
    kind: z.ZodEnum<{
        edi: "edi";
        iiko: "iiko";
        marking: "marking";
        tax_service: "tax_service";
    }>;
}, z.core.$strip>;
/**
 * The facility has no such connection.
 */
export declare const zDeleteConnectionResponse: z.ZodVoid;
export declare const zSaveConnectionBody: z.ZodObject<{
    values: z.ZodRecord<z.ZodString, z.ZodString>;
}, z.core.$strip>;
export declare const zSaveConnectionPath: z.ZodObject<{
    kind: z.ZodEnum<{
        edi: "edi";
        iiko: "iiko";
        marking: "marking";
        tax_service: "tax_service";
    }>;
}, z.core.$strip>;
/**
 * The connection.
 */
export declare const zSaveConnectionResponse: z.ZodObject<{
    kind: z.ZodEnum<{
        edi: "edi";
        iiko: "iiko";
        marking: "marking";
        tax_service: "tax_service";
    }>;
    is_configured: z.ZodBoolean;
    fields: z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        type: z.ZodEnum<{
            url: "url";
            text: "text";
            secret: "secret";
            flag: "flag";
        }>;
        is_required: z.ZodBoolean;
        value: z.ZodString;
    }, z.core.$strip>>;
    last_error: z.ZodNullable<z.ZodString>;
    last_failure: z.ZodNullable<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
    }, z.core.$strip>>;
    last_used_at: z.ZodNullable<z.ZodISODateTime>;
}, z.core.$strip>;
export declare const zTestConnectionPath: z.ZodObject<{
    kind: z.ZodEnum<{
        edi: "edi";
        iiko: "iiko";
        marking: "marking";
        tax_service: "tax_service";
    }>;
}, z.core.$strip>;
/**
 * The result, also of a failed test.
 */
export declare const zTestConnectionResponse: z.ZodObject<{
    error_code: z.ZodNullable<z.ZodString>;
    error_params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
}, z.core.$strip>;
export declare const zListDocumentsQuery: z.ZodObject<{
    type: z.ZodOptional<z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>>;
    state: z.ZodOptional<z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>>;
    search: z.ZodOptional<z.ZodString>;
    supplier_id: z.ZodOptional<z.ZodUUID>;
    store_id: z.ZodOptional<z.ZodUUID>;
    item_id: z.ZodOptional<z.ZodUUID>;
    from: z.ZodOptional<z.ZodISODate>;
    to: z.ZodOptional<z.ZodISODate>;
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * A page, by default of 50.
 */
export declare const zListDocumentsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        facility_id: z.ZodUUID;
        location_id: z.ZodUUID;
        type: z.ZodEnum<{
            receipt: "receipt";
            cash_purchase: "cash_purchase";
            direct_note: "direct_note";
            transfer: "transfer";
            consumption: "consumption";
            production: "production";
            stocktake: "stocktake";
        }>;
        state: z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>;
        source: z.ZodEnum<{
            photo: "photo";
            edi: "edi";
            qr: "qr";
            voice: "voice";
            scanner: "scanner";
            assistant: "assistant";
            manual: "manual";
        }>;
        section: z.ZodEnum<{
            edi: "edi";
            assistant: "assistant";
            direct_note: "direct_note";
            stocktake: "stocktake";
            photo_bill: "photo_bill";
            cash_receipts: "cash_receipts";
            warehouse_documents: "warehouse_documents";
            analytics: "analytics";
            barcode_links: "barcode_links";
            catalog: "catalog";
        }>;
        version: z.ZodInt;
        number: z.ZodString;
        date: z.ZodISODate;
        occurred_at: z.ZodISODateTime;
        is_time_defaulted: z.ZodBoolean;
        supplier_id: z.ZodNullable<z.ZodUUID>;
        store_from_id: z.ZodNullable<z.ZodUUID>;
        store_to_id: z.ZodNullable<z.ZodUUID>;
        reason: z.ZodNullable<z.ZodEnum<{
            kitchen_use: "kitchen_use";
            sales: "sales";
            spoilage: "spoilage";
            staff_meal: "staff_meal";
            breakage: "breakage";
        }>>;
        recipe_id: z.ZodNullable<z.ZodUUID>;
        portions: z.ZodNullable<z.ZodString>;
        comment: z.ZodString;
        total: z.ZodString;
        vat: z.ZodString;
        printed_total: z.ZodNullable<z.ZodString>;
        printed_vat: z.ZodNullable<z.ZodString>;
        has_total_mismatch: z.ZodBoolean;
        has_vat_mismatch: z.ZodBoolean;
        claim_total: z.ZodString;
        line_count: z.ZodInt;
        unmapped_line_count: z.ZodInt;
        attachment_ids: z.ZodArray<z.ZodUUID>;
        posting_status: z.ZodEnum<{
            unknown: "unknown";
            idle: "idle";
            pending: "pending";
            failed: "failed";
        }>;
        posting_error: z.ZodNullable<z.ZodString>;
        external_id: z.ZodNullable<z.ZodString>;
        created_by: z.ZodNullable<z.ZodUUID>;
        created_at: z.ZodISODateTime;
        updated_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zDeleteDocumentPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
export declare const zDeleteDocumentQuery: z.ZodObject<{
    version: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * The draft is deleted, now or earlier.
 */
export declare const zDeleteDocumentResponse: z.ZodVoid;
export declare const zGetDocumentPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The document.
 */
export declare const zGetDocumentResponse: z.ZodIntersection<z.ZodObject<{
    id: z.ZodUUID;
    facility_id: z.ZodUUID;
    location_id: z.ZodUUID;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    state: z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>;
    source: z.ZodEnum<{
        photo: "photo";
        edi: "edi";
        qr: "qr";
        voice: "voice";
        scanner: "scanner";
        assistant: "assistant";
        manual: "manual";
    }>;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    version: z.ZodInt;
    number: z.ZodString;
    date: z.ZodISODate;
    occurred_at: z.ZodISODateTime;
    is_time_defaulted: z.ZodBoolean;
    supplier_id: z.ZodNullable<z.ZodUUID>;
    store_from_id: z.ZodNullable<z.ZodUUID>;
    store_to_id: z.ZodNullable<z.ZodUUID>;
    reason: z.ZodNullable<z.ZodEnum<{
        kitchen_use: "kitchen_use";
        sales: "sales";
        spoilage: "spoilage";
        staff_meal: "staff_meal";
        breakage: "breakage";
    }>>;
    recipe_id: z.ZodNullable<z.ZodUUID>;
    portions: z.ZodNullable<z.ZodString>;
    comment: z.ZodString;
    total: z.ZodString;
    vat: z.ZodString;
    printed_total: z.ZodNullable<z.ZodString>;
    printed_vat: z.ZodNullable<z.ZodString>;
    has_total_mismatch: z.ZodBoolean;
    has_vat_mismatch: z.ZodBoolean;
    claim_total: z.ZodString;
    line_count: z.ZodInt;
    unmapped_line_count: z.ZodInt;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    posting_status: z.ZodEnum<{
        unknown: "unknown";
        idle: "idle";
        pending: "pending";
        failed: "failed";
    }>;
    posting_error: z.ZodNullable<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
    created_by: z.ZodNullable<z.ZodUUID>;
    created_at: z.ZodISODateTime;
    updated_at: z.ZodISODateTime;
}, z.core.$strip>, z.ZodObject<{
    duplicate_of_id: z.ZodNullable<z.ZodUUID>;
    lines: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodOptional<z.ZodEnum<{
            goods: "goods";
            output: "output";
            ingredient: "ingredient";
            trim_loss: "trim_loss";
        }>>;
        item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        raw_text: z.ZodOptional<z.ZodString>;
        qty: z.ZodString;
        qty_expr: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodString>;
        factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        shortage_reason: z.ZodOptional<z.ZodString>;
        article: z.ZodOptional<z.ZodString>;
        gtin: z.ZodOptional<z.ZodString>;
        confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
        is_verified: z.ZodOptional<z.ZodBoolean>;
        region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
            attachment_id: z.ZodUUID;
            x: z.ZodNumber;
            y: z.ZodNumber;
            width: z.ZodNumber;
            height: z.ZodNumber;
        }, z.core.$strip>>>;
        suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
        vat: z.ZodOptional<z.ZodString>;
        stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        stock_amount: z.ZodOptional<z.ZodString>;
        stock_vat: z.ZodOptional<z.ZodString>;
        claim_amount: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>>;
export declare const zSaveDocumentBody: z.ZodObject<{
    operation_id: z.ZodOptional<z.ZodUUID>;
    version: z.ZodOptional<z.ZodNullable<z.ZodInt>>;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    source: z.ZodOptional<z.ZodEnum<{
        photo: "photo";
        edi: "edi";
        qr: "qr";
        voice: "voice";
        scanner: "scanner";
        assistant: "assistant";
        manual: "manual";
    }>>;
    date: z.ZodISODate;
    occurred_at: z.ZodOptional<z.ZodNullable<z.ZodISODateTime>>;
    is_time_defaulted: z.ZodOptional<z.ZodBoolean>;
    created_at: z.ZodOptional<z.ZodISODateTime>;
    number: z.ZodOptional<z.ZodString>;
    supplier_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
    store_from_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
    store_to_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
    reason: z.ZodOptional<z.ZodNullable<z.ZodEnum<{
        kitchen_use: "kitchen_use";
        sales: "sales";
        spoilage: "spoilage";
        staff_meal: "staff_meal";
        breakage: "breakage";
    }>>>;
    recipe_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
    portions: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    comment: z.ZodOptional<z.ZodString>;
    printed_total: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    attachment_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
    lines: z.ZodOptional<z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodOptional<z.ZodEnum<{
            goods: "goods";
            output: "output";
            ingredient: "ingredient";
            trim_loss: "trim_loss";
        }>>;
        item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        raw_text: z.ZodOptional<z.ZodString>;
        qty: z.ZodString;
        qty_expr: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodString>;
        factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        shortage_reason: z.ZodOptional<z.ZodString>;
        article: z.ZodOptional<z.ZodString>;
        gtin: z.ZodOptional<z.ZodString>;
        confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
        is_verified: z.ZodOptional<z.ZodBoolean>;
        region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
            attachment_id: z.ZodUUID;
            x: z.ZodNumber;
            y: z.ZodNumber;
            width: z.ZodNumber;
            height: z.ZodNumber;
        }, z.core.$strip>>>;
        suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
        vat: z.ZodOptional<z.ZodString>;
        stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        stock_amount: z.ZodOptional<z.ZodString>;
        stock_vat: z.ZodOptional<z.ZodString>;
        claim_amount: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>>;
}, z.core.$strip>;
export declare const zSaveDocumentPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The draft, or the first result of a repeated `operation_id`.
 */
export declare const zSaveDocumentResponse: z.ZodIntersection<z.ZodObject<{
    id: z.ZodUUID;
    facility_id: z.ZodUUID;
    location_id: z.ZodUUID;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    state: z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>;
    source: z.ZodEnum<{
        photo: "photo";
        edi: "edi";
        qr: "qr";
        voice: "voice";
        scanner: "scanner";
        assistant: "assistant";
        manual: "manual";
    }>;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    version: z.ZodInt;
    number: z.ZodString;
    date: z.ZodISODate;
    occurred_at: z.ZodISODateTime;
    is_time_defaulted: z.ZodBoolean;
    supplier_id: z.ZodNullable<z.ZodUUID>;
    store_from_id: z.ZodNullable<z.ZodUUID>;
    store_to_id: z.ZodNullable<z.ZodUUID>;
    reason: z.ZodNullable<z.ZodEnum<{
        kitchen_use: "kitchen_use";
        sales: "sales";
        spoilage: "spoilage";
        staff_meal: "staff_meal";
        breakage: "breakage";
    }>>;
    recipe_id: z.ZodNullable<z.ZodUUID>;
    portions: z.ZodNullable<z.ZodString>;
    comment: z.ZodString;
    total: z.ZodString;
    vat: z.ZodString;
    printed_total: z.ZodNullable<z.ZodString>;
    printed_vat: z.ZodNullable<z.ZodString>;
    has_total_mismatch: z.ZodBoolean;
    has_vat_mismatch: z.ZodBoolean;
    claim_total: z.ZodString;
    line_count: z.ZodInt;
    unmapped_line_count: z.ZodInt;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    posting_status: z.ZodEnum<{
        unknown: "unknown";
        idle: "idle";
        pending: "pending";
        failed: "failed";
    }>;
    posting_error: z.ZodNullable<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
    created_by: z.ZodNullable<z.ZodUUID>;
    created_at: z.ZodISODateTime;
    updated_at: z.ZodISODateTime;
}, z.core.$strip>, z.ZodObject<{
    duplicate_of_id: z.ZodNullable<z.ZodUUID>;
    lines: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodOptional<z.ZodEnum<{
            goods: "goods";
            output: "output";
            ingredient: "ingredient";
            trim_loss: "trim_loss";
        }>>;
        item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        raw_text: z.ZodOptional<z.ZodString>;
        qty: z.ZodString;
        qty_expr: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodString>;
        factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        shortage_reason: z.ZodOptional<z.ZodString>;
        article: z.ZodOptional<z.ZodString>;
        gtin: z.ZodOptional<z.ZodString>;
        confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
        is_verified: z.ZodOptional<z.ZodBoolean>;
        region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
            attachment_id: z.ZodUUID;
            x: z.ZodNumber;
            y: z.ZodNumber;
            width: z.ZodNumber;
            height: z.ZodNumber;
        }, z.core.$strip>>>;
        suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
        vat: z.ZodOptional<z.ZodString>;
        stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        stock_amount: z.ZodOptional<z.ZodString>;
        stock_vat: z.ZodOptional<z.ZodString>;
        claim_amount: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>>;
export declare const zGetDocumentHistoryPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The entries, oldest first.
 */
export declare const zGetDocumentHistoryResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodCoercedBigInt<unknown>;
        action: z.ZodString;
        entity_id: z.ZodUUID;
        employee_id: z.ZodNullable<z.ZodUUID>;
        employee_name: z.ZodNullable<z.ZodString>;
        details: z.ZodRecord<z.ZodString, z.ZodUnknown>;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zLinkDuplicateDocumentBody: z.ZodObject<{
    first_document_id: z.ZodUUID;
    version: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
export declare const zLinkDuplicateDocumentPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The first copy.
 */
export declare const zLinkDuplicateDocumentResponse: z.ZodIntersection<z.ZodObject<{
    id: z.ZodUUID;
    facility_id: z.ZodUUID;
    location_id: z.ZodUUID;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    state: z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>;
    source: z.ZodEnum<{
        photo: "photo";
        edi: "edi";
        qr: "qr";
        voice: "voice";
        scanner: "scanner";
        assistant: "assistant";
        manual: "manual";
    }>;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    version: z.ZodInt;
    number: z.ZodString;
    date: z.ZodISODate;
    occurred_at: z.ZodISODateTime;
    is_time_defaulted: z.ZodBoolean;
    supplier_id: z.ZodNullable<z.ZodUUID>;
    store_from_id: z.ZodNullable<z.ZodUUID>;
    store_to_id: z.ZodNullable<z.ZodUUID>;
    reason: z.ZodNullable<z.ZodEnum<{
        kitchen_use: "kitchen_use";
        sales: "sales";
        spoilage: "spoilage";
        staff_meal: "staff_meal";
        breakage: "breakage";
    }>>;
    recipe_id: z.ZodNullable<z.ZodUUID>;
    portions: z.ZodNullable<z.ZodString>;
    comment: z.ZodString;
    total: z.ZodString;
    vat: z.ZodString;
    printed_total: z.ZodNullable<z.ZodString>;
    printed_vat: z.ZodNullable<z.ZodString>;
    has_total_mismatch: z.ZodBoolean;
    has_vat_mismatch: z.ZodBoolean;
    claim_total: z.ZodString;
    line_count: z.ZodInt;
    unmapped_line_count: z.ZodInt;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    posting_status: z.ZodEnum<{
        unknown: "unknown";
        idle: "idle";
        pending: "pending";
        failed: "failed";
    }>;
    posting_error: z.ZodNullable<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
    created_by: z.ZodNullable<z.ZodUUID>;
    created_at: z.ZodISODateTime;
    updated_at: z.ZodISODateTime;
}, z.core.$strip>, z.ZodObject<{
    duplicate_of_id: z.ZodNullable<z.ZodUUID>;
    lines: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodOptional<z.ZodEnum<{
            goods: "goods";
            output: "output";
            ingredient: "ingredient";
            trim_loss: "trim_loss";
        }>>;
        item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        raw_text: z.ZodOptional<z.ZodString>;
        qty: z.ZodString;
        qty_expr: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodString>;
        factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        shortage_reason: z.ZodOptional<z.ZodString>;
        article: z.ZodOptional<z.ZodString>;
        gtin: z.ZodOptional<z.ZodString>;
        confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
        is_verified: z.ZodOptional<z.ZodBoolean>;
        region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
            attachment_id: z.ZodUUID;
            x: z.ZodNumber;
            y: z.ZodNumber;
            width: z.ZodNumber;
            height: z.ZodNumber;
        }, z.core.$strip>>>;
        suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
        vat: z.ZodOptional<z.ZodString>;
        stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        stock_amount: z.ZodOptional<z.ZodString>;
        stock_vat: z.ZodOptional<z.ZodString>;
        claim_amount: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>>;
/**
 * The state of the connections that feed the inbox.
 */
export declare const zGetEdiInboxResponse: z.ZodObject<{
    is_operator_connected: z.ZodBoolean;
    is_marking_connected: z.ZodBoolean;
    sync_error: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
/**
 * The operator's feed will be read now.
 */
export declare const zSyncEdiInboxResponse: z.ZodVoid;
/**
 * One XML file, or a ZIP archive of them.
 */
export declare const zImportEdiFileBody: z.ZodString;
export declare const zImportEdiFileQuery: z.ZodObject<{
    file_name: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
/**
 * One result for each XML file. A single unreadable file is a problem instead.
 */
export declare const zImportEdiFileResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        file_name: z.ZodString;
        status: z.ZodEnum<{
            failed: "failed";
            duplicate: "duplicate";
            imported: "imported";
            skipped: "skipped";
        }>;
        id: z.ZodOptional<z.ZodUUID>;
        problem: z.ZodOptional<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodRecord<z.ZodString, z.ZodUnknown>;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zSignEdiDocumentsBody: z.ZodObject<{
    ids: z.ZodArray<z.ZodUUID>;
}, z.core.$strip>;
/**
 * A result without a problem is queued; the document shows the operator's verdict later.
 */
export declare const zSignEdiDocumentsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        receipt_id: z.ZodOptional<z.ZodUUID>;
        problem: z.ZodOptional<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodRecord<z.ZodString, z.ZodUnknown>;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zRejectEdiDocumentsBody: z.ZodObject<{
    ids: z.ZodArray<z.ZodUUID>;
    reason: z.ZodString;
}, z.core.$strip>;
/**
 * A result without a problem is queued; the document shows the operator's verdict later.
 */
export declare const zRejectEdiDocumentsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        receipt_id: z.ZodOptional<z.ZodUUID>;
        problem: z.ZodOptional<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodRecord<z.ZodString, z.ZodUnknown>;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zCreateEdiReceiptsBody: z.ZodObject<{
    ids: z.ZodArray<z.ZodUUID>;
}, z.core.$strip>;
/**
 * A result without a problem has the id of its draft receipt.
 */
export declare const zCreateEdiReceiptsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        receipt_id: z.ZodOptional<z.ZodUUID>;
        problem: z.ZodOptional<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodRecord<z.ZodString, z.ZodUnknown>;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zListEdiDocumentsQuery: z.ZodObject<{
    kind: z.ZodOptional<z.ZodEnum<{
        transfer_doc: "transfer_doc";
        transport_waybill: "transport_waybill";
    }>>;
    signature: z.ZodOptional<z.ZodEnum<{
        error: "error";
        awaiting: "awaiting";
        signed: "signed";
        rejected: "rejected";
        not_required: "not_required";
        external: "external";
    }>>;
    has_marked: z.ZodOptional<z.ZodBoolean>;
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * Newest first.
 */
export declare const zListEdiDocumentsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodEnum<{
            transfer_doc: "transfer_doc";
            transport_waybill: "transport_waybill";
        }>;
        form: z.ZodEnum<{
            transfer: "transfer";
            invoice_only: "invoice_only";
            correction: "correction";
            commission_report: "commission_report";
            waybill: "waybill";
        }>;
        number: z.ZodString;
        date: z.ZodISODate;
        revision_number: z.ZodInt;
        supplier_id: z.ZodNullable<z.ZodUUID>;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        currency_code: z.ZodString;
        total: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        line_count: z.ZodInt;
        read_error: z.ZodNullable<z.ZodString>;
        attachment_id: z.ZodUUID;
        signature: z.ZodEnum<{
            error: "error";
            awaiting: "awaiting";
            signed: "signed";
            rejected: "rejected";
            not_required: "not_required";
            external: "external";
        }>;
        signature_error: z.ZodNullable<z.ZodString>;
        pending_action: z.ZodNullable<z.ZodEnum<{
            sign: "sign";
            reject: "reject";
        }>>;
        has_discrepancies: z.ZodBoolean;
        is_revoked: z.ZodBoolean;
        is_superseded: z.ZodBoolean;
        linked_id: z.ZodNullable<z.ZodUUID>;
        linked_number: z.ZodNullable<z.ZodString>;
        receipt_id: z.ZodNullable<z.ZodUUID>;
        receipt_state: z.ZodNullable<z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>>;
        has_short_delivery: z.ZodBoolean;
        has_marked: z.ZodBoolean;
        code_count: z.ZodInt;
        withdrawn_count: z.ZodInt;
        early_withdrawn_count: z.ZodInt;
        unknown_count: z.ZodInt;
        is_checking: z.ZodBoolean;
        check_error: z.ZodNullable<z.ZodString>;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
        answer_refusal: z.ZodNullable<z.ZodString>;
        receipt_refusal: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zGetEdiDocumentPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The document.
 */
export declare const zGetEdiDocumentResponse: z.ZodObject<{
    summary: z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodEnum<{
            transfer_doc: "transfer_doc";
            transport_waybill: "transport_waybill";
        }>;
        form: z.ZodEnum<{
            transfer: "transfer";
            invoice_only: "invoice_only";
            correction: "correction";
            commission_report: "commission_report";
            waybill: "waybill";
        }>;
        number: z.ZodString;
        date: z.ZodISODate;
        revision_number: z.ZodInt;
        supplier_id: z.ZodNullable<z.ZodUUID>;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        currency_code: z.ZodString;
        total: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        line_count: z.ZodInt;
        read_error: z.ZodNullable<z.ZodString>;
        attachment_id: z.ZodUUID;
        signature: z.ZodEnum<{
            error: "error";
            awaiting: "awaiting";
            signed: "signed";
            rejected: "rejected";
            not_required: "not_required";
            external: "external";
        }>;
        signature_error: z.ZodNullable<z.ZodString>;
        pending_action: z.ZodNullable<z.ZodEnum<{
            sign: "sign";
            reject: "reject";
        }>>;
        has_discrepancies: z.ZodBoolean;
        is_revoked: z.ZodBoolean;
        is_superseded: z.ZodBoolean;
        linked_id: z.ZodNullable<z.ZodUUID>;
        linked_number: z.ZodNullable<z.ZodString>;
        receipt_id: z.ZodNullable<z.ZodUUID>;
        receipt_state: z.ZodNullable<z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>>;
        has_short_delivery: z.ZodBoolean;
        has_marked: z.ZodBoolean;
        code_count: z.ZodInt;
        withdrawn_count: z.ZodInt;
        early_withdrawn_count: z.ZodInt;
        unknown_count: z.ZodInt;
        is_checking: z.ZodBoolean;
        check_error: z.ZodNullable<z.ZodString>;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
        answer_refusal: z.ZodNullable<z.ZodString>;
        receipt_refusal: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>;
    content: z.ZodObject<{
        kind: z.ZodEnum<{
            transfer_doc: "transfer_doc";
            transport_waybill: "transport_waybill";
        }>;
        form: z.ZodEnum<{
            transfer: "transfer";
            invoice_only: "invoice_only";
            correction: "correction";
            commission_report: "commission_report";
            waybill: "waybill";
        }>;
        function: z.ZodString;
        file_id: z.ZodString;
        number: z.ZodString;
        date: z.ZodISODate;
        revision_number: z.ZodInt;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        buyer_name: z.ZodString;
        buyer_tax_id: z.ZodString;
        currency_code: z.ZodString;
        is_withdrawing_codes: z.ZodBoolean;
        total: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        lines: z.ZodArray<z.ZodObject<{
            raw_text: z.ZodString;
            article: z.ZodString;
            gtin: z.ZodString;
            unit_code: z.ZodString;
            unit_name: z.ZodString;
            qty: z.ZodNullable<z.ZodString>;
            amount: z.ZodNullable<z.ZodString>;
            vat: z.ZodOptional<z.ZodString>;
            vat_rate: z.ZodOptional<z.ZodString>;
            qty_before: z.ZodOptional<z.ZodString>;
            amount_before: z.ZodOptional<z.ZodString>;
            gross_weight_kg: z.ZodOptional<z.ZodString>;
            marked_qty: z.ZodOptional<z.ZodString>;
            mark_codes: z.ZodArray<z.ZodString>;
        }, z.core.$strip>>;
        references: z.ZodArray<z.ZodObject<{
            number: z.ZodString;
            date: z.ZodOptional<z.ZodISODate>;
            file_id: z.ZodString;
            issuer_tax_id: z.ZodString;
        }, z.core.$strip>>;
        transport: z.ZodOptional<z.ZodObject<{
            carrier_name: z.ZodString;
            vehicle_number: z.ZodString;
            delivery_address: z.ZodString;
        }, z.core.$strip>>;
    }, z.core.$strip>;
    links: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodEnum<{
            transfer_doc: "transfer_doc";
            transport_waybill: "transport_waybill";
        }>;
        form: z.ZodEnum<{
            transfer: "transfer";
            invoice_only: "invoice_only";
            correction: "correction";
            commission_report: "commission_report";
            waybill: "waybill";
        }>;
        number: z.ZodString;
        date: z.ZodISODate;
        revision_number: z.ZodInt;
        supplier_id: z.ZodNullable<z.ZodUUID>;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        currency_code: z.ZodString;
        total: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        line_count: z.ZodInt;
        read_error: z.ZodNullable<z.ZodString>;
        attachment_id: z.ZodUUID;
        signature: z.ZodEnum<{
            error: "error";
            awaiting: "awaiting";
            signed: "signed";
            rejected: "rejected";
            not_required: "not_required";
            external: "external";
        }>;
        signature_error: z.ZodNullable<z.ZodString>;
        pending_action: z.ZodNullable<z.ZodEnum<{
            sign: "sign";
            reject: "reject";
        }>>;
        has_discrepancies: z.ZodBoolean;
        is_revoked: z.ZodBoolean;
        is_superseded: z.ZodBoolean;
        linked_id: z.ZodNullable<z.ZodUUID>;
        linked_number: z.ZodNullable<z.ZodString>;
        receipt_id: z.ZodNullable<z.ZodUUID>;
        receipt_state: z.ZodNullable<z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>>;
        has_short_delivery: z.ZodBoolean;
        has_marked: z.ZodBoolean;
        code_count: z.ZodInt;
        withdrawn_count: z.ZodInt;
        early_withdrawn_count: z.ZodInt;
        unknown_count: z.ZodInt;
        is_checking: z.ZodBoolean;
        check_error: z.ZodNullable<z.ZodString>;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
        answer_refusal: z.ZodNullable<z.ZodString>;
        receipt_refusal: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    suggested_links: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodEnum<{
            transfer_doc: "transfer_doc";
            transport_waybill: "transport_waybill";
        }>;
        form: z.ZodEnum<{
            transfer: "transfer";
            invoice_only: "invoice_only";
            correction: "correction";
            commission_report: "commission_report";
            waybill: "waybill";
        }>;
        number: z.ZodString;
        date: z.ZodISODate;
        revision_number: z.ZodInt;
        supplier_id: z.ZodNullable<z.ZodUUID>;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        currency_code: z.ZodString;
        total: z.ZodNullable<z.ZodString>;
        vat: z.ZodNullable<z.ZodString>;
        line_count: z.ZodInt;
        read_error: z.ZodNullable<z.ZodString>;
        attachment_id: z.ZodUUID;
        signature: z.ZodEnum<{
            error: "error";
            awaiting: "awaiting";
            signed: "signed";
            rejected: "rejected";
            not_required: "not_required";
            external: "external";
        }>;
        signature_error: z.ZodNullable<z.ZodString>;
        pending_action: z.ZodNullable<z.ZodEnum<{
            sign: "sign";
            reject: "reject";
        }>>;
        has_discrepancies: z.ZodBoolean;
        is_revoked: z.ZodBoolean;
        is_superseded: z.ZodBoolean;
        linked_id: z.ZodNullable<z.ZodUUID>;
        linked_number: z.ZodNullable<z.ZodString>;
        receipt_id: z.ZodNullable<z.ZodUUID>;
        receipt_state: z.ZodNullable<z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>>;
        has_short_delivery: z.ZodBoolean;
        has_marked: z.ZodBoolean;
        code_count: z.ZodInt;
        withdrawn_count: z.ZodInt;
        early_withdrawn_count: z.ZodInt;
        unknown_count: z.ZodInt;
        is_checking: z.ZodBoolean;
        check_error: z.ZodNullable<z.ZodString>;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
        answer_refusal: z.ZodNullable<z.ZodString>;
        receipt_refusal: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    last_answer: z.ZodNullable<z.ZodObject<{
        action: z.ZodEnum<{
            sign: "sign";
            reject: "reject";
        }>;
        reason: z.ZodString;
        employee_name: z.ZodString;
        requested_at: z.ZodISODateTime;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zLinkEdiReceiptPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The document is linked to the existing receipt of the same delivery.
 */
export declare const zLinkEdiReceiptResponse: z.ZodVoid;
export declare const zUnlinkEdiDocumentsPath: z.ZodObject<{
    id: z.ZodUUID;
    linked_id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The documents are not linked.
 */
export declare const zUnlinkEdiDocumentsResponse: z.ZodVoid;
export declare const zLinkEdiDocumentsPath: z.ZodObject<{
    id: z.ZodUUID;
    linked_id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The transfer document and the waybill are linked.
 */
export declare const zLinkEdiDocumentsResponse: z.ZodVoid;
export declare const zListMarkCodesPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
export declare const zListMarkCodesQuery: z.ZodObject<{
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * Withdrawn codes first, then unknown ones.
 */
export declare const zListMarkCodesResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        position: z.ZodInt;
        line_index: z.ZodInt;
        kind: z.ZodEnum<{
            unit: "unit";
            package: "package";
            volume: "volume";
        }>;
        code: z.ZodString;
        gtin: z.ZodString;
        qty: z.ZodNullable<z.ZodString>;
        status: z.ZodEnum<{
            unknown: "unknown";
            in_circulation: "in_circulation";
            withdrawn: "withdrawn";
        }>;
        system_status: z.ZodNullable<z.ZodString>;
        withdraw_reason: z.ZodNullable<z.ZodString>;
        is_withdrawn_early: z.ZodBoolean;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zCheckMarkCodesPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The check is queued.
 */
export declare const zCheckMarkCodesResponse: z.ZodVoid;
export declare const zMatchMarkCodeBody: z.ZodObject<{
    code: z.ZodString;
    gtin: z.ZodOptional<z.ZodString>;
}, z.core.$strip>;
export declare const zMatchMarkCodePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * Whether the scanned package belongs to the document.
 */
export declare const zMatchMarkCodeResponse: z.ZodObject<{
    result: z.ZodEnum<{
        listed: "listed";
        counted: "counted";
        other_unit: "other_unit";
        packaged: "packaged";
        absent: "absent";
    }>;
    mark_code: z.ZodOptional<z.ZodObject<{
        position: z.ZodInt;
        line_index: z.ZodInt;
        kind: z.ZodEnum<{
            unit: "unit";
            package: "package";
            volume: "volume";
        }>;
        code: z.ZodString;
        gtin: z.ZodString;
        qty: z.ZodNullable<z.ZodString>;
        status: z.ZodEnum<{
            unknown: "unknown";
            in_circulation: "in_circulation";
            withdrawn: "withdrawn";
        }>;
        system_status: z.ZodNullable<z.ZodString>;
        withdraw_reason: z.ZodNullable<z.ZodString>;
        is_withdrawn_early: z.ZodBoolean;
        checked_at: z.ZodNullable<z.ZodISODateTime>;
    }, z.core.$strip>>;
}, z.core.$strip>;
/**
 * The employees by name.
 */
export declare const zListEmployeesResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        email: z.ZodString;
        role: z.ZodEnum<{
            manager: "manager";
            merchandiser: "merchandiser";
            accountant: "accountant";
        }>;
        sections: z.ZodArray<z.ZodEnum<{
            edi: "edi";
            assistant: "assistant";
            direct_note: "direct_note";
            stocktake: "stocktake";
            photo_bill: "photo_bill";
            cash_receipts: "cash_receipts";
            warehouse_documents: "warehouse_documents";
            analytics: "analytics";
            barcode_links: "barcode_links";
            catalog: "catalog";
        }>>;
        is_admin: z.ZodBoolean;
        is_active: z.ZodBoolean;
        has_password: z.ZodBoolean;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
    default_sections: z.ZodRecord<z.ZodString, z.ZodArray<z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>>>;
}, z.core.$strip>;
export declare const zCreateEmployeeBody: z.ZodObject<{
    name: z.ZodString;
    email: z.ZodString;
    role: z.ZodEnum<{
        manager: "manager";
        merchandiser: "merchandiser";
        accountant: "accountant";
    }>;
    sections: z.ZodOptional<z.ZodArray<z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>>>;
    is_admin: z.ZodOptional<z.ZodBoolean>;
    is_active: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
/**
 * The employee.
 */
export declare const zCreateEmployeeResponse: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    email: z.ZodString;
    role: z.ZodEnum<{
        manager: "manager";
        merchandiser: "merchandiser";
        accountant: "accountant";
    }>;
    sections: z.ZodArray<z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>>;
    is_admin: z.ZodBoolean;
    is_active: z.ZodBoolean;
    has_password: z.ZodBoolean;
}, z.core.$strip>;
export declare const zUpdateEmployeeBody: z.ZodObject<{
    name: z.ZodString;
    email: z.ZodString;
    role: z.ZodEnum<{
        manager: "manager";
        merchandiser: "merchandiser";
        accountant: "accountant";
    }>;
    sections: z.ZodOptional<z.ZodArray<z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>>>;
    is_admin: z.ZodOptional<z.ZodBoolean>;
    is_active: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
export declare const zUpdateEmployeePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The employee.
 */
export declare const zUpdateEmployeeResponse: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
    email: z.ZodString;
    role: z.ZodEnum<{
        manager: "manager";
        merchandiser: "merchandiser";
        accountant: "accountant";
    }>;
    sections: z.ZodArray<z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>>;
    is_admin: z.ZodBoolean;
    is_active: z.ZodBoolean;
    has_password: z.ZodBoolean;
}, z.core.$strip>;
/**
 * The codes without their digits, newest first.
 */
export declare const zListAccessCodesResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        employee_id: z.ZodUUID;
        employee_name: z.ZodString;
        location_name: z.ZodString;
        expires_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zIssueAccessCodeBody: z.ZodObject<{
    employee_id: z.ZodUUID;
    location_id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The code. It cannot be read again.
 */
export declare const zIssueAccessCodeResponse: z.ZodObject<{
    code: z.ZodString;
    expires_at: z.ZodISODateTime;
}, z.core.$strip>;
export declare const zExpireAccessCodePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The code no longer works.
 */
export declare const zExpireAccessCodeResponse: z.ZodVoid;
/**
 * The devices, most recently seen first.
 */
export declare const zListDevicesResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        employee_id: z.ZodUUID;
        employee_name: z.ZodString;
        location_name: z.ZodString;
        last_seen_at: z.ZodISODateTime;
        is_current: z.ZodBoolean;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zRevokeDevicePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The device has no access.
 */
export declare const zRevokeDeviceResponse: z.ZodVoid;
export declare const zUpdateFacilityBody: z.ZodObject<{
    name: z.ZodString;
    opens_at: z.ZodString;
    closes_at: z.ZodString;
    weight_barcode_layout: z.ZodObject<{
        prefixes: z.ZodArray<z.ZodString>;
        item_digits: z.ZodInt;
        weight_decimals: z.ZodInt;
    }, z.core.$strip>;
}, z.core.$strip>;
/**
 * The facility.
 */
export declare const zUpdateFacilityResponse: z.ZodObject<{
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
/**
 * The progress.
 */
export declare const zGetSetupProgressResponse: z.ZodObject<{
    has_stores: z.ZodBoolean;
    has_items: z.ZodBoolean;
    has_colleagues: z.ZodBoolean;
    has_stock_history: z.ZodBoolean;
}, z.core.$strip>;
/**
 * The locations, oldest first.
 */
export declare const zListLocationsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        name: z.ZodString;
        stores: z.ZodArray<z.ZodObject<{
            id: z.ZodUUID;
            name: z.ZodString;
            is_external: z.ZodBoolean;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zCreateLocationBody: z.ZodObject<{
    name: z.ZodString;
}, z.core.$strip>;
/**
 * The location.
 */
export declare const zCreateLocationResponse: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
}, z.core.$strip>;
export declare const zRenameLocationBody: z.ZodObject<{
    name: z.ZodString;
}, z.core.$strip>;
export declare const zRenameLocationPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The location.
 */
export declare const zRenameLocationResponse: z.ZodObject<{
    id: z.ZodUUID;
    name: z.ZodString;
}, z.core.$strip>;
export declare const zRenameStoreBody: z.ZodObject<{
    name: z.ZodString;
}, z.core.$strip>;
export declare const zRenameStorePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The store.
 */
export declare const zRenameStoreResponse: z.ZodObject<{
    id: z.ZodUUID;
    location_id: z.ZodUUID;
    name: z.ZodString;
}, z.core.$strip>;
export declare const zListAuditLogQuery: z.ZodObject<{
    category: z.ZodOptional<z.ZodEnum<{
        administration: "administration";
        records: "records";
    }>>;
    employee_id: z.ZodOptional<z.ZodUUID>;
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * A page of entries, newest first.
 */
export declare const zListAuditLogResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodCoercedBigInt<unknown>;
        action: z.ZodString;
        entity_id: z.ZodUUID;
        entity_name: z.ZodNullable<z.ZodString>;
        employee_name: z.ZodNullable<z.ZodString>;
        details: z.ZodRecord<z.ZodString, z.ZodUnknown>;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zListFindingsQuery: z.ZodObject<{
    allow_stale: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
/**
 * The largest amount first.
 */
export declare const zListFindingsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodEnum<{
            idle_stock: "idle_stock";
            writeoff_mismatch: "writeoff_mismatch";
            price_rise: "price_rise";
        }>;
        status: z.ZodEnum<{
            open: "open";
            dismissed: "dismissed";
            resolved: "resolved";
        }>;
        item_id: z.ZodUUID;
        item_name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        store_id: z.ZodOptional<z.ZodUUID>;
        amount: z.ZodString;
        detail: z.ZodObject<{
            from: z.ZodISODate;
            to: z.ZodISODate;
            percent: z.ZodOptional<z.ZodString>;
            price: z.ZodOptional<z.ZodString>;
            average_price: z.ZodOptional<z.ZodString>;
            supplier_name: z.ZodOptional<z.ZodString>;
            cheaper_supplier_name: z.ZodOptional<z.ZodString>;
            cheaper_price: z.ZodOptional<z.ZodString>;
            actual_qty: z.ZodOptional<z.ZodString>;
            norm_qty: z.ZodOptional<z.ZodString>;
            qty: z.ZodOptional<z.ZodString>;
            idle_day_count: z.ZodOptional<z.ZodInt>;
            store_name: z.ZodOptional<z.ZodString>;
            target_store_id: z.ZodOptional<z.ZodUUID>;
            target_store_name: z.ZodOptional<z.ZodString>;
        }, z.core.$strip>;
        suggestion: z.ZodEnum<{
            compare_suppliers: "compare_suppliers";
            view_movement: "view_movement";
            draft_transfer: "draft_transfer";
        }>;
        documents: z.ZodArray<z.ZodObject<{
            id: z.ZodUUID;
            type: z.ZodEnum<{
                receipt: "receipt";
                cash_purchase: "cash_purchase";
                direct_note: "direct_note";
                transfer: "transfer";
                consumption: "consumption";
                production: "production";
                stocktake: "stocktake";
            }>;
            number: z.ZodString;
            date: z.ZodISODate;
        }, z.core.$strip>>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zSetFindingDismissalBody: z.ZodObject<{
    is_dismissed: z.ZodBoolean;
}, z.core.$strip>;
export declare const zSetFindingDismissalPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The status is stored.
 */
export declare const zSetFindingDismissalResponse: z.ZodVoid;
/**
 * One row per item that was bought in those days.
 */
export declare const zListAveragePricesResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        average_price: z.ZodString;
        max_price: z.ZodString;
    }, z.core.$strip>>;
}, z.core.$strip>;
/**
 * The counters.
 */
export declare const zGetHomeResponse: z.ZodObject<{
    draft_documents: z.ZodInt;
    open_stocktakes: z.ZodInt;
    unsigned_edi_documents: z.ZodInt;
}, z.core.$strip>;
export declare const zImportSalesBody: z.ZodString;
export declare const zImportSalesQuery: z.ZodObject<{
    store_id: z.ZodUUID;
    is_preview: z.ZodOptional<z.ZodBoolean>;
    skip_invalid_rows: z.ZodOptional<z.ZodBoolean>;
    decimal_mark: z.ZodOptional<z.ZodEnum<{
        point: "point";
        comma: "comma";
    }>>;
    date_order: z.ZodOptional<z.ZodEnum<{
        day_first: "day_first";
        month_first: "month_first";
    }>>;
    confirm_negative_stock: z.ZodOptional<z.ZodBoolean>;
}, z.core.$strip>;
/**
 * What was saved, or what would be.
 */
export declare const zImportSalesResponse: z.ZodObject<{
    row_count: z.ZodInt;
    invalid_row_count: z.ZodInt;
    problems: z.ZodArray<z.ZodObject<{
        row_number: z.ZodInt;
        column: z.ZodString;
        code: z.ZodString;
        value: z.ZodString;
        suggestion: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
    sample: z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        date: z.ZodOptional<z.ZodISODate>;
        qty: z.ZodString;
        amount: z.ZodString;
    }, z.core.$strip>>;
    amount: z.ZodString;
    item_count: z.ZodInt;
    new_item_count: z.ZodInt;
    day_count: z.ZodInt;
    replaced_day_count: z.ZodInt;
    from: z.ZodOptional<z.ZodISODate>;
    to: z.ZodOptional<z.ZodISODate>;
    names_without_recipe: z.ZodArray<z.ZodString>;
}, z.core.$strip>;
export declare const zImportItemsBody: z.ZodString;
export declare const zImportItemsQuery: z.ZodObject<{
    store_id: z.ZodUUID;
    is_preview: z.ZodOptional<z.ZodBoolean>;
    skip_invalid_rows: z.ZodOptional<z.ZodBoolean>;
    decimal_mark: z.ZodOptional<z.ZodEnum<{
        point: "point";
        comma: "comma";
    }>>;
    date: z.ZodOptional<z.ZodISODate>;
}, z.core.$strip>;
/**
 * What was saved, or what would be.
 */
export declare const zImportItemsResponse: z.ZodObject<{
    row_count: z.ZodInt;
    invalid_row_count: z.ZodInt;
    problems: z.ZodArray<z.ZodObject<{
        row_number: z.ZodInt;
        column: z.ZodString;
        code: z.ZodString;
        value: z.ZodString;
        suggestion: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
    sample: z.ZodArray<z.ZodObject<{
        name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        date: z.ZodOptional<z.ZodISODate>;
        qty: z.ZodString;
        amount: z.ZodString;
    }, z.core.$strip>>;
    amount: z.ZodString;
    item_count: z.ZodInt;
    new_item_count: z.ZodInt;
    day_count: z.ZodInt;
    replaced_day_count: z.ZodInt;
    from: z.ZodOptional<z.ZodISODate>;
    to: z.ZodOptional<z.ZodISODate>;
    names_without_recipe: z.ZodArray<z.ZodString>;
}, z.core.$strip>;
/**
 * The state. A standalone facility gets 409 `connection_not_configured`.
 */
export declare const zGetInventorySyncResponse: z.ZodObject<{
    synced_at: z.ZodNullable<z.ZodISODateTime>;
    is_running: z.ZodBoolean;
    progress_percent: z.ZodNullable<z.ZodInt>;
    error_code: z.ZodNullable<z.ZodEnum<{
        inventory_system_unavailable: "inventory_system_unavailable";
        inventory_system_no_licence: "inventory_system_no_licence";
        inventory_system_login_refused: "inventory_system_login_refused";
        inventory_system_refused: "inventory_system_refused";
        inventory_system_not_mapped: "inventory_system_not_mapped";
        inventory_system_failed: "inventory_system_failed";
    }>>;
    error_text: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
/**
 * The state, with `is_running` set.
 */
export declare const zRequestInventorySyncResponse: z.ZodObject<{
    synced_at: z.ZodNullable<z.ZodISODateTime>;
    is_running: z.ZodBoolean;
    progress_percent: z.ZodNullable<z.ZodInt>;
    error_code: z.ZodNullable<z.ZodEnum<{
        inventory_system_unavailable: "inventory_system_unavailable";
        inventory_system_no_licence: "inventory_system_no_licence";
        inventory_system_login_refused: "inventory_system_login_refused";
        inventory_system_refused: "inventory_system_refused";
        inventory_system_not_mapped: "inventory_system_not_mapped";
        inventory_system_failed: "inventory_system_failed";
    }>>;
    error_text: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
/**
 * The choices. A failure is a 409 whose code is an `InventoryErrorCode`, with the parameter `text`.
 */
export declare const zTestInventorySystemResponse: z.ZodObject<{
    departments: z.ZodArray<z.ZodObject<{
        id: z.ZodString;
        name: z.ZodString;
    }, z.core.$strip>>;
    accounts: z.ZodArray<z.ZodObject<{
        id: z.ZodString;
        name: z.ZodString;
    }, z.core.$strip>>;
    can_unpost: z.ZodBoolean;
    unpost_error_code: z.ZodNullable<z.ZodEnum<{
        inventory_system_unavailable: "inventory_system_unavailable";
        inventory_system_no_licence: "inventory_system_no_licence";
        inventory_system_login_refused: "inventory_system_login_refused";
        inventory_system_refused: "inventory_system_refused";
        inventory_system_not_mapped: "inventory_system_not_mapped";
        inventory_system_failed: "inventory_system_failed";
    }>>;
}, z.core.$strip>;
/**
 * The settings, with every location.
 */
export declare const zGetInventorySettingsResponse: z.ZodObject<{
    departments: z.ZodArray<z.ZodObject<{
        location_id: z.ZodUUID;
        location_name: z.ZodOptional<z.ZodString>;
        department_id: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    writeoff_account_id: z.ZodNullable<z.ZodString>;
    default_supplier_id: z.ZodNullable<z.ZodUUID>;
}, z.core.$strip>;
export declare const zSaveInventorySettingsBody: z.ZodObject<{
    departments: z.ZodArray<z.ZodObject<{
        location_id: z.ZodUUID;
        location_name: z.ZodOptional<z.ZodString>;
        department_id: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    writeoff_account_id: z.ZodNullable<z.ZodString>;
    default_supplier_id: z.ZodNullable<z.ZodUUID>;
}, z.core.$strip>;
/**
 * The saved settings.
 */
export declare const zSaveInventorySettingsResponse: z.ZodObject<{
    departments: z.ZodArray<z.ZodObject<{
        location_id: z.ZodUUID;
        location_name: z.ZodOptional<z.ZodString>;
        department_id: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    writeoff_account_id: z.ZodNullable<z.ZodString>;
    default_supplier_id: z.ZodNullable<z.ZodUUID>;
}, z.core.$strip>;
export declare const zConfirmPostingOutcomeBody: z.ZodObject<{
    is_posted: z.ZodBoolean;
    version: z.ZodInt;
}, z.core.$strip>;
export declare const zConfirmPostingOutcomePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The settled document.
 */
export declare const zConfirmPostingOutcomeResponse: z.ZodIntersection<z.ZodObject<{
    id: z.ZodUUID;
    facility_id: z.ZodUUID;
    location_id: z.ZodUUID;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    state: z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>;
    source: z.ZodEnum<{
        photo: "photo";
        edi: "edi";
        qr: "qr";
        voice: "voice";
        scanner: "scanner";
        assistant: "assistant";
        manual: "manual";
    }>;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    version: z.ZodInt;
    number: z.ZodString;
    date: z.ZodISODate;
    occurred_at: z.ZodISODateTime;
    is_time_defaulted: z.ZodBoolean;
    supplier_id: z.ZodNullable<z.ZodUUID>;
    store_from_id: z.ZodNullable<z.ZodUUID>;
    store_to_id: z.ZodNullable<z.ZodUUID>;
    reason: z.ZodNullable<z.ZodEnum<{
        kitchen_use: "kitchen_use";
        sales: "sales";
        spoilage: "spoilage";
        staff_meal: "staff_meal";
        breakage: "breakage";
    }>>;
    recipe_id: z.ZodNullable<z.ZodUUID>;
    portions: z.ZodNullable<z.ZodString>;
    comment: z.ZodString;
    total: z.ZodString;
    vat: z.ZodString;
    printed_total: z.ZodNullable<z.ZodString>;
    printed_vat: z.ZodNullable<z.ZodString>;
    has_total_mismatch: z.ZodBoolean;
    has_vat_mismatch: z.ZodBoolean;
    claim_total: z.ZodString;
    line_count: z.ZodInt;
    unmapped_line_count: z.ZodInt;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    posting_status: z.ZodEnum<{
        unknown: "unknown";
        idle: "idle";
        pending: "pending";
        failed: "failed";
    }>;
    posting_error: z.ZodNullable<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
    created_by: z.ZodNullable<z.ZodUUID>;
    created_at: z.ZodISODateTime;
    updated_at: z.ZodISODateTime;
}, z.core.$strip>, z.ZodObject<{
    duplicate_of_id: z.ZodNullable<z.ZodUUID>;
    lines: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodOptional<z.ZodEnum<{
            goods: "goods";
            output: "output";
            ingredient: "ingredient";
            trim_loss: "trim_loss";
        }>>;
        item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        raw_text: z.ZodOptional<z.ZodString>;
        qty: z.ZodString;
        qty_expr: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodString>;
        factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        shortage_reason: z.ZodOptional<z.ZodString>;
        article: z.ZodOptional<z.ZodString>;
        gtin: z.ZodOptional<z.ZodString>;
        confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
        is_verified: z.ZodOptional<z.ZodBoolean>;
        region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
            attachment_id: z.ZodUUID;
            x: z.ZodNumber;
            y: z.ZodNumber;
            width: z.ZodNumber;
            height: z.ZodNumber;
        }, z.core.$strip>>>;
        suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
        vat: z.ZodOptional<z.ZodString>;
        stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        stock_amount: z.ZodOptional<z.ZodString>;
        stock_vat: z.ZodOptional<z.ZodString>;
        claim_amount: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>>;
export declare const zChangePasswordBody: z.ZodObject<{
    current_password: z.ZodString;
    new_password: z.ZodString;
}, z.core.$strip>;
/**
 * The password is changed.
 */
export declare const zChangePasswordResponse: z.ZodVoid;
export declare const zIssuePasswordCodeBody: z.ZodObject<{
    language: z.ZodEnum<{
        en: "en";
        ru: "ru";
    }>;
}, z.core.$strip>;
export declare const zIssuePasswordCodePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The code. It cannot be read again.
 */
export declare const zIssuePasswordCodeResponse: z.ZodObject<{
    code: z.ZodString;
    expires_at: z.ZodISODateTime;
    mail_status: z.ZodEnum<{
        failed: "failed";
        sent: "sent";
        not_configured: "not_configured";
    }>;
}, z.core.$strip>;
export declare const zRequestPasswordResetBody: z.ZodObject<{
    email: z.ZodString;
    language: z.ZodEnum<{
        en: "en";
        ru: "ru";
    }>;
}, z.core.$strip>;
/**
 * The request is accepted, whether or not the email is an employee's.
 */
export declare const zRequestPasswordResetResponse: z.ZodVoid;
export declare const zResetPasswordBody: z.ZodObject<{
    email: z.ZodString;
    code: z.ZodString;
    new_password: z.ZodString;
}, z.core.$strip>;
/**
 * The password is set.
 */
export declare const zResetPasswordResponse: z.ZodVoid;
export declare const zListPhotoBillsQuery: z.ZodObject<{
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * A page, by default of 50.
 */
export declare const zListPhotoBillsResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        status: z.ZodEnum<{
            failed: "failed";
            queued: "queued";
            running: "running";
            done: "done";
        }>;
        error: z.ZodNullable<z.ZodObject<{
            code: z.ZodString;
            params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
        }, z.core.$strip>>;
        attachment_ids: z.ZodArray<z.ZodUUID>;
        done_page_count: z.ZodInt;
        page_count: z.ZodInt;
        supplier_name: z.ZodString;
        supplier_tax_id: z.ZodString;
        number: z.ZodString;
        line_sum: z.ZodNullable<z.ZodString>;
        is_saved: z.ZodBoolean;
        created_at: z.ZodISODateTime;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zDeletePhotoBillPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The bill is discarded, now or earlier.
 */
export declare const zDeletePhotoBillResponse: z.ZodVoid;
export declare const zGetPhotoBillPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The bill.
 */
export declare const zGetPhotoBillResponse: z.ZodIntersection<z.ZodObject<{
    id: z.ZodUUID;
    status: z.ZodEnum<{
        failed: "failed";
        queued: "queued";
        running: "running";
        done: "done";
    }>;
    error: z.ZodNullable<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
    }, z.core.$strip>>;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    done_page_count: z.ZodInt;
    page_count: z.ZodInt;
    supplier_name: z.ZodString;
    supplier_tax_id: z.ZodString;
    number: z.ZodString;
    line_sum: z.ZodNullable<z.ZodString>;
    is_saved: z.ZodBoolean;
    created_at: z.ZodISODateTime;
}, z.core.$strip>, z.ZodObject<{
    result: z.ZodOptional<z.ZodObject<{
        draft: z.ZodObject<{
            operation_id: z.ZodOptional<z.ZodUUID>;
            version: z.ZodOptional<z.ZodNullable<z.ZodInt>>;
            type: z.ZodEnum<{
                receipt: "receipt";
                cash_purchase: "cash_purchase";
                direct_note: "direct_note";
                transfer: "transfer";
                consumption: "consumption";
                production: "production";
                stocktake: "stocktake";
            }>;
            source: z.ZodOptional<z.ZodEnum<{
                photo: "photo";
                edi: "edi";
                qr: "qr";
                voice: "voice";
                scanner: "scanner";
                assistant: "assistant";
                manual: "manual";
            }>>;
            date: z.ZodISODate;
            occurred_at: z.ZodOptional<z.ZodNullable<z.ZodISODateTime>>;
            is_time_defaulted: z.ZodOptional<z.ZodBoolean>;
            created_at: z.ZodOptional<z.ZodISODateTime>;
            number: z.ZodOptional<z.ZodString>;
            supplier_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            store_from_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            store_to_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            reason: z.ZodOptional<z.ZodNullable<z.ZodEnum<{
                kitchen_use: "kitchen_use";
                sales: "sales";
                spoilage: "spoilage";
                staff_meal: "staff_meal";
                breakage: "breakage";
            }>>>;
            recipe_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            portions: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            comment: z.ZodOptional<z.ZodString>;
            printed_total: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            attachment_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
            lines: z.ZodOptional<z.ZodArray<z.ZodObject<{
                id: z.ZodUUID;
                kind: z.ZodOptional<z.ZodEnum<{
                    goods: "goods";
                    output: "output";
                    ingredient: "ingredient";
                    trim_loss: "trim_loss";
                }>>;
                item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
                raw_text: z.ZodOptional<z.ZodString>;
                qty: z.ZodString;
                qty_expr: z.ZodOptional<z.ZodString>;
                unit: z.ZodOptional<z.ZodString>;
                factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                shortage_reason: z.ZodOptional<z.ZodString>;
                article: z.ZodOptional<z.ZodString>;
                gtin: z.ZodOptional<z.ZodString>;
                confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
                is_verified: z.ZodOptional<z.ZodBoolean>;
                region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
                    attachment_id: z.ZodUUID;
                    x: z.ZodNumber;
                    y: z.ZodNumber;
                    width: z.ZodNumber;
                    height: z.ZodNumber;
                }, z.core.$strip>>>;
                suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
                vat: z.ZodOptional<z.ZodString>;
                stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                stock_amount: z.ZodOptional<z.ZodString>;
                stock_vat: z.ZodOptional<z.ZodString>;
                claim_amount: z.ZodOptional<z.ZodString>;
            }, z.core.$strip>>>;
        }, z.core.$strip>;
        readings: z.ZodArray<z.ZodObject<{
            line_id: z.ZodUUID;
            has_arithmetic_error: z.ZodBoolean;
            derived_fields: z.ZodArray<z.ZodString>;
            repaired_fields: z.ZodArray<z.ZodString>;
            crop_aspect_ratio: z.ZodOptional<z.ZodNumber>;
        }, z.core.$strip>>;
        has_date: z.ZodBoolean;
        skipped_pages: z.ZodArray<z.ZodInt>;
        unreadable_pages: z.ZodArray<z.ZodInt>;
        duplicate_of_id: z.ZodNullable<z.ZodUUID>;
        thumbnail_id: z.ZodOptional<z.ZodUUID>;
    }, z.core.$strip>>;
}, z.core.$strip>>;
export declare const zSavePhotoBillBody: z.ZodObject<{
    attachment_ids: z.ZodArray<z.ZodUUID>;
}, z.core.$strip>;
export declare const zSavePhotoBillPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The bill.
 */
export declare const zSavePhotoBillResponse: z.ZodIntersection<z.ZodObject<{
    id: z.ZodUUID;
    status: z.ZodEnum<{
        failed: "failed";
        queued: "queued";
        running: "running";
        done: "done";
    }>;
    error: z.ZodNullable<z.ZodObject<{
        code: z.ZodString;
        params: z.ZodOptional<z.ZodRecord<z.ZodString, z.ZodUnknown>>;
    }, z.core.$strip>>;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    done_page_count: z.ZodInt;
    page_count: z.ZodInt;
    supplier_name: z.ZodString;
    supplier_tax_id: z.ZodString;
    number: z.ZodString;
    line_sum: z.ZodNullable<z.ZodString>;
    is_saved: z.ZodBoolean;
    created_at: z.ZodISODateTime;
}, z.core.$strip>, z.ZodObject<{
    result: z.ZodOptional<z.ZodObject<{
        draft: z.ZodObject<{
            operation_id: z.ZodOptional<z.ZodUUID>;
            version: z.ZodOptional<z.ZodNullable<z.ZodInt>>;
            type: z.ZodEnum<{
                receipt: "receipt";
                cash_purchase: "cash_purchase";
                direct_note: "direct_note";
                transfer: "transfer";
                consumption: "consumption";
                production: "production";
                stocktake: "stocktake";
            }>;
            source: z.ZodOptional<z.ZodEnum<{
                photo: "photo";
                edi: "edi";
                qr: "qr";
                voice: "voice";
                scanner: "scanner";
                assistant: "assistant";
                manual: "manual";
            }>>;
            date: z.ZodISODate;
            occurred_at: z.ZodOptional<z.ZodNullable<z.ZodISODateTime>>;
            is_time_defaulted: z.ZodOptional<z.ZodBoolean>;
            created_at: z.ZodOptional<z.ZodISODateTime>;
            number: z.ZodOptional<z.ZodString>;
            supplier_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            store_from_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            store_to_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            reason: z.ZodOptional<z.ZodNullable<z.ZodEnum<{
                kitchen_use: "kitchen_use";
                sales: "sales";
                spoilage: "spoilage";
                staff_meal: "staff_meal";
                breakage: "breakage";
            }>>>;
            recipe_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
            portions: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            comment: z.ZodOptional<z.ZodString>;
            printed_total: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            attachment_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
            lines: z.ZodOptional<z.ZodArray<z.ZodObject<{
                id: z.ZodUUID;
                kind: z.ZodOptional<z.ZodEnum<{
                    goods: "goods";
                    output: "output";
                    ingredient: "ingredient";
                    trim_loss: "trim_loss";
                }>>;
                item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
                raw_text: z.ZodOptional<z.ZodString>;
                qty: z.ZodString;
                qty_expr: z.ZodOptional<z.ZodString>;
                unit: z.ZodOptional<z.ZodString>;
                factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                shortage_reason: z.ZodOptional<z.ZodString>;
                article: z.ZodOptional<z.ZodString>;
                gtin: z.ZodOptional<z.ZodString>;
                confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
                is_verified: z.ZodOptional<z.ZodBoolean>;
                region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
                    attachment_id: z.ZodUUID;
                    x: z.ZodNumber;
                    y: z.ZodNumber;
                    width: z.ZodNumber;
                    height: z.ZodNumber;
                }, z.core.$strip>>>;
                suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
                vat: z.ZodOptional<z.ZodString>;
                stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
                stock_amount: z.ZodOptional<z.ZodString>;
                stock_vat: z.ZodOptional<z.ZodString>;
                claim_amount: z.ZodOptional<z.ZodString>;
            }, z.core.$strip>>>;
        }, z.core.$strip>;
        readings: z.ZodArray<z.ZodObject<{
            line_id: z.ZodUUID;
            has_arithmetic_error: z.ZodBoolean;
            derived_fields: z.ZodArray<z.ZodString>;
            repaired_fields: z.ZodArray<z.ZodString>;
            crop_aspect_ratio: z.ZodOptional<z.ZodNumber>;
        }, z.core.$strip>>;
        has_date: z.ZodBoolean;
        skipped_pages: z.ZodArray<z.ZodInt>;
        unreadable_pages: z.ZodArray<z.ZodInt>;
        duplicate_of_id: z.ZodNullable<z.ZodUUID>;
        thumbnail_id: z.ZodOptional<z.ZodUUID>;
    }, z.core.$strip>>;
}, z.core.$strip>>;
export declare const zRetryPhotoBillPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The bill is queued, unless it had not failed.
 */
export declare const zRetryPhotoBillResponse: z.ZodVoid;
export declare const zLinkPhotoBillPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The pages are attached.
 */
export declare const zLinkPhotoBillResponse: z.ZodVoid;
export declare const zGetPhotoBillCropPath: z.ZodObject<{
    id: z.ZodUUID;
    line_id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The upright row.
 */
export declare const zGetPhotoBillCropResponse: z.ZodString;
export declare const zPostDocumentBody: z.ZodObject<{
    operation_id: z.ZodOptional<z.ZodUUID>;
    version: z.ZodOptional<z.ZodInt>;
    confirm_negative_stock: z.ZodOptional<z.ZodBoolean>;
    count_order: z.ZodOptional<z.ZodEnum<{
        before: "before";
        after: "after";
    }>>;
}, z.core.$strip>;
export declare const zPostDocumentPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The posted document.
 */
export declare const zPostDocumentResponse: z.ZodIntersection<z.ZodObject<{
    id: z.ZodUUID;
    facility_id: z.ZodUUID;
    location_id: z.ZodUUID;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    state: z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>;
    source: z.ZodEnum<{
        photo: "photo";
        edi: "edi";
        qr: "qr";
        voice: "voice";
        scanner: "scanner";
        assistant: "assistant";
        manual: "manual";
    }>;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    version: z.ZodInt;
    number: z.ZodString;
    date: z.ZodISODate;
    occurred_at: z.ZodISODateTime;
    is_time_defaulted: z.ZodBoolean;
    supplier_id: z.ZodNullable<z.ZodUUID>;
    store_from_id: z.ZodNullable<z.ZodUUID>;
    store_to_id: z.ZodNullable<z.ZodUUID>;
    reason: z.ZodNullable<z.ZodEnum<{
        kitchen_use: "kitchen_use";
        sales: "sales";
        spoilage: "spoilage";
        staff_meal: "staff_meal";
        breakage: "breakage";
    }>>;
    recipe_id: z.ZodNullable<z.ZodUUID>;
    portions: z.ZodNullable<z.ZodString>;
    comment: z.ZodString;
    total: z.ZodString;
    vat: z.ZodString;
    printed_total: z.ZodNullable<z.ZodString>;
    printed_vat: z.ZodNullable<z.ZodString>;
    has_total_mismatch: z.ZodBoolean;
    has_vat_mismatch: z.ZodBoolean;
    claim_total: z.ZodString;
    line_count: z.ZodInt;
    unmapped_line_count: z.ZodInt;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    posting_status: z.ZodEnum<{
        unknown: "unknown";
        idle: "idle";
        pending: "pending";
        failed: "failed";
    }>;
    posting_error: z.ZodNullable<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
    created_by: z.ZodNullable<z.ZodUUID>;
    created_at: z.ZodISODateTime;
    updated_at: z.ZodISODateTime;
}, z.core.$strip>, z.ZodObject<{
    duplicate_of_id: z.ZodNullable<z.ZodUUID>;
    lines: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodOptional<z.ZodEnum<{
            goods: "goods";
            output: "output";
            ingredient: "ingredient";
            trim_loss: "trim_loss";
        }>>;
        item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        raw_text: z.ZodOptional<z.ZodString>;
        qty: z.ZodString;
        qty_expr: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodString>;
        factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        shortage_reason: z.ZodOptional<z.ZodString>;
        article: z.ZodOptional<z.ZodString>;
        gtin: z.ZodOptional<z.ZodString>;
        confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
        is_verified: z.ZodOptional<z.ZodBoolean>;
        region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
            attachment_id: z.ZodUUID;
            x: z.ZodNumber;
            y: z.ZodNumber;
            width: z.ZodNumber;
            height: z.ZodNumber;
        }, z.core.$strip>>>;
        suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
        vat: z.ZodOptional<z.ZodString>;
        stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        stock_amount: z.ZodOptional<z.ZodString>;
        stock_vat: z.ZodOptional<z.ZodString>;
        claim_amount: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>>;
export declare const zCancelDocumentBody: z.ZodObject<{
    operation_id: z.ZodOptional<z.ZodUUID>;
    version: z.ZodOptional<z.ZodInt>;
    confirm_negative_stock: z.ZodOptional<z.ZodBoolean>;
    count_order: z.ZodOptional<z.ZodEnum<{
        before: "before";
        after: "after";
    }>>;
}, z.core.$strip>;
export declare const zCancelDocumentPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The cancelled document.
 */
export declare const zCancelDocumentResponse: z.ZodIntersection<z.ZodObject<{
    id: z.ZodUUID;
    facility_id: z.ZodUUID;
    location_id: z.ZodUUID;
    type: z.ZodEnum<{
        receipt: "receipt";
        cash_purchase: "cash_purchase";
        direct_note: "direct_note";
        transfer: "transfer";
        consumption: "consumption";
        production: "production";
        stocktake: "stocktake";
    }>;
    state: z.ZodEnum<{
        draft: "draft";
        posted: "posted";
        cancelled: "cancelled";
    }>;
    source: z.ZodEnum<{
        photo: "photo";
        edi: "edi";
        qr: "qr";
        voice: "voice";
        scanner: "scanner";
        assistant: "assistant";
        manual: "manual";
    }>;
    section: z.ZodEnum<{
        edi: "edi";
        assistant: "assistant";
        direct_note: "direct_note";
        stocktake: "stocktake";
        photo_bill: "photo_bill";
        cash_receipts: "cash_receipts";
        warehouse_documents: "warehouse_documents";
        analytics: "analytics";
        barcode_links: "barcode_links";
        catalog: "catalog";
    }>;
    version: z.ZodInt;
    number: z.ZodString;
    date: z.ZodISODate;
    occurred_at: z.ZodISODateTime;
    is_time_defaulted: z.ZodBoolean;
    supplier_id: z.ZodNullable<z.ZodUUID>;
    store_from_id: z.ZodNullable<z.ZodUUID>;
    store_to_id: z.ZodNullable<z.ZodUUID>;
    reason: z.ZodNullable<z.ZodEnum<{
        kitchen_use: "kitchen_use";
        sales: "sales";
        spoilage: "spoilage";
        staff_meal: "staff_meal";
        breakage: "breakage";
    }>>;
    recipe_id: z.ZodNullable<z.ZodUUID>;
    portions: z.ZodNullable<z.ZodString>;
    comment: z.ZodString;
    total: z.ZodString;
    vat: z.ZodString;
    printed_total: z.ZodNullable<z.ZodString>;
    printed_vat: z.ZodNullable<z.ZodString>;
    has_total_mismatch: z.ZodBoolean;
    has_vat_mismatch: z.ZodBoolean;
    claim_total: z.ZodString;
    line_count: z.ZodInt;
    unmapped_line_count: z.ZodInt;
    attachment_ids: z.ZodArray<z.ZodUUID>;
    posting_status: z.ZodEnum<{
        unknown: "unknown";
        idle: "idle";
        pending: "pending";
        failed: "failed";
    }>;
    posting_error: z.ZodNullable<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
    created_by: z.ZodNullable<z.ZodUUID>;
    created_at: z.ZodISODateTime;
    updated_at: z.ZodISODateTime;
}, z.core.$strip>, z.ZodObject<{
    duplicate_of_id: z.ZodNullable<z.ZodUUID>;
    lines: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        kind: z.ZodOptional<z.ZodEnum<{
            goods: "goods";
            output: "output";
            ingredient: "ingredient";
            trim_loss: "trim_loss";
        }>>;
        item_id: z.ZodOptional<z.ZodNullable<z.ZodUUID>>;
        raw_text: z.ZodOptional<z.ZodString>;
        qty: z.ZodString;
        qty_expr: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodString>;
        factor: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        price: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        amount: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        vat_rate: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        printed_vat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        accepted_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        shortage_reason: z.ZodOptional<z.ZodString>;
        article: z.ZodOptional<z.ZodString>;
        gtin: z.ZodOptional<z.ZodString>;
        confidence: z.ZodOptional<z.ZodNullable<z.ZodNumber>>;
        is_verified: z.ZodOptional<z.ZodBoolean>;
        region: z.ZodOptional<z.ZodNullable<z.ZodObject<{
            attachment_id: z.ZodUUID;
            x: z.ZodNumber;
            y: z.ZodNumber;
            width: z.ZodNumber;
            height: z.ZodNumber;
        }, z.core.$strip>>>;
        suggested_item_ids: z.ZodOptional<z.ZodArray<z.ZodUUID>>;
        vat: z.ZodOptional<z.ZodString>;
        stock_qty: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        stock_amount: z.ZodOptional<z.ZodString>;
        stock_vat: z.ZodOptional<z.ZodString>;
        claim_amount: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>>;
export declare const zListRecipesQuery: z.ZodObject<{
    status: z.ZodOptional<z.ZodEnum<{
        proposed: "proposed";
        active: "active";
    }>>;
}, z.core.$strip>;
/**
 * The cards, with the costs of the device's location.
 */
export declare const zListRecipesResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        version: z.ZodInt;
        status: z.ZodEnum<{
            proposed: "proposed";
            active: "active";
        }>;
        dish_item_id: z.ZodUUID;
        dish_name: z.ZodString;
        category: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        output_qty: z.ZodString;
        instructions: z.ZodString;
        lines: z.ZodArray<z.ZodObject<{
            item_id: z.ZodUUID;
            item_name: z.ZodString;
            unit: z.ZodEnum<{
                kg: "kg";
                l: "l";
                pcs: "pcs";
            }>;
            gross_qty: z.ZodString;
            net_qty: z.ZodString;
            cost: z.ZodNullable<z.ZodString>;
            recipe_id: z.ZodNullable<z.ZodUUID>;
        }, z.core.$strip>>;
        cost: z.ZodString;
        cost_per_portion: z.ZodString;
        items_without_cost: z.ZodArray<z.ZodString>;
        kcal: z.ZodNullable<z.ZodString>;
        protein: z.ZodNullable<z.ZodString>;
        fat: z.ZodNullable<z.ZodString>;
        carbs: z.ZodNullable<z.ZodString>;
        nutrition_per_100g: z.ZodObject<{
            kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
            carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        }, z.core.$strip>;
        items_without_nutrition: z.ZodArray<z.ZodString>;
        external_id: z.ZodNullable<z.ZodString>;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zDeleteRecipePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The card is deleted.
 */
export declare const zDeleteRecipeResponse: z.ZodVoid;
export declare const zGetRecipePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The card.
 */
export declare const zGetRecipeResponse: z.ZodObject<{
    id: z.ZodUUID;
    version: z.ZodInt;
    status: z.ZodEnum<{
        proposed: "proposed";
        active: "active";
    }>;
    dish_item_id: z.ZodUUID;
    dish_name: z.ZodString;
    category: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    output_qty: z.ZodString;
    instructions: z.ZodString;
    lines: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        item_name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        gross_qty: z.ZodString;
        net_qty: z.ZodString;
        cost: z.ZodNullable<z.ZodString>;
        recipe_id: z.ZodNullable<z.ZodUUID>;
    }, z.core.$strip>>;
    cost: z.ZodString;
    cost_per_portion: z.ZodString;
    items_without_cost: z.ZodArray<z.ZodString>;
    kcal: z.ZodNullable<z.ZodString>;
    protein: z.ZodNullable<z.ZodString>;
    fat: z.ZodNullable<z.ZodString>;
    carbs: z.ZodNullable<z.ZodString>;
    nutrition_per_100g: z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>;
    items_without_nutrition: z.ZodArray<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zSaveRecipeBody: z.ZodObject<{
    version: z.ZodOptional<z.ZodInt>;
    dish_item_id: z.ZodUUID;
    output_qty: z.ZodString;
    instructions: z.ZodOptional<z.ZodString>;
    lines: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        gross_qty: z.ZodString;
        net_qty: z.ZodString;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zSaveRecipePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The card.
 */
export declare const zSaveRecipeResponse: z.ZodObject<{
    id: z.ZodUUID;
    version: z.ZodInt;
    status: z.ZodEnum<{
        proposed: "proposed";
        active: "active";
    }>;
    dish_item_id: z.ZodUUID;
    dish_name: z.ZodString;
    category: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    output_qty: z.ZodString;
    instructions: z.ZodString;
    lines: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        item_name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        gross_qty: z.ZodString;
        net_qty: z.ZodString;
        cost: z.ZodNullable<z.ZodString>;
        recipe_id: z.ZodNullable<z.ZodUUID>;
    }, z.core.$strip>>;
    cost: z.ZodString;
    cost_per_portion: z.ZodString;
    items_without_cost: z.ZodArray<z.ZodString>;
    kcal: z.ZodNullable<z.ZodString>;
    protein: z.ZodNullable<z.ZodString>;
    fat: z.ZodNullable<z.ZodString>;
    carbs: z.ZodNullable<z.ZodString>;
    nutrition_per_100g: z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>;
    items_without_nutrition: z.ZodArray<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zApproveRecipePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The active card.
 */
export declare const zApproveRecipeResponse: z.ZodObject<{
    id: z.ZodUUID;
    version: z.ZodInt;
    status: z.ZodEnum<{
        proposed: "proposed";
        active: "active";
    }>;
    dish_item_id: z.ZodUUID;
    dish_name: z.ZodString;
    category: z.ZodString;
    unit: z.ZodEnum<{
        kg: "kg";
        l: "l";
        pcs: "pcs";
    }>;
    output_qty: z.ZodString;
    instructions: z.ZodString;
    lines: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        item_name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        gross_qty: z.ZodString;
        net_qty: z.ZodString;
        cost: z.ZodNullable<z.ZodString>;
        recipe_id: z.ZodNullable<z.ZodUUID>;
    }, z.core.$strip>>;
    cost: z.ZodString;
    cost_per_portion: z.ZodString;
    items_without_cost: z.ZodArray<z.ZodString>;
    kcal: z.ZodNullable<z.ZodString>;
    protein: z.ZodNullable<z.ZodString>;
    fat: z.ZodNullable<z.ZodString>;
    carbs: z.ZodNullable<z.ZodString>;
    nutrition_per_100g: z.ZodObject<{
        kcal: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        protein: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        fat: z.ZodOptional<z.ZodNullable<z.ZodString>>;
        carbs: z.ZodOptional<z.ZodNullable<z.ZodString>>;
    }, z.core.$strip>;
    items_without_nutrition: z.ZodArray<z.ZodString>;
    external_id: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
export declare const zGetReportPath: z.ZodObject<{
    kind: z.ZodEnum<{
        sales: "sales";
        purchases_by_item: "purchases_by_item";
        purchases_by_supplier: "purchases_by_supplier";
        stock_balance: "stock_balance";
        product_movement: "product_movement";
        abc: "abc";
    }>;
}, z.core.$strip>;
export declare const zGetReportQuery: z.ZodObject<{
    from: z.ZodOptional<z.ZodISODate>;
    to: z.ZodOptional<z.ZodISODate>;
    store_id: z.ZodOptional<z.ZodUUID>;
    supplier_id: z.ZodOptional<z.ZodUUID>;
    item_id: z.ZodOptional<z.ZodUUID>;
    category: z.ZodOptional<z.ZodString>;
    basis: z.ZodOptional<z.ZodEnum<{
        revenue: "revenue";
        margin: "margin";
        purchases: "purchases";
    }>>;
}, z.core.$strip>;
/**
 * All rows of the report.
 */
export declare const zGetReportResponse: z.ZodObject<{
    kind: z.ZodEnum<{
        sales: "sales";
        purchases_by_item: "purchases_by_item";
        purchases_by_supplier: "purchases_by_supplier";
        stock_balance: "stock_balance";
        product_movement: "product_movement";
        abc: "abc";
    }>;
    filters: z.ZodObject<{
        from: z.ZodOptional<z.ZodISODate>;
        to: z.ZodOptional<z.ZodISODate>;
        store_id: z.ZodOptional<z.ZodUUID>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        item_id: z.ZodOptional<z.ZodUUID>;
        category: z.ZodOptional<z.ZodString>;
        basis: z.ZodOptional<z.ZodEnum<{
            revenue: "revenue";
            margin: "margin";
            purchases: "purchases";
        }>>;
    }, z.core.$strip>;
    headline: z.ZodObject<{
        value: z.ZodString;
        previous_value: z.ZodString;
        previous_from: z.ZodISODate;
        previous_to: z.ZodISODate;
    }, z.core.$strip>;
    items: z.ZodArray<z.ZodObject<{
        item_id: z.ZodOptional<z.ZodUUID>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        name: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>>;
        class: z.ZodOptional<z.ZodEnum<{
            A: "A";
            B: "B";
            C: "C";
        }>>;
        document_count: z.ZodOptional<z.ZodInt>;
        qty: z.ZodOptional<z.ZodString>;
        amount: z.ZodOptional<z.ZodString>;
        price: z.ZodOptional<z.ZodString>;
        last_price: z.ZodOptional<z.ZodString>;
        share: z.ZodOptional<z.ZodString>;
        cumulative_share: z.ZodOptional<z.ZodString>;
        opening_qty: z.ZodOptional<z.ZodString>;
        opening_value: z.ZodOptional<z.ZodString>;
        in_qty: z.ZodOptional<z.ZodString>;
        in_value: z.ZodOptional<z.ZodString>;
        out_qty: z.ZodOptional<z.ZodString>;
        out_value: z.ZodOptional<z.ZodString>;
        closing_qty: z.ZodOptional<z.ZodString>;
        closing_value: z.ZodOptional<z.ZodString>;
        days_left: z.ZodOptional<z.ZodString>;
        revenue: z.ZodOptional<z.ZodString>;
        cost: z.ZodOptional<z.ZodString>;
        margin: z.ZodOptional<z.ZodString>;
        food_cost_percent: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
    totals: z.ZodObject<{
        item_id: z.ZodOptional<z.ZodUUID>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        name: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>>;
        class: z.ZodOptional<z.ZodEnum<{
            A: "A";
            B: "B";
            C: "C";
        }>>;
        document_count: z.ZodOptional<z.ZodInt>;
        qty: z.ZodOptional<z.ZodString>;
        amount: z.ZodOptional<z.ZodString>;
        price: z.ZodOptional<z.ZodString>;
        last_price: z.ZodOptional<z.ZodString>;
        share: z.ZodOptional<z.ZodString>;
        cumulative_share: z.ZodOptional<z.ZodString>;
        opening_qty: z.ZodOptional<z.ZodString>;
        opening_value: z.ZodOptional<z.ZodString>;
        in_qty: z.ZodOptional<z.ZodString>;
        in_value: z.ZodOptional<z.ZodString>;
        out_qty: z.ZodOptional<z.ZodString>;
        out_value: z.ZodOptional<z.ZodString>;
        closing_qty: z.ZodOptional<z.ZodString>;
        closing_value: z.ZodOptional<z.ZodString>;
        days_left: z.ZodOptional<z.ZodString>;
        revenue: z.ZodOptional<z.ZodString>;
        cost: z.ZodOptional<z.ZodString>;
        margin: z.ZodOptional<z.ZodString>;
        food_cost_percent: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>;
    step_day_count: z.ZodInt;
    series: z.ZodArray<z.ZodObject<{
        date: z.ZodISODate;
        value: z.ZodString;
    }, z.core.$strip>>;
    suppliers: z.ZodArray<z.ZodObject<{
        item_id: z.ZodOptional<z.ZodUUID>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        name: z.ZodOptional<z.ZodString>;
        unit: z.ZodOptional<z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>>;
        class: z.ZodOptional<z.ZodEnum<{
            A: "A";
            B: "B";
            C: "C";
        }>>;
        document_count: z.ZodOptional<z.ZodInt>;
        qty: z.ZodOptional<z.ZodString>;
        amount: z.ZodOptional<z.ZodString>;
        price: z.ZodOptional<z.ZodString>;
        last_price: z.ZodOptional<z.ZodString>;
        share: z.ZodOptional<z.ZodString>;
        cumulative_share: z.ZodOptional<z.ZodString>;
        opening_qty: z.ZodOptional<z.ZodString>;
        opening_value: z.ZodOptional<z.ZodString>;
        in_qty: z.ZodOptional<z.ZodString>;
        in_value: z.ZodOptional<z.ZodString>;
        out_qty: z.ZodOptional<z.ZodString>;
        out_value: z.ZodOptional<z.ZodString>;
        closing_qty: z.ZodOptional<z.ZodString>;
        closing_value: z.ZodOptional<z.ZodString>;
        days_left: z.ZodOptional<z.ZodString>;
        revenue: z.ZodOptional<z.ZodString>;
        cost: z.ZodOptional<z.ZodString>;
        margin: z.ZodOptional<z.ZodString>;
        food_cost_percent: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
    entries: z.ZodArray<z.ZodObject<{
        document_id: z.ZodOptional<z.ZodUUID>;
        type: z.ZodOptional<z.ZodEnum<{
            receipt: "receipt";
            cash_purchase: "cash_purchase";
            direct_note: "direct_note";
            transfer: "transfer";
            consumption: "consumption";
            production: "production";
            stocktake: "stocktake";
        }>>;
        number: z.ZodString;
        kind: z.ZodString;
        reason: z.ZodOptional<z.ZodString>;
        occurred_at: z.ZodISODateTime;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        counterpart: z.ZodString;
        store_name: z.ZodString;
        qty: z.ZodOptional<z.ZodString>;
        amount: z.ZodString;
        price: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>;
/**
 * The most urgent item first.
 */
export declare const zGetReorderListResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        name: z.ZodString;
        unit: z.ZodEnum<{
            kg: "kg";
            l: "l";
            pcs: "pcs";
        }>;
        qty: z.ZodString;
        min_stock: z.ZodOptional<z.ZodString>;
        days_left: z.ZodOptional<z.ZodString>;
        order_qty: z.ZodString;
        pack_name: z.ZodOptional<z.ZodString>;
        pack_count: z.ZodOptional<z.ZodString>;
        supplier_id: z.ZodOptional<z.ZodUUID>;
        supplier_name: z.ZodOptional<z.ZodString>;
        last_price: z.ZodOptional<z.ZodString>;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zGetMonthEndQuery: z.ZodObject<{
    date: z.ZodISODate;
}, z.core.$strip>;
/**
 * The checklist.
 */
export declare const zGetMonthEndResponse: z.ZodObject<{
    date: z.ZodISODate;
    lock_date: z.ZodOptional<z.ZodISODate>;
    draft_documents: z.ZodInt;
    open_stocktakes: z.ZodInt;
    unsigned_edi_documents: z.ZodInt;
    negative_balances: z.ZodArray<z.ZodObject<{
        store_id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zListStockQuery: z.ZodObject<{
    store_id: z.ZodOptional<z.ZodUUID>;
    item_id: z.ZodOptional<z.ZodUUID>;
    at: z.ZodOptional<z.ZodISODateTime>;
    cursor: z.ZodOptional<z.ZodString>;
    limit: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * One page of balances.
 */
export declare const zListStockResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        store_id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
        avg_cost: z.ZodString;
        stock_value: z.ZodString;
        has_no_cost: z.ZodBoolean;
    }, z.core.$strip>>;
    next_cursor: z.ZodNullable<z.ZodString>;
}, z.core.$strip>;
/**
 * The facility's lock date.
 */
export declare const zGetLockDateResponse: z.ZodObject<{
    lock_date: z.ZodNullable<z.ZodISODate>;
}, z.core.$strip>;
export declare const zSetLockDateBody: z.ZodObject<{
    lock_date: z.ZodNullable<z.ZodISODate>;
}, z.core.$strip>;
/**
 * The new lock date.
 */
export declare const zSetLockDateResponse: z.ZodObject<{
    lock_date: z.ZodNullable<z.ZodISODate>;
}, z.core.$strip>;
/**
 * The counts, latest first.
 */
export declare const zListStocktakesResponse: z.ZodObject<{
    items: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        store_id: z.ZodNullable<z.ZodUUID>;
        number: z.ZodString;
        state: z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>;
        version: z.ZodInt;
        started_at: z.ZodISODateTime;
        posting_status: z.ZodEnum<{
            unknown: "unknown";
            idle: "idle";
            pending: "pending";
            failed: "failed";
        }>;
        late_entry_count: z.ZodInt;
        counted_item_count: z.ZodInt;
        expected_item_count: z.ZodInt;
        unmapped_line_count: z.ZodInt;
        participant_count: z.ZodInt;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zOpenStocktakeBody: z.ZodObject<{
    id: z.ZodUUID;
    store_id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The count. Its `id` differs from the request's if it was already open.
 */
export declare const zOpenStocktakeResponse: z.ZodObject<{
    summary: z.ZodObject<{
        id: z.ZodUUID;
        store_id: z.ZodNullable<z.ZodUUID>;
        number: z.ZodString;
        state: z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>;
        version: z.ZodInt;
        started_at: z.ZodISODateTime;
        posting_status: z.ZodEnum<{
            unknown: "unknown";
            idle: "idle";
            pending: "pending";
            failed: "failed";
        }>;
        late_entry_count: z.ZodInt;
        counted_item_count: z.ZodInt;
        expected_item_count: z.ZodInt;
        unmapped_line_count: z.ZodInt;
        participant_count: z.ZodInt;
    }, z.core.$strip>;
    entries: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
        qty_expr: z.ZodString;
        counted_at: z.ZodISODateTime;
        created_by: z.ZodNullable<z.ZodUUID>;
        author_name: z.ZodString;
        is_undone: z.ZodBoolean;
        is_line: z.ZodBoolean;
        is_late: z.ZodBoolean;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zGetStocktakePath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
export declare const zGetStocktakeQuery: z.ZodObject<{
    after_version: z.ZodOptional<z.ZodInt>;
}, z.core.$strip>;
/**
 * The count.
 */
export declare const zGetStocktakeResponse: z.ZodObject<{
    summary: z.ZodObject<{
        id: z.ZodUUID;
        store_id: z.ZodNullable<z.ZodUUID>;
        number: z.ZodString;
        state: z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>;
        version: z.ZodInt;
        started_at: z.ZodISODateTime;
        posting_status: z.ZodEnum<{
            unknown: "unknown";
            idle: "idle";
            pending: "pending";
            failed: "failed";
        }>;
        late_entry_count: z.ZodInt;
        counted_item_count: z.ZodInt;
        expected_item_count: z.ZodInt;
        unmapped_line_count: z.ZodInt;
        participant_count: z.ZodInt;
    }, z.core.$strip>;
    entries: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
        qty_expr: z.ZodString;
        counted_at: z.ZodISODateTime;
        created_by: z.ZodNullable<z.ZodUUID>;
        author_name: z.ZodString;
        is_undone: z.ZodBoolean;
        is_line: z.ZodBoolean;
        is_late: z.ZodBoolean;
    }, z.core.$strip>>;
}, z.core.$strip>;
export declare const zGetStocktakeReviewPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * What posting gives, or gave.
 */
export declare const zGetStocktakeReviewResponse: z.ZodObject<{
    summary: z.ZodObject<{
        id: z.ZodUUID;
        store_id: z.ZodNullable<z.ZodUUID>;
        number: z.ZodString;
        state: z.ZodEnum<{
            draft: "draft";
            posted: "posted";
            cancelled: "cancelled";
        }>;
        version: z.ZodInt;
        started_at: z.ZodISODateTime;
        posting_status: z.ZodEnum<{
            unknown: "unknown";
            idle: "idle";
            pending: "pending";
            failed: "failed";
        }>;
        late_entry_count: z.ZodInt;
        counted_item_count: z.ZodInt;
        expected_item_count: z.ZodInt;
        unmapped_line_count: z.ZodInt;
        participant_count: z.ZodInt;
    }, z.core.$strip>;
    differences: z.ZodArray<z.ZodObject<{
        item_id: z.ZodUUID;
        counted_qty: z.ZodString;
        book_qty: z.ZodString;
        qty: z.ZodString;
        value: z.ZodString;
        counted_at: z.ZodISODateTime;
        has_moved: z.ZodBoolean;
        has_no_cost: z.ZodBoolean;
        is_estimated: z.ZodBoolean;
    }, z.core.$strip>>;
    uncounted: z.ZodArray<z.ZodObject<{
        store_id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
        avg_cost: z.ZodString;
        stock_value: z.ZodString;
        has_no_cost: z.ZodBoolean;
    }, z.core.$strip>>;
    late_entries: z.ZodArray<z.ZodObject<{
        id: z.ZodUUID;
        item_id: z.ZodUUID;
        qty: z.ZodString;
        qty_expr: z.ZodString;
        counted_at: z.ZodISODateTime;
        created_by: z.ZodNullable<z.ZodUUID>;
        author_name: z.ZodString;
        is_undone: z.ZodBoolean;
        is_line: z.ZodBoolean;
        is_late: z.ZodBoolean;
    }, z.core.$strip>>;
    shortage_value: z.ZodString;
    surplus_value: z.ZodString;
}, z.core.$strip>;
export declare const zZeroUncountedItemsBody: z.ZodObject<{
    item_ids: z.ZodArray<z.ZodUUID>;
}, z.core.$strip>;
export declare const zZeroUncountedItemsPath: z.ZodObject<{
    id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The items are counted.
 */
export declare const zZeroUncountedItemsResponse: z.ZodVoid;
export declare const zUndoCountEntryPath: z.ZodObject<{
    id: z.ZodUUID;
    entry_id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The entry is undone.
 */
export declare const zUndoCountEntryResponse: z.ZodVoid;
export declare const zSaveCountEntryBody: z.ZodObject<{
    item_id: z.ZodUUID;
    qty: z.ZodString;
    qty_expr: z.ZodOptional<z.ZodString>;
    counted_at: z.ZodISODateTime;
    sent_at: z.ZodOptional<z.ZodISODateTime>;
}, z.core.$strip>;
export declare const zSaveCountEntryPath: z.ZodObject<{
    id: z.ZodUUID;
    entry_id: z.ZodUUID;
}, z.core.$strip>;
/**
 * The entry as stored.
 */
export declare const zSaveCountEntryResponse: z.ZodObject<{
    id: z.ZodUUID;
    item_id: z.ZodUUID;
    qty: z.ZodString;
    qty_expr: z.ZodString;
    counted_at: z.ZodISODateTime;
    created_by: z.ZodNullable<z.ZodUUID>;
    author_name: z.ZodString;
    is_undone: z.ZodBoolean;
    is_line: z.ZodBoolean;
    is_late: z.ZodBoolean;
}, z.core.$strip>;
