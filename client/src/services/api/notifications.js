/** @import { Notification, UnreadCounts } from "./generated/types" */

export const createNotificationsApi = (http) => ({
  /** @returns {Promise<{items: Notification[], nextCursor: string | null}>} */
  listNotifications: (cursor) => http.get("/notifications", { cursor }),
  /** Without `ids`, marks every notification. */
  markRead: (ids) => http.post("/notifications/read", { ids }),
  /** @returns {Promise<UnreadCounts>} */
  getUnreadCounts: () => http.get("/unread-counts"),
  registerPushToken: ({ token, platform }) => http.put("/push-token", { token, platform }),
  deletePushToken: () => http.delete("/push-token"),
  buildEventSource: () => http.buildSource("/events"),
});
