import * as Notifications from "expo-notifications";

// Android 13 reports the status "denied" before it has asked, so `canAskAgain` decides.
const toPermission = ({ granted, canAskAgain }) => {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
};

const toPushToken = ({ data, type }) => ({ token: data, platform: type });

export const createNotifications = () => {
  // Without a handler, a push that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** @returns {Promise<"granted" | "denied" | "undetermined">} */
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

    /** Android shows its permission prompt only once a channel exists. iOS ignores the call. */
    createChannel: (name) =>
      Notifications.setNotificationChannelAsync("default", {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      }),

    getPushToken: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),

    /** Calls `listener({recipientId, event, payload})`, first for the tap that launched the app. */
    subscribeToTaps: (listener) => {
      const handleResponse = (response) => {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data ?? {});
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
};
