import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/formatter";
import { useIsOwner, useOpenScreen } from "../../hooks/sessions";
import { joinDetails } from "../../utils/text";
import PhotoTile from "./PhotoTile";
import TileGrid from "./TileGrid";
import UploadStateLabel from "./UploadStateLabel";

/** Tiles that open the viewer, before photos first. `children` are further tiles. */
const PhotoGrid = ({ photos, timeZone, editableCleaningId, children }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const openScreen = useOpenScreen();
  const isOwner = useIsOwner();
  const orderedPhotos = [
    ...photos.filter(({ phase }) => phase === "before"),
    ...photos.filter(({ phase }) => phase !== "before"),
  ];
  const describePhoto = ({ phase, takenAt }) =>
    takenAt
      ? joinDetails(t(`photos.phases.${phase}`), formatTime(takenAt, timeZone))
      : t("photos.expected");

  return (
    <TileGrid>
      {orderedPhotos.map((photo, initialIndex) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={describePhoto(photo)}
          corner={!isOwner && <UploadStateLabel uploadState={photo.uploadState} />}
          onPress={() =>
            openScreen("PhotoViewer", { photos: orderedPhotos, initialIndex, editableCleaningId })
          }
        />
      ))}
      {children}
    </TileGrid>
  );
};

export default PhotoGrid;
