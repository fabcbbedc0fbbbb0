import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { use } from "react";
import { Platform } from "react-native";
import App from "virada-client/src/App";

import { DEV_PORTS } from "./ports.js";
import { createBrowserServices } from "./standIns/createBrowserServices.js";

const crashReporter = { recordError: console.error, setRole: () => {} };

const createPhoneServices = async () => {
  // Loaded here, because expo-notifications warns when a browser loads it.
  const {
    createDeviceServices,
  } = require("virada-client/src/services/device/createDeviceServices");
  // A phone reaches the API on the computer that serves its bundle.
  const [hostname] = Constants.expoConfig.hostUri.split(":");
  const services = createDeviceServices({
    apiUrl: `http://${hostname}:${DEV_PORTS.api}/api/v1`,
    crashReporter,
  });
  // Android issues no token without Firebase, and the fake push gateway accepts any.
  const getPushToken = async () => ({ token: `development-${Platform.OS}`, platform: Platform.OS });
  return { ...services, notifications: { ...services.notifications, getPushToken } };
};

const servicesPromise =
  Platform.OS === "web" ? createBrowserServices(crashReporter) : createPhoneServices();

const Root = () => <App services={use(servicesPromise)} />;

registerRootComponent(Root);
