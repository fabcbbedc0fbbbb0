import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useAppContext, useDeviceState, useServices } from "./appContext";
import { useReportError } from "./feedback";
import { useSession } from "./sessions";

export const usePushPermission = () => useDeviceState((state) => state.pushPermission);

export const useRequestPushPermission = () => {
  const { deviceStore, preferenceStore, services } = useAppContext();
  return async () => {
    deviceStore.setState({ pushPermission: await services.notifications.requestPermission() });
    preferenceStore.setState({ isPushPromptDismissed: true });
  };
};

/** Registers the device token. Without permission it deletes it, so that an owner gets email. */
export const usePushRegistration = () => {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { api } = useSession();
  const permission = usePushPermission();
  const reportError = useReportError();
  // Each resume retries a failed registration and picks up a rotated token.
  const resumeCount = useDeviceState((state) => state.resumeCount);

  useEffect(() => {
    const updateRegistration = async () => {
      await notifications.createChannel(t("notifications.channelName"));
      if (permission === "granted")
        await api.notifications.registerPushToken(await notifications.getPushToken());
      else await api.notifications.deletePushToken();
    };
    if (permission) updateRegistration().catch(reportError);
  }, [t, notifications, api, permission, reportError, resumeCount]);
};
