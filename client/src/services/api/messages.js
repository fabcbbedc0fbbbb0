/** @import { Message, Thread } from "./generated/types" */

export const createMessagesApi = (http) => ({
  /** @returns {Promise<{items: Thread[]}>} */
  listThreads: () => http.get("/threads"),
  /** @returns {Promise<{items: Message[], nextCursor: string | null}>} */
  listMessages: (cleanerId, cursor) => http.get(`/cleaners/${cleanerId}/messages`, { cursor }),
  /** @returns {Promise<Message>} */
  sendMessage: (cleanerId, { id, text }) =>
    http.post(`/cleaners/${cleanerId}/messages`, { id, text }),
  markThreadRead: (cleanerId) => http.post(`/cleaners/${cleanerId}/messages/read`),
});
