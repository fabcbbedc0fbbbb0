/** @import { ClaimKit, Report } from "./generated/types" */

export const createReportsApi = (http) => ({
  /** @returns {Promise<{items: Report[], nextCursor: string | null}>} */
  listReports: (houseId, cursor) => http.get("/reports", { houseId, cursor }),
  /** @returns {Promise<Report>} */
  getReport: (id) => http.get(`/reports/${id}`),
  /** @returns {Promise<Report>} */
  updateReport: (id, changes) => http.patch(`/reports/${id}`, changes),
  /** @returns {Promise<{summary: string | null}>} */
  summarizeReport: (answers) => http.post("/report-summaries", answers),
  /** @returns {Promise<ClaimKit>} */
  getClaimKit: (reportId) => http.get(`/reports/${reportId}/claim-kit`),
});
