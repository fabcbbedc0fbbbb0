import { getLocales } from "expo-localization";
import { createStore } from "zustand";

import { createApi } from "../services/api/createApi";
import { createI18n, LANGUAGES } from "../services/i18n";
import { createOfflineCache } from "../services/offline/offlineCache";
import { createOperationQueue } from "../services/offline/operationQueue";
import { createQueryClient } from "../services/queryClient";
import { createFormatter } from "../utils/formatter";
import { createDraftStore, createPreferenceStore } from "./persistedStores";
import { createSessionActions } from "./sessionActions";
import { createSessionStore } from "./sessionStore";
import { startListeners } from "./startListeners";

/** Builds the stores, the queue and the query client from the entry point's `services`. */
export const createAppContext = (services) => {
  const { storage, tokenStore, photoFiles, crypto, crashReporter } = services;
  const onError = crashReporter.recordError;
  const phoneLanguage = getLocales()[0].languageCode === "pt" ? "pt-BR" : "en";
  const i18n = createI18n(phoneLanguage);
  const formatters = Object.fromEntries(
    LANGUAGES.map((language) => [language, createFormatter(language, i18n.getFixedT(language))]),
  );
  const queryClient = createQueryClient();

  const preferenceStore = createPreferenceStore({ storage, onError }, phoneLanguage);
  const draftStore = createDraftStore({ storage, onError });
  const queueStore = createStore(() => ({ entries: [] }));
  const toastStore = createStore(() => ({ toast: null }));
  // `resumeCount` increases at each reconnect and each return to the foreground.
  const deviceStore = createStore(() => ({ isOnline: true, resumeCount: 0, pushPermission: null }));

  const apiOptions = {
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    onReachabilityChange: (isOnline) => deviceStore.setState({ isOnline }),
  };
  const createSessionApi = (token) =>
    createApi({ ...apiOptions, token, onUnauthorized: () => sessionActions.expireSession(token) });
  const sessionStore = createSessionStore({ storage, tokenStore, createSessionApi, onError });
  const findSession = (id) => sessionStore.getState().sessions.find((session) => session.id === id);

  const offlineCache = createOfflineCache({
    queryClient,
    storage,
    isCleanerSession: (id) => findSession(id)?.role === "cleaner",
    onError,
  });
  const queue = createOperationQueue({
    storage,
    photoFiles,
    createId: crypto.createId,
    findApi: (sessionId) => findSession(sessionId)?.api,
    onAcknowledged: offlineCache.commitOperation,
    onChange: (entries) => queueStore.setState({ entries }),
    onError,
  });

  const stores = { preferenceStore, draftStore, queueStore, toastStore, deviceStore, sessionStore };
  const context = {
    services,
    i18n,
    formatters,
    queryClient,
    offlineCache,
    queue,
    publicApi: createApi(apiOptions),
    ...stores,
  };
  const sessionActions = createSessionActions({ ...context, createSessionApi });

  /** Reads everything that the first screen needs from storage. It makes no request. */
  const loadState = async () => {
    await Promise.all([
      preferenceStore.persist.rehydrate(),
      draftStore.persist.rehydrate(),
      sessionStore.getState().loadSessions(),
      offlineCache.restoreQueries(),
      queue.loadEntries(),
    ]);
    await i18n.changeLanguage(preferenceStore.getState().language);
  };

  return { ...context, sessionActions, loadState, startListeners: () => startListeners(context) };
};
