import { QueryClient } from "@tanstack/react-query";

const OFFLINE_COPY_RESOURCES = [
  "cleanings",
  "cleaners",
  "houses",
  "reminders",
  "todos",
  "todo_instances",
  "reports",
  "translations",
];
const CLEANING_LIST_RESOURCES = ["cleanings", "cleaners", "houses", "todo_instances"];
const LEDGER_RESOURCES = ["cleanings", "cleaners", "owners", "payments", "extra_fees", "purchases"];

/** A query key is `[sessionId, queryName, ...parameters]`. A resource is a table on the server. */
export const RESOURCES_BY_QUERY_NAME = {
  balance: LEDGER_RESOURCES,
  balances: LEDGER_RESOURCES,
  calendarConnections: ["calendar_connections"],
  claimKit: ["reports", "photos", "translations"],
  cleaners: ["cleaners"],
  cleaning: [
    ...OFFLINE_COPY_RESOURCES,
    "checklist_ticks",
    "photos",
    "cleaning_notes",
    "late_work",
    "purchases",
    "supply_flags",
    "extra_fees",
  ],
  house: ["houses"],
  houseCleanings: CLEANING_LIST_RESOURCES,
  houseDefaults: ["owners"],
  houses: [
    "houses",
    "cleanings",
    "cleaners",
    "calendar_connections",
    "reports",
    "photos",
    "notifications",
  ],
  ledger: [...LEDGER_RESOURCES, "translations"],
  messages: ["messages"],
  notifications: ["notifications", "translations"],
  pastCleanings: CLEANING_LIST_RESOURCES,
  pendingPurchases: ["purchases", "photos", "translations"],
  pmsListings: [],
  profile: ["owners", "cleaners"],
  purchase: ["purchases", "photos", "translations"],
  reminders: ["reminders"],
  report: ["reports", "photos", "translations"],
  reports: ["reports", "translations"],
  reportSummary: [],
  // A refetch of the schedule also refreshes the offline copies of its cleanings.
  schedule: OFFLINE_COPY_RESOURCES,
  supplyFlags: ["supply_flags", "houses", "translations"],
  threads: ["messages", "cleaners"],
  todos: ["todos", "todo_instances", "cleanings"],
  unreadCounts: ["messages", "reports", "notifications"],
};

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // The HTTP client retries. Offline, a request fails and shows its error instead of pausing.
      queries: {
        retry: false,
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: 30_000,
        gcTime: Infinity,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });

/** Matches the session's queries that read any of `resources`. "all" matches every resource. */
const buildResourceFilters = (sessionId, resources) => ({
  queryKey: [sessionId],
  predicate: ({ queryKey: [, queryName] }) =>
    resources.includes("all") ||
    RESOURCES_BY_QUERY_NAME[queryName].some((resource) => resources.includes(resource)),
});

/** For this phone's own write: a refetch in flight starts again. */
export const invalidateResources = (queryClient, sessionId, resources) =>
  queryClient.invalidateQueries(buildResourceFilters(sessionId, resources));

const invalidateQueryWhenIdle = async (queryClient, query) => {
  const wasFetching = query.state.fetchStatus === "fetching";
  if (wasFetching) await Promise.allSettled([query.promise]);
  await queryClient.invalidateQueries(
    // A prefetch has no observer, and its response may be older than the change too.
    { predicate: (other) => other === query, refetchType: wasFetching ? "all" : "active" },
    { cancelRefetch: false },
  );
};

/**
 * For server events: a fetch in flight completes, and one refetch follows it. On a weak signal,
 * starting again at each event would multiply the requests and let none of them finish.
 */
export const invalidateResourcesWhenIdle = (queryClient, sessionId, resources) => {
  const queries = queryClient.getQueryCache().findAll(buildResourceFilters(sessionId, resources));
  return Promise.all(queries.map((query) => invalidateQueryWhenIdle(queryClient, query)));
};
