import { useQueryPerSession, usePagedQuery, useSessionMutation } from "./sessionQueries";

export const useNotifications = () =>
  usePagedQuery(["notifications"], (api, cursor) => api.notifications.listNotifications(cursor));

export const useMarkNotificationsRead = () =>
  useSessionMutation(["notifications"], (api, ids) => api.notifications.markRead(ids));

/** Summed over the sessions. */
export const useUnreadCounts = () => {
  const { data: results = [] } = useQueryPerSession(["unreadCounts"], (api) =>
    api.notifications.getUnreadCounts(),
  );
  const sumCounts = (name) => results.reduce((total, { data }) => total + data[name], 0);
  const messages = sumCounts("messages");
  const notifications = sumCounts("notifications");
  return {
    messages,
    notifications,
    notifiedSessionId: results.find(({ data }) => data.notifications > 0)?.session.id,
    total: messages + notifications + sumCounts("damageReports") + sumCounts("repairReports"),
  };
};
