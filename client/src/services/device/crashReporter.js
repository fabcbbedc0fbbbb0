import { getCrashlytics, recordError, setAttribute } from "@react-native-firebase/crashlytics";

/** Reports carry the role, and no user id, name or text. */
export const createCrashReporter = () => {
  // This call also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();
  return {
    recordError: (error) => recordError(crashlytics, error),
    setRole: (role) => setAttribute(crashlytics, "role", role),
  };
};
