import { AppError } from "../AppError";
import { createEntryStore } from "./entryStore";
import { sendOperation } from "./operations";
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

// Each session has two workers, so that a small operation never waits behind a photo.
const getWorkerKey = (entry) => `${entry.sessionId}:${isPhotoUpload(entry) ? "photos" : "small"}`;

/** Small operations go in order. Photos are retried round-robin, so that none blocks the others. */
const selectNextEntry = (queuedEntries, lastFailedEntry) =>
  queuedEntries.find(
    (entry) => isPhotoUpload(entry) && entry.sequenceNumber > lastFailedEntry?.sequenceNumber,
  ) ?? queuedEntries[0];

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
  onError,
}) => {
  const entryStore = createEntryStore({ storage, photoFiles, onChange, onError });
  const workers = new Map();
  let isStopped = true;

  const processEntry = async (entry) => {
    entryStore.updateEntry(entry, { state: "uploading" });
    try {
      await sendOperation(entry, { api: findApi(entry.sessionId), photoFiles });
      // A newer entry may have superseded this one during the request.
      if (entryStore.hasEntry(entry)) await onAcknowledged(entry);
      await entryStore.removeEntry(entry);
    } catch (error) {
      entryStore.updateEntry(entry, { state: "queued" });
      if (!(error instanceof AppError)) onError(error);
      if (!isPermanentFailure(error)) throw error;
      await entryStore.saveEntry(entry, { state: "failed", errorCode: error.code });
    }
  };

  const getWorker = (operation) => {
    const key = getWorkerKey(operation);
    const isQueued = (entry) => entry.state === "queued" && getWorkerKey(entry) === key;
    const findNextEntry = (lastFailedEntry) => {
      if (isStopped || !findApi(operation.sessionId)) return undefined;
      return selectNextEntry(entryStore.listEntries().filter(isQueued), lastFailedEntry);
    };
    if (!workers.has(key)) workers.set(key, createQueueWorker({ findNextEntry, processEntry }));
    return workers.get(key);
  };

  /** The entry is visible at once, and is sent after it has been stored. */
  const enqueueOperation = async ({ sessionId, cleaningId, houseName, type, payload }) => {
    await entryStore.addEntry({ id: createId(), sessionId, cleaningId, houseName, type, payload });
    getWorker({ sessionId, type }).start();
  };

  /** Sends everything now, whatever the backoff delay. */
  const flushQueue = () => {
    const activeWorkers = new Set(entryStore.listEntries().map(getWorker));
    return Promise.all([...activeWorkers].map((worker) => worker.flush()));
  };

  return {
    loadEntries: entryStore.loadEntries,
    enqueueOperation,
    flushQueue,

    retryEntry: async (entry) => {
      await entryStore.saveEntry(entry, { state: "queued", errorCode: undefined });
      getWorker(entry).flush();
    },

    discardEntry: (entry) => {
      if (!isPhotoUpload(entry)) return entryStore.removeEntry(entry);
      // A Finish, report or purchase may have told the server to expect this photo.
      const payload = { id: entry.payload.id, occurredAt: new Date().toISOString() };
      return enqueueOperation({ ...entry, type: "photoRemoval", payload });
    },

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
