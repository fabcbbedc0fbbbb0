import { useCallback } from "react";

import { applyOperation } from "../services/offline/applyOperation";
import { attachAreaPhotos } from "../utils/cleanings";
import { useCleaningEntries } from "./queue";
import { usePagedQuery, useSessionMutation, useSessionQuery } from "./sessionQueries";

/** The cleaning with its queued operations applied. An unchanged area keeps its identity. */
export const useCleaning = (id) => {
  const entries = useCleaningEntries(id);
  const select = useCallback(
    (cleaning) => attachAreaPhotos(entries.reduce(applyOperation, cleaning)),
    [entries],
  );
  return useSessionQuery(["cleaning", id], (api) => api.cleanings.getCleaning(id), { select });
};

export const useHouseCleanings = (houseId) =>
  usePagedQuery(["houseCleanings", houseId], (api, cursor) =>
    api.cleanings.listHouseCleanings(houseId, cursor),
  );

/** Without `houseId`, those of every house. */
export const usePastCleanings = (houseId) =>
  usePagedQuery(["pastCleanings", houseId], (api, cursor) =>
    api.cleanings.listPastCleanings(houseId, cursor),
  );

export const useCreateCleaning = () =>
  useSessionMutation(["cleanings"], (api, request) => api.cleanings.createCleaning(request));

export const useAssignCleaner = () =>
  useSessionMutation(["cleanings"], (api, request) => api.cleanings.assignCleaner(request));

export const useOverrideTimes = () =>
  useSessionMutation(["cleanings"], (api, request) => api.cleanings.overrideTimes(request));

export const useCancelCleaning = () =>
  useSessionMutation(["cleanings"], (api, id) => api.cleanings.cancelCleaning(id));

export const useRestoreCleaning = () =>
  useSessionMutation(["cleanings"], (api, id) => api.cleanings.restoreCleaning(id));
