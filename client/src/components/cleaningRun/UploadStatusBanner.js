import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCleaningEntries } from "../../hooks/queue";
import { isPhotoUpload } from "../../services/offline/operationQueue";
import { colors } from "../../styles/theme";
import Banner from "../shared/Banner";
import TextLink from "../shared/TextLink";

/** What of this cleaning is still on the phone. */
const UploadStatusBanner = ({ cleaningId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useCleaningEntries(cleaningId);
  if (entries.length === 0)
    return (
      <Banner
        tone="success"
        icon="check-circle"
        title={t("queue.emptyTitle")}
        message={t("queue.emptyMessage")}
      />
    );

  const count = entries.filter(isPhotoUpload).length;
  return (
    <Banner
      tone="warning"
      icon="upload-cloud"
      title={
        count > 0
          ? t("run.photosToSend", { count })
          : t("queue.entryCount", { count: entries.length })
      }
      message={t("run.pendingMessage")}
      action={
        <TextLink
          label={t("common.view")}
          color={colors.warning[800]}
          onPress={() => navigation.navigate("Queue")}
        />
      }
    />
  );
};

export default UploadStatusBanner;
