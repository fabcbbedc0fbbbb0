/** @import { CalendarConnection, PmsListing } from "./generated/types" */

export const createCalendarsApi = (http) => ({
  /** @returns {Promise<{items: CalendarConnection[]}>} */
  listConnections: (houseId) => http.get(`/houses/${houseId}/calendar-connections`),
  /** @returns {Promise<CalendarConnection>} */
  createConnection: ({ houseId, ...request }) =>
    http.post(`/houses/${houseId}/calendar-connections`, request),
  /** @returns {Promise<CalendarConnection>} */
  replaceFeedUrl: ({ id, feedUrl }) => http.put(`/calendar-connections/${id}`, { feedUrl }),
  /** @returns {Promise<CalendarConnection>} */
  syncConnection: (id) => http.post(`/calendar-connections/${id}/sync`),
  removeConnection: (id) => http.delete(`/calendar-connections/${id}`),
  /** @returns {Promise<{items: PmsListing[]}>} */
  listPmsListings: () => http.get("/pms-listings"),
});
