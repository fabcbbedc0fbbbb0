const KEY_PREFIX = "queue:";
const FORMAT_VERSION = 1;

const buildKey = (entry) => `${KEY_PREFIX}${entry.sessionId}:${entry.id}`;

/** One storage item per entry, so that a write costs the same at any queue length. */
export const createQueueStorage = (storage) => ({
  loadEntries: async () => {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const items = await storage.multiGet(keys);
    return items
      .map(([, json]) => JSON.parse(json).entry)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  },
  saveEntry: (entry) =>
    storage.setItem(buildKey(entry), JSON.stringify({ version: FORMAT_VERSION, entry })),
  deleteEntry: (entry) => storage.removeItem(buildKey(entry)),
});
