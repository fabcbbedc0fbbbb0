import { selectItems, useSessionMutation, useSessionQuery } from "./sessionQueries";

export const useHouses = () =>
  useSessionQuery(["houses"], (api) => api.houses.listHouses(), { select: selectItems });

export const useHouse = (id) => useSessionQuery(["house", id], (api) => api.houses.getHouse(id));

export const useHouseDefaults = () =>
  useSessionQuery(["houseDefaults"], (api) => api.houses.getDefaults());

export const useCreateHouse = () =>
  useSessionMutation(["houses"], (api, house) => api.houses.createHouse(house));

export const useUpdateHouse = () =>
  useSessionMutation(["houses"], (api, house) => api.houses.updateHouse(house));

export const useDeleteHouse = () =>
  useSessionMutation(["houses"], (api, id) => api.houses.deleteHouse(id));

export const useSetDefaultCleaner = () =>
  useSessionMutation(["houses"], (api, request) => api.houses.setDefaultCleaner(request));

/** The house's row of the Houses list, or undefined until that has loaded. */
export const useHouseCard = (id) => useHouses().data?.find((house) => house.id === id);
