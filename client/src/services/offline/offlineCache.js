import { applyOperation, applyStatusChange } from "./applyOperation";
import { createJsonStorage } from "./jsonStorage";

const PERSISTED_QUERY_NAMES = ["schedule", "cleaning", "balance", "ledger"];

const buildKey = (queryKey) => queryKey.join(":");

/**
 * Keeps the queries that a cleaner needs offline in storage, one item per query. The server has
 * the same data, so a storage failure goes to `onError` and stops nothing.
 */
export const createOfflineCache = ({ queryClient, storage, isCleanerSession, onError }) => {
  const jsonStorage = createJsonStorage({ storage, keyPrefix: "cache:", onError });
  const queryCache = queryClient.getQueryCache();
  /** For each query, the updates acknowledged during its fetch, whose response may lack them. */
  const updatesDuringFetch = new WeakMap();

  const deleteItems = async (queryKeyPrefix, retainedKeys = []) => {
    const keys = (await jsonStorage.listKeys()).filter(
      (key) => key.startsWith(`${buildKey(queryKeyPrefix)}:`) && !retainedKeys.includes(key),
    );
    await Promise.all(keys.map(jsonStorage.deleteItem));
  };

  const persistQuery = async ({ queryKey, state: { data } }) => {
    const [sessionId, queryName] = queryKey;
    if (data && isCleanerSession(sessionId) && PERSISTED_QUERY_NAMES.includes(queryName))
      await jsonStorage.writeItem(buildKey(queryKey), { queryKey, data }).catch(onError);
  };

  /** Changes the data, but not how stale it is. */
  const applyUpdate = ({ queryKey, state }, updateData) => {
    if (!state.data) return;
    queryClient.setQueryData(queryKey, updateData, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated) queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  };

  const updateQuery = async (queryKey, updateData) => {
    const query = queryCache.find({ queryKey });
    if (!query) return;
    const { data, fetchStatus } = query.state;
    if (fetchStatus === "fetching")
      updatesDuringFetch.set(query, [...(updatesDuringFetch.get(query) ?? []), updateData]);
    applyUpdate(query, updateData);
    if (query.state.data !== data) await persistQuery(query);
  };

  const handleQueryEvent = ({ action, query }) => {
    if (action?.type === "fetch") updatesDuringFetch.delete(query);
    if (action?.type !== "success" || action.manual) return;
    updatesDuringFetch.get(query)?.forEach((updateData) => applyUpdate(query, updateData));
    persistQuery(query);
  };

  const restoreQueries = async () => {
    for (const { queryKey, data } of await jsonStorage.readItems())
      queryClient.setQueryData(queryKey, data);
    await queryClient.invalidateQueries({ refetchType: "none" });
  };

  return {
    restoreQueries: () => restoreQueries().catch(onError),

    /** Stores the result of each fetch, until the returned function is called. */
    persistFetchedQueries: () => queryCache.subscribe(handleQueryEvent),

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
    pruneCleanings: (sessionId, retainedIds) => {
      const retainedKeys = retainedIds.map((id) => buildKey([sessionId, "cleaning", id]));
      return deleteItems([sessionId, "cleaning"], retainedKeys).catch(onError);
    },

    eraseSession: (sessionId) => {
      queryClient.removeQueries({ queryKey: [sessionId] });
      return deleteItems([sessionId]).catch(onError);
    },
  };
};
