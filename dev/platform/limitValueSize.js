const MAX_VALUE_BYTES = 2 * 1024 * 1024;

function assertReadable(key, value) {
  const sizeBytes = new Blob([value ?? '']).size;
  if (sizeBytes > MAX_VALUE_BYTES) {
    throw new Error(`Row too big to fit into CursorWindow: key ${key} has ${sizeBytes} bytes`);
  }
}

/** Gives `storage` Android's limit: a value over 2 MB is written, but reading it fails. */
export function limitValueSize(storage) {
  return {
    ...storage,
    async getItem(key) {
      const value = await storage.getItem(key);
      assertReadable(key, value);
      return value;
    },
    async getMany(keys) {
      const valuesByKey = await storage.getMany(keys);
      keys.forEach(key => assertReadable(key, valuesByKey[key]));
      return valuesByKey;
    },
  };
}
