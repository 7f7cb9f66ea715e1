import { createBlobUri, getBlob, revokeBlobUris } from './blobs';

// Cache Storage survives a reload, as files on a phone survive a restart.
const CACHE_NAME = 'files';

const getKeptPath = key => `/kept/${encodeURIComponent(key)}`;
const getCachePath = (key, name) => `/cache/${encodeURIComponent(`${key}/${name}`)}`;

async function saveBlob(path, blob) {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(path, new Response(blob));
  return createBlobUri(blob);
}

async function findUri(path) {
  const response = await caches.match(path, { cacheName: CACHE_NAME });
  return response ? createBlobUri(await response.blob()) : null;
}

export async function readBase64(uri) {
  const bytes = new Uint8Array(await getBlob(uri).arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export async function keepFile(uri, key) {
  return saveBlob(getKeptPath(key), getBlob(uri));
}

export function getKeptFileUri(key) {
  return findUri(getKeptPath(key));
}

export async function deleteKeptFile(key) {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(getKeptPath(key));
}

export async function writeCacheFile(key, name, base64) {
  const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
  return saveBlob(getCachePath(key, name), new Blob([bytes]));
}

export function findCacheFile(key, name) {
  return findUri(getCachePath(key, name));
}

export async function clearCacheFiles() {
  const cache = await caches.open(CACHE_NAME);
  const requests = (await cache.keys()).filter(({ url }) => url.includes('/cache/'));
  await Promise.all(requests.map(request => cache.delete(request)));
}

export async function clearFiles() {
  revokeBlobUris();
  await caches.delete(CACHE_NAME);
}

export async function toFormPart({ uri, name, mime }) {
  return new File([getBlob(uri)], name, { type: mime });
}
