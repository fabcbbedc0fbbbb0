import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createNotifications } from "../../../src/services/device/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSH_DATA = { recipientId: "cleaner-1", event: "booked", payload: { cleaningId: "1" } };

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

const setLastResponse = (response) =>
  Notifications.getLastNotificationResponse.mockReturnValue(response);

const tapNotification = (data) => {
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  handleResponse(buildResponse(data));
};

const listener = jest.fn();

beforeEach(() => {
  setLastResponse(null);
  Notifications.clearLastNotificationResponse.mockImplementation(() => setLastResponse(null));
});

test("shows a foreground push as a banner, with the sound that Android requires for one", async () => {
  createNotifications();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  // Android 13, before its first prompt.
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifications().getPermission()).toBe(expectedPermission);
});

test("returns the user's answer to the permission prompt", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createNotifications().requestPermission()).toBe("denied");
});

test("creates the default channel with high importance", async () => {
  await createNotifications().createChannel("Avisos");

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("default", {
    name: "Avisos",
    importance: Notifications.AndroidImportance.HIGH,
  });
});

test("returns the native push token and its platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "token" });

  const pushToken = await createNotifications().getPushToken();

  expect(pushToken).toEqual({ token: "token", platform: Platform.OS });
});

test("passes the data of a tapped notification to the listener", () => {
  createNotifications().subscribeToTaps(listener);

  tapNotification(PUSH_DATA);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

test("passes an empty object for a notification without data", () => {
  createNotifications().subscribeToTaps(listener);

  tapNotification(null);

  expect(listener.mock.calls).toEqual([[{}]]);
});

test("delivers the tap that launched the app to the first subscription only", () => {
  setLastResponse(buildResponse(PUSH_DATA));
  const notifications = createNotifications();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[PUSH_DATA]]);
});

test("removes its response listener on unsubscribe", () => {
  const subscription = { remove: jest.fn() };
  Notifications.addNotificationResponseReceivedListener.mockReturnValueOnce(subscription);
  const unsubscribe = createNotifications().subscribeToTaps(listener);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
