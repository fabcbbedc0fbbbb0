import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState, StyleSheet } from "react-native";

import { useServices } from "../../hooks/appContext";
import { colors, radii, spacing } from "../../styles/theme";
import DarkScreen from "../photos/DarkScreen";
import AsyncButton from "../shared/AsyncButton";
import EmptyState from "../shared/EmptyState";
import ScrollContent from "../shared/ScrollContent";

/** Renders `children` once the camera permission is granted. */
const CameraPermissionGate = ({ title, children }) => {
  const { t } = useTranslation();
  const {
    camera: { useCameraPermissions },
    openSettings,
  } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });

  // The cleaner may return from the phone's settings with the permission granted.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      (appState) => appState === "active" && refreshPermission(),
    );
    return () => subscription.remove();
  }, [refreshPermission]);

  if (permission?.granted) return children;
  return (
    <DarkScreen title={title}>
      {permission && (
        <ScrollContent style={styles.explanation}>
          <EmptyState
            icon="camera-off"
            tone="warning"
            title={t("camera.permissionTitle")}
            message={t("camera.permissionMessage")}
          >
            {permission.canAskAgain && (
              <AsyncButton label={t("camera.allow")} onPress={requestPermission} />
            )}
            <AsyncButton
              variant={permission.canAskAgain ? "secondary" : "primary"}
              icon="settings"
              label={t("common.openSettings")}
              onPress={openSettings}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </DarkScreen>
  );
};

const styles = StyleSheet.create({
  explanation: { margin: spacing.sm, borderRadius: radii.sheet, backgroundColor: colors.white },
});

export default CameraPermissionGate;
