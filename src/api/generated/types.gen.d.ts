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
    has_password: boolean;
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
/**
 * Needs `text` or `attachment_ids`. A repeated `id` returns the first answer.
 */
export type AssistantMessageInput = {
    id?: string;
    text?: string;
    /**
     * One spreadsheet, or the photos and PDFs of one document.
     */
    attachment_ids?: Array<string>;
    /**
     * The language of the answer if `text` has no words.
     */
    language?: 'en' | 'ru';
};
/**
 * `open_report` has `report` and `filters`, and `list` if a list shows the whole answer.
 * `draft_document` has `document_id`, and `recipe_proposal` has `recipe_id`.
 *
 */
export type AssistantAction = {
    type: 'open_report' | 'draft_document' | 'recipe_proposal';
    report?: ReportKind;
    filters?: ReportFilters;
    list?: 'reorder' | 'findings';
    document_id?: string;
    recipe_id?: string;
} | null;
export type AssistantRow = {
    label: string;
    caption?: string;
    value: string;
};
export type AssistantDetails = {
    /**
     * The part of `text` that is the main figure.
     */
    highlight?: string;
    rows?: Array<AssistantRow>;
    /**
     * Replies to tap; each is sent as a message.
     */
    choices?: Array<string>;
};
export type AssistantMessage = {
    id: string;
    role: 'user' | 'assistant';
    question_id: string | null;
    is_pending: boolean;
    text: string;
    /**
     * File names.
     */
    attachments: Array<string>;
    action: AssistantAction;
    details: AssistantDetails;
    created_at: string;
};
export type AssistantMessageList = {
    items: Array<AssistantMessage>;
    next_cursor: string | null;
};
/**
 * A food of the USDA National Nutrient Database for Standard Reference, release 26.
 */
export type NutritionReference = {
    /**
     * The NDB number.
     */
    source_id: string;
    source_description: string;
    name_en: string;
    name_ru: string;
    nutrition: Nutrition;
};
export type NutritionReferenceList = {
    items: Array<NutritionReference>;
};
export type Attachment = {
    id: string;
    section: Section;
    file_name: string;
    /**
     * The media type detected from the bytes.
     */
    content_type: string;
    size: number;
    created_at: string;
};
export type BarcodeLinkInput = {
    operation_id?: string;
    item_id: string;
    pack_qty: Decimal;
    replace?: boolean;
};
/**
 * One scan of `barcode` is `pack_qty` of the item, in the item's unit.
 */
export type BarcodeLink = {
    barcode: string;
    item_id: string;
    pack_qty: Decimal;
    created_by: string | null;
    author_name: string;
    created_at: string;
};
export type BarcodeLinkList = {
    items: Array<BarcodeLink>;
    next_cursor: string | null;
};
export type CashReceiptStatus = 'found' | 'fetched' | 'failed' | 'duplicate';
export type CashReceiptInput = {
    payload: string;
};
export type CashReceiptLine = {
    name: string;
    qty: Decimal;
    /**
     * Empty for a fractional quantity without a stated unit.
     */
    unit: string;
    amount: Decimal;
    vat_rate: NullableDecimal;
    vat: NullableDecimal;
    gtin: string;
};
export type CashReceipt = {
    id: string;
    fiscal_key: string;
    /**
     * The fiscal document number.
     */
    number: string;
    sum: Decimal;
    /**
     * The printed time, taken to be in the facility's time zone.
     */
    issued_at: string;
    status: CashReceiptStatus;
    error: JobError;
    /**
     * A request to the tax service is running or scheduled.
     */
    is_fetching: boolean;
    can_retry: boolean;
    can_confirm: boolean;
    seller_name: string;
    lines: Array<CashReceiptLine>;
    document_id: string | null;
    /**
     * For a duplicate, the first copy's document, if it is in this location.
     */
    original_document_id: string | null;
    created_at: string;
};
export type CashReceiptList = {
    items: Array<CashReceipt>;
    next_cursor: string | null;
};
export type CashReceiptSelection = {
    id: string;
    /**
     * Personal lines, counted from 0.
     */
    excluded_line_indexes?: Array<number>;
};
export type CashReceiptConfirmation = {
    receipts: Array<CashReceiptSelection>;
};
export type CashPurchaseResult = {
    id: string;
    document_id: string | null;
    error: JobError;
};
export type CashPurchaseResultList = {
    items: Array<CashPurchaseResult>;
};
export type CashReceiptFile = {
    id: string;
    file_name: string;
    status: RecognitionStatus;
    error: JobError;
    done_page_count: number;
    page_count: number;
    created_at: string;
};
export type CashReceiptFileList = {
    items: Array<CashReceiptFile>;
    next_cursor: string | null;
};
export type NullableDecimal = string | null;
/**
 * The unit in which an item's stock is held.
 */
export type Unit = 'kg' | 'l' | 'pcs';
export type Pack = {
    name: string;
    factor: Decimal;
};
/**
 * Values per 100 g unless the field that holds them says otherwise. Null is a missing value.
 */
export type Nutrition = {
    kcal?: NullableDecimal;
    protein?: NullableDecimal;
    fat?: NullableDecimal;
    carbs?: NullableDecimal;
};
export type ItemInput = {
    /**
     * Chosen by the phone on creation. It stays valid as an alias if the item already exists.
     */
    id?: string;
    name: string;
    unit: Unit;
    category?: string;
    packs?: Array<Pack>;
    nutrition?: Nutrition;
    unit_weight?: NullableDecimal;
    min_stock?: NullableDecimal;
    marked?: boolean;
    is_archived?: boolean;
};
/**
 * `unit_weight` is kilograms per litre or piece, for nutrition. An item with an `external_id`
 * belongs to the inventory control system, which owns its name, unit and packs.
 *
 */
export type Item = {
    id: string;
    name: string;
    unit: Unit;
    category: string;
    packs: Array<Pack>;
    nutrition: Nutrition;
    unit_weight: NullableDecimal;
    min_stock: NullableDecimal;
    marked: boolean;
    is_archived: boolean;
    external_id: string | null;
};
export type ItemList = {
    items: Array<Item>;
    next_cursor: string | null;
};
export type SupplierInput = {
    /**
     * Chosen by the phone on creation. It stays valid as an alias if the supplier already exists.
     */
    id?: string;
    name: string;
    /**
     * ИНН of 10 or 12 digits, or empty.
     */
    tax_id?: string;
    is_archived?: boolean;
};
export type Supplier = {
    id: string;
    name: string;
    tax_id: string;
    is_archived: boolean;
    external_id: string | null;
};
export type SupplierList = {
    items: Array<Supplier>;
    next_cursor: string | null;
};
export type ConnectionInput = {
    /**
     * By field name. An empty secret keeps the stored one, unless an address changes: secrets go only to the addresses that they were entered for.
     */
    values: {
        [key: string]: string;
    };
};
/**
 * A `flag` is "true" or empty.
 */
export type ConnectionFieldType = 'url' | 'text' | 'secret' | 'flag';
export type ConnectionField = {
    name: string;
    type: ConnectionFieldType;
    is_required: boolean;
    /**
     * The stored value, or the usual one before the first save. Empty for a secret.
     */
    value: string;
};
export type Connection = {
    kind: ConnectionKind;
    is_configured: boolean;
    fields: Array<ConnectionField>;
    /**
     * The technical text of the last call's failure, without secrets. `last_failure` names its cause, and is null if the text was stored without one.
     */
    last_error: string | null;
    last_failure: JobError;
    /**
     * The last call since the connection was saved.
     */
    last_used_at: string | null;
};
export type ConnectionList = {
    items: Array<Connection>;
    next_cursor: string | null;
};
export type ConnectionTest = {
    /**
     * Null after a successful test.
     */
    error_code: string | null;
    /**
     * `is_cloud` is true if iiko's server works and only the iikoCloud key failed.
     */
    error_params?: {
        [key: string]: unknown;
    };
};
export type DocumentType = 'receipt' | 'cash_purchase' | 'direct_note' | 'transfer' | 'consumption' | 'production' | 'stocktake';
export type DocumentState = 'draft' | 'posted' | 'cancelled';
export type DocumentSource = 'photo' | 'edi' | 'qr' | 'voice' | 'scanner' | 'assistant' | 'manual';
export type PostingStatus = 'idle' | 'pending' | 'unknown' | 'failed';
export type ConsumptionReason = 'kitchen_use' | 'sales' | 'spoilage' | 'staff_meal' | 'breakage';
/**
 * Lines of a production are `output`, `ingredient` or `trim_loss`; all others are `goods`.
 */
export type LineKind = 'goods' | 'output' | 'ingredient' | 'trim_loss';
/**
 * Where a line was read on an attachment, in fractions of the upright page.
 */
export type LineRegion = {
    attachment_id: string;
    x: number;
    y: number;
    width: number;
    height: number;
} | null;
/**
 * `qty`, `accepted_qty` and `price` are in `unit`, which is the item's unit when empty and may
 * be `g`, `ml`, a pack's name or the supplier's word. `factor` is stock units per `unit`: the
 * server resolves a null one, and null in a response is an unknown conversion. `amount` includes
 * VAT; a null `vat_rate` is "without VAT". `printed_vat` replaces the formula for this line.
 * The server computes `vat`, `stock_qty`, `stock_amount`, `stock_vat` and `claim_amount` and
 * ignores them in requests; the `stock_` fields are the accepted part, in the item's unit.
 *
 */
export type DocumentLine = {
    id: string;
    kind?: LineKind;
    item_id?: string | null;
    raw_text?: string;
    qty: Decimal;
    qty_expr?: string;
    unit?: string;
    factor?: LineDecimal;
    price?: LineDecimal;
    amount?: LineDecimal;
    vat_rate?: LineDecimal;
    printed_vat?: NullableDecimal;
    accepted_qty?: NullableDecimal;
    shortage_reason?: string;
    article?: string;
    gtin?: string;
    confidence?: number | null;
    is_verified?: boolean;
    region?: LineRegion;
    suggested_item_ids?: Array<string>;
    vat?: ComputedDecimal;
    stock_qty?: LineDecimal;
    stock_amount?: ComputedDecimal;
    stock_vat?: ComputedDecimal;
    claim_amount?: ComputedDecimal;
};
/**
 * Optional in requests; null or a value in responses.
 */
export type LineDecimal = string | null;
/**
 * Ignored in requests; always present in responses.
 */
export type ComputedDecimal = string;
/**
 * The whole draft. Receipts, cash purchases, direct notes and stocktakes use `store_to_id`,
 * consumption uses `store_from_id`, transfers and production use both. A fetched document is a
 * valid input. A production without lines gets them from `recipe_id` and `portions`.
 *
 */
export type DocumentInput = {
    operation_id?: string;
    /**
     * The version that this edit is based on. Absent on creation.
     */
    version?: number | null;
    type: DocumentType;
    source?: DocumentSource;
    date: string;
    occurred_at?: string | null;
    /**
     * When true, `occurred_at` is ignored and follows `date`.
     */
    is_time_defaulted?: boolean;
    /**
     * When the draft was started on the phone. Read on creation only.
     */
    created_at?: string;
    number?: string;
    supplier_id?: string | null;
    store_from_id?: string | null;
    store_to_id?: string | null;
    reason?: ConsumptionReason | null;
    recipe_id?: string | null;
    portions?: NullableDecimal;
    comment?: string;
    printed_total?: NullableDecimal;
    printed_vat?: NullableDecimal;
    /**
     * Added to the document's attachments; originals are never detached.
     */
    attachment_ids?: Array<string>;
    lines?: Array<DocumentLine>;
};
export type DocumentSummary = {
    id: string;
    facility_id: string;
    location_id: string;
    type: DocumentType;
    state: DocumentState;
    source: DocumentSource;
    section: Section;
    version: number;
    number: string;
    date: string;
    occurred_at: string;
    is_time_defaulted: boolean;
    supplier_id: string | null;
    store_from_id: string | null;
    store_to_id: string | null;
    reason: ConsumptionReason | null;
    recipe_id: string | null;
    portions: NullableDecimal;
    comment: string;
    total: Decimal;
    vat: Decimal;
    printed_total: NullableDecimal;
    printed_vat: NullableDecimal;
    has_total_mismatch: boolean;
    has_vat_mismatch: boolean;
    claim_total: Decimal;
    line_count: number;
    /**
     * Lines without an item or with an unknown conversion. They block posting.
     */
    unmapped_line_count: number;
    attachment_ids: Array<string>;
    posting_status: PostingStatus;
    posting_error: string | null;
    external_id: string | null;
    created_by: string | null;
    created_at: string;
    updated_at: string;
};
export type Document = DocumentSummary & {
    /**
     * A posted or earlier delivery with the same supplier, number and date.
     */
    duplicate_of_id: string | null;
    lines: Array<DocumentLine>;
};
export type DocumentList = {
    items: Array<DocumentSummary>;
    next_cursor: string | null;
};
export type DocumentHistory = {
    items: Array<AuditEntry>;
};
export type EdiKind = 'transfer_doc' | 'transport_waybill';
/**
 * What the document does. Only a `transfer` can become a goods receipt.
 */
export type EdiForm = 'transfer' | 'invoice_only' | 'correction' | 'commission_report' | 'waybill';
/**
 * The values of one XML file. `zapas parse-edi` prints this object.
 */
export type EdiContent = {
    kind: EdiKind;
    form: EdiForm;
    /**
     * The function as the file states it.
     */
    function: string;
    file_id: string;
    number: string;
    date: string;
    /**
     * Zero for an original.
     */
    revision_number: number;
    supplier_name: string;
    supplier_tax_id: string;
    buyer_name: string;
    buyer_tax_id: string;
    /**
     * ISO 4217 numeric code.
     */
    currency_code: string;
    /**
     * Whether signing withdraws the document's marking codes from circulation.
     */
    is_withdrawing_codes: boolean;
    /**
     * Includes VAT. For a correction it is the signed difference.
     */
    total: Decimal | null;
    vat: Decimal | null;
    lines: Array<EdiLine>;
    /**
     * The transfer documents of a waybill, the waybills of a transfer document, or the originals of a correction.
     */
    references: Array<EdiReference>;
    transport?: EdiTransport;
};
/**
 * Quantities and amounts of a correction are those after the change.
 */
export type EdiLine = {
    raw_text: string;
    article: string;
    gtin: string;
    /**
     * OKEI code.
     */
    unit_code: string;
    unit_name: string;
    qty: Decimal | null;
    /**
     * Includes VAT.
     */
    amount: Decimal | null;
    vat?: Decimal;
    vat_rate?: Decimal;
    qty_before?: Decimal;
    amount_before?: Decimal;
    gross_weight_kg?: Decimal;
    marked_qty?: Decimal;
    mark_codes: Array<string>;
};
export type EdiReference = {
    number: string;
    date?: string;
    file_id: string;
    issuer_tax_id: string;
};
export type EdiTransport = {
    carrier_name: string;
    vehicle_number: string;
    delivery_address: string;
};
/**
 * `external` is an imported file, whose signing happens at its operator.
 */
export type EdiSignature = 'awaiting' | 'signed' | 'rejected' | 'error' | 'not_required' | 'external';
export type EdiAction = 'sign' | 'reject';
export type EdiInbox = {
    is_operator_connected: boolean;
    is_marking_connected: boolean;
    /**
     * A problem code.
     */
    sync_error: string | null;
};
export type EdiDocumentSummary = {
    id: string;
    kind: EdiKind;
    form: EdiForm;
    number: string;
    date: string;
    revision_number: number;
    supplier_id: string | null;
    supplier_name: string;
    supplier_tax_id: string;
    currency_code: string;
    total: NullableDecimal;
    vat: NullableDecimal;
    line_count: number;
    /**
     * The problem code of a file from the operator that could not be read.
     */
    read_error: string | null;
    /**
     * The original bytes.
     */
    attachment_id: string;
    signature: EdiSignature;
    /**
     * A problem code.
     */
    signature_error: string | null;
    pending_action: EdiAction | null;
    /**
     * Signed as accepted with discrepancies.
     */
    has_discrepancies: boolean;
    is_revoked: boolean;
    /**
     * A later revision has arrived.
     */
    is_superseded: boolean;
    linked_id: string | null;
    linked_number: string | null;
    receipt_id: string | null;
    receipt_state: DocumentState | null;
    /**
     * Signing will state discrepancies.
     */
    has_short_delivery: boolean;
    has_marked: boolean;
    /**
     * Codes that have a state of their own.
     */
    code_count: number;
    withdrawn_count: number;
    /**
     * Codes that were withdrawn before signing.
     */
    early_withdrawn_count: number;
    unknown_count: number;
    is_checking: boolean;
    /**
     * A problem code.
     */
    check_error: string | null;
    checked_at: string | null;
    /**
     * The problem code with which Sign and Reject would be refused.
     */
    answer_refusal: string | null;
    /**
     * The problem code with which a new receipt would be refused.
     */
    receipt_refusal: string | null;
};
export type EdiDocumentList = {
    items: Array<EdiDocumentSummary>;
    next_cursor: string | null;
};
export type EdiDocument = {
    summary: EdiDocumentSummary;
    /**
     * The lines' `mark_codes` are empty here; `listMarkCodes` pages through them.
     */
    content: EdiContent;
    links: Array<EdiDocumentSummary>;
    /**
     * Unlinked documents of the other kind from the same supplier within three days.
     */
    suggested_links: Array<EdiDocumentSummary>;
    last_answer: EdiAnswer;
};
/**
 * Who asked to sign or reject, and when.
 */
export type EdiAnswer = {
    action: EdiAction;
    reason: string;
    employee_name: string;
    requested_at: string;
} | null;
export type EdiSelection = {
    ids: Array<string>;
};
export type EdiRejection = {
    ids: Array<string>;
    reason: string;
};
/**
 * The code and parameters of one row's problem.
 */
export type EdiRefusal = {
    code: string;
    params: {
        [key: string]: unknown;
    };
};
export type EdiActionResult = {
    id: string;
    receipt_id?: string;
    problem?: EdiRefusal;
};
export type EdiActionResultList = {
    items: Array<EdiActionResult>;
};
export type EdiImportResult = {
    file_name: string;
    /**
     * `skipped` is XML of another kind, such as a buyer's title or a receipt notice.
     */
    status: 'imported' | 'duplicate' | 'skipped' | 'failed';
    id?: string;
    problem?: EdiRefusal;
};
export type EdiImportResultList = {
    items: Array<EdiImportResult>;
};
export type MarkCode = {
    position: number;
    line_index: number;
    /**
     * A `volume` entry is a GTIN with a count, and has no state of its own.
     */
    kind: 'unit' | 'package' | 'volume';
    code: string;
    gtin: string;
    qty: NullableDecimal;
    status: 'in_circulation' | 'withdrawn' | 'unknown';
    /**
     * The marking system's own value, or NOT_FOUND.
     */
    system_status: string | null;
    withdraw_reason: string | null;
    is_withdrawn_early: boolean;
    checked_at: string | null;
};
export type MarkCodeList = {
    items: Array<MarkCode>;
    next_cursor: string | null;
};
export type MarkCodeScan = {
    /**
     * The scanned text without its symbology prefix; it may keep the crypto tail.
     */
    code: string;
    gtin?: string;
};
export type MarkCodeMatch = {
    /**
     * `listed`: the document lists this code. `counted`: it lists the product by count only.
     * `other_unit`: it lists other codes of this product. `packaged`: it lists transport packages,
     * whose contents it does not name.
     *
     */
    result: 'listed' | 'counted' | 'other_unit' | 'packaged' | 'absent';
    mark_code?: MarkCode;
};
export type EmployeeInput = {
    name: string;
    email: string;
    role: Role;
    /**
     * By default those of the role, or for an existing employee the current ones.
     */
    sections?: Array<Section>;
    /**
     * Only a manager can be an administrator. An update keeps an absent value.
     */
    is_admin?: boolean;
    /**
     * Ignored for a new employee. An update keeps an absent value.
     */
    is_active?: boolean;
};
export type EmployeeList = {
    items: Array<Employee>;
    next_cursor: string | null;
    /**
     * The sections of a new employee, by role.
     */
    default_sections: {
        [key: string]: Array<Section>;
    };
};
export type AccessCodeInput = {
    employee_id: string;
    location_id: string;
};
export type IssuedCode = {
    code: string;
    expires_at: string;
};
export type AccessCode = {
    id: string;
    employee_id: string;
    employee_name: string;
    location_name: string;
    expires_at: string;
};
export type AccessCodeList = {
    items: Array<AccessCode>;
    next_cursor: string | null;
};
export type Device = {
    id: string;
    name: string;
    employee_id: string;
    employee_name: string;
    location_name: string;
    /**
     * The time of the last request, to 5 minutes.
     */
    last_seen_at: string;
    is_current: boolean;
};
export type DeviceList = {
    items: Array<Device>;
    next_cursor: string | null;
};
export type FacilityInput = {
    name: string;
    opens_at: TimeOfDay;
    closes_at: TimeOfDay;
    weight_barcode_layout: WeightBarcodeLayout;
};
export type SetupProgress = {
    /**
     * At the device's location.
     */
    has_stores: boolean;
    has_items: boolean;
    has_colleagues: boolean;
    has_stock_history: boolean;
};
export type NameInput = {
    name: string;
};
export type LocationWithStores = {
    id: string;
    name: string;
    stores: Array<LocationStore>;
};
export type LocationStore = {
    id: string;
    name: string;
    /**
     * The inventory control system names the store, and each sync restores that name.
     */
    is_external: boolean;
};
export type LocationList = {
    items: Array<LocationWithStores>;
    next_cursor: string | null;
};
export type AuditCategory = 'administration' | 'records';
export type AuditLogEntry = {
    id: number;
    action: string;
    entity_id: string;
    /**
     * The current name or number of the record, or of the employee whom it is for.
     */
    entity_name: string | null;
    /**
     * Null for the system or the operator.
     */
    employee_name: string | null;
    details: {
        [key: string]: unknown;
    };
    created_at: string;
};
export type AuditLog = {
    items: Array<AuditLogEntry>;
    next_cursor: string | null;
};
export type FindingKind = 'idle_stock' | 'writeoff_mismatch' | 'price_rise';
export type FindingStatus = 'open' | 'dismissed' | 'resolved';
export type FindingSuggestion = 'compare_suppliers' | 'view_movement' | 'draft_transfer';
/**
 * The evidence, over the days `from` to `to`. `price_rise` has the prices and suppliers,
 * `writeoff_mismatch` the actual and norm quantities, and `idle_stock` the rest. `percent` is the
 * difference from the average or from a norm above zero.
 *
 */
export type FindingDetail = {
    from: string;
    to: string;
    percent?: Decimal;
    price?: Decimal;
    average_price?: Decimal;
    supplier_name?: string;
    cheaper_supplier_name?: string;
    cheaper_price?: Decimal;
    actual_qty?: Decimal;
    norm_qty?: Decimal;
    qty?: Decimal;
    idle_day_count?: number;
    store_name?: string;
    target_store_id?: string;
    target_store_name?: string;
};
export type FindingDocument = {
    id: string;
    type: DocumentType;
    number: string;
    date: string;
};
/**
 * `amount` is the extra cost a month for `price_rise`, the cost of the week's difference for
 * `writeoff_mismatch`, and the value of the stock for `idle_stock`.
 *
 */
export type Finding = {
    id: string;
    kind: FindingKind;
    status: FindingStatus;
    item_id: string;
    item_name: string;
    unit: Unit;
    store_id?: string;
    amount: Decimal;
    detail: FindingDetail;
    suggestion: FindingSuggestion;
    documents: Array<FindingDocument>;
};
export type FindingList = {
    items: Array<Finding>;
    next_cursor: string | null;
};
/**
 * Prices are per stock unit, with VAT. A price above `max_price` is a rise.
 *
 */
export type AveragePrice = {
    item_id: string;
    average_price: Decimal;
    max_price: Decimal;
};
export type AveragePriceList = {
    items: Array<AveragePrice>;
};
/**
 * What awaits the employee at the device's location, within the employee's sections.
 */
export type HomeCounters = {
    draft_documents: number;
    open_stocktakes: number;
    unsigned_edi_documents: number;
};
export type DecimalMark = 'point' | 'comma';
export type DateOrder = 'day_first' | 'month_first';
export type ImportProblem = {
    row_number: number;
    /**
     * The field that the cell fills.
     */
    column: string;
    code: string;
    value: string;
    suggestion?: string;
};
export type ImportRow = {
    name: string;
    unit: Unit;
    date?: string;
    qty: Decimal;
    amount: Decimal;
};
/**
 * `row_count` and `amount`, the revenue or the stock's value, cover the valid rows, and `sample` is the
 * first of them. `problems` lists at most 10,000 cells.
 *
 */
export type ImportResult = {
    row_count: number;
    invalid_row_count: number;
    problems: Array<ImportProblem>;
    sample: Array<ImportRow>;
    amount: Decimal;
    item_count: number;
    new_item_count: number;
    day_count: number;
    replaced_day_count: number;
    from?: string;
    to?: string;
    names_without_recipe: Array<string>;
};
export type PostingOutcome = {
    /**
     * Whether the manager sees the document posted in the inventory control system.
     */
    is_posted: boolean;
    version: number;
};
export type InventoryErrorCode = 'inventory_system_unavailable' | 'inventory_system_no_licence' | 'inventory_system_login_refused' | 'inventory_system_refused' | 'inventory_system_not_mapped' | 'inventory_system_failed';
export type InventorySync = {
    /**
     * The end of the last complete sync.
     */
    synced_at: string | null;
    /**
     * A sync is due or under way.
     */
    is_running: boolean;
    /**
     * The loaded share of the history; null after the first sync.
     */
    progress_percent: number | null;
    error_code: InventoryErrorCode | null;
    /**
     * The system's own words, with `inventory_system_refused`.
     */
    error_text: string | null;
};
export type DepartmentMapping = {
    location_id: string;
    /**
     * Ignored in requests.
     */
    location_name?: string;
    department_id: string | null;
};
export type InventorySettings = {
    departments: Array<DepartmentMapping>;
    writeoff_account_id: string | null;
    /**
     * The supplier of purchases that name none.
     */
    default_supplier_id: string | null;
};
export type InventoryRecord = {
    id: string;
    name: string;
};
export type InventorySystemTest = {
    departments: Array<InventoryRecord>;
    accounts: Array<InventoryRecord>;
    /**
     * The cloud credentials work, so that every type can be cancelled from the app.
     */
    can_unpost: boolean;
    /**
     * Why the cloud credentials failed; null if they work or are absent.
     */
    unpost_error_code: InventoryErrorCode | null;
};
export type MailLanguage = 'ru' | 'en';
/**
 * At most 72 bytes in UTF-8.
 */
export type NewPassword = string;
export type PasswordChange = {
    current_password: string;
    new_password: NewPassword;
};
export type PasswordCodeInput = {
    language: MailLanguage;
};
export type IssuedPasswordCode = {
    code: string;
    expires_at: string;
    mail_status: MailStatus;
};
export type MailStatus = 'sent' | 'failed' | 'not_configured';
export type PasswordResetRequest = {
    email: string;
    language: MailLanguage;
};
export type PasswordReset = {
    email: string;
    code: string;
    new_password: NewPassword;
};
export type RecognitionStatus = 'queued' | 'running' | 'done' | 'failed';
/**
 * Why background work failed, as the `code` and `params` of a Problem.
 */
export type JobError = {
    code: string;
    params?: {
        [key: string]: unknown;
    };
} | null;
export type PhotoBillInput = {
    /**
     * The uploaded photos and PDFs of one document, in page order.
     */
    attachment_ids: Array<string>;
};
/**
 * The draft receipt of a bill has the bill's id, so a bill gives one document at most.
 */
export type PhotoBillSummary = {
    id: string;
    status: RecognitionStatus;
    error: JobError;
    attachment_ids: Array<string>;
    done_page_count: number;
    page_count: number;
    /**
     * As read; empty if not found.
     */
    supplier_name: string;
    /**
     * As read; empty if not found.
     */
    supplier_tax_id: string;
    number: string;
    line_sum: NullableDecimal;
    /**
     * Whether the document with this id exists.
     */
    is_saved: boolean;
    created_at: string;
};
export type PhotoBill = PhotoBillSummary & {
    result?: PhotoBillResult;
};
/**
 * Present once `status` is `done`. Items are matched on each request.
 */
export type PhotoBillResult = {
    draft: DocumentInput;
    readings: Array<LineReading>;
    /**
     * If false, the draft has the day of the photo.
     */
    has_date: boolean;
    /**
     * Pages, from 1, that repeat a page or follow a complete document.
     */
    skipped_pages: Array<number>;
    unreadable_pages: Array<number>;
    duplicate_of_id: string | null;
    /**
     * The first attachment that is an image.
     */
    thumbnail_id?: string;
};
/**
 * How a line of the draft was read.
 */
export type LineReading = {
    line_id: string;
    has_arithmetic_error: boolean;
    /**
     * Those of `qty`, `price`, `amount` and `unit` that were unreadable and are inferred.
     */
    derived_fields: Array<string>;
    /**
     * Those that were read differently and are replaced to satisfy the arithmetic.
     */
    repaired_fields: Array<string>;
    /**
     * Width over height; absent if the line has no crop.
     */
    crop_aspect_ratio?: number;
};
export type PhotoBillList = {
    items: Array<PhotoBillSummary>;
    next_cursor: string | null;
};
/**
 * Whether the goods moved before or after that day's count; the answer to `count_order_required`.
 */
export type CountOrder = 'before' | 'after';
export type PostingRequest = {
    /**
     * A repeated id returns the first successful result and changes nothing.
     */
    operation_id?: string;
    /**
     * The version that the user saw. Another one is a `version_conflict`.
     */
    version?: number;
    /**
     * A manager's answer to `negative_stock`.
     */
    confirm_negative_stock?: boolean;
    count_order?: CountOrder;
};
/**
 * An element of the `deficits` parameter of the `negative_stock` problem.
 */
export type StockDeficit = {
    store_id: string;
    store_name: string;
    item_id: string;
    item_name: string;
    unit: string;
    deficit_qty: Decimal;
    occurred_at: string;
};
export type RecipeStatus = 'proposed' | 'active';
/**
 * Quantities are in the item's unit, for the card's whole `output_qty`.
 */
export type RecipeLineInput = {
    item_id: string;
    gross_qty: Decimal;
    net_qty: Decimal;
};
export type RecipeInput = {
    /**
     * The version that this edit is based on. Absent on creation.
     */
    version?: number;
    dish_item_id: string;
    output_qty: Decimal;
    instructions?: string;
    lines: Array<RecipeLineInput>;
};
export type RecipeLine = {
    item_id: string;
    item_name: string;
    unit: Unit;
    gross_qty: Decimal;
    net_qty: Decimal;
    cost: NullableDecimal;
    /**
     * The ingredient's own active card.
     */
    recipe_id: string | null;
};
/**
 * A portion is one unit of the dish item. `kcal`, `protein`, `fat` and `carbs` are per portion,
 * and null when an ingredient lacks the value. Costs sum the ingredients whose cost is known.
 *
 */
export type Recipe = {
    id: string;
    version: number;
    status: RecipeStatus;
    dish_item_id: string;
    dish_name: string;
    category: string;
    unit: Unit;
    output_qty: Decimal;
    instructions: string;
    lines: Array<RecipeLine>;
    cost: Decimal;
    cost_per_portion: Decimal;
    /**
     * Names of the ingredients, at any depth, that have no cost.
     */
    items_without_cost: Array<string>;
    kcal: NullableDecimal;
    protein: NullableDecimal;
    fat: NullableDecimal;
    carbs: NullableDecimal;
    nutrition_per_100g: Nutrition;
    /**
     * Names of the ingredients, at any depth, that lack a value or a unit weight.
     */
    items_without_nutrition: Array<string>;
    external_id: string | null;
};
export type RecipeList = {
    items: Array<Recipe>;
    next_cursor: string | null;
};
export type ReportKind = 'purchases_by_item' | 'purchases_by_supplier' | 'stock_balance' | 'product_movement' | 'sales' | 'abc';
export type AbcBasis = 'revenue' | 'margin' | 'purchases';
export type AbcClass = 'A' | 'B' | 'C';
/**
 * `from` and `to` are inclusive days of the facility, by default the 30 days up to today. Outside
 * purchases, `supplier_id` selects the items ever bought from that supplier. Only `abc` reads `basis`.
 *
 */
export type ReportFilters = {
    from?: string;
    to?: string;
    store_id?: string;
    supplier_id?: string;
    item_id?: string;
    category?: string;
    basis?: AbcBasis;
};
/**
 * A row or the totals. docs/analytics.md lists the fields of each report. Shares are percentages.
 * Totals have quantities only in a report on one item.
 *
 */
export type ReportRow = {
    item_id?: string;
    supplier_id?: string;
    name?: string;
    unit?: Unit;
    class?: AbcClass;
    document_count?: number;
    qty?: Decimal;
    amount?: Decimal;
    price?: Decimal;
    last_price?: Decimal;
    share?: Decimal;
    cumulative_share?: Decimal;
    opening_qty?: Decimal;
    opening_value?: Decimal;
    in_qty?: Decimal;
    in_value?: Decimal;
    out_qty?: Decimal;
    out_value?: Decimal;
    closing_qty?: Decimal;
    closing_value?: Decimal;
    days_left?: Decimal;
    revenue?: Decimal;
    cost?: Decimal;
    margin?: Decimal;
    food_cost_percent?: Decimal;
};
/**
 * A step of the chart that starts on `date`: a sum, or the quantity at its end.
 *
 */
export type ReportPoint = {
    date: string;
    value: Decimal;
};
/**
 * What one document adds to a report. A posting that was made in the inventory control system has no
 * `document_id`. `qty` and `price` need an item filter.
 *
 */
export type ReportEntry = {
    document_id?: string;
    type?: DocumentType;
    number: string;
    /**
     * The kind of movement in the ledger.
     */
    kind: string;
    reason?: string;
    occurred_at: string;
    supplier_id?: string;
    /**
     * The name of the supplier, of the other store of a transfer, or of the dish produced.
     */
    counterpart: string;
    store_name: string;
    qty?: Decimal;
    amount: Decimal;
    price?: Decimal;
};
/**
 * The main figure, and the same figure for the previous period.
 *
 */
export type ReportHeadline = {
    value: Decimal;
    previous_value: Decimal;
    previous_from: string;
    previous_to: string;
};
/**
 * `filters` has its defaults filled in. `entries`, latest first, need an item filter or, in purchases,
 * a supplier filter. `suppliers` compares the suppliers of one item in `purchases_by_item`.
 *
 */
export type Report = {
    kind: ReportKind;
    filters: ReportFilters;
    headline: ReportHeadline;
    items: Array<ReportRow>;
    totals: ReportRow;
    step_day_count: number;
    series: Array<ReportPoint>;
    suppliers: Array<ReportRow>;
    entries: Array<ReportEntry>;
};
export type ReorderItem = {
    item_id: string;
    name: string;
    unit: Unit;
    qty: Decimal;
    min_stock?: Decimal;
    days_left?: Decimal;
    order_qty: Decimal;
    pack_name?: string;
    pack_count?: Decimal;
    supplier_id?: string;
    supplier_name?: string;
    last_price?: Decimal;
};
export type ReorderList = {
    items: Array<ReorderItem>;
};
export type NegativeBalance = {
    store_id: string;
    item_id: string;
    qty: Decimal;
};
export type MonthEnd = {
    date: string;
    lock_date?: string;
    draft_documents: number;
    open_stocktakes: number;
    unsigned_edi_documents: number;
    negative_balances: Array<NegativeBalance>;
};
export type StockBalance = {
    store_id: string;
    item_id: string;
    qty: Decimal;
    avg_cost: Decimal;
    stock_value: Decimal;
    /**
     * The stock is valued at zero because the item was never received.
     */
    has_no_cost: boolean;
};
export type StockList = {
    items: Array<StockBalance>;
    next_cursor: string | null;
};
export type LockDate = {
    /**
     * The last closed day in the facility's time zone; null if every day is open.
     */
    lock_date: string | null;
};
export type StocktakeInput = {
    id: string;
    store_id: string;
};
export type CountEntryInput = {
    item_id: string;
    qty: Decimal;
    qty_expr?: string;
    counted_at: string;
    /**
     * The phone's clock at sending. The server shifts `counted_at` by its offset.
     */
    sent_at?: string;
};
/**
 * `qty` is in the item's unit. An entry that was undone before it arrived has a nil `item_id`.
 */
export type CountEntry = {
    id: string;
    item_id: string;
    qty: Decimal;
    qty_expr: string;
    counted_at: string;
    created_by: string | null;
    author_name: string;
    is_undone: boolean;
    /**
     * A line that was saved with the document. All of them come with every new version.
     */
    is_line: boolean;
    /**
     * The entry arrived after Post and is not counted.
     */
    is_late: boolean;
};
export type StocktakeSummary = {
    id: string;
    store_id: string | null;
    number: string;
    state: DocumentState;
    version: number;
    started_at: string;
    posting_status: PostingStatus;
    late_entry_count: number;
    counted_item_count: number;
    /**
     * Items that are counted or have stock in the store.
     */
    expected_item_count: number;
    unmapped_line_count: number;
    participant_count: number;
};
export type StocktakeList = {
    items: Array<StocktakeSummary>;
};
export type Stocktake = {
    summary: StocktakeSummary;
    entries: Array<CountEntry>;
};
export type CountDifference = {
    item_id: string;
    counted_qty: Decimal;
    book_qty: Decimal;
    qty: Decimal;
    value: Decimal;
    counted_at: string;
    /**
     * The item moved between its first and last entries, so it needs a recount.
     */
    has_moved: boolean;
    has_no_cost: boolean;
    /**
     * The book quantity depends on a day's sales that were divided at the count.
     */
    is_estimated: boolean;
};
export type StocktakeReview = {
    summary: StocktakeSummary;
    /**
     * One per counted item, the largest value first.
     */
    differences: Array<CountDifference>;
    /**
     * The stock of items without an entry; empty unless the count is a draft.
     */
    uncounted: Array<StockBalance>;
    late_entries: Array<CountEntry>;
    shortage_value: Decimal;
    surplus_value: Decimal;
};
export type Id = string;
/**
 * The `next_cursor` of the previous page.
 */
export type Cursor = string;
export type Limit = number;
/**
 * A GTIN-14. A weight barcode has zeros in place of its weight.
 */
export type Barcode = string;
export type ConnectionKindParameter = ConnectionKind;
/**
 * The store of rows that name none.
 */
export type ImportStoreId = string;
/**
 * Checks the file and saves nothing.
 */
export type ImportIsPreview = boolean;
/**
 * Saves the valid rows of a file that is otherwise refused with `import_has_problems`.
 */
export type ImportSkipInvalidRows = boolean;
/**
 * The answer to `ambiguous_number`.
 */
export type ImportDecimalMark = DecimalMark;
/**
 * The answer to `ambiguous_date`.
 */
export type ImportDateOrder = DateOrder;
/**
 * The answer to `negative_stock`.
 */
export type ImportConfirmNegativeStock = boolean;
export type EntryId = string;
export type CreateSessionData = {
    body: Credentials;
    path?: never;
    query?: never;
    url: '/sessions';
};
export type CreateSessionErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type CreateSessionError = CreateSessionErrors[keyof CreateSessionErrors];
export type CreateSessionResponses = {
    /**
     * The session.
     */
    200: Session;
};
export type CreateSessionResponse = CreateSessionResponses[keyof CreateSessionResponses];
export type DeleteSessionData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/sessions/current';
};
export type DeleteSessionErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type DeleteSessionError = DeleteSessionErrors[keyof DeleteSessionErrors];
export type DeleteSessionResponses = {
    /**
     * The session has ended.
     */
    204: void;
};
export type DeleteSessionResponse = DeleteSessionResponses[keyof DeleteSessionResponses];
export type BindDeviceData = {
    body: DeviceBinding;
    path?: never;
    query?: never;
    url: '/devices';
};
export type BindDeviceErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type BindDeviceError = BindDeviceErrors[keyof BindDeviceErrors];
export type BindDeviceResponses = {
    /**
     * The profile with its new location.
     */
    200: Profile;
};
export type BindDeviceResponse = BindDeviceResponses[keyof BindDeviceResponses];
export type UnbindDeviceData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/devices/current';
};
export type UnbindDeviceErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type UnbindDeviceError = UnbindDeviceErrors[keyof UnbindDeviceErrors];
export type UnbindDeviceResponses = {
    /**
     * The device is not bound.
     */
    204: void;
};
export type UnbindDeviceResponse = UnbindDeviceResponses[keyof UnbindDeviceResponses];
export type GetProfileData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};
export type GetProfileErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetProfileError = GetProfileErrors[keyof GetProfileErrors];
export type GetProfileResponses = {
    /**
     * The profile.
     */
    200: Profile;
};
export type GetProfileResponse = GetProfileResponses[keyof GetProfileResponses];
export type ListStoresData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/stores';
};
export type ListStoresErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListStoresError = ListStoresErrors[keyof ListStoresErrors];
export type ListStoresResponses = {
    /**
     * The stores, oldest first.
     */
    200: StoreList;
};
export type ListStoresResponse = ListStoresResponses[keyof ListStoresResponses];
export type CreateStoreData = {
    body: StoreInput;
    path?: never;
    query?: never;
    url: '/stores';
};
export type CreateStoreErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type CreateStoreError = CreateStoreErrors[keyof CreateStoreErrors];
export type CreateStoreResponses = {
    /**
     * The store.
     */
    200: Store;
};
export type CreateStoreResponse = CreateStoreResponses[keyof CreateStoreResponses];
export type ListAssistantMessagesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/assistant/messages';
};
export type ListAssistantMessagesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListAssistantMessagesError = ListAssistantMessagesErrors[keyof ListAssistantMessagesErrors];
export type ListAssistantMessagesResponses = {
    /**
     * A page.
     */
    200: AssistantMessageList;
};
export type ListAssistantMessagesResponse = ListAssistantMessagesResponses[keyof ListAssistantMessagesResponses];
export type SendAssistantMessageData = {
    body: AssistantMessageInput;
    path?: never;
    query?: never;
    url: '/assistant/messages';
};
export type SendAssistantMessageErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SendAssistantMessageError = SendAssistantMessageErrors[keyof SendAssistantMessageErrors];
export type SendAssistantMessageResponses = {
    /**
     * The answer. It is pending if the message has attachments.
     */
    200: AssistantMessage;
};
export type SendAssistantMessageResponse = SendAssistantMessageResponses[keyof SendAssistantMessageResponses];
export type ListNutritionReferencesData = {
    body?: never;
    path?: never;
    query: {
        name: string;
    };
    url: '/nutrition-references';
};
export type ListNutritionReferencesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListNutritionReferencesError = ListNutritionReferencesErrors[keyof ListNutritionReferencesErrors];
export type ListNutritionReferencesResponses = {
    /**
     * The closest first.
     */
    200: NutritionReferenceList;
};
export type ListNutritionReferencesResponse = ListNutritionReferencesResponses[keyof ListNutritionReferencesResponses];
export type DownloadAttachmentData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/attachments/{id}';
};
export type DownloadAttachmentErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type DownloadAttachmentError = DownloadAttachmentErrors[keyof DownloadAttachmentErrors];
export type DownloadAttachmentResponses = {
    /**
     * The bytes as uploaded.
     */
    200: Blob | File;
};
export type DownloadAttachmentResponse = DownloadAttachmentResponses[keyof DownloadAttachmentResponses];
export type UploadAttachmentData = {
    body: Blob | File;
    path: {
        id: string;
    };
    query: {
        /**
         * The section that the file is for. The caller must have it.
         */
        section: Section;
        file_name: string;
    };
    url: '/attachments/{id}';
};
export type UploadAttachmentErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type UploadAttachmentError = UploadAttachmentErrors[keyof UploadAttachmentErrors];
export type UploadAttachmentResponses = {
    /**
     * The stored file.
     */
    200: Attachment;
};
export type UploadAttachmentResponse = UploadAttachmentResponses[keyof UploadAttachmentResponses];
export type GetAttachmentData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/attachments/{id}/description';
};
export type GetAttachmentErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetAttachmentError = GetAttachmentErrors[keyof GetAttachmentErrors];
export type GetAttachmentResponses = {
    /**
     * The stored file.
     */
    200: Attachment;
};
export type GetAttachmentResponse = GetAttachmentResponses[keyof GetAttachmentResponses];
export type ListBarcodeLinksData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/barcode-links';
};
export type ListBarcodeLinksErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListBarcodeLinksError = ListBarcodeLinksErrors[keyof ListBarcodeLinksErrors];
export type ListBarcodeLinksResponses = {
    /**
     * A page of links.
     */
    200: BarcodeLinkList;
};
export type ListBarcodeLinksResponse = ListBarcodeLinksResponses[keyof ListBarcodeLinksResponses];
export type DeleteBarcodeLinkData = {
    body?: never;
    path: {
        /**
         * A GTIN-14. A weight barcode has zeros in place of its weight.
         */
        barcode: string;
    };
    query?: never;
    url: '/barcode-links/{barcode}';
};
export type DeleteBarcodeLinkErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type DeleteBarcodeLinkError = DeleteBarcodeLinkErrors[keyof DeleteBarcodeLinkErrors];
export type DeleteBarcodeLinkResponses = {
    /**
     * The link is deleted.
     */
    204: void;
};
export type DeleteBarcodeLinkResponse = DeleteBarcodeLinkResponses[keyof DeleteBarcodeLinkResponses];
export type SaveBarcodeLinkData = {
    body: BarcodeLinkInput;
    path: {
        /**
         * A GTIN-14. A weight barcode has zeros in place of its weight.
         */
        barcode: string;
    };
    query?: never;
    url: '/barcode-links/{barcode}';
};
export type SaveBarcodeLinkErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SaveBarcodeLinkError = SaveBarcodeLinkErrors[keyof SaveBarcodeLinkErrors];
export type SaveBarcodeLinkResponses = {
    /**
     * The link is saved.
     */
    204: void;
};
export type SaveBarcodeLinkResponse = SaveBarcodeLinkResponses[keyof SaveBarcodeLinkResponses];
export type ListCashReceiptsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/cash-receipts';
};
export type ListCashReceiptsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListCashReceiptsError = ListCashReceiptsErrors[keyof ListCashReceiptsErrors];
export type ListCashReceiptsResponses = {
    /**
     * A page, by default of 50. A duplicate is listed for a day.
     */
    200: CashReceiptList;
};
export type ListCashReceiptsResponse = ListCashReceiptsResponses[keyof ListCashReceiptsResponses];
export type RemoveCashReceiptData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/cash-receipts/{id}';
};
export type RemoveCashReceiptErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type RemoveCashReceiptError = RemoveCashReceiptErrors[keyof RemoveCashReceiptErrors];
export type RemoveCashReceiptResponses = {
    /**
     * The receipt is removed, now or earlier.
     */
    204: void;
};
export type RemoveCashReceiptResponse = RemoveCashReceiptResponses[keyof RemoveCashReceiptResponses];
export type AddCashReceiptData = {
    body: CashReceiptInput;
    path: {
        id: string;
    };
    query?: never;
    url: '/cash-receipts/{id}';
};
export type AddCashReceiptErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type AddCashReceiptError = AddCashReceiptErrors[keyof AddCashReceiptErrors];
export type AddCashReceiptResponses = {
    /**
     * The receipt.
     */
    200: CashReceipt;
};
export type AddCashReceiptResponse = AddCashReceiptResponses[keyof AddCashReceiptResponses];
export type RetryCashReceiptData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/cash-receipts/{id}/retry';
};
export type RetryCashReceiptErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type RetryCashReceiptError = RetryCashReceiptErrors[keyof RetryCashReceiptErrors];
export type RetryCashReceiptResponses = {
    /**
     * The request is queued.
     */
    204: void;
};
export type RetryCashReceiptResponse = RetryCashReceiptResponses[keyof RetryCashReceiptResponses];
export type ConfirmCashReceiptsData = {
    body: CashReceiptConfirmation;
    path?: never;
    query?: never;
    url: '/cash-purchases';
};
export type ConfirmCashReceiptsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ConfirmCashReceiptsError = ConfirmCashReceiptsErrors[keyof ConfirmCashReceiptsErrors];
export type ConfirmCashReceiptsResponses = {
    /**
     * One result for each receipt, in the request's order.
     */
    200: CashPurchaseResultList;
};
export type ConfirmCashReceiptsResponse = ConfirmCashReceiptsResponses[keyof ConfirmCashReceiptsResponses];
export type ListCashReceiptFilesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/cash-receipt-files';
};
export type ListCashReceiptFilesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListCashReceiptFilesError = ListCashReceiptFilesErrors[keyof ListCashReceiptFilesErrors];
export type ListCashReceiptFilesResponses = {
    /**
     * A page, by default of 50.
     */
    200: CashReceiptFileList;
};
export type ListCashReceiptFilesResponse = ListCashReceiptFilesResponses[keyof ListCashReceiptFilesResponses];
export type RemoveCashReceiptFileData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/cash-receipt-files/{id}';
};
export type RemoveCashReceiptFileErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type RemoveCashReceiptFileError = RemoveCashReceiptFileErrors[keyof RemoveCashReceiptFileErrors];
export type RemoveCashReceiptFileResponses = {
    /**
     * The file is removed, now or earlier.
     */
    204: void;
};
export type RemoveCashReceiptFileResponse = RemoveCashReceiptFileResponses[keyof RemoveCashReceiptFileResponses];
export type ScanCashReceiptFileData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/cash-receipt-files/{id}';
};
export type ScanCashReceiptFileErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ScanCashReceiptFileError = ScanCashReceiptFileErrors[keyof ScanCashReceiptFileErrors];
export type ScanCashReceiptFileResponses = {
    /**
     * The search is queued.
     */
    204: void;
};
export type ScanCashReceiptFileResponse = ScanCashReceiptFileResponses[keyof ScanCashReceiptFileResponses];
export type ListItemsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/items';
};
export type ListItemsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListItemsError = ListItemsErrors[keyof ListItemsErrors];
export type ListItemsResponses = {
    /**
     * A page, by default of 2,000.
     */
    200: ItemList;
};
export type ListItemsResponse = ListItemsResponses[keyof ListItemsResponses];
export type CreateItemData = {
    body: ItemInput;
    path?: never;
    query?: never;
    url: '/items';
};
export type CreateItemErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type CreateItemError = CreateItemErrors[keyof CreateItemErrors];
export type CreateItemResponses = {
    /**
     * The item. Its id can differ from the request's.
     */
    200: Item;
};
export type CreateItemResponse = CreateItemResponses[keyof CreateItemResponses];
export type UpdateItemData = {
    body: ItemInput;
    path: {
        id: string;
    };
    query?: never;
    url: '/items/{id}';
};
export type UpdateItemErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type UpdateItemError = UpdateItemErrors[keyof UpdateItemErrors];
export type UpdateItemResponses = {
    /**
     * The item.
     */
    200: Item;
};
export type UpdateItemResponse = UpdateItemResponses[keyof UpdateItemResponses];
export type ListSuppliersData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/suppliers';
};
export type ListSuppliersErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListSuppliersError = ListSuppliersErrors[keyof ListSuppliersErrors];
export type ListSuppliersResponses = {
    /**
     * A page, by default of 2,000.
     */
    200: SupplierList;
};
export type ListSuppliersResponse = ListSuppliersResponses[keyof ListSuppliersResponses];
export type CreateSupplierData = {
    body: SupplierInput;
    path?: never;
    query?: never;
    url: '/suppliers';
};
export type CreateSupplierErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type CreateSupplierError = CreateSupplierErrors[keyof CreateSupplierErrors];
export type CreateSupplierResponses = {
    /**
     * The supplier. Its id can differ from the request's.
     */
    200: Supplier;
};
export type CreateSupplierResponse = CreateSupplierResponses[keyof CreateSupplierResponses];
export type UpdateSupplierData = {
    body: SupplierInput;
    path: {
        id: string;
    };
    query?: never;
    url: '/suppliers/{id}';
};
export type UpdateSupplierErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type UpdateSupplierError = UpdateSupplierErrors[keyof UpdateSupplierErrors];
export type UpdateSupplierResponses = {
    /**
     * The supplier.
     */
    200: Supplier;
};
export type UpdateSupplierResponse = UpdateSupplierResponses[keyof UpdateSupplierResponses];
export type ListConnectionsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/connections';
};
export type ListConnectionsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListConnectionsError = ListConnectionsErrors[keyof ListConnectionsErrors];
export type ListConnectionsResponses = {
    /**
     * The connections, without secrets.
     */
    200: ConnectionList;
};
export type ListConnectionsResponse = ListConnectionsResponses[keyof ListConnectionsResponses];
export type DeleteConnectionData = {
    body?: never;
    path: {
        kind: ConnectionKind;
    };
    query?: never;
    url: '/connections/{kind}';
};
export type DeleteConnectionErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type DeleteConnectionError = DeleteConnectionErrors[keyof DeleteConnectionErrors];
export type DeleteConnectionResponses = {
    /**
     * The facility has no such connection.
     */
    204: void;
};
export type DeleteConnectionResponse = DeleteConnectionResponses[keyof DeleteConnectionResponses];
export type SaveConnectionData = {
    body: ConnectionInput;
    path: {
        kind: ConnectionKind;
    };
    query?: never;
    url: '/connections/{kind}';
};
export type SaveConnectionErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SaveConnectionError = SaveConnectionErrors[keyof SaveConnectionErrors];
export type SaveConnectionResponses = {
    /**
     * The connection.
     */
    200: Connection;
};
export type SaveConnectionResponse = SaveConnectionResponses[keyof SaveConnectionResponses];
export type TestConnectionData = {
    body?: never;
    path: {
        kind: ConnectionKind;
    };
    query?: never;
    url: '/connections/{kind}/test';
};
export type TestConnectionErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type TestConnectionError = TestConnectionErrors[keyof TestConnectionErrors];
export type TestConnectionResponses = {
    /**
     * The result, also of a failed test.
     */
    200: ConnectionTest;
};
export type TestConnectionResponse = TestConnectionResponses[keyof TestConnectionResponses];
export type ListDocumentsData = {
    body?: never;
    path?: never;
    query?: {
        type?: DocumentType;
        state?: DocumentState;
        /**
         * Part of a number, a comment, or a supplier's or an item's name.
         */
        search?: string;
        supplier_id?: string;
        store_id?: string;
        item_id?: string;
        /**
         * The first day of movement.
         */
        from?: string;
        /**
         * The last day of movement.
         */
        to?: string;
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/documents';
};
export type ListDocumentsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListDocumentsError = ListDocumentsErrors[keyof ListDocumentsErrors];
export type ListDocumentsResponses = {
    /**
     * A page, by default of 50.
     */
    200: DocumentList;
};
export type ListDocumentsResponse = ListDocumentsResponses[keyof ListDocumentsResponses];
export type DeleteDocumentData = {
    body?: never;
    path: {
        id: string;
    };
    query?: {
        /**
         * Refuses the deletion if the draft has another version.
         */
        version?: number;
    };
    url: '/documents/{id}';
};
export type DeleteDocumentErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type DeleteDocumentError = DeleteDocumentErrors[keyof DeleteDocumentErrors];
export type DeleteDocumentResponses = {
    /**
     * The draft is deleted, now or earlier.
     */
    204: void;
};
export type DeleteDocumentResponse = DeleteDocumentResponses[keyof DeleteDocumentResponses];
export type GetDocumentData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/documents/{id}';
};
export type GetDocumentErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetDocumentError = GetDocumentErrors[keyof GetDocumentErrors];
export type GetDocumentResponses = {
    /**
     * The document.
     */
    200: Document;
};
export type GetDocumentResponse = GetDocumentResponses[keyof GetDocumentResponses];
export type SaveDocumentData = {
    body: DocumentInput;
    path: {
        id: string;
    };
    query?: never;
    url: '/documents/{id}';
};
export type SaveDocumentErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SaveDocumentError = SaveDocumentErrors[keyof SaveDocumentErrors];
export type SaveDocumentResponses = {
    /**
     * The draft, or the first result of a repeated `operation_id`.
     */
    200: Document;
};
export type SaveDocumentResponse = SaveDocumentResponses[keyof SaveDocumentResponses];
export type GetDocumentHistoryData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/documents/{id}/history';
};
export type GetDocumentHistoryErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetDocumentHistoryError = GetDocumentHistoryErrors[keyof GetDocumentHistoryErrors];
export type GetDocumentHistoryResponses = {
    /**
     * The entries, oldest first.
     */
    200: DocumentHistory;
};
export type GetDocumentHistoryResponse = GetDocumentHistoryResponses[keyof GetDocumentHistoryResponses];
export type LinkDuplicateDocumentData = {
    body: {
        first_document_id: string;
        version?: number;
    };
    path: {
        id: string;
    };
    query?: never;
    url: '/documents/{id}/link';
};
export type LinkDuplicateDocumentErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type LinkDuplicateDocumentError = LinkDuplicateDocumentErrors[keyof LinkDuplicateDocumentErrors];
export type LinkDuplicateDocumentResponses = {
    /**
     * The first copy.
     */
    200: Document;
};
export type LinkDuplicateDocumentResponse = LinkDuplicateDocumentResponses[keyof LinkDuplicateDocumentResponses];
export type GetEdiInboxData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/edi-inbox';
};
export type GetEdiInboxErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetEdiInboxError = GetEdiInboxErrors[keyof GetEdiInboxErrors];
export type GetEdiInboxResponses = {
    /**
     * The state of the connections that feed the inbox.
     */
    200: EdiInbox;
};
export type GetEdiInboxResponse = GetEdiInboxResponses[keyof GetEdiInboxResponses];
export type SyncEdiInboxData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/edi-inbox/sync';
};
export type SyncEdiInboxErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SyncEdiInboxError = SyncEdiInboxErrors[keyof SyncEdiInboxErrors];
export type SyncEdiInboxResponses = {
    /**
     * The operator's feed will be read now.
     */
    204: void;
};
export type SyncEdiInboxResponse = SyncEdiInboxResponses[keyof SyncEdiInboxResponses];
export type ImportEdiFileData = {
    /**
     * One XML file, or a ZIP archive of them.
     */
    body: Blob | File;
    path?: never;
    query?: {
        file_name?: string;
    };
    url: '/edi-inbox/import';
};
export type ImportEdiFileErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ImportEdiFileError = ImportEdiFileErrors[keyof ImportEdiFileErrors];
export type ImportEdiFileResponses = {
    /**
     * One result for each XML file. A single unreadable file is a problem instead.
     */
    200: EdiImportResultList;
};
export type ImportEdiFileResponse = ImportEdiFileResponses[keyof ImportEdiFileResponses];
export type SignEdiDocumentsData = {
    body: EdiSelection;
    path?: never;
    query?: never;
    url: '/edi-inbox/sign';
};
export type SignEdiDocumentsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SignEdiDocumentsError = SignEdiDocumentsErrors[keyof SignEdiDocumentsErrors];
export type SignEdiDocumentsResponses = {
    /**
     * A result without a problem is queued; the document shows the operator's verdict later.
     */
    200: EdiActionResultList;
};
export type SignEdiDocumentsResponse = SignEdiDocumentsResponses[keyof SignEdiDocumentsResponses];
export type RejectEdiDocumentsData = {
    body: EdiRejection;
    path?: never;
    query?: never;
    url: '/edi-inbox/reject';
};
export type RejectEdiDocumentsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type RejectEdiDocumentsError = RejectEdiDocumentsErrors[keyof RejectEdiDocumentsErrors];
export type RejectEdiDocumentsResponses = {
    /**
     * A result without a problem is queued; the document shows the operator's verdict later.
     */
    200: EdiActionResultList;
};
export type RejectEdiDocumentsResponse = RejectEdiDocumentsResponses[keyof RejectEdiDocumentsResponses];
export type CreateEdiReceiptsData = {
    body: EdiSelection;
    path?: never;
    query?: never;
    url: '/edi-inbox/receipts';
};
export type CreateEdiReceiptsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type CreateEdiReceiptsError = CreateEdiReceiptsErrors[keyof CreateEdiReceiptsErrors];
export type CreateEdiReceiptsResponses = {
    /**
     * A result without a problem has the id of its draft receipt.
     */
    200: EdiActionResultList;
};
export type CreateEdiReceiptsResponse = CreateEdiReceiptsResponses[keyof CreateEdiReceiptsResponses];
export type ListEdiDocumentsData = {
    body?: never;
    path?: never;
    query?: {
        kind?: EdiKind;
        signature?: EdiSignature;
        has_marked?: boolean;
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/edi-documents';
};
export type ListEdiDocumentsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListEdiDocumentsError = ListEdiDocumentsErrors[keyof ListEdiDocumentsErrors];
export type ListEdiDocumentsResponses = {
    /**
     * Newest first.
     */
    200: EdiDocumentList;
};
export type ListEdiDocumentsResponse = ListEdiDocumentsResponses[keyof ListEdiDocumentsResponses];
export type GetEdiDocumentData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/edi-documents/{id}';
};
export type GetEdiDocumentErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetEdiDocumentError = GetEdiDocumentErrors[keyof GetEdiDocumentErrors];
export type GetEdiDocumentResponses = {
    /**
     * The document.
     */
    200: EdiDocument;
};
export type GetEdiDocumentResponse = GetEdiDocumentResponses[keyof GetEdiDocumentResponses];
export type LinkEdiReceiptData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/edi-documents/{id}/receipt-link';
};
export type LinkEdiReceiptErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type LinkEdiReceiptError = LinkEdiReceiptErrors[keyof LinkEdiReceiptErrors];
export type LinkEdiReceiptResponses = {
    /**
     * The document is linked to the existing receipt of the same delivery.
     */
    204: void;
};
export type LinkEdiReceiptResponse = LinkEdiReceiptResponses[keyof LinkEdiReceiptResponses];
export type UnlinkEdiDocumentsData = {
    body?: never;
    path: {
        id: string;
        linked_id: string;
    };
    query?: never;
    url: '/edi-documents/{id}/links/{linked_id}';
};
export type UnlinkEdiDocumentsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type UnlinkEdiDocumentsError = UnlinkEdiDocumentsErrors[keyof UnlinkEdiDocumentsErrors];
export type UnlinkEdiDocumentsResponses = {
    /**
     * The documents are not linked.
     */
    204: void;
};
export type UnlinkEdiDocumentsResponse = UnlinkEdiDocumentsResponses[keyof UnlinkEdiDocumentsResponses];
export type LinkEdiDocumentsData = {
    body?: never;
    path: {
        id: string;
        linked_id: string;
    };
    query?: never;
    url: '/edi-documents/{id}/links/{linked_id}';
};
export type LinkEdiDocumentsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type LinkEdiDocumentsError = LinkEdiDocumentsErrors[keyof LinkEdiDocumentsErrors];
export type LinkEdiDocumentsResponses = {
    /**
     * The transfer document and the waybill are linked.
     */
    204: void;
};
export type LinkEdiDocumentsResponse = LinkEdiDocumentsResponses[keyof LinkEdiDocumentsResponses];
export type ListMarkCodesData = {
    body?: never;
    path: {
        id: string;
    };
    query?: {
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/edi-documents/{id}/mark-codes';
};
export type ListMarkCodesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListMarkCodesError = ListMarkCodesErrors[keyof ListMarkCodesErrors];
export type ListMarkCodesResponses = {
    /**
     * Withdrawn codes first, then unknown ones.
     */
    200: MarkCodeList;
};
export type ListMarkCodesResponse = ListMarkCodesResponses[keyof ListMarkCodesResponses];
export type CheckMarkCodesData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/edi-documents/{id}/mark-codes/check';
};
export type CheckMarkCodesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type CheckMarkCodesError = CheckMarkCodesErrors[keyof CheckMarkCodesErrors];
export type CheckMarkCodesResponses = {
    /**
     * The check is queued.
     */
    204: void;
};
export type CheckMarkCodesResponse = CheckMarkCodesResponses[keyof CheckMarkCodesResponses];
export type MatchMarkCodeData = {
    body: MarkCodeScan;
    path: {
        id: string;
    };
    query?: never;
    url: '/edi-documents/{id}/mark-codes/match';
};
export type MatchMarkCodeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type MatchMarkCodeError = MatchMarkCodeErrors[keyof MatchMarkCodeErrors];
export type MatchMarkCodeResponses = {
    /**
     * Whether the scanned package belongs to the document.
     */
    200: MarkCodeMatch;
};
export type MatchMarkCodeResponse = MatchMarkCodeResponses[keyof MatchMarkCodeResponses];
export type ListEmployeesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/employees';
};
export type ListEmployeesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListEmployeesError = ListEmployeesErrors[keyof ListEmployeesErrors];
export type ListEmployeesResponses = {
    /**
     * The employees by name.
     */
    200: EmployeeList;
};
export type ListEmployeesResponse = ListEmployeesResponses[keyof ListEmployeesResponses];
export type CreateEmployeeData = {
    body: EmployeeInput;
    path?: never;
    query?: never;
    url: '/employees';
};
export type CreateEmployeeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type CreateEmployeeError = CreateEmployeeErrors[keyof CreateEmployeeErrors];
export type CreateEmployeeResponses = {
    /**
     * The employee.
     */
    200: Employee;
};
export type CreateEmployeeResponse = CreateEmployeeResponses[keyof CreateEmployeeResponses];
export type UpdateEmployeeData = {
    body: EmployeeInput;
    path: {
        id: string;
    };
    query?: never;
    url: '/employees/{id}';
};
export type UpdateEmployeeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type UpdateEmployeeError = UpdateEmployeeErrors[keyof UpdateEmployeeErrors];
export type UpdateEmployeeResponses = {
    /**
     * The employee.
     */
    200: Employee;
};
export type UpdateEmployeeResponse = UpdateEmployeeResponses[keyof UpdateEmployeeResponses];
export type ListAccessCodesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/access-codes';
};
export type ListAccessCodesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListAccessCodesError = ListAccessCodesErrors[keyof ListAccessCodesErrors];
export type ListAccessCodesResponses = {
    /**
     * The codes without their digits, newest first.
     */
    200: AccessCodeList;
};
export type ListAccessCodesResponse = ListAccessCodesResponses[keyof ListAccessCodesResponses];
export type IssueAccessCodeData = {
    body: AccessCodeInput;
    path?: never;
    query?: never;
    url: '/access-codes';
};
export type IssueAccessCodeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type IssueAccessCodeError = IssueAccessCodeErrors[keyof IssueAccessCodeErrors];
export type IssueAccessCodeResponses = {
    /**
     * The code. It cannot be read again.
     */
    200: IssuedCode;
};
export type IssueAccessCodeResponse = IssueAccessCodeResponses[keyof IssueAccessCodeResponses];
export type ExpireAccessCodeData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/access-codes/{id}';
};
export type ExpireAccessCodeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ExpireAccessCodeError = ExpireAccessCodeErrors[keyof ExpireAccessCodeErrors];
export type ExpireAccessCodeResponses = {
    /**
     * The code no longer works.
     */
    204: void;
};
export type ExpireAccessCodeResponse = ExpireAccessCodeResponses[keyof ExpireAccessCodeResponses];
export type ListDevicesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/bound-devices';
};
export type ListDevicesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListDevicesError = ListDevicesErrors[keyof ListDevicesErrors];
export type ListDevicesResponses = {
    /**
     * The devices, most recently seen first.
     */
    200: DeviceList;
};
export type ListDevicesResponse = ListDevicesResponses[keyof ListDevicesResponses];
export type RevokeDeviceData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/bound-devices/{id}';
};
export type RevokeDeviceErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type RevokeDeviceError = RevokeDeviceErrors[keyof RevokeDeviceErrors];
export type RevokeDeviceResponses = {
    /**
     * The device has no access.
     */
    204: void;
};
export type RevokeDeviceResponse = RevokeDeviceResponses[keyof RevokeDeviceResponses];
export type UpdateFacilityData = {
    body: FacilityInput;
    path?: never;
    query?: never;
    url: '/facility';
};
export type UpdateFacilityErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type UpdateFacilityError = UpdateFacilityErrors[keyof UpdateFacilityErrors];
export type UpdateFacilityResponses = {
    /**
     * The facility.
     */
    200: Facility;
};
export type UpdateFacilityResponse = UpdateFacilityResponses[keyof UpdateFacilityResponses];
export type GetSetupProgressData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/facility/setup';
};
export type GetSetupProgressErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetSetupProgressError = GetSetupProgressErrors[keyof GetSetupProgressErrors];
export type GetSetupProgressResponses = {
    /**
     * The progress.
     */
    200: SetupProgress;
};
export type GetSetupProgressResponse = GetSetupProgressResponses[keyof GetSetupProgressResponses];
export type ListLocationsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/locations';
};
export type ListLocationsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListLocationsError = ListLocationsErrors[keyof ListLocationsErrors];
export type ListLocationsResponses = {
    /**
     * The locations, oldest first.
     */
    200: LocationList;
};
export type ListLocationsResponse = ListLocationsResponses[keyof ListLocationsResponses];
export type CreateLocationData = {
    body: NameInput;
    path?: never;
    query?: never;
    url: '/locations';
};
export type CreateLocationErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type CreateLocationError = CreateLocationErrors[keyof CreateLocationErrors];
export type CreateLocationResponses = {
    /**
     * The location.
     */
    200: Location;
};
export type CreateLocationResponse = CreateLocationResponses[keyof CreateLocationResponses];
export type RenameLocationData = {
    body: NameInput;
    path: {
        id: string;
    };
    query?: never;
    url: '/locations/{id}';
};
export type RenameLocationErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type RenameLocationError = RenameLocationErrors[keyof RenameLocationErrors];
export type RenameLocationResponses = {
    /**
     * The location.
     */
    200: Location;
};
export type RenameLocationResponse = RenameLocationResponses[keyof RenameLocationResponses];
export type RenameStoreData = {
    body: NameInput;
    path: {
        id: string;
    };
    query?: never;
    url: '/stores/{id}';
};
export type RenameStoreErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type RenameStoreError = RenameStoreErrors[keyof RenameStoreErrors];
export type RenameStoreResponses = {
    /**
     * The store.
     */
    200: Store;
};
export type RenameStoreResponse = RenameStoreResponses[keyof RenameStoreResponses];
export type ListAuditLogData = {
    body?: never;
    path?: never;
    query?: {
        category?: AuditCategory;
        employee_id?: string;
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/audit-log';
};
export type ListAuditLogErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListAuditLogError = ListAuditLogErrors[keyof ListAuditLogErrors];
export type ListAuditLogResponses = {
    /**
     * A page of entries, newest first.
     */
    200: AuditLog;
};
export type ListAuditLogResponse = ListAuditLogResponses[keyof ListAuditLogResponses];
export type ListFindingsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Answers with the findings as last computed, without waiting for those of the latest postings.
         */
        allow_stale?: boolean;
    };
    url: '/findings';
};
export type ListFindingsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListFindingsError = ListFindingsErrors[keyof ListFindingsErrors];
export type ListFindingsResponses = {
    /**
     * The largest amount first.
     */
    200: FindingList;
};
export type ListFindingsResponse = ListFindingsResponses[keyof ListFindingsResponses];
export type SetFindingDismissalData = {
    body: {
        is_dismissed: boolean;
    };
    path: {
        id: string;
    };
    query?: never;
    url: '/findings/{id}/dismissal';
};
export type SetFindingDismissalErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SetFindingDismissalError = SetFindingDismissalErrors[keyof SetFindingDismissalErrors];
export type SetFindingDismissalResponses = {
    /**
     * The status is stored.
     */
    204: void;
};
export type SetFindingDismissalResponse = SetFindingDismissalResponses[keyof SetFindingDismissalResponses];
export type ListAveragePricesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/average-prices';
};
export type ListAveragePricesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListAveragePricesError = ListAveragePricesErrors[keyof ListAveragePricesErrors];
export type ListAveragePricesResponses = {
    /**
     * One row per item that was bought in those days.
     */
    200: AveragePriceList;
};
export type ListAveragePricesResponse = ListAveragePricesResponses[keyof ListAveragePricesResponses];
export type GetHomeData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/home';
};
export type GetHomeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetHomeError = GetHomeErrors[keyof GetHomeErrors];
export type GetHomeResponses = {
    /**
     * The counters.
     */
    200: HomeCounters;
};
export type GetHomeResponse = GetHomeResponses[keyof GetHomeResponses];
export type ImportSalesData = {
    body: Blob | File;
    path?: never;
    query: {
        /**
         * The store of rows that name none.
         */
        store_id: string;
        /**
         * Checks the file and saves nothing.
         */
        is_preview?: boolean;
        /**
         * Saves the valid rows of a file that is otherwise refused with `import_has_problems`.
         */
        skip_invalid_rows?: boolean;
        /**
         * The answer to `ambiguous_number`.
         */
        decimal_mark?: DecimalMark;
        /**
         * The answer to `ambiguous_date`.
         */
        date_order?: DateOrder;
        /**
         * The answer to `negative_stock`.
         */
        confirm_negative_stock?: boolean;
    };
    url: '/imports/sales';
};
export type ImportSalesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ImportSalesError = ImportSalesErrors[keyof ImportSalesErrors];
export type ImportSalesResponses = {
    /**
     * What was saved, or what would be.
     */
    200: ImportResult;
};
export type ImportSalesResponse = ImportSalesResponses[keyof ImportSalesResponses];
export type ImportItemsData = {
    body: Blob | File;
    path?: never;
    query: {
        /**
         * The store of rows that name none.
         */
        store_id: string;
        /**
         * Checks the file and saves nothing.
         */
        is_preview?: boolean;
        /**
         * Saves the valid rows of a file that is otherwise refused with `import_has_problems`.
         */
        skip_invalid_rows?: boolean;
        /**
         * The answer to `ambiguous_number`.
         */
        decimal_mark?: DecimalMark;
        /**
         * The day at whose start the balances held; by default now.
         */
        date?: string;
    };
    url: '/imports/items';
};
export type ImportItemsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ImportItemsError = ImportItemsErrors[keyof ImportItemsErrors];
export type ImportItemsResponses = {
    /**
     * What was saved, or what would be.
     */
    200: ImportResult;
};
export type ImportItemsResponse = ImportItemsResponses[keyof ImportItemsResponses];
export type GetInventorySyncData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/inventory-system/sync';
};
export type GetInventorySyncErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetInventorySyncError = GetInventorySyncErrors[keyof GetInventorySyncErrors];
export type GetInventorySyncResponses = {
    /**
     * The state. A standalone facility gets 409 `connection_not_configured`.
     */
    200: InventorySync;
};
export type GetInventorySyncResponse = GetInventorySyncResponses[keyof GetInventorySyncResponses];
export type RequestInventorySyncData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/inventory-system/sync';
};
export type RequestInventorySyncErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type RequestInventorySyncError = RequestInventorySyncErrors[keyof RequestInventorySyncErrors];
export type RequestInventorySyncResponses = {
    /**
     * The state, with `is_running` set.
     */
    202: InventorySync;
};
export type RequestInventorySyncResponse = RequestInventorySyncResponses[keyof RequestInventorySyncResponses];
export type TestInventorySystemData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/inventory-system/test';
};
export type TestInventorySystemErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type TestInventorySystemError = TestInventorySystemErrors[keyof TestInventorySystemErrors];
export type TestInventorySystemResponses = {
    /**
     * The choices. A failure is a 409 whose code is an `InventoryErrorCode`, with the parameter `text`.
     */
    200: InventorySystemTest;
};
export type TestInventorySystemResponse = TestInventorySystemResponses[keyof TestInventorySystemResponses];
export type GetInventorySettingsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/inventory-system/settings';
};
export type GetInventorySettingsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetInventorySettingsError = GetInventorySettingsErrors[keyof GetInventorySettingsErrors];
export type GetInventorySettingsResponses = {
    /**
     * The settings, with every location.
     */
    200: InventorySettings;
};
export type GetInventorySettingsResponse = GetInventorySettingsResponses[keyof GetInventorySettingsResponses];
export type SaveInventorySettingsData = {
    body: InventorySettings;
    path?: never;
    query?: never;
    url: '/inventory-system/settings';
};
export type SaveInventorySettingsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SaveInventorySettingsError = SaveInventorySettingsErrors[keyof SaveInventorySettingsErrors];
export type SaveInventorySettingsResponses = {
    /**
     * The saved settings.
     */
    200: InventorySettings;
};
export type SaveInventorySettingsResponse = SaveInventorySettingsResponses[keyof SaveInventorySettingsResponses];
export type ConfirmPostingOutcomeData = {
    body: PostingOutcome;
    path: {
        id: string;
    };
    query?: never;
    url: '/documents/{id}/posting-outcome';
};
export type ConfirmPostingOutcomeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ConfirmPostingOutcomeError = ConfirmPostingOutcomeErrors[keyof ConfirmPostingOutcomeErrors];
export type ConfirmPostingOutcomeResponses = {
    /**
     * The settled document.
     */
    200: Document;
};
export type ConfirmPostingOutcomeResponse = ConfirmPostingOutcomeResponses[keyof ConfirmPostingOutcomeResponses];
export type ChangePasswordData = {
    body: PasswordChange;
    path?: never;
    query?: never;
    url: '/me/password';
};
export type ChangePasswordErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ChangePasswordError = ChangePasswordErrors[keyof ChangePasswordErrors];
export type ChangePasswordResponses = {
    /**
     * The password is changed.
     */
    204: void;
};
export type ChangePasswordResponse = ChangePasswordResponses[keyof ChangePasswordResponses];
export type IssuePasswordCodeData = {
    body: PasswordCodeInput;
    path: {
        id: string;
    };
    query?: never;
    url: '/employees/{id}/password-codes';
};
export type IssuePasswordCodeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type IssuePasswordCodeError = IssuePasswordCodeErrors[keyof IssuePasswordCodeErrors];
export type IssuePasswordCodeResponses = {
    /**
     * The code. It cannot be read again.
     */
    200: IssuedPasswordCode;
};
export type IssuePasswordCodeResponse = IssuePasswordCodeResponses[keyof IssuePasswordCodeResponses];
export type RequestPasswordResetData = {
    body: PasswordResetRequest;
    path?: never;
    query?: never;
    url: '/password-reset-requests';
};
export type RequestPasswordResetErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type RequestPasswordResetError = RequestPasswordResetErrors[keyof RequestPasswordResetErrors];
export type RequestPasswordResetResponses = {
    /**
     * The request is accepted, whether or not the email is an employee's.
     */
    204: void;
};
export type RequestPasswordResetResponse = RequestPasswordResetResponses[keyof RequestPasswordResetResponses];
export type ResetPasswordData = {
    body: PasswordReset;
    path?: never;
    query?: never;
    url: '/password-resets';
};
export type ResetPasswordErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ResetPasswordError = ResetPasswordErrors[keyof ResetPasswordErrors];
export type ResetPasswordResponses = {
    /**
     * The password is set.
     */
    204: void;
};
export type ResetPasswordResponse = ResetPasswordResponses[keyof ResetPasswordResponses];
export type ListPhotoBillsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/photo-bills';
};
export type ListPhotoBillsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListPhotoBillsError = ListPhotoBillsErrors[keyof ListPhotoBillsErrors];
export type ListPhotoBillsResponses = {
    /**
     * A page, by default of 50.
     */
    200: PhotoBillList;
};
export type ListPhotoBillsResponse = ListPhotoBillsResponses[keyof ListPhotoBillsResponses];
export type DeletePhotoBillData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/photo-bills/{id}';
};
export type DeletePhotoBillErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type DeletePhotoBillError = DeletePhotoBillErrors[keyof DeletePhotoBillErrors];
export type DeletePhotoBillResponses = {
    /**
     * The bill is discarded, now or earlier.
     */
    204: void;
};
export type DeletePhotoBillResponse = DeletePhotoBillResponses[keyof DeletePhotoBillResponses];
export type GetPhotoBillData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/photo-bills/{id}';
};
export type GetPhotoBillErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetPhotoBillError = GetPhotoBillErrors[keyof GetPhotoBillErrors];
export type GetPhotoBillResponses = {
    /**
     * The bill.
     */
    200: PhotoBill;
};
export type GetPhotoBillResponse = GetPhotoBillResponses[keyof GetPhotoBillResponses];
export type SavePhotoBillData = {
    body: PhotoBillInput;
    path: {
        id: string;
    };
    query?: never;
    url: '/photo-bills/{id}';
};
export type SavePhotoBillErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SavePhotoBillError = SavePhotoBillErrors[keyof SavePhotoBillErrors];
export type SavePhotoBillResponses = {
    /**
     * The bill.
     */
    200: PhotoBill;
};
export type SavePhotoBillResponse = SavePhotoBillResponses[keyof SavePhotoBillResponses];
export type RetryPhotoBillData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/photo-bills/{id}/retry';
};
export type RetryPhotoBillErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type RetryPhotoBillError = RetryPhotoBillErrors[keyof RetryPhotoBillErrors];
export type RetryPhotoBillResponses = {
    /**
     * The bill is queued, unless it had not failed.
     */
    204: void;
};
export type RetryPhotoBillResponse = RetryPhotoBillResponses[keyof RetryPhotoBillResponses];
export type LinkPhotoBillData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/photo-bills/{id}/link';
};
export type LinkPhotoBillErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type LinkPhotoBillError = LinkPhotoBillErrors[keyof LinkPhotoBillErrors];
export type LinkPhotoBillResponses = {
    /**
     * The pages are attached.
     */
    204: void;
};
export type LinkPhotoBillResponse = LinkPhotoBillResponses[keyof LinkPhotoBillResponses];
export type GetPhotoBillCropData = {
    body?: never;
    path: {
        id: string;
        line_id: string;
    };
    query?: never;
    url: '/photo-bills/{id}/crops/{line_id}';
};
export type GetPhotoBillCropErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetPhotoBillCropError = GetPhotoBillCropErrors[keyof GetPhotoBillCropErrors];
export type GetPhotoBillCropResponses = {
    /**
     * The upright row.
     */
    200: Blob | File;
};
export type GetPhotoBillCropResponse = GetPhotoBillCropResponses[keyof GetPhotoBillCropResponses];
export type PostDocumentData = {
    body?: PostingRequest;
    path: {
        id: string;
    };
    query?: never;
    url: '/documents/{id}/post';
};
export type PostDocumentErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type PostDocumentError = PostDocumentErrors[keyof PostDocumentErrors];
export type PostDocumentResponses = {
    /**
     * The posted document.
     */
    200: Document;
    /**
     * The document, whose `posting_status` is `pending` until the inventory control system answers.
     */
    202: Document;
};
export type PostDocumentResponse = PostDocumentResponses[keyof PostDocumentResponses];
export type CancelDocumentData = {
    body?: PostingRequest;
    path: {
        id: string;
    };
    query?: never;
    url: '/documents/{id}/cancel';
};
export type CancelDocumentErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type CancelDocumentError = CancelDocumentErrors[keyof CancelDocumentErrors];
export type CancelDocumentResponses = {
    /**
     * The cancelled document.
     */
    200: Document;
    /**
     * The document, whose `posting_status` is `pending` until the inventory control system answers.
     */
    202: Document;
};
export type CancelDocumentResponse = CancelDocumentResponses[keyof CancelDocumentResponses];
export type ListRecipesData = {
    body?: never;
    path?: never;
    query?: {
        status?: RecipeStatus;
    };
    url: '/recipes';
};
export type ListRecipesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListRecipesError = ListRecipesErrors[keyof ListRecipesErrors];
export type ListRecipesResponses = {
    /**
     * The cards, with the costs of the device's location.
     */
    200: RecipeList;
};
export type ListRecipesResponse = ListRecipesResponses[keyof ListRecipesResponses];
export type DeleteRecipeData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/recipes/{id}';
};
export type DeleteRecipeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type DeleteRecipeError = DeleteRecipeErrors[keyof DeleteRecipeErrors];
export type DeleteRecipeResponses = {
    /**
     * The card is deleted.
     */
    204: void;
};
export type DeleteRecipeResponse = DeleteRecipeResponses[keyof DeleteRecipeResponses];
export type GetRecipeData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/recipes/{id}';
};
export type GetRecipeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetRecipeError = GetRecipeErrors[keyof GetRecipeErrors];
export type GetRecipeResponses = {
    /**
     * The card.
     */
    200: Recipe;
};
export type GetRecipeResponse = GetRecipeResponses[keyof GetRecipeResponses];
export type SaveRecipeData = {
    body: RecipeInput;
    path: {
        id: string;
    };
    query?: never;
    url: '/recipes/{id}';
};
export type SaveRecipeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SaveRecipeError = SaveRecipeErrors[keyof SaveRecipeErrors];
export type SaveRecipeResponses = {
    /**
     * The card.
     */
    200: Recipe;
};
export type SaveRecipeResponse = SaveRecipeResponses[keyof SaveRecipeResponses];
export type ApproveRecipeData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/recipes/{id}/approve';
};
export type ApproveRecipeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ApproveRecipeError = ApproveRecipeErrors[keyof ApproveRecipeErrors];
export type ApproveRecipeResponses = {
    /**
     * The active card.
     */
    200: Recipe;
};
export type ApproveRecipeResponse = ApproveRecipeResponses[keyof ApproveRecipeResponses];
export type GetReportData = {
    body?: never;
    path: {
        kind: ReportKind;
    };
    query?: {
        from?: string;
        to?: string;
        store_id?: string;
        supplier_id?: string;
        item_id?: string;
        category?: string;
        basis?: AbcBasis;
    };
    url: '/reports/{kind}';
};
export type GetReportErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetReportError = GetReportErrors[keyof GetReportErrors];
export type GetReportResponses = {
    /**
     * All rows of the report.
     */
    200: Report;
};
export type GetReportResponse = GetReportResponses[keyof GetReportResponses];
export type GetReorderListData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/reorder-list';
};
export type GetReorderListErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetReorderListError = GetReorderListErrors[keyof GetReorderListErrors];
export type GetReorderListResponses = {
    /**
     * The most urgent item first.
     */
    200: ReorderList;
};
export type GetReorderListResponse = GetReorderListResponses[keyof GetReorderListResponses];
export type GetMonthEndData = {
    body?: never;
    path?: never;
    query: {
        date: string;
    };
    url: '/month-end';
};
export type GetMonthEndErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetMonthEndError = GetMonthEndErrors[keyof GetMonthEndErrors];
export type GetMonthEndResponses = {
    /**
     * The checklist.
     */
    200: MonthEnd;
};
export type GetMonthEndResponse = GetMonthEndResponses[keyof GetMonthEndResponses];
export type ListStockData = {
    body?: never;
    path?: never;
    query?: {
        store_id?: string;
        item_id?: string;
        /**
         * Count only the movements up to and including this instant.
         */
        at?: string;
        /**
         * The `next_cursor` of the previous page.
         */
        cursor?: string;
        limit?: number;
    };
    url: '/stock';
};
export type ListStockErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListStockError = ListStockErrors[keyof ListStockErrors];
export type ListStockResponses = {
    /**
     * One page of balances.
     */
    200: StockList;
};
export type ListStockResponse = ListStockResponses[keyof ListStockResponses];
export type GetLockDateData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/lock-date';
};
export type GetLockDateErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetLockDateError = GetLockDateErrors[keyof GetLockDateErrors];
export type GetLockDateResponses = {
    /**
     * The facility's lock date.
     */
    200: LockDate;
};
export type GetLockDateResponse = GetLockDateResponses[keyof GetLockDateResponses];
export type SetLockDateData = {
    body: LockDate;
    path?: never;
    query?: never;
    url: '/lock-date';
};
export type SetLockDateErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SetLockDateError = SetLockDateErrors[keyof SetLockDateErrors];
export type SetLockDateResponses = {
    /**
     * The new lock date.
     */
    200: LockDate;
};
export type SetLockDateResponse = SetLockDateResponses[keyof SetLockDateResponses];
export type ListStocktakesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/stocktakes';
};
export type ListStocktakesErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ListStocktakesError = ListStocktakesErrors[keyof ListStocktakesErrors];
export type ListStocktakesResponses = {
    /**
     * The counts, latest first.
     */
    200: StocktakeList;
};
export type ListStocktakesResponse = ListStocktakesResponses[keyof ListStocktakesResponses];
export type OpenStocktakeData = {
    body: StocktakeInput;
    path?: never;
    query?: never;
    url: '/stocktakes';
};
export type OpenStocktakeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type OpenStocktakeError = OpenStocktakeErrors[keyof OpenStocktakeErrors];
export type OpenStocktakeResponses = {
    /**
     * The count. Its `id` differs from the request's if it was already open.
     */
    200: Stocktake;
};
export type OpenStocktakeResponse = OpenStocktakeResponses[keyof OpenStocktakeResponses];
export type GetStocktakeData = {
    body?: never;
    path: {
        id: string;
    };
    query?: {
        /**
         * Returns only the entries that changed after this version.
         */
        after_version?: number;
    };
    url: '/stocktakes/{id}';
};
export type GetStocktakeErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetStocktakeError = GetStocktakeErrors[keyof GetStocktakeErrors];
export type GetStocktakeResponses = {
    /**
     * The count.
     */
    200: Stocktake;
};
export type GetStocktakeResponse = GetStocktakeResponses[keyof GetStocktakeResponses];
export type GetStocktakeReviewData = {
    body?: never;
    path: {
        id: string;
    };
    query?: never;
    url: '/stocktakes/{id}/review';
};
export type GetStocktakeReviewErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type GetStocktakeReviewError = GetStocktakeReviewErrors[keyof GetStocktakeReviewErrors];
export type GetStocktakeReviewResponses = {
    /**
     * What posting gives, or gave.
     */
    200: StocktakeReview;
};
export type GetStocktakeReviewResponse = GetStocktakeReviewResponses[keyof GetStocktakeReviewResponses];
export type ZeroUncountedItemsData = {
    body: {
        item_ids: Array<string>;
    };
    path: {
        id: string;
    };
    query?: never;
    url: '/stocktakes/{id}/zero-counts';
};
export type ZeroUncountedItemsErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type ZeroUncountedItemsError = ZeroUncountedItemsErrors[keyof ZeroUncountedItemsErrors];
export type ZeroUncountedItemsResponses = {
    /**
     * The items are counted.
     */
    204: void;
};
export type ZeroUncountedItemsResponse = ZeroUncountedItemsResponses[keyof ZeroUncountedItemsResponses];
export type UndoCountEntryData = {
    body?: never;
    path: {
        id: string;
        entry_id: string;
    };
    query?: never;
    url: '/documents/{id}/count-entries/{entry_id}';
};
export type UndoCountEntryErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type UndoCountEntryError = UndoCountEntryErrors[keyof UndoCountEntryErrors];
export type UndoCountEntryResponses = {
    /**
     * The entry is undone.
     */
    204: void;
};
export type UndoCountEntryResponse = UndoCountEntryResponses[keyof UndoCountEntryResponses];
export type SaveCountEntryData = {
    body: CountEntryInput;
    path: {
        id: string;
        entry_id: string;
    };
    query?: never;
    url: '/documents/{id}/count-entries/{entry_id}';
};
export type SaveCountEntryErrors = {
    /**
     * The request was refused or failed.
     */
    default: Problem;
};
export type SaveCountEntryError = SaveCountEntryErrors[keyof SaveCountEntryErrors];
export type SaveCountEntryResponses = {
    /**
     * The entry as stored.
     */
    200: CountEntry;
};
export type SaveCountEntryResponse = SaveCountEntryResponses[keyof SaveCountEntryResponses];
