import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppError } from "../services/AppError";
import limits from "../services/api/generated/limits.json";
import { useAppContext } from "./appContext";

/** Returns `showToast(message, {isError, action: {label, onPress}})`. */
export const useShowToast = () => {
  const { toastStore } = useAppContext();
  return useCallback(
    (message, options) => toastStore.setState({ toast: { message, ...options } }),
    [toastStore],
  );
};

/** Returns a function that explains an error in the user's language. */
export const useDescribeError = () => {
  const { t } = useTranslation();
  return useCallback((error) => t([`errors.${error.code}`, "errors.internal_error"], limits), [t]);
};

/** Returns a function that sends an error to the crash reporter, unless it is an expected one. */
export const useReportError = () => {
  const { crashReporter } = useAppContext().services;
  return useCallback(
    (error) => {
      if (!(error instanceof AppError)) crashReporter.recordError(error);
    },
    [crashReporter],
  );
};

/** Returns a function that awaits `action` and, if it fails, shows a toast with Retry. */
export const useRunAction = () => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const describeError = useDescribeError();
  const reportError = useReportError();
  return useCallback(
    async function runAction(action) {
      try {
        await action();
      } catch (error) {
        reportError(error);
        const retryAction = { label: t("common.retry"), onPress: () => runAction(action) };
        showToast(describeError(error), {
          isError: true,
          action: error.isTransient ? retryAction : undefined,
        });
      }
    },
    [t, showToast, describeError, reportError],
  );
};

/** Returns `[run, isPending]`. `run` ignores calls while `action` is pending. */
export const usePendingAction = (action) => {
  const [isPending, setIsPending] = useState(false);
  // Two taps can arrive before the state update renders.
  const isPendingRef = useRef(false);

  const run = async (...parameters) => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...parameters);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };
  return [run, isPending];
};
