import { useInfiniteQuery, useQueries, useQuery, useQueryClient } from "@tanstack/react-query";

import { applyOptimisticUpdate } from "../services/optimisticUpdates";
import { invalidateResources } from "../services/queryClient";
import { useSession, useSessions } from "./sessions";

export const selectItems = (list) => list.items;

export const useSessionQuery = (key, fetchData, options) => {
  const { id, api } = useSession();
  return useQuery({ queryKey: [id, ...key], queryFn: () => fetchData(api), ...options });
};

const mergePages = ({ pages }) => ({
  items: pages.flatMap(selectItems),
  translations: Object.assign({}, ...pages.map((page) => page.translations)),
});

/** `data` is `{items, translations}` of all loaded pages. */
export const usePagedQuery = (key, fetchPage, options) => {
  const { id, api } = useSession();
  return useInfiniteQuery({
    queryKey: [id, ...key],
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    ...options,
  });
};

export const loadNextPage = (query) =>
  query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });

/** Runs a query in every session. `data` has one `{session, data}` for each that has loaded. */
export const useQueryPerSession = (key, fetchData) => {
  const sessions = useSessions();
  const results = useQueries({
    queries: sessions.map((session) => ({
      queryKey: [session.id, ...key],
      queryFn: () => fetchData(session.api, session),
    })),
  });
  const loaded = sessions
    .map((session, index) => ({ session, data: results[index].data }))
    .filter(({ data }) => data);
  return {
    data: loaded.length > 0 ? loaded : undefined,
    error: results.find((result) => result.error)?.error,
    refetch: () => Promise.all(results.map((result) => result.refetch())),
  };
};

/**
 * Sends a write and then refetches the session's queries that read `resources`. `optimistic` is
 * `{key, updateData(data, variables)}`: a change that shows at once and is undone on failure.
 */
export const runMutation = async (
  queryClient,
  session,
  { resources, sendRequest, optimistic },
  variables,
) => {
  const settleUpdate =
    optimistic &&
    (await applyOptimisticUpdate(queryClient, [session.id, ...optimistic.key], (data) =>
      optimistic.updateData(data, variables),
    ));
  const response = await sendRequest(session.api, variables).catch((error) => {
    settleUpdate?.(false);
    throw error;
  });
  settleUpdate?.(true);
  await invalidateResources(queryClient, session.id, resources);
  return response;
};

/** Returns `runMutation` as a function of its variables, in the caller's session. */
export const useSessionMutation = (resources, sendRequest, optimistic) => {
  const session = useSession();
  const queryClient = useQueryClient();
  return (variables) =>
    runMutation(queryClient, session, { resources, sendRequest, optimistic }, variables);
};
