import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

export const KEPT_DIRECTORY = `${DocumentDirectoryPath}/kept`;
export const CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;

// A path segment holds 255 bytes, and a character takes up to 4.
const MAX_NAME_LENGTH = 60;
const UNSAFE_NAME_CHARACTERS = /^\.|[/\\:*?"<>|#%]/g;

/** Returns one safe path segment. A long `name` loses its start, so that its extension stays. */
export function sanitizeFileName(name) {
  return [...name].slice(-MAX_NAME_LENGTH).join('').replace(UNSAFE_NAME_CHARACTERS, '_');
}

/** react-native-fs takes paths and does not percent-decode a file URI. */
export function toPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function toUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getCachePath(key, name) {
  return `${CACHE_DIRECTORY}/${sanitizeFileName(key)}/${sanitizeFileName(name)}`;
}

/** Deletes a file or a directory tree, if it exists. */
export async function deletePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Creates a cache directory and returns the path of `name` in it. */
export async function createTemporaryPath(name) {
  const path = getCachePath(createUuid(), name);
  await mkdir(getParentPath(path));
  return path;
}

/** Moves a library's output file to where `clearFiles` deletes it, and returns its new URI. */
export async function moveToCache(sourcePath, name) {
  const path = await createTemporaryPath(name);
  await moveFile(sourcePath, path);
  return toUri(path);
}
