const FORMAT_VERSION = 1;

const parseRecord = text => {
  try {
    const record = JSON.parse(text);
    return record.version === FORMAT_VERSION ? record.value : undefined;
  } catch {
    return undefined;
  }
};

/**
 * Wraps an AsyncStorage database. Values are stored as JSON with their format's version, and
 * operations run in the order of their calls, so a `clear` is never overtaken by an earlier save.
 */
export const createVersionedStorage = database => {
  let lastOperation = Promise.resolve();
  const runInOrder = operation => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };

  return {
    /** Resolves to `{values, unreadableKeys}`. */
    loadAll: () =>
      runInOrder(async () => {
        const texts = await database.getMany(await database.getAllKeys());
        const entries = Object.entries(texts).map(([key, text]) => [key, parseRecord(text)]);
        return {
          values: Object.fromEntries(entries.filter(([, value]) => value !== undefined)),
          unreadableKeys: entries.filter(([, value]) => value === undefined).map(([key]) => key),
        };
      }),
    saveMany: values =>
      runInOrder(() =>
        database.setMany(
          Object.fromEntries(
            Object.entries(values).map(([key, value]) => [
              key,
              JSON.stringify({ version: FORMAT_VERSION, value }),
            ])
          )
        )
      ),
    removeMany: keys => runInOrder(() => database.removeMany(keys)),
    clear: () => runInOrder(() => database.clear()),
  };
};
