import { applyOperation, applyStatusChange } from "./applyOperation";

const KEY_PREFIX = "cache:";
const FORMAT_VERSION = 1;
const PERSISTED_QUERY_NAMES = ["schedule", "cleaning", "balance", "ledger"];

const buildKey = (queryKey) => KEY_PREFIX + queryKey.join(":");

/** Keeps the queries that a cleaner needs offline in storage, one item per query. */
export const createOfflineCache = ({ queryClient, storage, isCleanerSession, onError }) => {
  const listKeys = async (queryKeyPrefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(buildKey(queryKeyPrefix)));

  const persistQuery = async (queryKey) => {
    const [sessionId, queryName] = queryKey;
    if (!isCleanerSession(sessionId) || !PERSISTED_QUERY_NAMES.includes(queryName)) return;
    const data = queryClient.getQueryData(queryKey);
    await storage.setItem(
      buildKey(queryKey),
      JSON.stringify({ version: FORMAT_VERSION, queryKey, data }),
    );
  };

  const updateQuery = async (queryKey, updateData) => {
    const state = queryClient.getQueryState(queryKey);
    if (!state) return;
    // A refetch that began before the write would return data without it, so it starts again.
    await queryClient.cancelQueries({ queryKey });
    const updatedData = queryClient.setQueryData(queryKey, (data) => data && updateData(data), {
      updatedAt: state.dataUpdatedAt,
    });
    if (state.isInvalidated || state.fetchStatus === "fetching")
      queryClient.invalidateQueries({ queryKey });
    // A full disk must not stop uploads, since they are what frees space.
    if (updatedData) await persistQuery(queryKey).catch(onError);
  };

  return {
    restoreQueries: async () => {
      for (const [, json] of await storage.multiGet(await listKeys([]))) {
        const { queryKey, data } = JSON.parse(json);
        queryClient.setQueryData(queryKey, data);
      }
      await queryClient.invalidateQueries({ refetchType: "none" });
    },

    /** Stores the result of each fetch, until the returned function is called. */
    persistFetchedQueries: () =>
      queryClient.getQueryCache().subscribe(({ action, query }) => {
        if (action?.type === "success" && !action.manual)
          persistQuery(query.queryKey).catch(onError);
      }),

    /** Writes an acknowledged entry into the cached data, so that it can leave the queue. */
    commitOperation: async (entry) => {
      const { sessionId, cleaningId } = entry;
      const sentEntry = { ...entry, state: "sent" };
      await updateQuery([sessionId, "cleaning", cleaningId], (cleaning) =>
        applyOperation(cleaning, sentEntry),
      );
      await updateQuery([sessionId, "schedule"], (cleanings) =>
        cleanings.map((cleaning) => applyStatusChange(cleaning, sentEntry)),
      );
    },

    /** Deletes the session's stored cleanings, except `retainedIds`. */
    pruneCleanings: async (sessionId, retainedIds) => {
      const retainedKeys = new Set(retainedIds.map((id) => buildKey([sessionId, "cleaning", id])));
      const keys = await listKeys([sessionId, "cleaning"]);
      await Promise.all(
        keys.filter((key) => !retainedKeys.has(key)).map((key) => storage.removeItem(key)),
      );
    },

    eraseSession: async (sessionId) => {
      queryClient.removeQueries({ queryKey: [sessionId] });
      await Promise.all((await listKeys([sessionId])).map((key) => storage.removeItem(key)));
    },
  };
};
