import { useCallback } from "react";
import { useStore } from "zustand";

import { useAppContext } from "./appContext";
import { useSession } from "./sessions";

/** Like `useState`, but the value survives leaving the screen and restarting the app. */
export const useDraft = (draftKey) => {
  const { draftStore } = useAppContext();
  const { id } = useSession();
  const draft = useStore(draftStore, (state) => state[id]?.[draftKey]);
  const setDraft = useCallback(
    (update) => {
      draftStore.setState((state) => {
        const value = typeof update === "function" ? update(state[id]?.[draftKey]) : update;
        return { [id]: { ...state[id], [draftKey]: value } };
      });
    },
    [draftStore, id, draftKey],
  );
  return [draft, setDraft];
};
