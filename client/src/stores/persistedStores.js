import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const createPersistedStore = ({ storage, onError }, name, initializer) =>
  createStore(
    persist(initializer, {
      name,
      version: 1,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        // On a full disk, the state lasts until the app closes.
        setItem: (key, json) => storage.setItem(key, json).catch(onError),
      })),
      skipHydration: true,
    }),
  );

export const createPreferenceStore = ({ storage, onError }, phoneLanguage) =>
  createPersistedStore({ storage, onError }, "preferences", () => ({
    language: phoneLanguage,
    isPushPromptDismissed: false,
  }));

/** Unsent reports, purchases and messages: `{[sessionId]: {[draftKey]: draft}}`. */
export const createDraftStore = ({ storage, onError }) =>
  createPersistedStore({ storage, onError }, "drafts", () => ({}));
