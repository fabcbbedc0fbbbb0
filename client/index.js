import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import App from "./src/App";
import { createCrashReporter } from "./src/services/device/crashReporter";
import { createDeviceServices } from "./src/services/device/createDeviceServices";

const services = createDeviceServices({
  apiUrl: Constants.expoConfig.extra.apiUrl,
  crashReporter: createCrashReporter(),
});

const Root = () => <App services={services} />;

registerRootComponent(Root);
