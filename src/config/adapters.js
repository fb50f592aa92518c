import { createContext, useContext } from "react";

/**
 * @typedef {{ uri: string, name: string, type: string, size?: number }} LocalFile
 * Plain JSON; `type` is the MIME type.
 *
 * @typedef {object} Adapters What an entry point passes to `<App>`.
 * @property {string} apiUrl The server's origin, without `/v1`.
 * @property {string} deviceName The name under which the administrator sees this phone.
 * @property {object} secureStore `getItem(key)`, `setItem(key, value)`, `removeItem(key)`.
 * @property {object} network `subscribe((isOnline) => {})` reports the current state and every
 * change, and returns the function that unsubscribes.
 * @property {object} snackbar `show({ text, action?: { label, onPress }, barHeight? })` keeps the
 * message above a bottom bar of `barHeight` points; screens call `useSnackbar` instead.
 * @property {object} haptics `tick()`, `success()`, `error()`.
 * @property {Function} DatePicker Component that is open while mounted; screens use `DateField`.
 * @property {object} files
 * - `pick({ types?, multiple? })`: LocalFile[], empty when the user cancels.
 * - `persist(file)`: a LocalFile that survives a restart, until `remove(file)`.
 * - `read(file)`: its bytes as an ArrayBuffer; to upload them, see `createUploadOptions`.
 * - `write({ name, type, content })`: a temporary LocalFile from a string or a Uint8Array.
 * @property {object} photos `take()` and `pick({ multiple? })` return LocalFile[] of JPEGs of at
 * most 3,000 px. `take` throws an error with `code` "permission_denied" without camera access.
 * @property {object} printer `createPdf({ html, name, isLandscape? })`: a temporary LocalFile.
 * @property {object} sharing `shareFile(file)`, `shareText(text)`.
 * @property {object} systemSettings `open()` shows this app's page in the system settings.
 * @property {object} camera The barcode scanner.
 * @property {object} speech The on-device speech recognizer.
 *
 * Everything except `network`, `snackbar` and `haptics` returns a promise.
 */
export const AdaptersContext = createContext(null);

/** @returns {Adapters} */
export function useAdapters() {
	return useContext(AdaptersContext);
}
