import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

/** Connects the context to the phone's events, until the returned function is called. */
export const startListeners = ({
  services,
  i18n,
  queue,
  offlineCache,
  deviceStore,
  preferenceStore,
}) => {
  const resumeWork = () => {
    deviceStore.setState(({ resumeCount }) => ({ resumeCount: resumeCount + 1 }));
    queue.flushQueue();
  };
  const refreshPushPermission = async () =>
    deviceStore.setState({ pushPermission: await services.notifications.getPermission() });

  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    focusManager.setFocused(appState === "active");
    if (appState !== "active") return;
    resumeWork();
    refreshPushPermission();
  });
  const cleanups = [
    () => appStateSubscription.remove(),
    services.network.subscribe((isOnline) => {
      deviceStore.setState({ isOnline });
      onlineManager.setOnline(isOnline);
      if (isOnline) resumeWork();
    }),
    preferenceStore.subscribe(({ language }) => i18n.changeLanguage(language)),
    offlineCache.persistFetchedQueries(),
    queue.startQueue(),
  ];
  refreshPushPermission();
  return () => cleanups.forEach((cleanup) => cleanup());
};
