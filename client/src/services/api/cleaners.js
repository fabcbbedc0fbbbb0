/** @import { Cleaner, CleanerLink, CleanerSession, CreateCleanerRequest } from "./generated/types" */

export const createCleanersApi = (http) => ({
  /** @returns {Promise<{items: Cleaner[]}>} */
  listCleaners: () => http.get("/cleaners"),
  /** @type {(request: CreateCleanerRequest) => Promise<Cleaner>} */
  createCleaner: (request) => http.post("/cleaners", request),
  /** @returns {Promise<Cleaner>} */
  updateCleaner: ({ id, ...changes }) => http.patch(`/cleaners/${id}`, changes),
  removeCleaner: ({ id, successorId }) => http.delete(`/cleaners/${id}`, { successorId }),
  /** @returns {Promise<CleanerLink>} */
  createLink: (id) => http.post(`/cleaners/${id}/link`),
  revokeLink: (id) => http.delete(`/cleaners/${id}/link`),
  /** @returns {Promise<CleanerSession>} */
  signIn: (linkToken) => http.post("/cleaner-sessions", { linkToken }),
  /** @returns {Promise<Cleaner>} */
  getProfile: () => http.get("/cleaner"),
  /** @returns {Promise<Cleaner>} */
  updateProfile: (changes) => http.patch("/cleaner", changes),
});
