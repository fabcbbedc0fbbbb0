import { addEventListener, getInitialURL } from "expo-linking";
import { useEffect } from "react";

import { useAppContext } from "../hooks/appContext";
import { parseLinkToken } from "../utils/cleanerLinks";
import { findNotificationRoute } from "../utils/notificationRoutes";

/** Opens cleaner links and tapped notifications, also those that launched the app. */
const ExternalNavigation = ({ navigationRef }) => {
  const { services, sessionStore } = useAppContext();

  // React Navigation's own link handling drops the fragment, which holds the token.
  useEffect(() => {
    const openUrl = (url) =>
      url && parseLinkToken(url) && navigationRef.navigate("CleanerEntry", { url });
    getInitialURL().then(openUrl);
    const subscription = addEventListener("url", ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, [navigationRef]);

  useEffect(
    () =>
      services.notifications.subscribeToTaps((notification) => {
        const session = sessionStore
          .getState()
          .sessions.find(({ id }) => id === notification.recipientId);
        if (session) navigationRef.navigate(...findNotificationRoute(session, notification));
      }),
    [services, sessionStore, navigationRef],
  );

  return null;
};

export default ExternalNavigation;
