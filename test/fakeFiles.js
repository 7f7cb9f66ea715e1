import { Buffer, File } from 'node:buffer';

import { DeviceError } from '../src/utilities/DeviceError';

const KEPT_PREFIX = 'file:///kept/';

const getCacheUri = (key, name) => `file:///cache/${key}/${name}`;

/** The fake platform's `files`, in memory. */
export function createFakeFiles() {
  const contentsByUri = new Map();
  let fileCount = 0;

  const findUri = uri => (contentsByUri.has(uri) ? uri : null);

  function saveContent(uri, content) {
    contentsByUri.set(uri, content);
    return uri;
  }

  function getContent(uri) {
    if (!contentsByUri.has(uri)) {
      throw new DeviceError('file_unreadable', `No file has uri ${uri}`);
    }
    return contentsByUri.get(uri);
  }

  return {
    readBase64: async uri => getContent(uri).toString('base64'),
    keepFile: async (uri, key) => saveContent(KEPT_PREFIX + key, getContent(uri)),
    getKeptFileUri: async key => findUri(KEPT_PREFIX + key),
    async deleteKeptFile(key) {
      contentsByUri.delete(KEPT_PREFIX + key);
    },
    writeCacheFile: async (key, name, base64) =>
      saveContent(getCacheUri(key, name), Buffer.from(base64, 'base64')),
    findCacheFile: async (key, name) => findUri(getCacheUri(key, name)),
    async clearCacheFiles() {
      [...contentsByUri.keys()]
        .filter(uri => !uri.startsWith(KEPT_PREFIX))
        .forEach(uri => contentsByUri.delete(uri));
    },
    clearFiles: async () => contentsByUri.clear(),
    toFormPart: async ({ uri, name, mime }) => new File([getContent(uri)], name, { type: mime }),

    getContent,
    getKeptKeys: () =>
      [...contentsByUri.keys()]
        .filter(uri => uri.startsWith(KEPT_PREFIX))
        .map(uri => uri.slice(KEPT_PREFIX.length)),
    /** `content` is a string or a Buffer. Without it, the file holds `sizeBytes` filler bytes. */
    createFile({ name, mime = 'application/octet-stream', sizeBytes = 1000, content }) {
      const bytes = Buffer.from(content ?? 'x'.repeat(sizeBytes));
      fileCount += 1;
      const uri = saveContent(getCacheUri(`temporary-${fileCount}`, name), bytes);
      return { uri, name, mime, sizeBytes: bytes.length };
    },
  };
}
