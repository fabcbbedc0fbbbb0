import { useTranslation } from "react-i18next";

import PhotoLabel from "./PhotoLabel";

const STATE_ICONS = {
  saving: "clock",
  queued: "clock",
  uploading: "upload-cloud",
  sent: "check",
  failed: "alert-circle",
};

/** A photo with no queue entry has been sent. */
const UploadStateLabel = ({ uploadState = "sent", style }) => {
  const { t } = useTranslation();
  return (
    <PhotoLabel
      icon={STATE_ICONS[uploadState]}
      label={t(`queue.states.${uploadState}`)}
      isError={uploadState === "failed"}
      style={style}
    />
  );
};

export default UploadStateLabel;
