import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import { runDeviceOperation } from '../utilities/DeviceError';
import {
  CACHE_DIRECTORY,
  KEPT_DIRECTORY,
  createTemporaryPath,
  deletePath,
  getCachePath,
  getParentPath,
  sanitizeFileName,
  toPath,
  toUri,
} from './fileSystem';

// The iOS image loader appends ".png" to a file URI that has no extension.
const getKeptPath = key => `${KEPT_DIRECTORY}/${sanitizeFileName(key)}.data`;

const findUri = async path => ((await exists(path)) ? toUri(path) : null);

/** Writes through a temporary file, so that `path` never holds a partial file. */
function replaceFile(path, writeToPath) {
  return runDeviceOperation('file_unwritable', async () => {
    const temporaryPath = await createTemporaryPath('partial');
    await writeToPath(temporaryPath);
    await mkdir(getParentPath(path), { NSURLIsExcludedFromBackupKey: true });
    await deletePath(path);
    await moveFile(temporaryPath, path);
    await deletePath(getParentPath(temporaryPath));
    return toUri(path);
  });
}

export function readBase64(uri) {
  return runDeviceOperation('file_unreadable', () => readFile(toPath(uri), 'base64'));
}

export function keepFile(uri, key) {
  return replaceFile(getKeptPath(key), path => copyFile(toPath(uri), path));
}

export function getKeptFileUri(key) {
  return findUri(getKeptPath(key));
}

export function deleteKeptFile(key) {
  return runDeviceOperation('file_unwritable', () => deletePath(getKeptPath(key)));
}

export function writeCacheFile(key, name, base64) {
  return replaceFile(getCachePath(key, name), path => writeFile(path, base64, 'base64'));
}

export function findCacheFile(key, name) {
  return findUri(getCachePath(key, name));
}

export function clearCacheFiles() {
  return runDeviceOperation('file_unwritable', () => deletePath(CACHE_DIRECTORY));
}

export async function clearFiles() {
  await runDeviceOperation('file_unwritable', () =>
    Promise.all([deletePath(KEPT_DIRECTORY), deletePath(CACHE_DIRECTORY)])
  );
}

/** React Native's FormData reads the part from `uri` when the request is sent. */
export async function toFormPart({ uri, name, mime }) {
  return { uri, name, type: mime };
}
