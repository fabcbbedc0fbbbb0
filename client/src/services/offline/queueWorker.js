const INITIAL_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/**
 * Sends entries one at a time, until `findNextEntry(lastFailedEntry)` returns none. When
 * `processEntry` rejects, the worker waits with exponential backoff and then continues.
 */
export const createQueueWorker = ({ findNextEntry, processEntry }) => {
  let isRunning = false;
  let isFlushRequested = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer = null;
  let lastFailedEntry;

  const cancelRetry = () => {
    clearTimeout(retryTimer);
    retryTimer = null;
  };

  const scheduleRetry = () => {
    retryTimer = setTimeout(flush, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  };

  /** Does nothing while the worker is running or waiting to retry. */
  const start = async () => {
    if (isRunning) return;
    isRunning = true;
    while (retryTimer === null) {
      const entry = findNextEntry(lastFailedEntry);
      if (!entry) break;
      isFlushRequested = false;
      try {
        await processEntry(entry);
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
      } catch {
        lastFailedEntry = entry;
        // A flush during the failed request means that the connection has just returned.
        if (!isFlushRequested && findNextEntry()) scheduleRetry();
      }
    }
    isRunning = false;
  };

  /** Starts without waiting for the backoff delay. */
  const flush = () => {
    isFlushRequested = true;
    cancelRetry();
    return start();
  };

  return { start, flush, cancelRetry };
};
