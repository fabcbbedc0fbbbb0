import { removeById, updateById } from "../../utils/collections";
import { AppError } from "../AppError";
import { createJsonStorage } from "./jsonStorage";
import { getOperationTarget } from "./operations";

/**
 * The queue's entries, in memory and in storage. An entry's storage key is its target, so one
 * atomic write both stores it and deletes the entry that it supersedes.
 *
 * Only `addEntry` fails on a storage error. After any other failed write the entry is replayed at
 * the next start, which is harmless, and a full disk must not stop the uploads that free space.
 */
export const createEntryStore = ({ storage, photoFiles, onChange, onError }) => {
  const jsonStorage = createJsonStorage({ storage, keyPrefix: "queue:", onError });
  /** @type {import("./operationQueue").QueueEntry[]} */
  let entries = [];
  let lastWrite = Promise.resolve();

  const setEntries = (newEntries) => {
    entries = newEntries;
    onChange(entries);
  };
  const hasEntry = (entry) => entries.some(({ id }) => id === entry.id);
  const updateEntry = (entry, changes) => setEntries(updateById(entries, entry.id, changes));
  const writeEntry = (entry) => jsonStorage.writeItem(getOperationTarget(entry), { entry });

  const releaseEntry = async ({ id, payload }) => {
    setEntries(removeById(entries, id));
    if (payload.fileName) await photoFiles.deleteFile(payload.fileName).catch(onError);
  };

  // Writes run one at a time, so that `hasEntry` tells whether an entry still owns its storage key.
  const serializeWrite = (write) => {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => {});
    return result;
  };

  const storeNewEntry = async (entry) => {
    try {
      await writeEntry({ ...entry, state: "queued" });
    } catch {
      await releaseEntry(entry);
      throw new AppError("storage_full");
    }
    const target = getOperationTarget(entry);
    const oldestEntry = entries.find((other) => getOperationTarget(other) === target);
    if (oldestEntry.id !== entry.id) await releaseEntry(oldestEntry);
    updateEntry(entry, { state: "queued" });
  };

  return {
    listEntries: () => entries,
    hasEntry,
    /** Changes the entry in memory only. */
    updateEntry,

    loadEntries: async () => {
      const storedEntries = (await jsonStorage.readItems()).map((item) => item.entry);
      setEntries(
        storedEntries.sort((first, second) => first.sequenceNumber - second.sequenceNumber),
      );
    },

    /** Lists the entry at once as "saving", and resolves when it is stored. */
    addEntry: (fields) => {
      const sequenceNumber = (entries.at(-1)?.sequenceNumber ?? 0) + 1;
      const entry = { ...fields, sequenceNumber, state: "saving" };
      setEntries([...entries, entry]);
      return serializeWrite(() => storeNewEntry(entry));
    },

    saveEntry: (entry, changes) =>
      serializeWrite(async () => {
        if (!hasEntry(entry)) return;
        await writeEntry({ ...entry, ...changes }).catch(onError);
        updateEntry(entry, changes);
      }),

    removeEntry: (entry) =>
      serializeWrite(async () => {
        if (!hasEntry(entry)) return;
        await jsonStorage.deleteItem(getOperationTarget(entry)).catch(onError);
        await releaseEntry(entry);
      }),
  };
};
