import { removeById, updateById } from "../utils/collections";
import { useSessionMutation, useSessionQuery } from "./sessionQueries";

const KEY = ["supplyFlags"];
const RESOURCES = ["supply_flags"];

export const useSupplyFlags = () => useSessionQuery(KEY, (api) => api.supplies.listFlags());

export const useCreateSupplyFlag = () =>
  useSessionMutation(RESOURCES, (api, flag) => api.supplies.createFlag(flag));

export const useSetSupplyState = () =>
  useSessionMutation(RESOURCES, (api, request) => api.supplies.setFlagState(request), {
    key: KEY,
    updateData: (list, { id, state }) => ({
      ...list,
      items: updateById(list.items, id, { state }),
    }),
  });

export const useDeleteSupplyFlag = () =>
  useSessionMutation(RESOURCES, (api, id) => api.supplies.deleteFlag(id), {
    key: KEY,
    updateData: (list, id) => ({ ...list, items: removeById(list.items, id) }),
  });
