import AsyncStorage from "@react-native-async-storage/async-storage";
import { crypto } from "virada-client/src/services/device/crypto";
import { createNetworkMonitor } from "virada-client/src/services/device/networkMonitor";

import { DEV_PORTS } from "../ports.js";
import { createBrowserCamera } from "./browserCamera.js";
import BrowserDateTimePicker from "./BrowserDateTimePicker.js";
import { browserNotifications } from "./browserNotifications.js";
import { browserPhotoFiles } from "./browserPhotoFiles.js";
import { browserSharing } from "./browserSharing.js";

/** The same interface as `createDeviceServices`, for the browser preview. */
export const createBrowserServices = async (crashReporter) => {
  // End-to-end tests run their servers on ports of their own.
  const ports = globalThis.viradaPorts ?? DEV_PORTS;
  const apiUrl = `http://${location.hostname}:${ports.api}/api/v1`;

  return {
    apiUrl,
    camera: await createBrowserCamera(),
    crashReporter,
    crypto,
    DateTimePicker: BrowserDateTimePicker,
    // The browser manages its own HTTP cache.
    imageCache: { prefetchImage: async () => {}, clearImages: async () => {} },
    network: createNetworkMonitor(apiUrl),
    notifications: browserNotifications,
    openSettings: () => alert("On a phone, this opens the system settings for Virada."),
    photoFiles: browserPhotoFiles,
    printer: {
      renderPdf: async (html) => {
        const response = await fetch(`http://127.0.0.1:${ports.standIns}/print`, {
          method: "POST",
          body: html,
        });
        if (!response.ok) throw new Error(await response.text());
        return response.bytes();
      },
    },
    sharing: browserSharing,
    storage: AsyncStorage,
    streamFetch: (url, options) => fetch(url, options),
    tokenStore: {
      getToken: async (sessionId) => localStorage.getItem(`token.${sessionId}`),
      setToken: async (sessionId, token) => localStorage.setItem(`token.${sessionId}`, token),
      deleteToken: async (sessionId) => localStorage.removeItem(`token.${sessionId}`),
    },
  };
};
