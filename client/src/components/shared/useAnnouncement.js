import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads `message` aloud to screen reader users. On a phone, `role="alert"` does not. */
export const useAnnouncement = (message) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
