import { useEffect } from "react";

import { applyStatusChange } from "../services/offline/applyOperation";
import { groupItems } from "../utils/collections";
import { countDaysFromToday } from "../utils/dates";
import { useAppContext } from "./appContext";
import { useQueueEntries } from "./queue";
import { runMutation, useQueryPerSession, useSessionQuery } from "./sessionQueries";
import { useSession, useSessions } from "./sessions";

const OFFLINE_DETAIL_DAYS = 14;

const fetchSchedule = (api) => api.cleanings.getSchedule();

/** The cleanings of every owner by checkout time, with queued starts and Finishes applied. */
export const useSchedule = () => {
  const query = useQueryPerSession(["schedule"], fetchSchedule);
  const entries = useQueueEntries();
  const data = query.data
    ?.flatMap((result) => result.data)
    .map((cleaning) => entries.reduce(applyStatusChange, cleaning))
    .sort((first, second) => Date.parse(first.checkoutAt) - Date.parse(second.checkoutAt));
  return { ...query, data };
};

const CONFIRMATION_MUTATION = {
  resources: ["cleanings"],
  sendRequest: (api, request) => api.cleanings.setConfirmations(request),
  optimistic: {
    key: ["schedule"],
    updateData: (cleanings, { cleaningIds, status }) =>
      cleanings.map((cleaning) =>
        cleaningIds.includes(cleaning.id) ? { ...cleaning, confirmationStatus: status } : cleaning,
      ),
  },
};

/** Returns `setConfirmations(cleanings, status)`. The cleanings may be of several owners. */
export const useSetConfirmations = () => {
  const { queryClient } = useAppContext();
  const sessions = useSessions();
  return (cleanings, status) =>
    Promise.all(
      groupItems(cleanings, (cleaning) => cleaning.cleanerId).map(({ key, items }) => {
        const session = sessions.find(({ id }) => id === key);
        return runMutation(queryClient, session, CONFIRMATION_MUTATION, {
          cleaningIds: items.map(({ id }) => id),
          status,
        });
      }),
    );
};

/** After each fetch of the schedule, stores what the next 14 days need with no signal. */
export const useOfflinePrefetch = () => {
  const { queryClient, offlineCache, services } = useAppContext();
  const { id: sessionId, api } = useSession();
  const { dataUpdatedAt, isFetchedAfterMount } = useSessionQuery(["schedule"], fetchSchedule);

  useEffect(() => {
    const cleanings = queryClient.getQueryData([sessionId, "schedule"]);
    if (!cleanings || !isFetchedAfterMount) return undefined;
    let isCancelled = false;

    const prefetchCleanings = async () => {
      await offlineCache.pruneCleanings(
        sessionId,
        cleanings.map(({ id }) => id),
      );
      // One at a time and soonest first, which suits a weak signal.
      for (const { id, checkoutAt, timezone } of cleanings) {
        if (isCancelled || countDaysFromToday(checkoutAt, timezone) > OFFLINE_DETAIL_DAYS) return;
        const queryKey = [sessionId, "cleaning", id];
        await queryClient.prefetchQuery({ queryKey, queryFn: () => api.cleanings.getCleaning(id) });
        for (const photo of queryClient.getQueryData(queryKey)?.previousPhotos ?? []) {
          services.imageCache.prefetchImage(api.photos.buildThumbnailSource(photo.id));
        }
      }
    };
    prefetchCleanings();
    return () => {
      isCancelled = true;
    };
  }, [dataUpdatedAt, isFetchedAfterMount, queryClient, offlineCache, services, sessionId, api]);
};
