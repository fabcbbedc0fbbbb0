/** For each query with writes in flight: its data before them, and the updates applied since. */
const batchesByQuery = new WeakMap();

/**
 * Shows `updateData` in a query's data at once. Returns `settleUpdate(isAccepted)`, which undoes a
 * failed update and keeps those that overlapped it.
 */
export const applyOptimisticUpdate = async (queryClient, queryKey, updateData) => {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (!query?.state.data) return () => {};
  await queryClient.cancelQueries({ queryKey });

  const batch = batchesByQuery.get(query) ?? {
    baseData: query.state.data,
    updates: [],
    pendingCount: 0,
  };
  batchesByQuery.set(query, batch);
  batch.updates.push(updateData);
  batch.pendingCount += 1;
  queryClient.setQueryData(queryKey, updateData);

  return (isAccepted) => {
    batch.pendingCount -= 1;
    if (batch.pendingCount === 0) batchesByQuery.delete(query);
    if (isAccepted) return;

    batch.updates = batch.updates.filter((update) => update !== updateData);
    const restoredData = batch.updates.reduce((data, update) => update(data), batch.baseData);
    // A 401 has erased the query, and it stays erased.
    queryClient.setQueryData(queryKey, (data) => data && restoredData);
    queryClient.invalidateQueries({ queryKey });
  };
};
