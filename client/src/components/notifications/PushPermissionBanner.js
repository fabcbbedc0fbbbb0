import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/appContext";
import { usePushPermission, useRequestPushPermission } from "../../hooks/push";
import { useSession } from "../../hooks/sessions";
import AsyncButton from "../shared/AsyncButton";
import Banner from "../shared/Banner";

const PushPermissionBanner = () => {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { role } = useSession();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (!permission || permission === "granted") return null;

  const isDenied = permission === "denied";
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title={t("notifications.offTitle")}
      message={t(`notifications.offMessage.${role}`)}
    >
      <AsyncButton
        variant="secondary"
        isCompact
        label={t(isDenied ? "common.openSettings" : "notifications.turnOn")}
        onPress={isDenied ? openSettings : requestPermission}
      />
    </Banner>
  );
};

export default PushPermissionBanner;
