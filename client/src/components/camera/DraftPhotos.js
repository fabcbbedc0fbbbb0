import { useTranslation } from "react-i18next";

import { useOpenScreen } from "../../hooks/sessions";
import { listSubjectPhotos } from "../../utils/cleanings";
import AddPhotoTile from "../photos/AddPhotoTile";
import PhotoGrid from "../photos/PhotoGrid";

/** The photos of a report or purchase that is being written, and the tile that adds one. */
const DraftPhotos = ({ cleaning, subject, label, onOpenCamera }) => {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const photos = listSubjectPhotos(cleaning, subject);

  const openCamera = () => {
    onOpenCamera?.();
    openScreen("Camera", { cleaningId: cleaning.id, ...subject });
  };
  return (
    <PhotoGrid photos={photos} timeZone={cleaning.timezone} editableCleaningId={cleaning.id}>
      <AddPhotoTile
        isSecondary={photos.length > 0}
        label={photos.length > 0 ? t("photos.addAnother") : label}
        onPress={openCamera}
      />
    </PhotoGrid>
  );
};

export default DraftPhotos;
