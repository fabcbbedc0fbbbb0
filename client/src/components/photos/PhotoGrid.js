import { useIsOwner, useOpenScreen } from "../../hooks/sessions";
import PhotoTile from "./PhotoTile";
import TileGrid from "./TileGrid";
import UploadStateLabel from "./UploadStateLabel";

/** Tiles that open the viewer, before photos first. `children` are further tiles. */
const PhotoGrid = ({ photos, timeZone, editableCleaningId, children }) => {
  const openScreen = useOpenScreen();
  const isOwner = useIsOwner();
  const orderedPhotos = [
    ...photos.filter(({ phase }) => phase === "before"),
    ...photos.filter(({ phase }) => phase !== "before"),
  ];
  return (
    <TileGrid>
      {orderedPhotos.map((photo, initialIndex) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          timeZone={timeZone}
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
