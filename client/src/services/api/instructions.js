/** @import { Reminder, Todo } from "./generated/types" */

/**
 * A house's instructions for its cleaners. Both kinds have the same routes.
 * @param {"reminders" | "todos"} kind
 */
export const createInstructionsApi = (http, kind) => ({
  /** @returns {Promise<{items: Reminder[] | Todo[]}>} */
  listInstructions: (houseId) => http.get(`/houses/${houseId}/${kind}`),
  createInstruction: ({ houseId, ...request }) => http.post(`/houses/${houseId}/${kind}`, request),
  updateInstruction: ({ id, ...request }) => http.put(`/${kind}/${id}`, request),
  deleteInstruction: (id) => http.delete(`/${kind}/${id}`),
});
