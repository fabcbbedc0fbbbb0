import { configure } from "@react-native-community/netinfo";
import { fetch as expoFetch } from "expo/fetch";

import { createDeviceServices } from "../../../src/services/device/createDeviceServices";
import { createAppContext } from "../../../src/stores/createAppContext";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));

const API_URL = "https://example.com/api/v1";

const createServices = () =>
  createDeviceServices({ apiUrl: API_URL, crashReporter: { recordError: console.error } });

test("provides what the app needs to load the state of a new installation", async () => {
  const context = createAppContext(createServices());

  await context.loadState();

  expect(context.sessionStore.getState().sessions).toEqual([]);
});

test("uses the API URL for requests and for the reachability probe", () => {
  const services = createServices();

  expect(services.apiUrl).toBe(API_URL);
  expect(configure.mock.lastCall[0].reachabilityUrl).toBe(`${API_URL}/health`);
});

test("reads server-sent events with expo/fetch, which streams response bodies", () => {
  expect(createServices().streamFetch).toBe(expoFetch);
});
