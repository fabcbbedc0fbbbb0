import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDeviceState } from "../../hooks/appContext";
import { useQueueEntries } from "../../hooks/queue";
import { isPhotoUpload } from "../../services/offline/operationQueue";
import Strip from "./Strip";

/** Reports rejected queue entries, or else a missing connection. */
const ConnectivityStrip = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useDeviceState((state) => state.isOnline);
  const entries = useQueueEntries();
  const isQueueScreen = useRoute().name === "Queue";
  const openQueue =
    entries.length > 0 && !isQueueScreen ? () => navigation.navigate("Queue") : undefined;

  const failedCount = entries.filter((entry) => entry.state === "failed").length;
  if (failedCount > 0)
    return (
      <Strip
        tone="danger"
        icon="alert-circle"
        message={t("queue.failedCount", { count: failedCount })}
        onPress={openQueue}
      />
    );
  if (isOnline) return null;

  const describeQueue = () => {
    const count = entries.filter(isPhotoUpload).length;
    if (count > 0) return t("queue.offlineWithPhotos", { count });
    return t(entries.length > 0 ? "queue.offlineWithWork" : "queue.offline");
  };
  return <Strip tone="warning" icon="cloud-off" message={describeQueue()} onPress={openQueue} />;
};

export default ConnectivityStrip;
