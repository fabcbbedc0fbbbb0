import { addEventListener, configure } from "@react-native-community/netinfo";

export const createNetworkMonitor = (apiUrl) => {
  // The default probe on iOS requests a Google URL.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    /** Calls `listener(isOnline)` at each change, until the returned function is called. */
    subscribe: (listener) => {
      let wasOnline = true;
      return addEventListener(({ isConnected, isInternetReachable }) => {
        // Both are null until they have been measured.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline !== wasOnline) listener(isOnline);
        wasOnline = isOnline;
      });
    },
  };
};
