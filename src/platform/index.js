import { DatePicker } from './DatePicker';
import * as filePicker from './filePicker';
import * as files from './files';
import * as imageResizer from './imageResizer';
import * as locale from './locale';
import { createNetwork } from './network';
import * as pdf from './pdf';
import * as photoPicker from './photoPicker';
import * as share from './share';
import { createStorages } from './storage';

/**
 * Everything that the app needs from the device. `createPlatform` implements it for the phone,
 * `dev/platform` for the browser preview and `test/fakePlatform.js` for Jest.
 *
 * Pickers, files, the resizer, PDF and share reject with a `DeviceError`. A `uri` is opaque and
 * valid as an `Image` source until the app restarts: persist a file's key, never its `uri`.
 *
 * @typedef {object} Platform
 * @property {KeyValueStorage} sessionStorage
 * @property {KeyValueStorage} queueStorage
 * @property {KeyValueStorage} cacheStorage
 * @property {Network} network
 * @property {{getDeviceLocale: () => DeviceLocale}} locale
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {FilePicker} filePicker
 * @property {PhotoPicker} photoPicker
 * @property {ImageResizer} imageResizer
 * @property {Files} files
 * @property {{createPdf: (options: {html: string, fileName: string}) => Promise<{uri: string}>}} pdf
 *   Renders A4 pages, one document at a time. `fileName` has no extension. Set margins in CSS.
 * @property {{shareFile: (file: {uri: string, name: string, mime: string}) =>
 *   Promise<{isDismissed: boolean}>}} share
 *   Opens the share sheet. Android also reports many completed shares as dismissed.
 */

/**
 * A separate AsyncStorage database: `getItem`, `setItem`, `removeItem`, `getMany`, `setMany`,
 * `removeMany`, `getAllKeys` and `clear`. Android writes a value over 2 MB but cannot read it.
 *
 * @typedef {import('@react-native-async-storage/async-storage').AsyncStorage} KeyValueStorage
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribe
 *   Reports the current state, then each change, and returns the unsubscribe function.
 * @property {() => Promise<void>} refresh
 *   Reports the state to every listener. Call it on foreground: iOS misses background changes.
 */

/**
 * @typedef {object} DeviceLocale
 * @property {string} languageCode ISO 639-1, such as `es`.
 * @property {string} countryCode ISO 3166-1 alpha-2, such as `MX`.
 * @property {string} timeZone IANA name.
 * @property {string} decimalSeparator The separator on the numeric keypad.
 */

/**
 * The picker is open while it is mounted. The parent unmounts it in both callbacks.
 *
 * @typedef {object} DatePickerProps
 * @property {string} value The initial date, `YYYY-MM-DD`.
 * @property {string} language
 * @property {string} title
 * @property {string} confirmLabel
 * @property {string} cancelLabel
 * @property {(date: string) => void} onChange Receives the confirmed date, `YYYY-MM-DD`.
 * @property {() => void} onDismiss
 */

/** @typedef {{uri: string, name: string, mime: string, sizeBytes: number}} LocalFile */

/**
 * @typedef {object} FilePicker
 * @property {(options: {kind: 'spreadsheet' | 'attachment', maxBytes?: number}) =>
 *   Promise<LocalFile | null>} pickFile
 *   Null on cancel. Rejects with `file_too_large` (params `name`, `sizeBytes`, `maxBytes`),
 *   `file_unreadable` or `picker_failed`. `mime` is a hint: the server judges by content.
 */

/**
 * @typedef {object} PhotoPicker
 * @property {(options: {source: 'camera' | 'library'}) => Promise<LocalFile | null>} pickPhoto
 *   Null on cancel. Rejects with `permission_denied`, `camera_unavailable` or `picker_failed`.
 *   iOS reports denied camera access as a cancel. Always pass the photo through `resizeImage`.
 */

/**
 * @typedef {object} ImageResizer
 * @property {(uri: string, options: {maxSide: number, quality: number}) =>
 *   Promise<{uri: string, sizeBytes: number}>} resizeImage
 *   Writes an upright JPEG without metadata and never enlarges. `quality` is 0 to 100.
 */

/**
 * Kept files last until they are deleted. The system may evict cache files at any time.
 *
 * @typedef {object} Files
 * @property {(uri: string) => Promise<string>} readBase64
 * @property {(uri: string, key: string) => Promise<string>} keepFile Resolves with the copy's URI.
 * @property {(key: string) => Promise<string | null>} getKeptFileUri
 * @property {(key: string) => Promise<void>} deleteKeptFile Ignores an unknown key.
 * @property {(key: string, name: string, base64: string) => Promise<string>} writeCacheFile
 * @property {(key: string, name: string) => Promise<string | null>} findCacheFile
 * @property {() => Promise<void>} clearCacheFiles Deletes every file but the kept ones.
 * @property {() => Promise<void>} clearFiles Deletes kept, cached, picked and generated files.
 * @property {(file: LocalFile) => Promise<unknown>} toFormPart A value for `FormData.append`.
 */

/** @returns {Platform} */
export function createPlatform() {
  return {
    ...createStorages(),
    network: createNetwork(),
    locale,
    DatePicker,
    filePicker,
    photoPicker,
    imageResizer,
    files,
    pdf,
    share,
  };
}
