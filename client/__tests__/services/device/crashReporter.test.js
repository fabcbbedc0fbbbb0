import { recordError, setAttribute } from "@react-native-firebase/crashlytics";

import { createCrashReporter } from "../../../src/services/device/crashReporter";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => "crashlytics instance",
  recordError: jest.fn(),
  setAttribute: jest.fn(),
}));

const ERROR = new Error("no account for ana@example.com");
const REDACTED_ERROR = new Error("no account for [email]");

const crashlyticsHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
});

test("records a handled error, redacted", () => {
  createCrashReporter().recordError(ERROR);

  expect(recordError).toHaveBeenCalledWith("crashlytics instance", REDACTED_ERROR);
});

test("redacts an uncaught error before the Crashlytics handler gets it", () => {
  createCrashReporter();

  ErrorUtils.reportFatalError(ERROR);

  expect(crashlyticsHandler).toHaveBeenCalledWith(REDACTED_ERROR, true);
});

test("records an unhandled rejection of a Hermes promise, redacted", () => {
  createCrashReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, ERROR);

  expect(recordError).toHaveBeenCalledWith("crashlytics instance", REDACTED_ERROR);
});

test("sets the role as the only attribute", () => {
  createCrashReporter().setRole("cleaner");

  expect(setAttribute.mock.calls).toEqual([["crashlytics instance", "role", "cleaner"]]);
});
