import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDeviceState } from "../../hooks/appContext";
import { useQueueEntries } from "../../hooks/queue";
import { isPhotoUpload } from "../../services/offline/operationQueue";
import Strip from "../shared/Strip";

const UploadProgressStrip = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useDeviceState((state) => state.isOnline);
  const count = useQueueEntries().filter(
    (entry) => isPhotoUpload(entry) && entry.state !== "failed",
  ).length;
  return (
    isOnline &&
    count > 0 && (
      <Strip
        tone="primary"
        icon="upload-cloud"
        message={t("queue.sendingPhotos", { count })}
        onPress={() => navigation.navigate("Queue")}
      />
    )
  );
};

export default UploadProgressStrip;
