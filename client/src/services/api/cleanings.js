/** @import { CleaningDetail, CleaningSummary } from "./generated/types" */
/** @typedef {{items: CleaningSummary[], nextCursor: string | null}} CleaningPage */

export const createCleaningsApi = (http) => ({
  /** @returns {Promise<CleaningDetail>} */
  getCleaning: (id) => http.get(`/cleanings/${id}`),
  /** @returns {Promise<CleaningPage>} */
  listHouseCleanings: (houseId, cursor) => http.get(`/houses/${houseId}/cleanings`, { cursor }),
  /** @returns {Promise<CleaningPage>} */
  listPastCleanings: (houseId, cursor) => http.get("/past-cleanings", { houseId, cursor }),
  /**
   * Reads every page, because the phone keeps the whole schedule for offline use.
   * @returns {Promise<CleaningSummary[]>}
   */
  getSchedule: async () => {
    const cleanings = [];
    let cursor;
    do {
      const page = await http.get("/schedule", { cursor });
      cleanings.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return cleanings;
  },
  /** @returns {Promise<CleaningSummary>} */
  createCleaning: ({ houseId, ...request }) => http.post(`/houses/${houseId}/cleanings`, request),
  assignCleaner: ({ id, cleanerId }) => http.put(`/cleanings/${id}/cleaner`, { cleanerId }),
  overrideTimes: ({ id, ...times }) => http.put(`/cleanings/${id}/times`, times),
  cancelCleaning: (id) => http.post(`/cleanings/${id}/cancel`),
  restoreCleaning: (id) => http.post(`/cleanings/${id}/restore`),
  setConfirmations: ({ cleaningIds, status }) =>
    http.put("/cleaning-confirmations", { cleaningIds, status }),
});
