/** @import { SupplyFlag } from "./generated/types" */

export const createSuppliesApi = (http) => ({
  /** @returns {Promise<{items: SupplyFlag[]}>} */
  listFlags: () => http.get("/supply-flags"),
  createFlag: ({ houseId, ...flag }) => http.post(`/houses/${houseId}/supply-flags`, flag),
  setFlagState: ({ id, state }) => http.patch(`/supply-flags/${id}`, { state }),
  deleteFlag: (id) => http.delete(`/supply-flags/${id}`),
});
