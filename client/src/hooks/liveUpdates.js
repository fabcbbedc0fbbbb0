import { useEffect } from "react";

import { openEventStream } from "../services/api/eventStream";
import { invalidateResourcesWhenIdle } from "../services/queryClient";
import { useAppContext, useDeviceState } from "./appContext";
import { useSession } from "./sessions";

/** One transaction reports several resources within this interval. */
const EVENT_BATCH_MS = 150;

/** Refetches the session's queries when the server reports a change. */
export const useLiveUpdates = () => {
  const { queryClient, queue, services } = useAppContext();
  const { id, api } = useSession();
  // A stream may be dead after a suspension or a change of network, so each resume reopens it.
  const resumeCount = useDeviceState((state) => state.resumeCount);

  useEffect(() => {
    let changedResources = [];
    let batchTimer;

    const invalidateBatch = () => {
      invalidateResourcesWhenIdle(queryClient, id, changedResources);
      changedResources = [];
    };
    const closeStream = openEventStream({
      source: api.notifications.buildEventSource(),
      streamFetch: services.streamFetch,
      onResourceChange: (resource) => {
        // "all" opens every stream, so the server is reachable again.
        if (resource === "all") queue.flushQueue();
        if (changedResources.length === 0) batchTimer = setTimeout(invalidateBatch, EVENT_BATCH_MS);
        changedResources.push(resource);
      },
      // The HTTP client verifies that a 401 comes from the API before it signs the user out.
      onUnauthorized: () => queryClient.invalidateQueries({ queryKey: [id, "profile"] }),
    });
    return () => {
      clearTimeout(batchTimer);
      closeStream();
    };
  }, [queryClient, queue, services, id, api, resumeCount]);
};
