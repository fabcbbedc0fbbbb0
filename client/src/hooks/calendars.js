import { selectItems, useSessionMutation, useSessionQuery } from "./sessionQueries";

const RESOURCES = ["calendar_connections", "cleanings"];

export const useCalendarConnections = (houseId) =>
  useSessionQuery(
    ["calendarConnections", houseId],
    (api) => api.calendars.listConnections(houseId),
    { select: selectItems },
  );

export const usePmsListings = () =>
  useSessionQuery(["pmsListings"], (api) => api.calendars.listPmsListings(), {
    select: selectItems,
  });

export const useCreateConnection = () =>
  useSessionMutation(RESOURCES, (api, request) => api.calendars.createConnection(request));

export const useReplaceFeedUrl = () =>
  useSessionMutation(RESOURCES, (api, request) => api.calendars.replaceFeedUrl(request));

export const useSyncConnection = () =>
  useSessionMutation(RESOURCES, (api, id) => api.calendars.syncConnection(id));

export const useRemoveConnection = () =>
  useSessionMutation(RESOURCES, (api, id) => api.calendars.removeConnection(id));
