import { QueryClient } from "@tanstack/react-query";

const CLEANING_RESOURCES = [
  "cleanings",
  "cleaners",
  "houses",
  "reminders",
  "todos",
  "todo_instances",
  "reports",
  "purchases",
  "supply_flags",
  "extra_fees",
  "translations",
];
const CLEANING_LIST_RESOURCES = ["cleanings", "cleaners", "houses", "todo_instances"];
const LEDGER_RESOURCES = ["cleanings", "cleaners", "owners", "payments", "extra_fees", "purchases"];

/** A query key is `[sessionId, queryName, ...parameters]`. A resource is a table on the server. */
const RESOURCES_BY_QUERY_NAME = {
  balance: LEDGER_RESOURCES,
  balances: LEDGER_RESOURCES,
  calendarConnections: ["calendar_connections"],
  claimKit: ["reports", "photos", "translations"],
  cleaners: ["cleaners"],
  cleaning: [...CLEANING_RESOURCES, "checklist_ticks", "photos", "cleaning_notes", "late_work"],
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
  schedule: CLEANING_RESOURCES,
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

/** Invalidates the session's queries that read any of `resources`. "all" matches every resource. */
export const invalidateResources = (queryClient, sessionId, resources) =>
  queryClient.invalidateQueries({
    queryKey: [sessionId],
    predicate: ({ queryKey: [, queryName] }) =>
      resources.includes("all") ||
      RESOURCES_BY_QUERY_NAME[queryName].some((resource) => resources.includes(resource)),
  });
