import { selectItems, useSessionMutation, useSessionQuery } from "./sessionQueries";

// `kind` is "reminders" or "todos".

export const useInstructions = (kind, houseId) =>
  useSessionQuery([kind, houseId], (api) => api[kind].listInstructions(houseId), {
    select: selectItems,
  });

export const useCreateInstruction = (kind) =>
  useSessionMutation([kind], (api, request) => api[kind].createInstruction(request));

export const useUpdateInstruction = (kind) =>
  useSessionMutation([kind], (api, request) => api[kind].updateInstruction(request));

export const useDeleteInstruction = (kind) =>
  useSessionMutation([kind], (api, id) => api[kind].deleteInstruction(id));
