const PERMISSION_KEY = "pushPermission";

/** The stand-in page lists each push with a link whose `notification` parameter is a tap on it. */
export const browserNotifications = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? "undetermined",

  requestPermission: async () => {
    localStorage.setItem(PERMISSION_KEY, "granted");
    return "granted";
  },

  createChannel: async () => {},

  getPushToken: async () => ({ token: "browser-preview", platform: "android" }),

  subscribeToTaps: (listener) => {
    const notification = new URLSearchParams(location.search).get("notification");
    if (notification) {
      history.replaceState(null, "", "/");
      listener(JSON.parse(notification));
    }
    return () => {};
  },
};
