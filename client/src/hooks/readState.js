import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useDeviceState } from "./appContext";
import { useReportError } from "./feedback";

/** Calls `markRead` while the screen is in view and shows the unread record `unreadId`. */
export const useMarkRead = (unreadId, markRead) => {
  const isFocused = useIsFocused();
  const reportError = useReportError();
  const resumeCount = useDeviceState((state) => state.resumeCount);
  const sendRequest = useEffectEvent(() => markRead().catch(reportError));

  useEffect(() => {
    if (unreadId && isFocused && focusManager.isFocused()) sendRequest();
  }, [unreadId, isFocused, resumeCount]);
};
