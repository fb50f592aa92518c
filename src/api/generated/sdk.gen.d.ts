import type { Client, Options as Options2, TDataShape } from './client';
import type { AddCashReceiptData, AddCashReceiptErrors, AddCashReceiptResponses, ApproveRecipeData, ApproveRecipeErrors, ApproveRecipeResponses, BindDeviceData, BindDeviceErrors, BindDeviceResponses, CancelDocumentData, CancelDocumentErrors, CancelDocumentResponses, ChangePasswordData, ChangePasswordErrors, ChangePasswordResponses, CheckMarkCodesData, CheckMarkCodesErrors, CheckMarkCodesResponses, ConfirmCashReceiptsData, ConfirmCashReceiptsErrors, ConfirmCashReceiptsResponses, ConfirmPostingOutcomeData, ConfirmPostingOutcomeErrors, ConfirmPostingOutcomeResponses, CreateEdiReceiptsData, CreateEdiReceiptsErrors, CreateEdiReceiptsResponses, CreateEmployeeData, CreateEmployeeErrors, CreateEmployeeResponses, CreateItemData, CreateItemErrors, CreateItemResponses, CreateLocationData, CreateLocationErrors, CreateLocationResponses, CreateSessionData, CreateSessionErrors, CreateSessionResponses, CreateStoreData, CreateStoreErrors, CreateStoreResponses, CreateSupplierData, CreateSupplierErrors, CreateSupplierResponses, DeleteBarcodeLinkData, DeleteBarcodeLinkErrors, DeleteBarcodeLinkResponses, DeleteConnectionData, DeleteConnectionErrors, DeleteConnectionResponses, DeleteDocumentData, DeleteDocumentErrors, DeleteDocumentResponses, DeletePhotoBillData, DeletePhotoBillErrors, DeletePhotoBillResponses, DeleteRecipeData, DeleteRecipeErrors, DeleteRecipeResponses, DeleteSessionData, DeleteSessionErrors, DeleteSessionResponses, DownloadAttachmentData, DownloadAttachmentErrors, DownloadAttachmentResponses, ExpireAccessCodeData, ExpireAccessCodeErrors, ExpireAccessCodeResponses, GetAttachmentData, GetAttachmentErrors, GetAttachmentResponses, GetDocumentData, GetDocumentErrors, GetDocumentHistoryData, GetDocumentHistoryErrors, GetDocumentHistoryResponses, GetDocumentResponses, GetEdiDocumentData, GetEdiDocumentErrors, GetEdiDocumentResponses, GetEdiInboxData, GetEdiInboxErrors, GetEdiInboxResponses, GetHomeData, GetHomeErrors, GetHomeResponses, GetInventorySettingsData, GetInventorySettingsErrors, GetInventorySettingsResponses, GetInventorySyncData, GetInventorySyncErrors, GetInventorySyncResponses, GetLockDateData, GetLockDateErrors, GetLockDateResponses, GetMonthEndData, GetMonthEndErrors, GetMonthEndResponses, GetPhotoBillCropData, GetPhotoBillCropErrors, GetPhotoBillCropResponses, GetPhotoBillData, GetPhotoBillErrors, GetPhotoBillResponses, GetProfileData, GetProfileErrors, GetProfileResponses, GetRecipeData, GetRecipeErrors, GetRecipeResponses, GetReorderListData, GetReorderListErrors, GetReorderListResponses, GetReportData, GetReportErrors, GetReportResponses, GetSetupProgressData, GetSetupProgressErrors, GetSetupProgressResponses, GetStocktakeData, GetStocktakeErrors, GetStocktakeResponses, GetStocktakeReviewData, GetStocktakeReviewErrors, GetStocktakeReviewResponses, ImportEdiFileData, ImportEdiFileErrors, ImportEdiFileResponses, ImportItemsData, ImportItemsErrors, ImportItemsResponses, ImportSalesData, ImportSalesErrors, ImportSalesResponses, IssueAccessCodeData, IssueAccessCodeErrors, IssueAccessCodeResponses, IssuePasswordCodeData, IssuePasswordCodeErrors, IssuePasswordCodeResponses, LinkDuplicateDocumentData, LinkDuplicateDocumentErrors, LinkDuplicateDocumentResponses, LinkEdiDocumentsData, LinkEdiDocumentsErrors, LinkEdiDocumentsResponses, LinkEdiReceiptData, LinkEdiReceiptErrors, LinkEdiReceiptResponses, LinkPhotoBillData, LinkPhotoBillErrors, LinkPhotoBillResponses, ListAccessCodesData, ListAccessCodesErrors, ListAccessCodesResponses, ListAssistantMessagesData, ListAssistantMessagesErrors, ListAssistantMessagesResponses, ListAuditLogData, ListAuditLogErrors, ListAuditLogResponses, ListAveragePricesData, ListAveragePricesErrors, ListAveragePricesResponses, ListBarcodeLinksData, ListBarcodeLinksErrors, ListBarcodeLinksResponses, ListCashReceiptFilesData, ListCashReceiptFilesErrors, ListCashReceiptFilesResponses, ListCashReceiptsData, ListCashReceiptsErrors, ListCashReceiptsResponses, ListConnectionsData, ListConnectionsErrors, ListConnectionsResponses, ListDevicesData, ListDevicesErrors, ListDevicesResponses, ListDocumentsData, ListDocumentsErrors, ListDocumentsResponses, ListEdiDocumentsData, ListEdiDocumentsErrors, ListEdiDocumentsResponses, ListEmployeesData, ListEmployeesErrors, ListEmployeesResponses, ListFindingsData, ListFindingsErrors, ListFindingsResponses, ListItemsData, ListItemsErrors, ListItemsResponses, ListLocationsData, ListLocationsErrors, ListLocationsResponses, ListMarkCodesData, ListMarkCodesErrors, ListMarkCodesResponses, ListNutritionReferencesData, ListNutritionReferencesErrors, ListNutritionReferencesResponses, ListPhotoBillsData, ListPhotoBillsErrors, ListPhotoBillsResponses, ListRecipesData, ListRecipesErrors, ListRecipesResponses, ListStockData, ListStockErrors, ListStockResponses, ListStocktakesData, ListStocktakesErrors, ListStocktakesResponses, ListStoresData, ListStoresErrors, ListStoresResponses, ListSuppliersData, ListSuppliersErrors, ListSuppliersResponses, MatchMarkCodeData, MatchMarkCodeErrors, MatchMarkCodeResponses, OpenStocktakeData, OpenStocktakeErrors, OpenStocktakeResponses, PostDocumentData, PostDocumentErrors, PostDocumentResponses, RejectEdiDocumentsData, RejectEdiDocumentsErrors, RejectEdiDocumentsResponses, RemoveCashReceiptData, RemoveCashReceiptErrors, RemoveCashReceiptFileData, RemoveCashReceiptFileErrors, RemoveCashReceiptFileResponses, RemoveCashReceiptResponses, RenameLocationData, RenameLocationErrors, RenameLocationResponses, RenameStoreData, RenameStoreErrors, RenameStoreResponses, RequestInventorySyncData, RequestInventorySyncErrors, RequestInventorySyncResponses, RequestPasswordResetData, RequestPasswordResetErrors, RequestPasswordResetResponses, ResetPasswordData, ResetPasswordErrors, ResetPasswordResponses, RetryCashReceiptData, RetryCashReceiptErrors, RetryCashReceiptResponses, RetryPhotoBillData, RetryPhotoBillErrors, RetryPhotoBillResponses, RevokeDeviceData, RevokeDeviceErrors, RevokeDeviceResponses, SaveBarcodeLinkData, SaveBarcodeLinkErrors, SaveBarcodeLinkResponses, SaveConnectionData, SaveConnectionErrors, SaveConnectionResponses, SaveCountEntryData, SaveCountEntryErrors, SaveCountEntryResponses, SaveDocumentData, SaveDocumentErrors, SaveDocumentResponses, SaveInventorySettingsData, SaveInventorySettingsErrors, SaveInventorySettingsResponses, SavePhotoBillData, SavePhotoBillErrors, SavePhotoBillResponses, SaveRecipeData, SaveRecipeErrors, SaveRecipeResponses, ScanCashReceiptFileData, ScanCashReceiptFileErrors, ScanCashReceiptFileResponses, SendAssistantMessageData, SendAssistantMessageErrors, SendAssistantMessageResponses, SetFindingDismissalData, SetFindingDismissalErrors, SetFindingDismissalResponses, SetLockDateData, SetLockDateErrors, SetLockDateResponses, SignEdiDocumentsData, SignEdiDocumentsErrors, SignEdiDocumentsResponses, SyncEdiInboxData, SyncEdiInboxErrors, SyncEdiInboxResponses, TestConnectionData, TestConnectionErrors, TestConnectionResponses, TestInventorySystemData, TestInventorySystemErrors, TestInventorySystemResponses, UnbindDeviceData, UnbindDeviceErrors, UnbindDeviceResponses, UndoCountEntryData, UndoCountEntryErrors, UndoCountEntryResponses, UnlinkEdiDocumentsData, UnlinkEdiDocumentsErrors, UnlinkEdiDocumentsResponses, UpdateEmployeeData, UpdateEmployeeErrors, UpdateEmployeeResponses, UpdateFacilityData, UpdateFacilityErrors, UpdateFacilityResponses, UpdateItemData, UpdateItemErrors, UpdateItemResponses, UpdateSupplierData, UpdateSupplierErrors, UpdateSupplierResponses, UploadAttachmentData, UploadAttachmentErrors, UploadAttachmentResponses, ZeroUncountedItemsData, ZeroUncountedItemsErrors, ZeroUncountedItemsResponses } from './types.gen';
export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};
/**
 * Sign in
 */
export declare const createSession: <ThrowOnError extends boolean = true>(options: Options<CreateSessionData, ThrowOnError>) => import("./client").RequestResult<CreateSessionResponses, CreateSessionErrors, ThrowOnError>;
/**
 * Sign out. The device stays bound.
 */
export declare const deleteSession: <ThrowOnError extends boolean = true>(options?: Options<DeleteSessionData, ThrowOnError>) => import("./client").RequestResult<DeleteSessionResponses, DeleteSessionErrors, ThrowOnError>;
/**
 * Bind the session's device to the location of an access code
 */
export declare const bindDevice: <ThrowOnError extends boolean = true>(options: Options<BindDeviceData, ThrowOnError>) => import("./client").RequestResult<BindDeviceResponses, BindDeviceErrors, ThrowOnError>;
/**
 * Unbind the session's device. The session stays valid.
 */
export declare const unbindDevice: <ThrowOnError extends boolean = true>(options?: Options<UnbindDeviceData, ThrowOnError>) => import("./client").RequestResult<UnbindDeviceResponses, UnbindDeviceErrors, ThrowOnError>;
/**
 * Read the caller's employee, facility and location
 */
export declare const getProfile: <ThrowOnError extends boolean = true>(options?: Options<GetProfileData, ThrowOnError>) => import("./client").RequestResult<GetProfileResponses, GetProfileErrors, ThrowOnError>;
/**
 * List the stores of the device's location, in one page
 */
export declare const listStores: <ThrowOnError extends boolean = true>(options?: Options<ListStoresData, ThrowOnError>) => import("./client").RequestResult<ListStoresResponses, ListStoresErrors, ThrowOnError>;
/**
 * Create a store
 */
export declare const createStore: <ThrowOnError extends boolean = true>(options: Options<CreateStoreData, ThrowOnError>) => import("./client").RequestResult<CreateStoreResponses, CreateStoreErrors, ThrowOnError>;
/**
 * List the employee's conversation at the device's location, latest first
 */
export declare const listAssistantMessages: <ThrowOnError extends boolean = true>(options?: Options<ListAssistantMessagesData, ThrowOnError>) => import("./client").RequestResult<ListAssistantMessagesResponses, ListAssistantMessagesErrors, ThrowOnError>;
/**
 * Send a message and get its answer
 */
export declare const sendAssistantMessage: <ThrowOnError extends boolean = true>(options: Options<SendAssistantMessageData, ThrowOnError>) => import("./client").RequestResult<SendAssistantMessageResponses, SendAssistantMessageErrors, ThrowOnError>;
/**
 * Suggest up to three reference foods for an item's name
 */
export declare const listNutritionReferences: <ThrowOnError extends boolean = true>(options: Options<ListNutritionReferencesData, ThrowOnError>) => import("./client").RequestResult<ListNutritionReferencesResponses, ListNutritionReferencesErrors, ThrowOnError>;
/**
 * Read a file's original bytes
 */
export declare const downloadAttachment: <ThrowOnError extends boolean = true>(options: Options<DownloadAttachmentData, ThrowOnError>) => import("./client").RequestResult<DownloadAttachmentResponses, DownloadAttachmentErrors, ThrowOnError>;
/**
 * Store a file of up to 25 MB. Repeating an upload with the same bytes succeeds.
 */
export declare const uploadAttachment: <ThrowOnError extends boolean = true>(options: Options<UploadAttachmentData, ThrowOnError>) => import("./client").RequestResult<UploadAttachmentResponses, UploadAttachmentErrors, ThrowOnError>;
/**
 * Read a file's name, type and size
 */
export declare const getAttachment: <ThrowOnError extends boolean = true>(options: Options<GetAttachmentData, ThrowOnError>) => import("./client").RequestResult<GetAttachmentResponses, GetAttachmentErrors, ThrowOnError>;
/**
 * List the facility's barcode links in the order of barcode
 */
export declare const listBarcodeLinks: <ThrowOnError extends boolean = true>(options?: Options<ListBarcodeLinksData, ThrowOnError>) => import("./client").RequestResult<ListBarcodeLinksResponses, ListBarcodeLinksErrors, ThrowOnError>;
/**
 * Delete a link. Deleting it again succeeds.
 */
export declare const deleteBarcodeLink: <ThrowOnError extends boolean = true>(options: Options<DeleteBarcodeLinkData, ThrowOnError>) => import("./client").RequestResult<DeleteBarcodeLinkResponses, DeleteBarcodeLinkErrors, ThrowOnError>;
/**
 * Link a barcode. A different link is refused with `barcode_linked` unless `replace` is set.
 */
export declare const saveBarcodeLink: <ThrowOnError extends boolean = true>(options: Options<SaveBarcodeLinkData, ThrowOnError>) => import("./client").RequestResult<SaveBarcodeLinkResponses, SaveBarcodeLinkErrors, ThrowOnError>;
/**
 * List the location's receipts that are not confirmed yet or are still drafts, newest first
 */
export declare const listCashReceipts: <ThrowOnError extends boolean = true>(options?: Options<ListCashReceiptsData, ThrowOnError>) => import("./client").RequestResult<ListCashReceiptsResponses, ListCashReceiptsErrors, ThrowOnError>;
/**
 * Remove an unconfirmed receipt from the list. It can be scanned again.
 */
export declare const removeCashReceipt: <ThrowOnError extends boolean = true>(options: Options<RemoveCashReceiptData, ThrowOnError>) => import("./client").RequestResult<RemoveCashReceiptResponses, RemoveCashReceiptErrors, ThrowOnError>;
/**
 * Add a receipt by its QR text and fetch its lines. Repeating an id changes nothing.
 */
export declare const addCashReceipt: <ThrowOnError extends boolean = true>(options: Options<AddCashReceiptData, ThrowOnError>) => import("./client").RequestResult<AddCashReceiptResponses, AddCashReceiptErrors, ThrowOnError>;
/**
 * Ask the tax service again for a receipt with `can_retry`
 */
export declare const retryCashReceipt: <ThrowOnError extends boolean = true>(options: Options<RetryCashReceiptData, ThrowOnError>) => import("./client").RequestResult<RetryCashReceiptResponses, RetryCashReceiptErrors, ThrowOnError>;
/**
 * Create a draft cash purchase from each receipt. A confirmed receipt keeps its document.
 */
export declare const confirmCashReceipts: <ThrowOnError extends boolean = true>(options: Options<ConfirmCashReceiptsData, ThrowOnError>) => import("./client").RequestResult<ConfirmCashReceiptsResponses, ConfirmCashReceiptsErrors, ThrowOnError>;
/**
 * List the location's files that are waiting, being searched or failed, newest first
 */
export declare const listCashReceiptFiles: <ThrowOnError extends boolean = true>(options?: Options<ListCashReceiptFilesData, ThrowOnError>) => import("./client").RequestResult<ListCashReceiptFilesResponses, ListCashReceiptFilesErrors, ThrowOnError>;
/**
 * Remove a file from the list. The receipts found in it stay.
 */
export declare const removeCashReceiptFile: <ThrowOnError extends boolean = true>(options: Options<RemoveCashReceiptFileData, ThrowOnError>) => import("./client").RequestResult<RemoveCashReceiptFileResponses, RemoveCashReceiptFileErrors, ThrowOnError>;
/**
 * Search the attachment `id` for fiscal QR codes. Repeating it restarts only a failed search.
 */
export declare const scanCashReceiptFile: <ThrowOnError extends boolean = true>(options: Options<ScanCashReceiptFileData, ThrowOnError>) => import("./client").RequestResult<ScanCashReceiptFileResponses, ScanCashReceiptFileErrors, ThrowOnError>;
/**
 * List the facility's items by name, archived ones included
 */
export declare const listItems: <ThrowOnError extends boolean = true>(options?: Options<ListItemsData, ThrowOnError>) => import("./client").RequestResult<ListItemsResponses, ListItemsErrors, ThrowOnError>;
/**
 * Create one of the items, or return the one with the same id or name and unit
 */
export declare const createItem: <ThrowOnError extends boolean = true>(options: Options<CreateItemData, ThrowOnError>) => import("./client").RequestResult<CreateItemResponses, CreateItemErrors, ThrowOnError>;
/**
 * Replace the item's editable fields
 */
export declare const updateItem: <ThrowOnError extends boolean = true>(options: Options<UpdateItemData, ThrowOnError>) => import("./client").RequestResult<UpdateItemResponses, UpdateItemErrors, ThrowOnError>;
/**
 * List the facility's suppliers by name, archived ones included
 */
export declare const listSuppliers: <ThrowOnError extends boolean = true>(options?: Options<ListSuppliersData, ThrowOnError>) => import("./client").RequestResult<ListSuppliersResponses, ListSuppliersErrors, ThrowOnError>;
/**
 * Create one of the suppliers, or return the one with the same id or tax id or name
 */
export declare const createSupplier: <ThrowOnError extends boolean = true>(options: Options<CreateSupplierData, ThrowOnError>) => import("./client").RequestResult<CreateSupplierResponses, CreateSupplierErrors, ThrowOnError>;
/**
 * Replace the supplier's editable fields
 */
export declare const updateSupplier: <ThrowOnError extends boolean = true>(options: Options<UpdateSupplierData, ThrowOnError>) => import("./client").RequestResult<UpdateSupplierResponses, UpdateSupplierErrors, ThrowOnError>;
/**
 * List every kind of connection with its form and state, in one page
 */
export declare const listConnections: <ThrowOnError extends boolean = true>(options?: Options<ListConnectionsData, ThrowOnError>) => import("./client").RequestResult<ListConnectionsResponses, ListConnectionsErrors, ThrowOnError>;
/**
 * Remove a connection and its secrets
 */
export declare const deleteConnection: <ThrowOnError extends boolean = true>(options: Options<DeleteConnectionData, ThrowOnError>) => import("./client").RequestResult<DeleteConnectionResponses, DeleteConnectionErrors, ThrowOnError>;
/**
 * Create or replace a connection
 */
export declare const saveConnection: <ThrowOnError extends boolean = true>(options: Options<SaveConnectionData, ThrowOnError>) => import("./client").RequestResult<SaveConnectionResponses, SaveConnectionErrors, ThrowOnError>;
/**
 * Sign in to the outside system and record the result
 */
export declare const testConnection: <ThrowOnError extends boolean = true>(options: Options<TestConnectionData, ThrowOnError>) => import("./client").RequestResult<TestConnectionResponses, TestConnectionErrors, ThrowOnError>;
/**
 * List the location's documents, latest movement first
 */
export declare const listDocuments: <ThrowOnError extends boolean = true>(options?: Options<ListDocumentsData, ThrowOnError>) => import("./client").RequestResult<ListDocumentsResponses, ListDocumentsErrors, ThrowOnError>;
/**
 * Delete a draft
 */
export declare const deleteDocument: <ThrowOnError extends boolean = true>(options: Options<DeleteDocumentData, ThrowOnError>) => import("./client").RequestResult<DeleteDocumentResponses, DeleteDocumentErrors, ThrowOnError>;
/**
 * Get a document with its lines
 */
export declare const getDocument: <ThrowOnError extends boolean = true>(options: Options<GetDocumentData, ThrowOnError>) => import("./client").RequestResult<GetDocumentResponses, GetDocumentErrors, ThrowOnError>;
/**
 * Create or replace a draft
 */
export declare const saveDocument: <ThrowOnError extends boolean = true>(options: Options<SaveDocumentData, ThrowOnError>) => import("./client").RequestResult<SaveDocumentResponses, SaveDocumentErrors, ThrowOnError>;
/**
 * List a document's audit entries
 */
export declare const getDocumentHistory: <ThrowOnError extends boolean = true>(options: Options<GetDocumentHistoryData, ThrowOnError>) => import("./client").RequestResult<GetDocumentHistoryResponses, GetDocumentHistoryErrors, ThrowOnError>;
/**
 * Move a draft's originals to the first copy of its delivery, and delete the draft
 */
export declare const linkDuplicateDocument: <ThrowOnError extends boolean = true>(options: Options<LinkDuplicateDocumentData, ThrowOnError>) => import("./client").RequestResult<LinkDuplicateDocumentResponses, LinkDuplicateDocumentErrors, ThrowOnError>;
export declare const getEdiInbox: <ThrowOnError extends boolean = true>(options?: Options<GetEdiInboxData, ThrowOnError>) => import("./client").RequestResult<GetEdiInboxResponses, GetEdiInboxErrors, ThrowOnError>;
export declare const syncEdiInbox: <ThrowOnError extends boolean = true>(options?: Options<SyncEdiInboxData, ThrowOnError>) => import("./client").RequestResult<SyncEdiInboxResponses, SyncEdiInboxErrors, ThrowOnError>;
export declare const importEdiFile: <ThrowOnError extends boolean = true>(options: Options<ImportEdiFileData, ThrowOnError>) => import("./client").RequestResult<ImportEdiFileResponses, ImportEdiFileErrors, ThrowOnError>;
export declare const signEdiDocuments: <ThrowOnError extends boolean = true>(options: Options<SignEdiDocumentsData, ThrowOnError>) => import("./client").RequestResult<SignEdiDocumentsResponses, SignEdiDocumentsErrors, ThrowOnError>;
export declare const rejectEdiDocuments: <ThrowOnError extends boolean = true>(options: Options<RejectEdiDocumentsData, ThrowOnError>) => import("./client").RequestResult<RejectEdiDocumentsResponses, RejectEdiDocumentsErrors, ThrowOnError>;
export declare const createEdiReceipts: <ThrowOnError extends boolean = true>(options: Options<CreateEdiReceiptsData, ThrowOnError>) => import("./client").RequestResult<CreateEdiReceiptsResponses, CreateEdiReceiptsErrors, ThrowOnError>;
export declare const listEdiDocuments: <ThrowOnError extends boolean = true>(options?: Options<ListEdiDocumentsData, ThrowOnError>) => import("./client").RequestResult<ListEdiDocumentsResponses, ListEdiDocumentsErrors, ThrowOnError>;
export declare const getEdiDocument: <ThrowOnError extends boolean = true>(options: Options<GetEdiDocumentData, ThrowOnError>) => import("./client").RequestResult<GetEdiDocumentResponses, GetEdiDocumentErrors, ThrowOnError>;
export declare const linkEdiReceipt: <ThrowOnError extends boolean = true>(options: Options<LinkEdiReceiptData, ThrowOnError>) => import("./client").RequestResult<LinkEdiReceiptResponses, LinkEdiReceiptErrors, ThrowOnError>;
export declare const unlinkEdiDocuments: <ThrowOnError extends boolean = true>(options: Options<UnlinkEdiDocumentsData, ThrowOnError>) => import("./client").RequestResult<UnlinkEdiDocumentsResponses, UnlinkEdiDocumentsErrors, ThrowOnError>;
export declare const linkEdiDocuments: <ThrowOnError extends boolean = true>(options: Options<LinkEdiDocumentsData, ThrowOnError>) => import("./client").RequestResult<LinkEdiDocumentsResponses, LinkEdiDocumentsErrors, ThrowOnError>;
export declare const listMarkCodes: <ThrowOnError extends boolean = true>(options: Options<ListMarkCodesData, ThrowOnError>) => import("./client").RequestResult<ListMarkCodesResponses, ListMarkCodesErrors, ThrowOnError>;
export declare const checkMarkCodes: <ThrowOnError extends boolean = true>(options: Options<CheckMarkCodesData, ThrowOnError>) => import("./client").RequestResult<CheckMarkCodesResponses, CheckMarkCodesErrors, ThrowOnError>;
export declare const matchMarkCode: <ThrowOnError extends boolean = true>(options: Options<MatchMarkCodeData, ThrowOnError>) => import("./client").RequestResult<MatchMarkCodeResponses, MatchMarkCodeErrors, ThrowOnError>;
/**
 * List the facility's employees, in one page
 */
export declare const listEmployees: <ThrowOnError extends boolean = true>(options?: Options<ListEmployeesData, ThrowOnError>) => import("./client").RequestResult<ListEmployeesResponses, ListEmployeesErrors, ThrowOnError>;
/**
 * Add an employee, who then sets a password with a password code
 */
export declare const createEmployee: <ThrowOnError extends boolean = true>(options: Options<CreateEmployeeData, ThrowOnError>) => import("./client").RequestResult<CreateEmployeeResponses, CreateEmployeeErrors, ThrowOnError>;
/**
 * Change or deactivate an employee
 */
export declare const updateEmployee: <ThrowOnError extends boolean = true>(options: Options<UpdateEmployeeData, ThrowOnError>) => import("./client").RequestResult<UpdateEmployeeResponses, UpdateEmployeeErrors, ThrowOnError>;
/**
 * List the access codes that can still be used, in one page
 */
export declare const listAccessCodes: <ThrowOnError extends boolean = true>(options?: Options<ListAccessCodesData, ThrowOnError>) => import("./client").RequestResult<ListAccessCodesResponses, ListAccessCodesErrors, ThrowOnError>;
/**
 * Issue an access code, which replaces the employee's earlier one
 */
export declare const issueAccessCode: <ThrowOnError extends boolean = true>(options: Options<IssueAccessCodeData, ThrowOnError>) => import("./client").RequestResult<IssueAccessCodeResponses, IssueAccessCodeErrors, ThrowOnError>;
/**
 * Expire an access code
 */
export declare const expireAccessCode: <ThrowOnError extends boolean = true>(options: Options<ExpireAccessCodeData, ThrowOnError>) => import("./client").RequestResult<ExpireAccessCodeResponses, ExpireAccessCodeErrors, ThrowOnError>;
/**
 * List the facility's bound devices, in one page
 */
export declare const listDevices: <ThrowOnError extends boolean = true>(options?: Options<ListDevicesData, ThrowOnError>) => import("./client").RequestResult<ListDevicesResponses, ListDevicesErrors, ThrowOnError>;
/**
 * Revoke another device and its sessions
 */
export declare const revokeDevice: <ThrowOnError extends boolean = true>(options: Options<RevokeDeviceData, ThrowOnError>) => import("./client").RequestResult<RevokeDeviceResponses, RevokeDeviceErrors, ThrowOnError>;
/**
 * Change the facility's name, trading hours and weight-barcode layout
 */
export declare const updateFacility: <ThrowOnError extends boolean = true>(options: Options<UpdateFacilityData, ThrowOnError>) => import("./client").RequestResult<UpdateFacilityResponses, UpdateFacilityErrors, ThrowOnError>;
/**
 * Read which first steps the facility has taken
 */
export declare const getSetupProgress: <ThrowOnError extends boolean = true>(options?: Options<GetSetupProgressData, ThrowOnError>) => import("./client").RequestResult<GetSetupProgressResponses, GetSetupProgressErrors, ThrowOnError>;
/**
 * List the facility's locations with their stores, in one page
 */
export declare const listLocations: <ThrowOnError extends boolean = true>(options?: Options<ListLocationsData, ThrowOnError>) => import("./client").RequestResult<ListLocationsResponses, ListLocationsErrors, ThrowOnError>;
/**
 * Create a location
 */
export declare const createLocation: <ThrowOnError extends boolean = true>(options: Options<CreateLocationData, ThrowOnError>) => import("./client").RequestResult<CreateLocationResponses, CreateLocationErrors, ThrowOnError>;
/**
 * Rename a location
 */
export declare const renameLocation: <ThrowOnError extends boolean = true>(options: Options<RenameLocationData, ThrowOnError>) => import("./client").RequestResult<RenameLocationResponses, RenameLocationErrors, ThrowOnError>;
/**
 * Rename a store
 */
export declare const renameStore: <ThrowOnError extends boolean = true>(options: Options<RenameStoreData, ThrowOnError>) => import("./client").RequestResult<RenameStoreResponses, RenameStoreErrors, ThrowOnError>;
/**
 * List the facility's audit log
 */
export declare const listAuditLog: <ThrowOnError extends boolean = true>(options?: Options<ListAuditLogData, ThrowOnError>) => import("./client").RequestResult<ListAuditLogResponses, ListAuditLogErrors, ThrowOnError>;
/**
 * List the open findings of the device's location
 */
export declare const listFindings: <ThrowOnError extends boolean = true>(options?: Options<ListFindingsData, ThrowOnError>) => import("./client").RequestResult<ListFindingsResponses, ListFindingsErrors, ThrowOnError>;
/**
 * Dismiss a finding, or undo that
 */
export declare const setFindingDismissal: <ThrowOnError extends boolean = true>(options: Options<SetFindingDismissalData, ThrowOnError>) => import("./client").RequestResult<SetFindingDismissalResponses, SetFindingDismissalErrors, ThrowOnError>;
/**
 * List the 90-day average purchase prices that a new receipt is compared with
 */
export declare const listAveragePrices: <ThrowOnError extends boolean = true>(options?: Options<ListAveragePricesData, ThrowOnError>) => import("./client").RequestResult<ListAveragePricesResponses, ListAveragePricesErrors, ThrowOnError>;
/**
 * Count what awaits the employee
 */
export declare const getHome: <ThrowOnError extends boolean = true>(options?: Options<GetHomeData, ThrowOnError>) => import("./client").RequestResult<GetHomeResponses, GetHomeErrors, ThrowOnError>;
/**
 * Import the till's sales from an xlsx or csv file, replacing the days that it holds
 */
export declare const importSales: <ThrowOnError extends boolean = true>(options: Options<ImportSalesData, ThrowOnError>) => import("./client").RequestResult<ImportSalesResponses, ImportSalesErrors, ThrowOnError>;
/**
 * Import items and their opening balances from an xlsx or csv file
 */
export declare const importItems: <ThrowOnError extends boolean = true>(options: Options<ImportItemsData, ThrowOnError>) => import("./client").RequestResult<ImportItemsResponses, ImportItemsErrors, ThrowOnError>;
/**
 * Get the state of the sync with the inventory control system
 */
export declare const getInventorySync: <ThrowOnError extends boolean = true>(options?: Options<GetInventorySyncData, ThrowOnError>) => import("./client").RequestResult<GetInventorySyncResponses, GetInventorySyncErrors, ThrowOnError>;
/**
 * Start a sync ahead of its schedule
 */
export declare const requestInventorySync: <ThrowOnError extends boolean = true>(options?: Options<RequestInventorySyncData, ThrowOnError>) => import("./client").RequestResult<RequestInventorySyncResponses, RequestInventorySyncErrors, ThrowOnError>;
/**
 * Log in with the saved connection and list what its settings can name
 */
export declare const testInventorySystem: <ThrowOnError extends boolean = true>(options?: Options<TestInventorySystemData, ThrowOnError>) => import("./client").RequestResult<TestInventorySystemResponses, TestInventorySystemErrors, ThrowOnError>;
/**
 * Get the settings that name records of the inventory control system
 */
export declare const getInventorySettings: <ThrowOnError extends boolean = true>(options?: Options<GetInventorySettingsData, ThrowOnError>) => import("./client").RequestResult<GetInventorySettingsResponses, GetInventorySettingsErrors, ThrowOnError>;
/**
 * Save those settings and start a sync
 */
export declare const saveInventorySettings: <ThrowOnError extends boolean = true>(options: Options<SaveInventorySettingsData, ThrowOnError>) => import("./client").RequestResult<SaveInventorySettingsResponses, SaveInventorySettingsErrors, ThrowOnError>;
/**
 * Settle a Post or Cancel whose `posting_error` is `confirmation_required`
 */
export declare const confirmPostingOutcome: <ThrowOnError extends boolean = true>(options: Options<ConfirmPostingOutcomeData, ThrowOnError>) => import("./client").RequestResult<ConfirmPostingOutcomeResponses, ConfirmPostingOutcomeErrors, ThrowOnError>;
/**
 * Change the caller's password and end their other sessions
 */
export declare const changePassword: <ThrowOnError extends boolean = true>(options: Options<ChangePasswordData, ThrowOnError>) => import("./client").RequestResult<ChangePasswordResponses, ChangePasswordErrors, ThrowOnError>;
/**
 * Issue an invitation or reset code, and mail it if the server sends mail
 */
export declare const issuePasswordCode: <ThrowOnError extends boolean = true>(options: Options<IssuePasswordCodeData, ThrowOnError>) => import("./client").RequestResult<IssuePasswordCodeResponses, IssuePasswordCodeErrors, ThrowOnError>;
/**
 * Ask for a password code by mail
 */
export declare const requestPasswordReset: <ThrowOnError extends boolean = true>(options: Options<RequestPasswordResetData, ThrowOnError>) => import("./client").RequestResult<RequestPasswordResetResponses, RequestPasswordResetErrors, ThrowOnError>;
/**
 * Set a password with a password code and end all sessions
 */
export declare const resetPassword: <ThrowOnError extends boolean = true>(options: Options<ResetPasswordData, ThrowOnError>) => import("./client").RequestResult<ResetPasswordResponses, ResetPasswordErrors, ThrowOnError>;
/**
 * List the location's bills that are not saved yet or are still drafts, newest first
 */
export declare const listPhotoBills: <ThrowOnError extends boolean = true>(options?: Options<ListPhotoBillsData, ThrowOnError>) => import("./client").RequestResult<ListPhotoBillsResponses, ListPhotoBillsErrors, ThrowOnError>;
/**
 * Discard a bill. A draft that was saved from it stays.
 */
export declare const deletePhotoBill: <ThrowOnError extends boolean = true>(options: Options<DeletePhotoBillData, ThrowOnError>) => import("./client").RequestResult<DeletePhotoBillResponses, DeletePhotoBillErrors, ThrowOnError>;
/**
 * Get a bill with the receipt that it proposes
 */
export declare const getPhotoBill: <ThrowOnError extends boolean = true>(options: Options<GetPhotoBillData, ThrowOnError>) => import("./client").RequestResult<GetPhotoBillResponses, GetPhotoBillErrors, ThrowOnError>;
/**
 * Set a bill's pages and recognise them. Repeating the same pages changes nothing.
 *
 * A bill past the limit of pages or pixels is returned as `failed` at once.
 */
export declare const savePhotoBill: <ThrowOnError extends boolean = true>(options: Options<SavePhotoBillData, ThrowOnError>) => import("./client").RequestResult<SavePhotoBillResponses, SavePhotoBillErrors, ThrowOnError>;
/**
 * Recognise a failed bill again
 */
export declare const retryPhotoBill: <ThrowOnError extends boolean = true>(options: Options<RetryPhotoBillData, ThrowOnError>) => import("./client").RequestResult<RetryPhotoBillResponses, RetryPhotoBillErrors, ThrowOnError>;
/**
 * Attach an unsaved bill's pages to the document that it duplicates, and discard the bill
 */
export declare const linkPhotoBill: <ThrowOnError extends boolean = true>(options: Options<LinkPhotoBillData, ThrowOnError>) => import("./client").RequestResult<LinkPhotoBillResponses, LinkPhotoBillErrors, ThrowOnError>;
/**
 * Get the part of the page that a line was read from
 */
export declare const getPhotoBillCrop: <ThrowOnError extends boolean = true>(options: Options<GetPhotoBillCropData, ThrowOnError>) => import("./client").RequestResult<GetPhotoBillCropResponses, GetPhotoBillCropErrors, ThrowOnError>;
/**
 * Posts a draft, or a cancelled document again. docs/ledger.md lists the refusals.
 */
export declare const postDocument: <ThrowOnError extends boolean = true>(options: Options<PostDocumentData, ThrowOnError>) => import("./client").RequestResult<PostDocumentResponses, PostDocumentErrors, ThrowOnError>;
export declare const cancelDocument: <ThrowOnError extends boolean = true>(options: Options<CancelDocumentData, ThrowOnError>) => import("./client").RequestResult<CancelDocumentResponses, CancelDocumentErrors, ThrowOnError>;
/**
 * List the facility's recipe cards by dish name, in one page
 */
export declare const listRecipes: <ThrowOnError extends boolean = true>(options?: Options<ListRecipesData, ThrowOnError>) => import("./client").RequestResult<ListRecipesResponses, ListRecipesErrors, ThrowOnError>;
/**
 * Delete a card, which needs `catalog`, or reject a proposed one
 */
export declare const deleteRecipe: <ThrowOnError extends boolean = true>(options: Options<DeleteRecipeData, ThrowOnError>) => import("./client").RequestResult<DeleteRecipeResponses, DeleteRecipeErrors, ThrowOnError>;
/**
 * Get a recipe card
 */
export declare const getRecipe: <ThrowOnError extends boolean = true>(options: Options<GetRecipeData, ThrowOnError>) => import("./client").RequestResult<GetRecipeResponses, GetRecipeErrors, ThrowOnError>;
/**
 * Create an active card or replace a card's content
 */
export declare const saveRecipe: <ThrowOnError extends boolean = true>(options: Options<SaveRecipeData, ThrowOnError>) => import("./client").RequestResult<SaveRecipeResponses, SaveRecipeErrors, ThrowOnError>;
/**
 * Activate a proposed card in place of its dish's active card
 */
export declare const approveRecipe: <ThrowOnError extends boolean = true>(options: Options<ApproveRecipeData, ThrowOnError>) => import("./client").RequestResult<ApproveRecipeResponses, ApproveRecipeErrors, ThrowOnError>;
/**
 * Compute a report for the device's location
 */
export declare const getReport: <ThrowOnError extends boolean = true>(options: Options<GetReportData, ThrowOnError>) => import("./client").RequestResult<GetReportResponses, GetReportErrors, ThrowOnError>;
/**
 * List the purchased items that are below their minimum or about to run out
 */
export declare const getReorderList: <ThrowOnError extends boolean = true>(options?: Options<GetReorderListData, ThrowOnError>) => import("./client").RequestResult<GetReorderListResponses, GetReorderListErrors, ThrowOnError>;
/**
 * Count what is unfinished on or before a day
 */
export declare const getMonthEnd: <ThrowOnError extends boolean = true>(options: Options<GetMonthEndData, ThrowOnError>) => import("./client").RequestResult<GetMonthEndResponses, GetMonthEndErrors, ThrowOnError>;
/**
 * Balances of the stores of the device's location, ordered by store and item id.
 */
export declare const listStock: <ThrowOnError extends boolean = true>(options?: Options<ListStockData, ThrowOnError>) => import("./client").RequestResult<ListStockResponses, ListStockErrors, ThrowOnError>;
export declare const getLockDate: <ThrowOnError extends boolean = true>(options?: Options<GetLockDateData, ThrowOnError>) => import("./client").RequestResult<GetLockDateResponses, GetLockDateErrors, ThrowOnError>;
/**
 * Refused with `lock_date_in_future` for a day after today.
 */
export declare const setLockDate: <ThrowOnError extends boolean = true>(options: Options<SetLockDateData, ThrowOnError>) => import("./client").RequestResult<SetLockDateResponses, SetLockDateErrors, ThrowOnError>;
/**
 * List the location's open counts, each store's last posted count and counts with late entries
 */
export declare const listStocktakes: <ThrowOnError extends boolean = true>(options?: Options<ListStocktakesData, ThrowOnError>) => import("./client").RequestResult<ListStocktakesResponses, ListStocktakesErrors, ThrowOnError>;
/**
 * Join a store's open count, or start one with the given id
 */
export declare const openStocktake: <ThrowOnError extends boolean = true>(options: Options<OpenStocktakeData, ThrowOnError>) => import("./client").RequestResult<OpenStocktakeResponses, OpenStocktakeErrors, ThrowOnError>;
/**
 * Read a count with its entries
 */
export declare const getStocktake: <ThrowOnError extends boolean = true>(options: Options<GetStocktakeData, ThrowOnError>) => import("./client").RequestResult<GetStocktakeResponses, GetStocktakeErrors, ThrowOnError>;
/**
 * Compare a count with the book
 */
export declare const getStocktakeReview: <ThrowOnError extends boolean = true>(options: Options<GetStocktakeReviewData, ThrowOnError>) => import("./client").RequestResult<GetStocktakeReviewResponses, GetStocktakeReviewErrors, ThrowOnError>;
/**
 * Count items as zero, except those that have an entry by now
 */
export declare const zeroUncountedItems: <ThrowOnError extends boolean = true>(options: Options<ZeroUncountedItemsData, ThrowOnError>) => import("./client").RequestResult<ZeroUncountedItemsResponses, ZeroUncountedItemsErrors, ThrowOnError>;
/**
 * Undo an entry for good, also one that has not arrived yet
 */
export declare const undoCountEntry: <ThrowOnError extends boolean = true>(options: Options<UndoCountEntryData, ThrowOnError>) => import("./client").RequestResult<UndoCountEntryResponses, UndoCountEntryErrors, ThrowOnError>;
/**
 * Add an entry to a count. Repeating it succeeds; after Post it is kept as late.
 */
export declare const saveCountEntry: <ThrowOnError extends boolean = true>(options: Options<SaveCountEntryData, ThrowOnError>) => import("./client").RequestResult<SaveCountEntryResponses, SaveCountEntryErrors, ThrowOnError>;
