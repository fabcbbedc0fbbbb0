import { useEffect } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useAppContext } from "../../hooks/appContext";
import { colors, radii, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";
import TextLink from "./TextLink";
import { useAnnouncement } from "./useAnnouncement";

const TOAST_DURATION_MS = 3_000;
const ACTION_TOAST_DURATION_MS = 7_000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

const ToastHost = () => {
  const { toastStore } = useAppContext();
  const toast = useStore(toastStore, (state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    // The keyboard would hide the toast.
    if (toast.isError) Keyboard.dismiss();
    const durationMs = toast.action || toast.isError ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => toastStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast, toastStore]);

  if (!toast) return null;
  const handleAction = () => {
    toastStore.setState({ toast: null });
    toast.action.onPress();
  };
  return (
    <Row
      role="status"
      style={[
        styles.toast,
        { bottom: insets.bottom + BOTTOM_OFFSET },
        !toast.action && styles.passive,
      ]}
    >
      <Icon
        name={toast.isError ? "alert-circle" : "check-circle"}
        color={toast.isError ? colors.danger[200] : colors.success[300]}
      />
      <AppText variant="detail" color={colors.white} style={styles.message}>
        {toast.message}
      </AppText>
      {toast.action && (
        <TextLink label={toast.action.label} color={colors.primary[300]} onPress={handleAction} />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    padding: 14,
    borderRadius: radii.control,
    backgroundColor: colors.neutral[900],
  },
  passive: { pointerEvents: "none" },
  message: { flex: 1 },
});

export default ToastHost;
