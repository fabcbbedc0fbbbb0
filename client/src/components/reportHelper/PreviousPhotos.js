import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useOpenScreen } from "../../hooks/sessions";
import Thumbnail from "../photos/Thumbnail";
import Card from "../shared/Card";
import ListRow from "../shared/ListRow";

/** The area after the last cleaning, which shows whether the problem was already there. */
const PreviousPhotos = ({ cleaning, areaId }) => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const openScreen = useOpenScreen();
  const photos = cleaning.previousPhotos.filter((photo) => photo.areaId === areaId);
  return (
    photos.length > 0 && (
      <Card isFlush>
        <ListRow
          leading={<Thumbnail photo={photos[0]} size={88} />}
          title={t("reportHelper.previousPhoto", {
            date: formatShortDate(photos[0].takenAt, cleaning.timezone),
          })}
          subtitle={t("reportHelper.previousPhotoHint")}
          onPress={() => openScreen("PhotoViewer", { photos })}
        />
      </Card>
    )
  );
};

export default PreviousPhotos;
