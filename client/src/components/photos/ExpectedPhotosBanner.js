import { useTranslation } from "react-i18next";

import Banner from "../shared/Banner";

const ExpectedPhotosBanner = ({ photos }) => {
  const { t } = useTranslation();
  const receivedCount = photos.filter((photo) => photo.storageKey).length;
  return (
    receivedCount < photos.length && (
      <Banner
        tone="warning"
        icon="upload-cloud"
        title={t("photos.received", { receivedCount, count: photos.length })}
        message={t("photos.receivedMessage")}
      />
    )
  );
};

export default ExpectedPhotosBanner;
