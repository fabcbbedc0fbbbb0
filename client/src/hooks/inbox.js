import { useEffect } from "react";

import { mergeByTime } from "../utils/inbox";
import { useThreads } from "./messages";
import { useNotifications } from "./notifications";
import { useReports } from "./reports";

export const INBOX_FILTERS = {
  all: {
    kinds: ["thread", "report", "alert"],
    // Read alerts would bury the other rows, and a report's alert would repeat the report's row.
    matchesRecord: (record, kind) =>
      kind !== "alert" || !(record.readAt || record.payload.reportId),
    // Searching for older unread alerts would download the whole history of read ones.
    unpagedKind: "alert",
  },
  messages: { kinds: ["thread"], matchesRecord: () => true },
  damage: { kinds: ["report"], matchesRecord: (report) => report.type === "damage" },
  repairs: { kinds: ["report"], matchesRecord: (report) => report.type === "repair" },
  alerts: { kinds: ["alert"], matchesRecord: () => true },
};
const MIN_ROW_COUNT = 10;

const buildRow = (kind, record) => {
  const createdAt = kind === "thread" ? record.lastMessage?.createdAt : record.createdAt;
  return {
    id: record.id ?? record.cleanerId,
    kind,
    record,
    sortTime: createdAt ? Date.parse(createdAt) : 0,
  };
};

/** Threads, reports and alerts as one paged query. Changing the filter needs no request. */
export const useInbox = (filterName) => {
  const queriesByKind = { thread: useThreads(), report: useReports(), alert: useNotifications() };
  const { kinds, matchesRecord, unpagedKind } = INBOX_FILTERS[filterName];
  const queries = kinds.map((kind) => queriesByKind[kind]);
  const hasNextPage = (kind) => kind !== unpagedKind && queriesByKind[kind].hasNextPage;

  const buildData = () => {
    const sources = kinds.map((kind) => ({
      rows: queriesByKind[kind].data.items.map((record) => buildRow(kind, record)),
      hasNextPage: hasNextPage(kind),
    }));
    // A message event is listed as its thread.
    const items = mergeByTime(sources).filter(
      ({ record, kind }) => record.event !== "message" && matchesRecord(record, kind),
    );
    return { items, translations: queriesByKind.report.data?.translations };
  };

  const data = queries.every((query) => query.data) ? buildData() : undefined;
  const error = queries.find((query) => query.error)?.error;
  const pagedQueries = kinds.filter(hasNextPage).map((kind) => queriesByKind[kind]);
  const isFetching = pagedQueries.some((query) => query.isFetching);
  const fetchNextPage = () => pagedQueries.forEach((query) => query.fetchNextPage());

  // A filter can leave too few rows for the list to scroll to its end.
  useEffect(() => {
    if (data?.items.length < MIN_ROW_COUNT && !isFetching && !error) fetchNextPage();
  });

  return {
    data,
    error,
    isFetching,
    fetchNextPage,
    hasNextPage: pagedQueries.length > 0,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
};
