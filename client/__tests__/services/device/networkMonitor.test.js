import { addEventListener, configure } from "@react-native-community/netinfo";

import { createNetworkMonitor } from "../../../src/services/device/networkMonitor";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

const API_URL = "https://example.com/api/v1";
const UNMEASURED = { isConnected: null, isInternetReachable: null };
const ONLINE = { isConnected: true, isInternetReachable: true };
const DISCONNECTED = { isConnected: false, isInternetReachable: null };
const UNREACHABLE = { isConnected: true, isInternetReachable: false };

const collectChanges = (networkStates) => {
  const changes = [];
  createNetworkMonitor(API_URL).subscribe((isOnline) => changes.push(isOnline));
  const [emitState] = addEventListener.mock.lastCall;
  networkStates.forEach((state) => emitState(state));
  return changes;
};

test("probes the app's own server", () => {
  createNetworkMonitor(API_URL);

  expect(configure.mock.lastCall[0].reachabilityUrl).toBe(`${API_URL}/health`);
});

test.each([
  [200, true],
  [503, false],
])("maps a probe with status %i to reachable: %s", async (status, expectedResult) => {
  createNetworkMonitor(API_URL);
  const [{ reachabilityTest }] = configure.mock.lastCall;

  expect(await reachabilityTest({ status })).toBe(expectedResult);
});

test("assumes a connection until it is measured", () => {
  expect(collectChanges([UNMEASURED, ONLINE])).toEqual([]);
});

test("reports a connection without internet access as offline", () => {
  expect(collectChanges([UNREACHABLE])).toEqual([false]);
});

test("reports each change once", () => {
  expect(collectChanges([DISCONNECTED, UNREACHABLE, ONLINE, ONLINE])).toEqual([false, true]);
});

test("removes its NetInfo listener on unsubscribe", () => {
  const removeListener = jest.fn();
  addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createNetworkMonitor(API_URL).subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalled();
});
