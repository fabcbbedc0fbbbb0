import { selectItems, useSessionMutation, useSessionQuery } from "./sessionQueries";

export const useCleaners = () =>
  useSessionQuery(["cleaners"], (api) => api.cleaners.listCleaners(), { select: selectItems });

/** Creates the cleaner and her first link. */
export const useInviteCleaner = () =>
  useSessionMutation(["cleaners", "houses"], async (api, request) => {
    const cleaner = await api.cleaners.createCleaner(request);
    const { url } = await api.cleaners.createLink(cleaner.id);
    return { cleaner, url };
  });

export const useUpdateCleaner = () =>
  useSessionMutation(["cleaners"], (api, request) => api.cleaners.updateCleaner(request));

export const useRemoveCleaner = () =>
  useSessionMutation(["cleaners", "houses"], (api, request) => api.cleaners.removeCleaner(request));

export const useCreateLink = () =>
  useSessionMutation(["cleaners"], (api, id) => api.cleaners.createLink(id));

export const useRevokeLink = () =>
  useSessionMutation(["cleaners"], (api, id) => api.cleaners.revokeLink(id));
