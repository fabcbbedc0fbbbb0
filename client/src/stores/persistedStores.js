import { createStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const createPersistedStore = (storage, name, initializer) =>
  createStore(
    persist(initializer, {
      name,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );

export const createPreferenceStore = (storage, phoneLanguage) =>
  createPersistedStore(storage, "preferences", () => ({
    language: phoneLanguage,
    isPushPromptDismissed: false,
  }));

/** Unsent reports, purchases and messages: `{[sessionId]: {[draftKey]: draft}}`. */
export const createDraftStore = (storage) => createPersistedStore(storage, "drafts", () => ({}));
