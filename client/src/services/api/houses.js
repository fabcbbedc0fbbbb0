/** @import { House, HouseCard, HouseDefaults } from "./generated/types" */

export const createHousesApi = (http) => ({
  /** @returns {Promise<{items: HouseCard[]}>} */
  listHouses: () => http.get("/houses"),
  /** @returns {Promise<House>} */
  getHouse: (id) => http.get(`/houses/${id}`),
  /** @returns {Promise<HouseDefaults>} */
  getDefaults: () => http.get("/house-defaults"),
  /** @returns {Promise<House>} */
  createHouse: (house) => http.post("/houses", house),
  /** @returns {Promise<House>} */
  updateHouse: ({ id, ...house }) => http.put(`/houses/${id}`, house),
  deleteHouse: (id) => http.delete(`/houses/${id}`),
  setDefaultCleaner: ({ houseId, ...request }) =>
    http.put(`/houses/${houseId}/default-cleaner`, request),
});
