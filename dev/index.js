import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { use } from "react";
import { Platform } from "react-native";
import App from "virada-client/src/App";
import { createDeviceServices } from "virada-client/src/services/device/createDeviceServices";

import { DEV_PORTS } from "./ports.js";
import { createBrowserServices } from "./standIns/createBrowserServices.js";

const crashReporter = { recordError: console.error, setRole: () => {} };

const createServices = async () => {
  if (Platform.OS === "web") return createBrowserServices(crashReporter);
  // A phone reaches the API on the computer that serves its bundle.
  const [hostname] = Constants.expoConfig.hostUri.split(":");
  return createDeviceServices({
    apiUrl: `http://${hostname}:${DEV_PORTS.api}/api/v1`,
    crashReporter,
  });
};

const servicesPromise = createServices();

const Root = () => <App services={use(servicesPromise)} />;

registerRootComponent(Root);
