import type { Client, Options as Options2, TDataShape } from './client';
import type { BindDeviceData, BindDeviceErrors, BindDeviceResponses, CreateSessionData, CreateSessionErrors, CreateSessionResponses, CreateStoreData, CreateStoreErrors, CreateStoreResponses, DeleteSessionData, DeleteSessionErrors, DeleteSessionResponses, DownloadAttachmentData, DownloadAttachmentErrors, DownloadAttachmentResponses, GetProfileData, GetProfileErrors, GetProfileResponses, ListStoresData, ListStoresErrors, ListStoresResponses, UnbindDeviceData, UnbindDeviceErrors, UnbindDeviceResponses, UploadAttachmentData, UploadAttachmentErrors, UploadAttachmentResponses } from './types.gen';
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
 * Read a file's original bytes
 */
export declare const downloadAttachment: <ThrowOnError extends boolean = true>(options: Options<DownloadAttachmentData, ThrowOnError>) => import("./client").RequestResult<DownloadAttachmentResponses, DownloadAttachmentErrors, ThrowOnError>;
/**
 * Store a file of up to 25 MB. Repeating an upload with the same bytes succeeds.
 */
export declare const uploadAttachment: <ThrowOnError extends boolean = true>(options: Options<UploadAttachmentData, ThrowOnError>) => import("./client").RequestResult<UploadAttachmentResponses, UploadAttachmentErrors, ThrowOnError>;
