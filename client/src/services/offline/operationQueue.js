import { removeById, updateById } from "../../utils/collections";
import { AppError } from "../AppError";
import { getOperationTarget, sendOperation } from "./operations";
import { createQueueStorage } from "./queueStorage";
import { createQueueWorker } from "./queueWorker";

/**
 * @typedef {object} QueueEntry
 * @property {string} sessionId The cleaner's id.
 * @property {string} id
 * @property {number} sequenceNumber
 * @property {string} cleaningId
 * @property {string} houseName
 * @property {string} type A key of `OPERATIONS` in operations.js.
 * @property {object} payload
 * @property {"saving" | "queued" | "uploading" | "failed"} state Only "queued" and "failed" are stored.
 * @property {string} [errorCode] Why the server rejected a failed entry.
 */

export const isPhotoUpload = (entry) => entry.type === "photo";

// After a 401 the entry waits for a new link.
const isPermanentFailure = (error) =>
  error instanceof AppError && !error.isTransient && error.status !== 401;

/**
 * The persistent queue of everything that a cleaner does inside a cleaning (docs/offline.md).
 * `findApi(sessionId)` returns nothing while that cleaner is signed out.
 */
export const createOperationQueue = ({
  storage,
  photoFiles,
  createId,
  findApi,
  onAcknowledged,
  onChange,
}) => {
  const queueStorage = createQueueStorage(storage);
  const workers = new Map();
  /** @type {QueueEntry[]} */
  let entries = [];
  let isStopped = true;

  const setEntries = (newEntries) => {
    entries = newEntries;
    onChange(entries);
  };
  const updateEntry = (entry, changes) => setEntries(updateById(entries, entry.id, changes));
  const hasEntry = (entry) => entries.some(({ id }) => id === entry.id);

  const saveEntry = async (entry, changes) => {
    await queueStorage.saveEntry({ ...entry, ...changes });
    updateEntry(entry, changes);
  };

  const removeEntry = async (entry) => {
    await queueStorage.deleteEntry(entry);
    setEntries(removeById(entries, entry.id));
    if (isPhotoUpload(entry)) await photoFiles.deleteFile(entry.payload.fileName);
  };

  // A newer entry may replace this one during the request, hence the `hasEntry` checks.
  const processEntry = async (entry) => {
    updateEntry(entry, { state: "uploading" });
    try {
      await sendOperation(entry, { api: findApi(entry.sessionId), photoFiles });
      if (hasEntry(entry)) await onAcknowledged(entry);
      await removeEntry(entry);
    } catch (error) {
      updateEntry(entry, { state: "queued" });
      if (!isPermanentFailure(error)) throw error;
      if (hasEntry(entry)) await saveEntry(entry, { state: "failed", errorCode: error.code });
    }
  };

  // Each session has two workers, so that a small operation never waits behind a photo.
  const getWorkerKey = (entry) => `${entry.sessionId}:${isPhotoUpload(entry) ? "photos" : "small"}`;

  const getWorker = (entry) => {
    const key = getWorkerKey(entry);
    const findNextEntry = () => {
      if (isStopped || !findApi(entry.sessionId)) return undefined;
      return entries.find((other) => other.state === "queued" && getWorkerKey(other) === key);
    };
    if (!workers.has(key)) workers.set(key, createQueueWorker({ findNextEntry, processEntry }));
    return workers.get(key);
  };

  /** Sends everything now, whatever the backoff delay. */
  const flushQueue = () =>
    Promise.all([...new Set(entries.map(getWorker))].map((worker) => worker.flush()));

  return {
    loadEntries: async () => setEntries(await queueStorage.loadEntries()),

    /** The entry is visible at once, and is sent after it has been stored. */
    enqueueOperation: async (operation) => {
      const sequenceNumber = (entries.at(-1)?.sequenceNumber ?? 0) + 1;
      const entry = { ...operation, id: createId(), sequenceNumber, state: "saving" };
      const target = getOperationTarget(entry);
      const supersededEntries = entries.filter((other) => getOperationTarget(other) === target);
      setEntries([...entries, entry]);
      try {
        await saveEntry(entry, { state: "queued" });
      } catch {
        setEntries(removeById(entries, entry.id));
        throw new AppError("storage_full");
      }
      await Promise.all(supersededEntries.map(removeEntry));
      getWorker(entry).start();
    },

    flushQueue,

    retryEntry: async (entry) => {
      await saveEntry(entry, { state: "queued", errorCode: undefined });
      getWorker(entry).flush();
    },

    discardEntry: removeEntry,

    /** Sends entries until the returned function is called. */
    startQueue: () => {
      isStopped = false;
      flushQueue();
      return () => {
        isStopped = true;
        workers.forEach((worker) => worker.cancelRetry());
      };
    },
  };
};
