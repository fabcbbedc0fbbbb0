import { createStore } from "zustand";

import { removeById, updateById, upsertById } from "../utils/collections";

const STORAGE_KEY = "sessions";
const FORMAT_VERSION = 1;

/**
 * @typedef {object} Session
 * @property {string} id The owner's or the cleaner's id.
 * @property {"owner" | "cleaner"} role
 * @property {object} profile The last known `Owner` or `Cleaner`.
 * @property {string} [linkTokenHash] Recognizes a cleaner's link without a request.
 * @property {boolean} [isReturningOwner] Set from a sign-in until Houses has loaded. Not stored.
 * @property {string} token
 * @property {object} api
 */

/** One owner's session, or one session for each owner that a cleaner works for. */
export const createSessionStore = ({ storage, tokenStore, createSessionApi, onError }) =>
  createStore((set, get) => {
    const attachApi = (record, token) => ({ ...record, token, api: createSessionApi(token) });

    // Tokens go to the encrypted token store, and everything else to plain storage.
    const saveState = (changes) => {
      set(changes);
      const { sessions, expiredSession } = get();
      const records = sessions.map(({ id, role, profile, linkTokenHash }) => ({
        id,
        role,
        profile,
        linkTokenHash,
      }));
      const json = JSON.stringify({ version: FORMAT_VERSION, records, expiredSession });
      // On a full disk, signing out must still delete the token, and signing in must still upload.
      return storage.setItem(STORAGE_KEY, json).catch(onError);
    };

    return {
      /** @type {Session[]} */
      sessions: [],
      /** `{id, role, ownerName}` of the last session that the server ended, until it is dismissed. */
      expiredSession: null,
      endedSessionCount: 0,

      loadSessions: async () => {
        const json = await storage.getItem(STORAGE_KEY);
        if (!json) return;
        const { records, expiredSession } = JSON.parse(json);
        const sessions = await Promise.all(
          records.map(async (record) => attachApi(record, await tokenStore.getToken(record.id))),
        );
        set({ sessions: sessions.filter((session) => session.token), expiredSession });
      },

      addSession: async ({ token, ...record }) => {
        await tokenStore.setToken(record.id, token);
        await saveState({
          sessions: upsertById(get().sessions, attachApi(record, token)),
          expiredSession: null,
        });
      },

      removeSession: async (id, expiredSession = null) => {
        await saveState({
          sessions: removeById(get().sessions, id),
          expiredSession,
          endedSessionCount: get().endedSessionCount + 1,
        });
        await tokenStore.deleteToken(id);
      },

      updateSession: (id, changes) =>
        saveState({ sessions: updateById(get().sessions, id, changes) }),

      dismissExpiredSession: () => saveState({ expiredSession: null }),
    };
  });
