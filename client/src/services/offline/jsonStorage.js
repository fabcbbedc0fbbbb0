const FORMAT_VERSION = 1;

/** The versioned JSON items of `storage` whose keys start with `keyPrefix`. */
export const createJsonStorage = ({ storage, keyPrefix, onError }) => {
  const listStorageKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

  // One damaged item must not keep the app from starting and sending the others.
  const parseItem = ([, json]) => {
    try {
      return JSON.parse(json);
    } catch {
      // The parser's own message quotes the stored text, which a crash report must not hold.
      onError(new Error(`stored item with keyPrefix "${keyPrefix}" is not valid JSON`));
      return null;
    }
  };

  return {
    listKeys: async () => (await listStorageKeys()).map((key) => key.slice(keyPrefix.length)),
    readItems: async () =>
      (await storage.multiGet(await listStorageKeys())).map(parseItem).filter(Boolean),
    writeItem: (key, fields) =>
      storage.setItem(keyPrefix + key, JSON.stringify({ version: FORMAT_VERSION, ...fields })),
    deleteItem: (key) => storage.removeItem(keyPrefix + key),
  };
};
