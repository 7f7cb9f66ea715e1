import { DeviceError } from '../../src/utilities/DeviceError';

// A file's URI in the preview is an object URL.
const blobsByUri = new Map();

export function createBlobUri(blob) {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri) {
  if (!blobsByUri.has(uri)) {
    throw new DeviceError('file_unreadable', `No file has uri ${uri}`);
  }
  return blobsByUri.get(uri);
}

export function revokeBlobUris() {
  blobsByUri.forEach((_blob, uri) => URL.revokeObjectURL(uri));
  blobsByUri.clear();
}
