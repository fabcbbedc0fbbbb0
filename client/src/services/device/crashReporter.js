import { getCrashlytics, recordError, setAttribute } from "@react-native-firebase/crashlytics";

import { redactError } from "./redactError";

/** Reports carry the role and a redacted error, and no user id. */
export const createCrashReporter = () => {
  const crashlytics = getCrashlytics();
  const recordRedactedError = (error) => recordError(crashlytics, redactError(error));

  // `getCrashlytics` has installed the handler that reports uncaught errors.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  // Crashlytics tracks rejections only in the `promise` polyfill, which Hermes does not use.
  globalThis.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => recordRedactedError(error),
  });

  return {
    recordError: recordRedactedError,
    setRole: (role) => setAttribute(crashlytics, "role", role),
  };
};
