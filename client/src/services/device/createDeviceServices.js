import AsyncStorage from "@react-native-async-storage/async-storage";
import DateTimePicker from "@react-native-community/datetimepicker";
import { CameraView, useCameraPermissions } from "expo-camera";
import { openSettings } from "expo-linking";
import { fetch } from "expo/fetch";

import { crypto } from "./crypto";
import { imageCache } from "./imageCache";
import { createNetworkMonitor } from "./networkMonitor";
import { createNotifications } from "./notifications";
import { photoFiles } from "./photoFiles";
import { printer } from "./printer";
import { sharing } from "./sharing";
import { tokenStore } from "./tokenStore";

/** The phone's implementation of everything that `<App services>` takes. */
export const createDeviceServices = ({ apiUrl, crashReporter }) => ({
  apiUrl,
  camera: { CameraView, useCameraPermissions },
  crashReporter,
  crypto,
  DateTimePicker,
  imageCache,
  network: createNetworkMonitor(apiUrl),
  notifications: createNotifications(),
  openSettings,
  photoFiles,
  printer,
  sharing,
  storage: AsyncStorage,
  streamFetch: fetch,
  tokenStore,
});
