/** @import { CleaningDetail, Purchase, Report } from "./generated/types" */

/** The writes inside a cleaning. Only the operation queue calls them. */
export const createCleaningWorkApi = (http) => ({
  setTick: (cleaningId, { itemId, ...tick }) =>
    http.put(`/cleanings/${cleaningId}/ticks/${itemId}`, tick),
  setTodoTick: (cleaningId, { todoId, ...tick }) =>
    http.put(`/cleanings/${cleaningId}/todo-ticks/${todoId}`, tick),
  setNotes: (cleaningId, request) => http.put(`/cleanings/${cleaningId}/notes`, request),
  setSupplyFlag: (cleaningId, request) =>
    http.put(`/cleanings/${cleaningId}/supply-flags`, request),
  /** @returns {Promise<Report>} */
  createReport: (cleaningId, request) => http.post(`/cleanings/${cleaningId}/reports`, request),
  /** @returns {Promise<Purchase>} */
  createPurchase: (cleaningId, request) => http.post(`/cleanings/${cleaningId}/purchases`, request),
  /** @returns {Promise<CleaningDetail>} */
  finishCleaning: (cleaningId, request) => http.post(`/cleanings/${cleaningId}/finish`, request),
});
